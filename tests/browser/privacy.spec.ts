import { expect, test } from '@playwright/test';

import { clickButton, fillField, openPreview } from '../support/preview';

const BUNDLED_FILE = /^\/(_expo\/static\/|assets\/|favicon\.ico$|$)/;

test('requests nothing but its own bundled files while its features are used', async ({
  context,
  page,
  baseURL,
}) => {
  const requestedUrls: URL[] = [];
  context.on('request', (request) => requestedUrls.push(new URL(request.url())));
  page.on('websocket', (socket) => requestedUrls.push(new URL(socket.url())));

  await openPreview(page, '/?scenario=sample&plan=pro');
  await clickButton(page, /^Done:/);
  for (const tabName of [/^Today/, 'Recipes', 'Settings', 'Batches']) {
    await page.getByRole('tab', { name: tabName }).click();
  }
  await clickButton(page, /^Coppa,/);
  await clickButton(page, 'Add reading');
  await fillField(page, 'Weight', '1150');
  await clickButton(page, 'Save reading');
  for (const tabName of ['Curves', 'Reminders', 'Notes']) {
    await page.getByRole('tab', { name: tabName }).last().click();
  }
  await clickButton(page, 'Batch menu');
  await clickButton(page, 'Export PDF');
  await clickButton(page, /^Share/);
  await page.waitForFunction(() => window.rindbookServices.pdf.sharedUris.length > 0, null, {
    timeout: 60_000,
  });

  const networkUrls = requestedUrls.filter(
    ({ protocol }) => !['data:', 'blob:'].includes(protocol),
  );
  expect(networkUrls.length).toBeGreaterThan(0);
  expect(
    networkUrls
      .filter(({ origin, pathname }) => origin !== baseURL || !BUNDLED_FILE.test(pathname))
      .map(String),
  ).toEqual([]);
});
