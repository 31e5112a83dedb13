import type { Sense, Unit } from '../sense.ts';
import { free, type Term } from '../terms.ts';

/** A number with its scale and unit: «1,5 млн ₽», «сто двадцать квадратов». */
export interface Amount {
  number: number;
  scale?: number;
  unit?: Unit;
  isOrdinal?: boolean;
  /** The index of the term after it. */
  end: number;
}

export const valueOf = ({ number, scale = 1 }: Amount): number => Number((number * scale).toPrecision(12));

const isSpelledOut = (term: Term | undefined): boolean => term?.number !== undefined && !/\d/.test(term.text);

function numberAt(terms: readonly Term[], at: number): Amount | undefined {
  const first = free(terms, at);
  // «До миллиона» counts one, but a lone «к» counts nothing.
  if (first?.number === undefined) return first?.scale && first.text.length > 3 ? { number: 1, end: at } : undefined;
  let [number, end] = [first.number, at + 1];
  for (; isSpelledOut(first) && isSpelledOut(free(terms, end)); end++) {
    const next = terms[end]?.number ?? 0;
    if (next === 100 && number < 10) number *= next;
    else if (number >= 20 && number % 10 ** String(next).length === 0) number += next;
    else break;
  }
  return { number, isOrdinal: terms[end - 1]?.isOrdinal, end };
}

/** In English "5m" is five million, unless it is a height or a walk. */
function isMillions(terms: readonly Term[], at: number): boolean {
  const isLength = (term?: Sense): boolean => ['ceiling', 'walk', 'area'].includes(term?.subject ?? '');
  if (!/^m$/i.test(terms[at]?.text ?? '') || isLength(terms[at + 1])) return false;
  const lead = terms.slice(Math.max(0, at - 4), at);
  if (terms[at + 1]?.unit?.of === 'price' || terms[at + 1]?.months) return true;
  const isSum = (terms[at - 1]?.number ?? 0) < 30 || terms.some(({ filter }) => filter?.dealKind === 'sale');
  return (
    !lead.some(isLength) &&
    lead.some(({ subject, bound }) => subject === 'price' || (isSum && (bound === 'to' || bound === 'below')))
  );
}

function scaled(terms: readonly Term[], amount: Amount): Amount {
  const { number, end } = amount;
  const term = free(terms, end);
  const scale = isMillions(terms, end) ? 1e6 : term?.scale;
  // «30 к 2» is a house and its block.
  const isBlock = term?.text === 'к' && terms[end - 2]?.isUnknown && (terms[end + 1]?.number ?? Infinity) < 10;
  if (!scale || isBlock) return amount;
  // Nobody writes «1,250 млн» for more than a billion.
  const isFraction = scale >= 1e6 && /^\d[.,]\d{3}$/.test(terms[end - 1]?.text ?? '');
  return {
    number: isFraction ? number / 1000 : number,
    scale,
    unit: term?.scale ? term.unit : undefined,
    end: end + 1,
  };
}

/** Spoken Russian turns an estimate round: «метров 300», «тысяч за сто». */
function invertedAt(terms: readonly Term[], at: number): Amount | undefined {
  const term = free(terms, at);
  if (!term || !/^(метров|квадратов|тысяч|миллионов)$/i.test(term.text) || terms[at - 1]?.number !== undefined)
    return undefined;
  const from = /^(за|на)$/i.test(terms[at + 1]?.text ?? '') ? at + 2 : at + 1;
  const amount = terms[from]?.number === undefined ? undefined : numberAt(terms, from);
  return amount && { ...amount, scale: term.scale, unit: term.unit };
}

export function amountAt(terms: readonly Term[], at: number): Amount | undefined {
  const inverted = invertedAt(terms, at);
  if (inverted) return inverted;
  const number = numberAt(terms, at);
  if (!number) return undefined;
  let amount = scaled(terms, number);
  const rest = (amount.scale ?? 0) >= 1e6 && terms[amount.end]?.number ? amountAt(terms, amount.end) : undefined;
  if (rest?.scale === 1e3 && rest.unit?.of !== 'area') {
    return { ...rest, number: (valueOf(amount) + valueOf(rest)) / 1e3 };
  }
  // "100+ m2"
  const skip = free(terms, amount.end)?.text === '+' && free(terms, amount.end + 1)?.unit ? 1 : 0;
  const next = free(terms, amount.end + skip);
  // In «300 тыс м. Сокол» the «м» is the metro.
  const isMetro = next?.marks === 'metro' && valueOf(amount) >= 10_000 && !!terms[amount.end + 1]?.places;
  if (next?.unit && !isMetro && !amount.unit) amount = { ...amount, unit: next.unit, end: amount.end + skip + 1 };
  return amount;
}
