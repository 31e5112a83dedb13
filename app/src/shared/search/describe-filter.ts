import { translate, type Language, type Texts } from '#shared/language/language';
import { formatNumber } from '#shared/language/numbers';
import { countEn, countRu } from '#shared/language/plural';
import { checkNames, conditionNames, factLabels } from '#shared/listings/fact-texts';
import { dealKindNames, typeNames } from '#shared/listings/listing-texts';
import { neededFrom } from '#shared/search/needed-from';
import { listedPlaces, type Place } from '#shared/search/places';
import { groupsInUse, type FilterGroup, type SearchFilter } from '#shared/search/search-filter';
import { formatDay } from '#shared/time/moscow';
import { BUSINESS_PROFILES } from '#shared/trust/business-profiles';
import { shortMoney } from './short-money';

const texts = {
  from: { en: 'from', ru: 'от' },
  upTo: { en: 'up to', ru: 'до' },
  m2: { en: 'm²', ru: 'м²' },
  words: { en: (q: string) => `“${q}”`, ru: (q: string) => `«${q}»` },
  metro: { en: (name: string) => `${name} metro`, ru: (name: string) => `м. ${name}` },
  toMetro: { en: (n: string) => `${n} min to metro`, ru: (n: string) => `До метро ${n} мин` },
  allIn: { en: 'All-in', ru: 'Всё включено' },
  within: { en: (km: string) => `Within ${km} km`, ru: (km: string) => `В радиусе ${km}\u00a0км` },
  around: { en: (km: string) => `Within ${km} km of the listing`, ru: (km: string) => `До ${km}\u00a0км от объекта` },
  mapArea: { en: 'Map area', ru: 'Область на карте' },
  drawnArea: { en: 'Drawn area', ru: 'Обведённая область' },
  aYear: { en: 'a year', ru: 'в год' },
  floor: { en: 'Floor', ru: 'Этаж' },
  suits: { en: 'Suits', ru: 'Подходит' },
  maySuit: { en: 'May suit', ru: 'Может подойти' },
  buildingClass: { en: 'Class', ru: 'Класс' },
  checked: { en: 'Verified', ru: 'Проверено' },
  added: {
    en: (days: number) => `Added within ${countEn(days, 'day')}`,
    ru: (days: number) => `За ${countRu(days, 'день', 'дня', 'дней')}`,
  },
  popularity: { en: (n: string) => `Popularity from ${n}`, ru: (n: string) => `Популярность от ${n}` },
  power: { en: (n: string) => `From ${n} kW`, ru: (n: string) => `От ${n} кВт` },
  ceiling: { en: (n: string) => `Ceiling from ${n} m`, ru: (n: string) => `Потолки от ${n} м` },
  yield: { en: (n: string) => `Yield from ${n}%`, ru: (n: string) => `Доходность от ${n}\u00a0%` },
  tenanted: { en: 'With a tenant', ru: 'С арендатором' },
  vacant: { en: 'Without a tenant', ru: 'Без арендатора' },
  fromOwner: { en: 'From the owner', ru: 'От собственника' },
  fromAgent: { en: 'From an agent', ru: 'От агента' },
  available: { en: 'Free by', ru: 'Свободно к' },
  freeNow: { en: 'Free now', ru: 'Свободно сейчас' },
  except: { en: 'Without the original listing', ru: 'Без исходного объявления' },
  everything: { en: 'All premises', ru: 'Все помещения' },
} as const satisfies Texts;

const exactMoney = (roubles: number): string =>
  Number(roubles.toPrecision(3)) === roubles ? shortMoney(roubles) : formatNumber(roubles, 'ru');

/** A district, station or street is followed by its city, if the filter names one for it. */
export function describePlace({ kind, name, city }: Place, language: Language): string {
  const own = kind === 'metro' ? texts.metro[language](name) : name;
  return city ? `${own} (${city})` : own;
}

/** A few words for one filter that is in use: «60–90 м²», «м. Тверская». */
export function describeGroup(filter: SearchFilter, group: FilterGroup, language: Language): string {
  const t = translate(texts, language);
  const number = (value = 0): string => formatNumber(value, language);
  const range = (from: number | undefined, to: number | undefined, format: (value: number) => string): string => {
    if (from === undefined) return `${t.upTo} ${format(to ?? 0)}`;
    return to === undefined ? `${t.from} ${format(from)}` : `${format(from)}–${format(to)}`;
  };

  const descriptions: Record<FilterGroup, () => string | undefined> = {
    q: () => t.words(filter.q ?? ''),
    city: () => filter.city,
    metroStation: () => t.metro(filter.metroStation ?? ''),
    street: () => filter.street,
    places: () =>
      listedPlaces(filter)
        .map((place) => describePlace(place, language))
        .join(', '),
    circle: () => t.around(number(filter.circle?.[2])),
    polygon: () => t.drawnArea,
    metroMinutes: () => t.toMetro(number(filter.maxMetroMinutes)),
    dealKind: () => filter.dealKind && dealKindNames[filter.dealKind][language],
    types: () => filter.types?.map((type) => typeNames[type][language]).join(', '),
    area: () => `${range(filter.areaFrom, filter.areaTo, number)} ${t.m2}`,
    price: () => `${range(filter.priceFrom, filter.priceTo, exactMoney)} ₽`,
    pricePerM2: () => `${range(filter.pricePerM2From, filter.pricePerM2To, exactMoney)} ₽/${t.m2}`,
    yearlyRate: () => `${range(filter.yearlyRateFrom, filter.yearlyRateTo, exactMoney)} ₽/${t.m2} ${t.aYear}`,
    allInPrice: () => `${t.allIn} ${range(filter.allInPriceFrom, filter.allInPriceTo, exactMoney)} ₽`,
    distance: () => t.within(number(filter.maxDistanceKm)),
    bbox: () => t.mapArea,
    added: () => t.added(filter.addedWithinDays ?? 0),
    popularity: () => t.popularity(number(filter.minPopularity)),
    power: () => t.power(number(filter.minPowerKw)),
    ceiling: () => t.ceiling(number(filter.minCeilingM)),
    yield: () => t.yield(number(filter.minYieldPct)),
    features: () => filter.features?.map((feature) => factLabels[feature][language]).join(', '),
    floor: () => {
      const { floorFrom, floorTo } = filter;
      return `${t.floor} ${floorFrom === floorTo ? number(floorFrom) : range(floorFrom, floorTo, number)}`;
    },
    suits: () =>
      filter.suits &&
      `${filter.suitsUnknown ? t.maySuit : t.suits}: ${BUSINESS_PROFILES[filter.suits].name[language].toLowerCase()}`,
    buildingClass: () => `${t.buildingClass} ${filter.buildingClasses?.join(', ')}`,
    condition: () => filter.conditions?.map((condition) => conditionNames[condition][language]).join(', '),
    checks: () => `${t.checked}: ${filter.checks?.map((kind) => checkNames[kind][language]).join('; ')}`,
    tenanted: () => (filter.tenanted ? t.tenanted : t.vacant),
    offeredBy: () => (filter.offeredBy === 'agent' ? t.fromAgent : t.fromOwner),
    available: () => {
      const day = filter.availableFrom ?? '';
      return neededFrom(day, new Date()) === day ? `${t.available} ${formatDay(day)}` : t.freeNow;
    },
    except: () => t.except,
  };
  return descriptions[group]() ?? '';
}

export function describeFilter(filter: SearchFilter, language: Language): string {
  const parts = groupsInUse(filter).map((group) => describeGroup(filter, group, language));
  return parts.join(' · ') || texts.everything[language];
}
