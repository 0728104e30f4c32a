import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Settings, TEMP_UNITS, WEIGHT_UNITS } from '@/lib/model';
import { updateSettings, useSetting } from '@/state/settings';
import { useApp } from '@/state/useApp';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Field } from '@/ui/Field';
import { PickerField } from '@/ui/PickerField';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { useAction } from '../common/useAction';

export function UnitSettings() {
  const { t } = useTranslation();
  const app = useApp();
  const runAction = useAction();
  const tempUnit = useSetting('tempUnit');
  const weightUnit = useSetting('weightUnit');

  function saveUnits(changes: Partial<Settings>) {
    void runAction(() => updateSettings(app, changes));
  }

  return (
    <Card style={styles.card}>
      <Field label={t('settings.units.temperature')}>
        <SegmentedControl
          label={t('settings.units.temperature')}
          options={TEMP_UNITS.map((unit) => ({ value: unit, label: `°${unit}` }))}
          value={tempUnit}
          onChange={(unit) => saveUnits({ tempUnit: unit })}
        />
      </Field>
      <PickerField
        label={t('settings.units.weight')}
        options={WEIGHT_UNITS.map((unit) => ({
          value: unit,
          label: t(`settings.units.weightUnits.${unit}`),
        }))}
        value={weightUnit}
        onChange={(unit) => saveUnits({ weightUnit: unit })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
