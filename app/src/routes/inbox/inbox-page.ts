import { Component, computed, inject } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { Router, RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import {
  briefcaseOutline,
  businessOutline,
  calendarOutline,
  chatbubbleOutline,
  checkmarkDoneOutline,
  documentTextOutline,
  folderOpenOutline,
  heartOutline,
  keyOutline,
  notificationsOutline,
  peopleOutline,
  pricetagOutline,
  searchOutline,
  settingsOutline,
  shieldOutline,
} from 'ionicons/icons';
import { catchError, EMPTY } from 'rxjs';
import type { Notification } from '#shared/notifications/notification';
import { notificationKinds, type NotificationTopic } from '#shared/notifications/notification-kinds';
import { headlineOf, linesOf, screenOf } from '#shared/notifications/notification-wording';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { injectWrite } from '../../services/api/write';
import { Session } from '../../services/session/session';
import { UnreadCount } from '../../services/unread-count';
import { meetingTime } from '../../shared/deals/meeting-time';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { AgoPipe } from '../../shared/language/pipes';
import { Page } from '../../shared/layout/page';
import { EmptyState } from '../../shared/states/empty-state';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';
import { SignInInvite } from '../../shared/states/sign-in-invite';
import { inboxTexts } from './inbox-texts';

const TOPIC_ICONS: Record<NotificationTopic, string> = {
  listings: businessOutline,
  deals: briefcaseOutline,
  messages: chatbubbleOutline,
  offers: pricetagOutline,
  documents: documentTextOutline,
  meetings: calendarOutline,
  company: peopleOutline,
  shortlists: folderOpenOutline,
  leases: keyOutline,
  alerts: searchOutline,
  security: shieldOutline,
};

@Component({
  selector: 'kv-inbox-page',
  imports: [AgoPipe, EmptyState, IonIcon, LoadMore, Page, ReadState, RouterLink, SignInInvite],
  templateUrl: './inbox-page.html',
  styleUrl: './inbox-page.scss',
})
export class InboxPage {
  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly language = injectLanguage();
  protected readonly session = inject(Session);
  protected readonly unread = inject(UnreadCount);
  protected readonly t = injectTexts(inboxTexts);
  protected readonly icons = { checkmarkDoneOutline, notificationsOutline, settingsOutline };
  protected readonly reading = injectWrite();

  protected readonly inbox = injectPagedRead(
    (cursor) => (this.session.userId() ? this.api.call(notificationsApi.list, { query: { cursor } }) : null),
    { cache: () => ({ key: 'inbox', scope: 'private' }) },
  );
  protected readonly rows = computed(() =>
    this.inbox.items().map((notification) => ({
      ...notification,
      icon: notification.kind.startsWith('favourite')
        ? heartOutline
        : TOPIC_ICONS[notificationKinds[notification.kind].topic],
      headline: headlineOf(notification, this.language()),
      lines: linesOf(notification, this.language(), (time) =>
        meetingTime(time, this.language(), notification.timeZone),
      ),
      screen: this.router.parseUrl(screenOf(notification)),
    })),
  );

  constructor() {
    this.unread.changed.pipe(takeUntilDestroyed()).subscribe(() => void this.inbox.reload());
  }

  /** The tap goes on to its screen whether or not this arrives. */
  protected markRead({ id, isRead }: Notification): void {
    if (isRead) return;
    this.api
      .call(notificationsApi.read, { params: { id } })
      .pipe(catchError(() => EMPTY))
      .subscribe(() => this.unread.recount.next());
  }

  protected async markAllRead(): Promise<void> {
    if (!(await this.reading.run(() => this.api.call(notificationsApi.readAll), { retry: () => this.markAllRead() })))
      return;
    this.unread.value.set(0);
    this.inbox.update((items) => items.map((item) => ({ ...item, isRead: true })));
  }
}
