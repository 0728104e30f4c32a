export interface Check {
  name: string;
  /** Throws or rejects when the check fails. */
  run(): void | Promise<void>;
}

/** Runs every check, prints each result and returns the number of failures. */
export async function runChecks(checks: Check[]): Promise<number> {
  let failureCount = 0;
  for (const check of checks) {
    try {
      await check.run();
      console.log(`pass  ${check.name}`);
    } catch (error) {
      failureCount += 1;
      console.error(`FAIL  ${check.name}\n${String(error)}\n`);
    }
  }
  return failureCount;
}
