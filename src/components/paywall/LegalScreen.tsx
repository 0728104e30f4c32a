import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { NavigationHeader } from '@/ui/NavigationHeader';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { useCloseRoute } from '../common/navigation';

export function LegalScreen({ page }: { page: 'terms' | 'privacy' }) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const { title, summary, sections } = t(`paywall.${page}`, { returnObjects: true });
  return (
    <Screen>
      <NavigationHeader title={title} backLabel={t('common.back')} onBack={closeRoute} />
      {/* The page has no control, so a keyboard needs the scroll view itself to take focus. */}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Card tone="primary">
          <Text variant="heading" color="onPrimary">
            {summary}
          </Text>
        </Card>
        {sections.map((section) => (
          <View key={section.title} style={styles.section}>
            <Text role="heading" variant="heading">
              {section.title}
            </Text>
            <Text variant="detail" color="textSecondary">
              {section.text}
            </Text>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  section: { gap: spacing.xs },
});
