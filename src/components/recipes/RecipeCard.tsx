import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '@/lib/model';
import { joinParts } from '@/lib/recordText';
import { useFormatter } from '@/state/settings';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { PressableSurface } from '@/ui/PressableSurface';
import { Text } from '@/ui/Text';

import { formatRecipeSummary, formatRecipeTasks } from './recipeText';

const MAX_BODY_LINE_COUNT = 2;
/** More than the lines can hold, and less than the 20,000 characters that text layout would measure. */
const MAX_BODY_PREVIEW_LENGTH = 300;

export function RecipeCard({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const { id, name, kind, body } = recipe;
  const summary = formatRecipeSummary(recipe, useFormatter());
  const tasks = formatRecipeTasks(recipe);
  return (
    <Card style={styles.stack}>
      <PressableSurface
        aria-label={joinParts([name, summary, tasks], ', ')}
        accessibilityHint={t('recipes.edit')}
        onPress={() => router.navigate(`/recipes/${id}`)}
        style={styles.stack}
      >
        <View style={styles.header}>
          <IllustrationTile isHiddenWhenNarrow subject={kind} variant="ready" />
          <View style={styles.texts}>
            <Text variant="heading">{name}</Text>
            <Text variant="detail" color="textSecondary">
              {summary}
            </Text>
          </View>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </View>
        {body ? (
          <Text variant="detail" numberOfLines={MAX_BODY_LINE_COUNT}>
            {body.slice(0, MAX_BODY_PREVIEW_LENGTH)}
          </Text>
        ) : null}
        {tasks ? (
          <View style={styles.tasks}>
            <Icon icon={Bell} color="textSecondary" size={16} />
            <Text variant="detail" color="textSecondary" style={styles.texts}>
              {tasks}
            </Text>
          </View>
        ) : null}
      </PressableSurface>
      <Button
        size="compact"
        label={t('batches.start')}
        accessibilityLabel={t('recipes.startFrom', { name })}
        onPress={() => router.navigate(`/batches/new?recipeId=${id}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  tasks: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
