import { Component, computed, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmark, shieldCheckmark } from 'ionicons/icons';
import type { Texts } from '#shared/language/language';
import { hasVerifiedDocuments, type Checks } from '#shared/listings/checks';
import { CHECKED } from '#shared/listings/listing-texts';
import { injectTexts } from '../language/current-language';

const badgeTexts = {
  checked: CHECKED,
  verified: { en: 'Documents verified', ru: 'Документы сверены' },
} as const satisfies Texts;

/** Quiet when a curator only read the listing. Verified documents earn the green, and a shield for those who cannot see it. */
@Component({
  selector: 'kv-checked-badge',
  imports: [IonIcon],
  host: { class: 'chip', '[class.done]': 'isVerified()' },
  template: `
    @if (isVerified()) {
      <ion-icon role="img" [attr.aria-label]="t().verified" [icon]="icons.shieldCheckmark" />
    } @else {
      <ion-icon aria-hidden="true" [icon]="icons.checkmark" />
    }
    <span>{{ t().checked }}</span>
  `,
})
export class CheckedBadge {
  readonly checks = input.required<Checks | undefined>();

  protected readonly t = injectTexts(badgeTexts);
  protected readonly icons = { checkmark, shieldCheckmark };
  protected readonly isVerified = computed(() => hasVerifiedDocuments(this.checks()));
}
