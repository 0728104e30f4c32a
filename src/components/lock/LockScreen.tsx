import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import type { LockStatus } from '@/state/lock/lockController';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon, type IconComponent } from '@/ui/Icon';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const BADGE_OVERLAP = 30;

interface LockScreenProps {
  status: Exclude<LockStatus, 'unlocked'>;
  onAction: () => void;
}

/** Android back leaves the app, as on a root screen, and never reaches the navigator. */
function useExitOnBack(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function BrandCard({ icon }: { icon: IconComponent }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.brand}>
      <Card tone="primary" style={styles.card}>
        <View style={styles.tiles}>
          <IllustrationTile subject="cheese" variant="aging" shape="circle" size={104} />
          <IllustrationTile subject="charcuterie" variant="aging" shape="circle" size={104} />
        </View>
        <Text variant="display" color="onPrimary" align="center" style={styles.appName}>
          {t('common.appName')}
        </Text>
      </Card>
      <View style={[styles.badge, { backgroundColor: colors.paper, borderColor: colors.ink }]}>
        <Icon icon={icon} color="ink" size={24} />
      </View>
    </View>
  );
}

export function LockScreen({ status, onAction }: LockScreenProps) {
  const { t } = useTranslation();
  const isCoverOnly = status === 'covered';
  const isPromptResult = status === 'failed' || status === 'credentialMissing';
  const { title, message, action } = t(`lock.${isPromptResult ? status : 'locked'}`, {
    returnObjects: true,
  });
  useAnnouncement(isPromptResult ? `${title}. ${message}` : undefined);
  useExitOnBack();

  // A field keeps its focus through a short visit to another app.
  useEffect(() => {
    if (!isCoverOnly) Keyboard.dismiss();
  }, [isCoverOnly]);

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <BrandCard icon={status === 'credentialMissing' ? LockOpen : Lock} />
        {/* The texts keep their space, so that the card stays still when the cover becomes a lock. */}
        <View aria-hidden={isCoverOnly} style={[styles.texts, isCoverOnly && styles.hidden]}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </View>
      </ScrollView>
      <View aria-hidden={isCoverOnly} style={[styles.footer, isCoverOnly && styles.hidden]}>
        <Button label={action} isBusy={status === 'prompting'} onPress={onAction} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.gutter, padding: spacing.gutter },
  brand: { alignItems: 'center' },
  card: { alignSelf: 'stretch', gap: spacing.lg },
  tiles: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md, marginTop: spacing.lg },
  appName: { marginBottom: BADGE_OVERLAP },
  badge: {
    marginTop: -BADGE_OVERLAP,
    padding: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
  },
  texts: { gap: spacing.sm },
  footer: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl, paddingTop: spacing.sm },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
