import type { NewBuilding } from '#shared/buildings/building-facts';
import { buildingsApi, type NewUnit } from '#shared/buildings/buildings-api';
import type { Marketplace } from '../open-marketplace.ts';
import type { Person } from '../person.ts';

export const CENTRE = {
  name: 'Белая площадь',
  address: 'Москва, Лесная улица, 5',
  city: 'Москва',
  lat: 55.7781,
  lon: 37.5868,
};

export const UNIT = { type: 'office', dealKind: 'rent', floor: 2, areaM2: 100, price: 200_000 } as const;

export async function createBuilding(owner: Person, facts: Partial<NewBuilding> & { companyId?: string } = {}) {
  const photos = facts.photos ?? [await owner.uploadPhoto()];
  const description = 'Бизнес-центр у метро с охраной и подземной парковкой.';
  return owner.call(buildingsApi.create, { body: { ...CENTRE, description, floorsTotal: 9, ...facts, photos } });
}

export function addUnit(owner: Person, { id }: { id: string }, facts: Partial<NewUnit> = {}) {
  return owner.call(buildingsApi.addUnit, { params: { id }, body: { ...UNIT, ...facts } });
}

/** A building with these units published. */
export async function publishBuilding(
  { owner, curator }: Pick<Marketplace, 'owner' | 'curator'>,
  given: Partial<NewUnit>[] = [{ unit: '201' }],
  facts: Partial<NewBuilding> = {},
) {
  const building = await createBuilding(owner, facts);
  const units = [];
  for (const unit of given) units.push(await curator.approve(await addUnit(owner, building, unit)));
  return { building, units };
}
