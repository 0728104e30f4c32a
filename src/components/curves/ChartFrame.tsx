import type { ReactNode } from 'react';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { PlotArea } from '@/lib/chartGeometry';
import {
  type AnchoredLabel,
  CHART_FONT_SIZE,
  type ChartLayout,
  estimateTextWidth,
} from '@/lib/chartLayout';
import { fontFamilies, OUTLINE_WIDTH, spacing } from '@/theme';

const FONT = { fontFamily: fontFamilies.figure, fontSize: CHART_FONT_SIZE };
const TARGET_DASHES = [7, 5];
const TARGET_LABEL_GAP = 6;
const Y_LABEL_GAP = 10;

function TargetLine({ label, area }: { label: AnchoredLabel; area: PlotArea }) {
  const { colors } = useTheme();
  const { position, text, anchor } = label;
  const textWidth = estimateTextWidth(text);
  const textY = position - TARGET_LABEL_GAP;
  return (
    <G>
      {/* Covers a grid line that would run through the label. */}
      <Rect
        x={anchor === 'start' ? area.left : area.right - textWidth}
        y={textY - CHART_FONT_SIZE}
        width={textWidth}
        height={CHART_FONT_SIZE + TARGET_LABEL_GAP}
        fill={colors.surface}
      />
      <Line
        testID="target-line"
        x1={area.left}
        x2={area.right}
        y1={position}
        y2={position}
        stroke={colors.text}
        strokeWidth={OUTLINE_WIDTH}
        strokeDasharray={TARGET_DASHES}
      />
      <SvgText
        {...FONT}
        x={anchor === 'start' ? area.left : area.right}
        y={textY}
        textAnchor={anchor}
        fill={colors.text}
      >
        {text}
      </SvgText>
    </G>
  );
}

/** The grid, axis labels and target line of a chart. `children` are drawn over them. */
export function ChartFrame({ layout, children }: { layout: ChartLayout; children: ReactNode }) {
  const { colors } = useTheme();
  const { width, height, xLabels, yLabels, targetLabel } = layout;
  const { left, right } = layout.projection.area;

  return (
    <Svg width={width} height={height}>
      {yLabels.map(({ position, text }) => (
        <G key={text}>
          <Line x1={left} x2={right} y1={position} y2={position} stroke={colors.divider} />
          <SvgText
            {...FONT}
            x={left - Y_LABEL_GAP}
            y={position + CHART_FONT_SIZE / 3}
            textAnchor="end"
            fill={colors.textSecondary}
          >
            {text}
          </SvgText>
        </G>
      ))}
      {xLabels.map(({ position, text, anchor }) => (
        <SvgText
          {...FONT}
          key={text}
          x={position}
          y={height - spacing.xs}
          textAnchor={anchor}
          fill={colors.textSecondary}
        >
          {text}
        </SvgText>
      ))}
      {targetLabel && <TargetLine label={targetLabel} area={layout.projection.area} />}
      {children}
    </Svg>
  );
}
