import type { Locator, Page } from '@playwright/test';

export type Method = (this: Locator, ...args: unknown[]) => Promise<unknown>;
type Wrap = (method: Method) => Method;

const applied = new Set<Wrap>();

/** Playwright has no hook around an action, and exports no class of locators. Each `wrap` is applied once. */
export function wrapLocatorMethods(page: Page, names: string[], wrap: Wrap): void {
  if (applied.has(wrap)) return;
  applied.add(wrap);
  const locators: Record<string, Method | undefined> = Object.getPrototypeOf(page.locator(':root'));
  for (const name of names) {
    const method = locators[name];
    if (!method) throw new Error(`Playwright's locators no longer have ${name}`);
    locators[name] = wrap(method);
  }
}
