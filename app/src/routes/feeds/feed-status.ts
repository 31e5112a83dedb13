import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Feed } from '#shared/feeds/feed';
import { describeWithdrawal } from '#shared/feeds/hold-texts';
import { describeSweepingChange } from '#shared/imports/second-look';
import { screens } from '#shared/site/screens';
import { FactChanges } from '../../shared/imports/fact-changes';
import { injectTexts } from '../../shared/language/current-language';
import { AgoPipe, DatePipe, NumberPipe, TextPipe } from '../../shared/language/pipes';
import { ProgressBar } from '../../shared/states/progress-bar';
import { CurrentFeed } from './current-feed';
import { feedStates, stateOf, totalsOf } from './feed-state';
import { feedTexts } from './feed-texts';

/** What the feed's last run did, or what it waits for. */
@Component({
  selector: 'kv-feed-status',
  imports: [RouterLink, FactChanges, ProgressBar, AgoPipe, DatePipe, NumberPipe, TextPipe],
  templateUrl: './feed-status.html',
})
export class FeedStatus {
  readonly feed = input.required<Feed>();
  protected readonly current = inject(CurrentFeed);
  protected readonly t = injectTexts(feedTexts);
  protected readonly state = computed(() => stateOf(this.feed()));
  protected readonly tone = computed(() => (this.state() === 'running' ? 'accent' : feedStates[this.state()].tone));
  protected readonly screens = screens;
  protected readonly totalsOf = totalsOf;
  protected readonly describeWithdrawal = describeWithdrawal;
  protected readonly describeChange = describeSweepingChange;
}
