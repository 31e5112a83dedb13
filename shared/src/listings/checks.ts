import * as z from 'zod';
import { DAY } from '../time/durations.ts';
import { Instant } from '../validation/fields.ts';
import { FACT_GROUPS } from './fact-groups.ts';
import { changedFacts, type FactName, type ListingFacts } from './listing-facts.ts';

export const CHECK_KINDS = ['ownership', 'area_address', 'photos', 'encumbrances', 'lease'] as const;
export type CheckKind = (typeof CHECK_KINDS)[number];

/** When a curator verified each thing. What is absent was not checked. */
export const Checks = z.partialRecord(z.enum(CHECK_KINDS), Instant);
export type Checks = z.output<typeof Checks>;

/** Photos are judged by eye. Every other check compares the listing with a document. */
export function hasVerifiedDocuments(checks: Checks = {}): boolean {
  return CHECK_KINDS.some((kind) => kind !== 'photos' && checks[kind]);
}

/** No document names the pin, so only the check of the address rests on it. */
const WHERE: FactName[] = ['address', 'city', 'floor', 'unit'];
const WHICH_PREMISES: FactName[] = [...WHERE, 'cadastralNumber'];

const RESTS_ON: Record<CheckKind, FactName[]> = {
  ownership: WHICH_PREMISES,
  area_address: [...WHICH_PREMISES, 'lat', 'lon', 'areaM2'],
  photos: [...WHERE, 'photos', 'floorPlan'],
  encumbrances: WHICH_PREMISES,
  lease: [...WHICH_PREMISES, 'dealKind', ...FACT_GROUPS.tenant],
};

const inAnyOrder = (facts: ListingFacts): ListingFacts => ({ ...facts, photos: facts.photos.toSorted() });

export function checksSurviving({ checks, ...before }: ListingFacts & { checks: Checks }, after: ListingFacts): Checks {
  const changed = changedFacts(inAnyOrder(before), inAnyOrder(after));
  const kept = CHECK_KINDS.filter((kind) => checks[kind] && !RESTS_ON[kind].some((fact) => changed.includes(fact)));
  return Object.fromEntries(kept.map((kind) => [kind, checks[kind]]));
}

/** What is ticked now takes today's date, what is dropped goes, and any other tick keeps its date. */
export function checksAfter(
  earlier: Checks,
  { checks = [], dropChecks = [] }: { checks?: CheckKind[]; dropChecks?: CheckKind[] },
  now: string,
): Checks {
  const dated = CHECK_KINDS.map((kind) => [kind, checks.includes(kind) ? now : earlier[kind]] as const);
  return Object.fromEntries(dated.filter(([kind, at]) => at && !dropChecks.includes(kind)));
}

const REGISTRY_CHECKS: CheckKind[] = ['ownership', 'encumbrances'];
const REGISTRY_CHECK_LIFE = 30 * DAY;

/** The state registry can change any day, so what was read from it ages. */
export function isOldCheck(kind: CheckKind, checkedAt: string, now: Date): boolean {
  return REGISTRY_CHECKS.includes(kind) && now.getTime() - Date.parse(checkedAt) > REGISTRY_CHECK_LIFE;
}
