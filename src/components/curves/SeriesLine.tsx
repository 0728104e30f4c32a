import { symbol, symbolCircle, symbolDiamond, symbolSquare, symbolTriangle } from 'd3-shape';
import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import {
  type ChartPoint,
  createLinePath,
  downsamplePoints,
  type Projection,
} from '@/lib/chartGeometry';
import { OUTLINE_WIDTH } from '@/theme';

/** Each series differs from the others in dashes and marker, so colour is never the only cue. */
export const SERIES_STYLES = [
  { color: 'accent', dashes: undefined, markerPath: symbol(symbolCircle, 56)() },
  { color: 'paid', dashes: [9, 7], markerPath: symbol(symbolSquare, 52)() },
  { color: 'text', dashes: [0.5, 6], markerPath: symbol(symbolTriangle, 42)() },
  { color: 'fieldBorder', dashes: [11, 6, 0.5, 6], markerPath: symbol(symbolDiamond, 48)() },
] as const;

export type SeriesStyle = (typeof SERIES_STYLES)[number];

/** With less room than this for each point, markers would hide the line. */
const MIN_MARKER_SPACING = 10;

interface SeriesPathProps {
  /** In points. */
  linePoints: ChartPoint[];
  markerPoints: ChartPoint[];
  seriesStyle: SeriesStyle;
  strokeWidth?: number;
}

export function SeriesPath({
  linePoints,
  markerPoints,
  seriesStyle: { color, dashes, markerPath },
  strokeWidth = 2.75,
}: SeriesPathProps) {
  const { colors } = useTheme();
  return (
    <G>
      <Path
        testID="series-line"
        d={createLinePath(linePoints)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeDasharray={dashes}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markerPoints.map(({ x, y }, index) => (
        <Path
          key={index}
          testID="series-marker"
          d={markerPath ?? ''}
          transform={`translate(${x} ${y})`}
          fill={colors.surface}
          stroke={colors[color]}
          strokeWidth={OUTLINE_WIDTH}
          strokeLinejoin="round"
        />
      ))}
    </G>
  );
}

interface SeriesLineProps {
  /** In the units of the data, sorted by x. */
  points: ChartPoint[];
  projection: Projection;
  seriesStyle?: SeriesStyle;
}

/** One path at any number of points. A dense series has a thinner line and only its last marker. */
export const SeriesLine = memo(function SeriesLine({
  points,
  projection,
  seriesStyle = SERIES_STYLES[0],
}: SeriesLineProps) {
  const projectedPoints = points.map(projection.projectPoint);
  const plotWidth = projection.area.right - projection.area.left;
  const isDense = points.length > plotWidth / MIN_MARKER_SPACING;
  return (
    <SeriesPath
      linePoints={downsamplePoints(projectedPoints)}
      markerPoints={isDense ? projectedPoints.slice(-1) : projectedPoints}
      seriesStyle={seriesStyle}
      strokeWidth={isDense ? OUTLINE_WIDTH : undefined}
    />
  );
});
