import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { calendarOutline, chatbubblesOutline } from 'ionicons/icons';
import { conversationsApi } from '#shared/conversations/conversations-api';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { rereadOnThreadChange } from '../../services/deal-changes';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { EmptyState } from '../../shared/states/empty-state';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';
import { planningTexts } from '../../shared/thread/planning-texts';
import { ConversationRow } from './conversation-row';

const texts = {
  ...planningTexts,
  empty: { en: 'No conversations yet', ru: 'Переписки пока нет' },
  emptyHint: {
    en: 'Tap Ask on a listing. A question commits you to nothing.',
    ru: 'Нажмите «Спросить» в объявлении. Вопрос ни к чему не обязывает.',
  },
  search: { en: 'Find premises', ru: 'Найти помещение' },
};

@Component({
  selector: 'kv-conversations-page',
  imports: [ConversationRow, EmptyState, IonIcon, LoadMore, Page, ReadState, RouterLink],
  template: `
    <kv-page [heading]="t().conversations" back="/inbox" [refresh]="list.reload">
      <a slot="actions" class="icon-btn" routerLink="/agenda" [attr.aria-label]="t().agenda" [title]="t().agenda">
        <ion-icon aria-hidden="true" [icon]="icons.calendarOutline" />
      </a>
      <kv-read-state [read]="list" shape="rows" />
      @if (list.items().length) {
        <div class="card flush">
          @for (entry of list.items(); track entry.id) {
            <kv-conversation-row [entry]="entry" />
          }
        </div>
      } @else if (list.value()) {
        <kv-empty-state [icon]="icons.chatbubblesOutline" [heading]="t().empty" [text]="t().emptyHint">
          <a class="btn primary" routerLink="/search">{{ t().search }}</a>
        </kv-empty-state>
      }
      <kv-load-more [list]="list" />
    </kv-page>
  `,
})
export class ConversationsPage {
  private readonly api = inject(Api);

  protected readonly t = injectTexts(texts);
  protected readonly icons = { calendarOutline, chatbubblesOutline };
  protected readonly list = injectPagedRead((cursor) => this.api.call(conversationsApi.list, { query: { cursor } }), {
    cache: () => ({ key: 'conversations', scope: 'private' }),
  });

  constructor() {
    rereadOnThreadChange(this.list.reload);
  }
}
