import { Component, inject, signal } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { NavController } from '@ionic/angular/nav-controller';
import { ellipsisVertical, folderOpenOutline, peopleOutline, shareOutline } from 'ionicons/icons';
import type { Observable } from 'rxjs';
import type { Shortlist } from '#shared/shortlists/shortlist';
import { shortlistsApi } from '#shared/shortlists/shortlists-api';
import { screens } from '#shared/site/screens';
import { Api } from '../../../services/api/api';
import { Downloads } from '../../../services/api/downloads';
import { injectWrite } from '../../../services/api/write';
import { Choices } from '../../../services/overlays/choices';
import { Dialogs } from '../../../services/overlays/dialogs';
import { Session } from '../../../services/session/session';
import { injectTexts } from '../../../shared/language/current-language';
import { Page } from '../../../shared/layout/page';
import { Sheet } from '../../../shared/layout/sheet';
import { NameForm } from '../../../shared/shortlists/name-form';
import { shortlistTexts } from '../../../shared/shortlists/shortlist-texts';
import { EmptyState } from '../../../shared/states/empty-state';
import { ReadState } from '../../../shared/states/read-state';
import { injectFrameLater } from '../../../utils/frame-later';
import { ShortlistView } from '../views/shortlist-view';
import { ViewSwitch, type View } from '../views/view-switch';
import { ItemSheet } from './item-sheet';
import { ItemTools } from './item-tools';
import { LinkSheet } from './link-sheet';
import { MembersSheet } from './members-sheet';
import { OpenShortlist } from './open-shortlist';

@Component({
  selector: 'kv-shortlist-page',
  imports: [
    RouterLink,
    IonIcon,
    Page,
    Sheet,
    NameForm,
    EmptyState,
    ReadState,
    ShortlistView,
    ViewSwitch,
    ItemSheet,
    ItemTools,
    LinkSheet,
    MembersSheet,
  ],
  providers: [OpenShortlist],
  templateUrl: './shortlist-page.html',
  styles: '.tools { display: flex; } .gone { grid-template-rows: auto auto 1fr; border: 1px dashed var(--kv-edge); }',
})
export class ShortlistPage {
  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly nav = inject(NavController);
  private readonly choices = inject(Choices);
  private readonly dialogs = inject(Dialogs);
  private readonly downloads = inject(Downloads);
  private readonly session = inject(Session);
  private readonly write = injectWrite();
  protected readonly list = inject(OpenShortlist);

  protected readonly t = injectTexts(shortlistTexts);
  protected readonly screens = screens;
  protected readonly icons = { ellipsisVertical, folderOpenOutline, peopleOutline, shareOutline };
  protected readonly view = signal<View>('cards');
  protected readonly drawnView = injectFrameLater(this.view);
  protected readonly opened = signal<string | undefined>(undefined);
  protected readonly showsMembers = signal(false);
  protected readonly showsLink = signal(false);
  protected readonly isRenaming = signal(false);

  protected async showMore(shortlist: Shortlist): Promise<void> {
    const t = this.t();
    const choice = await this.choices.choose<string>(shortlist.name, {
      ...(shortlist.items.length > 0 && { excel: t.excel, print: t.toPresentation }),
      ...(shortlist.isAuthor ? { rename: t.rename, quit: t.deleteList } : { quit: t.leave }),
    });
    if (choice === 'excel') await this.export();
    if (choice === 'print') await this.router.navigateByUrl(`${screens.shortlist(shortlist.id)}/print`);
    if (choice === 'rename') this.isRenaming.set(true);
    if (choice === 'quit') await this.quit(shortlist);
  }

  protected async rename(name: string, form: NameForm): Promise<void> {
    const request = { params: { id: this.list.id }, body: { name } };
    if (await this.list.send(() => this.api.call(shortlistsApi.rename, request), { retry: () => form.send() })) {
      this.isRenaming.set(false);
    }
  }

  private async export(): Promise<void> {
    const params = { id: this.list.id };
    await this.write.run(() => this.downloads.download(shortlistsApi.workbook, { params }), {
      retry: () => this.export(),
    });
  }

  /** The author deletes the list, and anybody else leaves it. */
  private async quit(shortlist: Shortlist): Promise<void> {
    const [{ id, isAuthor }, t] = [shortlist, this.t()];
    const question = isAuthor
      ? { title: t.askDelete, message: t.deleteText, confirm: t.delete }
      : { title: t.askLeave, message: t.leaveText, confirm: t.leave };
    if (!(await this.dialogs.confirm({ ...question, danger: true }))) return;
    const send = (): Observable<unknown> =>
      isAuthor
        ? this.api.call(shortlistsApi.delete, { params: { id } })
        : this.api.call(shortlistsApi.removeMember, { params: { id, userId: this.session.userId() ?? '' } });
    if (await this.write.run(send, { retry: () => this.quit(shortlist) })) {
      await this.nav.navigateBack(screens.shortlists, { replaceUrl: true });
    }
  }
}
