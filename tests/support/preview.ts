import { expect, type Page } from '@playwright/test';

/** A Monday, when the sample data has tasks that are overdue and tasks for later in the day. */
const PREVIEW_NOW = new Date('2027-01-11T14:05:00Z');

/** Opens the preview at PREVIEW_NOW. `url` carries the scenario: "/today?scenario=sample". */
export async function openPreview(page: Page, url: string) {
  await page.clock.setSystemTime(PREVIEW_NOW);
  await page.goto(url);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function fillField(page: Page, label: string, text: string) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'))
    .last()
    .fill(text);
}
