import type { Feature, Position } from 'geojson';
import { EARTH_RADIUS_KM, RADIANS } from '#shared/search/geometry';
import { townRadiusKm } from '../../server/src/services/places/town.ts';
import type { Settlement } from './settlements.ts';

const RINGS_KM = [1, 2, 5, 10, 15, 20];
const RINGED_POPULATION = 250_000;

const rounded = (degrees: number): number => Number(degrees.toFixed(4));

/** Labels that fit are drawn anyway; this keeps villages off a map of the whole country. */
const firstZoom = ({ population, isDistrict }: Settlement): number =>
  isDistrict ? 9.5 : Math.max(0, Math.min(10, Math.round(Math.log2(1_500_000 / (population + 1))) + 1));

function label(town: Settlement): Feature {
  const { name, population, isDistrict, lat, lon } = town;
  return {
    type: 'Feature',
    properties: { kind: isDistrict ? 'district' : 'town', name, population, from: firstZoom(town) },
    geometry: { type: 'Point', coordinates: [rounded(lon), rounded(lat)] },
  };
}

function circle({ lat, lon }: Settlement, km: number): Position[] {
  const degrees = km / EARTH_RADIUS_KM / RADIANS;
  const points = Math.round(56 * km ** 0.25);
  return Array.from({ length: points + 1 }, (_, step) => {
    const angle = (2 * Math.PI * (step % points)) / points;
    const east = (degrees * Math.sin(angle)) / Math.cos(lat * RADIANS);
    return [rounded(lon + east), rounded(lat + degrees * Math.cos(angle))];
  });
}

/** With no streets to go by, the distance from the centre tells where in a city a pin stands. */
function rings(city: Settlement): Feature[] {
  const distances = RINGS_KM.filter((km) => km <= Math.max(5, townRadiusKm(city) * 1.1));
  const tint: Feature = {
    type: 'Feature',
    properties: { kind: 'city' },
    geometry: { type: 'Polygon', coordinates: [circle(city, Math.max(...distances))] },
  };
  const lines = distances.map((km): Feature => ({
    type: 'Feature',
    properties: { kind: 'ring', km },
    geometry: { type: 'LineString', coordinates: circle(city, km) },
  }));
  return [tint, ...lines];
}

export function overviewTowns(settlements: Settlement[]): Feature[] {
  const cities = settlements.filter(({ population, isDistrict }) => population >= RINGED_POPULATION && !isDistrict);
  return [...settlements.map(label), ...cities.flatMap(rings)];
}
