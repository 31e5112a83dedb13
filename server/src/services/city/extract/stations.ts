import { nameKey } from '#shared/language/words';
import type { Point } from '#shared/search/geometry';
import { nearestFirst, PointIndex } from '../../../utils/point-index.ts';
import type { Entrance } from '../records.ts';
import type { Tags } from './osmium.ts';
import type { Shape } from './shapes.ts';

type Named = Point & { name: string };

const METRO_KINDS = ['subway', 'light_rail', 'monorail'];
/** An escalator of a deep station comes up this far from its platform. */
const ENTRANCE_REACH_M = 450;

export function isStation({ railway, station = '', name, disused }: Tags): boolean {
  return (railway === 'station' || railway === 'halt') && METRO_KINDS.includes(station) && !!name && disused !== 'yes';
}

export function isEntrance({ railway, entrance, access }: Tags): boolean {
  return railway === 'subway_entrance' && entrance !== 'emergency' && access !== 'no';
}

export class StationCollector {
  readonly #stations: Named[] = [];
  readonly #entrances: Named[] = [];

  add({ tags, lat, lon }: Shape): void {
    if (isStation(tags)) this.#stations.push({ name: tags.name ?? '', lat, lon });
    if (isEntrance(tags)) this.#entrances.push({ name: tags.name ?? '', lat, lon });
  }

  /** An entrance leads to the stations that its name holds («Невский проспект - 2»), or else to the nearest. */
  finish(): Entrance[] {
    const index = new PointIndex(this.#stations);
    const entered = new Set<Named>();
    const entrances = this.#entrances.flatMap(({ name, lat, lon }) => {
      const near = index.within({ lat, lon }, ENTRANCE_REACH_M).sort(nearestFirst);
      const named = near.filter(({ item }) => nameKey(name).includes(nameKey(item.name)));
      return (named.length > 0 ? named : near.slice(0, 1)).map(({ item }) => {
        entered.add(item);
        return { station: item.name, lat, lon };
      });
    });
    const bare = this.#stations.filter((station) => !entered.has(station));
    return [...entrances, ...bare.map(({ name, lat, lon }) => ({ station: name, lat, lon }))];
  }
}
