// Heights are in CSS pixels.

/** The smallest unit that moves to another page. Only its text can be divided. */
export interface LayoutRow {
  /** The height without `lines`. It counts again on each page on which the row continues. */
  height: number;
  lines: string[];
}

export interface LayoutSection {
  /** The heading and the table header, which every page of the section repeats. */
  headerHeight: number;
  rows: LayoutRow[];
}

export interface RowSlice<Row> {
  row: Row;
  text: string;
  isContinued: boolean;
}

export interface SectionSlice<Section extends LayoutSection> {
  section: Section;
  rows: RowSlice<Section['rows'][number]>[];
  isContinued: boolean;
}

interface PageOptions {
  pageHeight: number;
  /** What the first page holds above its sections. */
  coverHeight: number;
  lineHeight: number;
}

/** A row starts on a page only when this many of its lines fit there. */
const MIN_LINE_COUNT = 3;

function findNextTextLine(lines: string[], startIndex: number): number {
  let index = startIndex;
  while (lines[index]?.trim() === '') index++;
  return index;
}

/** Ends a page at the end of a paragraph when one is among its last lines. */
function trimToParagraph(lines: string[]): string[] {
  const lineCount = lines.findLastIndex((line) => line.endsWith('\n')) + 1;
  const isNearEnd = lineCount > 0 && lines.length - lineCount <= MIN_LINE_COUNT;
  return isNearEnd ? lines.slice(0, lineCount) : lines;
}

/** Distributes the sections over pages. Each page is a list of the section parts on it. */
export function paginateSections<Section extends LayoutSection>(
  sections: Section[],
  { pageHeight, coverHeight, lineHeight }: PageOptions,
): SectionSlice<Section>[][] {
  let page: SectionSlice<Section>[] = [];
  const pages = [page];
  let freeHeight = pageHeight - coverHeight;

  /** Returns the part of `section` that has `height` free, on a new page if necessary. */
  function getSlice(section: Section, height: number): SectionSlice<Section> {
    const lastSlice = page.at(-1);
    const isContinued = lastSlice?.section === section;
    if (isContinued && height <= freeHeight) return lastSlice;
    if (isContinued || section.headerHeight + height > freeHeight) {
      page = [];
      pages.push(page);
      freeHeight = pageHeight;
    }
    const slice = { section, rows: [], isContinued };
    page.push(slice);
    freeHeight -= section.headerHeight;
    return slice;
  }

  function placeRow(section: Section, row: Section['rows'][number]) {
    let lineIndex = 0;
    do {
      const remainingCount = row.lines.length - lineIndex;
      const minCount = Math.min(remainingCount, MIN_LINE_COUNT);
      const slice = getSlice(section, row.height + minCount * lineHeight);
      const fittingCount = Math.floor((freeHeight - row.height) / lineHeight);
      const pageLines = row.lines.slice(lineIndex, lineIndex + Math.max(fittingCount, minCount));
      const lines = pageLines.length < remainingCount ? trimToParagraph(pageLines) : pageLines;
      slice.rows.push({ row, text: lines.join(''), isContinued: lineIndex > 0 });
      freeHeight -= row.height + lines.length * lineHeight;
      if (lines.length < remainingCount) freeHeight = 0;
      // Empty lines at a page break are dropped; a long run of them would make a blank page.
      lineIndex = findNextTextLine(row.lines, lineIndex + lines.length);
    } while (lineIndex < row.lines.length);
  }

  for (const section of sections) {
    for (const row of section.rows) placeRow(section, row);
  }
  return pages;
}
