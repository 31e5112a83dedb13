import { Component, computed, effect, ElementRef, inject, signal, untracked, viewChild } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { IonIcon } from '@ionic/angular/ion-icon';
import { businessOutline, closeCircle, locationOutline, search, subwayOutline } from 'ionicons/icons';
import { debounceTime, Subject } from 'rxjs';
import { formatNumber } from '#shared/language/numbers';
import { searchApi } from '#shared/search/search-api';
import type { SearchSuggestion } from '#shared/search/search-results';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { SuggestionList } from '../../shared/suggestions/suggestion-list';
import { SuggestionsInput } from '../../shared/suggestions/suggestions-input';
import { SearchState } from './search-state';
import { searchTexts } from './search-texts';

const TYPING_PAUSE_MS = 120;
/** Few enough to leave the first result in sight. */
const MAX_SUGGESTIONS = 5;
const KIND_ICONS = { city: businessOutline, metro: subwayOutline, street: locationOutline };

/** Words search as they are typed; a picked suggestion turns them into a place. */
@Component({
  selector: 'kv-search-box',
  templateUrl: './search-box.html',
  styleUrl: './search-box.scss',
  imports: [IonIcon, SuggestionList, SuggestionsInput],
})
export class SearchBox {
  private readonly api = inject(Api);
  private readonly state = inject(SearchState);
  private readonly language = injectLanguage();
  private readonly box = viewChild.required<ElementRef<HTMLInputElement>>('box');
  private readonly keystrokes = new Subject<void>();
  private readonly words = computed(() => this.state.filter().q ?? '');
  private readonly city = computed(() => this.state.filter().city);

  protected readonly t = injectTexts(searchTexts);
  protected readonly icons = { search, closeCircle };
  protected readonly typed = signal('');
  protected readonly isFocused = signal(false);

  private readonly found = injectRead(
    () =>
      this.isFocused() ? this.api.call(searchApi.suggestions, { query: { q: this.words(), city: this.city() } }) : null,
    { keepPrevious: true, rereads: false },
  );

  protected readonly suggestions = computed(() =>
    (this.found.value()?.items ?? []).slice(0, MAX_SUGGESTIONS).map(({ kind, name, city, count, filter }) => ({
      label: name,
      detail: { city: '', metro: `${this.t().metro}, ${city}`, street: city }[kind],
      note: formatNumber(count, this.language()),
      icon: KIND_ICONS[kind],
      filter,
    })),
  );

  constructor() {
    effect(() => {
      const words = this.words();
      if (words !== untracked(this.typed).trim()) this.typed.set(words);
    });
    this.keystrokes.pipe(debounceTime(TYPING_PAUSE_MS), takeUntilDestroyed()).subscribe(() => this.search());
  }

  protected type(text: string): void {
    this.typed.set(text);
    this.keystrokes.next();
  }

  protected finish(): void {
    this.search();
    this.box().nativeElement.blur();
  }

  protected goTo({ city, metroStation, street }: SearchSuggestion['filter']): void {
    this.typed.set('');
    this.state.change({ city, metroStation, street, q: undefined, bbox: undefined });
    this.box().nativeElement.blur();
  }

  private search(): void {
    if (this.typed().trim() !== this.words()) this.state.change({ q: this.typed().trim() });
  }
}
