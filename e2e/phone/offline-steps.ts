import { expect, type Page } from '@playwright/test';

/** In a browser, the Filesystem plugin keeps its files in IndexedDB. */
export function storedPaths(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const disc = await result(indexedDB.open('Disc'));
    return (await result(disc.transaction('FileStorage').objectStore('FileStorage').getAllKeys())).join();
  });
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
