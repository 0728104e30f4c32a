export interface Clock {
  now(): Date;
  /** Unaffected by changes to the wall clock. It may pause while the phone sleeps. */
  getMonotonicMs(): number;
}

export const systemClock: Clock = {
  now: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
