import { inject, Injectable } from '@angular/core';
import type { MyListing } from '#shared/cabinet/my-listing';
import type { DealKind, ListingFacts } from '#shared/listings/listing-facts';
import type { RentUnit } from '#shared/listings/prices';
import { Drafts, type DraftKey } from '../offline/drafts';
import type { DraftPhoto } from '../photos/photo-list';
import { UnsentPhotos } from '../photos/unsent-photos';

/** What the price's controls hold, beside the one figure that a listing keeps. */
export interface TypedPrices {
  /** A rent per m². It stands only while the listing has the price and area that go with it. */
  rate?: { unit: RentUnit; amount: number | null } & Pick<ListingFacts, 'price' | 'areaM2'>;
  /** The price that each deal kind had when another was chosen. */
  setAside?: Partial<Record<DealKind, number | null>>;
}

/** A draft belongs to a listing. Until the server has made one, it goes by the id in its form's address. */
export interface DraftIdentity {
  listingId?: string;
  draftId?: string;
}

/** What was typed and is not on the server yet. It holds only the changes, so it lays over a newer listing too. */
export interface DeviceDraft extends DraftIdentity {
  changes: Partial<ListingFacts>;
  /** What the changed facts were in the version that the owner saw. */
  base?: Partial<ListingFacts>;
  /** For a listing that is not made yet: null if a member of a company keeps it as their own. */
  companyId?: string | null;
  prices?: TypedPrices;
  photos?: DraftPhoto[];
  floorPlan?: DraftPhoto[];
}

export const hasUnsentWork = ({ changes, photos, floorPlan }: DeviceDraft): boolean =>
  Object.keys(changes).length > 0 || !!photos || !!floorPlan;

const NEW_LISTINGS = 'new-listing';

/** Release 0.1.0 kept one new listing, under these keys. */
const SINGLE = { draft: 'submission-new', creation: 'key of a new listing', draftId: 'first' };

const keyOf = ({ listingId, draftId = '' }: DraftIdentity): DraftKey =>
  listingId ? `submission-${listingId}` : { group: NEW_LISTINGS, id: draftId };

/** Where the `Idempotency-Key` of an unanswered attempt to make this draft's listing is kept. */
export const creationKeyOf = (draftId: string): DraftKey => `key of the listing for ${draftId}`;

/** One draft for each listing, and one for each new form. When that gets its listing, it leaves a pointer in its place. */
@Injectable({ providedIn: 'root' })
export class DeviceDrafts {
  private readonly drafts = inject(Drafts);
  private readonly photos = inject(UnsentPhotos);
  private readonly upgraded = this.adoptSingleDraft();

  async load(identity: DraftIdentity): Promise<DeviceDraft | undefined> {
    await this.upgraded;
    const draft = await this.drafts.load<DeviceDraft>(keyOf(identity));
    const isPointer = !identity.listingId && draft?.listingId;
    return isPointer ? ((await this.load(draft)) ?? draft) : draft;
  }

  /** The new listings that have not reached the server, and so are in none of its lists. */
  async unfinished(): Promise<DeviceDraft[]> {
    await this.upgraded;
    return (await this.drafts.loadGroup<DeviceDraft>(NEW_LISTINGS)).filter(({ listingId }) => !listingId);
  }

  /** Names an untitled listing by the title that was typed for it here. */
  async withTypedTitles<Page extends { items: MyListing[] }>(page: Page): Promise<Page> {
    const titled = page.items.map(async (listing) =>
      listing.title
        ? listing
        : { ...listing, title: (await this.load({ listingId: listing.id }))?.changes.title ?? '' },
    );
    return { ...page, items: await Promise.all(titled) };
  }

  save(draft: DeviceDraft): void {
    this.drafts.save(keyOf(draft), draft);
  }

  /** Files a new form's draft under the listing that was made for it. */
  move(draft: DeviceDraft & { listingId: string }): void {
    const { draftId, listingId } = draft;
    this.save(draft);
    this.drafts.save(keyOf({ draftId }), { listingId, changes: {} });
  }

  remove(identity: DraftIdentity): void {
    this.drafts.remove(keyOf(identity));
  }

  /** The listing is deleted, so its unsent photos go too. */
  async removeWithPhotos(listingId: string): Promise<void> {
    const { photos = [], floorPlan = [] } = (await this.load({ listingId })) ?? {};
    this.remove({ listingId });
    for (const { key } of [...photos, ...floorPlan]) this.photos.release(key);
  }

  /** Resolves when all that was saved, photos included, would survive the app being killed. */
  settled(): Promise<void> {
    return this.photos.settled();
  }

  private async adoptSingleDraft(): Promise<void> {
    const draft = await this.drafts.load<DeviceDraft>(SINGLE.draft);
    if (!draft) return;
    if (!draft.listingId) {
      const { draftId } = SINGLE;
      this.save({ ...draft, draftId });
      this.drafts.save(creationKeyOf(draftId), await this.drafts.load(SINGLE.creation));
      // On a full disk the only copy must stay.
      if (!(await this.drafts.load(keyOf({ draftId })))) return;
    }
    this.drafts.remove(SINGLE.draft);
    this.drafts.remove(SINGLE.creation);
  }
}
