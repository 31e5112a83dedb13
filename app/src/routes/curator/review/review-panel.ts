import {
  afterNextRender,
  Component,
  computed,
  DestroyRef,
  effect,
  inject,
  input,
  linkedSignal,
  output,
  untracked,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { takeUntilDestroyed, toObservable } from '@angular/core/rxjs-interop';
import { arrowUndoOutline } from 'ionicons/icons';
import { combineLatest, EMPTY, filter, switchMap } from 'rxjs';
import { deskApi } from '#shared/desk/desk-api';
import type { Review } from '#shared/desk/review';
import type { Listing } from '#shared/listings/listing';
import { listingsApi } from '#shared/listings/listings-api';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectWrite } from '../../../services/api/write';
import { injectIsOnScreen } from '../../../services/desk/on-screen';
import { ReviewAhead } from '../../../services/desk/review-ahead';
import { ReviewClaims } from '../../../services/desk/review-claims';
import { LiveUpdates } from '../../../services/live-updates';
import { Session } from '../../../services/session/session';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { injectSettled } from '../../../shared/layout/stray-taps';
import { StatusChip } from '../../../shared/listings/status-chip';
import { EmptyState } from '../../../shared/states/empty-state';
import { ReadState } from '../../../shared/states/read-state';
import { injectArchiving } from '../archiving';
import { useShortcuts } from '../shortcuts';
import { ReturnSheet } from './return-sheet';
import { approvalOf, ReviewChecks, type Ticks } from './review-checks';
import { ReviewDetails } from './review-details';
import { reviewTexts } from './review-texts';
import { WhatWasSeen } from './what-was-seen';

/** One submission and the decision on it. Its state belongs to that submission, so make a new one for the next. */
@Component({
  selector: 'kv-review-panel',
  templateUrl: './review-panel.html',
  styleUrl: './review-panel.scss',
  imports: [ReadState, EmptyState, StatusChip, ReviewDetails, ReviewChecks, ReturnSheet],
})
export class ReviewPanel {
  private readonly api = inject(Api);
  private readonly ahead = inject(ReviewAhead);
  private readonly claims = inject(ReviewClaims);
  private readonly session = inject(Session);
  private readonly language = injectLanguage();
  private readonly life = inject(DestroyRef);
  readonly listingId = input.required<string>();
  readonly nextId = input<string>();
  readonly decided = output<Listing>();
  readonly skipped = output();

  protected readonly t = injectTexts(reviewTexts);
  protected readonly withdrawnIcon = arrowUndoOutline;
  protected readonly read = injectRead(() => this.api.call(deskApi.review, { params: { id: this.listingId() } }));
  private readonly readAhead = computed(() => this.ahead.handOver(this.listingId()));
  protected readonly isWithdrawn = computed(() => this.read.failure()?.status === 404);
  protected readonly review = computed(() =>
    this.isWithdrawn() ? undefined : (this.read.value() ?? this.readAhead()),
  );
  /** The sheet with a half-typed remark outlives a withdrawal. */
  protected readonly lastReview = linkedSignal<Review | undefined, Review | undefined>({
    source: this.review,
    computation: (review, earlier) => review ?? earlier?.value,
  });
  protected readonly isWaiting = computed(() => this.review()?.listing.actions.includes('approve') ?? false);
  protected readonly isPublished = computed(() => this.review()?.listing.status === 'published');
  protected readonly isAtDesk = computed(() => this.isWaiting() || this.isPublished());

  protected readonly seen = new WhatWasSeen(this.review);
  protected readonly ticks = linkedSignal<string | undefined, Ticks>({
    source: this.seen.version,
    computation: () => ({}),
  });
  /** What has happened since the curator opened the listing, and stands in the way of a decision. */
  protected readonly hindrance = computed(() => {
    if (this.isWithdrawn()) return this.t().withdrawn;
    if (this.isAtDesk() && this.seen.hasNewRevision()) return this.t().newVersion;
    if (this.seen.isOvertaken()) return this.review()?.lastChange?.[this.language()];
    return this.isAtDesk() && this.seen.lateEvidence().length > 0 ? this.t().lateEvidence : undefined;
  });

  protected readonly writing = injectWrite();
  private readonly archiving = injectArchiving();
  protected readonly canTick = computed(() => this.isAtDesk() && !this.seen.isOvertaken());
  private readonly isUpToDate = computed(() => this.canTick() && this.seen.lateEvidence().length === 0);
  private readonly hasSettled = injectSettled(() => this.isUpToDate() && this.seen.version());
  private readonly canWrite = computed(() => this.isUpToDate() && !this.writing.disabled());
  protected readonly canDecide = computed(() => this.isWaiting() && this.canWrite());
  protected readonly canApprove = computed(() => this.canDecide() && this.hasSettled());
  protected readonly canSave = computed(() => this.isPublished() && this.canWrite() && this.hasSettled());

  private readonly isMineToTake = computed(() => {
    const taker = this.review()?.takenBy;
    return this.canTick() && (!taker || taker.id === this.session.userId());
  });

  private readonly returnSheet = viewChild(ReturnSheet);
  protected readonly checks = viewChild(ReviewChecks);
  private readonly reading = viewChild.required<ElementRef<HTMLElement>>('reading');

  constructor() {
    // Space and the arrows then scroll the submission, and a screen reader starts at its top.
    afterNextRender(() => this.reading().nativeElement.focus({ preventScroll: true }));
    useShortcuts({
      a: () => this.approve(),
      s: () => this.saveTicks(),
      r: () => this.startReturn(),
    });
    inject(LiveUpdates)
      .on('listing', this.listingId)
      .pipe(
        filter(() => !this.writing.busy()),
        takeUntilDestroyed(),
      )
      .subscribe(() => void this.read.reload());
    combineLatest([toObservable(this.isMineToTake), injectIsOnScreen()])
      .pipe(
        switchMap(([isMine, isOnScreen]) => (isMine && isOnScreen ? this.claims.hold(this.listingId()) : EMPTY)),
        takeUntilDestroyed(),
      )
      .subscribe();
    effect(() => {
      const nextId = this.nextId();
      if (nextId && this.seen.version()) untracked(() => this.ahead.read(nextId));
    });
  }

  protected startReturn(): void {
    if (this.canDecide()) this.returnSheet()?.show();
  }

  protected async approve(): Promise<void> {
    const review = this.review();
    if (!review || !this.canApprove()) return;
    const request = { params: { id: review.listing.id }, body: approvalOf(review, this.ticks()) };
    this.conclude(
      await this.writing.run(() => this.api.call(listingsApi.approve, request), {
        retry: () => this.approve(),
        done: this.t().approved(review.listing.title),
      }),
    );
  }

  protected async saveTicks(): Promise<void> {
    const review = this.review();
    if (!review || !this.canSave()) return;
    const body = { ...approvalOf(review, this.ticks()), recheckCount: review.recheckCount };
    this.conclude(
      await this.writing.run(() => this.api.call(deskApi.recheck, { params: { id: review.listing.id }, body }), {
        retry: () => this.saveTicks(),
        done: this.t().ticksSaved(review.listing.title),
      }),
    );
  }

  protected async archive(listing: Listing): Promise<void> {
    this.conclude(await this.archiving(listing));
  }

  protected conclude(listing: Listing | undefined): void {
    if (this.life.destroyed) return;
    if (listing) this.decided.emit(listing);
    else void this.read.reload();
  }
}
