import {
  createReading,
  createReadings,
  createRecipe,
  createRecordHtml,
} from '../../../tests/support/recordFixtures';

const USER_TEXT = '<b>Brie</b> & "Co" / 100%_🧀';
const ESCAPED_TEXT = '&#60;b&#62;Brie&#60;/b&#62; &#38; &#34;Co&#34; / 100%_🧀';
const TIME = '2026-10-02T12:00:00.000Z';
const CUT = { type: 'cut', takenAt: TIME, sequence: 1, weightBeforeG: 900, weightAfterG: 800 };
const REMINDER = { task: 'custom', customText: USER_TEXT, offsetDays: 1, repeatDays: null };

it.each(
  Object.entries({
    'batch name': { batch: { name: USER_TEXT } },
    'batch note': { batch: { notes: USER_TEXT } },
    'tasting note': { batch: { tastingNote: USER_TEXT } },
    'reading note': { readings: [createReading({ tempC: 12, note: USER_TEXT })] },
    'adjustment note': { adjustments: [{ ...CUT, note: USER_TEXT }] },
    'journal note': { journalNotes: [{ writtenAt: TIME, text: USER_TEXT }] },
    'task name': { taskCounts: [{ task: 'custom', customText: USER_TEXT, completionCount: 2 }] },
    'recipe name': { recipe: createRecipe({ name: USER_TEXT }) },
    'recipe text': { recipe: createRecipe({ body: USER_TEXT }) },
    'recipe reminder': { recipe: createRecipe({ defaultReminders: [REMINDER] }) },
  }),
)('escapes the %s', (_field, overrides) => {
  const html = createRecordHtml(overrides);

  expect(html).toContain(ESCAPED_TEXT);
  expect(html).not.toContain('<b>Brie');
});

it('embeds every image and refers to no other resource', () => {
  const html = createRecordHtml({ readings: createReadings(3) });

  expect(html.match(/ src="[a-z]*/g)).toEqual(Array(5).fill(' src="data'));
  expect(html).not.toMatch(/href=|url\(|@import|<script/);
});

it('prints the measures of a reading once when its note continues on later pages', () => {
  const note = 'A line\n'.repeat(100);
  const html = createRecordHtml({ readings: [createReading({ tempC: 12, note })] });

  expect(html.match(/12 °C/g)).toHaveLength(1);
  expect(html).toContain('1 Oct 2026, 13:00 (continued)');
});
