import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BatchSummary } from '@/lib/batchSummary';
import { type ReminderRule, type Task, TASKS } from '@/lib/model';
import {
  createDefaultReminderInput,
  createReminderFormSchema,
  type ReminderFormValues,
  type ReminderInput,
  SUGGESTED_TASKS,
  toReminderFormValues,
  toReminderInput,
} from '@/lib/reminderInput';
import { isDue } from '@/lib/reminderText';
import { useNow } from '@/state/minute';
import { useRuleSnapshot } from '@/state/reminders/reminderQueries';
import {
  deleteReminderRule,
  restoreReminderRule,
  saveReminderRule,
} from '@/state/reminders/ruleWrites';
import { useApp } from '@/state/useApp';

import { CalendarCopySwitch } from './CalendarCopySwitch';
import { EndDateFields } from './EndDateFields';
import { SheetLoader } from '../common/SheetLoader';
import { DeleteButton } from '../forms/DeleteButton';
import { FormDateField } from '../forms/FormDateField';
import { FormRepeatFields } from '../forms/FormRepeatFields';
import { FormSheet } from '../forms/FormSheet';
import { FormTaskFields } from '../forms/FormTaskFields';
import { useFinishSheet } from '../forms/useFinishSheet';
import { useSaveForm } from '../forms/useSaveForm';

interface ReminderFormProps {
  batch: BatchSummary;
  rule: ReminderRule | null;
  initialTask: Task;
}

function ReminderForm({ batch, rule, initialTask }: ReminderFormProps) {
  const { t } = useTranslation();
  const app = useApp();
  const now = useNow();
  const finishSheet = useFinishSheet();
  const [initialInput] = useState(() =>
    rule ? toReminderInput(rule, now) : createDefaultReminderInput(initialTask, now),
  );
  const { form, saveState } = useSaveForm<ReminderFormValues, ReminderInput>({
    defaultValues: toReminderFormValues(initialInput),
    createSchema: () => createReminderFormSchema(app.services.locale),
    async save(input) {
      const nextAt = input.nextAt === rule?.nextAt ? undefined : input.nextAt;
      await saveReminderRule(app, batch.id, { ...input, nextAt }, rule?.id);
      finishSheet({ message: t('reminders.saved') });
    },
  });
  const { control } = form;
  const nextAt = useWatch({ control, name: 'nextAt' });

  async function deleteAndClose(ruleId: string) {
    const deletedRule = await deleteReminderRule(app, ruleId);
    finishSheet({
      message: t('reminders.deleted'),
      undo: () => restoreReminderRule(app, deletedRule),
    });
  }

  return (
    <FormSheet
      eyebrow={batch.name}
      title={t(rule ? 'reminders.form.edit' : 'reminders.form.add')}
      saveLabel={t('reminders.form.save')}
      saveState={saveState}
    >
      <FormTaskFields control={control} taskName="task" customTextName="customText" />
      <FormDateField
        control={control}
        name="nextAt"
        mode="datetime"
        label={t(rule ? 'reminders.form.nextAt' : 'reminders.form.firstAt')}
        hint={isDue(nextAt, now) ? t('reminders.form.pastHint') : undefined}
      />
      <FormRepeatFields
        control={control}
        isRepeatingName="isRepeating"
        repeatDaysName="repeatDays"
        childNames={['endsOn']}
      >
        <EndDateFields control={control} />
      </FormRepeatFields>
      <CalendarCopySwitch control={control} name="copyToCalendar" />
      {rule && (
        <DeleteButton label={t('reminders.form.delete')} onDelete={() => deleteAndClose(rule.id)} />
      )}
    </FormSheet>
  );
}

interface ReminderSheetProps {
  batchId: string;
  ruleId?: string;
  /** Prefills a new reminder. */
  task?: string;
}

export function ReminderSheet({ batchId, ruleId, task }: ReminderSheetProps) {
  const { t } = useTranslation();
  return (
    <SheetLoader
      title={t(ruleId ? 'reminders.form.edit' : 'reminders.form.add')}
      query={useRuleSnapshot(batchId, ruleId)}
    >
      {({ batch, entry }) => (
        <ReminderForm
          batch={batch}
          rule={entry}
          initialTask={TASKS.find((value) => value === task) ?? SUGGESTED_TASKS[batch.kind][0]}
        />
      )}
    </SheetLoader>
  );
}
