import { Component, inject, signal } from '@angular/core';
import { peopleOutline } from 'ionicons/icons';
import { asEmailOrPhone } from '#shared/accounts/way-in';
import { AccountsQuery, deskApi } from '#shared/desk/desk-api';
import { Api } from '../../../services/api/api';
import { injectPagedRead } from '../../../services/api/paged-read';
import { rereadOnChange } from '../../../services/reread-on-change';
import { DeskCounts } from '../../../services/desk/desk-counts';
import { createForm } from '../../../shared/forms/form';
import { TextField } from '../../../shared/forms/text-field';
import { injectTexts } from '../../../shared/language/current-language';
import { CuratorPage } from '../../../shared/layout/curator-page';
import { EmptyState } from '../../../shared/states/empty-state';
import { LoadMore } from '../../../shared/states/load-more';
import { ReadState } from '../../../shared/states/read-state';
import { AccountRow } from './account-row';
import { AccountSheet } from './account-sheet';
import { accountTexts } from './account-texts';

@Component({
  selector: 'kv-accounts-page',
  templateUrl: './accounts-page.html',
  imports: [CuratorPage, TextField, ReadState, EmptyState, LoadMore, AccountRow, AccountSheet],
})
export class AccountsPage {
  private readonly api = inject(Api);

  protected readonly t = injectTexts(accountTexts);
  protected readonly icon = peopleOutline;
  protected readonly counts = inject(DeskCounts).value;
  protected readonly form = createForm(AccountsQuery.pick({ email: true }).required(), { email: '' });
  protected readonly sought = signal('');
  protected readonly openAccountId = signal<string | undefined>(undefined);
  protected readonly accounts = injectPagedRead((cursor) =>
    this.api.call(deskApi.accounts, { query: { ...asEmailOrPhone(this.sought()), cursor } }),
  );

  constructor() {
    rereadOnChange(['listing'], this.accounts.reload);
  }

  protected find(submission: Event): void {
    submission.preventDefault();
    const valid = this.form.validate();
    if (valid) this.sought.set(valid.email);
  }
}
