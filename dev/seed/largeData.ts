import { sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { batches } from '@/db/schema';
import { TASKS } from '@/lib/model';

import type { Scenario } from '../scenario';
import { getSeedTime, insertSeedBatch } from './insertSeedBatch';

const CHEESE_NAMES = ['Comté', 'Tomme', 'Gouda', 'Caerphilly', 'Manchego'];
const CHARCUTERIE_NAMES = ['Coppa', 'Bresaola', 'Lonzino', 'Guanciale', 'Finocchiona'];
const READING_SPAN_DAYS = 100;
const BUILT_IN_TASK_COUNT = 4;

/** `batchCount` aging batches, each with `readingCount` readings and one due reminder. */
export async function insertLargeData(
  db: Db,
  { batchCount, readingCount }: Pick<Scenario, 'batchCount' | 'readingCount'>,
  now: Date,
): Promise<void> {
  for (let index = 0; index < batchCount; index++) {
    const isCheese = index % 2 === 0;
    const names = isCheese ? CHEESE_NAMES : CHARCUTERIE_NAMES;
    const startDayOffset = -READING_SPAN_DAYS - 3 - index;
    const rule = {
      task: TASKS[index % BUILT_IN_TASK_COUNT] ?? 'turn',
      dayOffset: -3 + (index % 3),
      hour: 7 + (index % 12),
      repeatDays: 1 + (index % 7),
      completionCount: 1,
    };
    await insertSeedBatch(
      db,
      {
        id: `batch-${index + 1}`,
        name: `${names[index % names.length]} ${index + 1}`,
        kind: isCheese ? 'cheese' : 'charcuterie',
        stageDayOffsets: [startDayOffset, startDayOffset + 1],
        fields: { initialWeightG: 1000 + (index % 40) * 50, targetLossPct: 35 },
        rules: [rule],
      },
      now,
    );
  }

  const firstReadingTime = getSeedTime(now, -READING_SPAN_DAYS - 1, 12);
  await db.run(sql`
    with recursive "counter"("n") as (
      select 1 where ${readingCount} > 0 union all select "n" + 1 from "counter" where "n" < ${readingCount}
    ), "step" as (select "n", "n" * 1.0 / ${readingCount} as "fraction" from "counter")
    insert into "readings"
      ("id", "batchId", "takenAt", "sequence", "tempC", "humidityPct", "weightG", "ph", "note")
    select "id" || '-reading-' || "n", "id",
      strftime('%Y-%m-%dT%H:%M:%fZ', julianday(${firstReadingTime}) + "fraction" * ${READING_SPAN_DAYS}),
      "n", 11.5 + "n" * 7 % 19 / 10.0, 74 + "n" * 5 % 11,
      round("initialWeightG" * (1 - 0.45 * "fraction" / ("fraction" + 0.5))),
      case when "n" % 10 = 1 then round(5.2 + "fraction" / 2, 2) end, ''
    from "batches" cross join "step"`);
  await db.update(batches).set({ lastSequence: readingCount });
}
