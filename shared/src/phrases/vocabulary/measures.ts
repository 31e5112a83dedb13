import type { Entry } from '../sense.ts';
import { combined } from './combined.ts';

const M2 = `м2, кв, кв м, кв м2, м кв, квм, кв метр, квадрат, квадратный метр, квадратный м, метр квадратный, метр кв, m2, sqm, sq m,
  ${combined('square, sq', 'meter, metre, m')}`;
const METRES = 'м, метр, m, meter, metre';
const PER = 'за, /, per, a';
const METRO = 'метро, =м, станция, станция метро, metro, subway, underground, station, metro station, subway station';

export const UNITS: Entry[] = [
  [{ unit: { of: 'area' } }, M2],
  [{ unit: { of: 'area', times: 100 } }, 'сотка, соток'],
  [{ unit: { of: 'area', times: 10_000 } }, 'га, гектар, ha, hectare'],
  [{ unit: { of: 'area', times: 0.0929 } }, 'sqft, sq ft, sf, square feet, square foot, sq feet'],
  [{ unit: { of: 'metres' } }, METRES],
  [{ unit: { of: 'price' } }, '₽, р, =руб, рубль, rub, rur, ruble, rouble'],
  [{ unit: { of: 'power' } }, '=квт, киловатт, =ква, kw, kilowatt, kva'],
  [{ unit: { of: 'power', times: 1000 } }, '=мвт, мегаватт, mw, megawatt'],
  [{ unit: { of: 'yield' } }, '%, процент, % годовых, процент годовых, годовых, percent, per cent, pct'],
  [{ unit: { of: 'payback' } }, 'год, =лет, year, yr'],
  [{ unit: { of: 'floor' }, subject: 'floor' }, 'этаж, эт, floor, level'],
  [{ unit: { of: 'walk' } }, 'минута, минут, =мин, minute, min'],
  [
    { unit: { of: 'foreign' } },
    `$, €, доллар, бакс, евро, usd, eur, dollar, euro, км, километр, km, mile, человек, чел, сотрудник, рабочее место, посадочное место,
    =мест, =места, people, person, employee, desk, seat, workstation, паллет, паллетомест, pallet, тонна, тонн, ton, месяц, month, день,
    дня, дней, day, час, hour, комната, комнат, =кабинета, =кабинетов, =кабинетами, room, этажный, storey, машина, машин, car, вольт, ${combined('мин, минут', 'на машине, езды')}`,
  ],
  [{ perM2: true }, `${combined(PER, `${M2}, ${METRES}`)}, за 1 м2, за 1 кв м, psm`],
  [
    { isAllIn: true },
    'все включено, со всеми расходами, с учетом всех расходов, с коммуналкой, all in, all inclusive, all included',
  ],
  [{ months: 1 }, `${combined(`в, ${PER}`, 'месяц, =мес, month, mo')}, =мес, ежемесячно, помесячно, monthly, pcm`],
  [
    { months: 12 },
    `${combined(`в, ${PER}`, 'год, year, yr, annum')}, / г, годовой, ежегодно, yearly, annually, annual, pa`,
  ],
];

export const SUBJECTS: Entry[] = [
  [{ subject: 'area' }, 'площадь, общая площадь, метраж, квадратура, размер, area, size, floor area, total area'],
  [{ subject: 'price', isFiller: true }, 'цена, стоимость, price, cost'],
  [{ subject: 'price' }, 'бюджет, арендная плата, priced, budget'],
  [
    { subject: 'rate' },
    `ставка, арендная ставка, rate, ${combined('цена, стоимость, price', 'за м2, за метр, за квадрат, за кв м, метра, per sqm, per m2')}`,
  ],
  [
    { subject: 'power' },
    'мощность, электричество, электроэнергия, электромощность, эл мощность, электрическая мощность, выделенная мощность, power, power supply, electricity',
  ],
  [
    { subject: 'ceiling' },
    'потолок, высота, высота потолков, высокий потолок, рабочая высота, h, ceiling, height, ceiling height, high ceiling, clear height, clearance',
  ],
  [
    { subject: 'yield' },
    'доходность, доход, рентабельность, капитализация, yield, yielding, return, roi, cap rate, gross yield',
  ],
  [{ subject: 'payback' }, 'окупаемость, срок окупаемости, окупается, payback, payback period'],
  [
    { subject: 'walk', marks: 'metro' },
    `${combined('от, до', `${METRO}, ст м`)}, ${combined('to, from, to the, from the, of, of the', METRO)}`,
  ],
  [{ subject: 'walk', isFiller: true }, 'пешком, ходьбы, пешего хода, walk, walking, on foot'],
  [
    { subject: 'walk', marks: 'metro', filter: { maxMetroMinutes: 10 } },
    `${combined('у, около, возле, район, в =районе, рядом, рядом с, рядом со, вблизи, близко к, недалеко от, поближе к, шаговая доступность от, шаговая доступность, пешая доступность от, пешком от, пешком до', METRO)},
    ${combined('near, near the, near a, close to, close to the, close to a, next to, next to the, by the, walking distance to, walking distance to the', METRO)},
    метро, ${combined('метро, metro, subway', 'рядом, близко, поблизости, в шаговой доступности, nearby')}`,
  ],
];

export const BOUNDS: Entry[] = [
  [
    { bound: 'from' },
    `от, начиная от, начиная с, с, со, не менее, не меньше, не ниже, не дешевле, минимум, как минимум, хотя бы, =мин, минимальный, >=, ≥,
    from, starting from, starting at, at least, min, minimum, ${combined('no, not', 'less than, lower than, smaller than, below, under')}, between`,
  ],
  [
    { bound: 'above' },
    'более, больше, свыше, выше, дороже, более чем, больше чем, >, over, above, more than, larger than, bigger than, higher than, greater than',
  ],
  [
    { bound: 'to' },
    `до, не более, не больше, не выше, не дороже, не дальше, не более чем, максимум, =макс, максимальный, в пределах, в рамках, <=, ≤,
    up to, upto, to, max, maximum, at most, within, ${combined('no, not', 'more than, higher than, larger than, above, over')}`,
  ],
  [
    { bound: 'below' },
    'менее, меньше, ниже, дешевле, менее чем, меньше чем, <, under, below, less than, cheaper than, smaller than, lower than',
  ],
  [
    { bound: 'about' },
    'около, примерно, приблизительно, порядка, где то, в =районе, плюс минус, ~, ≈, about, around, approx, approximately, roughly',
  ],
  [{ bound: 'exactly' }, 'ровно, exactly'],
  [
    { boundAfter: 'from' },
    `+, плюс, минимум, ${combined('и, или', 'более, больше, выше, дороже')}, plus, min, minimum, at least, ${combined('or, and', 'more, up, above, over, higher, larger')}`,
  ],
  [
    { boundAfter: 'to' },
    `максимум, =макс, ${combined('и, или', 'менее, меньше, ниже, дешевле')}, max, maximum, tops, at most, ${combined('or, and', 'less, under, below, lower, cheaper')}`,
  ],
  [{ joins: 'range' }, '-, –, —, .., ..., до, по, to, up to'],
  [{ joins: 'list' }, 'и, или, либо, and, or, /, ,'],
];
