import type { ReactNode } from 'react';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { CHART_FONT_SIZE, type ChartLayout } from '@/lib/chartLayout';
import { fontFamilies, OUTLINE_WIDTH, spacing } from '@/theme';

const FONT = { fontFamily: fontFamilies.figure, fontSize: CHART_FONT_SIZE };
const TARGET_DASHES = [7, 5];
const TARGET_LABEL_GAP = 6;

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
            x={left - spacing.sm}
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
      {targetLabel && (
        <G>
          <Line
            testID="target-line"
            x1={left}
            x2={right}
            y1={targetLabel.position}
            y2={targetLabel.position}
            stroke={colors.text}
            strokeWidth={OUTLINE_WIDTH}
            strokeDasharray={TARGET_DASHES}
          />
          <SvgText
            {...FONT}
            x={targetLabel.anchor === 'start' ? left : right}
            y={targetLabel.position - TARGET_LABEL_GAP}
            textAnchor={targetLabel.anchor}
            fill={colors.text}
          >
            {targetLabel.text}
          </SvgText>
        </G>
      )}
      {children}
    </Svg>
  );
}
