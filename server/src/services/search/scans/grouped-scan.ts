// A page with one hit for each building. The collectors run as for any page. When one offers a unit, its building's
// few other units are looked up, and the best of those that match enters in its place.
import { sumForPart } from '#shared/listings/parts';
import { distanceKm } from '#shared/search/geometry';
import type { UnitRange } from '#shared/search/search-results';
import type { Criteria } from '../conditions.ts';
import * as selection from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { listedSlots } from '../shards/slot-list.ts';
import { collectorFor, type Ordering, type PageScan } from './page-scan.ts';
import { select } from './select.ts';
import { isAhead, TopK, type Hit, type Position } from './top-k.ts';

interface Matches {
  shard: Shard;
  selected: selection.Saved;
}

const slots = listedSlots;

/** A mark for each building, by its number. Every count leaves them clear. */
let isCounted = new Uint8Array(0);

function countCards(all: readonly Matches[]): { total: number; listingCount: number } {
  const highest = Math.max(0, ...all.map(({ shard }) => shard.units.highestBuilding));
  if (isCounted.length <= highest) isCounted = new Uint8Array(highest * 2 + 1);
  const marks = isCounted;
  let listingCount = 0;
  let repeats = 0;
  for (const { shard, selected } of all) {
    const { buildings, inBuildings } = shard.units;
    selected.restore();
    listingCount += selection.count();
    for (let at = 0, count = selection.listAmong(inBuildings, slots); at < count; at++) {
      const building = buildings[slots[at] ?? 0] ?? 0;
      repeats += marks[building] ?? 0;
      marks[building] = 1;
    }
  }
  marks.fill(0, 0, highest + 1);
  return { total: listingCount - repeats, listingCount };
}

function matchingUnits(all: readonly Matches[], building: number, { by, sign }: Ordering): Hit[] {
  const hits: Hit[] = [];
  for (const { shard, selected } of all) {
    for (let slot = shard.units.lastOf(building); slot >= 0; slot = shard.units.before(slot)) {
      if (!selected.has(slot)) continue;
      const value = typeof by === 'string' ? shard.columns[by].at(slot) : distanceKm(by, shard.positions.at(slot));
      hits.push({ key: value * sign, shard, slot });
    }
  }
  return hits;
}

/** A rent and a sale price make no range together, so the prices are those of the card's own deal kind. */
function rangeOf(card: Hit, units: readonly Hit[], rents: readonly Shard[]): UnitRange {
  const range = { unitCount: units.length, areaFrom: Infinity, areaTo: 0, priceFrom: Infinity, priceTo: 0 };
  for (const { shard, slot } of units) {
    const [area, price] = [shard.columns.areaM2.at(slot), shard.columns.price.at(slot)];
    const part = shard.columns.minAreaM2.at(slot) || area;
    range.areaFrom = Math.min(range.areaFrom, part);
    range.areaTo = Math.max(range.areaTo, area);
    if (rents.includes(shard) !== rents.includes(card.shard)) continue;
    range.priceFrom = Math.min(range.priceFrom, part < area ? sumForPart(price, part, area) : price);
    range.priceTo = Math.max(range.priceTo, price);
  }
  return range;
}

/** As `scanPage`. A building whose best unit lies before the position was on an earlier page, and is left out. */
export function scanGroupedPage(
  shards: readonly Shard[],
  criteria: Criteria,
  ordering: Ordering,
  wanted: number,
  after: Position | undefined,
  rents: readonly Shard[],
): PageScan {
  const all: Matches[] = [];
  const met = new Map<number, Hit[]>();
  const buildingOf = ({ shard, slot }: Hit): number => shard.units.buildings[slot] ?? 0;
  const top: TopK = new TopK(wanted, after, (hit) => {
    const building = buildingOf(hit);
    if (building === 0) return hit;
    if (met.has(building)) return undefined;
    const units = matchingUnits(all, building, ordering);
    met.set(building, units);
    const best = units.reduce((one, other) => (isAhead(other, one) ? other : one));
    return top.admits(best.key, best.shard, best.slot) ? best : undefined;
  });
  const collector = collectorFor(top, criteria, ordering);

  // A building's units may lie in any shard, so all the matches are known before the first is offered.
  for (const shard of collector.bestFirst(shards)) {
    select(shard, criteria);
    if (!selection.isEmpty()) all.push({ shard, selected: selection.borrowCopy() });
  }
  for (const { shard, selected } of all) {
    selected.restore();
    collector.enter(shard);
  }

  let counts: ReturnType<typeof countCards> | undefined;
  return {
    top: top.found,
    unitsOf: (hit) => {
      const units = met.get(buildingOf(hit));
      return units && rangeOf(hit, units, rents);
    },
    countMatches: () => {
      counts ??= countCards(all);
      for (const { selected } of all.splice(0)) selection.giveBack(selected);
      return counts;
    },
  };
}
