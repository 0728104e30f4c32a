import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { type ChartPoint, findNearestPoint } from '@/lib/chartGeometry';
import { createCurveLayout } from '@/lib/chartLayout';
import { type Curve, describeCurve } from '@/lib/curves';
import type { EstimateBand } from '@/lib/forecast';

import { CurvePlot } from './CurveChart';
import { useChartWidth } from './useChartWidth';

/** The distance after which a drag belongs to the chart if horizontal, or to the list if vertical. */
const DRAG_THRESHOLD = 8;

interface TouchableChartProps {
  curve: Curve;
  band?: EstimateBand;
  selectedPoint?: ChartPoint;
  onSelectPoint: (point: ChartPoint | undefined) => void;
}

/** A tap or a horizontal drag selects the nearest point. Screen readers get a summary. */
export function TouchableChart({ curve, band, selectedPoint, onSelectPoint }: TouchableChartProps) {
  const width = useChartWidth();
  const layout = useMemo(() => createCurveLayout(curve, width, band), [curve, width, band]);
  const description = useMemo(() => describeCurve(curve), [curve]);

  function selectPointAt({ x }: { x: number }) {
    onSelectPoint(findNearestPoint(curve.points, layout.projection.getX.invert(x)));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId(`${curve.kind}-drag`)
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectPointAt),
    Gesture.Tap()
      .withTestId(`${curve.kind}-tap`)
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(selectPointAt),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={description} collapsable={false}>
        <CurvePlot curve={curve} layout={layout} band={band} selectedPoint={selectedPoint} />
      </View>
    </GestureDetector>
  );
}
