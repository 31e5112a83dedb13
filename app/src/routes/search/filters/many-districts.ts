import type { Language, Texts } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';
import type { SearchFilter } from '#shared/search/search-filter';

const MOST_NAMED = 6;

const texts = {
  districts: {
    en: (count: number) => countEn(count, 'district'),
    ru: (count: number) => countRu(count, 'район', 'района', 'районов'),
  },
} as const satisfies Texts;

/** «ЦАО» gives ten districts, whose names would push every other chip out of sight. They are counted instead. */
export function foldDistricts(filter: SearchFilter, language: Language): { rest: SearchFilter; folded?: string } {
  const { districts = [], ...rest } = filter;
  return districts.length > MOST_NAMED
    ? { rest, folded: texts.districts[language](districts.length) }
    : { rest: filter };
}
