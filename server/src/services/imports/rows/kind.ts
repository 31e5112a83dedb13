import type { ImportOptions } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import type { DealKind } from '#shared/listings/listing-facts';
import type { Source } from '../raw-row.ts';
import { misread, NOT_UNDERSTOOD } from '../values/misread.ts';
import { leaseOrDesk, namesBusiness, NOT_PREMISES } from '../values/not-premises.ts';
import { dealKindOfPrice, unitOfRow } from '../values/price.ts';
import { DEAL_WORDS, meaningsIn, TYPE_WORDS } from '../values/vocabulary.ts';
import type { RowBuilder } from './row-builder.ts';

const BOTH_KINDS: Text = {
  en: 'The row is both for sale and for rent. Choose the deal kind to import',
  ru: 'В строке и продажа, и аренда. Выберите вид сделки для импорта',
};

/** A title names the thing first: «Квартира…», «Сдам офис…». Later words may only describe where it is. */
const opening = (title: string): string => title.split(/\s+/).slice(0, 3).join(' ');

/** Premises with a tenant are also sold as «готовый бизнес». Our own export holds only premises, whatever their titles. */
function otherGoods(row: RowBuilder): Text | undefined {
  if (row.text('listingId')) return undefined;
  const isBusiness = !row.raw.values.tenantRent && [row.text('type'), row.text('dealKind')].some(namesBusiness);
  if (isBusiness) return NOT_PREMISES.business;
  return leaseOrDesk(row.text('dealKind')) ?? leaseOrDesk(row.text('type')) ?? leaseOrDesk(row.text('title'));
}

/** Sets the type, or gives the reason why the row is not commercial premises. */
export function readType(row: RowBuilder, options: ImportOptions): Text | undefined {
  const text = row.text('type');
  const stated = meaningsIn(text, TYPE_WORDS)[0] ?? row.raw.around.type;
  const [titled] =
    stated !== undefined || /нежил|помещени/i.test(row.text('title').split(' ')[0] ?? '')
      ? []
      : meaningsIn(opening(row.text('title')), TYPE_WORDS);
  // «Лот 5» and «Комната 12» in an office building are titles too, so few words may rule a row out.
  const isPlainlyNot = /квартир|земельн|жилой дом|коттедж/i.test(opening(row.text('title'))) && !row.text('listingId');
  const type = stated ?? (isPlainlyNot ? titled : undefined);
  if (type === 'housing' || type === 'land') return NOT_PREMISES[type];

  row.set('type', type);
  row.infer('type', options.type ?? (titled === 'housing' || titled === 'land' ? undefined : titled));
  if (text && !row.facts.type) row.set('type', misread(text, NOT_UNDERSTOOD));
  return otherGoods(row);
}

/** «Продажа склада» as a title or a type. Only what is sold has a tenant's rent beside its price. */
function hintedDealKind(row: RowBuilder): DealKind | undefined {
  const firstWords = [row.text('title'), row.text('type')].map((text) => text.split(' ', 1)[0] ?? '');
  const named = firstWords.find((text) => !/^арендн/i.test(text) && meaningsIn(text, DEAL_WORDS).length > 0);
  if (named) return meaningsIn(named, DEAL_WORDS)[0];
  return row.raw.values.tenantRent && row.raw.prices.length > 0 ? 'sale' : undefined;
}

/** Sets the deal kind, and gives the prices that belong to it. */
export function readDealKind(row: RowBuilder, options: ImportOptions): Source[] {
  const { prices, around } = row.raw;
  const text = row.text('dealKind');
  const stated = meaningsIn(text, DEAL_WORDS);
  if (text && stated.length === 0) {
    row.set('dealKind', misread(text, NOT_UNDERSTOOD));
    return prices;
  }

  const rowUnit = unitOfRow(row.raw);
  const kinds = prices.map((price) => dealKindOfPrice(price, rowUnit));
  const priced = [...new Set(kinds.filter((kind) => kind !== undefined))];
  // Beside a monthly rent, a bare «Цена» on a list of sales is the price, and the rent is the tenant's.
  const givenKind = around.dealKind ?? options.dealKind;
  if (givenKind === 'sale' && kinds.includes(undefined) && priced.join() === 'rent') priced.push('sale');
  const candidates = stated.length === 1 || priced.length === 0 ? stated : priced;

  if (candidates.length === 2 && !givenKind) {
    row.problem('dealKind', BOTH_KINDS);
    return [];
  }
  row.set('dealKind', candidates.length === 1 ? candidates[0] : around.dealKind);
  if (!row.facts.dealKind) row.infer('dealKind', options.dealKind ?? hintedDealKind(row));

  const { dealKind } = row.facts;
  const own = prices.filter((_, place) => (kinds[place] ?? dealKind) === dealKind);
  return own.length > 0 || dealKind !== 'sale' ? own : prices;
}
