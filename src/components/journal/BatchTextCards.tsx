import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Batch } from '@/lib/model';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { RatingStars } from '@/ui/RatingStars';
import { Text } from '@/ui/Text';

import { getBatchPath } from '../common/navigation';
import { LinkedRecipeCard } from '../recipes/LinkedRecipeCard';

interface TextCardProps {
  title: string;
  text: string;
  emptyText: string;
  editLabel: string;
  editPath: string;
  children?: ReactNode;
}

function TextCard({ title, text, emptyText, editLabel, editPath, children }: TextCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={Pencil}
          variant="plain"
          color="accent"
          label={editLabel}
          onPress={() => router.navigate(editPath)}
        />
      </View>
      {children}
      <Text variant="detail" color={text ? 'text' : 'textSecondary'}>
        {text || emptyText}
      </Text>
    </Card>
  );
}

/** The undated texts of a batch: its tasting, its notes and its recipe. */
export function BatchTextCards({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const { id, stage, rating, tastingNote, notes, recipeId } = batch;
  return (
    <View style={styles.cards}>
      {(stage === 'finished' || rating !== null || tastingNote !== '') && (
        <TextCard
          title={t('journal.tasting.title')}
          text={tastingNote}
          emptyText={t('journal.tasting.empty')}
          editLabel={t('journal.tasting.edit')}
          editPath={getBatchPath(id, 'tasting')}
        >
          {rating !== null && (
            <RatingStars value={rating} label={t('journal.tasting.ratingValue', { rating })} />
          )}
        </TextCard>
      )}
      <TextCard
        title={t('journal.batchNotes')}
        text={notes}
        emptyText={t('journal.noBatchNotes')}
        editLabel={t('journal.editBatchNotes')}
        editPath={getBatchPath(id, 'edit')}
      />
      {recipeId !== null && <LinkedRecipeCard recipeId={recipeId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
});
