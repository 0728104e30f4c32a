import { useMemo } from 'react';

import { createCurveLayout } from '@/lib/chartLayout';
import type { Curve } from '@/lib/curves';

import { ChartFrame } from './ChartFrame';
import { SeriesLine } from './SeriesLine';

/** A plot without interaction. Its height depends only on the kind of `curve`. */
export function CurveChart({ curve, width }: { curve: Curve; width: number }) {
  const layout = useMemo(() => createCurveLayout(curve, width), [curve, width]);
  return (
    <ChartFrame layout={layout}>
      <SeriesLine points={curve.points} projection={layout.projection} />
    </ChartFrame>
  );
}
