import type { Page } from '@playwright/test';
import { samplePhoto } from '../../server/test/person.ts';

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function photoFile(seed = 1): Promise<PickedFile> {
  return { name: `photo-${seed}.jpg`, mimeType: 'image/jpeg', buffer: await samplePhoto(seed) };
}

/** Adds files through the first photo editor on the screen. A phone is first asked for the camera or the gallery. */
export async function addPhotos(page: Page, files: PickedFile[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).first().click();
  if (await page.evaluate(() => matchMedia('(pointer: coarse)').matches)) {
    await page.getByRole('button', { name: 'Choose from gallery' }).click();
  }
  await (await chooser).setFiles(files);
}
