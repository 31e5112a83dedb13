import type { BrowserContext } from '@playwright/test';
import { wrapLocatorMethods, type Method } from './locator-methods.ts';

/**
 * For a few frames, a screen, sheet or toast that leaves is in the page together with the one that comes. Playwright
 * gives up at once on a locator that finds something in both. Here it first waits for the twin to go, and so fails
 * only on one that stays. `_expect` is behind every assertion on a locator.
 */
const STRICT = ['_expect', 'check', 'click', 'dblclick', 'fill', 'hover', 'press', 'uncheck', 'waitFor'];

/** An action throws its error, and an assertion returns it. */
function hasMetTwin(outcome: unknown): boolean {
  const { message, errorMessage } = (outcome ?? {}) as { message?: string; errorMessage?: string };
  return !!(message ?? errorMessage)?.includes('strict mode violation');
}

function outwaitingTwin(method: Method): Method {
  return async function (...args) {
    const first = method.apply(this, args);
    if (!hasMetTwin(await first.catch((error: unknown) => error))) return first;
    await Promise.allSettled([this.nth(1).waitFor({ state: 'detached' })]);
    return method.apply(this, args);
  };
}

export function outwaitLeavingTwins(device: BrowserContext): void {
  device.once('page', (page) => wrapLocatorMethods(page, STRICT, outwaitingTwin));
}
