import { createBatchFixture } from './fixtures';
import { createRuleFixture } from './reminderFixtures';
import { createTestApp, type TestDeviceOptions } from './testDevice';

interface BatchesOptions extends TestDeviceOptions {
  batchCount: number;
  /** When given, each batch gets one rule with these overrides. */
  rule?: Parameters<typeof createRuleFixture>[2];
}

/** Batches of 1,000 g named "Batch 01", "Batch 02", ..., which the app lists in that order. */
export async function createAppWithBatches({ batchCount, rule, ...options }: BatchesOptions) {
  const context = await createTestApp({ plan: 'pro', ...options });
  const batches = [];
  for (let number = batchCount; number >= 1; number--) {
    const name = `Batch ${String(number).padStart(2, '0')}`;
    const batch = await createBatchFixture(context.app, { name, initialWeightG: 1000 });
    if (rule) await createRuleFixture(context.app, batch.id, rule);
    batches.unshift(batch);
  }
  return { ...context, batches };
}

/** Makes row number `rowNumber` of the empty table `tableName` fail, after the earlier ones succeed. */
export function failNthInsert(testDatabase, tableName: string, rowNumber: number) {
  testDatabase.runSql(`create temp trigger injectedFailure before insert on "${tableName}"
    when (select count(*) from "${tableName}") = ${rowNumber - 1}
    begin select raise(fail, 'Injected failure'); end`);
}
