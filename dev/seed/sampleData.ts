import { allocateSequence } from '@/db/batches';
import type { Db } from '@/db/database';
import { upsertJournalNote } from '@/db/journalNotes';
import { insertReading } from '@/db/readings';
import { recipes } from '@/db/schema';
import { upsertAdjustment } from '@/db/weightAdjustments';

import { getSeedTime, insertSeedBatch } from './insertSeedBatch';
import { SAMPLE_BATCHES, SAMPLE_RECIPE_IDS } from './sampleBatches';

async function insertSampleRecipes(db: Db, now: Date): Promise<void> {
  const createdAt = getSeedTime(now, -310, 20);
  await db.insert(recipes).values([
    {
      id: SAMPLE_RECIPE_IDS.coppa,
      name: 'Fennel coppa',
      kind: 'charcuterie',
      targetLossPct: 35,
      body: 'Cure as on page 112 of the blue book.\nRinse, dry, roll in fennel and pepper, case and tie.',
      defaultReminders: [
        { task: 'weigh', customText: null, offsetDays: 7, repeatDays: 7 },
        { task: 'check_humidity', customText: null, offsetDays: 7, repeatDays: 3 },
      ],
      createdAt,
      updatedAt: createdAt,
    },
    {
      id: SAMPLE_RECIPE_IDS.tomme,
      name: 'House tomme',
      kind: 'cheese',
      targetAgeDays: 90,
      body: 'The make from the spring course, in the large mould.',
      defaultReminders: [{ task: 'turn', customText: null, offsetDays: 1, repeatDays: 1 }],
      createdAt,
      updatedAt: createdAt,
    },
  ]);
}

/** A small cellar with every stage, both kinds, and rows in every record table. */
export async function insertSampleData(db: Db, now: Date): Promise<void> {
  await insertSampleRecipes(db, now);
  for (const batch of SAMPLE_BATCHES) {
    await insertSeedBatch(db, batch, now);
    for (const [dayOffset, weightG, tempC, humidityPct, ph = null, note = ''] of batch.readings) {
      const sequence = await allocateSequence(db, batch.id);
      await insertReading(db, {
        id: `${batch.id}-reading-${sequence}`,
        batchId: batch.id,
        takenAt: getSeedTime(now, dayOffset, 18, (sequence * 13) % 30),
        sequence,
        weightG,
        tempC,
        humidityPct,
        ph,
        note,
      });
    }
  }
  await upsertAdjustment(db, {
    id: 'lamb-adjustment',
    batchId: 'lamb',
    type: 'coating',
    takenAt: getSeedTime(now, -38, 17),
    sequence: await allocateSequence(db, 'lamb'),
    weightBeforeG: 1800,
    weightAfterG: 1940,
    note: 'Lard and pepper on the cut face',
  });
  await upsertJournalNote(db, {
    id: 'coppa-note',
    batchId: 'coppa',
    writtenAt: getSeedTime(now, -10, 8, 40),
    text: 'Small blue spot near the knot, brushed off.',
  });
}
