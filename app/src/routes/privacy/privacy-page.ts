import { Component, inject, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { tap } from 'rxjs';
import { accountsApi } from '#shared/accounts/accounts-api';
import type { User } from '#shared/accounts/user';
import { waysInOf, type SignInMethod } from '#shared/accounts/way-in';
import { privacyApi } from '#shared/privacy/privacy-api';
import { Api } from '../../services/api/api';
import { Downloads } from '../../services/api/downloads';
import { injectWrite } from '../../services/api/write';
import { Dialogs } from '../../services/overlays/dialogs';
import { Session } from '../../services/session/session';
import { SignOut } from '../../services/account/sign-out';
import { Site } from '../../services/site';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { OperatorLinks } from '../../shared/layout/operator-links';
import { contactOf, formatPhone } from '../../utils/format-phone';
import { privacyTexts } from './privacy-texts';
import { ProofSheet } from './proof-sheet';
import { SignInList } from './sign-in-list';
import { WaysInList } from './ways-in-list';

/** Leaving must not ask for Profile setup and consent first, as other writes do. */
const WITHOUT_PROFILE = { guest: true };

@Component({
  selector: 'kv-privacy-page',
  imports: [Page, RouterLink, SignInList, WaysInList, ProofSheet, OperatorLinks],
  templateUrl: './privacy-page.html',
})
export class PrivacyPage {
  private readonly api = inject(Api);
  private readonly downloads = inject(Downloads);
  private readonly dialogs = inject(Dialogs);
  private readonly exit = inject(SignOut);
  private readonly confirming = viewChild.required<ProofSheet>('confirming');
  private readonly proving = viewChild.required<ProofSheet>('proving');
  private readonly signIns = viewChild(SignInList);

  protected readonly site = inject(Site).config;
  protected readonly t = injectTexts(privacyTexts);
  protected readonly session = inject(Session);
  protected readonly checking = injectWrite();
  protected readonly exporting = injectWrite();
  protected readonly deleting = injectWrite();

  protected async setWayIn(user: User, method: SignInMethod): Promise<void> {
    if (!(await this.isConfirmed(() => this.setWayIn(user, method)))) return;
    const t = this.t();
    const present = method === 'email' ? user.email : user.provedPhone;
    const isSet = await this.proving().ask({
      heading: t[method],
      why: present ? t.whyChange : t.whyAdd,
      typed: { method, initial: method === 'phone' && !present ? formatPhone(user.phone) : '' },
      done: t.wayInSet,
      ...(present &&
        waysInOf(user).length > 1 && {
          instead: { label: t.removeWayIn, run: () => this.removeWayIn(method, present) },
        }),
      use: (body) =>
        this.api.call(accountsApi.setWayIn, { body }).pipe(tap((changed) => this.session.setUser(changed))),
    });
    if (isSet) await this.signIns()?.signIns.reload();
  }

  protected async download(): Promise<void> {
    if (!(await this.isConfirmed(() => this.download()))) return;
    await this.exporting.run(() => this.downloads.download(privacyApi.export, {}), {
      ...WITHOUT_PROFILE,
      retry: () => this.download(),
    });
  }

  protected async deleteAccount(user: User): Promise<void> {
    const { deleteQuestion: title, deleteWarning, deleteForGood: confirm } = this.t();
    if (!(await this.dialogs.confirm({ title, message: deleteWarning(contactOf(user)), confirm, danger: true })))
      return;
    if (!(await this.isConfirmed(() => this.deleteAccount(user)))) return;
    const options = { ...WITHOUT_PROFILE, retry: () => this.deleteAccount(user) };
    if (await this.deleting.run(() => this.api.call(privacyApi.deleteMe), options))
      await this.exit.forgetDevice(this.t().deleted);
  }

  private async removeWayIn(method: SignInMethod, identifier: string): Promise<void> {
    const { removeQuestion: title, removeWarning, remove: confirm, wayInRemoved: done } = this.t();
    const message = removeWarning(formatPhone(identifier));
    if (!(await this.dialogs.confirm({ title, message, confirm, danger: true }))) return;
    const retry = (): Promise<void> => this.removeWayIn(method, identifier);
    if (!(await this.isConfirmed(retry))) return;
    const request = this.api.call(accountsApi.removeWayIn, { params: { method } });
    const changed = await this.checking.run(() => request, { retry, done });
    if (!changed) return;
    this.session.setUser(changed);
    await this.signIns()?.signIns.reload();
  }

  /** Asks for a code unless the sign-in is fresh. */
  private async isConfirmed(retry: () => unknown): Promise<boolean> {
    const me = await this.checking.run(() => this.api.call(accountsApi.me), { ...WITHOUT_PROFILE, retry });
    if (!me || me.isFresh) return Boolean(me);
    const { confirmHeading: heading, whyConfirm: why } = this.t();
    return this.confirming().ask({
      heading,
      why,
      known: waysInOf(me),
      use: (body) => this.api.call(accountsApi.confirm, { body }),
    });
  }
}
