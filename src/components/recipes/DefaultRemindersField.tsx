import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecipeFormValues, RecipeInput } from '@/lib/recipeInput';
import { SUGGESTED_TASKS, toTemplateFormValues } from '@/lib/reminderInput';
import { useServices } from '@/state/useApp';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Field } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

import { FormRepeatFields } from '../forms/FormRepeatFields';
import { FormTaskFields } from '../forms/FormTaskFields';
import { FormNumberField } from '../forms/FormTextField';

interface DefaultRemindersFieldProps {
  control: Control<RecipeFormValues, unknown, RecipeInput>;
}

export function DefaultRemindersField({ control }: DefaultRemindersFieldProps) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { fields, append, remove } = useFieldArray({ control, name: 'defaultReminders' });
  const [task] = SUGGESTED_TASKS[useWatch({ control, name: 'kind' })];

  function addReminder() {
    const template = { task, customText: null, offsetDays: 1, repeatDays: 1 };
    append(toTemplateFormValues(template, locale), { shouldFocus: false });
  }

  return (
    <Field label={t('recipes.form.reminders')} hint={t('recipes.form.remindersHint')}>
      <View style={styles.list}>
        {fields.map(({ id }, index) => {
          const path = `defaultReminders.${index}` as const;
          return (
            <Card key={id} style={styles.card}>
              <View style={styles.header}>
                <Text role="heading" variant="heading" style={styles.title}>
                  {t('recipes.form.reminder', { number: index + 1 })}
                </Text>
                <IconButton
                  icon={Trash}
                  variant="muted"
                  label={t('recipes.form.removeReminder', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              </View>
              <FormTaskFields
                control={control}
                taskName={`${path}.task`}
                customTextName={`${path}.customText`}
              />
              <FormNumberField
                selectTextOnFocus
                control={control}
                name={`${path}.offsetDays`}
                inputMode="numeric"
                label={t('recipes.form.offset')}
                hint={t('recipes.form.offsetHint')}
              />
              <FormRepeatFields
                control={control}
                isRepeatingName={`${path}.isRepeating`}
                repeatDaysName={`${path}.repeatDays`}
                childNames={[`${path}.endOffsetDays`]}
              >
                <FormNumberField
                  control={control}
                  name={`${path}.endOffsetDays`}
                  inputMode="numeric"
                  label={t('recipes.form.endOffset')}
                  hint={t('recipes.form.endOffsetHint')}
                />
              </FormRepeatFields>
            </Card>
          );
        })}
        <Button
          variant="secondary"
          size="compact"
          icon={Plus}
          label={t('recipes.form.addReminder')}
          onPress={addReminder}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingBottom: spacing.xs },
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
