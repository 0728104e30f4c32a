import { useFocusEffect } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { joinParts } from '@/lib/recordText';
import { useBatchCounts } from '@/state/batches/batchQueries';
import { Fab } from '@/ui/Fab';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { BatchList } from './BatchList';
import { BatchSearch } from './BatchSearch';
import { useOpenWithinBatchLimit } from './useOpenWithinBatchLimit';
import { useTodayBadge } from '../today/useTodayBadge';

export function BatchesScreen() {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const { active = 0, finished = 0 } = useBatchCounts().data ?? {};
  const { badgeCount: taskCount } = useTodayBadge();
  const openWithinBatchLimit = useOpenWithinBatchLimit();
  const openNewBatch = () => openWithinBatchLimit('/batches/new');
  const summary = joinParts([
    taskCount > 0 && t('batches.tasksToday', { count: taskCount }),
    active > 0 && t('batches.activeCount', { count: active }),
  ]);

  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsSearching(false);
        return true;
      });
      return () => subscription.remove();
    }, [isSearching]),
  );

  return (
    <Screen hasTabBar avoidsKeyboard={isSearching}>
      <ScreenHeader
        eyebrow={summary || t('batches.emptyEyebrow')}
        title={t('common.tabs.index')}
        trailing={
          (isSearching || active + finished > 0) && (
            <IconButton
              icon={isSearching ? X : Search}
              label={t(isSearching ? 'batches.search.close' : 'batches.search.open')}
              onPress={() => setIsSearching(!isSearching)}
            />
          )
        }
      />
      {isSearching ? <BatchSearch /> : <BatchList onStartBatch={openNewBatch} />}
      {!isSearching && <Fab label={t('batches.new')} onPress={openNewBatch} />}
    </Screen>
  );
}
