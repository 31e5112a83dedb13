import { Component, computed, inject, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { location } from 'ionicons/icons';
import { costLines, factLines } from '#shared/listings/cost-lines';
import { factsToShow } from '#shared/listings/fact-groups';
import { listingHeadline } from '#shared/listings/headline';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { listingSummary } from '#shared/listings/listing-texts';
import type { DerivedPrices } from '#shared/listings/prices';
import { screens } from '#shared/site/screens';
import { injectLanguage, injectTexts } from '../language/current-language';
import { DatePipe } from '../language/pipes';
import { MapSettings } from '../map/map-settings';
import { Photo } from '../photos/photo';
import type { MapPicture } from './map-camera';
import { printTexts } from './print-texts';

export interface Printed {
  listing: ListingFacts & DerivedPrices & { id: string };
  notes?: { name: string; text: string }[];
}

const MOST_PICTURES = 3;

export const isApproximate = ({ pointSource }: ListingFacts): boolean => pointSource === 'town';

/** One premises on one sheet of A4. The photos take the room that the words leave. */
@Component({
  selector: 'kv-listing-paper',
  imports: [IonIcon, Photo, DatePipe],
  templateUrl: './listing-paper.html',
  styleUrl: './listing-paper.scss',
})
export class ListingPaper {
  private readonly language = injectLanguage();
  private readonly site = inject(MapSettings);
  readonly printed = input.required<Printed>();
  readonly caption = input('');
  readonly folio = input('');
  readonly map = input<MapPicture>();

  protected readonly t = injectTexts(printTexts);
  protected readonly pinIcon = location;
  protected readonly today = new Date().toISOString();
  protected readonly paper = computed(() => {
    const [{ listing, notes = [] }, language] = [this.printed(), this.language()];
    const facts = (['premises', 'building', 'tenant'] as const).flatMap((group) => factsToShow(group, listing));
    const plan = listing.floorPlan ? [listing.floorPlan] : [];
    return {
      ...listingHeadline(listing, language),
      summary: listingSummary(listing, language),
      description: listing.description.replace(/\s+/g, ' '),
      pictures: [...listing.photos.slice(0, MOST_PICTURES - plan.length), ...plan],
      plan: listing.floorPlan,
      costs: costLines(listing, language),
      facts: factLines(['areaM2', 'minAreaM2', 'floor', 'availableFrom', ...facts], listing, language),
      isApproximate: isApproximate(listing),
      url: this.site.apiUrl(screens.listing(listing.id)),
      notes,
    };
  });
}
