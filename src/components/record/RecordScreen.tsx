import { useTranslation } from 'react-i18next';

import { useRecordSource } from '@/state/pdf/recordQueries';

import { RecordFrame } from './RecordFrame';
import { RecordIllustration } from './RecordIllustration';
import { RecordPreview } from './RecordPreview';
import { NotFoundScreen } from '../app/NotFoundScreen';
import { QueryStatus } from '../common/QueryStatus';
import { PaidGate } from '../paywall/PaidGate';
import { UpgradeCard } from '../paywall/UpgradeCard';

function RecordLoader({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  const query = useRecordSource(batchId);
  if (!query.isSuccess) {
    return (
      <RecordFrame>
        <QueryStatus query={query} />
      </RecordFrame>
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
  return <RecordPreview source={query.data} />;
}

export function RecordScreen({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  const upgradeOffer = (
    <RecordFrame>
      <UpgradeCard
        feature="pdf"
        title={t('pdf.upgradeTitle')}
        message={t('pdf.upgradeMessage')}
        illustration={<RecordIllustration />}
      />
    </RecordFrame>
  );
  return (
    <PaidGate preview={upgradeOffer}>
      <RecordLoader key={batchId} batchId={batchId} />
    </PaidGate>
  );
}
