import { Component, computed, inject, input, output, signal } from '@angular/core';
import { locationOutline } from 'ionicons/icons';
import { catchError, firstValueFrom, of, switchMap, timer } from 'rxjs';
import type { AddressSuggestion, Place } from '#shared/places/place';
import { placesApi } from '#shared/places/places-api';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { FieldProblem } from '../../../shared/forms/field-problem';
import { LabelledField } from '../../../shared/forms/labelled-field';
import { injectTexts } from '../../../shared/language/current-language';
import { SuggestionList } from '../../../shared/suggestions/suggestion-list';
import { SuggestionsInput } from '../../../shared/suggestions/suggestions-input';
import { addressTexts } from './address-texts';

/** Providers charge for each request. */
export const TYPING_PAUSE_MS = 300;
const SHORTEST_QUERY = 2;

/** A line for an address, with suggestions. A picked one counts only once the server has confirmed it. */
@Component({
  selector: 'kv-address-field',
  templateUrl: './address-field.html',
  styles: '.anchor { position: relative; }',
  imports: [FieldProblem, SuggestionList, SuggestionsInput],
})
export class AddressField extends LabelledField<string> {
  readonly hasPoint = input.required<boolean>();
  readonly picked = output();
  readonly found = output<Place>();

  private readonly api = inject(Api);
  private readonly typed = signal('');
  private readonly wasRefused = signal(false);
  protected readonly t = injectTexts(addressTexts);

  private readonly suggested = injectRead(
    () => {
      const q = this.typed();
      if (q.length < SHORTEST_QUERY) return null;
      return timer(TYPING_PAUSE_MS).pipe(switchMap(() => this.api.call(placesApi.suggest, { query: { q } })));
    },
    { keepPrevious: true, rereads: false },
  );

  protected readonly suggestions = computed(() =>
    (this.suggested.value()?.items ?? []).map((item) => ({
      ...item,
      detail: item.isApproximate ? this.t().streetOnly : item.detail,
      icon: locationOutline,
    })),
  );

  protected readonly isNotFound = computed(() => {
    if (this.wasRefused()) return true;
    if (this.suggested.loading() || this.typed().length < SHORTEST_QUERY || this.suggestions().length > 0) return false;
    // Our own data lacks most streets, so once there is a point any street is welcome.
    return !this.hasPoint() || !['towns', 'osm'].includes(this.suggested.value()?.source ?? 'towns');
  });

  protected enter(text: string): void {
    this.field().set(text);
    this.typed.set(text.trim());
    this.wasRefused.set(false);
  }

  protected async pick({ ref }: AddressSuggestion): Promise<void> {
    const textBefore = this.field().value();
    this.typed.set('');
    this.picked.emit();
    const place = await firstValueFrom(
      this.api.call(placesApi.confirm, { body: { ref } }).pipe(catchError(() => of(undefined))),
    );
    if (this.field().value() !== textBefore) return;
    if (place) this.found.emit(place);
    else this.wasRefused.set(true);
  }
}
