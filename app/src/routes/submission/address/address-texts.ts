import type { Texts } from '#shared/language/language';

export const addressTexts = {
  address: { en: 'Address', ru: 'Адрес' },
  addressExample: { en: 'Town, street, building', ru: 'Город, улица, дом' },
  suggestions: { en: 'Suggested places', ru: 'Подсказки' },
  notFound: { en: 'Address not found', ru: 'Адрес не найден' },
  usePin: {
    en: 'Place the pin on the map, or paste coordinates.',
    ru: 'Поставьте точку на карте или вставьте координаты.',
  },
  city: { en: 'City', ru: 'Город' },
  map: { en: 'Map with the pin', ru: 'Карта с точкой' },
  noPin: {
    en: 'Pick a suggestion, or tap the map to place the pin.',
    ru: 'Выберите подсказку или нажмите на карту, чтобы поставить точку.',
  },
  movePin: {
    en: 'Drag the pin to the building, or paste its coordinates.',
    ru: 'Перетащите точку к зданию или вставьте его координаты.',
  },
  near: {
    en: (city: string) => `The pin is in or near ${city}.`,
    ru: (city: string) => `Ближайший к точке населённый пункт — ${city}.`,
  },
  houseAtPin: {
    en: (house: string) => `The house at the pin is ${house}.`,
    ru: (house: string) => `Дом в этой точке: ${house}.`,
  },
  takeAddress: { en: 'Use this address', ru: 'Взять этот адрес' },
  streetOnly: { en: 'Approximate: the street, not the house', ru: 'Примерно: улица, а не дом' },
  outside: { en: 'This point is outside the service area.', ru: 'Эта точка вне зоны обслуживания.' },
  coordinates: { en: 'Coordinates', ru: 'Координаты' },
  coordinatesHint: {
    en: 'Optional. Copy them from any map',
    ru: 'Необязательно. Можно скопировать из Яндекс Карт или 2ГИС',
  },
  unreadable: {
    en: 'Write latitude, then longitude: 55.7577, 37.6115',
    ru: 'Укажите широту, затем долготу: 55.7577, 37.6115',
  },
} as const satisfies Texts;
