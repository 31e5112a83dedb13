import type { Language, Text } from '../language/language.ts';
import type { CheckKind } from './checks.ts';
import type { FactName, ListingFacts } from './listing-facts.ts';

export const factLabels: Record<FactName, Text> = {
  type: { en: 'Type', ru: 'Тип помещения' },
  dealKind: { en: 'Deal kind', ru: 'Вид сделки' },
  title: { en: 'Title', ru: 'Заголовок' },
  description: { en: 'Description', ru: 'Описание' },
  address: { en: 'Address', ru: 'Адрес' },
  city: { en: 'City', ru: 'Город' },
  lat: { en: 'Latitude', ru: 'Широта' },
  lon: { en: 'Longitude', ru: 'Долгота' },
  pointSource: { en: 'Point on the map', ru: 'Точка на карте' },
  metroStation: { en: 'Metro station', ru: 'Станция метро' },
  metroMinutes: { en: 'Walk to the metro', ru: 'Пешком до метро' },
  areaM2: { en: 'Area', ru: 'Площадь' },
  floor: { en: 'Floor', ru: 'Этаж' },
  floorsTotal: { en: 'Floors in the building', ru: 'Этажей в здании' },
  price: { en: 'Price', ru: 'Цена' },
  photos: { en: 'Photos', ru: 'Фотографии' },
  floorPlan: { en: 'Floor plan', ru: 'План помещения' },
  buildingId: { en: 'Building', ru: 'Здание' },
  unit: { en: 'Unit number', ru: 'Номер помещения' },
  minAreaM2: { en: 'Smallest part', ru: 'Минимальный блок' },
  availableFrom: { en: 'Available from', ru: 'Свободно с' },
  offeredBy: { en: 'Offered by', ru: 'Кто предлагает' },
  vat: { en: 'VAT', ru: 'НДС' },
  vatPct: { en: 'VAT rate', ru: 'Ставка НДС' },
  runningCosts: { en: 'Running costs', ru: 'Эксплуатационные расходы' },
  deposit: { en: 'Deposit', ru: 'Обеспечительный платёж' },
  commission: { en: 'Commission', ru: 'Комиссия' },
  rentFreeMonths: { en: 'Rent-free period', ru: 'Арендные каникулы' },
  indexationPct: { en: 'Yearly indexation', ru: 'Индексация в год' },
  minTermMonths: { en: 'Minimum term', ru: 'Минимальный срок' },
  ceilingM: { en: 'Ceiling height', ru: 'Высота потолков' },
  powerKw: { en: 'Power', ru: 'Мощность' },
  separateEntrance: { en: 'Separate entrance', ru: 'Отдельный вход' },
  shopWindows: { en: 'Shop windows', ru: 'Витринные окна' },
  waterAndDrain: { en: 'Water and drain', ru: 'Вода и канализация' },
  extraction: { en: 'Extraction', ru: 'Вытяжка' },
  loadingGate: { en: 'Loading gate', ru: 'Грузовые ворота' },
  parking: { en: 'Parking', ru: 'Парковка' },
  buildingClass: { en: 'Building class', ru: 'Класс здания' },
  condition: { en: 'Condition', ru: 'Состояние' },
  cadastralNumber: { en: 'Cadastral number', ru: 'Кадастровый номер' },
  cadastralValue: { en: 'Cadastral value', ru: 'Кадастровая стоимость' },
  tenantRent: { en: 'Tenant’s rent', ru: 'Арендатор платит' },
  tenantLeaseEnd: { en: 'Lease ends', ru: 'Договор до' },
  tenantIndexationPct: { en: 'Tenant’s yearly indexation', ru: 'Индексация по договору' },
  tenantName: { en: 'Tenant’s name', ru: 'Кто арендует' },
  tenantBusiness: { en: 'Tenant’s business', ru: 'Бизнес арендатора' },
  tenantInn: { en: 'Tenant’s INN', ru: 'ИНН арендатора' },
  tenantMayLeave: { en: 'Right to leave early', ru: 'Право досрочного выхода' },
  tenantNoticeMonths: { en: 'Notice to leave', ru: 'Уведомление о выходе' },
};

const ROUBLES: Text = { en: '₽', ru: '₽' };
const ROUBLES_A_MONTH: Text = { en: '₽/month', ru: '₽/мес' };
const MONTHS: Text = { en: 'months', ru: 'мес.' };
const PERCENT: Text = { en: '%', ru: '%' };

/** The unit in which a number is typed. */
export const factUnits: Partial<Record<FactName, Text>> = {
  metroMinutes: { en: 'min', ru: 'мин' },
  areaM2: { en: 'm²', ru: 'м²' },
  minAreaM2: { en: 'm²', ru: 'м²' },
  price: ROUBLES,
  vatPct: PERCENT,
  runningCosts: ROUBLES_A_MONTH,
  deposit: ROUBLES,
  commission: ROUBLES,
  rentFreeMonths: MONTHS,
  indexationPct: PERCENT,
  minTermMonths: MONTHS,
  ceilingM: { en: 'm', ru: 'м' },
  powerKw: { en: 'kW', ru: 'кВт' },
  cadastralValue: ROUBLES,
  tenantRent: ROUBLES_A_MONTH,
  tenantIndexationPct: PERCENT,
  tenantNoticeMonths: MONTHS,
};

type NamesOf<Name extends FactName> = Record<NonNullable<ListingFacts[Name]> & string, Text>;

export const vatNames: NamesOf<'vat'> = {
  included: { en: 'Included', ru: 'Включён' },
  added: { en: 'Added on top', ru: 'Начисляется сверху' },
  none: { en: 'Not charged', ru: 'Не облагается' },
};

export const conditionNames: NamesOf<'condition'> = {
  shell: { en: 'Shell', ru: 'Без отделки' },
  needs_repair: { en: 'Needs repair', ru: 'Нужен ремонт' },
  finished: { en: 'Finished', ru: 'С отделкой' },
  furnished: { en: 'Furnished', ru: 'С отделкой и мебелью' },
};

export const pointSourceNames: NamesOf<'pointSource'> = {
  address: { en: 'Found by address', ru: 'Найдена по адресу' },
  town: { en: 'Approximate: the town centre', ru: 'Приблизительно: центр города' },
  manual: { en: 'Placed by the owner', ru: 'Поставлена вручную' },
};

export const checkNames: Record<CheckKind, Text> = {
  ownership: { en: 'Owner, by the EGRN extract', ru: 'Собственник по выписке ЕГРН' },
  area_address: { en: 'Area and address', ru: 'Площадь и адрес' },
  photos: { en: 'Photos of these premises', ru: 'Подлинность фото' },
  encumbrances: { en: 'Encumbrances', ru: 'Обременения' },
  lease: { en: 'Lease', ru: 'Договор аренды' },
};

export const NOT_STATED: Text = { en: 'not stated', ru: 'не указано' };
export const YES: Text = { en: 'Yes', ru: 'Есть' };
export const NO: Text = { en: 'No', ru: 'Нет' };

/** The labels of these facts, each once. Latitude and longitude are one thing to an owner: the point. */
export function labelsOf(names: readonly string[], language: Language): string[] {
  const facts = names.map((name) => (name === 'lat' || name === 'lon' ? 'pointSource' : (name as FactName)));
  return [...new Set(facts)].map((name) => factLabels[name][language]);
}
