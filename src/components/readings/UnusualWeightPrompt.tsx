import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/Button';
import { FieldRow } from '@/ui/FieldRow';
import { Text } from '@/ui/Text';

import type { UnusualWeight } from './useWeightEntry';
import type { SaveState } from '../forms/useSaveForm';

interface UnusualWeightPromptProps {
  unusualWeight: UnusualWeight;
  saveState: SaveState;
  onAdjust?: (unusualWeight: UnusualWeight) => void;
}

export function UnusualWeightPrompt({
  unusualWeight,
  saveState,
  onAdjust,
}: UnusualWeightPromptProps) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const title = t('readings.unusual.title', { weight: formatWeight(unusualWeight.weightG) });
  useAnnouncement(title);
  return (
    <>
      <View>
        <Text role="alert" variant="heading">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {t('readings.unusual.message', {
            previousWeight: formatWeight(unusualWeight.previousWeighing.weightG),
          })}
        </Text>
      </View>
      <FieldRow>
        <Button
          size="compact"
          variant="secondary"
          label={t('readings.unusual.correct')}
          onPress={saveState.cancelConfirmation}
        />
        <Button size="compact" label={t('readings.unusual.save')} onPress={saveState.confirm} />
      </FieldRow>
      {onAdjust && (
        <Button
          variant="link"
          label={t('readings.unusual.adjust')}
          onPress={() => onAdjust(unusualWeight)}
        />
      )}
    </>
  );
}
