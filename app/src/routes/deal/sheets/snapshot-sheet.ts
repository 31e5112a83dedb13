import { Component, computed, inject, input, model } from '@angular/core';
import { Router } from '@angular/router';
import type { Deal } from '#shared/deals/deal';
import { formatFact } from '#shared/listings/fact-format';
import { factLabels } from '#shared/listings/fact-texts';
import { fullAddress } from '#shared/listings/headline';
import { FACT_NAMES, type FactName } from '#shared/listings/listing-facts';
import { screens } from '#shared/site/screens';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { Sheet } from '../../../shared/layout/sheet';
import { Gallery } from '../../../shared/photos/gallery';

const texts = {
  title: { en: 'As it was advertised', ru: 'Как было в объявлении' },
  open: { en: 'Open the listing', ru: 'Открыть объявление' },
};

const NOT_ROWS: FactName[] = [
  'title',
  'description',
  'photos',
  'floorPlan',
  'lat',
  'lon',
  'pointSource',
  'address',
  'city',
];

/** The listing as it was when the deal began. It outlives edits and the archive. */
@Component({
  selector: 'kv-snapshot-sheet',
  imports: [Gallery, Sheet],
  styles: 'kv-gallery { aspect-ratio: 3 / 2; overflow: hidden; border-radius: var(--kv-radius-control); }',
  template: `
    @let listing = deal().listing;
    <kv-sheet [(open)]="open" [heading]="t().title">
      @if (open()) {
        <div><kv-gallery [photoIds]="pictures()" [label]="listing.title" private /></div>
        <h3>{{ listing.title }}</h3>
        <p class="muted user-text">{{ address() }}</p>
        <p class="user-text">{{ listing.description }}</p>
        @for (fact of facts(); track fact.label) {
          <div class="row">
            <span class="muted">{{ fact.label }}</span><span>{{ fact.value }}</span>
          </div>
        }
      }
      @if (deal().isListingPublished) {
        <button slot="bar" type="button" class="btn soft" (click)="openListing()">{{ t().open }}</button>
      }
    </kv-sheet>
  `,
})
export class SnapshotSheet {
  readonly deal = input.required<Deal>();
  readonly open = model.required<boolean>();

  private readonly router = inject(Router);
  private readonly language = injectLanguage();

  protected readonly t = injectTexts(texts);
  protected readonly pictures = computed(() => {
    const { photos, floorPlan } = this.deal().listing;
    return floorPlan ? [...photos, floorPlan] : photos;
  });
  protected readonly address = computed(() => fullAddress(this.deal().listing));
  protected readonly facts = computed(() => {
    const [{ listing }, language] = [this.deal(), this.language()];
    return FACT_NAMES.filter((name) => listing[name] !== null && !NOT_ROWS.includes(name)).map((name) => ({
      label: factLabels[name][language],
      value: formatFact(name, listing, language),
    }));
  });

  protected openListing(): void {
    this.open.set(false);
    void this.router.navigateByUrl(screens.listing(this.deal().listingId));
  }
}
