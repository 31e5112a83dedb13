import { Component, computed, inject } from '@angular/core';
import type { FeedRun } from '#shared/feeds/feed';
import { feedsApi } from '#shared/feeds/feeds-api';
import { describeHold } from '#shared/feeds/hold-texts';
import { formatNumber } from '#shared/language/numbers';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { commonTexts } from '../../shared/language/common-texts';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { DatePipe } from '../../shared/language/pipes';
import { ReadState } from '../../shared/states/read-state';
import { CurrentFeed } from './current-feed';
import { totalsOf } from './feed-state';
import { feedTexts } from './feed-texts';

const RUNS_AT_ONCE = 10;

@Component({
  selector: 'kv-feed-history',
  imports: [ReadState, DatePipe],
  host: { class: 'stack' },
  template: `
    <kv-read-state [read]="runs" />
    @if (finished().length > 0) {
      <section class="card">
        <h2>{{ t().history }}</h2>
        <ol class="stack" [attr.aria-label]="t().history">
          @for (run of finished(); track run.id) {
            <li>
              <p class="muted small">{{ run.finishedAt | date: 'dayTime' }}</p>
              <p class="user-text" [class.text-waiting]="run.hold" [class.text-danger]="run.problem && !run.hold">
                {{ resultOf(run) }}
              </p>
            </li>
          }
        </ol>
        @if (runs.hasMore()) {
          <button class="btn plain" [disabled]="runs.loadingMore()" (click)="runs.loadMore()">
            {{ runs.moreFailed() ? t().retry : t().showMore }}
          </button>
        }
      </section>
    }
  `,
})
export class FeedHistory {
  private readonly api = inject(Api);
  private readonly current = inject(CurrentFeed);
  private readonly language = injectLanguage();
  protected readonly t = injectTexts({ ...commonTexts, ...feedTexts });
  protected readonly runs = injectPagedRead(
    (cursor) =>
      this.current.lastRunId()
        ? this.api.call(feedsApi.runs, { ...this.current.request(), query: { cursor, limit: RUNS_AT_ONCE } })
        : null,
    { keepPrevious: true },
  );
  protected readonly finished = computed(() => this.runs.items().filter(({ finishedAt }) => finishedAt));

  protected resultOf({ counts, problem, hold }: FeedRun): string {
    const language = this.language();
    if (problem) return (hold ? describeHold(hold) : problem)[language];
    const deeds = totalsOf({ ...counts, unchanged: 0, skipped: 0, keptForDeals: 0 });
    const parts = deeds.map(({ name, count }) => `${name[language]}: ${formatNumber(count, language)}`);
    return parts.join(' · ') || this.t().noChanges;
  }
}
