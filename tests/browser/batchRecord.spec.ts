import { expect, test } from '@playwright/test';

import {
  countImages,
  exportLargeRecord,
  measureWhiteFraction,
  printPdf,
  readInfo,
  readPages,
} from '../support/pdf';
import {
  createNote,
  createReading,
  createReadings,
  createRecipe,
  createRecordHtml,
  type RecordOverrides,
} from '../support/recordFixtures';

const TABLE_HEADER = 'Date Day Weight Loss Temperature Humidity pH';
const TABLE_ROW = /^\d+ \w+ \d{4}, \d\d:\d\d \d+ ([\d,]+ g) /gm;
const MASTHEAD = /^Rindbook batch record[^]*?Exported .*$/m;
const FOOTER = /^A personal craft log, not food-safety advice[^]*?Page (\d+) of (\d+)$/m;
const CONTINUED_HEADING = /^(.* \(continued\)|Date Day .*)$/gm;

const SHORT_LINES = Array.from({ length: 300 }, (_, index) => `Line ${index + 1}`).join('\n');
const LONG_NAME = 'W'.repeat(60);
const FULL_RECORD: RecordOverrides = {
  batch: {
    name: LONG_NAME,
    stage: 'finished',
    targetLossPct: 35,
    targetAgeDays: 90,
    rating: 4,
    tastingNote: createNote(900),
    notes: createNote(20_000),
  },
  recipe: createRecipe({ name: LONG_NAME, body: SHORT_LINES }),
  taskCounts: [{ task: 'custom', customText: 'W'.repeat(40), completionCount: 3 }],
  journalNotes: Array.from({ length: 40 }, (_, index) => ({
    id: `note-${index}`,
    batchId: 'batch',
    writtenAt: '2026-11-01T12:00:00.000Z',
    text: createNote(20 + index * 11),
  })),
  readings: createReadings(80).map((reading, index) => ({
    ...reading,
    note: index % 7 === 0 ? createNote(30 + index * 9) : '',
  })),
};

function removeWhiteSpace(text: string): string {
  return text.replace(/\s/g, '');
}

/** The text of a page without the parts that every page repeats. */
function getPageBody(pageText: string): string {
  return pageText.replace(MASTHEAD, '').replace(FOOTER, '').replace(CONTINUED_HEADING, '');
}

function getBodyText(pages: string[]): string {
  return removeWhiteSpace(pages.map(getPageBody).join(''));
}

function listRowWeights(text: string): string[] {
  return [...text.matchAll(TABLE_ROW)].map(([, weight]) => weight);
}

/** The printer broke the pages only where the app did, and each page is complete. */
function expectCompletePages(pages: string[]) {
  expect(pages.map((text) => text.match(FOOTER)?.slice(1).map(Number))).toEqual(
    pages.map((_, index) => [index + 1, pages.length]),
  );
  for (const text of pages) {
    expect(text).toMatch(MASTHEAD);
    expect(getPageBody(text).trim()).not.toBe('');
    if (listRowWeights(text).length > 0) expect(text).toContain(TABLE_HEADER);
  }
}

test.use({ colorScheme: 'dark' });

test('exports 80 readings and a 3,000-character note on white paper in dark mode', async ({
  page,
}) => {
  const notes = createNote(3000);
  const pdf = await printPdf(page, await exportLargeRecord(page, notes));
  const pages = readPages(pdf);

  expectCompletePages(pages);
  expect(pages.filter((text) => text.includes(TABLE_HEADER)).length).toBeGreaterThan(1);
  // The large scenario dries 1,000 g along this curve.
  const expectedWeights = Array.from({ length: 80 }, (_, index) => {
    const fraction = (index + 1) / 80;
    return Math.round(1000 * (1 - (0.45 * fraction) / (fraction + 0.5)));
  });
  expect(listRowWeights(pages.join('\n'))).toEqual(expectedWeights.map((weight) => `${weight} g`));
  expect(getBodyText(pages)).toContain(removeWhiteSpace(notes));
  expect(countImages(pdf)).toBe(4);
  for (const pageIndex of pages.keys()) {
    expect(measureWhiteFraction(pdf, pageIndex + 1)).toBeGreaterThan(0.75);
  }
});

test('prints a batch without readings on one page', async ({ page }) => {
  const pages = readPages(await printPdf(page, createRecordHtml({})));

  expectCompletePages(pages);
  expect(pages).toEqual([expect.stringContaining('No readings yet')]);
});

test('prints each of 2,000 readings once, in order', async ({ page }) => {
  const readings = createReadings(2000);
  const pages = readPages(await printPdf(page, createRecordHtml({ readings })));

  expectCompletePages(pages);
  expect(listRowWeights(pages.join('\n'))).toEqual(
    readings.map(({ weightG }) => `${weightG.toLocaleString('en')} g`),
  );
});

const TEXTS = {
  'a 500-character unbroken word': 'W'.repeat(500),
  '20,000 wide letters': 'WM@Ж'.repeat(5000),
  '300 short lines': SHORT_LINES,
  '300 empty lines': `Start${'\n'.repeat(300)}End`,
  'CJK text': '表皮は乾いていて、香りが良い。每天翻面一次。치즈를 뒤집었다。'.repeat(120),
  emoji: '🧀🥓🧂🐄'.repeat(600),
  markup: '<b>Brie</b> & "Co" / 100%_🧀 </p><script>document.write(1)</script>',
};

const TEXT_LOCATIONS = {
  'batch note': (notes) => ({ batch: { notes } }),
  recipe: (body) => ({ recipe: createRecipe({ body }) }),
  'reading note': (note) => ({ readings: [createReading({ tempC: 12, note })] }),
};

for (const [textName, text] of Object.entries(TEXTS)) {
  test(`prints ${textName} in full in a batch note, a recipe and a reading note`, async ({
    page,
  }) => {
    for (const [location, createOverrides] of Object.entries(TEXT_LOCATIONS)) {
      await test.step(location, async () => {
        const pages = readPages(await printPdf(page, createRecordHtml(createOverrides(text))));

        expectCompletePages(pages);
        expect(getBodyText(pages)).toContain(removeWhiteSpace(text));
      });
    }
  });
}

test('keeps the line breaks of a note', async ({ page }) => {
  const pages = readPages(
    await printPdf(page, createRecordHtml({ batch: { notes: SHORT_LINES } })),
  );

  expect(pages.join('\n').match(/^Line \d+$/gm)).toEqual(SHORT_LINES.split('\n'));
});

test('has no recipe section once the recipe is deleted', async ({ page }) => {
  const linkedPages = readPages(await printPdf(page, createRecordHtml({ recipe: createRecipe() })));
  const unlinkedPages = readPages(await printPdf(page, createRecordHtml({ recipe: null })));

  expect(linkedPages.join()).toContain('Recipe\nHouse tomme');
  expect(unlinkedPages.join()).not.toContain('Recipe');
});

const PRINT_VARIATIONS = {
  'the default font': '',
  'the wide font DejaVu Sans': "body { font-family: 'DejaVu Sans'; }",
  'a monospaced font': 'body { font-family: monospace; }',
  // WebKit prints a pixel as 0.8 pt, and Chromium as 0.75 pt.
  'the scale of WebKit': 'body { zoom: 1.067; width: auto; }',
};

for (const [regionCode, paperName] of Object.entries({ GB: 'A4', MX: 'letter' })) {
  for (const [variation, css] of Object.entries(PRINT_VARIATIONS)) {
    test(`keeps every ${paperName} page of a full record complete with ${variation}`, async ({
      page,
    }) => {
      const pdf = await printPdf(page, createRecordHtml(FULL_RECORD, { regionCode }), css);

      expect(readInfo(pdf)).toContain(`(${paperName})`);
      expectCompletePages(readPages(pdf));
    });
  }
}

test('clips no text when the font is twice as large as predicted', async ({ page }) => {
  const notes = createNote(6000);
  const css = 'p.text { font-size: 26px; line-height: 38px; }';
  const pages = readPages(await printPdf(page, createRecordHtml({ batch: { notes } }), css));

  expect(getBodyText(pages)).toContain(removeWhiteSpace(notes));
});

test('requests nothing from outside, whatever the notes hold', async ({ page }) => {
  const requestUrls: string[] = [];
  page.context().on('request', (request) => requestUrls.push(request.url()));
  const notes = `<img src="${test.info().project.use.baseURL}/favicon.ico">`;
  await printPdf(page, createRecordHtml({ batch: { notes }, readings: createReadings(3) }));

  expect(requestUrls.filter((url) => !url.startsWith('data:'))).toEqual([]);
});
