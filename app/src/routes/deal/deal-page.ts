import { Component, computed, effect, inject, input, viewChild } from '@angular/core';
import { Router } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chatbubbleOutline } from 'ionicons/icons';
import { dealArea } from '#shared/deals/deal-part';
import { kindNames } from '#shared/deals/deal-texts';
import { formatArea } from '#shared/language/numbers';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { injectIsWide } from '../../shared/layout/viewport';
import { ReadState } from '../../shared/states/read-state';
import { afterPaint } from '../../utils/after-paint';
import { DealMenu } from './deal-menu';
import { DealRoom } from './deal-room';
import { DealStepper } from './deal-stepper';
import { DocumentSheet } from './documents/document-sheet';
import { MoveCards } from './moves/move-cards';
import { DealAlerts } from './overview/deal-alerts';
import { PeopleCard } from './overview/people-card';
import { TermsCard } from './overview/terms-card';
import { AppointmentSheet } from './sheets/appointment-sheet';
import { OfferSheet } from './sheets/offer-sheet';
import { ReportSheet } from './sheets/report-sheet';
import { Composer } from './thread/composer';
import { MessageDraft } from './thread/message-draft';
import { Thread } from './thread/thread';

const texts = {
  deal: { en: 'Deal', ru: 'Сделка' },
  toMessages: {
    en: (unread: number) => `Go to the messages${unread ? `, ${unread} unread` : ''}`,
    ru: (unread: number) => `К сообщениям${unread ? `, непрочитанных: ${unread}` : ''}`,
  },
};

@Component({
  selector: 'kv-deal-page',
  imports: [
    AppointmentSheet,
    Composer,
    DealAlerts,
    DealMenu,
    DealStepper,
    DocumentSheet,
    IonIcon,
    MoveCards,
    OfferSheet,
    Page,
    PeopleCard,
    ReadState,
    ReportSheet,
    TermsCard,
    Thread,
  ],
  providers: [DealRoom, MessageDraft],
  templateUrl: './deal-page.html',
  styleUrl: './deal-page.scss',
})
export class DealPage {
  readonly id = input.required<string>();
  /** A price with which to open the offer sheet. */
  readonly offer = input<string>();
  /** `messages` opens the room at the first unread one. */
  readonly show = input<string>();

  private readonly router = inject(Router);
  private readonly language = injectLanguage();
  private readonly offerSheet = viewChild(OfferSheet);

  protected readonly room = inject(DealRoom);
  protected readonly thread = viewChild(Thread);
  protected readonly t = injectTexts(texts);
  protected readonly isWide = injectIsWide();
  protected readonly chatIcon = chatbubbleOutline;
  protected readonly heading = computed(() => {
    const [deal, language] = [this.room.deal.value(), this.language()];
    if (!deal) return this.t().deal;
    return `${kindNames[deal.kind][language]} · ${formatArea(dealArea(deal), language)}`;
  });
  protected readonly back = computed(() => (this.room.deal.value()?.party === 'curator' ? '/curator/deals' : '/deals'));
  protected readonly canWrite = computed(() =>
    this.room.deal.value()?.actions.some((action) => action === 'message' || action === 'note'),
  );
  private readonly canOffer = computed(() => this.room.deal.value()?.actions.includes('offer'));
  private readonly isRead = computed(() =>
    [this.room.deal, this.room.thread].every((read) => read.value() && !read.savedAt()),
  );

  constructor() {
    effect(() => this.room.id.set(this.id()));
    effect(() => {
      const price = Number(this.offer());
      if (!(price > 0) || !this.offerSheet() || !this.canOffer()) return;
      this.obeyLink(() => this.room.sheets.next({ sheet: 'offer', price }));
    });
    effect(() => {
      const thread = this.thread();
      if (this.show() === 'messages' && thread && this.isRead()) this.obeyLink(() => thread.showFirstUnread());
    });
  }

  private obeyLink(deed: () => void): void {
    void afterPaint().then(() => {
      deed();
      // Or a reload would do it again.
      void this.router.navigate([], { queryParams: {}, replaceUrl: true });
    });
  }
}
