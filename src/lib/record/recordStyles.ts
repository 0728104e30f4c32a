import { Html } from './html';
import { getContentSize, type Paper } from './paper';
import type { TextStyle } from './textLines';

// The style sheet and the height calculations share these values, in CSS pixels.

export const TEXT_STYLES = {
  title: { fontSize: 34, lineHeight: 40, isBold: true },
  heading: { fontSize: 17, lineHeight: 22, isBold: true },
  figure: { fontSize: 22, lineHeight: 28, isBold: true },
  strong: { fontSize: 13, lineHeight: 19, isBold: true },
  body: { fontSize: 13, lineHeight: 19 },
  small: { fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const SIZES = {
  mastheadHeight: 26,
  footerHeight: 50,
  sectionGap: 22,
  itemGap: 8,
  chartGap: 12,
  columnGap: 20,
  cardPadding: 16,
  cardBorder: 2,
  illustration: 84,
  progressBar: 6,
  cellPadding: 2,
  rule: 1,
  dateColumn: 170,
  noteIndent: 14,
};

export type RecordColors = Record<
  'ink' | 'textSecondary' | 'divider' | 'accent' | 'highlight' | 'tint',
  string
>;

export function getBodyHeight(paper: Paper): number {
  return getContentSize(paper).height - SIZES.mastheadHeight - SIZES.footerHeight;
}

export function getColumnWidth(width: number, columnCount: number): number {
  return (width - SIZES.columnGap * (columnCount - 1)) / columnCount;
}

function createTextRule([name, style]: [string, TextStyle]): string {
  const weight = style.isBold ? 700 : 400;
  return `.${name} { font-size: ${style.fontSize}px; line-height: ${style.lineHeight}px; font-weight: ${weight}; }`;
}

/**
 * No box has a fixed height or hides overflow, so text that is taller than predicted flows on. iOS
 * can drop backgrounds, so every line and bar is a border. The fixed width of the body makes WebKit,
 * which prints pixels larger than Chromium does, shrink the page to the same scale.
 */
export function createStyleSheet(paper: Paper, colors: RecordColors): Html {
  const { top, right, bottom, left } = paper.margins;
  const { itemGap, columnGap, cardPadding, cardBorder, cellPadding, rule } = SIZES;
  return new Html(`
@page { size: ${paper.width}pt ${paper.height}pt; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { color-scheme: only light; background: #fff; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
body { width: ${getContentSize(paper).width}px; color: ${colors.ink}; font-family: 'Helvetica Neue', Helvetica, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
${Object.entries(TEXT_STYLES).map(createTextRule).join('\n')}
.muted { color: ${colors.textSecondary}; }
.text { white-space: pre-wrap; tab-size: 4; }
.spread, .columns { display: flex; gap: ${columnGap}px; }
.spread { justify-content: space-between; }
.spread > :last-child { flex: none; }
.columns > * { flex: 1 1 0; min-width: 0; }
.item { padding-top: ${itemGap}px; }
.page + .page { break-before: page; page-break-before: always; }
header { min-height: ${SIZES.mastheadHeight}px; border-bottom: ${cardBorder}px solid ${colors.ink}; }
header b { margin-right: ${itemGap}px; }
main { min-height: ${getBodyHeight(paper)}px; }
footer { margin-top: ${itemGap}px; padding-top: ${itemGap}px; border-top: ${rule}px solid ${colors.divider}; }
footer, tbody, figure { break-inside: avoid; }
section { padding-top: ${SIZES.sectionGap}px; }
.cover-title { align-items: center; padding-bottom: ${cardPadding}px; }
.cover-title img { width: ${SIZES.illustration}px; height: ${SIZES.illustration}px; }
.title { letter-spacing: -0.02em; }
.card { padding: ${cardPadding}px; border: ${cardBorder}px solid ${colors.ink}; border-radius: 16px; background: ${colors.tint}; }
.target { padding-top: ${cardPadding}px; }
.track, .bar { border-top: ${SIZES.progressBar}px solid ${colors.divider}; }
.track { margin-top: ${itemGap}px; }
.bar { margin-top: -${SIZES.progressBar}px; border-color: ${colors.accent}; }
.fact { padding-left: ${itemGap}px; border-left: ${cardBorder}px solid ${colors.highlight}; }
figure { padding-top: ${SIZES.chartGap}px; }
figure img { display: block; max-width: 100%; object-fit: contain; }
table { width: 100%; margin-top: ${itemGap}px; border-spacing: 0; table-layout: fixed; font-variant-numeric: tabular-nums; }
th, td { padding: ${cellPadding}px 0; text-align: right; white-space: nowrap; }
th:first-child, td:first-child { text-align: left; }
th:first-child { width: ${SIZES.dateColumn}px; }
th.small { font-weight: 700; border-bottom: ${rule}px solid ${colors.ink}; }
tbody tr:last-child td { border-bottom: ${rule}px solid ${colors.divider}; }
td.text { padding-left: ${SIZES.noteIndent}px; white-space: pre-wrap; }
`);
}
