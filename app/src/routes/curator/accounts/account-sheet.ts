import { Component, inject, model, output } from '@angular/core';
import type { Observable } from 'rxjs';
import { SUSPENSION_REASON, type Account, type AccountMeasure } from '#shared/desk/account';
import { deskApi } from '#shared/desk/desk-api';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectWrite, type WriteOptions } from '../../../services/api/write';
import { rereadOnChange } from '../../../services/reread-on-change';
import { Dialogs } from '../../../services/overlays/dialogs';
import { injectTexts } from '../../../shared/language/current-language';
import { DatePipe } from '../../../shared/language/pipes';
import { Sheet } from '../../../shared/layout/sheet';
import { ReadState } from '../../../shared/states/read-state';
import { contactOf, formatPhone } from '../../../utils/format-phone';
import { accountTexts } from './account-texts';

/** An account and the measures that a curator can take. It is open while it has an id. */
@Component({
  selector: 'kv-account-sheet',
  templateUrl: './account-sheet.html',
  styles: `
    .row {
      align-items: center;
      min-height: 44px;
    }
    a {
      overflow-wrap: anywhere;
      padding-block: 12px;
    }
  `,
  imports: [Sheet, ReadState, DatePipe],
})
export class AccountSheet {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  readonly accountId = model<string>();
  readonly changed = output();

  protected readonly t = injectTexts(accountTexts);
  protected readonly formatPhone = formatPhone;
  protected readonly writing = injectWrite();
  protected readonly account = injectRead(() => {
    const id = this.accountId();
    return id ? this.api.call(deskApi.account, { params: { id } }) : null;
  });

  constructor() {
    rereadOnChange(['listing'], this.account.reload);
  }

  protected nameOf(action: AccountMeasure['action']): string {
    return this.t()[`did_${action}`];
  }

  protected async suspend(account: Account): Promise<void> {
    const { id } = account;
    const { suspendTitle: title, suspendMessage, reason: label, suspend: confirm } = this.t();
    const message = `${contactOf(account)}\n${suspendMessage}`;
    const question = { subject: `suspend ${id}`, title, message, label, confirm, danger: true, ...SUSPENSION_REASON };
    await this.dialogs.withReason(question, (reason, options) =>
      this.take('suspend', () => this.api.call(deskApi.suspend, { params: { id }, body: { reason } }), options),
    );
  }

  protected async restore(id: string): Promise<void> {
    await this.take('restore', () => this.api.call(deskApi.restore, { params: { id } }), {
      retry: () => this.restore(id),
    });
  }

  protected async endSignIns(account: Account): Promise<void> {
    const { id } = account;
    const { endSignInsTitle: title, endSignIns: confirm } = this.t();
    if (!(await this.dialogs.confirm({ title, message: contactOf(account), confirm }))) return;
    await this.take('end_sign_ins', () => this.api.call(deskApi.endSignIns, { params: { id } }), {
      retry: () => this.endSignIns(account),
    });
  }

  private async take(
    action: AccountMeasure['action'],
    request: () => Observable<Account>,
    options: WriteOptions,
  ): Promise<Account | undefined> {
    const account = await this.writing.run(request, { ...options, done: this.nameOf(action) });
    if (account) this.account.set(account);
    else await this.account.reload();
    this.changed.emit();
    return account;
  }
}
