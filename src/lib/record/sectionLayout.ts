import { t } from '@/i18n';

import { createCurveLayout } from '../chartLayout';
import type { CurveKind } from '../curves';
import { NO_VALUE } from '../formatter';
import { type Html, markup } from './html';
import type { LayoutRow, LayoutSection } from './pagination';
import type {
  RecordChart,
  RecordEntry,
  RecordFact,
  RecordSection,
  RecordTable,
  RecordTableRow,
} from './recordModel';
import { getColumnWidth, SIZES, TEXT_STYLES } from './recordStyles';
import { measureHeight, splitLines } from './textLines';

// Each function gives the height of a row beside the markup that it describes.

/** PNG data URIs. */
export type ChartImages = Partial<Record<CurveKind, string>>;

interface HtmlRow extends LayoutRow {
  render(text: string, isContinued: boolean): Html;
}

interface HtmlSection extends LayoutSection {
  rows: HtmlRow[];
  render(rows: Html[], isContinued: boolean): Html;
}

const { heading: headingStyle, body, small, strong } = TEXT_STYLES;
const HEADING_HEIGHT = SIZES.sectionGap + headingStyle.lineHeight;
const CELL_INSET = 2 * SIZES.cellPadding;
const TABLE_HEADER_HEIGHT = SIZES.itemGap + small.lineHeight + CELL_INSET + SIZES.rule;
const FACT_COLUMN_COUNT = 4;
const CHART_COLUMN_COUNT = 2;
const SINGLE_CHART_SCALE = 1.5;

function getTitle(title: string, isContinued: boolean): string {
  return isContinued && title ? t('pdf.continued', { title }) : title;
}

function splitIntoRows<Item>(items: Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function layOutFactRow(facts: RecordFact[], width: number): HtmlRow {
  const textWidth = getColumnWidth(width, FACT_COLUMN_COUNT) - SIZES.itemGap - SIZES.cardBorder;
  const labelHeights = facts.map(({ label }) => measureHeight(label, small, textWidth));
  const cells = Array.from({ length: FACT_COLUMN_COUNT }, (_, index) => {
    const fact = facts[index];
    if (!fact) return markup`<div></div>`;
    return markup`<div><div class="fact">
      <p class="small muted">${fact.label}</p><p class="strong">${fact.value}</p>
    </div></div>`;
  });
  return {
    height: SIZES.itemGap + Math.max(...labelHeights) + strong.lineHeight,
    lines: [],
    render: () => markup`<div class="item columns">${cells}</div>`,
  };
}

function layOutEntry({ heading, text }: RecordEntry, width: number): HtmlRow {
  return {
    height: SIZES.itemGap + measureHeight(getTitle(heading, true), strong, width),
    lines: splitLines(text, body, width),
    render: (pageText, isContinued) => markup`<div class="item">
      <p class="strong">${getTitle(heading, isContinued)}</p>
      <p class="body text" dir="auto">${pageText}</p>
    </div>`,
  };
}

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
    height: SIZES.chartGap + body.lineHeight + imageHeight,
    figure: markup`<figure>
      <figcaption class="body"><b>${curve.title}</b> <span class="muted">${range}</span></figcaption>
      <img alt="" src="${imageUri}" height="${imageHeight}">
    </figure>`,
  };
}

function layOutCharts(charts: RecordChart[], images: ChartImages, width: number): HtmlRow[] {
  const scale = charts.length === 1 ? SINGLE_CHART_SCALE : 1;
  const layouts = charts.map((chart) => layOutChart(chart, images, width, scale));
  return splitIntoRows(layouts, CHART_COLUMN_COUNT).map((row) => ({
    height: Math.max(...row.map(({ height }) => height)),
    lines: [],
    render: () => markup`<div class="columns">${row.map(({ figure }) => figure)}</div>`,
  }));
}

function layOutTableRow({ date, values, note }: RecordTableRow, width: number): HtmlRow {
  const columnCount = values.length + 1;

  function render(pageNote: string, isContinued: boolean): Html {
    const cells = isContinued
      ? [markup`<td colspan="${columnCount}">${getTitle(date, true)}</td>`]
      : [date, ...values].map((value) => markup`<td>${value ?? NO_VALUE}</td>`);
    const noteRow =
      pageNote && markup`<tr><td class="text muted" colspan="${columnCount}">${pageNote}</td></tr>`;
    return markup`<tbody><tr>${cells}</tr>${noteRow}</tbody>`;
  }

  return {
    height: body.lineHeight + CELL_INSET * (note ? 2 : 1) + SIZES.rule,
    lines: splitLines(note, body, width - SIZES.noteIndent),
    render,
  };
}

function renderSection(title: string, content: Html | Html[]): Html {
  return markup`<section><h2 class="heading">${title}</h2>${content}</section>`;
}

function layOutTable(title: string, { columns, items }: RecordTable, width: number): HtmlSection {
  const headerCells = [t('pdf.columns.date'), ...columns].map(
    (column) => markup`<th class="small">${column}</th>`,
  );
  return {
    headerHeight: HEADING_HEIGHT + TABLE_HEADER_HEIGHT,
    rows: items.map((item) => layOutTableRow(item, width)),
    render: (rows, isContinued) =>
      renderSection(
        getTitle(title, isContinued),
        markup`<table class="body"><thead><tr>${headerCells}</tr></thead>${rows}</table>`,
      ),
  };
}

function layOutList(title: string, rows: HtmlRow[]): HtmlSection {
  return {
    headerHeight: HEADING_HEIGHT,
    rows,
    render: (pageRows, isContinued) => renderSection(getTitle(title, isContinued), pageRows),
  };
}

export function layOutSection(
  section: RecordSection,
  chartImages: ChartImages,
  width: number,
): HtmlSection {
  const { title } = section;
  switch (section.type) {
    case 'facts':
      return layOutList(
        title,
        splitIntoRows(section.items, FACT_COLUMN_COUNT).map((facts) => layOutFactRow(facts, width)),
      );
    case 'entries':
      return layOutList(
        title,
        section.items.map((entry) => layOutEntry(entry, width)),
      );
    case 'charts':
      return layOutList(title, layOutCharts(section.items, chartImages, width));
    case 'table':
      return layOutTable(title, section, width);
  }
}
