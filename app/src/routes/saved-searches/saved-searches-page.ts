import { Component, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import {
  bookmarkOutline,
  createOutline,
  notificationsOffOutline,
  notificationsOutline,
  trashOutline,
} from 'ionicons/icons';
import { catchError, EMPTY } from 'rxjs';
import type { SavedSearch } from '#shared/saved-searches/saved-search';
import { savedSearchesApi } from '#shared/saved-searches/saved-searches-api';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { rereadOnChange } from '../../services/reread-on-change';
import { Dialogs } from '../../services/overlays/dialogs';
import { commonTexts } from '../../shared/language/common-texts';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { Sheet } from '../../shared/layout/sheet';
import { describeFilter } from '../../shared/search/describe-filter';
import { linkTo } from '../../shared/search/filter-url';
import { createSavedSearchForm, SavedSearchFields } from '../../shared/search/saved-search-fields';
import { EmptyState } from '../../shared/states/empty-state';
import { ReadState } from '../../shared/states/read-state';
import { savedSearchesTexts } from './saved-searches-texts';

@Component({
  selector: 'kv-saved-searches-page',
  templateUrl: './saved-searches-page.html',
  styleUrl: './saved-searches-page.scss',
  imports: [RouterLink, IonIcon, Page, Sheet, ReadState, EmptyState, SavedSearchFields],
})
export class SavedSearchesPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly language = injectLanguage();
  private editedId = '';
  protected readonly t = injectTexts(savedSearchesTexts);
  protected readonly common = injectTexts(commonTexts);
  protected readonly icons = {
    bookmarkOutline,
    createOutline,
    notificationsOffOutline,
    notificationsOutline,
    trashOutline,
  };
  protected readonly linkTo = linkTo;
  protected readonly form = createSavedSearchForm();
  protected readonly isEditing = signal(false);
  protected readonly writing = injectWrite();
  protected readonly searches = injectRead(() => this.api.call(savedSearchesApi.list, { query: {} }), {
    cache: () => ({ key: 'saved-searches', scope: 'private' }),
  });

  constructor() {
    rereadOnChange(['saved_search'], this.searches.reload);
  }

  protected describe({ filter }: SavedSearch): string {
    return describeFilter(filter, this.language());
  }

  /** If this fails the count only stays, which is not worth interrupting her for. */
  protected markSeen({ id, newCount }: SavedSearch): void {
    if (newCount > 0)
      this.api
        .call(savedSearchesApi.markSeen, { params: { id } })
        .pipe(catchError(() => EMPTY))
        .subscribe();
  }

  protected edit({ id, name, alerts }: SavedSearch): void {
    this.editedId = id;
    this.form.reset({ name, alerts });
    this.isEditing.set(true);
  }

  protected async save(): Promise<void> {
    const valid = this.form.validate();
    if (!valid) return;
    const request = { params: { id: this.editedId }, body: this.form.touchedOf(valid) };
    const options = { retry: () => this.save(), form: this.form };
    if (!(await this.writing.run(() => this.api.call(savedSearchesApi.change, request), options))) return;
    this.isEditing.set(false);
    await this.searches.reload();
  }

  protected async remove(search: SavedSearch): Promise<void> {
    const { id, name } = search;
    const question = { title: this.t().confirmDelete, message: name, confirm: this.common().delete, danger: true };
    if (!(await this.dialogs.confirm(question))) return;
    const options = { retry: () => this.remove(search) };
    if (await this.writing.run(() => this.api.call(savedSearchesApi.delete, { params: { id } }), options))
      await this.searches.reload();
  }
}
