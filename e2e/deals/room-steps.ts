import type { Page } from '@playwright/test';
import { samplePdf } from '../../server/test/actors/deals.ts';
import { expect } from '../support/test.ts';

export const sheet = (page: Page) => page.locator('ion-modal.show-modal').last();

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).first().click();

export async function pressInSheet(page: Page, name: string) {
  await sheet(page).getByRole('button', { name, exact: true }).click();
  await expect(page.locator('ion-modal.show-modal')).toHaveCount(0);
}

export async function expectStage(stage: string, ...pages: Page[]) {
  for (const page of pages) await expect(page.locator('[aria-current="step"]:visible')).toContainText(stage);
}

export async function write(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await press(page, 'Send');
}

export async function openItem(page: Page, item: string, state: string) {
  if ((page.viewportSize()?.width ?? 0) < 992) await showDetails(page);
  await page.getByRole('button', { name: `${item} ${state}` }).click();
  // Until the sheet is up, the thread's own button for the same file would be found first.
  await expect(sheet(page).getByRole('heading', { name: item })).toBeVisible();
}

export async function chooseFile(page: Page, button: string, name: string) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, button);
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer: samplePdf(name).bytes });
}

export async function pickTime(page: Page, day: number, time: string) {
  await sheet(page).getByRole('group', { name: 'Days' }).getByRole('button').nth(day).click();
  await sheet(page).getByRole('button', { name: time }).click();
}

export async function withReason(page: Page, button: string, reason: string) {
  await press(page, button);
  await sheet(page).getByRole('textbox').fill(reason);
  await pressInSheet(page, button);
}

export async function downloadedName(page: Page, button: string | RegExp) {
  const download = page.waitForEvent('download');
  await press(page, button);
  return (await download).suggestedFilename();
}

/** Opens the next file that the curator has not read, and closes it. */
export async function readFile(page: Page) {
  await press(page, 'Open');
  await expect(page.locator('kv-document-viewer .reading')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.locator('kv-document-viewer')).toHaveCount(0);
}

/** A phone shows the thread or the terms. */
export const showDetails = (page: Page) => press(page, /^Terms and documents/);
export const showChat = (page: Page) => press(page, /^Conversation/);

/** Brings a card to the front, unless it is there: a phone shows one at a time. */
export async function showCard(page: Page, name: 'Offer' | 'Signing' | 'Viewing') {
  await showChat(page);
  const pill = page.getByRole('group', { name: 'Also open' }).getByRole('button', { name, exact: true });
  await expect(async () => {
    if (await pill.isVisible()) await pill.click();
    await expect(page.getByRole('heading', { name: new RegExp(`^${name}`) })).toBeVisible({ timeout: 500 });
  }).toPass();
}
