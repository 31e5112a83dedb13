import { inject, Injectable } from '@angular/core';
import { firstValueFrom } from 'rxjs';
import type { Listing } from '#shared/listings/listing';
import { changedFacts, type ListingFacts } from '#shared/listings/listing-facts';
import { listingsApi } from '#shared/listings/listings-api';
import { randomId } from '../../utils/random-id';
import { Api } from '../api/api';
import { asFailure } from '../api/api-failure';
import { Drafts } from '../offline/drafts';
import { creationKeyOf } from './device-drafts';

/** Each call can be repeated after a lost reply or a restart, and never makes a second listing. */
@Injectable({ providedIn: 'root' })
export class ListingSaver {
  private readonly api = inject(Api);
  private readonly drafts = inject(Drafts);

  /** Empty, so that every attempt is the same request, whatever was typed in between. */
  async createEmptyDraft(draftId: string, companyId: string | null): Promise<Listing> {
    const earlierKey = await this.drafts.load<string>(creationKeyOf(draftId));
    const key = earlierKey ?? randomId();
    this.drafts.save(creationKeyOf(draftId), key);
    await this.drafts.settled();
    // Another company makes it another request, which needs another key.
    const body = companyId ? { companyId } : {};
    const created = await firstValueFrom(this.api.call(listingsApi.create, { body }, key + (companyId ?? '')));
    const isFree = !earlierKey || (await this.isUntouched(created));
    this.drafts.remove(creationKeyOf(draftId));
    return isFree ? created : this.createEmptyDraft(draftId, companyId);
  }

  /** Names the revision that the owner saw, so that a change made elsewhere is never overwritten unseen. */
  save({ id, revision }: Listing, facts: ListingFacts): Promise<Listing> {
    return firstValueFrom(this.api.call(listingsApi.change, { params: { id }, body: { ...facts, revision } }));
  }

  /** The facts may be saved and the submission still fail, so `onSaved` is told in between. */
  async submit(seen: Listing, facts: ListingFacts, onSaved: (saved: Listing) => void): Promise<Listing> {
    const params = { id: seen.id };
    try {
      const saved = await this.save(seen, facts);
      if (!saved.actions.includes('submit')) return saved;
      onSaved(saved);
      return await firstValueFrom(this.api.call(listingsApi.submit, { params }));
    } catch (error) {
      // A lost reply leaves it open whether the submission arrived, and a conflict may be with an earlier attempt.
      const { isRefusal, status } = asFailure(error);
      if (isRefusal && status !== 409) throw error;
      const latest = await firstValueFrom(this.api.call(listingsApi.get, { params }));
      const hasArrivedBefore = latest.status === 'in_review' && changedFacts(latest, facts).length === 0;
      if (!hasArrivedBefore) throw error;
      return latest;
    }
  }

  /** Since an earlier attempt made this draft, its owner may have deleted it or filled it in with other premises. */
  private async isUntouched({ id, revision }: Listing): Promise<boolean> {
    try {
      return (await firstValueFrom(this.api.call(listingsApi.get, { params: { id } }))).revision === revision;
    } catch (error) {
      if (asFailure(error).status === 404) return false;
      throw error;
    }
  }
}
