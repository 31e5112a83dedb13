import * as z from 'zod';
import { Inn } from '../companies/inn.ts';
import { CalendarDay, Id, MAX_ROUBLES, Roubles, text } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';

export const PROPERTY_TYPES = ['office', 'warehouse', 'retail', 'free_use', 'other'] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];

export const DEAL_KINDS = ['sale', 'rent'] as const;
export type DealKind = (typeof DEAL_KINDS)[number];

/** Each is yes, no, or `null` for not stated. */
export const FEATURES = [
  'separateEntrance',
  'shopWindows',
  'waterAndDrain',
  'extraction',
  'loadingGate',
  'parking',
] as const;
export type Feature = (typeof FEATURES)[number];

export const OFFERERS = ['owner', 'agent'] as const;

export const MAX_PHOTOS = 15;
export const MIN_DESCRIPTION = 30;

const Percent = z.number().min(0).max(100);

const Photos = z
  .array(Id)
  .max(MAX_PHOTOS)
  .refine(
    (ids) => new Set(ids).size === ids.length,
    says({ en: 'The same photo is added twice', ru: 'Одна фотография добавлена дважды' }),
  );

const CadastralNumber = text(40)
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .refine(
    (number) => /^\d{2}:\d{2}:\d{6,7}:\d{1,10}$/.test(number),
    says({ en: 'Write it as 77:01:0001001:1234', ru: 'Укажите в виде 77:01:0001001:1234' }),
  );

const essentials = {
  type: z.enum(PROPERTY_TYPES),
  dealKind: z.enum(DEAL_KINDS),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  areaM2: z.number().min(1).max(1_000_000),
  price: z.number().positive().max(MAX_ROUBLES).describe('Roubles; for rent, a month'),
};

/** What an owner says about premises. A draft may leave anything empty, but nothing may be out of range. */
export const ListingFacts = z.object({
  type: essentials.type.nullable(),
  dealKind: essentials.dealKind.nullable(),
  title: text(120),
  description: text(4000),
  address: text(300),
  city: text(100),
  lat: essentials.lat.nullable(),
  lon: essentials.lon.nullable(),
  pointSource: z
    .enum(['address', 'town', 'manual'])
    .nullable()
    .describe('A found address, a town centre (approximate), or a pin or pasted coordinates'),
  metroStation: text(100).nullable(),
  metroMinutes: z.int().min(1).max(120).nullable().describe('On foot'),
  areaM2: essentials.areaM2.nullable(),
  floor: z.int().min(-10).max(200).nullable(),
  floorsTotal: z.int().min(1).max(200).nullable(),
  price: essentials.price.nullable(),
  photos: Photos,
  floorPlan: Id.nullable(),
  offeredBy: z.enum(OFFERERS).nullable().describe('Left empty, it is the owner'),

  buildingId: Id.nullable().describe('One of the owner’s buildings. A unit has its building’s address and point'),
  unit: text(40).nullable().describe('Its name in the building, such as 405'),
  minAreaM2: essentials.areaM2.nullable().describe('The smallest part on offer, at the same price per m²'),
  availableFrom: CalendarDay.nullable().describe('Left empty, it is free now'),

  vat: z.enum(['included', 'added', 'none']).nullable(),
  vatPct: Percent.positive()
    .nullable()
    .describe('The rate of VAT, such as 5 or 7 on the simplified tax. Left empty, it is the general rate'),
  runningCosts: Roubles.nullable().describe('Roubles a month'),
  deposit: Roubles.nullable(),
  commission: Roubles.nullable(),
  rentFreeMonths: z.int().min(0).max(36).nullable(),
  indexationPct: Percent.nullable().describe('A year'),
  minTermMonths: z.int().min(1).max(600).nullable(),

  ceilingM: z.number().min(1).max(50).nullable(),
  powerKw: z.number().min(0).max(100_000).nullable(),
  separateEntrance: z.boolean().nullable(),
  shopWindows: z.boolean().nullable(),
  waterAndDrain: z.boolean().nullable(),
  extraction: z.boolean().nullable(),
  loadingGate: z.boolean().nullable(),
  parking: z.boolean().nullable(),
  buildingClass: z.enum(['A+', 'A', 'B+', 'B', 'C', 'D']).nullable(),
  condition: z.enum(['shell', 'needs_repair', 'finished', 'furnished']).nullable(),
  cadastralNumber: CadastralNumber.nullable(),
  cadastralValue: Roubles.nullable(),

  tenantRent: Roubles.nullable().describe("For a sale: the sitting tenant's rent, roubles a month"),
  tenantLeaseEnd: CalendarDay.nullable(),
  tenantIndexationPct: Percent.nullable(),
  tenantName: text(200).nullable(),
  tenantBusiness: text(200).nullable().describe('What the tenant does there, such as a pharmacy'),
  tenantInn: Inn.nullable(),
  tenantMayLeave: z.boolean().nullable().describe('The lease lets the tenant end it early'),
  tenantNoticeMonths: z.int().min(0).max(36).nullable().describe('The notice that the tenant then gives'),
});
export type ListingFacts = z.output<typeof ListingFacts>;
export type FactName = keyof ListingFacts;

export const FACT_NAMES = ListingFacts.keyof().options;

const NO_POINT = says({
  en: 'Choose the address from the suggestions, or place the pin',
  ru: 'Выберите адрес из подсказок или поставьте точку на карте',
});

/** What Submit demands. The server also checks that the point lies in the service area. */
export const CompleteFacts = ListingFacts.extend({
  ...essentials,
  price: essentials.price.min(1),
  title: ListingFacts.shape.title.min(1),
  description: ListingFacts.shape.description.min(MIN_DESCRIPTION),
  address: ListingFacts.shape.address.min(1),
  city: ListingFacts.shape.city.min(1),
  lat: ListingFacts.shape.lat.refine((lat) => lat !== null, NO_POINT),
  lon: ListingFacts.shape.lon.refine((lon) => lon !== null, NO_POINT),
  photos: Photos.refine(
    (ids) => ids.length > 0,
    says({ en: 'Add at least one photo', ru: 'Добавьте хотя бы одно фото' }),
  ),
})
  .refine(
    ({ floor, floorsTotal }) => floor === null || floorsTotal === null || floor <= floorsTotal,
    says({ en: 'The floor is above the top of the building', ru: 'Этаж выше этажности здания' }, ['floor']),
  )
  .refine(
    ({ minAreaM2, areaM2 }) => minAreaM2 === null || minAreaM2 <= areaM2,
    says({ en: 'A part cannot be larger than the whole', ru: 'Часть не может быть больше всей площади' }, [
      'minAreaM2',
    ]),
  )
  .refine(
    ({ tenantMayLeave, tenantNoticeMonths }) => tenantMayLeave !== false || tenantNoticeMonths === null,
    says({ en: 'A tenant who may not leave early gives no notice', ru: 'Без права выхода нет и срока уведомления' }, [
      'tenantNoticeMonths',
    ]),
  );

/** The facts of a listing that has passed Submit. */
export type CompleteFacts = ListingFacts & { [Name in keyof typeof essentials]: NonNullable<ListingFacts[Name]> };

export const EMPTY_FACTS = {
  ...Object.fromEntries(FACT_NAMES.map((name) => [name, null])),
  title: '',
  description: '',
  address: '',
  city: '',
  photos: [],
} as unknown as ListingFacts;

/** Only the facts, out of anything that holds them. */
export function factsOf<Facts extends ListingFacts>(listing: Facts): Pick<Facts, FactName> {
  return Object.fromEntries(FACT_NAMES.map((name) => [name, listing[name]])) as Pick<Facts, FactName>;
}

/** A copy kept on a device may be older than a fact, and lacks it. */
export function changedFacts(before: Partial<ListingFacts>, after: Partial<ListingFacts>): FactName[] {
  return FACT_NAMES.filter((name) => JSON.stringify(before[name] ?? null) !== JSON.stringify(after[name] ?? null));
}
