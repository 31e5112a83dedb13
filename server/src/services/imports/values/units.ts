import { folded, word } from '../../../utils/plain-text.ts';
import { remembered } from '../../../utils/remembered.ts';

/** What the words around an amount say about it. `unclear` is a unit that cannot be converted, or two at odds. */
export interface Unit {
  scale?: number | 'unclear';
  basis?: 'total' | 'm2' | 'unclear';
  period?: 'month' | 'year' | 'unclear';
  currency?: 'rub' | 'foreign';
  vat?: 'included' | 'added' | 'none';
  /** «УСН», which alone says nothing of VAT. */
  isSimplifiedTax?: true;
}

const RATE = '(?: ?\\(?\\d\\d? ?%\\)?)?';
const SQUARE_METRE =
  'кв\\.? ?м(?:етр…)?|м\\.? ?кв|м\\^?2|m\\^?2|sq\\.? ?m|square ?met…|квадрат…(?: метр…)?|' +
  '(?<=(?:за|цена|стоимость) |/ ?)(?:метра?|кв(?!\\.? ?ф))|(?<=за )м|удельн…';

type Token = { [Part in keyof Unit]-?: [RegExp, Part, NonNullable<Unit[Part]>] }[keyof Unit];

const words = (alternatives: string): RegExp => word(alternatives, 'g');

/** In the order of removal: longer phrases come before the words inside them. */
const TOKENS: Token[] = [
  [words('(?:ндс )?не облага…(?: ндс)?|без ндс,? \\(?усн|усн,? \\(?без ндс|no vat|not charged'), 'vat', 'none'],
  [
    new RegExp(
      `(?:\\+ ?(?:\\d\\d? ?% )?(?:ндс|vat)|${word('(?:без(?: учета)?|плюс|не вкл…\\.?|excl…\\.?|plus|net of) (?:ндс|vat)').source}|` +
        `${word(`(?:ндс|vat)${RATE} (?:сверху|не вкл…|отдельно|excluded|not included)`).source})${RATE}`,
      'g',
    ),
    'vat',
    'added',
  ],
  [
    words(
      `(?:(?:с(?: учетом)?|вкл…\\.?|в т\\.? ?ч\\.?|в том числе|incl…\\.?|with) ?(?:ндс|vat)|(?:ндс|vat)${RATE} (?:вкл…|incl…))${RATE}`,
    ),
    'vat',
    'included',
  ],
  [words('усн|упрощенк…|usn'), 'isSimplifiedTax', true],
  [
    words('сот(?:ка|ку|ки|ок)?|га|гектар…|sotka|hectare|sq\\.? ?ft|кв\\.? ?фут…|м3|(?:палл?ето|рабочее )?-?место'),
    'basis',
    'unclear',
  ],
  [words(SQUARE_METRE), 'basis', 'm2'],
  [words('(?<=/ ?)м|(?<=за )ед(?:иницу)?'), 'basis', 'unclear'],
  [words('сут…|день|дн[яей]*|посуточно|час…|недел…|квартал…|day|daily|hour…|week…|quarter…'), 'period', 'unclear'],
  [words('мес|мап|месяц…|(?:еже)?месячн…|month(?:ly)?|mo|pcm'), 'period', 'month'],
  [words('год|гап|годов…|ежегодн…|(?<=/ ?|в )г|year(?:ly)?|yr|annual(?:ly)?|annum|p\\.a'), 'period', 'year'],
  [words('млрд|миллиард…|bn|billions?'), 'scale', 1e9],
  [words('млн(?:р|руб)?|миллион…|mln|millions?'), 'scale', 1e6],
  [words("тыс(?:р|руб|яч…)?|т\\.? ?р(?:уб…)?|thousands?|'000|(?<=\\d ?)[кk]"), 'scale', 1e3],
  [/[$€£¥₸₴]/g, 'currency', 'foreign'],
  [
    words(
      'usd|eur|euros?|cny|rmb|gbp|chf|kzt|byn|uah|aed|dollars?|долл…|евро|у\\.? ?е|юан…|тенге|грн|дирхам…|бел…\\.? руб…',
    ),
    'currency',
    'foreign',
  ],
  [new RegExp(`₽|${word('руб…|р|p|rub…|rur|roubles?').source}`, 'g'), 'currency', 'rub'],
];

const WHOLE = words(
  'за (?:все|весь|всю)(?: объект| помещение| площадь)?|за (?:объект|помещение|лот|блок)|всего|итого…|общая|полная|сумма|платеж|total|all',
);

/** Takes the unit's words out of folded text, and gives what is left. */
export function takeUnit(text: string): { unit: Unit; rest: string } {
  const unit: Record<string, unknown> = {};
  let rest = text.replace(/(за |per |\/ ?)1(?![\d.,]) ?/g, '$1');
  for (const [pattern, part, meaning] of TOKENS) {
    rest = rest.replace(pattern, () => {
      const isAtOdds = unit[part] !== undefined && unit[part] !== meaning;
      if (!isAtOdds) unit[part] = meaning;
      else if (part !== 'currency' && part !== 'vat') unit[part] = 'unclear';
      return ';';
    });
  }
  rest = rest.replace(WHOLE, () => {
    unit.basis ??= 'total';
    return ';';
  });
  return { unit, rest };
}

/** It names a unit, and no figure. */
export function isUnitsOnly(text: string): boolean {
  const { unit, rest } = takeUnit(folded(text));
  return Object.keys(unit).length > 0 && !/\d/.test(rest);
}

/** Programs head their columns `price_per_m2` or `pricePerM2`. */
export function foldedLabel(label: string): string {
  return folded(label.replace(/([a-z\d])([A-Z])/g, '$1 $2')).replaceAll('_', ' ');
}

/** The unit that a header or a note names among its other words. */
export const unitOfLabel = remembered((label): Unit => {
  const undated = foldedLabel(label.slice(0, 300))
    .replace(/(?<!\d)20\d\d ?(год[а-я]*|г(?![а-я]))/g, '')
    .replace(/(?<![\dмm])([2-9]|1\d) мес/g, 'квартал ');
  return takeUnit(undated).unit;
});
