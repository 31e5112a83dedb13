import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { catchError, EMPTY, map, of, Subject, switchMap, timer, type Observable } from 'rxjs';
import { withPlaces, type Place } from '#shared/search/places';
import { searchApi } from '#shared/search/search-api';
import type { SearchFilter } from '#shared/search/search-filter';
import { Api } from '../../../services/api/api';
import { sameSearch, SearchState } from '../search-state';
import { asTyped, isWordsOnly, withReading, type Reading } from './reading';
import { injectRecentSearches } from './recent-searches';

const TYPING_PAUSE_MS = 120;

interface Applied {
  reading: Reading;
  before: SearchFilter;
  after: SearchFilter;
}

/** What is typed in the search box. Plain words search as they are typed; a reading waits for Enter. */
@Injectable()
export class PhraseSearch {
  private readonly api = inject(Api);
  private readonly state = inject(SearchState);
  /** Each replaces the one before, and `null` only calls it off. */
  private readonly asked = new Subject<{ phrase: string; isFinal: boolean } | null>();
  private readonly words = computed(() => this.state.filter().q ?? '');
  private readonly last = signal<Applied | undefined>(undefined);
  /** The words that the box itself last put into the search. Any others came from outside, and replace its text. */
  private ownWords = '';

  readonly recent = injectRecentSearches();
  readonly typed = signal('');
  /** Of the text as it stood at the last pause, until it is applied. */
  readonly reading = signal<Reading | undefined>(undefined);
  /** A reading that has yet to become chips. */
  readonly offer = computed(() => {
    const reading = this.reading();
    return reading && !isWordsOnly(reading) ? reading : undefined;
  });
  /** The reading that gave the present search. */
  readonly applied = computed(() => {
    const last = this.last();
    return last && sameSearch(last.after, this.state.filter()) ? last : undefined;
  });

  constructor() {
    effect(() => {
      const words = this.words();
      if (words !== this.ownWords) untracked(() => this.rest(words));
    });
    this.asked
      .pipe(
        switchMap((asked) =>
          asked ? this.read(asked.phrase, asked.isFinal).pipe(map((reading) => ({ ...asked, reading }))) : EMPTY,
        ),
        takeUntilDestroyed(),
      )
      .subscribe(({ reading, isFinal }) => (isFinal ? this.apply(reading) : this.preview(reading)));
  }

  type(text: string): void {
    this.typed.set(text);
    this.last.set(undefined);
    this.asked.next({ phrase: text.trim(), isFinal: false });
  }

  finish(): void {
    this.asked.next({ phrase: this.typed().trim(), isFinal: true });
  }

  apply(reading: Reading): void {
    const before = this.state.filter();
    this.show(withReading(before, reading.filter));
    this.last.set({ reading, before, after: this.state.filter() });
    if (reading.phrase && !reading.isUnread) void this.recent.add(reading);
  }

  /** The way back from a mended phrase. */
  searchAsTyped(phrase: string, search = this.state.filter()): void {
    this.show({ ...search, q: phrase });
  }

  /** A suggested place stands for the words that were left over, or else for all of them. */
  goTo(place: Place): void {
    const { q, ...parts } = this.reading()?.filter ?? {};
    this.show(withPlaces(withReading(this.state.filter(), q ? parts : {}), [place]));
  }

  private read(phrase: string, isFinal: boolean): Observable<Reading> {
    const known = this.reading();
    if (known?.phrase === phrase && !known.isUnread) return of(known);
    const reply = this.api.call(searchApi.interpretation, { query: { q: phrase } }).pipe(
      map((interpretation) => ({ ...interpretation, phrase })),
      // The list says what failed, and may have these words' results stored.
      catchError(() => of({ ...asTyped(phrase), isUnread: true })),
    );
    return timer(isFinal ? 0 : TYPING_PAUSE_MS).pipe(switchMap(() => (phrase ? reply : of(asTyped('')))));
  }

  private preview(reading: Reading): void {
    this.reading.set(reading);
    this.ownWords = (isWordsOnly(reading) && reading.filter.q) || '';
    if (this.ownWords !== this.words()) this.state.change({ q: this.ownWords });
  }

  private show(search: SearchFilter): void {
    this.state.set(search);
    this.rest(this.words());
  }

  private rest(words: string): void {
    this.asked.next(null);
    this.ownWords = words;
    this.typed.set(words);
    this.reading.set(undefined);
  }
}
