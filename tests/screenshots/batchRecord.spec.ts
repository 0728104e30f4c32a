import { mkdir, writeFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { countImages, exportLargeRecord, printPdf } from '../support/pdf';
import { createNote } from '../support/recordFixtures';

test.use({ colorScheme: 'dark' });

test('pdf-batch-record', async ({ page }) => {
  const pdf = await printPdf(page, await exportLargeRecord(page, createNote(3000)));
  await mkdir('artifacts', { recursive: true });
  await writeFile('artifacts/batch-record.pdf', pdf);

  expect(countImages(pdf)).toBe(4);
});
