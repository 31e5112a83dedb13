import { inject } from '@angular/core';
import { deskApi } from '#shared/desk/desk-api';
import type { Listing } from '#shared/listings/listing';
import { QueueFilter } from '../../services/desk/queue-filter';
import { ReviewQueue } from '../../services/desk/review-queue';

const PAGE_SIZE = 50;

/** Both lists that a curator works through. When one runs out, the other follows. Make it in an injection context. */
export class DeskWork {
  readonly filter = inject(QueueFilter);
  readonly submissions = new ReviewQueue(deskApi.queue, () => ({ ...this.filter.query(), limit: PAGE_SIZE }));
  readonly rechecks = new ReviewQueue(deskApi.rechecks);

  listOf(id: string | undefined): ReviewQueue {
    return this.rechecks.find(id) ? this.rechecks : this.submissions;
  }

  nextFree(id: string | undefined): string | undefined {
    return this.listOf(id).nextFree(id) ?? this.submissions.nextFree(id) ?? this.rechecks.nextFree(id);
  }

  /** Drops a listing that has been dealt with, and names the one to open next. */
  finish(listing: Listing): string | undefined {
    const [next, recheck] = [this.nextFree(listing.id), this.rechecks.find(listing.id)];
    this.submissions.drop(listing);
    if (recheck) this.rechecks.drop(recheck);
    return next;
  }
}
