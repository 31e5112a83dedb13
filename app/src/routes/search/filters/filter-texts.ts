import type { Text, Texts } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';
import { factLabels } from '#shared/listings/fact-texts';
import { offererNames } from '#shared/listings/listing-texts';
import { optionsOf } from '../../../shared/forms/options';

export const filterTexts = {
  all: { en: 'Filters', ru: 'Фильтры' },
  dealKind: { en: 'Deal kind', ru: 'Вид сделки' },
  types: { en: 'Property type', ru: 'Тип помещения' },
  price: { en: 'Price', ru: 'Цена' },
  rent: { en: 'Price per month', ru: 'Цена в месяц' },
  area: { en: 'Area', ru: 'Площадь' },
  pricePerM2: { en: 'Price per m²', ru: 'Цена за м²' },
  perMonth: { en: 'A month', ru: 'В месяц' },
  perYear: { en: 'A year', ru: 'В год' },
  ratePeriod: { en: 'Period of the rate per m²', ru: 'Период ставки за м²' },
  yearlyRate: { en: 'Rent per m² a year', ru: 'Ставка за м² в год' },
  allInPrice: { en: 'All-in price', ru: 'Цена «всё включено»' },
  allInHint: { en: 'With the stated VAT and running costs', ru: 'С указанными НДС и эксплуатационными расходами' },
  from: { en: 'From', ru: 'От' },
  to: { en: 'To', ru: 'До' },
  lowest: { en: 'Lower bound', ru: 'Нижняя граница' },
  highest: { en: 'Upper bound', ru: 'Верхняя граница' },
  where: { en: 'Location', ru: 'Расположение' },
  distance: { en: 'Maximum distance', ru: 'Радиус поиска' },
  metroMinutes: { en: 'Walk to metro, at most', ru: 'Пешком до метро' },
  premises: { en: 'About the premises', ru: 'Параметры помещения' },
  premisesHint: {
    en: 'Business, power, floor, class, checks',
    ru: 'Бизнес, мощность, этаж, класс, проверки',
  },
  power: { en: 'Power, from', ru: 'Мощность от' },
  ceiling: { en: 'Ceiling, from', ru: 'Потолки от' },
  features: { en: 'Must have', ru: 'Обязательно есть' },
  suits: { en: 'Suits', ru: 'Подходит под' },
  suitsUnknown: { en: 'Include those with missing details', ru: 'И те, где указано не всё' },
  floor: { en: 'Floor', ru: 'Этаж' },
  floorHint: { en: 'Street level is 1, and a basement is 0 or below', ru: 'Цоколь — 0, подвал — −1' },
  buildingClass: { en: 'Building class', ru: 'Класс здания' },
  availableFrom: { en: 'Free by this date', ru: 'Свободно к дате' },
  condition: { en: 'Condition', ru: 'Состояние' },
  checks: { en: 'Verified by a curator', ru: 'Куратор проверил' },
  fullCost: { en: 'Full cost', ru: 'Полная стоимость' },
  fullCostAndYield: { en: 'Full cost and yield', ru: 'Полная стоимость и доходность' },
  tenanted: { en: 'Sitting tenant', ru: 'Арендатор' },
  yield: { en: 'Yield, from', ru: 'Доходность от' },
  listing: { en: 'Listing', ru: 'Объявление' },
  offeredBy: factLabels.offeredBy,
  added: { en: 'Added within', ru: 'Добавлено' },
  popularity: { en: 'Minimum popularity', ru: 'Популярность от' },
  popularityHint: {
    en: 'Over 30 days: a view counts 1, a favourite 3',
    ru: 'За 30 дней: просмотр — 1 балл, добавление в избранное — 3',
  },
  m2: { en: 'm²', ru: 'м²' },
  km: { en: 'km', ru: 'км' },
  minutes: { en: 'min', ru: 'мин' },
  kw: { en: 'kW', ru: 'кВт' },
  metres: { en: 'm', ru: 'м' },
  reset: { en: 'Reset', ru: 'Сбросить' },
  apply: { en: 'Apply', ru: 'Применить' },
  show: {
    en: (count: number) => `Show ${countEn(count, 'listing')}`,
    ru: (count: number) => `Показать ${countRu(count, 'вариант', 'варианта', 'вариантов')}`,
  },
} as const satisfies Texts;

interface Choice<Value> {
  value: Value;
  label: Text | string;
}

export const dealKindChoices: Choice<'rent' | 'sale' | null>[] = [
  { value: null, label: { en: 'Any', ru: 'Любой' } },
  { value: 'rent', label: { en: 'Rent', ru: 'Аренда' } },
  { value: 'sale', label: { en: 'Sale', ru: 'Продажа' } },
];

export const periodChoices: Choice<number | null>[] = [
  { value: null, label: { en: 'Any time', ru: 'Когда угодно' } },
  { value: 1, label: { en: '1 day', ru: 'За сутки' } },
  { value: 7, label: { en: '7 days', ru: 'За 7 дней' } },
  { value: 30, label: { en: '30 days', ru: 'За 30 дней' } },
];

export const tenantChoices: Choice<boolean | null>[] = [
  { value: null, label: { en: 'Either', ru: 'Неважно' } },
  { value: true, label: { en: 'With a tenant', ru: 'С арендатором' } },
  { value: false, label: { en: 'Without', ru: 'Без арендатора' } },
];

export const offererChoices: Choice<'owner' | 'agent' | null>[] = [
  { value: null, label: { en: 'Anybody', ru: 'Кто угодно' } },
  ...optionsOf(offererNames),
];
