import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useBatchSnapshot } from '@/state/batches/batchQueries';
import { useIsPaidPlan } from '@/state/plan';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';

import { getBatchPath } from '../common/navigation';
import { RouteSheet } from '../common/RouteSheet';
import { SheetLoader } from '../common/SheetLoader';

export function BatchMenuSheet({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  const proBadge = useIsPaidPlan() ? undefined : <Badge tone="paid" label={t('common.pro')} />;
  const items = [
    { icon: Pencil, title: t('common.edit'), path: getBatchPath(batchId, 'edit') },
    {
      icon: Scissors,
      title: t('batches.menu.adjust'),
      subtitle: t('batches.menu.adjustHint'),
      path: getBatchPath(batchId, 'adjustment'),
    },
    {
      icon: FileText,
      title: t('batches.menu.exportPdf'),
      trailing: proBadge,
      path: getBatchPath(batchId, 'record'),
    },
    {
      icon: BookmarkPlus,
      title: t('batches.menu.saveAsTemplate'),
      trailing: proBadge,
      path: `/recipes/new?fromBatchId=${batchId}`,
    },
    {
      icon: Repeat,
      title: t('batches.menu.makeAgain'),
      trailing: proBadge,
      path: `/batches/new?fromBatchId=${batchId}`,
    },
    {
      icon: Trash,
      title: t('common.delete'),
      tone: 'danger' as const,
      path: getBatchPath(batchId, 'delete'),
    },
  ];

  return (
    <SheetLoader title={t('batches.detail.menu')} query={useBatchSnapshot(batchId)}>
      {(batch) => (
        <RouteSheet eyebrow={t(`common.kinds.${batch.kind}`)} title={batch.name}>
          <Card padded={false}>
            {items.map(({ path, ...rowProps }, index) => (
              <Fragment key={path}>
                {index > 0 && <Divider isInset />}
                <ListRow {...rowProps} onPress={() => router.replace(path)} />
              </Fragment>
            ))}
          </Card>
        </RouteSheet>
      )}
    </SheetLoader>
  );
}
