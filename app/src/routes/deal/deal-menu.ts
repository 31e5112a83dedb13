import { Component, inject, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { ellipsisHorizontal } from 'ionicons/icons';
import type { Deal } from '#shared/deals/deal';
import { dealsApi } from '#shared/deals/deals-api';
import { Choices } from '../../services/overlays/choices';
import { Dialogs } from '../../services/overlays/dialogs';
import { injectTexts } from '../../shared/language/current-language';
import { DealRoom } from './deal-room';

const texts = {
  title: { en: 'Deal', ru: 'Сделка' },
  more: { en: 'More actions', ru: 'Другие действия' },
  dossier: { en: 'Download the dossier', ru: 'Скачать досье сделки' },
  report: { en: 'Report the other side', ru: 'Пожаловаться на другую сторону' },
  block: { en: 'Block new requests', ru: 'Запретить новые заявки' },
  unblock: { en: 'Allow requests again', ru: 'Снова разрешить заявки' },
  blockWarning: {
    en: 'The other side will not be able to ask about your listings or start deals on them. Deals already open go on.',
    ru: 'Другая сторона не сможет задавать вопросы и начинать сделки по вашим объявлениям. Открытые сделки продолжатся.',
  },
  blockNow: { en: 'Block', ru: 'Запретить' },
  blocked: { en: 'New requests are blocked', ru: 'Новые заявки запрещены' },
  unblocked: { en: 'Requests are allowed again', ru: 'Заявки снова разрешены' },
};

@Component({
  selector: 'kv-deal-menu',
  imports: [IonIcon],
  template: `
    <button type="button" class="icon-btn" [attr.aria-label]="t().more" (click)="choose()">
      <ion-icon aria-hidden="true" [icon]="icon" />
    </button>
  `,
})
export class DealMenu {
  readonly deal = input.required<Deal>();

  private readonly room = inject(DealRoom);
  private readonly choices = inject(Choices);
  private readonly dialogs = inject(Dialogs);

  protected readonly t = injectTexts(texts);
  protected readonly icon = ellipsisHorizontal;

  protected async choose(): Promise<void> {
    const { actions, hasBlocked } = this.deal();
    const { title, dossier, report, block, unblock } = this.t();
    const forSides = actions.includes('report') && { report, block: hasBlocked ? unblock : block };
    const choice = await this.choices.choose<string>(title, { dossier, ...forSides });
    if (choice === 'dossier') this.room.download('dossier');
    if (choice === 'report') this.room.sheets.next({ sheet: 'report' });
    if (choice === 'block') await (hasBlocked ? this.unblock() : this.block());
  }

  private async block(): Promise<void> {
    const { block, blockWarning, blockNow, blocked } = this.t();
    if (!(await this.dialogs.confirm({ title: block, message: blockWarning, confirm: blockNow, danger: true }))) return;
    await this.room.change((api) => api.call(dealsApi.block, { params: this.room.params() }), { done: blocked });
  }

  private async unblock(): Promise<void> {
    const done = this.t().unblocked;
    await this.room.change((api) => api.call(dealsApi.unblock, { params: this.room.params() }), { done });
  }
}
