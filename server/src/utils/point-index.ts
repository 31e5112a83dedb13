import Flatbush from 'flatbush';

export interface LatLon {
  lat: number;
  lon: number;
}

const METRES_IN_DEGREE = 111_195;

/** How many degrees north and east a distance is, at a point. */
export function degreesIn(metres: number, { lat }: LatLon): LatLon {
  return { lat: metres / METRES_IN_DEGREE, lon: metres / METRES_IN_DEGREE / Math.cos((lat * Math.PI) / 180) };
}

export interface Near<Item> {
  item: Item;
  metres: number;
}

/** Finds points within a few kilometres, over which the Earth is as good as flat. */
export class PointIndex<Item extends LatLon> {
  readonly #items: readonly Item[];
  readonly #tree: Flatbush | undefined;

  constructor(items: readonly Item[]) {
    this.#items = items;
    if (items.length === 0) return;
    this.#tree = new Flatbush(items.length, 16, Float32Array);
    for (const { lon, lat } of items) this.#tree.add(lon, lat);
    this.#tree.finish();
  }

  /** In no order. */
  within(centre: LatLon, reachM: number): Near<Item>[] {
    const { lat, lon } = centre;
    const span = degreesIn(reachM, centre);
    const found: Near<Item>[] = [];
    for (const index of this.#tree?.search(lon - span.lon, lat - span.lat, lon + span.lon, lat + span.lat) ?? []) {
      const item = this.#items[index] as Item;
      const [north, east] = [(item.lat - lat) / span.lat, (item.lon - lon) / span.lon];
      const metres = Math.sqrt(north * north + east * east) * reachM;
      if (metres <= reachM) found.push({ item, metres });
    }
    return found;
  }

  nearest(centre: LatLon, reachM: number): Near<Item> | undefined {
    return this.within(centre, reachM).sort(nearestFirst)[0];
  }
}

export const nearestFirst = (one: { metres: number }, other: { metres: number }): number => one.metres - other.metres;
