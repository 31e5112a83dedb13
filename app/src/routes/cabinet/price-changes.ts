import { inject, Injectable } from '@angular/core';
import type { MyListing } from '#shared/cabinet/my-listing';
import type { BulkResult } from '#shared/http/bulk-result';
import { listingsApi } from '#shared/listings/listings-api';
import { priceRequestsApi, type WantedPrice } from '#shared/price-requests/price-requests-api';
import { Api } from '../../services/api/api';
import { inParts } from '../../services/api/in-parts';
import { injectTexts } from '../../shared/language/current-language';
import { Toasts } from '../../shared/layout/toasts';
import { CabinetList } from './cabinet-list';
import { cabinetTexts } from './cabinet-texts';

export interface NewPrice {
  listing: MyListing;
  price: number;
}

export function takesPriceRequest({ status, actions }: MyListing): boolean {
  return status === 'published' && actions.includes('edit');
}

/** A new request replaces the waiting one, so it carries that one's other terms. */
function asItStands({ id, revision, priceRequest }: MyListing): WantedPrice {
  return { listingId: id, revision, terms: priceRequest?.status === 'waiting' ? priceRequest.terms : {} };
}

/** New prices from the cabinet: a request for a published listing, and a plain edit for a draft. */
@Injectable()
export class PriceChanges {
  private readonly api = inject(Api);
  private readonly list = inject(CabinetList);
  private readonly toasts = inject(Toasts);
  private readonly t = injectTexts(cabinetTexts);

  /** Whether the server answered. */
  async request(changes: NewPrice[], retry: () => unknown): Promise<boolean> {
    const wishes = changes.map(({ listing, price }) => {
      const { terms, ...wish } = asItStands(listing);
      return { ...wish, terms: { ...terms, price } };
    });
    const listings = changes.map(({ listing }) => listing);
    const result = await this.send(listings, wishes, retry);
    if (!result?.doneCount) return !!result;
    const changed = listings.filter(({ id }) => !result.refused.some((refused) => refused.id === id));
    const staysAsPublished = changes.every(({ listing, price }) => listing.price === price);
    const done = staysAsPublished ? this.t().priceKept : this.t().pricesSent(result.doneCount);
    this.toasts.show(done, () => this.undo(changed));
    return true;
  }

  async set({ listing, price }: NewPrice, retry: () => unknown): Promise<boolean> {
    if (takesPriceRequest(listing)) return this.request([{ listing, price }], retry);
    const change = { params: { id: listing.id }, body: { price, revision: listing.revision } };
    const saved = await this.list.write.run(() => this.api.call(listingsApi.change, change), { retry });
    await this.list.read.reload();
    return !!saved;
  }

  private undo(listings: MyListing[]): Promise<unknown> {
    return this.send(listings, listings.map(asItStands), () => this.undo(listings));
  }

  private send(listings: MyListing[], wishes: WantedPrice[], retry: () => unknown): Promise<BulkResult | undefined> {
    const sending = inParts(wishes, (items) => this.api.call(priceRequestsApi.createMany, { body: { items } }));
    return this.list.runOn(listings, sending, retry);
  }
}
