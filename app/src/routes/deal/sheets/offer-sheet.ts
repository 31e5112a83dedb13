import { Component, computed, effect, inject, input, untracked } from '@angular/core';
import type { Deal } from '#shared/deals/deal';
import { spaceNow, termsForArea } from '#shared/deals/deal-part';
import { dealsApi } from '#shared/deals/deals-api';
import { termsIn, type Terms } from '#shared/deals/offer';
import { formatTerm, formatTerms } from '#shared/deals/terms-texts';
import type { Text } from '#shared/language/language';
import { isDivisible } from '#shared/listings/parts';
import { OfferFields, offerTexts } from '../../../shared/deals/offer-fields';
import { createOfferForm } from '../../../shared/deals/offer-form';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { Sheet } from '../../../shared/layout/sheet';
import { injectSettled } from '../../../shared/layout/stray-taps';
import { DealRoom, seenOf } from '../deal-room';
import { injectSheetOpening } from './sheet-opening';

const texts = {
  ...offerTexts,
  afterSigningSet: {
    en: 'The signing is already set. New terms will be flagged to both sides and the curator.',
    ru: 'Подписание уже назначено. О новых условиях предупредим обе стороны и куратора.',
  },
  answers: { en: 'In answer to the offer:', ru: 'В ответ на предложение:' },
};

/** What is typed and not sent stays for the next time. The other fields follow the latest terms. */
@Component({
  selector: 'kv-offer-sheet',
  imports: [OfferFields, Sheet],
  template: `
    <kv-sheet [(open)]="isOpen" [heading]="t().title">
      @if (deal().isReserved) {
        <p class="card waiting small">{{ t().afterSigningSet }}</p>
      }
      @if (countered(); as countered) {
        <p class="small muted" role="status">{{ t().answers }} {{ countered }}</p>
      }
      <kv-offer-fields [form]="form" [listing]="deal().listing" [currentPrice]="currentPrice()" [space]="space()" />
      <button
        slot="bar"
        type="button"
        class="btn primary"
        [disabled]="room.disabled() || !isSettled()"
        (click)="send()"
      >
        {{ t().send }}
      </button>
    </kv-sheet>
  `,
})
export class OfferSheet {
  readonly deal = input.required<Deal>();

  private readonly language = injectLanguage();
  private readonly latest = computed(() => this.deal().offer ?? this.deal().terms);

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(texts);
  protected readonly form = createOfferForm(() => spaceNow(this.deal()).areaM2);
  protected readonly space = computed(() => {
    const [deal, space] = [this.deal(), spaceNow(this.deal())];
    return deal.exceedsRest || this.latest().areaM2 || isDivisible(space) ? space : undefined;
  });
  protected readonly currentPrice = computed(() => {
    const areaM2 = this.form.fields.areaM2.value() ?? this.space()?.areaM2 ?? null;
    return termsForArea(this.deal(), areaM2).price;
  });
  protected readonly isOpen = injectSheetOpening('offer', ({ price }) => {
    if (price) this.form.patch({ price });
    const restM2 = spaceNow(this.deal()).areaM2;
    if (this.deal().exceedsRest && (this.form.value().areaM2 ?? 0) > restM2) this.form.fields.areaM2.set(restM2);
  });
  protected readonly isSettled = injectSettled(() => this.deal().offer?.id);
  protected readonly countered = computed(() => {
    const { offer, party, kind } = this.deal();
    return offer && offer.proposedAs !== party && formatTerms(offer, kind, this.language());
  });

  constructor() {
    effect(() => {
      const [latest, { kind, listing }] = [termsIn(this.latest()), this.deal()];
      const terms = { ...latest, areaM2: this.space() ? (latest.areaM2 ?? listing.areaM2) : null };
      const describe = (name: keyof Terms | 'comment'): Text =>
        name === 'comment'
          ? { en: '', ru: '' }
          : { en: formatTerm(name, terms, kind, 'en'), ru: formatTerm(name, terms, kind, 'ru') };
      untracked(() => this.form.rebase({ ...terms, comment: '' }, describe));
    });
  }

  protected async send(): Promise<void> {
    const offer = this.form.validate();
    if (!offer) return;
    const areaM2 = offer.areaM2 === this.deal().listing.areaM2 ? null : offer.areaM2;
    const request = { params: this.room.params(), body: { ...offer, areaM2, ...seenOf(this.deal()) } };
    const options = { retry: () => this.send(), form: this.form };
    if (!(await this.room.change((api) => api.call(dealsApi.makeOffer, request), options))) return;
    this.form.reset({ ...this.form.value(), comment: '' });
    this.isOpen.set(false);
    this.room.proposed.next();
  }
}
