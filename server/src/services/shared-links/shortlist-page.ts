import type { Language } from '#shared/language/language';
import type { Core } from '../../shared/core.ts';
import { Html } from '../../utils/html.ts';
import { readSharedShortlist } from '../shortlists/link.ts';
import type { AppPage } from './app-page.ts';
import { blankPills, paintedGrid } from './card-paint.ts';
import { paintedPage } from './first-paint.ts';
import { screenPaint } from './screen-paint.ts';

/** The app's page with a shared list's first cards in it, and nothing without cards. It has no link preview. */
export async function shortlistPage(
  { db }: Pick<Core, 'db'>,
  page: AppPage,
  key: string,
  language: Language,
): Promise<string | undefined> {
  const { name, items } = await readSharedShortlist(db, key);
  if (items.length === 0) return undefined;
  // Only the app draws what goes under a card, and that moves the cards after it.
  const firstWithLines = items.findIndex(({ status, priceChange }) => status ?? priceChange);
  const cards = items.slice(0, firstWithLines < 0 ? undefined : firstWithLines + 1).map(({ listing }) => listing);
  const paint = screenPaint(name, paintedGrid(cards, language), blankPills(3));
  return paintedPage(page, 'search', language, new Html(page.summary), paint);
}
