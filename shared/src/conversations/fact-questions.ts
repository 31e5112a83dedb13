import type { Text } from '../language/language.ts';
import { readTypedNumber } from '../language/typed-number.ts';
import { suitsListing } from '../listings/fact-groups.ts';
import { FEATURES, ListingFacts, type FactName } from '../listings/listing-facts.ts';

/** What a seeker can ask in one tap, the likeliest first. */
// prettier-ignore
export const FACT_QUESTIONS = {
  extraction:       { en: 'Is there extraction?',                ru: 'Есть ли вытяжка?' },
  powerKw:          { en: 'How much power is available?',        ru: 'Какая выделенная мощность?' },
  waterAndDrain:    { en: 'Are there water and a drain?',        ru: 'Есть ли вода и канализация?' },
  separateEntrance: { en: 'Is there a separate entrance?',       ru: 'Есть ли отдельный вход?' },
  vat:              { en: 'Does the price include VAT?',         ru: 'Входит ли НДС в цену?' },
  runningCosts:     { en: 'What are the monthly running costs?', ru: 'Сколько стоит эксплуатация в месяц?' },
  deposit:          { en: 'How large is the deposit?',           ru: 'Какой обеспечительный платёж?' },
  ceilingM:         { en: 'How high are the ceilings?',          ru: 'Какая высота потолков?' },
  parking:          { en: 'Is there parking?',                   ru: 'Есть ли парковка?' },
  loadingGate:      { en: 'Is there a loading gate?',            ru: 'Есть ли грузовые ворота?' },
  shopWindows:      { en: 'Are there shop windows?',             ru: 'Есть ли витринные окна?' },
  condition:        { en: 'What condition are the premises in?', ru: 'В каком состоянии помещение?' },
  floor:            { en: 'Which floor is it on?',               ru: 'На каком этаже помещение?' },
  rentFreeMonths:   { en: 'How many months are rent-free?',      ru: 'Сколько месяцев арендных каникул?' },
  minTermMonths:    { en: 'What is the shortest term?',          ru: 'Какой минимальный срок аренды?' },
  indexationPct:    { en: 'What is the yearly indexation?',      ru: 'Какая индексация в год?' },
  commission:       { en: 'How much is the commission?',         ru: 'Какая комиссия?' },
} as const satisfies Partial<Record<FactName, Text>>;

export type AskedFact = keyof typeof FACT_QUESTIONS;
export const ASKED_FACTS = Object.keys(FACT_QUESTIONS) as AskedFact[];

export const Answers = ListingFacts.pick(
  Object.fromEntries(ASKED_FACTS.map((name) => [name, true])) as Record<AskedFact, true>,
).partial();
/** A fact that is asked and not yet answered is `null`. */
export type Answers = Partial<Pick<ListingFacts, AskedFact>>;

export function factsToAsk(facts: ListingFacts): AskedFact[] {
  return ASKED_FACTS.filter((name) => facts[name] === null && suitsListing(name, facts));
}

const SAYS_NO = /(^|\P{L})(нет|нету|отсутствует|no|none)(\P{L}|$)/iu;
const SAYS_YES = /(^|\P{L})(да|есть|имеется|yes)(\P{L}|$)/iu;
/** A number that these follow is not the amount itself. */
const SCALED = /\d\s*(тыс|млн|т\.|[кk](\P{L}|$)|год|лет|year)/iu;
const SUMS: readonly AskedFact[] = ['runningCosts', 'deposit', 'commission'];
const SHARE_OF_RENT = /%|процент|\d\s*(мес|month)|м2|м²|метр/iu;

/** The value that a typed reply plainly gives: one yes or no, or one number. The owner sees it before anything is saved. */
export function answerIn(reply: string, name: AskedFact): boolean | number | undefined {
  if ((FEATURES as readonly string[]).includes(name)) {
    const [yes, no] = [SAYS_YES.test(reply), SAYS_NO.test(reply)];
    return yes === no ? undefined : yes;
  }
  const [number, ...others] = reply.match(/[-−]?\d+(\s\d{3})*([.,]\d+)?/g) ?? [];
  if (!number || others.length > 0 || SCALED.test(reply)) return undefined;
  if (SUMS.includes(name) && SHARE_OF_RENT.test(reply)) return undefined;
  const { value } = readTypedNumber(number);
  return typeof value === 'number' && ListingFacts.shape[name].safeParse(value).success ? value : undefined;
}
