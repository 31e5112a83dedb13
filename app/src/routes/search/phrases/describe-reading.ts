import { translate, type Language } from '#shared/language/language';
import { defaultOrder, groupsInUse } from '#shared/search/search-filter';
import { describeFilter } from '../../../shared/search/describe-filter';
import { sortNames } from '../sorting/sorts';
import { phraseTexts } from './phrase-texts';
import type { Reading } from './reading';

export function describeReading({ filter }: Reading, language: Language): string {
  const order = filter.sort && sortNames[filter.sort][defaultOrder(filter.sort)][language];
  const parts = order && groupsInUse(filter).length === 0 ? '' : describeFilter(filter, language);
  return [parts, order].filter(Boolean).join(' · ');
}

/** What the chips do not show of a reading. */
export function remarksOn({ mended, unused }: Reading, language: Language): string {
  const t = translate(phraseTexts, language);
  return [mended && t.mended(mended), unused && t.unused(unused.join(', '))].filter(Boolean).join(' ');
}
