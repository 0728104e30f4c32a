export const DEFAULT_TIME_ZONE = 'Europe/London';
/** A Monday. London is on UTC in January. */
export const DEFAULT_NOW = '2027-01-11T18:04:00.000Z';

/** Lasts until the end of the test. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}

/** Moves the wall clock without firing timers. A time without "Z" is local. */
export function setNow(time: string | Date) {
  jest.setSystemTime(new Date(time));
}

/** Lets pending promises and zero-delay timers settle, such as a background reconciliation. */
export async function flushTasks() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Also lets the reconciliations finish that a first one has caused. Advances the clock by 1 s. */
export async function settleBackgroundTasks() {
  await jest.advanceTimersByTimeAsync(1000);
}
