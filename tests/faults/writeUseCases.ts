import { findJournalNote } from '@/db/journalNotes';
import { findReading } from '@/db/readings';
import { findAdjustment } from '@/db/weightAdjustments';
import { EMPTY_RECIPE } from '@/lib/recipeInput';
import { createBatch, deleteBatch, updateBatch, updateTasting } from '@/state/batches/batchWrites';
import { moveBatch } from '@/state/batches/stageWrites';
import {
  deleteJournalNote,
  restoreJournalNote,
  saveJournalNote,
} from '@/state/journal/journalWrites';
import {
  deleteAdjustment,
  restoreAdjustment,
  saveAdjustment,
} from '@/state/readings/adjustmentWrites';
import { deleteReading, restoreReading, updateReading } from '@/state/readings/readingWrites';
import { deleteRecipe, saveRecipe } from '@/state/recipes/recipeWrites';
import {
  completeReminders,
  skipReminder,
  undoCompletion,
  undoRuleChanges,
} from '@/state/reminders/completionWrites';
import {
  alignRules,
  deleteReminderRule,
  restoreReminderRule,
  saveReminderRule,
} from '@/state/reminders/ruleWrites';
import { updateSettings } from '@/state/settings';
import { completeTaskGroup, logClimate, saveWeighIn, undoClimate } from '@/state/today/todayWrites';

import {
  createBatchInput,
  createReadingFixture,
  createReadingInput,
  createStageMoveInput,
  moveBatchToStage,
} from '../support/fixtures';
import { completeRuleFixture, createReminderInput } from '../support/reminderFixtures';
import { DEFAULT_NOW, setTimeZone } from '../support/time';

const TEMPLATE = {
  recipeId: 'recipe-coppa',
  defaultReminders: [{ task: 'weigh', customText: null, offsetDays: 7, repeatDays: 7 }],
};
const CUT = {
  type: 'cut',
  takenAt: DEFAULT_NOW,
  weightBeforeG: 1700,
  weightAfterG: 1500,
  note: '',
};
const CLIMATE = { takenAt: DEFAULT_NOW, tempC: 12, humidityPct: 80, batchIds: ['coppa', 'tomme'] };
const TURN = { ruleId: 'cheddar-turn', occurrenceAt: '2027-01-11T08:00:00.000Z' };

/** Every write use case on the sample data. `prepare` runs first and its result is passed to `run`. */
export const WRITE_USE_CASES = {
  createBatch: { run: (app) => createBatch(app, createBatchInput(), TEMPLATE) },
  updateBatch: {
    run: (app) => updateBatch(app, 'coppa', createBatchInput({ startedAt: '2026-11-01' })),
  },
  updateTasting: { run: (app) => updateTasting(app, 'comte', { rating: 2, tastingNote: 'Dry' }) },
  deleteBatch: { run: (app) => deleteBatch(app, 'coppa') },
  'moveBatch to aging': {
    prepare: (app) => createBatch(app, createBatchInput({ initialWeightG: 1000 })),
    run: (app, { id }) =>
      moveBatch(app, id, createStageMoveInput('aging', { baselineWeightG: 950 })),
  },
  'moveBatch to finished': {
    prepare: (app) => moveBatchToStage(app, 'coppa', 'ready'),
    run: (app) => moveBatch(app, 'coppa', createStageMoveInput('finished')),
  },
  'moveBatch to reopen': {
    prepare: (app) => moveBatchToStage(app, 'coppa', 'finished'),
    run: (app) =>
      moveBatch(app, 'coppa', createStageMoveInput('ready', { resumesReminders: true })),
  },
  addReading: { run: (app) => createReadingFixture(app, 'lamb', { weightG: 1750 }) },
  updateReading: {
    run: (app) => updateReading(app, 'lamb-reading-5', createReadingInput({ ph: 5 })),
  },
  deleteReading: { run: (app) => deleteReading(app, 'lamb-reading-5') },
  restoreReading: {
    async prepare(app) {
      const reading = await app.database.read((db) => findReading(db, 'lamb-reading-5'));
      await deleteReading(app, reading.id);
      return reading;
    },
    run: restoreReading,
  },
  saveAdjustment: { run: (app) => saveAdjustment(app, 'lamb', CUT) },
  deleteAdjustment: {
    prepare: (app) => app.database.read((db) => findAdjustment(db, 'lamb-adjustment')),
    run: deleteAdjustment,
  },
  restoreAdjustment: {
    async prepare(app) {
      const adjustment = await saveAdjustment(app, 'lamb', CUT);
      await deleteAdjustment(app, adjustment);
      return adjustment;
    },
    run: restoreAdjustment,
  },
  saveJournalNote: {
    run: (app) => saveJournalNote(app, 'coppa', { writtenAt: DEFAULT_NOW, text: 'Firm' }),
  },
  deleteJournalNote: { run: (app) => deleteJournalNote(app, 'coppa-note') },
  restoreJournalNote: {
    async prepare(app) {
      const note = await app.database.read((db) => findJournalNote(db, 'coppa-note'));
      await deleteJournalNote(app, note.id);
      return note;
    },
    run: restoreJournalNote,
  },
  saveRecipe: { run: (app) => saveRecipe(app, { ...EMPTY_RECIPE, name: 'Brie' }, 'recipe-tomme') },
  deleteRecipe: { run: (app) => deleteRecipe(app, 'recipe-coppa') },
  saveReminderRule: {
    run: (app) => saveReminderRule(app, 'coppa', createReminderInput(), 'coppa-weigh'),
  },
  deleteReminderRule: { run: (app) => deleteReminderRule(app, 'coppa-weigh') },
  restoreReminderRule: {
    prepare: (app) => deleteReminderRule(app, 'coppa-weigh'),
    run: restoreReminderRule,
  },
  alignRules: {
    prepare: () => setTimeZone('Europe/Rome'),
    run: (app) => alignRules(app, ['coppa-weigh', 'cheddar-turn']),
  },
  completeReminders: { run: (app) => completeReminders(app, [TURN]) },
  skipReminder: { run: (app) => skipReminder(app, TURN) },
  undoRuleChanges: {
    prepare: (app) => completeRuleFixture(app, TURN.ruleId),
    run: undoRuleChanges,
  },
  undoCompletion: {
    prepare: (app) => completeRuleFixture(app, TURN.ruleId),
    run: (app, [{ completionId }]) => undoCompletion(app, completionId),
  },
  completeTaskGroup: {
    run: (app) => completeTaskGroup(app, { task: 'turn', isLater: false }, new Date()),
  },
  saveWeighIn: { run: (app) => saveWeighIn(app, 'coppa', 1150) },
  logClimate: { run: (app) => logClimate(app, CLIMATE) },
  undoClimate: { prepare: (app) => logClimate(app, CLIMATE), run: undoClimate },
  updateSettings: { run: (app) => updateSettings(app, { tempUnit: 'F' }) },
};
