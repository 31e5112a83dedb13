import { inject, Injectable } from '@angular/core';
import { catchError, EMPTY, Subject, switchMap } from 'rxjs';
import { deskApi } from '#shared/desk/desk-api';
import type { Review } from '#shared/desk/review';
import { Api } from '../api/api';

/** Reads the next submission while the curator looks at this one, so that it opens with no wait. */
@Injectable({ providedIn: 'root' })
export class ReviewAhead {
  private readonly api = inject(Api);
  private readonly wanted = new Subject<string>();
  private held: Review | undefined;

  constructor() {
    // A failure here is not shown: opening the submission reads it again, and reports then.
    this.wanted
      .pipe(switchMap((id) => this.api.call(deskApi.review, { params: { id } }).pipe(catchError(() => EMPTY))))
      .subscribe((review) => (this.held = review));
  }

  read(id: string): void {
    this.wanted.next(id);
  }

  /** Gives it once: by a later opening, it would be out of date. */
  handOver(id: string): Review | undefined {
    const review = this.held;
    if (review?.listing.id !== id) return undefined;
    this.held = undefined;
    return review;
  }
}
