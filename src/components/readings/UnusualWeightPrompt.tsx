import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/Button';
import { FieldRow } from '@/ui/FieldRow';
import { Text } from '@/ui/Text';

interface UnusualWeightPromptProps {
  weightG: number;
  previousWeightG: number;
  onSave: () => void;
  onCorrect: () => void;
  onAdjust: () => void;
}

export function UnusualWeightPrompt(props: UnusualWeightPromptProps) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const title = t('readings.unusual.title', { weight: formatWeight(props.weightG) });
  useAnnouncement(title);
  return (
    <>
      <View>
        <Text role="alert" variant="heading">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {t('readings.unusual.message', { previousWeight: formatWeight(props.previousWeightG) })}
        </Text>
      </View>
      <FieldRow>
        <Button
          size="compact"
          variant="secondary"
          label={t('readings.unusual.correct')}
          onPress={props.onCorrect}
        />
        <Button size="compact" label={t('readings.unusual.save')} onPress={props.onSave} />
      </FieldRow>
      <Button variant="link" label={t('readings.unusual.adjust')} onPress={props.onAdjust} />
    </>
  );
}
