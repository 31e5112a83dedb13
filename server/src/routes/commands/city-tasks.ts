import { listCities, removeCity, storeCity } from '../../services/city/cities.ts';
import type { CityProgress, PackedCity } from '../../services/city/extract/pack-city.ts';
import { task } from './tasks/task.ts';

export const storeCityTask = task(
  'store-city',
  (services, { name, ...packed }: PackedCity & { name: string }, report: (progress: CityProgress) => void) =>
    storeCity(services, name, packed, report),
);
export const listCitiesTask = task('list-cities', ({ db }, _input: null) => listCities(db));
export const removeCityTask = task('remove-city', (services, name: string) => removeCity(services, name));

export const cityTasks = [storeCityTask, listCitiesTask, removeCityTask];
