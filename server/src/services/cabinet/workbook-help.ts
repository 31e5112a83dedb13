import type { ImportField } from '#shared/imports/import-fields';
import type { Text } from '#shared/language/language';
import { conditionNames, vatNames } from '#shared/listings/fact-texts';
import { dealKindNames, typeNames } from '#shared/listings/listing-texts';

function oneOf(names: Record<string, Text>): Text {
  const listed = (language: keyof Text): string =>
    Object.values(names)
      .map((name) => name[language])
      .join(', ');
  return { en: `One of: ${listed('en')}`, ru: `Одно из: ${listed('ru')}` };
}

export const sheetNames = {
  listings: { en: 'Listings', ru: 'Объявления' },
  help: { en: 'How to fill in', ru: 'Как заполнять' },
  status: { en: 'Status in Kvadrat', ru: 'Статус в Kvadrat' },
} satisfies Record<string, Text>;

export const COLUMN_HELP: [ImportField, Text][] = [
  [
    'externalId',
    {
      en: 'Any code of yours, one for each unit. With it, importing again updates the listing.',
      ru: 'Любой ваш код, свой у каждого помещения. По нему повторный импорт обновит объявление.',
    },
  ],
  ['type', oneOf(typeNames)],
  ['dealKind', oneOf(dealKindNames)],
  [
    'lat',
    {
      en: 'With the longitude, in degrees: 55.7577 and 37.6115. Without them, place the pin in the draft.',
      ru: 'Вместе с долготой, в градусах: 55,7577 и 37,6115. Без них точку нужно будет поставить в черновике.',
    },
  ],
  ['floor', { en: 'A number, 2/5, or “semi-basement”.', ru: 'Число, 2/5 или «цоколь».' }],
  [
    'buildingName',
    {
      en: 'Its name. Rows that name one building at one address become its units.',
      ru: 'Название. Строки с одним зданием и адресом станут его помещениями.',
    },
  ],
  [
    'minAreaM2',
    {
      en: 'Only for space that can be divided. The price stays that of the whole.',
      ru: 'Только если площадь можно делить. Цена указывается за всю площадь.',
    },
  ],
  [
    'priceUnit',
    {
      en: 'Sale: “total” or “per m²”. Rent: “per month”, “per year”, “per m² per month” or “per m² per year”.',
      ru: 'Продажа: «за всё» или «за м²». Аренда: «в месяц», «в год», «за м² в месяц» или «за м² в год».',
    },
  ],
  ['vat', oneOf(vatNames)],
  [
    'vatPct',
    {
      en: '5 or 7 on the simplified tax. Leave empty for the general rate.',
      ru: '5 или 7 на УСН. Для общей ставки оставьте пустым.',
    },
  ],
  ['description', { en: 'From 30 to 4,000 characters.', ru: 'От 30 до 4000 символов.' }],
  [
    'photos',
    {
      en: 'File names in your ZIP, or links, separated by commas. Or name the files after your ID: A-12.jpg, A-12_2.jpg.',
      ru: 'Имена файлов из вашего ZIP или ссылки, через запятую. Или назовите файлы по своему ID: A-12.jpg, A-12_2.jpg.',
    },
  ],
  ['condition', oneOf(conditionNames)],
];
