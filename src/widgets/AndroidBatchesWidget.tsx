import { FlexWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetContent, WidgetRow } from '@/lib/widgetSnapshot';
import { radii, spacing } from '@/theme';

import type { WidgetColors } from './widgetConfig';

// The library calls these components as plain functions: no hooks, fragments or null results.

/** Two lines of text at a font scale of 1. */
const MIN_ROW_HEIGHT_DP = 38;
const MAX_ROW_HEIGHT_DP = 64;

interface AndroidBatchesWidgetProps {
  content: WidgetContent;
  colors: WidgetColors;
  heightDp: number;
  fontScale: number;
}

interface TextPairProps {
  text: string;
  caption: string;
  colors: WidgetColors;
  align: 'leading' | 'trailing';
}

function TextPair({ text, caption, colors, align }: TextPairProps) {
  return (
    <FlexWidget style={align === 'leading' ? { flex: 1, width: 0 } : { alignItems: 'flex-end' }}>
      <TextWidget
        text={text}
        maxLines={1}
        truncate="END"
        style={{ fontSize: 15, fontWeight: 'bold', color: colors.text }}
      />
      <TextWidget
        text={caption}
        maxLines={1}
        truncate="END"
        style={{ fontSize: 12, color: colors.textSecondary }}
      />
    </FlexWidget>
  );
}

function BatchRow({
  row,
  colors,
  height,
}: {
  row: WidgetRow;
  colors: WidgetColors;
  height: number;
}) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.url }}
      accessibilityLabel={row.accessibilityLabel}
      style={{
        width: 'match_parent',
        height,
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: 10,
      }}
    >
      <FlexWidget
        style={{ width: 6, height: 30, borderRadius: 3, backgroundColor: colors[row.kind] }}
      />
      <TextPair text={row.name} caption={row.taskText} colors={colors} align="leading" />
      <TextPair text={row.lossText} caption={row.lossCaption} colors={colors} align="trailing" />
    </FlexWidget>
  );
}

function Message({ content, colors }: Pick<AndroidBatchesWidgetProps, 'content' | 'colors'>) {
  return (
    <FlexWidget>
      <TextWidget text={content.title} style={{ fontSize: 12, color: colors.textSecondary }} />
      <TextWidget
        text={content.message}
        style={{ fontSize: 17, fontWeight: 'bold', color: colors.text }}
      />
    </FlexWidget>
  );
}

/** Shows as many rows as fit in `heightDp`, and always the first. */
export function AndroidBatchesWidget({
  content,
  colors,
  heightDp,
  fontScale,
}: AndroidBatchesWidgetProps) {
  const innerHeightDp = heightDp - 2 * spacing.sm;
  const fittingRowCount = Math.floor(innerHeightDp / (MIN_ROW_HEIGHT_DP * fontScale));
  const rows = content.rows.slice(0, Math.max(fittingRowCount, 1));

  function renderRow(row: WidgetRow) {
    const height = Math.floor(Math.min(innerHeightDp / rows.length, MAX_ROW_HEIGHT_DP * fontScale));
    return <BatchRow key={row.url} row={row} colors={colors} height={height} />;
  }

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.message || content.title}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.background,
      }}
    >
      {rows.length > 0 ? rows.map(renderRow) : <Message content={content} colors={colors} />}
    </FlexWidget>
  );
}
