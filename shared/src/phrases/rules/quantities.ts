import type { SearchFilter } from '../../search/search-filter.ts';
import type { Bound, Measure } from '../sense.ts';
import { free, settle, type Term } from '../terms.ts';
import { amountAt, valueOf, type Amount } from './amounts.ts';
import { addPart, negationOf } from './conditions.ts';
import { isPlausible, LEAST_BARE_AREA, measureOf, partOf, type Quantity } from './measures.ts';

interface Lead {
  start: number;
  bound?: Bound;
  subject?: Measure;
}

const MAX_LEAD = 5;

/** «У метро» is whole without a number, so in «50 м у метро» the metres are an area. */
const mayName = ({ subject, filter }: Term, { unit }: Amount): boolean => !!subject && (!filter || unit?.of === 'walk');

/** What stands before a number: «потолки не ниже», "max price of". */
function leadOf(terms: readonly Term[], at: number, amount: Amount): Lead {
  const lead: Lead = { start: at };
  for (let before = at - 1; before >= at - MAX_LEAD; before--) {
    const term = free(terms, before);
    // «С» is "from" in «с 3 этажа», but "with" in «с 3 кабинетами».
    if (term?.bound && !lead.bound && (amount.unit?.of === 'floor' || !/^со?$/i.test(term.text)))
      Object.assign(lead, { start: before, bound: term.bound });
    else if (term?.subject && mayName(term, amount) && (lead.subject ?? term.subject) === term.subject)
      Object.assign(lead, { start: before, subject: term.subject });
    else if (!term?.isFiller || term.joins === 'list') break;
  }
  return lead;
}

/** «От 100 до 300 тысяч»: the first number borrows the second's scale and unit. */
function rangeFrom(terms: readonly Term[], first: Amount, { bound }: Lead): [Amount, Amount] | undefined {
  const joins = free(terms, first.end)?.joins;
  const second = joins && amountAt(terms, first.end + 1);
  if (!second || bound === 'to' || bound === 'below') return undefined;
  const isFloors = second.unit?.of === 'floor' || terms[first.end - 2]?.subject === 'floor';
  if (joins === 'list' && !isFloors && !terms.some(({ text }) => /^(between|между)$/i.test(text))) return undefined;
  if (first.unit && (second.unit ? second.unit.of !== first.unit.of : second.scale && first.unit.of !== 'price'))
    return undefined;
  if (first.scale && !first.unit && second.unit && second.unit.of !== 'price' && !second.scale) return undefined;

  const scales = [second.scale ?? 1, (second.scale ?? 1) / 1000, 1];
  const scale = first.scale ?? scales.find((each) => each >= 1 && first.number * each <= valueOf(second));
  const unit = first.unit ?? second.unit;
  const low = { ...first, scale: scale === 1 ? undefined : scale, unit };
  const isApart = !!first.unit && !second.unit && valueOf(second) > valueOf(low) * 100;
  return valueOf(low) > valueOf(second) || isApart ? undefined : [low, { ...second, unit }];
}

/** Takes in what follows the numbers: «за м² в год», «и более», «пешком от метро». */
function withTail(terms: readonly Term[], quantity: Quantity, from: number): number {
  let end = from;
  for (let term; (term = free(terms, end)); end++) {
    const opensNext =
      terms[end + 1]?.number !== undefined || (!!terms[end + 1]?.bound && terms[end + 2]?.number !== undefined);
    const fits =
      mayName(term, quantity.low) &&
      (quantity.subject ?? term.subject) === term.subject &&
      (!opensNext || quantity.low.unit?.of === 'walk');
    if (term.perM2 || (quantity.low.unit?.of === 'price' && term.unit?.of === 'area')) quantity.perM2 = true;
    else if (term.isAllIn && measureOf(quantity) === 'price') quantity.isAllIn = true;
    else if (term.months) quantity.months = term.months;
    else if (term.boundAfter && !quantity.bound && !(term.bound && opensNext)) quantity.bound = term.boundAfter;
    else if (fits && measureOf({ ...quantity, subject: term.subject }) === term.subject)
      quantity.subject = term.subject;
    else if (!(term.unit?.of === 'price' && (quantity.perM2 || quantity.months))) break;
  }
  return end;
}

interface Reading {
  quantity: Quantity;
  measure: Measure;
  start: number;
  end: number;
}

const isWord = (term?: Term): boolean => !!term && (!!term.isUnknown || term.fate === 'kept');

/** «Склад 500» is about 500 m², but «Лесная 5, офис 305» is a door, and «офис 20 окон» counts something else. */
function isSizeOfPremises(terms: readonly Term[], at: number, { number, unit, isOrdinal, end }: Amount): boolean {
  const { types, suits } = free(terms, at - 1)?.filter ?? {};
  const isPlain = !unit && !isOrdinal && number >= LEAST_BARE_AREA;
  return !!(types ?? suits) && isPlain && !terms.slice(0, end + 1).some(isWord);
}

function readingOf(
  terms: readonly Term[],
  at: number,
  lead: Lead,
  [low, high]: [Amount, Amount?],
): Reading | undefined {
  const isPlus = terms.slice(at, low.end).some(({ text }) => text === '+');
  const quantity: Quantity = { low, high, subject: lead.subject, bound: isPlus ? 'from' : lead.bound };
  const end = withTail(terms, quantity, (high ?? low).end);
  const measure = measureOf(quantity) ?? (isSizeOfPremises(terms, at, low) ? 'area' : undefined);
  if (!measure || !isPlausible(measure, quantity)) return undefined;

  const isBare =
    !quantity.subject && !(high ?? low).unit && !(high ?? low).scale && !quantity.perM2 && !quantity.months;
  // «Лесная 5-7» is a house, and «до 20 кабинок» counts something else.
  if (
    isBare &&
    measure === 'area' &&
    (quantity.bound
      ? isWord(terms[end]) && valueOf(low) < 30
      : isWord(terms[terms[at - 1]?.text === ',' ? at - 2 : at - 1]))
  )
    return undefined;
  // «10 минут от МКАД» is no walk to the metro.
  const isElsewhere = !quantity.subject && /^(от|до|from|to)$/i.test(terms[end]?.text ?? '') && isWord(terms[end + 1]);
  return isElsewhere && (measure === 'walk' || low.unit?.of === 'metres')
    ? undefined
    : { quantity, measure, start: lead.start, end };
}

/** Reads each number with the words around it. Gives the ends of ranges that no filter can hold, as typed. */
export function readQuantities(terms: readonly Term[], filter: SearchFilter): string[] {
  const isSale =
    terms.some((term) => term.filter?.dealKind === 'sale') && !terms.some((term) => term.filter?.dealKind === 'rent');
  const unused: string[] = [];
  for (let at = 0; at < terms.length; at++) {
    const first = amountAt(terms, at);
    if (!first) continue;
    const lead = leadOf(terms, at, first);
    const range = rangeFrom(terms, first, lead);
    // A subject that the unit contradicts belongs to other words: «высокие потолки 200 м2».
    const bare: Lead = lead.bound && terms[at - 1]?.bound ? { start: at - 1, bound: lead.bound } : { start: at };
    const reading = [lead, bare]
      .flatMap((each) => [range && readingOf(terms, at, each, range), readingOf(terms, at, each, [first])])
      .find(Boolean);
    const not = reading && negationOf(terms, reading.start);
    const read = reading && partOf(reading.measure, reading.quantity, { isSale, isNegated: !!not });
    if (reading && read && addPart(filter, read.part)) {
      const span = terms.slice(reading.start, reading.end);
      // The «м» of «100 м» is spent, while «от метро» goes on to mark the station that follows it.
      for (const term of span) if (term.marks === 'metro' && !term.subject) term.marks = undefined;
      settle([not, ...span], 'read');
      if (read.isHighUnused)
        unused.push(
          terms
            .slice(first.end + 1, reading.quantity.high?.end)
            .map(({ text }) => text)
            .join(' '),
        );
    } else {
      settle(
        terms.slice(terms[at - 1]?.bound && lead.bound ? at - 1 : at, first.end).filter(({ fate }) => !fate),
        'kept',
      );
    }
  }
  return unused;
}
