import { Component, inject, input } from '@angular/core';
import type { Feed } from '#shared/feeds/feed';
import { feedsApi } from '#shared/feeds/feeds-api';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { ImportQuestion } from '../../shared/imports/import-question';
import { ImportRowView } from '../../shared/imports/import-row';
import { injectTexts } from '../../shared/language/current-language';
import { NumberPipe } from '../../shared/language/pipes';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';
import { CurrentFeed } from './current-feed';
import { feedTexts } from './feed-texts';

/** The offers of which something was not taken. */
@Component({
  selector: 'kv-feed-attention',
  imports: [ImportRowView, ImportQuestion, LoadMore, ReadState, NumberPipe],
  host: { class: 'stack' },
  template: `
    @let isBusy = current.disabled() || !!feed().progress;
    <section class="card waiting">
      <div class="row">
        <h2 class="text-waiting">{{ t().attention }}</h2>
        <b>{{ feed().attentionCount | number }}</b>
      </div>
      <p class="small">{{ t().attentionText }}</p>
      @if (feed().questionCount > 1) {
        <button class="btn" [disabled]="isBusy" (click)="current.updateAll(feed().questionCount)">
          {{ t().updateAll(feed().questionCount) }}
        </button>
      }
    </section>
    <kv-read-state [read]="offers" />
    @if (offers.items().length > 0) {
      <ul class="card flush" [class.outdated]="offers.isOutdated()" [attr.aria-label]="t().attention">
        @for (row of offers.items(); track row.index) {
          <li>
            <kv-import-row [row]="row">
              @if (row.question?.answer === null && row.question; as question) {
                <kv-import-question
                  [question]="question"
                  [disabled]="isBusy"
                  (answered)="current.answer({ listingId: question.listingId, answer: $event })"
                />
              }
            </kv-import-row>
          </li>
        }
      </ul>
      <kv-load-more [list]="offers" />
    }
  `,
})
export class FeedAttention {
  private readonly api = inject(Api);
  readonly feed = input.required<Feed>();
  protected readonly current = inject(CurrentFeed);
  protected readonly t = injectTexts(feedTexts);
  protected readonly offers = injectPagedRead(
    (cursor) =>
      this.current.lastRunId()
        ? this.api.call(feedsApi.attention, { ...this.current.request(), query: { cursor } })
        : null,
    { keepPrevious: true },
  );
}
