import { expect, type Page } from '@playwright/test';

/** In a browser, the Filesystem plugin keeps its files in IndexedDB. */
function storedFiles(page: Page): Promise<{ path: string; content?: string }[]> {
  return page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    // Opening it before the plugin does would make it empty, and for good.
    if (!(await indexedDB.databases()).some(({ name }) => name === 'Disc')) return [];
    const disc = await result(indexedDB.open('Disc'));
    return result(disc.transaction('FileStorage').objectStore('FileStorage').getAll());
  });
}

export async function storedPaths(page: Page): Promise<string> {
  return (await storedFiles(page)).map(({ path }) => path).join();
}

/** Waits for a stored file with such content. */
export async function untilHeld(page: Page, content: RegExp): Promise<void> {
  await expect.poll(async () => (await storedFiles(page)).some((file) => content.test(file.content ?? ''))).toBe(true);
}

export async function untilStored(page: Page, folder: string): Promise<void> {
  await expect.poll(() => storedPaths(page)).toContain(`/${folder}/`);
}

/** Waits until the service worker holds the whole app. */
export async function untilInstalled(page: Page): Promise<void> {
  const missing = () =>
    page.evaluate(async () => {
      const { assetGroups } = (await (await fetch('/ngsw.json?ngsw-bypass')).json()) as {
        assetGroups: [{ urls: string[] }];
      };
      const copies = await Promise.all(assetGroups[0].urls.map((url) => caches.match(url, { ignoreVary: true })));
      return copies.filter((copy) => !copy).length;
    });
  await page.waitForFunction(() => navigator.serviceWorker.controller, undefined, { timeout: 30_000 });
  await expect.poll(missing, { timeout: 30_000 }).toBe(0);
}
