import type { Text } from '#shared/language/language';
import { conditionNames, NO, vatNames, YES } from '#shared/listings/fact-texts';
import { FEATURES, ListingFacts, type FactName } from '#shared/listings/listing-facts';
import { dealKindNames, typeNames } from '#shared/listings/listing-texts';
import { TAX_RATES } from '#shared/tax/tax-rates';
import { optionsOf, type Option } from '../forms/options';

const YES_OR_NO = [
  { value: true, label: YES },
  { value: false, label: NO },
];

/** The facts that are picked from a list. */
export const CHOICES: Partial<Record<FactName, readonly Option<unknown>[]>> = {
  type: optionsOf(typeNames),
  dealKind: optionsOf(dealKindNames),
  vat: optionsOf(vatNames),
  condition: optionsOf(conditionNames),
  buildingClass: ListingFacts.shape.buildingClass.unwrap().options.map((value) => ({ value, label: value })),
  tenantMayLeave: YES_OR_NO,
  ...Object.fromEntries(FEATURES.map((name) => [name, YES_OR_NO])),
};

interface TextControl {
  type?: 'date';
  inputmode?: 'numeric';
  rows?: number;
  maxLength?: number;
  placeholder?: string;
}

/** The facts that are typed as text. Every other one is a number. */
export const TEXT_CONTROLS: Partial<Record<FactName, TextControl>> = {
  title: { maxLength: ListingFacts.shape.title.maxLength ?? undefined },
  description: { rows: 5, maxLength: ListingFacts.shape.description.maxLength ?? undefined },
  metroStation: {},
  cadastralNumber: { placeholder: '77:01:0001001:1234' },
  tenantLeaseEnd: { type: 'date' },
  tenantName: {},
  tenantBusiness: {},
  tenantInn: { inputmode: 'numeric' },
  availableFrom: { type: 'date' },
  unit: { placeholder: '405' },
};

export const NUMBER_HINTS: Partial<Record<FactName, Text>> = {
  minAreaM2: {
    en: 'If a part can be taken, at the same price per m²',
    ru: 'Если можно взять часть, по той же цене за м²',
  },
  vatPct: {
    en: `${TAX_RATES.vat.percent}% if left empty. On the simplified tax, 5 or 7`,
    ru: `Если не указать — ${TAX_RATES.vat.percent}\u00a0%. На УСН — 5 или 7`,
  },
};
