import { computed, inject, type Signal } from '@angular/core';
import {
  businessOutline,
  locationOutline,
  mapOutline,
  search,
  subwayOutline,
  textOutline,
  timeOutline,
  trashOutline,
} from 'ionicons/icons';
import { map } from 'rxjs';
import { formatNumber } from '#shared/language/numbers';
import { wordsOf } from '#shared/language/words';
import { searchApi } from '#shared/search/search-api';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import type { Suggestion } from '../../../shared/suggestions/suggestion-list';
import { sameSearch, SearchState } from '../search-state';
import { describeReading, remarksOn } from './describe-reading';
import { PhraseSearch } from './phrase-search';
import { phraseTexts } from './phrase-texts';
import { withReading } from './reading';

/** Few enough to leave the first result in sight. */
const MAX_OPTIONS = 5;
const KIND_ICONS = {
  region: mapOutline,
  city: businessOutline,
  district: mapOutline,
  metro: subwayOutline,
  street: locationOutline,
};

export interface SearchOption extends Suggestion {
  choose: () => void;
}

/** The reading of a phrase with its count, or recent searches while the box is empty; then the places that the words begin. */
export function injectSearchOptions(isFocused: Signal<boolean>): Signal<SearchOption[]> {
  const api = inject(Api);
  const state = inject(SearchState);
  const phrase = inject(PhraseSearch);
  const language = injectLanguage();
  const t = injectTexts(phraseTexts);

  const offeredSearch = computed(() => {
    const offer = phrase.offer();
    return offer && withReading(state.query(), offer.filter);
  });
  const matches = injectRead(
    () => {
      const filter = offeredSearch();
      return filter && isFocused() ? api.call(searchApi.list, { query: { ...filter, limit: 1 } }) : null;
    },
    { rereads: false },
  );

  const placeWords = computed(() => {
    const reading = phrase.reading();
    return reading ? (reading.filter.q ?? reading.mended ?? reading.phrase) : (state.filter().q ?? '');
  });
  const city = computed(() => (offeredSearch() ?? state.filter()).city);
  const places = injectRead(
    () => {
      if (!isFocused()) return null;
      const askedFor = phrase.reading()?.phrase ?? placeWords();
      const query = { q: placeWords(), city: city() };
      return api.call(searchApi.suggestions, { query }).pipe(map(({ items }) => ({ items, askedFor })));
    },
    { keepPrevious: true, rereads: false },
  );

  function readingOptions(): SearchOption[] {
    const [offer, total] = [phrase.offer(), matches.value()?.total];
    if (!offer) return [];
    const read = {
      label: describeReading(offer, language()),
      detail: remarksOn(offer, language()),
      note: total === undefined ? '' : formatNumber(total, language()),
      icon: search,
      choose: () => phrase.finish(),
    };
    const asTyped = {
      label: t().asTyped,
      icon: textOutline,
      choose: () => phrase.searchAsTyped(offer.phrase),
    };
    return offer.mended ? [read, asTyped] : [read];
  }

  function recentOptions(): SearchOption[] {
    const recent = phrase.recent
      .items()
      .map((reading) => ({ label: reading.phrase, icon: timeOutline, choose: () => phrase.apply(reading) }));
    const forget = { label: t().forget, icon: trashOutline, choose: () => void phrase.recent.clear() };
    return recent.length > 0 ? [...recent, forget] : [];
  }

  function placeOptions(): SearchOption[] {
    const read = phrase.offer()?.filter;
    const { items = [], askedFor = '' } = places.value() ?? {};
    // Choosing a place that was found for fewer words would throw the later ones away.
    if (wordsOf(askedFor).length !== wordsOf(phrase.typed()).length) return [];
    return items
      .filter(({ filter }) => !read || !sameSearch(filter, read))
      .map(({ kind, name, city: within, count }) => ({
        label: name,
        detail: [kind === 'metro' && t().metro, kind !== 'city' && within].filter(Boolean).join(', '),
        note: formatNumber(count, language()),
        icon: KIND_ICONS[kind],
        choose: () => phrase.goTo({ kind, name, city: within }),
      }));
  }

  return computed(() =>
    [...(phrase.typed() ? readingOptions() : recentOptions()), ...placeOptions()].slice(0, MAX_OPTIONS),
  );
}
