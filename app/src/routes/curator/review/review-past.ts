import { Component, input } from '@angular/core';
import type { Review } from '#shared/desk/review';
import { reportReasonNames } from '#shared/trust/report';
import { injectTexts } from '../../../shared/language/current-language';
import { DatePipe, TextPipe } from '../../../shared/language/pipes';
import { reviewTexts } from './review-texts';

/** What stands against a listing: why it was taken down, and its open reports. */
@Component({
  selector: 'kv-review-past',
  template: `
    @if (review().takedown; as takedown) {
      <h3>{{ takedown.curatorName === null ? t().takenDownWithOwner : t().takenDown }}</h3>
      <p class="user-text">{{ takedown.reason }}</p>
      <p class="small">
        {{ takedown.curatorName ? takedown.curatorName + ' · ' : '' }}{{ takedown.at | date: 'dayTime' }}
      </p>
    }
    @if (review().openReports.length > 0) {
      <h3>{{ t().openReports }}</h3>
      @for (report of review().openReports; track report.id) {
        <p>
          <b>{{ reasonNames[report.reason] | text }}</b>
          <span class="small"> · {{ report.createdAt | date: 'day' }}</span>
        </p>
        <p class="user-text">{{ report.text }}</p>
      }
    }
  `,
  styles: `
    p {
      margin: 0;
    }
    p + h3 {
      margin-top: 12px;
    }
  `,
  imports: [DatePipe, TextPipe],
})
export class ReviewPast {
  readonly review = input.required<Review>();

  protected readonly t = injectTexts(reviewTexts);
  protected readonly reasonNames = reportReasonNames;
}
