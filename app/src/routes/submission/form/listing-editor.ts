import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { formatFact } from '#shared/listings/fact-format';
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
  type FactName,
} from '#shared/listings/listing-facts';
import {
  DeviceDrafts,
  hasUnsentWork,
  type DeviceDraft,
  type DraftIdentity,
  type TypedPrices,
} from '../../../services/listings/device-drafts';
import { injectListing } from '../../../services/listings/listing-read';
import { ListingSaver } from '../../../services/listings/listing-saver';
import { OtherTabs } from '../../../services/listings/other-tabs';
import { injectPhotoList } from '../../../services/photos/photo-list';
import { Session } from '../../../services/session/session';
import { createForm } from '../../../shared/forms/form';
import { typedPriceFields } from './typed-price';

export type Purpose = 'draft' | 'review';

function only(facts: Partial<ListingFacts>, names: readonly FactName[]): Partial<ListingFacts> {
  return Object.fromEntries(Object.entries(facts).filter(([name]) => names.includes(name as FactName)));
}

/** The state of one Submission form: the server's listing, with what was typed on this device laid over it. */
@Injectable()
export class ListingEditor {
  private readonly drafts = inject(DeviceDrafts);
  private readonly saver = inject(ListingSaver);
  private readonly tabs = inject(OtherTabs);
  private readonly session = inject(Session);
  private draftId = '';
  /** The facts of the last save. If its reply is lost they come back as a newer version, which is no clash. */
  private lastSent: ListingFacts | undefined;

  readonly listingId = signal<string | undefined>(undefined);
  readonly source = injectListing(this.listingId);
  readonly form = createForm(ListingFacts, EMPTY_FACTS);
  private readonly prices = signal<TypedPrices>({});
  readonly fields = { ...this.form.fields, ...typedPriceFields(this.form.fields, this.prices) };
  readonly photos = injectPhotoList(MAX_PHOTOS);
  readonly floorPlan = injectPhotoList(1);
  readonly wasRestored = signal(false);

  /** The server's listing that the form was last brought level with. */
  readonly base = signal<Listing | undefined>(undefined);
  /** Loaded from the device, and waiting for its listing. */
  private readonly loaded = signal<DeviceDraft | undefined>(undefined);
  readonly isReady = signal(false);
  /** Another tab has opened this draft since. Only that one writes it, or each would erase the other's work. */
  readonly isInOtherTab = signal(false);

  readonly chosenCompanyId = signal<string | null | undefined>(undefined);
  /** A member's new listing is their company's, unless they choose otherwise. */
  readonly companyId = computed(() => {
    const [listing, chosen] = [this.base(), this.chosenCompanyId()];
    if (listing) return listing.companyId;
    if (chosen === null || (chosen && this.session.worksAt(chosen))) return chosen;
    return this.session.memberships()[0]?.companyId ?? null;
  });
  /** As the server has it for a company's new listing. */
  readonly offeredBy = computed(
    () => this.form.fields.offeredBy.value() ?? (this.companyId() && !this.base()?.submittedAt ? 'agent' : null),
  );

  readonly hasPendingPhotos = computed(() => this.photos.pending() || this.floorPlan.pending());
  private readonly pictures = computed(() => ({
    photos: this.photos.ids(),
    floorPlan: this.floorPlan.ids()[0] ?? null,
  }));
  private readonly facts = computed(() => ({ ...this.form.value(), ...this.pictures() }));
  private readonly changed = computed(() => changedFacts(this.form.base(), this.facts()));

  /** What the facts that were changed both here and elsewhere had been before either change. */
  private readonly beforeClash = signal<Partial<ListingFacts>>({});
  /** The facts in which sending this form would replace a change made elsewhere. */
  readonly clashes = computed(() => this.changed().filter((name) => name in this.beforeClash()));

  private readonly draft = computed((): DeviceDraft => {
    const changed = this.changed();
    return {
      changes: only(this.facts(), changed),
      base: only({ ...this.form.base(), ...this.beforeClash() }, changed),
      companyId: this.chosenCompanyId(),
      prices: this.prices(),
      photos: changed.includes('photos') || this.photos.pending() ? this.photos.snapshot() : undefined,
      floorPlan: changed.includes('floorPlan') || this.floorPlan.pending() ? this.floorPlan.snapshot() : undefined,
    };
  });
  readonly hasChanges = computed(() => hasUnsentWork(this.draft()));

  constructor() {
    effect(() => {
      const [loaded, listing] = [this.loaded(), this.source.listing()];
      untracked(() => {
        if (this.isReady() && listing) this.follow(listing);
        else if (!this.isReady() && loaded && (listing || !loaded.listingId)) this.begin(listing, loaded);
      });
    });
    effect(() => {
      this.pictures();
      untracked(() => this.copyPicturesToForm());
    });
    effect(() => {
      if (this.isReady()) this.keepOnDevice();
    });
    this.tabs.opened.pipe(takeUntilDestroyed()).subscribe(({ listingId, draftId }) => {
      if ((listingId && listingId === this.listingId()) || (draftId && draftId === this.draftId))
        this.isInOtherTab.set(true);
    });
  }

  async open(identity: DraftIdentity): Promise<void> {
    this.draftId = identity.draftId ?? '';
    const draft = await this.drafts.load(identity);
    this.wasRestored.set(draft !== undefined);
    this.listingId.set(draft?.listingId ?? identity.listingId);
    this.loaded.set(draft ?? { ...identity, changes: {} });
    this.isReady.set(false);
    this.isInOtherTab.set(false);
    this.tabs.announce({ listingId: this.listingId(), draftId: this.draftId });
  }

  /** Carries on from where the other tab has got to. */
  takeBack(): Promise<void> {
    return this.open({ listingId: this.listingId(), draftId: this.draftId });
  }

  /** Resolves once what is typed would survive the app being killed. */
  saveOnDevice(): Promise<void> {
    this.keepOnDevice();
    return this.drafts.settled();
  }

  /** The listing was deleted elsewhere: what was typed for it carries on as a new one. */
  detach(): void {
    this.drafts.remove({ listingId: this.listingId() });
    this.listingId.set(undefined);
    this.loaded.update((draft) => draft && { ...draft, listingId: undefined, base: undefined });
  }

  discardChanges(): void {
    this.wasRestored.set(false);
    this.begin(this.base(), { changes: {} });
  }

  /** The facts to send, or nothing while the form shows problems. */
  validate(purpose: Purpose): ListingFacts | undefined {
    const facts = { ...this.facts(), offeredBy: this.offeredBy() };
    const hidden = FACT_NAMES.filter((name) => !suitsDealKind(name, facts.dealKind));
    this.form.patch({ ...facts, ...(facts.dealKind && Object.fromEntries(hidden.map((name) => [name, null]))) });
    return this.form.validate(purpose === 'review' ? CompleteFacts : ListingFacts);
  }

  /** The listing to attach a document to. One that is made for it gets what is typed so far, for other devices to see. */
  async requireListing(): Promise<Listing> {
    const known = this.base();
    if (known) return known;
    const created = await this.create();
    this.lastSent = ListingFacts.safeParse({ ...this.facts(), offeredBy: this.offeredBy() }).data;
    const saved = this.lastSent ? await this.saver.save(created, this.lastSent) : created;
    this.follow(saved);
    return saved;
  }

  async send(purpose: Purpose, facts: ListingFacts): Promise<Listing> {
    const seen = this.base() ?? (await this.create());
    this.lastSent = facts;
    const saved = await (purpose === 'review'
      ? this.saver.submit(seen, facts, (unsubmitted) => this.adopt(unsubmitted))
      : this.saver.save(seen, facts));
    if (purpose === 'review') this.prices.set({});
    this.adopt(saved);
    if (this.draftId) this.drafts.remove({ draftId: this.draftId });
    return saved;
  }

  private async create(): Promise<Listing> {
    const created = await this.saver.createEmptyDraft(this.draftId, this.companyId());
    this.drafts.move({ ...this.draft(), draftId: this.draftId, listingId: created.id });
    this.base.set(created);
    this.listingId.set(created.id);
    return created;
  }

  private adopt(saved: Listing): void {
    this.form.reset(factsOf(saved));
    this.copyPicturesToForm();
    this.beforeClash.set({});
    this.base.set(saved);
    this.source.read.set(saved);
    this.keepOnDevice();
  }

  private keepOnDevice(): void {
    if (this.isInOtherTab()) return;
    const identity = { listingId: this.listingId(), draftId: this.draftId };
    if (this.hasChanges() || this.prices().rate) this.drafts.save({ ...this.draft(), ...identity });
    else this.drafts.remove(identity);
    untracked(() => [this.photos, this.floorPlan].forEach((list) => list.releaseFinished()));
  }

  /** Puts the draft over the version that it was typed on, and then follows the listing as it is now. */
  private begin(listing: Listing | undefined, draft: DeviceDraft): void {
    const seen = { ...factsOf(listing ?? EMPTY_FACTS), ...draft.base };
    this.form.reset(seen);
    this.form.patch(draft.changes);
    this.chosenCompanyId.set(draft.companyId);
    this.prices.set(draft.prices ?? {});
    this.beforeClash.set({});
    void this.photos.restore(draft.photos ?? []);
    void this.floorPlan.restore(draft.floorPlan ?? []);
    this.copyPicturesToLists();
    if (listing) this.follow(listing);
    this.isReady.set(true);
  }

  private follow(listing: Listing): void {
    if (listing.revision < (this.base()?.revision ?? 0)) return;
    const [before, newer] = [this.form.base(), factsOf(listing)];
    this.copyPicturesToForm();
    const differing = this.form.rebase(newer, (name) => ({
      en: formatFact(name, newer, 'en'),
      ru: formatFact(name, newer, 'ru'),
    }));
    const notOurs = changedFacts(this.lastSent ?? before, newer);
    const clashes = differing.filter((name) => notOurs.includes(name));
    this.form.patch(
      only(
        this.form.value(),
        differing.filter((name) => !clashes.includes(name)),
      ),
    );
    this.beforeClash.update((earlier) => ({ ...only(before, clashes), ...only(earlier, this.changed()) }));
    this.base.set(listing);
    this.copyPicturesToLists();
  }

  private copyPicturesToLists(): void {
    const { photos, floorPlan } = this.form.value();
    this.photos.setIds(photos);
    this.floorPlan.setIds(floorPlan ? [floorPlan] : []);
  }

  private copyPicturesToForm(): void {
    this.form.patch(only(this.pictures(), changedFacts(this.form.value(), this.facts())));
  }
}
