import { translate, type Language } from '#shared/language/language';
import { defaultOrder, groupsInUse } from '#shared/search/search-filter';
import { describeFilter } from '../../../shared/search/describe-filter';
import { foldDistricts } from '../filters/many-districts';
import { sortNames } from '../sorting/sorts';
import { phraseTexts } from './phrase-texts';
import type { Reading } from './reading';

export function describeReading({ filter }: Reading, language: Language): string {
  const order = filter.sort && sortNames[filter.sort][defaultOrder(filter.sort)][language];
  const { rest, folded } = foldDistricts(filter, language);
  const parts = (order ?? folded) && groupsInUse(rest).length === 0 ? '' : describeFilter(rest, language);
  return [parts, folded, order].filter(Boolean).join(' · ');
}

/** What the chips do not show of a reading. */
export function remarksOn({ mended, unused }: Reading, language: Language): string {
  const t = translate(phraseTexts, language);
  return [mended && t.mended(mended), unused && t.unused(unused.join(', '))].filter(Boolean).join(' ');
}
