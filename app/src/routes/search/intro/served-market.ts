import { computed, DOCUMENT, inject, type Signal } from '@angular/core';
import { MARKET_INTRO_ID, type MarketIntro } from '#shared/site/first-screen';
import { keyOf } from '../../../shared/search/filter-url';
import { SearchState } from '../search-state';

/** The market whose page the server sent, for as long as the seeker keeps its filters. */
export function injectServedMarket(): Signal<MarketIntro | undefined> {
  const state = inject(SearchState);
  const json = inject(DOCUMENT).getElementById(MARKET_INTRO_ID)?.textContent;
  const market = json ? (JSON.parse(json) as MarketIntro) : undefined;
  return computed(() => {
    const unsorted = { ...state.filter(), sort: undefined, order: undefined };
    return market && keyOf(market.filter) === keyOf(unsorted) ? market : undefined;
  });
}
