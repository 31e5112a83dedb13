import { Component, computed, inject, input } from '@angular/core';
import type { Deal } from '#shared/deals/deal';
import { dealArea, isForPart, spaceNow } from '#shared/deals/deal-part';
import { restLine } from '#shared/deals/deal-texts';
import { formatArea } from '#shared/language/numbers';
import { formatFact } from '#shared/listings/fact-format';
import { factLabels } from '#shared/listings/fact-texts';
import { FACT_NAMES, type FactName } from '#shared/listings/listing-facts';
import { factsOfPart } from '#shared/listings/part-facts';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DealRoom } from '../deal-room';

const texts = {
  termsChanged: {
    en: 'The terms changed after the signing was set',
    ru: 'Условия изменились после назначения подписания',
  },
  checkContract: {
    en: 'Check that the contract has the terms shown below.',
    ru: 'Проверьте, что в договоре те же условия, что и ниже.',
  },
  held: { en: 'The premises are reserved for this deal', ru: 'Помещение забронировано за этой сделкой' },
  heldHint: {
    en: 'Nobody else can get a signing confirmed unless this deal is cancelled.',
    ru: 'Пока сделка не отменена, подписание с кем-то другим не назначат.',
  },
  reserved: { en: 'Another deal has reserved these premises', ru: 'Помещение забронировано другой сделкой' },
  reservedHint: {
    en: 'A signing can be confirmed here only if that deal is cancelled.',
    ru: 'Подтвердить подписание здесь можно, только если ту сделку отменят.',
  },
  partHeld: {
    en: (area: string) => `${area} is reserved for this deal`,
    ru: (area: string) => `${area} забронировано за этой сделкой`,
  },
  partHeldHint: {
    en: 'The rest of the premises may go to others.',
    ru: 'Остальную площадь могут занять другие.',
  },
  noRoom: { en: 'Other deals have reserved too much for this part', ru: 'Из-за других броней эта часть не помещается' },
  noRoomHint: {
    en: 'A signing can be confirmed here for a smaller part, or if one of those deals is cancelled.',
    ru: 'Подтвердить подписание можно, если уменьшить площадь или если одну из тех сделок отменят.',
  },
  tooLarge: {
    en: (area: string) => `This deal is for ${area}, so it cannot be signed until the sides agree on new terms.`,
    ru: (area: string) => `Сделка рассчитана на ${area}. Чтобы подписать её, сторонам нужно согласовать новые условия.`,
  },
  offerForRest: { en: 'Offer for what is left', ru: 'Предложить условия на остаток' },
  listingChanged: { en: 'The listing has changed', ru: 'Объявление изменилось' },
  termsStay: { en: 'The terms of this deal stay as they were.', ru: 'Условия этой сделки остались прежними.' },
  changed: { en: 'changed', ru: 'изменено' },
};

/** These are too long, or not words at all, to show side by side. */
const NOT_COMPARED: readonly string[] = ['description', 'photos', 'floorPlan'];

@Component({
  selector: 'kv-deal-alerts',
  styles: ':host { display: contents; } .card { gap: 6px; } ins { font-weight: 600; text-decoration: none; }',
  template: `
    @if (deal().termsChangedAt && deal().isReserved) {
      <section class="card waiting">
        <h2>{{ t().termsChanged }}</h2>
        <p class="small">{{ t().checkContract }}</p>
      </section>
    }
    @if (deal().isReserved) {
      <section class="card done">
        <h2>{{ isPart() ? t().partHeld(area()) : t().held }}</h2>
        <p class="small">{{ isPart() ? t().partHeldHint : t().heldHint }}</p>
      </section>
    }
    @if (deal().isReservedByAnother) {
      <section class="card waiting">
        <h2>{{ isPart() ? t().noRoom : t().reserved }}</h2>
        <p class="small">{{ isPart() ? t().noRoomHint : t().reservedHint }}</p>
      </section>
    }
    @if (deal().exceedsRest) {
      <section class="card waiting">
        <h2>{{ rest() }}</h2>
        <p class="small">{{ t().tooLarge(area()) }}</p>
        @if (deal().actions.includes('offer') && !deal().offer) {
          <button
            type="button"
            class="btn primary"
            [disabled]="room.disabled()"
            (click)="room.sheets.next({ sheet: 'offer' })"
          >
            {{ t().offerForRest }}
          </button>
        }
      </section>
    }
    @if (changes().length) {
      <section class="card waiting">
        <h2>{{ t().listingChanged }}</h2>
        @for (change of changes(); track change.label) {
          <p class="small user-text">
            <span>{{ change.label }}: </span>
            @if (change.was) {
              <del>{{ change.was }}</del><span> → </span>
            }
            <ins>{{ change.now }}</ins>
          </p>
        }
        <p class="small">{{ t().termsStay }}</p>
      </section>
    }
  `,
})
export class DealAlerts {
  readonly deal = input.required<Deal>();

  private readonly language = injectLanguage();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(texts);
  protected readonly isPart = computed(() => isForPart(this.deal()));
  protected readonly area = computed(() => formatArea(dealArea(this.deal()), this.language()));
  protected readonly rest = computed(() => restLine(spaceNow(this.deal()).areaM2, this.language()));
  protected readonly changes = computed(() => {
    const [{ listing, listingChanges }, language] = [this.deal(), this.language()];
    // A sum that only followed the area is no news.
    const inProportion = factsOfPart(listing, spaceNow(this.deal()).areaM2);
    const isNews = (name: FactName): boolean => name === 'areaM2' || listingChanges[name] !== inProportion[name];
    return FACT_NAMES.filter((name) => name in listingChanges && isNews(name)).map((name) => {
      const label = factLabels[name][language];
      if (NOT_COMPARED.includes(name)) return { label, was: '', now: this.t().changed };
      const now = formatFact(name, { ...listing, ...listingChanges }, language);
      return { label, was: formatFact(name, listing, language), now };
    });
  });
}
