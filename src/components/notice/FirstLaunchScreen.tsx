import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { acceptSafetyNotice } from '@/state/settings';
import { useApp } from '@/state/useApp';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { SafetyNoticeContent } from './SafetyNoticeContent';
import { useAction } from '../common/useAction';

/** Replaces the navigator until the notice is accepted, so that no deep link passes it. */
export function FirstLaunchScreen() {
  const { t } = useTranslation();
  const app = useApp();
  const runAction = useAction();
  return (
    <>
      <Screen>{null}</Screen>
      <Sheet
        eyebrow={t('settings.notice.welcome')}
        title={t('settings.notice.firstLaunchTitle')}
        closeLabel={t('common.close')}
        footer={
          <Button
            label={t('settings.notice.accept')}
            onPress={() => void runAction(() => acceptSafetyNotice(app))}
          />
        }
      >
        <Card tone="primary" style={styles.card}>
          <View style={styles.tiles}>
            <IllustrationTile subject="cheese" variant="ready" shape="outlined" size={60} />
            <IllustrationTile subject="charcuterie" variant="aging" shape="outlined" size={60} />
          </View>
          <Text variant="heading" color="onPrimary" style={styles.tagline}>
            {t('settings.notice.tagline')}
          </Text>
        </Card>
        <SafetyNoticeContent />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tagline: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
