import { Component, computed, ElementRef, inject, input, signal } from '@angular/core';
import { injectTexts } from '../language/current-language';
import { Page } from '../layout/page';
import { isApproximate, ListingPaper, type Printed } from './listing-paper';
import { MapCamera, type MapPicture, type Spot } from './map-camera';
import { printTexts } from './print-texts';

/** A screen that shows pages as they will print, one premises to each. Its content goes above them, and is not printed. */
@Component({
  selector: 'kv-print-page',
  imports: [Page, ListingPaper, MapCamera],
  styles: ':host { display: contents; } .screen-only:empty { display: none; }',
  template: `
    <kv-page [heading]="heading()" [back]="back()" [endless]="pages().length > 1">
      <div class="stack screen-only">
        <ng-content />
        @if (hasMapFailed()) {
          <p class="cluster" role="status">
            {{ t().noMaps }} <button class="link" (click)="hasMapFailed.set(false)">{{ t().retry }}</button>
          </p>
        }
      </div>
      @for (page of pages(); track page.listing.id) {
        <kv-listing-paper
          [printed]="page"
          [caption]="caption()"
          [folio]="$count > 1 ? $index + 1 + ' / ' + $count : ''"
          [map]="maps().get(page.listing.id)"
        />
      }
      @if (nextSpot(); as spot) {
        <kv-map-camera [spot]="spot" (taken)="keep($event.id, $event.picture)" (failed)="hasMapFailed.set(true)" />
      }

      @if (!canPrint()) {
        <p slot="bar" class="muted small">{{ t().inBrowser }}</p>
      } @else if (pages().length > 0) {
        <button slot="bar" class="btn primary" [disabled]="!!nextSpot()" (click)="print()">
          {{ nextSpot() ? t().drawing(maps().size, pages().length) : t().print }}
        </button>
      }
    </kv-page>
  `,
})
export class PrintPage {
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  readonly heading = input.required<string>();
  readonly back = input.required<string>();
  readonly pages = input.required<readonly Printed[]>();
  readonly caption = input('');
  /** A phone app's web view has no print dialog. */
  readonly canPrint = input.required<boolean>();

  protected readonly t = injectTexts(printTexts);
  protected readonly maps = signal<ReadonlyMap<string, MapPicture>>(new Map());
  protected readonly hasMapFailed = signal(false);
  protected readonly nextSpot = computed((): Spot | undefined => {
    if (this.hasMapFailed()) return undefined;
    const spots = this.pages().flatMap(({ listing, listing: { id, lat, lon } }) =>
      lat === null || lon === null ? [] : { id, lat, lon, isApproximate: isApproximate(listing) },
    );
    return spots.find(({ id }) => !this.maps().has(id));
  });

  protected keep(id: string, picture: MapPicture): void {
    this.maps.update((maps) => new Map(maps).set(id, picture));
  }

  protected async print(): Promise<void> {
    await Promise.allSettled([...this.host.querySelectorAll('img')].map((image) => image.decode()));
    window.print();
  }
}
