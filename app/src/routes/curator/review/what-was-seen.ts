import { computed, linkedSignal, type Signal, type WritableSignal } from '@angular/core';
import type { Review } from '#shared/desk/review';
import type { Evidence } from '#shared/trust/evidence';

/** Keeps the first value that the source has, until another is set. */
function firstOf<Value>(source: () => Value | undefined): WritableSignal<Value | undefined> {
  return linkedSignal<Value | undefined, Value | undefined>({
    source,
    computation: (value, earlier) => earlier?.value ?? value,
  });
}

/** What a curator is looking at. A version or a document that arrives later needs a deliberate look before a decision. */
export class WhatWasSeen {
  readonly revision = firstOf(() => this.review()?.listing.revision);
  readonly evidenceIds = firstOf(() => this.review()?.evidence.map(({ id }) => id));
  readonly isOvertaken = computed(() => this.review()?.listing.revision !== this.revision());
  readonly lateEvidence = computed(() => {
    const seen = this.evidenceIds();
    return this.review()?.evidence.filter(({ id }) => !seen?.includes(id)) ?? [];
  });

  private readonly review: Signal<Review | undefined>;

  constructor(review: Signal<Review | undefined>) {
    this.review = review;
  }

  addEvidence({ id }: Evidence): void {
    const present = this.review()?.evidence.map((each) => each.id);
    this.evidenceIds.update((seen) => present?.filter((each) => each === id || seen?.includes(each)));
  }
}
