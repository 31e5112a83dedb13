import type { Locator, Page } from '@playwright/test';

export const cardsOn = (page: Page): Locator => page.getByRole('region', { name: 'Results' }).getByRole('article');

export async function openFilters(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: /^Filters/ }).click();
  return page.locator('kv-sheet-frame').filter({ visible: true });
}

export async function setRange(sheet: Locator, name: string, from: string, to: string): Promise<void> {
  const range = sheet.getByRole('group', { name, exact: true });
  await range.getByRole('textbox', { name: 'From' }).fill(from);
  await range.getByRole('textbox', { name: 'To' }).fill(to);
}

export async function sortBy(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Sort:/ }).click();
  const choice = page.getByRole('button', { name, exact: true });
  await choice.click();
  await choice.waitFor({ state: 'hidden' });
}
