import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APPEARANCES } from '@/state/preferences';
import { updatePreferences, useSetting } from '@/state/settings';
import { useApp } from '@/state/useApp';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Field } from '@/ui/Field';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SwitchRow } from '@/ui/SwitchRow';

export function DisplaySettings() {
  const { t } = useTranslation();
  const app = useApp();
  return (
    <Card padded={false}>
      <View style={styles.appearance}>
        <Field label={t('settings.display.appearance')}>
          <SegmentedControl
            label={t('settings.display.appearance')}
            options={APPEARANCES.map((appearance) => ({
              value: appearance,
              label: t(`settings.display.appearances.${appearance}`),
            }))}
            value={useSetting('appearance')}
            onChange={(appearance) => updatePreferences(app, { appearance })}
          />
        </Field>
      </View>
      <Divider isInset />
      <SwitchRow
        title={t('settings.display.largeControls')}
        subtitle={t('settings.display.largeControlsHint')}
        value={useSetting('hasLargeControls')}
        onChange={(hasLargeControls) => updatePreferences(app, { hasLargeControls })}
      />
      <Divider isInset />
      <SwitchRow
        title={t('settings.display.haptics')}
        subtitle={t('settings.display.hapticsHint')}
        value={useSetting('hapticsEnabled')}
        onChange={(hapticsEnabled) => updatePreferences(app, { hapticsEnabled })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ appearance: { padding: spacing.lg } });
