import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { MyListing } from '#shared/cabinet/my-listing';
import { listingSummary } from '#shared/listings/listing-texts';
import { mayManage } from '#shared/listings/listing-workflow';
import { screens } from '#shared/site/screens';
import { injectLanguage, injectTexts } from '../language/current-language';
import { PricePipe } from '../language/pipes';
import { Photo } from '../photos/photo';
import { StatusChip } from './status-chip';

const texts = { untitled: { en: 'Untitled', ru: 'Без названия' } };

/** A colleague's listing has no status screen for the viewer, so it opens as seekers see it. */
export function screenOfMine(listing: MyListing): string {
  return mayManage(listing) ? screens.submission(listing.id) : screens.listing(listing.id);
}

/** One of the viewer's own listings, linked to its status screen. Content goes under its lines. */
@Component({
  selector: 'kv-my-listing-row',
  imports: [RouterLink, Photo, StatusChip, PricePipe],
  styleUrl: './my-listing-row.scss',
  template: `
    @let shown = listing();
    <a class="list-row" [routerLink]="link()">
      <span class="cover">
        @if (shown.photos[0]; as photoId) {
          <kv-photo [photoId]="photoId" sizes="64px" private />
        }
      </span>
      <span class="lines">
        <b class="clamped">{{ shown.title || t().untitled }}</b>
        <span class="muted small clamped">{{ summary() }}</span>
        <span class="muted small truncate">{{ shown.address }}</span>
        <span class="cluster">
          <kv-status-chip [status]="shown.status" />
          @if (shown.price !== null) {
            <span class="small sum">{{ shown.price | price: shown.dealKind }}</span>
          }
        </span>
        <ng-content />
      </span>
    </a>
  `,
})
export class MyListingRow {
  private readonly language = injectLanguage();
  readonly listing = input.required<MyListing>();
  protected readonly t = injectTexts(texts);
  protected readonly link = computed(() => screenOfMine(this.listing()));
  protected readonly summary = computed(() => listingSummary(this.listing(), this.language()));
}
