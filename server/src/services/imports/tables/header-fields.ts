import { IMPORT_FIELDS, importFieldNames, type ImportField } from '#shared/imports/import-fields';
import { folded, word } from '../../../utils/plain-text.ts';
import { remembered } from '../../../utils/remembered.ts';
import { foldedLabel, takeUnit } from '../values/units.ts';

export interface Guess {
  /** `null` is a column that is known not to be ours, such as the price of a parking space. */
  field: ImportField | null;
  /** Of two columns with one field, the lower rank is taken. */
  rank: number;
}

type Rule = [field: ImportField | null, pattern: RegExp];

const MONEY = 'цен[аы]|стоимост…|ставк…|тариф…|аренд(?:а|ы)|арендн… плат…|плат[аы] за|price…|rent|rate|cost';
const whole = (alternatives: string): RegExp => new RegExp(`^(?:${alternatives.replaceAll('…', '[a-zа-я]*')})$`);
const both = (one: string, other: string): RegExp =>
  new RegExp(`^(?=.*${word(one).source})(?=.*${word(other).source})`);

/** Tried on the header's name, which is without units and filler words. The first that fits wins. */
// prettier-ignore
const RULES: Rule[] = [
  ['externalId', whole('(внешний|внутренний|external|internal|crm|ваш|avito|cian)? ?(id|ид|идентификатор|айди)( crm| в базе)?|артикул|ref|reference|sku')],
  ['externalId', whole('код|code|лот|lot')],
  ['unit', whole('(no|номер) (помещения|офиса|блока|кабинета|секции|бокса)|(помещение|офис|блок|кабинет|секция|бокс) (no|номер)|suite|(unit|office) (no|name|number)')],
  ['buildingName', whole('(название |наименование )?(бц|тц|бизнес центра?|торгов… центра?|складск… комплекса?)|(название|наименование) здания|building name')],
  ['availableFrom', whole('(свобод…|доступ…|въезд) с|дата (освобождения|въезда|заезда)|освобожд(ение|ается)|(free|vacant) from')],
  ['cadastralValue', both('кадастр…|кад|cadastral', 'стоимост…|value')],
  ['cadastralNumber', word('кадастров…|кадастр|кад (номер|no)|кн|cadastral')],
  ['dealKind', whole('(тип|вид) (сделки|операции|договора)|сделка|операция|аренда продажа|продажа аренда|аренда или продажа|deal( kind| type)?|operation( type)?|transaction( type)?|offer type|rent sale|sale rent')],
  ['priceUnit', whole('(ед|единиц…)( изм…)?( цены| ставки)?|(тип|вид|период|вариант задания) (цены|ставки|оплаты)|период|units?|price (unit|type|period)|(payment )?period')],
  ['vatPct', whole('(ставка|процент) ндс|vat (rate|percent)')],
  ['currency', whole('валюта( цены| ставки)?|(price )?currency')],
  ['runningCosts', /^(?!.* (без|с) )(?=.*(эксплуатац|экспл|операционн|opex|опекс|service charge|running costs|operating))/],
  ['deposit', word('депозит…|обеспечит…|залог|гарантийн…|deposit')],
  ['commission', /^(размер )?(комисси|вознагражд|commission|agen[a-z]* fee)/],
  ['rentFreeMonths', word('каникул…|rent free')],
  ['tenantIndexationPct', whole('payment indexation')],
  ['indexationPct', word('индексаци…|indexation')],
  ['tenantLeaseEnd', whole('договор( аренды)? до|(дата )?окончани… (договора аренды|аренды|договора)|lease ends?|rent contract expire date')],
  ['minTermMonths', whole('(мин…|min…) (срок|term)( аренды| months)?')],
  ['tenantRent', word('мап|гап|арендн… (поток|доход)|текущ… аренд…|tenant( s)? rent|renter month payment')],
  ['price', whole('(цена|стоимость|ставка) (со скидкой|с учетом скидки)')],
  [null, both(MONEY, 'чел|шаг…|задат…|стар…|прежн…|предыд…|скидк…|парк…|машином…|мм|земл…|участк…|ремонт…|отделк…|балансов…|оценочн…|рыночн…|' +
    'электро…|услуг…|уборк…|дата|срок…|услови…|изменен…|коммент…|примечан…|налог…|капитализ…|доходн…|окупаем…|средн…|от|до|мин…|макс…|' +
    'тип|вид|статус|договор|возможн…|old|previous|discount|parking|tax|cap|vacancy|exchange|date|term|from|to|min|max|type')],
  [null, /^(?=.*коммунал)(?!.*(аренд|ставк|цена))|^(сумма|размер) ндс/],
  ['vat', whole('(учет |наличие )?ндс( \\d\\d)?|налоги?|налогообложени…|(система|форма|режим) налогообложения|vat( type)?|tax')],
  ['minAreaM2', whole('(мин|минимальн…|min|minimum) (арендуемая )?(площадь|блок|часть|area)|(площадь|area) (от|from|мин|минимальная|min)|(делится|нарезка|блоки|деление|divisible) (от|from)|minarea')],
  ['areaM2', whole('(площадь|area) (до|to|макс|max)|(макс|максимальная|max) (площадь|area)')],
  [null, both('площад…|area', 'участк…|земл…|зу|кухн…|жилая|мин…|от|до|этажа|land|plot|min…|from|to')],
  ['areaM2', /^(?!.*(цена|стоимост|ставк|price))(?=.*(арендуем|арендопригод|свободн|вакантн|сдаваем|предлагаем|в аренду|на продажу|продаваем|available|rentable))(?=.*(площад|area))/],
  ['areaM2', /^(площад[ьи]|area) .*(аренд|прода|rent|sale)/],
  ['price', word(MONEY)],
  ['price', whole('продажа|sale|сумма|платеж|ап')],
  ['areaM2', whole('площад…|(общ )?(пл|s)( общ)?|метраж|размер|квадратура|area|size|square|gla')],
  ['areaM2', word('площад[ьи]|area')],
  ['type', whole('(тип|вид)( недвижимости)?|(property |object |commercial )?type|сегмент')],
  ['type', whole('(целевое |функциональное )?назначение|категория|category|формат|purpose|use')],
  ['title', whole('заголовок|название|наименование|title|name|headline')],
  ['title', whole('объект|помещение|object|property')],
  ['description', whole('(полное |подробное )?описание|текст|description|details')],
  ['description', whole('краткое описание|характеристик…')],
  ['coordinates', whole('(гео ?)?координаты( gps| широта долгота| долгота широта)?|широта (и )?долгота|долгота (и )?широта|gps|coordinates|coords|lat (lon|lng|long)|lon lat|геометка')],
  ['lat', whole('(координаты )?широта|(geo )?lat(itude)?')],
  ['lon', whole('(координаты )?долгота|(geo )?(lon|lng|long|longitude)')],
  ['address', /^(?!.*(почт|mail|сайт|url|ссылк|юрид|эл |электрон))(?=(полный |фактический |точный |full |street )?(адрес|address))/],
  ['address', whole('местоположение|местонахождение|расположение|локация|location|.* адрес')],
  ['city', whole('город( населенный пункт| регион)?|нас(еленный)? пункт|city|town|locality')],
  ['street', whole('улица( дом)?|street')],
  ['house', whole('дом|house')],
  ['floorsTotal', whole('этажность( здания)?|(кол во |количество )?этажей( в (здании|доме))?|floors( in the building)?|floors count')],
  ['floor', whole('этаж(и| этажность| этажей| расположения)?|эт|floor|level')],
  ['metroMinutes', whole('(пешком |минут |время )?(до|от) метро( пешком)?( мин…)?|metro (minutes|time)')],
  ['metroStation', whole('(ближайш… )?(ст |станция )?метро|metro( station)?|subway|underground')],
  ['ceilingM', /^(рабочая )?высота|^(h )?потол|^ceiling|^height/],
  ['powerKw', /мощност|^электричество$|^power|^electric capacity/],
  ['buildingClass', whole('класс( здания| бц| офиса| склада)?|(building |office )?class')],
  ['condition', whole('состояние( отделки)?|(тип |вид )?отделк[аи]|ремонт|condition|fit out|renovation')],
  ['separateEntrance', whole('entrance additionally')],
  ['separateEntrance', whole('(отдельный )?вход|(separate )?entrance')],
  ['shopWindows', word('витрин…')],
  ['waterAndDrain', whole('мокрая точка|вода|водоснабжение')],
  ['extraction', whole('вытяжка')],
  ['loadingGate', whole('ворота')],
  ['parking', whole('парковка|паркинг|parking')],
  ['photos', whole('(ссылк[аи] (на )?|url |файлы? )?(фото(графи[ия])?|изображени[ея]|картинк[аи]|photos?|images?|pictures?)( (urls?|links?|names|ссылк[аи]))?( ?\\d+)?')],
  ['availability', whole('статус|актуальность|status')],
];

const FILLER = word('объект(?:а|ов)|помещени[яй]|объявления|предложения|лота|блока|listing|в|за|per|no|номер', 'g');

/** «Ставка, включая эксплуатацию» is a price, and not the running costs. */
const WHAT_IT_INCLUDES = /(?<=.)(\+|[ (](включая|вкл\.?|с учетом|без учета|плюс|incl[a-z]*\.?) ).*/;

function spaced(text: string): string {
  return text.replace(/[^\p{L}\d]+/gu, ' ').trim();
}

const OWN_NAMES = new Map(
  IMPORT_FIELDS.flatMap((field) => {
    // A bare «Unit» more often heads the units of prices.
    const names = [...Object.values(importFieldNames[field]), ...(field === 'unit' ? [] : [field])];
    return names.map((name) => [spaced(foldedLabel(name)), field] as const);
  }),
);

/** The header as it is, then without what follows a comma or stands in brackets, then without units and filler words. */
function readingsOf(header: string): string[] {
  const text = foldedLabel(header).replace(WHAT_IT_INCLUDES, '');
  const head = text.replace(/\(.*?\)|,(?!.*адрес).*/g, '');
  const bare = [text, head].map((each) => spaced(takeUnit(each).rest.replace(FILLER, '')));
  return [spaced(text), spaced(head), ...bare];
}

function guess(header: string): Guess | undefined {
  const readings = readingsOf(header);
  const own = OWN_NAMES.get(readings[0] ?? '') ?? OWN_NAMES.get(readings[1] ?? '');
  const isPrice = own === 'price' || own === 'pricePerM2';
  if (own && !isPrice)
    return { field: own, rank: own === 'areaM2' ? RULES.findIndex(([, is]) => is.test('area')) : -1 };
  if (readings[0]?.includes('kvadrat')) return { field: null, rank: 0 };
  if (/^(no|номер) (лота|объекта|объявления)$/.test(readings[0] ?? '')) return { field: 'externalId', rank: 1 };
  const rank = RULES.findIndex(([, pattern]) => readings.some((reading) => pattern.test(reading)));
  const rule = RULES[rank];
  if (rule) return { field: rule[0], rank };

  // A header may be only a unit: «м²», «руб./мес.», «Итого в месяц», «НДС включён».
  const { unit, rest } = takeUnit(folded(header));
  if (spaced(rest.replace(FILLER, '')) !== '') return undefined;
  const isMoney =
    unit.currency ?? unit.period ?? (unit.basis === 'm2' && /^за /.test(readings[0] ?? '') ? 'rate' : undefined);
  const field = isMoney && readings[0] !== 'год' ? 'price' : unit.basis === 'm2' ? 'areaM2' : unit.vat && 'vat';
  return field && { field, rank: RULES.length };
}

const MAX_HEADER_LENGTH = 120;

export const guessField = remembered((header) => (header.length > MAX_HEADER_LENGTH ? undefined : guess(header)));

/** How many different fields these texts would name, were they a header row. */
export function countHeaders(texts: readonly string[]): number {
  return new Set(texts.flatMap((text) => guessField(text)?.field ?? [])).size;
}
