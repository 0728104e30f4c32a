import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { WidgetContent, WidgetRow } from '@/lib/widgetSnapshot';
import { radii, spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { TextScaleLimit } from '@/ui/TextScaleLimit';

import { KIND_TONES } from '../batches/batchText';

/** A widget has a fixed width, and larger text would leave its names unreadable. */
const MAX_ROW_TEXT_SCALE = 1.3;

function PreviewRow({ row }: { row: WidgetRow }) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={row.accessibilityLabel} style={styles.row}>
      <View style={[styles.marker, { backgroundColor: colors[KIND_TONES[row.kind]] }]} />
      <View style={styles.names}>
        <Text variant="detailStrong" numberOfLines={1}>
          {row.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {row.taskText}
        </Text>
      </View>
      <View style={styles.figures}>
        <Text variant="figureSmall">{row.lossText}</Text>
        <Text variant="caption" color="textSecondary">
          {row.lossCaption}
        </Text>
      </View>
    </View>
  );
}

/** The wide widget, drawn with the app's own components. */
export function WidgetPreview({ label, content }: { label: string; content: WidgetContent }) {
  return (
    <View style={styles.preview}>
      <Text variant="label">{label}</Text>
      <Card style={styles.card}>
        <TextScaleLimit maxScale={MAX_ROW_TEXT_SCALE}>
          {content.rows.map((row) => (
            <PreviewRow key={row.url} row={row} />
          ))}
        </TextScaleLimit>
        {content.rows.length === 0 && (
          <View>
            <Text variant="caption" color="textSecondary">
              {content.title}
            </Text>
            <Text variant="bodyStrong">{content.message}</Text>
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  marker: { width: 6, height: 34, borderRadius: radii.pill },
  names: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
