import { inject, Injectable } from '@angular/core';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { Drafts } from '../offline/drafts';
import type { DraftPhoto } from '../photos/photo-list';

/** What was typed and is not on the server yet. It holds only the changes, so it lays over a newer listing too. */
export interface DeviceDraft {
  listingId?: string;
  changes: Partial<ListingFacts>;
  photos?: DraftPhoto[];
  floorPlan?: DraftPhoto[];
}

const keyOf = (listingId: string | undefined): string => `submission-${listingId ?? 'new'}`;

/** One draft for each listing, and one for a new listing. When that gets its id, it leaves a pointer in its place. */
@Injectable({ providedIn: 'root' })
export class DeviceDrafts {
  private readonly drafts = inject(Drafts);

  async load(listingId: string | undefined): Promise<DeviceDraft | undefined> {
    const draft = await this.drafts.load<DeviceDraft>(keyOf(listingId));
    return !listingId && draft?.listingId ? this.load(draft.listingId) : draft;
  }

  save(draft: DeviceDraft): void {
    this.drafts.save(keyOf(draft.listingId), draft);
  }

  move(draft: DeviceDraft & { listingId: string }): void {
    this.save(draft);
    this.drafts.save(keyOf(undefined), { listingId: draft.listingId, changes: {} });
  }

  settled(): Promise<void> {
    return this.drafts.settled();
  }

  remove(listingId: string | undefined): void {
    this.drafts.remove(keyOf(listingId));
  }

  /** The listing is among My submissions now, or deleted, so a new form no longer resumes it. */
  async release(listingId: string): Promise<void> {
    const pointer = await this.drafts.load<DeviceDraft>(keyOf(undefined));
    if (pointer?.listingId === listingId) this.remove(undefined);
  }
}
