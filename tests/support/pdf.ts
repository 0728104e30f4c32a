import { execFileSync } from 'node:child_process';

import { expect, type Page } from '@playwright/test';

import { clickButton, fillField, openPreview } from './preview';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
/** As on iOS, the browser then repeats no table header of its own accord. */
const NO_HEADER_REPETITION = 'thead { display: table-row-group; }';
/** A capture in a browser draws SVG text without web fonts, and would fall back to a serif. */
const CAPTURE_FONT = 'svg text { font-family: Arial, sans-serif !important; }';

/** Prints `html` in dark mode, on a new page beside `page`. */
export async function printPdf(page: Page, html: string, extraCss = ''): Promise<Buffer> {
  const printPage = await page.context().newPage();
  await printPage.emulateMedia({ media: 'print', colorScheme: 'dark' });
  await printPage.setContent(html);
  await printPage.addStyleTag({ content: NO_HEADER_REPETITION + extraCss });
  const pdf = await printPage.pdf({ preferCSSPageSize: true, printBackground: true });
  await printPage.close();
  return pdf;
}

function runPoppler(command: string, commandArguments: string[], pdf: Buffer): Buffer {
  return execFileSync(command, commandArguments, { input: pdf, maxBuffer: MAX_OUTPUT_BYTES });
}

/** The text of each page, in drawing order. Text outside the paper is left out. */
export function readPages(pdf: Buffer): string[] {
  return runPoppler('pdftotext', ['-raw', '-', '-'], pdf).toString().split('\f').slice(0, -1);
}

export function readInfo(pdf: Buffer): string {
  return runPoppler('pdfinfo', ['-'], pdf).toString();
}

export function countImages(pdf: Buffer): number {
  const imageList = runPoppler('pdfimages', ['-list', '-'], pdf).toString();
  return imageList.match(/^ +\d+ +\d+ image /gm)?.length ?? 0;
}

/** The fraction of the pixels of a page that are pure white. */
export function measureWhiteFraction(pdf: Buffer, pageNumber: number): number {
  const range = ['-f', String(pageNumber), '-l', String(pageNumber)];
  const pixels = runPoppler('pdftoppm', ['-gray', '-r', '72', ...range, '-'], pdf);
  return pixels.filter((value) => value === 255).length / pixels.length;
}

/** Exports a batch with 80 readings and `notes` through the app. Resolves to the printed HTML. */
export async function exportLargeRecord(page: Page, notes: string): Promise<string> {
  await openPreview(page, '/batches/batch-1?scenario=large&batchCount=1&readingCount=80&plan=pro');
  await clickButton(page, 'Batch menu');
  await clickButton(page, 'Edit');
  await fillField(page, 'Name', 'Autumn alpine wheel');
  await fillField(page, 'Notes', notes);
  await clickButton(page, 'Save changes');
  await expect(page.getByText('Changes saved')).toBeVisible();
  await clickButton(page, 'Batch menu');
  await clickButton(page, 'Export PDF');
  await page.addStyleTag({ content: CAPTURE_FONT });
  await clickButton(page, 'Share PDF');
  await page.waitForFunction(() => window.rindbookServices.pdf.sharedUris.length > 0);
  return page.evaluate(() => window.rindbookServices.pdf.lastRequest.html);
}
