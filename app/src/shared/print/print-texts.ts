import type { Texts } from '#shared/language/language';
import { commonTexts } from '../language/common-texts';

export const printTexts = {
  appName: commonTexts.appName,
  print: { en: 'Print or save as PDF', ru: 'Напечатать или сохранить в PDF' },
  drawing: {
    en: (done: number, all: number) => `Drawing the maps: ${done} of ${all}`,
    ru: (done: number, all: number) => `Рисуем карты: ${done} из ${all}`,
  },
  noMaps: {
    en: 'The map did not load, so some pages have none.',
    ru: 'Карта не загрузилась, поэтому на некоторых страницах её нет.',
  },
  retry: commonTexts.retry,
  inBrowser: {
    en: 'To print this, open Kvadrat in a browser.',
    ru: 'Чтобы напечатать, откройте Квадрат в браузере.',
  },
  costs: { en: 'The real price', ru: 'Полная стоимость' },
  facts: { en: 'About the premises', ru: 'О помещении' },
  map: { en: 'On the map', ru: 'На карте' },
  approximate: { en: 'The place is approximate', ru: 'Место указано примерно' },
  asOf: { en: (day: string) => `As of ${day}`, ru: (day: string) => `По состоянию на ${day}` },
} as const satisfies Texts;
