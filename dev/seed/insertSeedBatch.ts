import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { insertBatch } from '@/db/batches';
import type { Db } from '@/db/database';
import { reminderCompletions, reminderRules, stageEvents } from '@/db/schema';
import { toDate, toLocalDate } from '@/lib/dates';
import { type Batch, type IsoDateTime, type Stage, STAGES, type Task } from '@/lib/model';

export interface SeedRule {
  task: Task;
  customText?: string;
  /** Days from today to the next occurrence. */
  dayOffset: number;
  hour: number;
  repeatDays: number;
  completionCount: number;
}

export interface SeedBatch extends Pick<Batch, 'id' | 'name' | 'kind'> {
  /** The day offset from today at which each stage began, starting with prep. */
  stageDayOffsets: number[];
  fields: Partial<Batch>;
  rules: SeedRule[];
}

export function getSeedTime(now: Date, dayOffset: number, hours: number, minutes = 0): IsoDateTime {
  return set(addDays(now, dayOffset), {
    hours,
    minutes,
    seconds: 0,
    milliseconds: 0,
  }).toISOString();
}

async function insertSeedRule(db: Db, batchId: string, rule: SeedRule, now: Date): Promise<void> {
  const { task, dayOffset, hour, repeatDays } = rule;
  const ruleId = `${batchId}-${task}`;
  await db.insert(reminderRules).values({
    id: ruleId,
    batchId,
    task,
    customText: rule.customText,
    nextAt: getSeedTime(now, dayOffset, hour),
    timeOfDay: `${String(hour).padStart(2, '0')}:00`,
    repeatDays,
    copyToCalendar: false,
    active: true,
  });
  for (let count = 1; count <= rule.completionCount; count++) {
    const completionDayOffset = dayOffset - count * repeatDays;
    await db.insert(reminderCompletions).values({
      id: `${ruleId}-${count}`,
      batchId,
      ruleId,
      task,
      customText: rule.customText,
      occurrenceAt: getSeedTime(now, completionDayOffset, hour),
      completedAt: getSeedTime(now, completionDayOffset, hour, 12),
    });
  }
}

/** Inserts a batch with its stage events, rules and completions. */
export async function insertSeedBatch(db: Db, seed: SeedBatch, now: Date): Promise<void> {
  const startedAt = toLocalDate(addDays(now, seed.stageDayOffsets[0] ?? 0));
  const startTime = toDate(startedAt).toISOString();
  const events = seed.stageDayOffsets.map((dayOffset, index) => ({
    id: `${seed.id}-stage-${index}`,
    batchId: seed.id,
    fromStage: STAGES[index - 1] ?? null,
    toStage: STAGES[index] as Stage,
    at: index === 0 ? startTime : getSeedTime(now, dayOffset, 10),
  }));
  await insertBatch(db, {
    id: seed.id,
    name: seed.name,
    kind: seed.kind,
    stage: events.at(-1)?.toStage ?? 'prep',
    stageChangedAt: events.at(-1)?.at ?? startTime,
    startedAt,
    recipeId: null,
    initialWeightG: null,
    baselineAt: null,
    targetLossPct: null,
    targetAgeDays: null,
    notes: '',
    rating: null,
    tastingNote: '',
    createdAt: startTime,
    updatedAt: startTime,
    ...seed.fields,
  });
  await db.insert(stageEvents).values(events);
  for (const rule of seed.rules) await insertSeedRule(db, seed.id, rule, now);
}
