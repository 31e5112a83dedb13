import { computed, linkedSignal, signal, type Signal, type WritableSignal } from '@angular/core';
import type { Review } from '#shared/desk/review';
import type { Evidence } from '#shared/trust/evidence';

/** Keeps the first value that the source has, until another is set. */
function firstOf<Value>(source: () => Value | undefined): WritableSignal<Value | undefined> {
  return linkedSignal<Value | undefined, Value | undefined>({
    source,
    computation: (value, earlier) => earlier?.value ?? value,
  });
}

const versionOf = (review: Review | undefined): string | undefined =>
  review && [review.listing.revision, review.listing.status, review.recheckCount].join();

/** What a curator is looking at. A version, a decision or a document that comes later needs a deliberate look. */
export class WhatWasSeen {
  private readonly accepted = firstOf(() => this.review());
  private readonly firstEvidence = firstOf(() => this.review()?.evidence.map(({ id }) => id));
  private readonly opened = signal<ReadonlySet<string>>(new Set());
  private readonly unopened = computed(() => this.review()?.evidence.filter(({ id }) => !this.opened().has(id)) ?? []);

  /** Changes with each new revision, and with each decision on one. */
  readonly version = computed(() => versionOf(this.review()));
  readonly isOvertaken = computed(() => this.version() !== versionOf(this.accepted()));
  readonly hasNewRevision = computed(() => this.review()?.listing.revision !== this.accepted()?.listing.revision);
  /** Attached while the curator was reading, and not opened since. */
  readonly lateEvidence = computed(() => {
    const first = this.firstEvidence();
    return this.unopened().filter(({ id }) => !first?.includes(id));
  });
  /** The late documents, and then the others that neither a decision has covered nor this curator has opened. */
  readonly newEvidence = computed(() => {
    const uncovered = this.unopened().filter(({ id }) => this.review()?.newEvidenceIds.includes(id));
    return [...new Set([...this.lateEvidence(), ...uncovered])];
  });

  private readonly review: Signal<Review | undefined>;

  constructor(review: Signal<Review | undefined>) {
    this.review = review;
  }

  catchUp(): void {
    this.accepted.set(this.review());
  }

  addEvidence({ id }: Evidence): void {
    this.opened.update((ids) => new Set(ids).add(id));
  }
}
