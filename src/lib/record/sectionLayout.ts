import { t } from '@/i18n';

import { NO_VALUE } from '../formatter';
import { type ChartImages, layOutCharts } from './chartRows';
import { type Html, markup } from './html';
import { type HtmlRow, splitIntoRows } from './htmlRows';
import type { LayoutSection } from './pagination';
import type {
  RecordEntry,
  RecordFact,
  RecordSection,
  RecordTable,
  RecordTableRow,
} from './recordModel';
import { getColumnWidth, SIZES, TEXT_STYLES } from './recordStyles';
import { measureHeight, splitLines } from './textLines';

// Each function gives the height of a row beside the markup that it describes.

interface HtmlSection extends LayoutSection {
  rows: HtmlRow[];
  render(rows: Html[], isContinued: boolean): Html;
}

const { heading: headingStyle, body, small, strong } = TEXT_STYLES;
const HEADING_HEIGHT = SIZES.sectionGap + headingStyle.lineHeight;
const CELL_INSET = 2 * SIZES.cellPadding;
const TABLE_HEADER_HEIGHT = SIZES.itemGap + small.lineHeight + CELL_INSET + SIZES.rule;
const FACT_COLUMN_COUNT = 4;

function getTitle(title: string, isContinued: boolean): string {
  return isContinued && title ? t('pdf.continued', { title }) : title;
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
