import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { suitsDealKind } from '#shared/listings/fact-groups';
import type { Listing } from '#shared/listings/listing';
import {
  changedFacts,
  CompleteFacts,
  EMPTY_FACTS,
  FACT_NAMES,
  factsOf,
  ListingFacts,
  MAX_PHOTOS,
} from '#shared/listings/listing-facts';
import { DeviceDrafts, type DeviceDraft } from '../../../services/listings/device-drafts';
import { injectListing } from '../../../services/listings/listing-read';
import { ListingSaver } from '../../../services/listings/listing-saver';
import { injectPhotoList } from '../../../services/photos/photo-list';
import { createForm } from '../../../shared/forms/form';

export type Purpose = 'draft' | 'review';

/** The state of one Submission form: the server's listing, with what was typed on this device laid over it. */
@Injectable()
export class ListingEditor {
  private readonly drafts = inject(DeviceDrafts);
  private readonly saver = inject(ListingSaver);

  readonly listingId = signal<string | undefined>(undefined);
  readonly source = injectListing(this.listingId);
  readonly form = createForm(ListingFacts, EMPTY_FACTS);
  readonly photos = injectPhotoList(MAX_PHOTOS);
  readonly floorPlan = injectPhotoList(1);
  readonly wasRestored = signal(false);

  /** The server's listing that the form was last brought level with. */
  readonly base = signal<Listing | undefined>(undefined);
  /** Loaded from the device, and waiting for its listing. */
  private readonly loaded = signal<DeviceDraft | undefined>(undefined);
  readonly isReady = signal(false);

  readonly hasPendingPhotos = computed(() => this.photos.pending() || this.floorPlan.pending());
  private readonly pictures = computed(() => ({
    photos: this.photos.ids(),
    floorPlan: this.floorPlan.ids()[0] ?? null,
  }));
  private readonly facts = computed(() => ({ ...this.form.value(), ...this.pictures() }));

  private readonly unsaved = computed((): DeviceDraft | undefined => {
    const facts = this.facts();
    const changed = changedFacts(this.base() ?? EMPTY_FACTS, facts);
    if (changed.length === 0 && !this.hasPendingPhotos()) return undefined;
    return {
      listingId: this.listingId(),
      changes: Object.fromEntries(changed.map((name) => [name, facts[name]])),
      photos: changed.includes('photos') || this.photos.pending() ? this.photos.snapshot() : undefined,
      floorPlan: changed.includes('floorPlan') || this.floorPlan.pending() ? this.floorPlan.snapshot() : undefined,
    };
  });
  readonly hasChanges = computed(() => this.unsaved() !== undefined);

  constructor() {
    effect(() => {
      const [loaded, listing] = [this.loaded(), this.source.listing()];
      if (loaded && (listing || !loaded.listingId)) untracked(() => this.follow(listing, loaded));
    });
    effect(() => {
      const pictures = this.pictures();
      untracked(() => this.form.patch(pictures));
    });
    effect(() => {
      if (this.isReady()) this.keepOnDevice();
    });
  }

  async open(listingId: string | undefined): Promise<void> {
    const draft = await this.drafts.load(listingId);
    this.wasRestored.set(draft !== undefined);
    this.listingId.set(draft?.listingId ?? listingId);
    this.loaded.set(draft ?? { listingId, changes: {} });
  }

  /** Resolves once what is typed would survive the app being killed. */
  saveOnDevice(): Promise<void> {
    this.keepOnDevice();
    return this.drafts.settled();
  }

  /** The listing was deleted elsewhere: what was typed for it carries on as a new one. */
  detach(): void {
    this.drafts.remove(this.listingId());
    this.listingId.set(undefined);
    this.loaded.update((draft) => draft && { ...draft, listingId: undefined });
  }

  discardChanges(): void {
    this.wasRestored.set(false);
    this.form.reset(factsOf(this.base() ?? EMPTY_FACTS));
    this.layOver(this.base(), { changes: {} });
  }

  /** The facts to send, or nothing while the form shows problems. */
  validate(purpose: Purpose): ListingFacts | undefined {
    const facts = this.facts();
    const hidden = FACT_NAMES.filter((name) => !suitsDealKind(name, facts.dealKind));
    this.form.patch({ ...facts, ...(facts.dealKind && Object.fromEntries(hidden.map((name) => [name, null]))) });
    return this.form.validate(purpose === 'review' ? CompleteFacts : ListingFacts);
  }

  /** The listing on the server, which a new form gets only when it first needs one. */
  async requireListing(): Promise<Listing> {
    const known = this.base();
    if (known) return known;
    const created = await this.saver.createEmptyDraft();
    this.drafts.move({ changes: {}, ...this.unsaved(), listingId: created.id });
    this.base.set(created);
    this.listingId.set(created.id);
    return created;
  }

  async send(purpose: Purpose, facts: ListingFacts): Promise<Listing> {
    const seen = await this.requireListing();
    const saved = await (purpose === 'review' ? this.saver.submit(seen, facts) : this.saver.save(seen, facts));
    this.form.reset(factsOf(saved));
    this.base.set(saved);
    this.source.read.set(saved);
    this.keepOnDevice();
    await this.drafts.release(saved.id);
    return saved;
  }

  private keepOnDevice(): void {
    const unsaved = this.unsaved();
    if (unsaved) this.drafts.save(unsaved);
    else this.drafts.remove(this.listingId());
  }

  /** The first listing takes the device's draft; each newer one takes what has been typed since. */
  private follow(listing: Listing | undefined, loaded: DeviceDraft): void {
    if (!this.isReady()) this.layOver(listing, loaded);
    else if (listing && listing.revision > (this.base()?.revision ?? 0)) this.layOver(listing, this.unsaved());
    else if (listing?.revision === this.base()?.revision) this.base.set(listing);
    this.isReady.set(true);
  }

  private layOver(listing: Listing | undefined, draft: DeviceDraft | undefined): void {
    const facts = { ...factsOf(listing ?? EMPTY_FACTS), ...draft?.changes };
    this.base.set(listing);
    this.form.patch(facts);
    if (!draft?.photos) this.photos.setIds(facts.photos);
    else if (!this.isReady()) void this.photos.restore(draft.photos);
    if (!draft?.floorPlan) this.floorPlan.setIds(facts.floorPlan ? [facts.floorPlan] : []);
    else if (!this.isReady()) void this.floorPlan.restore(draft.floorPlan);
  }
}
