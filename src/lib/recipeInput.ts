import { z } from 'zod';

import { t } from '@/i18n';

import {
  createFormSchema,
  nameSchema,
  noteSchema,
  targetAgeSchema,
  targetLossSchema,
} from './fieldSchemas';
import { type Batch, type DeviceLocale, KINDS, type Recipe, type ReminderTemplate } from './model';
import { parseNumberText, parsePctText, toNumberText } from './numberFields';
import {
  parseTemplateFormValues,
  reminderTemplateSchema,
  toTemplateFormValues,
} from './reminderInput';

export type RecipeInput = Omit<Recipe, 'id' | 'createdAt' | 'updatedAt'>;

export const EMPTY_RECIPE: RecipeInput = {
  name: '',
  kind: 'cheese',
  targetLossPct: null,
  targetAgeDays: null,
  body: '',
  defaultReminders: [],
};

export const recipeSchema = z.object({
  name: nameSchema,
  kind: z.enum(KINDS),
  targetLossPct: targetLossSchema,
  targetAgeDays: targetAgeSchema,
  body: noteSchema,
  defaultReminders: z.array(reminderTemplateSchema),
});

export function toRecipeInput(batch: Batch, defaultReminders: ReminderTemplate[]): RecipeInput {
  const { name, kind, targetLossPct, targetAgeDays, notes } = batch;
  return { name, kind, targetLossPct, targetAgeDays, body: notes, defaultReminders };
}

export type RecipeFormValues = ReturnType<typeof toRecipeFormValues>;

export function toRecipeFormValues(input: RecipeInput, locale: DeviceLocale) {
  return {
    name: input.name,
    kind: input.kind,
    targetLossPct: toNumberText(input.targetLossPct, locale),
    targetAgeDays: toNumberText(input.targetAgeDays, locale),
    body: input.body,
    defaultReminders: input.defaultReminders.map((template) =>
      toTemplateFormValues(template, locale),
    ),
  };
}

export function createRecipeFormSchema(locale: DeviceLocale, storedInput: RecipeInput) {
  return createFormSchema(
    (values: RecipeFormValues) => ({
      ...values,
      targetLossPct: parsePctText(values.targetLossPct, locale, storedInput.targetLossPct),
      targetAgeDays: parseNumberText(values.targetAgeDays, locale, t('common.daysUnit')),
      defaultReminders: values.defaultReminders.map((template) =>
        parseTemplateFormValues(template, locale),
      ),
    }),
    recipeSchema,
  );
}
