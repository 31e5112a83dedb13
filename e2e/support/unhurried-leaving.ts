import { setTimeout } from 'node:timers/promises';
import type { BrowserContext, Page } from '@playwright/test';

/**
 * The app stores what it has shown a moment later, in a chain of IndexedDB transactions, and Playwright can leave the
 * page sooner than anybody could. Here `goto` and `reload` let that chain end. `page.close()` still kills the app at once.
 */
const QUIET_MS = 50;
const MOST_ROUNDS = 100;

type Counter = Window & { transactions?: { begun: number; ended: number } };

function countTransactions() {
  const counts = { begun: 0, ended: 0 };
  (window as Counter).transactions = counts;
  const begin = Object.getOwnPropertyDescriptor(IDBDatabase.prototype, 'transaction')!
    .value as IDBDatabase['transaction'];
  IDBDatabase.prototype.transaction = function (...args) {
    const transaction = begin.apply(this, args);
    counts.begun++;
    for (const end of ['complete', 'abort']) transaction.addEventListener(end, () => counts.ended++);
    return transaction;
  };
}

async function untilStoreRests(page: Page): Promise<void> {
  for (let round = 0, earlier = 0; round < MOST_ROUNDS; round++) {
    // A page that is blank or gone stores nothing.
    const counts = await page.evaluate(() => (window as Counter).transactions).catch(() => undefined);
    if (!counts || (counts.begun === earlier && counts.ended === earlier)) return;
    earlier = counts.begun;
    await setTimeout(QUIET_MS);
  }
}

function wrapLeaving(page: Page): void {
  const [goto, reload] = [page.goto.bind(page), page.reload.bind(page)];
  page.goto = (...args) => untilStoreRests(page).then(() => goto(...args));
  page.reload = (...args) => untilStoreRests(page).then(() => reload(...args));
}

export async function leaveUnhurried(device: BrowserContext): Promise<void> {
  device.on('page', wrapLeaving);
  await device.addInitScript(countTransactions);
}
