import { Component, computed, inject, InjectionToken, input, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmarkCircle, closeCircle, helpCircleOutline } from 'ionicons/icons';
import { formatFact } from '#shared/listings/fact-format';
import { factLabels } from '#shared/listings/fact-texts';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { BUSINESS_PROFILES, BUSINESSES, type Business } from '#shared/trust/business-profiles';
import { describeNeed, suitability } from '#shared/trust/suitability';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { LeftOut } from '../../../shared/listings/left-out';
import { cardTexts } from './card-texts';

const LOOKS = {
  fits: { icon: checkmarkCircle, tone: 'text-done' },
  does_not_fit: { icon: closeCircle, tone: 'text-danger' },
  unknown: { icon: helpCircleOutline, tone: 'text-waiting' },
} as const;

/** A café owner stays one from listing to listing. */
const PICKED = new InjectionToken('picked business', { factory: () => signal<Business | undefined>(undefined) });

@Component({
  selector: 'kv-suitability-card',
  imports: [IonIcon, LeftOut],
  host: { class: 'card' },
  templateUrl: './suitability-card.html',
  styleUrl: './suitability-card.scss',
})
export class SuitabilityCard {
  readonly facts = input.required<ListingFacts>();

  protected readonly t = injectTexts(cardTexts);
  protected readonly looks = LOOKS;
  private readonly language = injectLanguage();
  protected readonly picked = inject(PICKED);

  protected readonly businesses = computed(() =>
    BUSINESSES.map((business) => ({
      business,
      name: BUSINESS_PROFILES[business].name[this.language()],
      verdict: suitability(business, this.facts()).verdict,
    })),
  );

  protected readonly answer = computed(() => {
    const business = this.picked();
    if (!business) return undefined;
    const { verdict, reasons } = suitability(business, this.facts());
    const worded = reasons.map(({ need, verdict }) => ({
      verdict,
      label: factLabels[need.fact][this.language()],
      need: describeNeed(need, this.language()),
      value: formatFact(need.fact, this.facts(), this.language()),
    }));
    return {
      verdict,
      reasons: worded.filter((reason) => reason.verdict !== 'unknown'),
      unstated: worded
        .filter((reason) => reason.verdict === 'unknown')
        .map(({ label, need }) => (need ? `${label} (${need})` : label)),
    };
  });
}
