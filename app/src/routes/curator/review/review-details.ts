import { Component, computed, inject, input, output, signal } from '@angular/core';
import type { Review } from '#shared/desk/review';
import { factLabels, pointSourceNames } from '#shared/listings/fact-texts';
import { listingHeadline } from '#shared/listings/headline';
import { FACT_NAMES } from '#shared/listings/listing-facts';
import { listingSummary } from '#shared/listings/listing-texts';
import { withoutFieldRemarks } from '#shared/listings/remarks';
import { Session } from '../../../services/session/session';
import { BuildingFactRows } from '../../../shared/buildings/building-fact-rows';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DatePipe, TextPipe } from '../../../shared/language/pipes';
import { PinMap } from '../../../shared/map/pin-map';
import { Gallery } from '../../../shared/photos/gallery';
import { AccountRow } from '../accounts/account-row';
import { AccountSheet } from '../accounts/account-sheet';
import { ReviewChanges } from './review-changes';
import { ReviewFacts } from './review-facts';
import { ReviewFlags } from './review-flags';
import { ReviewPast } from './review-past';
import { ReviewPhotos } from './review-photos';
import { reviewTexts } from './review-texts';

/** All that a curator reads before deciding, with what needs attention first. */
@Component({
  selector: 'kv-review-details',
  templateUrl: './review-details.html',
  styleUrl: './review-details.scss',
  imports: [
    BuildingFactRows,
    Gallery,
    PinMap,
    ReviewPhotos,
    ReviewChanges,
    ReviewFlags,
    ReviewFacts,
    ReviewPast,
    AccountRow,
    AccountSheet,
    DatePipe,
    TextPipe,
  ],
})
export class ReviewDetails {
  private readonly language = injectLanguage();
  private readonly session = inject(Session);
  readonly review = input.required<Review>();
  readonly ownerChanged = output();

  protected readonly t = injectTexts(reviewTexts);
  protected readonly labels = factLabels;
  protected readonly pointSourceNames = pointSourceNames;
  protected readonly openAccountId = signal<string | undefined>(undefined);
  protected readonly summary = computed(() => listingSummary(this.review().listing, this.language()));
  protected readonly headline = computed(() => listingHeadline(this.review().listing, this.language()));
  protected readonly point = computed(() => {
    const { lat, lon } = this.review().listing;
    return lat === null || lon === null ? undefined : { lat, lon };
  });
  protected readonly flagKinds = computed(() => [...new Set(this.review().flags.map(({ kind }) => kind))]);
  protected readonly newEvidence = computed(() => {
    const { evidence, newEvidenceIds } = this.review();
    return evidence.filter(({ id }) => newEvidenceIds.includes(id));
  });
  protected readonly remarks = computed(() =>
    this.review().remarks.map(({ note, fieldRemarks, ...remark }) => {
      const onFields = FACT_NAMES.flatMap((name) =>
        fieldRemarks?.[name] ? `${factLabels[name][this.language()]}: ${fieldRemarks[name]}` : [],
      );
      return { ...remark, lines: [withoutFieldRemarks(note, fieldRemarks ?? {}), ...onFields].join('\n').trim() };
    }),
  );
  protected readonly colleague = computed(() => {
    const { takenBy } = this.review();
    return takenBy?.id === this.session.userId() ? null : takenBy;
  });
}
