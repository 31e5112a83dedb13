import { PROPERTY_TYPES, type Feature, type PropertyType } from '../../listings/listing-facts.ts';
import type { Business } from '../../trust/business-profiles.ts';
import type { Entry, Sense } from '../sense.ts';
import { combined } from './combined.ts';

const type = (...types: PropertyType[]): Sense => ({
  filter: { types },
  negated: { types: PROPERTY_TYPES.filter((each) => !types.includes(each)) },
});
const has = (feature: Feature): Sense => ({ filter: { features: [feature] } });
const suits = (business: Business): Sense => ({ filter: { suits: business } });

const FOR =
  'под, для, под открытие, для открытия, открыть, for, for a, for an, to open a, suitable for, suitable for a';
const BUILDINGS = 'бц, бизнес центр, деловой центр, business center, business centre';
const MALLS = 'тц, трц, трк, торговый центр, mall, shopping mall, shopping center, shopping centre';
const SHOPS = 'магазин, магазинчик, бутик, розница, шоурум, шоу рум, shop, store, boutique, showroom';
const GOODS = 'продукты, цветы, одежда, обувь, косметика, разливного пива, автозапчасти, хозтовары, стройматериалы';

export const DEALS: Entry[] = [
  [
    { filter: { dealKind: 'rent' }, negated: { dealKind: 'sale' } },
    `аренда, арендовать, арендую, арендуем, снять, сниму, снимем, снимаю, съем, сдам, сдаю, сдать, сдаем, сдается, сдаются, сдача,
    субаренда, долгосрочная аренда, прямая аренда, взять в аренду, долгосрок, ${combined('длительный, долгий', 'срок')},
    rent, rental, renting, lease, leasing, to let, sublease, sublet`,
  ],
  [
    { filter: { dealKind: 'sale' }, negated: { dealKind: 'rent' } },
    `продажа, купить, куплю, купим, покупка, покупаю, приобрести, приобрету, приобретение, выкуп, выкупить, продам, продаю, продать,
    продаем, продается, продаются, в =собственность, ${combined('под, для', 'сдача, сдача в аренду')},
    инвестиция, инвестировать, investment, invest, sale, buy, buying, purchase, sell, selling`,
  ],
  [
    { filter: { dealKind: 'sale', tenanted: true } },
    `габ, арендный бизнес, готовый арендный бизнес, арендный поток, rental business, ready rental business, investment property,
    income property, income producing, buy to let`,
  ],
  [
    { filter: { dealKind: 'sale', tenanted: true }, negated: { tenanted: false } },
    `арендатор, ${combined('действующий, сетевой, якорный, федеральный, надежный, готовый, долгосрочный', 'арендатор')},
    действующий договор аренды, с договором аренды, сдан в аренду, сданный в аренду, tenant, tenanted, leased, leased out, rented out,
    tenant in place, ${combined('sitting, existing, anchor, current, long term', 'tenant')}`,
  ],
  [{ filter: { tenanted: false } }, 'свободный от арендаторов, vacant, vacant possession, untenanted'],
];

export const TYPES: Entry[] = [
  [type('office'), 'офис, офисный, офисник, офисочек, кабинет, контора, мини офис, офисный блок, office, workspace'],
  [{ ...type('office'), marks: 'building' }, BUILDINGS],
  [
    type('warehouse'),
    `склад, складской, складик, ангар, кладовая, кладовка, производственно складской, складской комплекс, логистический центр,
    логистический комплекс, логопарк, распределительный центр, warehouse, warehousing, storage, depot, hangar, logistics center,
    logistics centre, distribution center, distribution centre`,
  ],
  [type('office', 'warehouse'), 'офисно складской'],
  [type('office', 'retail'), 'торгово офисный, офисно торговый'],
  [type('retail', 'warehouse'), 'торгово складской'],
  [
    type('retail'),
    `${SHOPS}, торговый, торговля, торговая точка, торговый зал, ритейл, ретейл, павильон, retail, storefront`,
  ],
  [{ ...type('retail'), marks: 'building' }, MALLS],
  [
    type('free_use'),
    `псн, свободное назначение, своб назначение, своб назн, свободное использование, универсальный, free use, free purpose, multi purpose,
    multipurpose, general purpose, mixed use, flexible use`,
  ],
  [
    { filter: { types: ['retail', 'free_use'], floorFrom: 0, floorTo: 1 } },
    'стрит ритейл, стрит ретейл, стритритейл, стрит, street retail, high street retail, high street',
  ],
];

export const BUSINESSES: Entry[] = [
  [
    suits('cafe'),
    `кафе, кафешка, кофейня, кофе с собой, кофе на вынос, кофе, общепит, общественное питание, ресторан, ресторанчик, столовая, пекарня,
    булочная, кондитерская, пиццерия, бар, паб, бистро, бургерная, закусочная, шаурма, шаверма, шаурмичная, суши, суши бар, фастфуд,
    фаст фуд, кулинария, дарк китчен, cafe, café, coffee, coffee shop, coffeeshop, coffee house, restaurant, bakery, pizzeria, bar, pub,
    bistro, canteen, diner, catering, fast food, food service, dark kitchen`,
  ],
  [
    suits('pickup'),
    `пвз, ${combined('пункт, точка', 'выдачи, выдачи заказов, выдачи товаров, самовывоза')}, pickup, pick up, pvz,
    ${combined('pickup, pick up, collection, parcel pickup, order pickup, parcel', 'point')},
    ${combined('пвз, пункт выдачи, пункт выдачи заказов, под, для', 'озон, ozon, вайлдберриз, wildberries, вб, wb, яндекс маркет, сдэк, маркетплейс')}`,
  ],
  [
    suits('shop'),
    `${combined(FOR, `${SHOPS}, ${GOODS}, торговля, супермаркет, минимаркет, цветочный, табачка, алкомаркет, зоомагазин`)},
    ${combined('магазин, под магазин, для магазина', GOODS)}, аптека, pharmacy, grocery, grocery store,
    ${combined(FOR, 'продуктовый, цветочный, grocery, flower', 'магазин, shop, store')}, продуктовый, продуктовый магазин`,
  ],
  [suits('office'), combined('под, suitable for, suitable for an', 'офис, office')],
  [
    suits('storage'),
    `${combined('под, suitable for', 'склад, storage')}, хранение, складирование, хранение товаров, for storage`,
  ],
];

export const FEATURE_WORDS: Entry[] = [
  [
    has('separateEntrance'),
    `${combined('отдельный, отд, свой, собственный, независимый', 'вход, входная группа, вход с улицы')}, вход с улицы, вход отдельный,
    ${combined('separate, own, private, street, independent, dedicated', 'entrance, entry')}, entrance from the street`,
  ],
  [
    has('shopWindows'),
    `витрина, витринный, витражи, ${combined('витринный, витражный', 'окно, =окон, остекление')}, большая витрина, shopfront, shop front,
    ${combined('shop, display, store, storefront, show', 'window')}`,
  ],
  [
    has('waterAndDrain'),
    `мокрая точка, вода, водоснабжение, водопровод, канализация, водоотведение, слив, water, water supply, running water, plumbing, drain,
    drainage, sewage, sewer, wet point`,
  ],
  [
    has('extraction'),
    `вытяжка, вытяжной, вытяжная вентиляция, приточно вытяжная вентиляция, extraction, extractor, exhaust, hood,
    ${combined('extraction, extractor, exhaust, kitchen', 'hood, fan, vent, ventilation, extraction')}`,
  ],
  [
    has('loadingGate'),
    `ворота, ${combined('грузовой, погрузочный, секционный, доковый', 'ворота')}, пандус, рампа, док, погрузочный док, докшелтер, погрузка,
    разгрузка, ${combined('зона', 'погрузки, разгрузки')}, ${combined('ворота, заезд, подъезд', 'для фур, под фуру')}, truck access, gate, dock, ramp,
    ${combined('loading, cargo, freight, truck', 'gate, dock, bay, ramp, door')}`,
  ],
  [
    has('parking'),
    `парковка, паркинг, стоянка, автостоянка, парковочный место, машиноместо, машино место, parking, car park, car parking,
    ${combined('свой, собственный', 'парковка, паркинг')}, ${combined('parking', 'lot, space, spot')}`,
  ],
];

export const FLOORS: Entry[] = [
  [
    { filter: { floorTo: 0 }, negated: { floorFrom: 1 } },
    `подвал, подвальный, полуподвал, полуподвальный, цоколь, цокольный, ${combined('цокольный, подвальный', 'этаж')}, basement,
    semi basement, cellar, basement floor, basement level`,
  ],
  [{ filter: { floorFrom: 1 } }, 'above ground'],
  [{ filter: { floorFrom: 1, floorTo: 1 }, negated: { floorFrom: 2 } }, 'ground floor, ground level'],
  [{ filter: { floorFrom: 0, floorTo: 1 } }, 'street level, уровень улицы'],
];

export const STATES: Entry[] = [
  [
    { filter: { conditions: ['finished', 'furnished'] }, negated: { conditions: ['shell', 'needs_repair'] } },
    `ремонт, евроремонт, ${combined('хороший, свежий, новый, готовый, дизайнерский', 'ремонт')}, под ключ, turnkey, отремонтированный, готовый к въезду,
    готов к въезду, готово к въезду, renovated, renovation, refurbished, fitted, fitted out, finished, move in ready, ready to move in`,
  ],
  [
    { filter: { conditions: ['finished', 'furnished'] }, negated: { conditions: ['shell'] } },
    'отделка, чистовая отделка, готовая отделка, fit out, fitout, finishing',
  ],
  [
    { filter: { conditions: ['furnished'] }, negated: { conditions: ['shell', 'needs_repair', 'finished'] } },
    `мебель, меблированный, ${combined('ремонт, отделка', 'и мебель')}, furnished, fully furnished, furniture`,
  ],
  [{ filter: { conditions: ['shell', 'needs_repair', 'finished'] } }, 'unfurnished'],
  [
    { filter: { conditions: ['shell'] } },
    'под отделку, под чистовую отделку, черновая отделка, в бетоне, голый бетон, шелл, шелл энд кор, shell, shell and core, shell core, unfinished',
  ],
  [
    { filter: { conditions: ['needs_repair'] } },
    `под ремонт, ${combined('требует, требуется, требующий, нужен', 'ремонт')}, ${combined('need, in need of', 'repair, renovation')}`,
  ],
  [
    { filter: { checks: ['ownership'] } },
    `${combined('проверенный', 'документ, собственник, собственность')}, проверенный, verified, документы проверены, собственность проверена,
    ${combined('verified, checked', 'document, ownership, owner, title')}, ${combined('document, ownership', 'verified, checked')}`,
  ],
  [
    { filter: { offeredBy: 'owner' } },
    'от собственника, от хозяина, от владельца, from owner, from the owner, by owner',
  ],
  [
    { filter: { offeredBy: 'agent' }, negated: { offeredBy: 'owner' } },
    'посредник, агент, риелтор, риэлтор, от агента, от агентства, agent, from an agent',
  ],
];

export const ORDERS: Entry[] = [
  [
    { filter: { sort: 'price' } },
    'недорого, недорогой, не дорого, дешево, дешевый, подешевле, бюджетный, cheap, cheapest, inexpensive, affordable',
  ],
  [{ filter: { sort: 'area' } }, 'небольшой, маленький, компактный, small, tiny, compact'],
  [
    { filter: { sort: 'yield' } },
    'высокая доходность, высокодоходный, самый доходный, high yield, highest yield, best yield',
  ],
  [{ filter: { sort: 'popularity' } }, 'популярный, popular'],
  [{ filter: { sort: 'newest' } }, 'новые объявления, свежие объявления, newest, latest, new listing'],
  ...Array.from({ length: 30 }, (_, at): Entry => [
    { filter: { addedWithinDays: at + 1 } },
    combined('за, за последние, last, past', String(at + 1), 'дня, дней, day'),
  ]),
  [{ filter: { addedWithinDays: 1 } }, 'сегодня, за сутки, today'],
  [
    { filter: { addedWithinDays: 7 } },
    'за неделю, за последнюю неделю, на этой неделе, this week, last week, past week',
  ],
  [{ filter: { addedWithinDays: 30 } }, 'за последний месяц, this month, last month, past month'],
];
