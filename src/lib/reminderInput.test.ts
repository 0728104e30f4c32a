import {
  createReminderFormSchema,
  reminderTemplateSchema,
  toReminderFormValues,
  toReminderInput,
} from './reminderInput';
import { TEST_LOCALE } from '../../tests/support/formatter';
import { createReminderInput } from '../../tests/support/reminderFixtures';

function parseForm(overrides) {
  const values = { ...toReminderFormValues(createReminderInput()), ...overrides };
  return createReminderFormSchema(TEST_LOCALE).safeParse(values);
}

function listErrorPaths(result) {
  return [...new Set(result.error.issues.map(({ path }) => path.join('.')))];
}

it.each(['0', '61', '1.5', '-1'])('refuses repeatDays "%s"', (repeatDays) => {
  expect(parseForm({ repeatDays }).error.issues[0]).toMatchObject({
    path: ['repeatDays'],
    message: 'Repeat every 1–60 whole days',
  });
});

it.each(['', 'abc'])('refuses "%s", which is not a number, as repeatDays', (repeatDays) => {
  expect(listErrorPaths(parseForm({ repeatDays }))).toEqual(['repeatDays']);
});

it.each(['', '   ', 'x'.repeat(41)])('refuses customText "%s"', (customText) => {
  expect(listErrorPaths(parseForm({ task: 'custom', customText }))).toEqual(['customText']);
});

it('accepts the upper bounds of customText and repeatDays', () => {
  const customText = '🧀'.repeat(40);
  expect(parseForm({ task: 'custom', customText, repeatDays: '60' }).data).toMatchObject({
    customText,
    repeatDays: 60,
  });
});

it('ignores the fields that the form hides', () => {
  const hiddenValues = {
    customText: 'Wax',
    repeatDays: '99',
    hasEndDate: true,
    endsOn: '2020-01-01',
  };
  expect(parseForm({ ...hiddenValues, isRepeating: false }).data).toEqual(
    createReminderInput({ repeatDays: null }),
  );
});

it('refuses an endsOn before nextAt', () => {
  expect(listErrorPaths(parseForm({ hasEndDate: true, endsOn: '2027-01-10' }))).toEqual(['endsOn']);
});

it.each([-1, 3651, 0.5])('refuses a template with offsetDays %d', (offsetDays) => {
  const template = { task: 'turn', customText: null, repeatDays: null, offsetDays };
  expect(listErrorPaths(reminderTemplateSchema.safeParse(template))).toEqual(['offsetDays']);
});

it('starts the form of an ended rule at its next timeOfDay, without endsOn', () => {
  const input = createReminderInput({ endsOn: '2027-01-11' });
  const rule = { ...input, timeOfDay: '08:00', active: false, isPaused: false };
  expect(toReminderInput(rule, new Date())).toMatchObject({
    nextAt: '2027-01-12T08:00:00.000Z',
    endsOn: null,
  });
});
