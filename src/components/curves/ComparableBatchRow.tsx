import { useTranslation } from 'react-i18next';

import type { BatchSummary } from '@/lib/batchSummary';
import { joinParts } from '@/lib/recordText';
import { useFormatter } from '@/state/settings';
import { Checkbox } from '@/ui/Checkbox';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { ListRow } from '@/ui/ListRow';

interface ComparableBatchRowProps {
  batch: BatchSummary;
  hasSameRecipe: boolean;
  isSelected: boolean;
  onToggle: () => void;
}

export function ComparableBatchRow({
  batch,
  hasSameRecipe,
  isSelected,
  onToggle,
}: ComparableBatchRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ListRow
      title={batch.name}
      subtitle={joinParts([
        hasSameRecipe && t('curves.compare.sameRecipe'),
        formatter.formatDate(batch.startedAt),
      ])}
      leading={<IllustrationTile subject={batch.kind} variant={batch.stage} size={40} />}
      onPress={onToggle}
      isTrailingInteractive
      trailing={<Checkbox label={batch.name} isChecked={isSelected} onChange={onToggle} />}
    />
  );
}
