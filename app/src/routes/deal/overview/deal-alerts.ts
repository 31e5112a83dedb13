import { Component, computed, input } from '@angular/core';
import type { Deal } from '#shared/deals/deal';
import { formatFact } from '#shared/listings/fact-format';
import { factLabels } from '#shared/listings/fact-texts';
import { FACT_NAMES } from '#shared/listings/listing-facts';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';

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
        <h2>{{ t().held }}</h2>
        <p class="small">{{ t().heldHint }}</p>
      </section>
    }
    @if (deal().isReservedByAnother) {
      <section class="card waiting">
        <h2>{{ t().reserved }}</h2>
        <p class="small">{{ t().reservedHint }}</p>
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

  protected readonly t = injectTexts(texts);
  protected readonly changes = computed(() => {
    const [{ listing, listingChanges }, language] = [this.deal(), this.language()];
    return FACT_NAMES.filter((name) => name in listingChanges).map((name) => {
      const label = factLabels[name][language];
      if (NOT_COMPARED.includes(name)) return { label, was: '', now: this.t().changed };
      const now = formatFact(name, { ...listing, ...listingChanges }, language);
      return { label, was: formatFact(name, listing, language), now };
    });
  });
}
