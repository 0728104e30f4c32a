import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

import { t } from '@/i18n';

import { toLocalDate } from './dates';
import { createFormSchema, createIntegerRangeSchema, createTextSchema } from './fieldSchemas';
import { REPEAT_RANGE_DAYS } from './limits';
import {
  type DeviceLocale,
  type IsoDateTime,
  type Kind,
  type ReminderRule,
  type ReminderTemplate,
  type Task,
  TASKS,
} from './model';
import { parseNumberText, toNumberText } from './numberFields';
import { createOccurrence, findOccurrenceAfter } from './reminderSchedule';

const MAX_CUSTOM_TEXT_LENGTH = 40;
export const OFFSET_RANGE_DAYS = { min: 0, max: 3650 };
export const DEFAULT_TIME_OF_DAY = '09:00';

type TaskFields = Pick<ReminderRule, 'task' | 'customText' | 'repeatDays'>;

export type ReminderInput = TaskFields & Pick<ReminderRule, 'nextAt' | 'endsOn' | 'copyToCalendar'>;

/** The fields that a rule and a recipe's template share. */
const taskFieldsSchema = z
  .object({
    task: z.enum(TASKS),
    customText: createTextSchema(MAX_CUSTOM_TEXT_LENGTH)
      .min(1, t('reminders.validation.customTextRequired'))
      .nullable(),
    repeatDays: createIntegerRangeSchema(
      REPEAT_RANGE_DAYS,
      t('reminders.validation.repeatRange', REPEAT_RANGE_DAYS),
    ).nullable(),
  })
  .refine(({ task, customText }) => (task === 'custom') === (customText !== null), {
    path: ['customText'],
    error: t('reminders.validation.customTextRequired'),
  });

const offsetSchema = createIntegerRangeSchema(
  OFFSET_RANGE_DAYS,
  t('reminders.validation.offsetRange', OFFSET_RANGE_DAYS),
);

export const reminderTemplateSchema = taskFieldsSchema
  .safeExtend({ offsetDays: offsetSchema, endOffsetDays: offsetSchema.optional() })
  .refine(({ offsetDays, endOffsetDays = offsetDays }) => endOffsetDays >= offsetDays, {
    path: ['endOffsetDays'],
    error: t('reminders.validation.endOffsetBeforeStart'),
  });

export const reminderSchema = taskFieldsSchema
  .safeExtend({
    nextAt: z.iso.datetime(),
    endsOn: z.iso.date().nullable(),
    copyToCalendar: z.boolean(),
  })
  .refine(({ nextAt, endsOn }) => endsOn === null || endsOn >= toLocalDate(nextAt), {
    path: ['endsOn'],
    error: t('reminders.validation.endsBeforeStart'),
  });

/** A form keeps the text of a hidden field, so that switching it back on loses nothing. */
function toTaskFormValues({ task, customText, repeatDays }: TaskFields) {
  return {
    task,
    customText: customText ?? '',
    isRepeating: repeatDays !== null,
    repeatDays: String(repeatDays ?? REPEAT_RANGE_DAYS.min),
  };
}

type TaskFormValues = ReturnType<typeof toTaskFormValues>;

function parseTaskFormValues(values: TaskFormValues, locale: DeviceLocale): TaskFields {
  return {
    task: values.task,
    customText: values.task === 'custom' ? values.customText : null,
    repeatDays: values.isRepeating ? (parseNumberText(values.repeatDays, locale) ?? NaN) : null,
  };
}

export function toTemplateFormValues(template: ReminderTemplate, locale: DeviceLocale) {
  return {
    ...toTaskFormValues(template),
    offsetDays: toNumberText(template.offsetDays, locale),
    endOffsetDays: toNumberText(template.endOffsetDays ?? null, locale),
  };
}

type TemplateFormValues = ReturnType<typeof toTemplateFormValues>;

/** The result is the input of reminderTemplateSchema. */
export function parseTemplateFormValues(
  values: TemplateFormValues,
  locale: DeviceLocale,
): ReminderTemplate {
  const endOffsetDays = values.isRepeating ? parseNumberText(values.endOffsetDays, locale) : null;
  return {
    ...parseTaskFormValues(values, locale),
    offsetDays: parseNumberText(values.offsetDays, locale) ?? NaN,
    ...(endOffsetDays !== null && { endOffsetDays }),
  };
}

/** Gives two weeks, with the first day counted. */
const DEFAULT_END_OFFSET_DAYS = 13;

export function toReminderFormValues(input: ReminderInput) {
  return {
    ...toTaskFormValues(input),
    nextAt: input.nextAt,
    hasEndDate: input.endsOn !== null,
    endsOn: input.endsOn ?? toLocalDate(addDays(input.nextAt, DEFAULT_END_OFFSET_DAYS)),
    copyToCalendar: input.copyToCalendar,
  };
}

export type ReminderFormValues = ReturnType<typeof toReminderFormValues>;

export function createReminderFormSchema(locale: DeviceLocale) {
  return createFormSchema(
    (values: ReminderFormValues) => ({
      ...parseTaskFormValues(values, locale),
      nextAt: values.nextAt,
      endsOn: values.isRepeating && values.hasEndDate ? values.endsOn : null,
      copyToCalendar: values.copyToCalendar,
    }),
    reminderSchema,
  );
}

/** The next `timeOfDay` after `now`: today or tomorrow. */
function getUpcomingTime(now: Date, timeOfDay: string): IsoDateTime {
  const today = createOccurrence(toLocalDate(now), timeOfDay);
  const tomorrow = createOccurrence(toLocalDate(addDays(now, 1)), timeOfDay);
  return (today > now ? today : tomorrow).toISOString();
}

const DEFAULT_REPEAT_DAYS: Record<Task, number | null> = {
  turn: 1,
  wash_rind: 3,
  weigh: 7,
  check_humidity: 2,
  custom: null,
};

/** The first task of each kind is the default of the form. */
export const SUGGESTED_TASKS = {
  cheese: ['turn', 'wash_rind', 'weigh'],
  charcuterie: ['weigh', 'check_humidity'],
} as const satisfies Record<Kind, Task[]>;

export function createDefaultReminderInput(task: Task, now: Date): ReminderInput {
  return {
    task,
    customText: null,
    nextAt: getUpcomingTime(now, DEFAULT_TIME_OF_DAY),
    repeatDays: DEFAULT_REPEAT_DAYS[task],
    endsOn: null,
    copyToCalendar: false,
  };
}

/** Saving makes an inactive rule run again, so its form starts from dates that have not passed. */
export function toReminderInput(rule: ReminderRule, now: Date): ReminderInput {
  if (rule.active) return rule;
  const occurrence = rule.isPaused ? findOccurrenceAfter(rule, now) : null;
  return occurrence
    ? { ...rule, nextAt: occurrence.toISOString() }
    : { ...rule, nextAt: getUpcomingTime(now, rule.timeOfDay), endsOn: null };
}
