import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { BatchDetail } from '@/lib/batchSummary';
import { useBatch } from '@/state/batches/batchQueries';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { NavigationHeader } from '@/ui/NavigationHeader';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { BatchSummaryCard } from './BatchSummaryCard';
import { NotFoundScreen } from '../app/NotFoundScreen';
import { getBatchPath, useCloseRoute } from '../common/navigation';
import { QueryStatus } from '../common/QueryStatus';
import { createSingleRow, type Row, RowList } from '../common/RowList';
import { CurvesTab } from '../curves/CurvesTab';
import { useJournalRows } from '../journal/useJournalRows';
import { useReadingRows } from '../readings/useReadingRows';
import { RemindersTab } from '../reminders/RemindersTab';

const TABS = ['readings', 'curves', 'reminders', 'notes'] as const;
type Tab = (typeof TABS)[number];

const FOOTER_ACTIONS = {
  readings: { page: 'reading', labelKey: 'readings.add' },
  curves: { page: 'reading', labelKey: 'readings.add' },
  reminders: { page: 'reminder', labelKey: 'batches.detail.addReminder' },
  notes: { page: 'note', labelKey: 'journal.add' },
} as const;

const STICKY_ROW_INDICES = [1];

function BatchTabs({ batch, linkedTab }: { batch: BatchDetail; linkedTab: Tab }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const closeRoute = useCloseRoute();
  const [tab, setTab] = useState(linkedTab);
  // A notification can link to another tab while this screen is open.
  const [previousLinkedTab, setPreviousLinkedTab] = useState(linkedTab);
  if (linkedTab !== previousLinkedTab) {
    setPreviousLinkedTab(linkedTab);
    setTab(linkedTab);
  }
  const tabContents: Record<Tab, { rows: Row[]; loadMore?: () => void }> = {
    readings: useReadingRows(batch, tab === 'readings'),
    curves: { rows: [createSingleRow('curves', <CurvesTab batch={batch} />)] },
    reminders: { rows: [createSingleRow('reminders', <RemindersTab batch={batch} />)] },
    notes: useJournalRows(batch, tab === 'notes'),
  };
  const { page, labelKey } = FOOTER_ACTIONS[tab];
  const hasFooter = page !== 'reminder' || batch.stage !== 'finished';

  const tabControl = (
    <View style={[styles.tabs, { backgroundColor: colors.background }]}>
      <SegmentedControl
        role="tablist"
        label={t('batches.detail.tabsLabel')}
        options={TABS.map((value) => ({ value, label: t(`batches.detail.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </View>
  );

  return (
    <Screen
      footer={
        hasFooter && (
          <Button
            icon={Plus}
            label={t(labelKey)}
            onPress={() => router.navigate(getBatchPath(batch.id, page))}
          />
        )
      }
    >
      <NavigationHeader
        title={batch.name}
        backLabel={t('common.back')}
        onBack={closeRoute}
        trailing={
          <IconButton
            icon={Ellipsis}
            label={t('batches.detail.menu')}
            onPress={() => router.navigate(getBatchPath(batch.id, 'menu'))}
          />
        }
      />
      <RowList
        rows={[
          createSingleRow('summary', <BatchSummaryCard batch={batch} />, spacing.md),
          createSingleRow('tabs', tabControl, 0),
          ...tabContents[tab].rows,
        ]}
        stickyHeaderIndices={STICKY_ROW_INDICES}
        onEndReached={tabContents[tab].loadMore}
      />
    </Screen>
  );
}

export function BatchDetailScreen({ batchId, tab }: { batchId: string; tab?: string }) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const query = useBatch(batchId);

  if (!query.isSuccess) {
    return (
      <Screen>
        <NavigationHeader title="" backLabel={t('common.back')} onBack={closeRoute} />
        <View style={styles.status}>
          <QueryStatus query={query} />
        </View>
      </Screen>
    );
  }
  if (query.data === null) {
    return (
      <NotFoundScreen
        title={t('batches.detail.missingTitle')}
        message={t('batches.detail.missingMessage')}
      />
    );
  }
  const linkedTab = TABS.find((value) => value === tab) ?? 'readings';
  return <BatchTabs key={batchId} batch={query.data} linkedTab={linkedTab} />;
}

const styles = StyleSheet.create({
  // The negative margin makes the pinned tabs cover the card shadows that scroll under them.
  tabs: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  status: { paddingHorizontal: spacing.gutter },
});
