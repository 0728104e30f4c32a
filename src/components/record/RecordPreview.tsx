import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { getPaper } from '@/lib/record/paper';
import type { RecordSource } from '@/lib/record/recordModel';
import { useServices } from '@/state/useApp';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { RecordFrame } from './RecordFrame';
import { RecordPaper } from './RecordPaper';
import { useRecordExport } from './useRecordExport';

export function RecordPreview({ source }: { source: RecordSource }) {
  const { t } = useTranslation();
  const paper = getPaper(useServices().locale.regionCode);
  const { chartViews, exportRecord, isPrinting, isSharing, problem } = useRecordExport(source);
  const idleLabel = problem ? t('common.retry') : t('pdf.share');

  const footer = (
    <>
      {problem && (
        <Banner
          icon={CircleAlert}
          tone={problem === 'unavailable' ? 'info' : 'error'}
          message={t(`pdf.${problem}`)}
        />
      )}
      <Button
        icon={problem ? RotateCw : Share}
        label={isPrinting ? t('pdf.preparing') : idleLabel}
        isBusy={isPrinting || isSharing}
        onPress={exportRecord}
      />
    </>
  );

  return (
    <RecordFrame footer={footer}>
      <RecordPaper source={source} chartViews={chartViews} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('pdf.paperHint', { paper: t(`pdf.paperNames.${paper.name}`) })}
      </Text>
    </RecordFrame>
  );
}
