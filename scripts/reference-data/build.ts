import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { overviewLand } from './overview-land.ts';
import { overviewTowns } from './overview-towns.ts';
import { serviceArea } from './service-area.ts';
import { settlements } from './settlements.ts';

function write(path: string, data: unknown): void {
  mkdirSync(dirname(`generated/${path}`), { recursive: true });
  writeFileSync(`generated/${path}`, JSON.stringify(data));
}

const places = settlements();
write('service-area.json', serviceArea());
write(
  'towns.json',
  places.flatMap(({ isDistrict, ...town }) => (isDistrict ? [] : [town])),
);
write('public/map/overview.json', {
  type: 'FeatureCollection',
  features: [...overviewLand(), ...overviewTowns(places)],
});
