import { useMemo } from 'react';
import { Circle, G, Line, Polygon } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { ChartPoint, Projection } from '@/lib/chartGeometry';
import { type ChartLayout, createCurveLayout } from '@/lib/chartLayout';
import type { Curve } from '@/lib/curves';
import type { EstimateBand } from '@/lib/forecast';
import { OUTLINE_WIDTH } from '@/theme';

import { ChartFrame } from './ChartFrame';
import { SeriesLine } from './SeriesLine';

interface BandShapeProps {
  band: EstimateBand;
  target: number;
  projection: Projection;
}

function BandShape({ band, target, projection }: BandShapeProps) {
  const { colors } = useTheme();
  const corners = [
    band.origin,
    { x: band.earliestTime, y: target },
    { x: band.latestTime, y: target },
  ].map(projection.projectPoint);
  return (
    <Polygon
      testID="estimate-band"
      points={corners.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill={colors.accent}
      fillOpacity={0.28}
    />
  );
}

function PointCursor({ point, projection }: { point: ChartPoint; projection: Projection }) {
  const { colors } = useTheme();
  const { x, y } = projection.projectPoint(point);
  const { top, bottom } = projection.area;
  return (
    <G>
      <Line x1={x} x2={x} y1={top} y2={bottom} stroke={colors.textSecondary} />
      <Circle
        cx={x}
        cy={y}
        r={6}
        fill={colors.primary}
        stroke={colors.ink}
        strokeWidth={OUTLINE_WIDTH}
      />
    </G>
  );
}

interface CurvePlotProps {
  curve: Curve;
  layout: ChartLayout;
  band?: EstimateBand;
  selectedPoint?: ChartPoint;
}

/** For a caller that needs `layout` itself, to find the point under a touch. */
export function CurvePlot({ curve, layout, band, selectedPoint }: CurvePlotProps) {
  const { projection } = layout;
  return (
    <ChartFrame layout={layout}>
      {band && curve.target !== null && (
        <BandShape band={band} target={curve.target} projection={projection} />
      )}
      <SeriesLine points={curve.points} projection={projection} />
      {selectedPoint && <PointCursor point={selectedPoint} projection={projection} />}
    </ChartFrame>
  );
}

/** A plot without interaction. Its height depends only on the kind of `curve`. */
export function CurveChart({ curve, width }: { curve: Curve; width: number }) {
  const layout = useMemo(() => createCurveLayout(curve, width), [curve, width]);
  return <CurvePlot curve={curve} layout={layout} />;
}
