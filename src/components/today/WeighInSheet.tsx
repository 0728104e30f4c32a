import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeighInResult } from '@/lib/todayWeighIn';
import { useWeighInOrderSnapshot, useWeighInStep } from '@/state/today/todayQueries';

import { ActiveBatchesLoader } from './ActiveBatchesLoader';
import { WeighInForm } from './WeighInForm';
import { WeighInSummary } from './WeighInSummary';
import { SheetLoader } from '../common/SheetLoader';

function WeighInSteps({ batchIds }: { batchIds: string[] }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [results, setResults] = useState<WeighInResult[]>([]);
  const stepQuery = useWeighInStep(batchIds, index);

  if (index >= batchIds.length || stepQuery.data === null) {
    return <WeighInSummary results={results} batchCount={batchIds.length} />;
  }
  return (
    <SheetLoader title={t('today.weighIn.title')} query={stepQuery}>
      {(step) => (
        <WeighInForm
          step={step}
          stepCount={batchIds.length}
          onSave={(result) => {
            setResults((earlierResults) => [...earlierResults, result]);
            setIndex(step.index + 1);
          }}
          onSkip={() => setIndex(step.index + 1)}
          onFinishEarly={results.length > 0 ? () => setIndex(batchIds.length) : undefined}
        />
      )}
    </SheetLoader>
  );
}

export function WeighInSheet() {
  const { t } = useTranslation();
  return (
    <ActiveBatchesLoader title={t('today.weighIn.title')} query={useWeighInOrderSnapshot()}>
      {(batchIds) => <WeighInSteps batchIds={batchIds} />}
    </ActiveBatchesLoader>
  );
}
