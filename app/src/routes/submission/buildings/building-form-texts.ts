import type { Texts } from '#shared/language/language';

export const buildingFormTexts = {
  newBuilding: { en: 'New building', ru: 'Новое здание' },
  editBuilding: { en: 'Edit building', ru: 'Изменение здания' },
  nameExample: { en: 'White Square business centre', ru: 'БЦ «Белая площадь»' },
  holder: { en: 'In whose name', ru: 'От чьего имени' },
  myself: { en: 'My own', ru: 'От моего' },
  sharedHint: {
    en: 'The building’s units take its photos and description.',
    ru: 'Фотографии и описание здания перейдут к его помещениям.',
  },
  next: { en: 'Continue to units', ru: 'Дальше, к помещениям' },
  newUnit: { en: 'New unit', ru: 'Новое помещение' },
  monthlyRent: { en: 'Rent a month', ru: 'Аренда за месяц' },
  restHint: {
    en: 'The address, photos and description come from the building, and the terms from its latest unit.',
    ru: 'Адрес, фото и описание возьмём у здания, а условия — у последнего добавленного помещения.',
  },
} as const satisfies Texts;
