import { Component, computed, inject, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { close } from 'ionicons/icons';
import { nameKey } from '#shared/language/words';
import type { DealKind } from '#shared/listings/listing-facts';
import { searchApi } from '#shared/search/search-api';
import { groupsInUse, type SearchFilter } from '#shared/search/search-filter';
import { PROMISE } from '#shared/site/first-screen';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { Site } from '../../../services/site';
import { injectTexts } from '../../../shared/language/current-language';
import { SearchState } from '../search-state';
import { searchTexts } from '../search-texts';
import { UsualSearch } from '../usual-search';

const MAX_CITIES = 5;

/** On a first visit: what Kvadrat promises, and two questions that need no answer. */
@Component({
  selector: 'kv-welcome',
  templateUrl: './welcome.html',
  imports: [IonIcon],
  styles: ':host { display: contents; }',
})
export class Welcome {
  private readonly api = inject(Api);
  private readonly site = inject(Site);
  private readonly usual = inject(UsualSearch);
  protected readonly state = inject(SearchState);
  protected readonly t = injectTexts({ ...searchTexts, promise: PROMISE });
  protected readonly closeIcon = close;
  protected readonly dealKinds: DealKind[] = ['rent', 'sale'];

  private readonly isWanted = signal(!this.usual.filter && groupsInUse(this.state.filter()).length === 0);
  /** It goes once both questions are answered, or the seeker has a search of their own. */
  protected readonly isShown = computed(() => {
    const groups = groupsInUse(this.state.filter());
    return this.isWanted() && groups.length < 2 && groups.every((group) => group === 'city' || group === 'dealKind');
  });

  private readonly busiest = injectRead(() =>
    this.isWanted() ? this.api.call(searchApi.suggestions, { query: {} }) : null,
  );
  /** All at once, so that none moves from under a finger. */
  protected readonly cities = computed(() => {
    const [config, busiest] = [this.site.config(), this.busiest.value()];
    if (!config || !busiest) return [];
    const { homeCity } = config;
    const others = busiest.items.map(({ name }) => name).filter((name) => nameKey(name) !== nameKey(homeCity ?? ''));
    return (homeCity ? [homeCity, ...others] : others).slice(0, MAX_CITIES);
  });

  protected toggle<Name extends 'city' | 'dealKind'>(name: Name, value: SearchFilter[Name]): void {
    this.state.change({ [name]: this.state.filter()[name] === value ? undefined : value });
  }

  protected dismiss(): void {
    this.usual.remember(this.state.filter());
    this.isWanted.set(false);
  }
}
