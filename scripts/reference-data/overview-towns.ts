import type { Feature } from 'geojson';
import { EARTH_RADIUS_KM, RADIANS } from '#shared/search/geometry';
import { townRadiusKm } from '../../server/src/services/places/town.ts';
import type { Settlement } from './settlements.ts';

const RINGS_KM = [1, 2, 5, 10, 15, 20];
const RING_POINTS = 96;
const RINGED_POPULATION = 250_000;

const rounded = (degrees: number): number => Number(degrees.toFixed(4));

/** Labels that fit are drawn anyway; this keeps villages off a map of the whole country. */
const firstZoom = ({ population, isDistrict }: Settlement): number =>
  isDistrict ? 9.5 : Math.max(0, Math.min(9, Math.round(Math.log2(4_000_000 / (population + 1)))));

function label(town: Settlement): Feature {
  const { name, population, isDistrict, lat, lon } = town;
  const radius = isDistrict ? 0 : Number((townRadiusKm(town) / Math.cos(lat * RADIANS)).toFixed(1));
  return {
    type: 'Feature',
    properties: { kind: isDistrict ? 'district' : 'town', name, population, from: firstZoom(town), radius },
    geometry: { type: 'Point', coordinates: [rounded(lon), rounded(lat)] },
  };
}

/** With no streets to go by, the distance from the centre tells where in a city a pin stands. */
function rings(town: Settlement): Feature[] {
  return RINGS_KM.filter((km) => km <= Math.max(5, townRadiusKm(town) * 1.1)).map((km) => {
    const degrees = km / EARTH_RADIUS_KM / RADIANS;
    const coordinates = Array.from({ length: RING_POINTS + 1 }, (_, step) => {
      const angle = (2 * Math.PI * step) / RING_POINTS;
      const east = (degrees * Math.sin(angle)) / Math.cos(town.lat * RADIANS);
      return [rounded(town.lon + east), rounded(town.lat + degrees * Math.cos(angle))];
    });
    return { type: 'Feature', properties: { kind: 'ring', km }, geometry: { type: 'LineString', coordinates } };
  });
}

export function overviewTowns(settlements: Settlement[]): Feature[] {
  const cities = settlements.filter(({ population, isDistrict }) => population >= RINGED_POPULATION && !isDistrict);
  return [...settlements.map(label), ...cities.flatMap(rings)];
}
