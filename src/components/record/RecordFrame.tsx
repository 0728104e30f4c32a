import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { NavigationHeader } from '@/ui/NavigationHeader';
import { Screen } from '@/ui/Screen';

import { useCloseRoute } from '../common/navigation';

/** The header and the scrolling area that every state of the record screen has. */
export function RecordFrame({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  return (
    <Screen footer={footer}>
      <NavigationHeader title={t('pdf.title')} backLabel={t('common.back')} onBack={closeRoute} />
      {/* The paper holds no control, so a keyboard needs the area itself to take focus. */}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
});
