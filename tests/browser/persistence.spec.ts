import { expect, test } from '@playwright/test';

import { clickButton, fillField, openPreview } from '../support/preview';

test('shows 10.0% / 12% for Test Cheddar before and after a reload', async ({ page }) => {
  await openPreview(page, '/');
  await clickButton(page, 'I understand');
  await clickButton(page, 'Start batch');
  await fillField(page, 'Name', 'Test Cheddar');
  await fillField(page, 'Initial weight', '2000');
  await fillField(page, 'Target loss', '12');
  await clickButton(page, 'Start batch');
  await clickButton(page, 'Add reading');
  await fillField(page, 'Weight', '1800');
  await clickButton(page, 'Save reading');
  await expect(page.getByText('Reading saved')).toBeVisible();
  await clickButton(page, 'Back');

  const batchRow = page.getByRole('button', { name: /^Test Cheddar,/ });
  await expect(batchRow).toContainText('10.0% / 12%');
  await page.reload();
  await expect(batchRow).toContainText('10.0% / 12%');
});
