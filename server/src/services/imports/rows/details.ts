import { suitsDealKind } from '#shared/listings/fact-groups';
import { FEATURES } from '#shared/listings/listing-facts';
import { oneLine } from '../../../utils/plain-text.ts';
import type { Source } from '../raw-row.ts';
import { readBuildingClass, readCondition, readYesOrNo } from '../values/choices.ts';
import { readRunningCosts, readShareOfPrice, readSum, readTenantRent } from '../values/costs.ts';
import { measure, readDay } from '../values/measures.ts';
import { Misread } from '../values/misread.ts';
import type { ReadFact, RowBuilder } from './row-builder.ts';

const months = measure('мес|месяц…|months?', ['год|года|лет|years?', 12]);
const percent = measure('годовых|ежегодно');
const words = ({ cell }: Source): string => oneLine(cell.text);

/** Several numbers in one cell are the parts of the premises, and the first stands for them. */
const cadastralNumber = ({ cell }: Source): string => /\d\d:\d\d:\d{6,7}:\d+/.exec(cell.text)?.[0] ?? cell.text;

/** A spreadsheet may have saved the unit `12` as `12.0`. */
const unit = ({ cell }: Source): string => oneLine(cell.text).replace(/^№ ?|(?<=^\d+)[.,]0$/g, '');

const freeFrom = (source: Source): string | Misread =>
  /^(сейчас|сразу|свободн[оа]|свободен|да|now|yes)$/i.test(source.cell.text)
    ? ''
    : readDay({ ...source, cell: { text: source.cell.text.replace(/^с /i, '') } });

const READERS = {
  ...Object.fromEntries(FEATURES.map((feature) => [feature, readYesOrNo])),
  floorsTotal: measure('эт…|floors'),
  metroStation: ({ cell }) => oneLine(cell.text).replace(/^м\. | \(\d+ мин[^)]*\)$/g, ''),
  metroMinutes: measure('мин…|min…|пешком'),
  rentFreeMonths: months,
  minTermMonths: months,
  indexationPct: percent,
  tenantIndexationPct: percent,
  tenantLeaseEnd: readDay,
  tenantName: words,
  tenantBusiness: words,
  tenantInn: words,
  tenantMayLeave: readYesOrNo,
  tenantNoticeMonths: months,
  ceilingM: measure('м|m|метр…', ['см|cm', 0.01]),
  powerKw: measure('квт|kw', ['мвт|mw', 1000]),
  buildingClass: readBuildingClass,
  condition: readCondition,
  cadastralNumber,
  unit,
  availableFrom: freeFrom,
} satisfies Partial<Record<ReadFact, (source: Source) => Misread | string | number | boolean>>;

const SUMS = {
  runningCosts: readRunningCosts,
  tenantRent: readTenantRent,
  deposit: readShareOfPrice,
  commission: readShareOfPrice,
  cadastralValue: readSum,
};

function sourceOf(row: RowBuilder, name: ReadFact): Source | undefined {
  const { dealKind } = row.facts;
  const { values } = row.raw;
  // The only lease that a sale has is its tenant's.
  if (name === 'tenantIndexationPct' && dealKind === 'sale') return values[name] ?? values.indexationPct;
  return !dealKind || suitsDealKind(name, dealKind) ? values[name] : undefined;
}

/** The optional facts. One that cannot be read is a problem, and the row goes on without it. */
export function readDetails(row: RowBuilder, isRate: boolean | undefined): void {
  for (const name of Object.keys(READERS) as (keyof typeof READERS)[]) {
    const source = sourceOf(row, name);
    if (source) row.set(name, READERS[name](source));
  }
  const premises = { price: row.facts.price ?? undefined, areaM2: row.facts.areaM2 ?? undefined, isRate };
  for (const name of Object.keys(SUMS) as (keyof typeof SUMS)[]) {
    const source = sourceOf(row, name);
    const sum = source && SUMS[name](source, premises);
    row.set(name, sum instanceof Misread ? sum : sum?.roubles);
    if (!(sum instanceof Misread) && sum?.note) row.note(name, sum.note);
  }
}
