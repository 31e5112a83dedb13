import type { NeighbourKind } from '#shared/city/surroundings';
import { PointIndex } from '../../../utils/point-index.ts';
import type { Neighbour } from '../records.ts';
import { classifier, type Shape } from './shapes.ts';

const kindOf = classifier<NeighbourKind>({
  cafe: 'amenity=cafe,restaurant,fast_food,food_court,bar,pub,ice_cream',
  pharmacy: 'amenity=pharmacy',
  grocery: 'shop=supermarket,convenience,greengrocer,grocery,butcher,bakery,dairy,deli,seafood',
  pickup: 'shop=outpost amenity=parcel_locker',
  school: 'amenity=school',
  office: 'office building=office amenity=coworking_space',
  stop: 'highway=bus_stop railway=tram_stop',
});

/** Namesakes this close are one place: a school and its grounds, or a stop on both sides of the road. */
const SAME_PLACE_M: Partial<Record<NeighbourKind, number>> = { school: 150, stop: 150 };
const SAME_BUSINESS_M = 25;

export function neighbourOf({ tags, lat, lon }: Shape): Neighbour | undefined {
  const kind = kindOf(tags);
  return kind && { kind, name: (tags.name ?? tags.brand ?? '').slice(0, 80), lat, lon };
}

export function withoutRepeats(neighbours: readonly Neighbour[]): Neighbour[] {
  const index = new PointIndex(neighbours);
  const kept = new Set<Neighbour>();
  for (const each of neighbours) {
    const near = each.name ? index.within(each, SAME_PLACE_M[each.kind] ?? SAME_BUSINESS_M) : [];
    if (!near.some(({ item }) => kept.has(item) && item.kind === each.kind && item.name === each.name)) kept.add(each);
  }
  return [...kept];
}
