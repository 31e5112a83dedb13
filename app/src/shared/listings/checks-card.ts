import { Component, computed, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmark, shieldCheckmark, timeOutline } from 'ionicons/icons';
import type { Texts } from '#shared/language/language';
import { CHECK_KINDS, hasVerifiedDocuments, isOldCheck } from '#shared/listings/checks';
import { hasSittingTenant } from '#shared/listings/fact-groups';
import { checkNames } from '#shared/listings/fact-texts';
import type { Listing } from '#shared/listings/listing';
import { injectLanguage, injectTexts } from '../language/current-language';
import { DatePipe, TextPipe } from '../language/pipes';
import { LeftOut } from './left-out';

const checksTexts = {
  heading: { en: 'What the curator checked', ru: 'Что проверил куратор' },
  notChecked: { en: 'Not checked', ru: 'Не проверялось' },
  old: { en: 'over 30 days old', ru: 'больше 30 дней назад' },
  readOnly: {
    en: 'A curator read this listing before it was published, and verified no documents.',
    ru: 'Куратор прочитал объявление перед публикацией, но документы не сверял.',
  },
} as const satisfies Texts;

/** What stands behind the "checked" badge, and what does not. */
@Component({
  selector: 'kv-checks-card',
  imports: [IonIcon, DatePipe, LeftOut, TextPipe],
  host: { class: 'card' },
  templateUrl: './checks-card.html',
  styleUrl: './checks-card.scss',
})
export class ChecksCard {
  readonly listing = input.required<Listing>();

  private readonly language = injectLanguage();
  protected readonly t = injectTexts(checksTexts);
  protected readonly icons = { checkmark, shieldCheckmark, timeOutline };

  protected readonly isVerified = computed(() => hasVerifiedDocuments(this.listing().checks));
  protected readonly made = computed(() =>
    CHECK_KINDS.flatMap((kind) => {
      const at = this.listing().checks[kind];
      return at ? [{ name: checkNames[kind], at, isOld: isOldCheck(kind, at, new Date()) }] : [];
    }),
  );

  /** Without a sitting tenant there is no lease to check. */
  protected readonly missing = computed(() => {
    const listing = this.listing();
    return CHECK_KINDS.filter((kind) => !listing.checks[kind] && (kind !== 'lease' || hasSittingTenant(listing))).map(
      (kind) => checkNames[kind][this.language()],
    );
  });
}
