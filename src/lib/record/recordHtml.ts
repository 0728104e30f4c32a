import { t } from '@/i18n';

import { joinParts } from '../recordText';
import type { ChartImages } from './chartRows';
import { measureCover, renderCover } from './coverLayout';
import { type Html, markup } from './html';
import { paginateSections } from './pagination';
import { getContentSize, type Paper } from './paper';
import type { BatchRecord } from './recordModel';
import { createStyleSheet, getBodyHeight, type RecordColors, TEXT_STYLES } from './recordStyles';
import { layOutSection } from './sectionLayout';

/** What the record takes from the design system and the screen. Images are data URIs. */
export interface RecordGraphics {
  colors: RecordColors;
  illustrationUri: string;
  chartImages: ChartImages;
}

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function renderPage(
  record: BatchRecord,
  content: Html[],
  pageNumber: number,
  pageCount: number,
): Html {
  return markup`<div class="page">
    <header class="spread small">
      <p><b>${t('pdf.masthead')}</b> ${pageNumber > 1 ? record.cover.title : ''}</p>
      <p class="muted">${record.exportedOn}</p>
    </header>
    <main>${content}</main>
    <footer class="spread small muted">
      <p>${t('pdf.disclaimer')}</p>
      <p>${t('pdf.pageNumber', { pageNumber, pageCount })}</p>
    </footer>
  </div>`;
}

/** Each page is explicit, with its own table header and footer, because iOS repeats neither. */
export function renderRecordHtml(
  record: BatchRecord,
  paper: Paper,
  { colors, illustrationUri, chartImages }: RecordGraphics,
): string {
  const { cover, sections } = record;
  const { width } = getContentSize(paper);
  const pages = paginateSections(
    sections.map((section) => layOutSection(section, chartImages, width)),
    {
      pageHeight: getBodyHeight(paper),
      coverHeight: measureCover(cover, width),
      lineHeight: TEXT_STYLES.body.lineHeight,
    },
  );
  const pageElements = pages.map((slices, pageIndex) => {
    const content = slices.map(({ section, rows, isContinued }) =>
      section.render(
        rows.map((slice) => slice.row.render(slice.text, slice.isContinued)),
        isContinued,
      ),
    );
    if (pageIndex === 0) content.unshift(renderCover(cover, illustrationUri));
    return renderPage(record, content, pageIndex + 1, pages.length);
  });

  return markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=${width}">
<title>${joinParts([cover.title, t('pdf.masthead')])}</title>
<style>${createStyleSheet(paper, colors)}</style>
</head>
<body>${pageElements}</body>
</html>`.markup;
}
