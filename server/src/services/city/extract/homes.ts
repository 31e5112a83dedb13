import type { Point } from '#shared/search/geometry';
import { indexAreas, type Rings } from '../../../utils/area-index.ts';
import type { Block } from '../records.ts';
import { classifier, type Shape } from './shapes.ts';

/** Floor space a resident, with walls and stairs. */
const M2_A_RESIDENT = 40;
const RESIDENTS_A_FLAT = 2.2;
const RESIDENTS_A_COTTAGE = 3;
/** Smaller buildings of no stated use are sheds and kiosks. */
const MIN_HOME_M2 = 60;
/** About 60 m each way. */
const BLOCKS_IN_DEGREE = { lat: 2000, lon: 1000 };

const useOf = classifier({
  flats: 'building=apartments,residential,dormitory',
  cottage: 'building=house,detached,semidetached_house,bungalow',
  other: 'amenity shop office tourism',
  unstated: 'building=yes',
});
const zoneOf = classifier({
  homes: 'landuse=residential',
  other:
    'landuse=commercial,retail,industrial,garages,railway,construction amenity=school,kindergarten,hospital,university',
});

interface Building extends Point {
  isHome: boolean;
  footprint: number;
  /** If it is a home. Zero when that cannot be estimated. */
  residents: number;
}

function residentsOf({ tags, areaM2 }: Shape): number {
  const [flats, floors] = [Number(tags['building:flats']), Number(tags['building:levels'])];
  if (flats > 0 && flats < 10_000) return flats * RESIDENTS_A_FLAT;
  return floors > 0 && floors < 120 ? (areaM2 * floors) / M2_A_RESIDENT : 0;
}

export class HomeCollector {
  readonly #buildings: Building[] = [];
  readonly #zones: { rings: Rings; isForHomes: boolean }[] = [];

  add(shape: Shape): void {
    const { tags, geometry, lat, lon, areaM2 } = shape;
    if (geometry.type !== 'MultiPolygon') return;
    if (!tags.building) {
      const zone = zoneOf(tags);
      if (zone) this.#zones.push({ rings: geometry.coordinates.flat(), isForHomes: zone === 'homes' });
      return;
    }
    const use = useOf(tags);
    if (!use || use === 'other' || (use === 'unstated' && areaM2 < MIN_HOME_M2)) return;
    const residents = use === 'cottage' ? RESIDENTS_A_COTTAGE : residentsOf(shape);
    this.#buildings.push({ lat, lon, isHome: use !== 'unstated', footprint: areaM2, residents });
  }

  /** A building of no stated use takes it from the land that it stands on. */
  finish(): Block[] {
    const zonesAt = indexAreas(this.#zones);
    const blocks = new Map<string, Block>();
    for (const { lat, lon, isHome, footprint, residents } of this.#buildings) {
      const zones = isHome ? [] : zonesAt({ lat, lon });
      if (zones.some(({ isForHomes }) => !isForHomes)) continue;
      const key = `${Math.round(lat * BLOCKS_IN_DEGREE.lat)} ${Math.round(lon * BLOCKS_IN_DEGREE.lon)}`;
      const block = blocks.get(key) ?? { lat, lon, residents: 0, known: 0, unknown: 0 };
      blocks.set(key, block);
      if (residents > 0 && (isHome || zones.length > 0)) {
        block.residents += Math.round(residents);
        block.known += Math.round(footprint);
      } else block.unknown += Math.round(footprint);
    }
    return [...blocks.values()];
  }
}
