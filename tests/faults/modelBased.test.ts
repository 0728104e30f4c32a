import fc from 'fast-check';

import { PlanRequiredError } from '@/lib/errors';
import { NEXT_STAGES } from '@/lib/stages';
import { createAppContext } from '@/state/appContext';
import { startBackgroundTasks } from '@/state/backgroundTasks';
import { createBatch, deleteBatch, updateBatch } from '@/state/batches/batchWrites';
import { moveBatch } from '@/state/batches/stageWrites';
import { skipReminder, undoRuleChanges } from '@/state/reminders/completionWrites';
import {
  deleteReminderRule,
  restoreReminderRule,
  saveReminderRule,
} from '@/state/reminders/ruleWrites';

import { expectInvariants } from './invariants';
import { emitAppState } from '../support/appState';
import { createBatchInput, createReadingFixture, createStageMoveInput } from '../support/fixtures';
import { completeRuleFixture, createReminderInput } from '../support/reminderFixtures';
import { createTestDevice } from '../support/testDevice';
import { DEFAULT_NOW, setNow, settleBackgroundTasks } from '../support/time';

const MS_PER_HOUR = 3_600_000;

/** `stages` and `plan` are the model: what the database and the cached plan are expected to be. */
async function createSystem() {
  setNow(DEFAULT_NOW);
  const device = createTestDevice();
  device.calendar.permission = 'granted';
  const system = {
    device,
    app: null,
    stopTasks: null,
    undo: null,
    plan: 'free',
    stages: new Map(),
  };
  await launchApp(system);
  return system;
}

async function launchApp(system) {
  system.stopTasks?.();
  system.undo = null;
  system.app = await createAppContext(system.device);
  system.stopTasks = startBackgroundTasks(system.app);
}

/** Runs a write that adds an active batch, and expects it to be refused exactly when it should be. */
async function activateBatch(system, write) {
  const activeCount = [...system.stages.values()].filter((stage) => stage !== 'finished').length;
  if (system.plan === 'free' && activeCount >= 2) {
    await expect(write()).rejects.toThrow(PlanRequiredError);
  } else {
    await write();
  }
}

function createRandomRuleInput(seed: number) {
  return createReminderInput({
    nextAt: new Date(Date.now() + ((seed % 96) - 24) * MS_PER_HOUR).toISOString(),
    repeatDays: seed % 4 || null,
    copyToCalendar: seed % 3 > 0,
  });
}

const SYSTEM_OPERATIONS = {
  createBatch: (system, _target, seed) =>
    activateBatch(system, async () => {
      const input = createBatchInput({ name: `Batch ${seed}`, initialWeightG: 1000 });
      system.stages.set((await createBatch(system.app, input)).id, 'prep');
    }),
  changePlan(system, _target, seed) {
    system.plan = seed % 3 === 0 ? 'free' : 'pro';
    system.device.billing.setPlan(system.plan);
    emitAppState('active');
  },
  restart: launchApp,
  restoreFromBackup(system) {
    system.device.scheduler.pending = [];
    return launchApp(system);
  },
  advanceClock(_system, _target, seed) {
    setNow(new Date(Date.now() + (seed % 200) * MS_PER_HOUR));
    emitAppState('active');
  },
  async undo(system) {
    await system.undo?.();
    system.undo = null;
  },
};

const BATCH_OPERATIONS = {
  moveBatch(system, { id, stage }, seed) {
    async function move() {
      const input = createStageMoveInput(NEXT_STAGES[stage], { resumesReminders: seed % 2 === 0 });
      await moveBatch(system.app, id, input);
      system.stages.set(id, NEXT_STAGES[stage]);
    }
    return stage === 'finished' ? activateBatch(system, move) : move();
  },
  renameBatch: ({ app }, { id }, seed) =>
    updateBatch(app, id, createBatchInput({ name: `Renamed ${seed}`, initialWeightG: 1000 })),
  async deleteBatch(system, { id }) {
    await deleteBatch(system.app, id);
    system.stages.delete(id);
    system.undo = null;
  },
  addReading: ({ app }, { id }, seed) =>
    createReadingFixture(app, id, { weightG: 500 + (seed % 600) }),
  addRule: ({ app }, { id, stage }, seed) =>
    stage !== 'finished' && saveReminderRule(app, id, createRandomRuleInput(seed)),
};

const RULE_OPERATIONS = {
  editRule: ({ app }, rule, seed) =>
    rule.active && saveReminderRule(app, rule.batchId, createRandomRuleInput(seed), rule.id),
  async completeRule(system, rule) {
    const changes = await completeRuleFixture(system.app, rule.id);
    system.undo = () => undoRuleChanges(system.app, changes);
  },
  skipRule: ({ app }, rule) => skipReminder(app, { ruleId: rule.id, occurrenceAt: rule.nextAt }),
  async deleteRule(system, rule) {
    const deletedRule = await deleteReminderRule(system.app, rule.id);
    system.undo = () => restoreReminderRule(system.app, deletedRule);
  },
};

async function runOperation(system, name: string, seed: number) {
  if (name in SYSTEM_OPERATIONS) return SYSTEM_OPERATIONS[name](system, null, seed);
  const isBatchOperation = name in BATCH_OPERATIONS;
  const rows = system.device.testDatabase.listRows(isBatchOperation ? 'batches' : 'reminderRules');
  const operation = isBatchOperation ? BATCH_OPERATIONS[name] : RULE_OPERATIONS[name];
  return rows.length > 0 && operation(system, rows[seed % rows.length], seed);
}

// The repeated names make the sequences build up batches and rules faster than they delete them.
const OPERATION_NAMES = [
  ...Object.keys({ ...SYSTEM_OPERATIONS, ...BATCH_OPERATIONS, ...RULE_OPERATIONS }),
  ...['createBatch', 'createBatch', 'moveBatch', 'moveBatch', 'moveBatch', 'addRule', 'addRule'],
];

it('keeps the database, the plan limit and the device in agreement for any sequence', async () => {
  const stepArbitrary = fc.tuple(fc.constantFrom(...OPERATION_NAMES), fc.nat(10_000));
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), async (steps) => {
      const system = await createSystem();
      try {
        for (const [name, seed] of steps) {
          await runOperation(system, name, seed);
          await settleBackgroundTasks();

          const batches = system.device.testDatabase.listRows('batches');
          expect(new Map(batches.map(({ id, stage }) => [id, stage]))).toEqual(system.stages);
          await expectInvariants(system.app, system.device);
        }
      } finally {
        system.stopTasks();
      }
    }),
    { seed: 20270111, numRuns: 60 },
  );
}, 240_000);
