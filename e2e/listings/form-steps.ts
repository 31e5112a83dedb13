import { expect, type Locator, type Page } from '@playwright/test';
import { addPhotos, photoFile } from '../support/photos.ts';

export const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name, exact: true });
export const button = (page: Page, name: string): Locator => page.getByRole('button', { name, exact: true });
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true }).first();

export async function choose(page: Page, group: string, option: string): Promise<void> {
  await page
    .getByRole('group', { name: group, exact: true })
    .getByRole('button', { name: option, exact: true })
    .click();
}

export async function unfold(page: Page, section: string): Promise<void> {
  await page.locator('summary', { hasText: section }).click();
}

/** The city and the point come with the server's confirmation. */
export async function pickTown(page: Page, town: string): Promise<void> {
  await page.getByRole('combobox', { name: 'Address' }).fill(town);
  await page.getByRole('option', { name: town }).first().click();
  await expect(field(page, 'City')).toHaveValue(town);
}

/** Everything that Submit demands, but a photo. */
export async function fillShortForm(
  page: Page,
  title: string,
  { type = 'Warehouse', kind = 'Sale' } = {},
): Promise<void> {
  await choose(page, 'Deal kind', kind);
  await choose(page, 'Type', type);
  await field(page, 'Area').fill('600');
  await field(page, kind === 'Sale' ? 'Price' : 'Rent').fill('30 000 000');
  await pickTown(page, 'Химки');
  await field(page, 'Title').fill(title);
  await field(page, 'Description').fill('Тёплое помещение с удобным подъездом для фур.');
}

export async function addOnePhoto(page: Page): Promise<void> {
  await addPhotos(page, [await photoFile()]);
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
}

/** Presses a button of the question that is on top of the screen. */
export async function answer(page: Page, name: string): Promise<void> {
  await page.locator('ion-modal, ion-alert').getByRole('button', { name, exact: true }).click();
}
