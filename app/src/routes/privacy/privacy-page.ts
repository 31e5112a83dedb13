import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { User } from '#shared/accounts/user';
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
import { contactOf } from '../../utils/format-phone';
import { privacyTexts } from './privacy-texts';
import { SignInList } from './sign-in-list';

/** Leaving must not ask for Profile setup and consent first, as other writes do. */
const WITHOUT_PROFILE = { guest: true };

@Component({
  selector: 'kv-privacy-page',
  imports: [Page, RouterLink, SignInList, OperatorLinks],
  templateUrl: './privacy-page.html',
})
export class PrivacyPage {
  private readonly api = inject(Api);
  private readonly downloads = inject(Downloads);
  private readonly dialogs = inject(Dialogs);
  private readonly exit = inject(SignOut);

  protected readonly site = inject(Site).config;
  protected readonly t = injectTexts(privacyTexts);
  protected readonly session = inject(Session);
  protected readonly exporting = injectWrite();
  protected readonly deleting = injectWrite();

  protected async download(): Promise<void> {
    await this.exporting.run(() => this.downloads.download(privacyApi.export, {}), {
      ...WITHOUT_PROFILE,
      retry: () => this.download(),
    });
  }

  protected async deleteAccount(user: User): Promise<void> {
    const { deleteQuestion: title, deleteWarning, deleteForGood: confirm } = this.t();
    if (!(await this.dialogs.confirm({ title, message: deleteWarning(contactOf(user)), confirm, danger: true }))) return;
    const options = { ...WITHOUT_PROFILE, retry: () => this.deleteAccount(user) };
    if (await this.deleting.run(() => this.api.call(privacyApi.deleteMe), options))
      await this.exit.forgetDevice(this.t().deleted);
  }
}
