import { Component, computed, input } from '@angular/core';
import { screens } from '#shared/site/screens';
import { isNative } from '../../services/device/is-native';
import { injectListing } from '../../services/listings/listing-read';
import { injectTexts } from '../../shared/language/current-language';
import { PrintPage } from '../../shared/print/print-page';
import { ReadState } from '../../shared/states/read-state';
import { listingTexts } from './listing-texts';

@Component({
  selector: 'kv-listing-print-page',
  imports: [PrintPage, ReadState],
  template: `
    <kv-print-page [heading]="t().print" [back]="screens.listing(id())" [pages]="pages()" [canPrint]="canPrint">
      <kv-read-state shape="text" [read]="source.read" />
      @if (source.listing() && pages().length === 0) {
        <p class="card waiting">{{ t().preview }}</p>
      }
    </kv-print-page>
  `,
})
export class ListingPrintPage {
  readonly id = input.required<string>();

  protected readonly t = injectTexts(listingTexts);
  protected readonly screens = screens;
  protected readonly canPrint = !isNative;
  protected readonly source = injectListing(this.id);
  protected readonly pages = computed(() => {
    const listing = this.source.listing();
    return listing?.status === 'published' ? [{ listing }] : [];
  });
}
