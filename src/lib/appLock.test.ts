import { hasLockTimedOut } from './appLock';

const BACKGROUNDED_AT = { wallMs: 1_800_000_000_000, monotonicMs: 500_000 };

it.each([
  ['both clocks are just short of 60 s', 59_999, 59_999, false],
  ['both clocks reach 60 s', 60_000, 60_000, true],
  ['the monotonic clock paused during sleep', 3_600_000, 2_000, true],
  ['the wall clock was set back into the timeout', 10_000, 3_600_000, true],
  ['the wall clock was set back before the departure', -1, 2_000, true],
])('decides the timeout when %s', (_description, wallElapsedMs, monotonicElapsedMs, expected) => {
  const now = {
    wallMs: BACKGROUNDED_AT.wallMs + wallElapsedMs,
    monotonicMs: BACKGROUNDED_AT.monotonicMs + monotonicElapsedMs,
  };
  expect(hasLockTimedOut(BACKGROUNDED_AT, now)).toBe(expected);
});
