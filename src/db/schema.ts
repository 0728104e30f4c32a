import { type SQL, sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  real,
  type SQLiteColumn,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import {
  HUMIDITY_RANGE_PCT,
  MAX_NAME_LENGTH,
  MAX_WEIGHT_G,
  type NumberRange,
  PH_RANGE,
  RATING_RANGE,
  REPEAT_RANGE_DAYS,
  TARGET_AGE_RANGE_DAYS,
  TARGET_LOSS_RANGE_PCT,
  TEMP_RANGE_C,
} from '@/lib/limits';
import {
  ADJUSTMENT_TYPES,
  KINDS,
  type ReminderTemplate,
  STAGES,
  TASKS,
  TEMP_UNITS,
  WEIGHT_UNITS,
} from '@/lib/model';

// Constraints name their columns without the table, because a table rebuild renames the table.

function createEnumCheck(column: SQLiteColumn, values: readonly string[]) {
  const valueList = values.map((value) => `'${value}'`).join(', ');
  return check(`${column.name}_enum`, sql.raw(`"${column.name}" in (${valueList})`));
}

function createRangeCheck(column: SQLiteColumn, { min, max }: NumberRange) {
  return check(`${column.name}_range`, sql.raw(`"${column.name}" between ${min} and ${max}`));
}

function createWeightCheck({ name }: SQLiteColumn) {
  return check(`${name}_range`, sql.raw(`"${name}" > 0 and "${name}" <= ${MAX_WEIGHT_G}`));
}

function createNameCheck() {
  return check('name_length', sql.raw(`length("name") between 1 and ${MAX_NAME_LENGTH}`));
}

function createBatchReference() {
  return text()
    .notNull()
    .references(() => batches.id, { onDelete: 'cascade' });
}

export const recipes = sqliteTable(
  'recipes',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    kind: text({ enum: KINDS }).notNull(),
    targetLossPct: real(),
    targetAgeDays: integer(),
    body: text().notNull(),
    defaultReminders: text({ mode: 'json' }).$type<ReminderTemplate[]>().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    createNameCheck(),
    createEnumCheck(table.kind, KINDS),
    createRangeCheck(table.targetLossPct, TARGET_LOSS_RANGE_PCT),
    createRangeCheck(table.targetAgeDays, TARGET_AGE_RANGE_DAYS),
  ],
);

/** A query uses a partial index only when it repeats the condition, without parameters. */
export const IS_ACTIVE_BATCH: SQL = sql`"stage" <> 'finished'`;

export const batches = sqliteTable(
  'batches',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    kind: text({ enum: KINDS }).notNull(),
    stage: text({ enum: STAGES }).notNull(),
    recipeId: text().references(() => recipes.id, { onDelete: 'set null' }),
    initialWeightG: real(),
    baselineAt: text(),
    targetLossPct: real(),
    targetAgeDays: integer(),
    startedAt: text().notNull(),
    stageChangedAt: text().notNull(),
    rating: integer(),
    /** The highest `sequence` given to a reading or an adjustment of the batch. */
    lastSequence: integer().notNull().default(0),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    /** `name`, `notes` and `tastingNote` through normalizeSearchText. */
    searchText: text().notNull(),
    notes: text().notNull(),
    tastingNote: text().notNull(),
  },
  (table) => [
    index('batches_active').on(table.startedAt, table.createdAt, table.id).where(IS_ACTIVE_BATCH),
    index('batches_stage').on(table.stage, table.stageChangedAt, table.id),
    index('batches_recipe').on(table.recipeId),
    createNameCheck(),
    createEnumCheck(table.kind, KINDS),
    createEnumCheck(table.stage, STAGES),
    createWeightCheck(table.initialWeightG),
    createRangeCheck(table.targetLossPct, TARGET_LOSS_RANGE_PCT),
    createRangeCheck(table.targetAgeDays, TARGET_AGE_RANGE_DAYS),
    createRangeCheck(table.rating, RATING_RANGE),
  ],
);

export const stageEvents = sqliteTable(
  'stageEvents',
  {
    id: text().primaryKey(),
    batchId: createBatchReference(),
    fromStage: text({ enum: STAGES }),
    toStage: text({ enum: STAGES }).notNull(),
    at: text().notNull(),
  },
  (table) => [
    index('stageEvents_batch').on(table.batchId),
    createEnumCheck(table.fromStage, STAGES),
    createEnumCheck(table.toStage, STAGES),
  ],
);

export const HAS_WEIGHT: SQL = sql`"weightG" is not null`;

export const readings = sqliteTable(
  'readings',
  {
    id: text().primaryKey(),
    batchId: createBatchReference(),
    takenAt: text().notNull(),
    sequence: integer().notNull(),
    tempC: real(),
    humidityPct: real(),
    weightG: real(),
    ph: real(),
    note: text().notNull(),
  },
  (table) => [
    index('readings_batch').on(table.batchId, table.takenAt, table.sequence),
    index('readings_weight')
      .on(table.batchId, table.takenAt, table.sequence, table.weightG)
      .where(HAS_WEIGHT),
    index('readings_weight_time').on(table.takenAt, table.batchId).where(HAS_WEIGHT),
    createRangeCheck(table.tempC, TEMP_RANGE_C),
    createRangeCheck(table.humidityPct, HUMIDITY_RANGE_PCT),
    createWeightCheck(table.weightG),
    createRangeCheck(table.ph, PH_RANGE),
    check('has_measure', sql`coalesce("tempC", "humidityPct", "weightG", "ph") is not null`),
  ],
);

export const weightAdjustments = sqliteTable(
  'weightAdjustments',
  {
    id: text().primaryKey(),
    batchId: createBatchReference(),
    type: text({ enum: ADJUSTMENT_TYPES }).notNull(),
    takenAt: text().notNull(),
    sequence: integer().notNull(),
    weightBeforeG: real().notNull(),
    weightAfterG: real().notNull(),
    note: text().notNull(),
  },
  (table) => [
    index('weightAdjustments_batch').on(table.batchId, table.takenAt, table.sequence),
    createEnumCheck(table.type, ADJUSTMENT_TYPES),
    createWeightCheck(table.weightBeforeG),
    createWeightCheck(table.weightAfterG),
    check('cut_loses_weight', sql`"type" <> 'cut' or "weightAfterG" < "weightBeforeG"`),
  ],
);

export const journalNotes = sqliteTable(
  'journalNotes',
  {
    id: text().primaryKey(),
    batchId: createBatchReference(),
    writtenAt: text().notNull(),
    /** `text` through normalizeSearchText. */
    searchText: text().notNull(),
    text: text().notNull(),
  },
  (table) => [index('journalNotes_batch').on(table.batchId, table.writtenAt)],
);

export const reminderRules = sqliteTable(
  'reminderRules',
  {
    id: text().primaryKey(),
    batchId: createBatchReference(),
    task: text({ enum: TASKS }).notNull(),
    customText: text(),
    nextAt: text().notNull(),
    timeOfDay: text().notNull(),
    repeatDays: integer(),
    endsOn: text(),
    copyToCalendar: integer({ mode: 'boolean' }).notNull(),
    notificationId: text(),
    calendarEventId: text(),
    active: integer({ mode: 'boolean' }).notNull(),
    isPaused: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('reminderRules_batch').on(table.batchId, table.active, table.nextAt),
    // Covers the counts and the ordering of Today.
    index('reminderRules_next').on(table.active, table.nextAt, table.task, table.id),
    createEnumCheck(table.task, TASKS),
    createRangeCheck(table.repeatDays, REPEAT_RANGE_DAYS),
    check('custom_has_text', sql`("task" = 'custom') = ("customText" is not null)`),
  ],
);

export const reminderCompletions = sqliteTable(
  'reminderCompletions',
  {
    id: text().primaryKey(),
    batchId: createBatchReference(),
    ruleId: text().references(() => reminderRules.id, { onDelete: 'set null' }),
    task: text({ enum: TASKS }).notNull(),
    customText: text(),
    occurrenceAt: text().notNull(),
    completedAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('reminderCompletions_occurrence').on(table.ruleId, table.occurrenceAt),
    index('reminderCompletions_rule').on(table.ruleId, table.completedAt),
    index('reminderCompletions_batch').on(table.batchId, table.completedAt),
    createEnumCheck(table.task, TASKS),
    index('reminderCompletions_time').on(table.completedAt),
  ],
);

/** Calendar events that wait for removal. A row outlives its rule, so it has no foreign key. */
export const calendarRemovals = sqliteTable('calendarRemovals', {
  calendarEventId: text().primaryKey(),
  ruleId: text().notNull(),
});

export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey(),
    tempUnit: text({ enum: TEMP_UNITS }).notNull(),
    weightUnit: text({ enum: WEIGHT_UNITS }).notNull(),
    appLockEnabled: integer({ mode: 'boolean' }).notNull(),
    calendarId: text(),
    disclaimerAcceptedAt: text(),
  },
  (table) => [
    check('single_row', sql`"id" = 1`),
    createEnumCheck(table.tempUnit, TEMP_UNITS),
    createEnumCheck(table.weightUnit, WEIGHT_UNITS),
  ],
);
