import { Component, computed, inject, signal } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronForward, folderOpenOutline } from 'ionicons/icons';
import { waysInOf } from '#shared/accounts/way-in';
import type { ShortlistInvitation } from '#shared/shortlists/shortlist';
import { shortlistsApi } from '#shared/shortlists/shortlists-api';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { rereadOnChange } from '../../services/reread-on-change';
import { Session } from '../../services/session/session';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { Sheet } from '../../shared/layout/sheet';
import { Photo } from '../../shared/photos/photo';
import { NameForm } from '../../shared/shortlists/name-form';
import { shortlistTexts } from '../../shared/shortlists/shortlist-texts';
import { EmptyState } from '../../shared/states/empty-state';
import { ReadState } from '../../shared/states/read-state';
import { formatPhone } from '../../utils/format-phone';

@Component({
  selector: 'kv-shortlists-page',
  imports: [RouterLink, IonIcon, Page, Sheet, Photo, NameForm, EmptyState, ReadState],
  templateUrl: './shortlists-page.html',
  styles: `
    kv-photo {
      flex: none;
      width: 56px;
      height: 56px;
      border-radius: var(--kv-radius-control);
    }

    .hint {
      text-align: center;
    }
  `,
})
export class ShortlistsPage {
  private readonly api = inject(Api);
  private readonly router = inject(Router);

  protected readonly user = inject(Session).user;
  protected readonly waysIn = computed(() => waysInOf(this.user()).map(formatPhone).join(', '));
  protected readonly t = injectTexts(shortlistTexts);
  protected readonly screens = screens;
  protected readonly icons = { chevronForward, folderOpenOutline };
  protected readonly isNaming = signal(false);
  protected readonly write = injectWrite();
  protected readonly read = injectRead(() => this.api.call(shortlistsApi.list, { query: {} }), {
    cache: () => ({ key: 'shortlists', scope: 'private' }),
  });

  constructor() {
    rereadOnChange(['shortlist'], this.read.reload);
  }

  protected async create(name: string, form: NameForm): Promise<void> {
    const made = await this.write.run(() => this.api.call(shortlistsApi.create, { body: { name } }), {
      retry: () => form.send(),
    });
    if (made) await this.router.navigateByUrl(screens.shortlist(made.id));
  }

  protected async join(invitation: ShortlistInvitation): Promise<void> {
    const params = { id: invitation.shortlistId };
    const joined = await this.write.run(() => this.api.call(shortlistsApi.join, { params }), {
      retry: () => this.join(invitation),
    });
    await (joined ? this.router.navigateByUrl(screens.shortlist(joined.id)) : this.read.reload());
  }

  protected async decline(invitation: ShortlistInvitation): Promise<void> {
    const params = { id: invitation.shortlistId, invitationId: invitation.id };
    await this.write.run(() => this.api.call(shortlistsApi.dropInvitation, { params }), {
      retry: () => this.decline(invitation),
    });
    await this.read.reload();
  }
}
