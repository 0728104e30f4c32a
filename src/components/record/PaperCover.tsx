import { StyleSheet, View } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/useIsLayoutNarrow';
import { useTextScale } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import type { Batch } from '@/lib/model';
import type { RecordCover } from '@/lib/record/recordModel';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';
import { Illustration } from '@/ui/illustrations/Illustration';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

const MAX_LARGE_TITLE_LENGTH = 30;
const MAX_TWO_COLUMN_TEXT_SCALE = 1.2;

interface PaperCoverProps {
  cover: RecordCover;
  batch: Pick<Batch, 'kind' | 'stage'>;
}

export function PaperCover({ cover, batch: { kind, stage } }: PaperCoverProps) {
  const { colors } = useTheme();
  const isNarrow = useIsLayoutNarrow();
  const figureWidth = useTextScale() > MAX_TWO_COLUMN_TEXT_SCALE ? '100%' : '50%';
  const { title, subtitle, figures, targets } = cover;
  return (
    <View style={styles.cover}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          >
            {title}
          </Text>
        </View>
        {!isNarrow && <Illustration subject={kind} variant={stage} size={60} />}
      </View>
      <View
        style={[styles.card, { backgroundColor: colors[`${kind}Tile`], borderColor: colors.ink }]}
      >
        <View style={styles.figures}>
          {figures.map(({ label, value, detail }) => (
            <View key={label} accessible style={[styles.figure, { width: figureWidth }]}>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text variant="figure">{value}</Text>
              {detail ? (
                <Text variant="caption" color="textSecondary">
                  {detail}
                </Text>
              ) : null}
            </View>
          ))}
        </View>
        {targets.map((target) => (
          <View key={target.title} style={styles.target}>
            <Text variant="captionStrong">{target.title}</Text>
            <ProgressBar tone="ink" fraction={target.fraction} label={target.title} />
            {target.detail ? (
              <Text variant="caption" color="textSecondary">
                {target.detail}
              </Text>
            ) : null}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: OUTLINE_WIDTH,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  figure: { paddingRight: spacing.sm },
  target: { gap: spacing.xs },
});
