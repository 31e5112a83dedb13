import type { FeedHold } from '#shared/feeds/feed';
import { sha256 } from '../../../utils/hash.ts';
import type { KnownListing } from '../../cabinet/known-listings.ts';
import type { PlannedRow } from '../../imports/planning/plan-row.ts';
import { secondLookAt } from '../../imports/planning/second-look.ts';
import { OFFERED } from '../kept-listings.ts';

const MOST_WITHDRAWN = 1 / 5;
const EXAMPLES = 5;

/** A wrong unit moves a price many times over. An agency that moves all of them by less means it, and a curator checks each. */
const ORDINARY_PRICE_MOVE = 1.5;

function withoutOrdinaryPrice(row: PlannedRow): PlannedRow {
  const { price, ...before } = row.before;
  const ratio = Number(row.listing.price) / Number(price);
  return Math.max(ratio, 1 / ratio) < ORDINARY_PRICE_MOVE ? { ...row, before } : row;
}

/** Why a run must wait for a person, if it must. The key is the same for as long as the run would do the same. */
export function holdOf(rows: PlannedRow[], kept: KnownListing[], withdrawn: KnownListing[]): FeedHold | null {
  const of = kept.filter(({ status }) => OFFERED.includes(status)).length;
  const examples = withdrawn.slice(0, EXAMPLES).map(({ id, title, address }) => ({ id, title, address }));
  const withdrawal = withdrawn.length > of * MOST_WITHDRAWN ? { count: withdrawn.length, of, examples } : null;
  const altered = rows.map(withoutOrdinaryPrice);
  const changes = secondLookAt(altered, kept)?.changes ?? [];
  if (!withdrawal && changes.length === 0) return null;

  const sweeping = changes.length > 0 ? altered.filter(({ before }) => Object.keys(before).length > 0) : [];
  const deeds = [
    ...withdrawn.map(({ id }) => id),
    ...sweeping.map(({ listingId, listing }) => JSON.stringify([listingId, listing])),
  ];
  return { key: sha256(deeds.sort().join()), withdrawal, changes };
}
