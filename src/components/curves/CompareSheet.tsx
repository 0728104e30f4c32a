import { useTranslation } from 'react-i18next';

import { useBatch } from '@/state/batches/batchQueries';

import { ComparisonPicker } from './ComparisonPicker';
import { CurvesUpgradeCard } from './CurvesUpgradeCard';
import { RouteSheet } from '../common/RouteSheet';
import { SheetLoader } from '../common/SheetLoader';
import { PaidGate } from '../paywall/PaidGate';

export function CompareSheet({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  const query = useBatch(batchId);
  const title = t('curves.compare.title');
  const preview = (
    <RouteSheet title={title}>
      <CurvesUpgradeCard />
    </RouteSheet>
  );
  return (
    <PaidGate preview={preview}>
      <SheetLoader title={title} query={query}>
        {(batch) => (
          <RouteSheet title={title} eyebrow={batch.name} isScrollable={false}>
            <ComparisonPicker batch={batch} />
          </RouteSheet>
        )}
      </SheetLoader>
    </PaidGate>
  );
}
