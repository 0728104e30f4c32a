import { getRecordFileName } from './fileName';

const NOW = new Date('2027-01-11T12:00:00Z');

it.each([
  ['Coppa', 'Coppa-batch-record-2027-01-11.pdf'],
  ['Comté-style wheel', 'Comté-style-wheel-batch-record-2027-01-11.pdf'],
  ['熟成チーズ', '熟成チーズ-batch-record-2027-01-11.pdf'],
  ['<b>Brie</b> & "Co" / 100%_🧀', 'b-Brie-b-Co-100-batch-record-2027-01-11.pdf'],
  ['../..', 'batch-record-2027-01-11.pdf'],
  ['❤️🧀', 'batch-record-2027-01-11.pdf'],
])('names the record of %s %s', (batchName, expectedFileName) => {
  expect(getRecordFileName(batchName, NOW)).toBe(expectedFileName);
});

it('stays within 255 bytes for 60 characters of 4 bytes', () => {
  expect(Buffer.byteLength(getRecordFileName('𠮷'.repeat(60), NOW))).toBeLessThanOrEqual(255);
});
