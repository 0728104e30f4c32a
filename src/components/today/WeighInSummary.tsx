import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { joinParts } from '@/lib/recordText';
import { formatWeightChange, type WeighInResult } from '@/lib/todayWeighIn';
import { useFormatter } from '@/state/settings';
import { spacing } from '@/theme';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { Text } from '@/ui/Text';

import { useCloseRoute } from '../common/navigation';
import { RouteSheet } from '../common/RouteSheet';

function ResultRow({ result }: { result: WeighInResult }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { batch, weightG, lossPct, isTargetReached } = result;
  const lossText = joinParts([
    lossPct !== null && t('readings.lossValue', { value: formatter.formatLoss(lossPct) }),
    isTargetReached && t('batches.targetReached'),
  ]);
  return (
    <View accessible style={styles.row}>
      <IllustrationTile isHiddenWhenNarrow subject={batch.kind} variant={batch.stage} size={44} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="detailStrong" style={styles.name}>
            {batch.name}
          </Text>
          <Text variant="figureSmall">{formatter.formatWeight(weightG)}</Text>
        </View>
        <Text variant="detail" color="textSecondary">
          {formatWeightChange(result, formatter)}
        </Text>
        {lossText ? <Badge label={lossText} /> : null}
      </View>
    </View>
  );
}

interface WeighInSummaryProps {
  results: WeighInResult[];
  batchCount: number;
}

export function WeighInSummary({ results, batchCount }: WeighInSummaryProps) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const remainingCount = batchCount - results.length;
  const title = t('today.weighIn.summaryTitle', { count: results.length });
  useAnnouncement(title);

  return (
    <RouteSheet
      eyebrow={t('today.weighIn.title')}
      title={title}
      footer={<Button label={t('reminders.done')} onPress={closeRoute} />}
    >
      {results.length > 0 && (
        <Card padded={false}>
          {results.map((result, index) => (
            <Fragment key={result.batch.id}>
              {index > 0 && <Divider isInset />}
              <ResultRow result={result} />
            </Fragment>
          ))}
        </Card>
      )}
      {remainingCount > 0 && (
        <Text variant="detail" color="textSecondary">
          {t('today.weighIn.notWeighed', { count: remainingCount })}
        </Text>
      )}
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
