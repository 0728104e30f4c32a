const LOCK_TIMEOUT_MS = 60_000;

/** One instant on both clocks. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/**
 * Neither clock is enough alone: the wall clock can be set backwards, and the monotonic clock may
 * pause while the phone sleeps.
 */
export function hasLockTimedOut(backgroundedAt: ClockReading, now: ClockReading): boolean {
  return [now.wallMs - backgroundedAt.wallMs, now.monotonicMs - backgroundedAt.monotonicMs].some(
    (elapsedMs) => elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS,
  );
}
