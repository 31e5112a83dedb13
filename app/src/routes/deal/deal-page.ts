import { Component, computed, effect, inject, input, signal, viewChild } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { Router } from '@angular/router';
import { dealArea } from '#shared/deals/deal-part';
import { kindNames } from '#shared/deals/deal-texts';
import { dealsApi } from '#shared/deals/deals-api';
import { formatArea } from '#shared/language/numbers';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { injectIsWide } from '../../shared/layout/viewport';
import { ReadState } from '../../shared/states/read-state';
import { Composer } from '../../shared/thread/composer';
import { ReportSheet, type SubmitReport } from '../../shared/thread/report-sheet';
import { Thread } from '../../shared/thread/thread';
import { afterPaint } from '../../utils/after-paint';
import { CancelButton } from './cancel-button';
import { ContractCard } from './contract/contract-card';
import { DealMenu } from './deal-menu';
import { DealRoom } from './deal-room';
import { DealStepper } from './deal-stepper';
import { DocumentSheet } from './documents/document-sheet';
import { MoveCards } from './moves/move-cards';
import { DealAlerts } from './overview/deal-alerts';
import { LeaseLink } from './overview/lease-link';
import { PeopleCard } from './overview/people-card';
import { TermsCard } from './overview/terms-card';
import { AppointmentSheet } from './sheets/appointment-sheet';
import { OfferSheet } from './sheets/offer-sheet';
import { injectSheetOpening } from './sheets/sheet-opening';

const texts = {
  deal: { en: 'Deal', ru: 'Сделка' },
  chat: { en: 'Conversation', ru: 'Переписка' },
  hasWarning: { en: 'has a warning', ru: 'есть предупреждение' },
  details: { en: 'Terms and documents', ru: 'Условия и документы' },
};

@Component({
  selector: 'kv-deal-page',
  imports: [
    AppointmentSheet,
    CancelButton,
    Composer,
    ContractCard,
    DealAlerts,
    DealMenu,
    DealStepper,
    DocumentSheet,
    LeaseLink,
    MoveCards,
    OfferSheet,
    Page,
    PeopleCard,
    ReadState,
    ReportSheet,
    TermsCard,
    Thread,
  ],
  providers: [DealRoom],
  templateUrl: './deal-page.html',
  styleUrl: './deal-page.scss',
})
export class DealPage {
  readonly id = input.required<string>();
  /** A price with which to open the offer sheet. */
  readonly offer = input<string>();

  private readonly router = inject(Router);
  private readonly language = injectLanguage();
  private readonly offerSheet = viewChild(OfferSheet);
  private readonly contractCard = viewChild(ContractCard);

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(texts);
  protected readonly isWide = injectIsWide();
  /** A phone shows one at a time. */
  protected readonly pane = signal<'chat' | 'details'>('chat');
  protected readonly isReporting = injectSheetOpening('report');
  protected readonly heading = computed(() => {
    const [deal, language] = [this.room.deal.value(), this.language()];
    if (!deal) return this.t().deal;
    return `${kindNames[deal.kind][language]} · ${formatArea(dealArea(deal), language)}`;
  });
  protected readonly back = computed(() => (this.room.deal.value()?.party === 'curator' ? '/curator/deals' : '/deals'));
  protected readonly writes = computed(() => {
    const actions = this.room.deal.value()?.actions ?? [];
    const writes = { message: actions.includes('message'), note: actions.includes('note') };
    return writes.message || writes.note ? writes : undefined;
  });
  protected readonly hasWarning = computed(() => {
    const deal = this.room.deal.value();
    if (!deal) return false;
    if (this.contractCard()?.staleness()) return true;
    const { termsChangedAt, isReserved, isReservedByAnother, exceedsRest, listingChanges } = deal;
    return [termsChangedAt && isReserved, isReservedByAnother, exceedsRest, ...Object.keys(listingChanges)].some(
      Boolean,
    );
  });
  private readonly canOffer = computed(() => this.room.deal.value()?.actions.includes('offer'));

  constructor() {
    effect(() => this.room.id.set(this.id()));
    effect(() => {
      const price = Number(this.offer());
      if (!(price > 0) || !this.offerSheet() || !this.canOffer()) return;
      this.obeyLink(() => this.room.sheets.next({ sheet: 'offer', price }));
    });
    this.room.proposed.pipe(takeUntilDestroyed()).subscribe(() => this.pane.set('chat'));
  }

  protected readonly report: SubmitReport = (body, options) =>
    this.room.change((api) => api.call(dealsApi.report, { params: this.room.params(), body }), options);

  private obeyLink(deed: () => void): void {
    void afterPaint().then(() => {
      deed();
      // Or a reload would do it again.
      void this.router.navigate([], { queryParams: {}, replaceUrl: true });
    });
  }
}
