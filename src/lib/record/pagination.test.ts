import fc from 'fast-check';

import { paginateSections } from './pagination';

const OPTIONS = { pageHeight: 100, coverHeight: 0, lineHeight: 10 };

function createRow(height: number, text = '') {
  return { height, lines: [...text] };
}

function listPageTexts(pages) {
  return pages.map((page) => page.flatMap(({ rows }) => rows.map(({ text }) => text)));
}

it('reserves the header height on every page of a section', () => {
  const rows = Array.from({ length: 9 }, () => createRow(20));
  const pages = paginateSections([{ headerHeight: 20, rows }], OPTIONS);

  expect(pages.map(([slice]) => [slice.rows.length, slice.isContinued])).toEqual([
    [4, false],
    [4, true],
    [1, true],
  ]);
});

it('moves a heading to the page of its first row', () => {
  const section = { headerHeight: 20, rows: [createRow(20)] };
  const pages = paginateSections([section], { ...OPTIONS, coverHeight: 70 });

  expect(pages.map((page) => page.length)).toEqual([0, 1]);
});

it('continues a long text on the next page', () => {
  const pages = paginateSections(
    [{ headerHeight: 20, rows: [createRow(10, 'abcdefghij')] }],
    OPTIONS,
  );

  expect(listPageTexts(pages)).toEqual([['abcdefg'], ['hij']]);
});

it('ends a page at a paragraph end near its bottom', () => {
  const rows = [createRow(0, 'abcdefg\nhijk')];

  expect(listPageTexts(paginateSections([{ headerHeight: 0, rows }], OPTIONS))).toEqual([
    ['abcdefg\n'],
    ['hijk'],
  ]);
});

it('keeps a text of three lines on one page', () => {
  const rows = [createRow(80), createRow(0, 'abc')];

  expect(listPageTexts(paginateSections([{ headerHeight: 0, rows }], OPTIONS))).toEqual([
    [''],
    ['abc'],
  ]);
});

it('adds no page that holds only empty lines', () => {
  const rows = [createRow(0, `a${'\n'.repeat(50)}b`)];

  expect(paginateSections([{ headerHeight: 0, rows }], OPTIONS)).toHaveLength(2);
});

it('places every line once and overfills no page', () => {
  const rowArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 40 }), fc.stringMatching(/^[a-z]{0,40}$/))
    .map(([height, text]) => createRow(height, text));
  const sectionArbitrary = fc.record({
    headerHeight: fc.integer({ min: 0, max: 30 }),
    rows: fc.array(rowArbitrary),
  });
  fc.assert(
    fc.property(fc.array(sectionArbitrary), (sections) => {
      const pages = paginateSections(sections, OPTIONS);
      const expectedText = sections.flatMap(({ rows }) => rows.flatMap(({ lines }) => lines));

      expect(listPageTexts(pages).flat().join('')).toBe(expectedText.join(''));
      for (const page of pages) {
        const heights = page.flatMap(({ section, rows }) => [
          section.headerHeight,
          ...rows.map(({ row, text }) => row.height + text.length * OPTIONS.lineHeight),
        ]);
        expect(heights.reduce((sum, height) => sum + height, 0)).toBeLessThanOrEqual(100);
      }
    }),
    { seed: 1 },
  );
});
