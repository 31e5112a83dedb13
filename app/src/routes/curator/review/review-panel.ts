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
  signal,
  untracked,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { takeUntilDestroyed, toObservable, toSignal } from '@angular/core/rxjs-interop';
import { arrowUndoOutline } from 'ionicons/icons';
import { catchError, EMPTY, filter, map, startWith, switchMap, timer } from 'rxjs';
import { deskApi } from '#shared/desk/desk-api';
import type { Listing } from '#shared/listings/listing';
import { listingsApi, type Approval } from '#shared/listings/listings-api';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectWrite } from '../../../services/api/write';
import { ReviewAhead } from '../../../services/desk/review-ahead';
import { LiveUpdates } from '../../../services/live-updates';
import { injectTexts } from '../../../shared/language/current-language';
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

/** The second half of a double tap or key bounce must not land on a submission that has only just appeared. */
const SETTLING_MS = 500;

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
  private readonly life = inject(DestroyRef);
  readonly listingId = input.required<string>();
  readonly nextId = input<string>();
  readonly decided = output<Listing>();
  readonly skipped = output();

  protected readonly t = injectTexts(reviewTexts);
  protected readonly withdrawnIcon = arrowUndoOutline;
  protected readonly read = injectRead(() => this.api.call(deskApi.review, { params: { id: this.listingId() } }));
  private readonly readAhead = computed(() => this.ahead.peek(this.listingId()));
  protected readonly isWithdrawn = computed(() => this.read.failure()?.status === 404);
  protected readonly review = computed(() =>
    this.isWithdrawn() ? undefined : (this.read.value() ?? this.readAhead()),
  );
  private readonly revision = computed(() => this.review()?.listing.revision);
  protected readonly isWaiting = computed(() => this.review()?.listing.actions.includes('approve') ?? false);
  private readonly status = computed(() => this.review()?.listing.status);
  protected readonly isPublished = computed(() => this.status() === 'published');
  protected readonly isAtDesk = computed(() => this.isWaiting() || this.isPublished());

  protected readonly seen = new WhatWasSeen(this.review);
  protected readonly ticks = linkedSignal<number | undefined, Ticks>({
    source: this.revision,
    computation: () => ({}),
  });
  private readonly hasSettled = toSignal(
    toObservable(this.seen.revision).pipe(
      switchMap((revision) =>
        timer(SETTLING_MS).pipe(
          map(() => revision !== undefined),
          startWith(false),
        ),
      ),
    ),
  );

  protected readonly writing = injectWrite();
  private readonly archiving = injectArchiving();
  protected readonly isReturning = signal(false);
  protected readonly canTick = computed(() => this.isAtDesk() && !this.seen.isOvertaken());
  private readonly isUpToDate = computed(() => !this.seen.isOvertaken() && this.seen.lateEvidence().length === 0);
  private readonly canWrite = computed(() => this.isUpToDate() && !this.writing.disabled());
  protected readonly canDecide = computed(() => this.isWaiting() && this.canWrite());
  protected readonly canApprove = computed(() => this.canDecide() && this.hasSettled() === true);
  protected readonly canSave = computed(() => this.isPublished() && this.canWrite() && this.hasSettled() === true);

  protected readonly checks = viewChild(ReviewChecks);
  private readonly reading = viewChild.required<ElementRef<HTMLElement>>('reading');

  constructor() {
    // Space and the arrows then scroll the submission, and a screen reader starts at its top.
    afterNextRender(() => this.reading().nativeElement.focus({ preventScroll: true }));
    useShortcuts({
      a: () => this.approve(),
      s: () => this.saveTicks(),
      r: () => this.isReturning.set(this.canDecide()),
    });
    inject(LiveUpdates)
      .on('listing', this.listingId)
      .pipe(
        filter(() => !this.writing.busy()),
        takeUntilDestroyed(),
      )
      .subscribe(() => void this.read.reload());
    // Taking is only a courtesy to colleagues, so its failure is not worth the curator's attention.
    toObservable(this.status)
      .pipe(
        filter(Boolean),
        // One that is published while it is open has just been dealt with.
        filter((status, index) => status === 'in_review' || (status === 'published' && index === 0)),
        switchMap(() =>
          this.api.call(deskApi.take, { params: { id: this.listingId() } }).pipe(catchError(() => EMPTY)),
        ),
        takeUntilDestroyed(),
      )
      .subscribe();
    effect(() => {
      const nextId = this.nextId();
      if (nextId && this.revision()) untracked(() => this.ahead.read(nextId));
    });
  }

  private requestFor(listing: Listing): { params: { id: string }; body: Approval } {
    return { params: { id: listing.id }, body: approvalOf(listing, this.ticks(), this.seen.evidenceIds()) };
  }

  protected async approve(): Promise<void> {
    const listing = this.review()?.listing;
    if (!listing || !this.canApprove()) return;
    const request = this.requestFor(listing);
    this.conclude(
      await this.writing.run(() => this.api.call(listingsApi.approve, request), {
        retry: () => this.approve(),
        done: this.t().approved,
      }),
    );
  }

  protected async saveTicks(): Promise<void> {
    const listing = this.review()?.listing;
    if (!listing || !this.canSave()) return;
    const request = this.requestFor(listing);
    this.conclude(
      await this.writing.run(() => this.api.call(deskApi.recheck, request), {
        retry: () => this.saveTicks(),
        done: this.t().ticksSaved,
      }),
    );
  }

  protected async archive(id: string): Promise<void> {
    this.conclude(await this.archiving(id, () => this.archive(id)));
  }

  protected conclude(listing: Listing | undefined): void {
    if (this.life.destroyed) return;
    if (listing) this.decided.emit(listing);
    else void this.read.reload();
  }
}
