import { createCurveLayout } from '../chartLayout';
import type { CurveKind } from '../curves';
import { markup } from './html';
import { type HtmlRow, splitIntoRows } from './htmlRows';
import type { RecordChart } from './recordModel';
import { SIZES, TEXT_STYLES } from './recordStyles';

/** PNG data URIs. */
export type ChartImages = Partial<Record<CurveKind, string>>;

const CHART_COLUMN_COUNT = 2;
const SINGLE_CHART_SCALE = 1.5;

function layOutChart(
  { curve, range }: RecordChart,
  images: ChartImages,
  width: number,
  scale: number,
) {
  const imageUri = images[curve.kind];
  if (!imageUri) throw new Error(`chartImages has no image of the ${curve.kind} curve`);
  const imageHeight = createCurveLayout(curve, width).height * scale;
  return {
    height: SIZES.chartGap + TEXT_STYLES.body.lineHeight + imageHeight,
    figure: markup`<figure>
      <figcaption class="body"><b>${curve.title}</b> <span class="muted">${range}</span></figcaption>
      <img alt="" src="${imageUri}" height="${imageHeight}">
    </figure>`,
  };
}

/** Rows of two columns. Of three charts, the tall first one stands beside the other two. */
function arrangeCharts<Chart>(charts: Chart[]): Chart[][][] {
  if (charts.length === 3) return [[charts.slice(0, 1), charts.slice(1)]];
  return splitIntoRows(
    charts.map((chart) => [chart]),
    CHART_COLUMN_COUNT,
  );
}

export function layOutCharts(charts: RecordChart[], images: ChartImages, width: number): HtmlRow[] {
  const scale = charts.length === 1 ? SINGLE_CHART_SCALE : 1;
  const layouts = charts.map((chart) => layOutChart(chart, images, width, scale));
  return arrangeCharts(layouts).map((columns) => {
    const heights = columns.map((column) => column.reduce((sum, { height }) => sum + height, 0));
    const cells = columns.map((column) => markup`<div>${column.map(({ figure }) => figure)}</div>`);
    return {
      height: Math.max(...heights),
      lines: [],
      render: () => markup`<div class="columns">${cells}</div>`,
    };
  });
}
