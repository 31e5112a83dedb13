import { Component, effect, inject, model, untracked } from '@angular/core';
import { Router } from '@angular/router';
import type { Texts } from '#shared/language/language';
import { savedSearchesApi } from '#shared/saved-searches/saved-searches-api';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { injectPushOffer } from '../../services/push/push-offer';
import { Session } from '../../services/session/session';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { Sheet } from '../../shared/layout/sheet';
import { describeFilter } from '../../shared/search/describe-filter';
import { createSavedSearchForm, MAX_NAME_LENGTH, SavedSearchFields } from '../../shared/search/saved-search-fields';
import { SearchState } from './search-state';

const texts = {
  title: { en: 'Save this search', ru: 'Сохранить поиск' },
  save: { en: 'Save', ru: 'Сохранить' },
  saved: { en: 'Search saved', ru: 'Поиск сохранён' },
  mine: { en: 'My searches', ru: 'Мои поиски' },
} as const satisfies Texts;

@Component({
  selector: 'kv-save-search-sheet',
  template: `
    <kv-sheet [heading]="t().title" [(open)]="open">
      <kv-saved-search-fields [form]="form" />
      <button slot="bar" type="button" class="btn soft" (click)="openMine()">{{ t().mine }}</button>
      <button slot="bar" type="button" class="btn primary" [disabled]="saving.disabled()" (click)="save()">
        {{ t().save }}
      </button>
    </kv-sheet>
  `,
  imports: [Sheet, SavedSearchFields],
})
export class SaveSearchSheet {
  readonly open = model.required<boolean>();

  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly session = inject(Session);
  private readonly state = inject(SearchState);
  private readonly language = injectLanguage();
  private readonly offerPush = injectPushOffer('matches');
  protected readonly t = injectTexts(texts);
  protected readonly form = createSavedSearchForm();
  protected readonly saving = injectWrite();

  constructor() {
    effect(() => {
      if (this.open()) untracked(() => this.suggestName());
    });
  }

  protected async save(): Promise<void> {
    const settings = this.form.validate();
    if (!settings) return;
    const query = this.state.query();
    const needsPosition = query.maxDistanceKm !== undefined || query.sort === 'distance';
    const body = { ...settings, filter: needsPosition ? query : { ...query, lat: undefined, lon: undefined } };
    // The sheet would cover Sign-in.
    if (!this.session.user()) this.open.set(false);
    const options = { retry: () => this.save(), form: this.form, done: this.t().saved };
    if (!(await this.saving.run(() => this.api.call(savedSearchesApi.create, { body }), options))) return;
    this.open.set(false);
    if (settings.alerts !== 'off') this.offerPush();
  }

  protected openMine(): void {
    this.open.set(false);
    void this.router.navigateByUrl('/saved-searches');
  }

  private suggestName(): void {
    const name = describeFilter(this.state.query(), this.language()).slice(0, MAX_NAME_LENGTH);
    this.form.reset({ name, alerts: 'instant' });
  }
}
