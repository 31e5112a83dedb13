import type { Texts } from '#shared/language/language';

export const placeTexts = {
  place: { en: 'Location', ru: 'Расположение' },
  metro: { en: 'Metro', ru: 'Метро' },
  onFoot: { en: (minutes: number) => `${minutes} min on foot`, ru: (minutes: number) => `${minutes} мин пешком` },
  aboutOnFoot: {
    en: (minutes: number) => `about ${minutes} min on foot`,
    ru: (minutes: number) => `около ${minutes} мин пешком`,
  },
  ownersWord: { en: 'as the listing states', ru: 'как указано в\u00a0объявлении' },
  approximate: {
    en: 'The point is approximate: it marks the town or the street, not the building.',
    ru: 'Точка приблизительная: отмечен город или улица, а не здание.',
  },

  around: { en: 'What is nearby', ru: 'Что рядом' },
  showOnMap: { en: 'Show on the map', ru: 'Показать на карте' },
  metres: { en: (metres: number) => `${metres}\u00a0m`, ru: (metres: number) => `${metres}\u00a0м` },
  cafe: { en: 'Cafés and restaurants', ru: 'Кафе и рестораны' },
  pharmacy: { en: 'Pharmacies', ru: 'Аптеки' },
  grocery: { en: 'Groceries', ru: 'Продукты' },
  pickup: { en: 'Pickup points', ru: 'Пункты выдачи' },
  school: { en: 'Schools', ru: 'Школы' },
  office: { en: 'Offices', ru: 'Офисы' },
  stop: { en: 'Stops', ru: 'Остановки' },
  residents: { en: 'Residents, estimated', ru: 'Жителей, оценка' },
  noData: { en: 'no data', ru: 'нет данных' },
  unnamed: { en: 'No name', ru: 'Без названия' },
  nearest: { en: 'Nearest', ru: 'Ближе всего' },
  cutOff: {
    en: 'Our map ends nearby, so a number with a plus may be higher.',
    ru: 'Наша карта заканчивается неподалёку, поэтому число с плюсом может быть больше.',
  },
  residentsMethod: {
    en: 'Residents are estimated from the size and floors of the buildings.',
    ru: 'Число жителей оценено по площади и этажности домов.',
  },
  source: { en: '© OpenStreetMap contributors', ru: '© участники OpenStreetMap' },
  dataOf: { en: 'data of', ru: 'данные на' },
} as const satisfies Texts;
