import { Component, effect, inject, input, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { LISTING_STATUSES } from '#shared/listings/listing-workflow';
import { injectAgentInviting } from '../../services/agent-inviting';
import { UnknownAgents } from '../../shared/imports/unknown-agents';
import { injectTexts } from '../../shared/language/current-language';
import { NumberPipe } from '../../shared/language/pipes';
import { Page } from '../../shared/layout/page';
import { StatusChip } from '../../shared/listings/status-chip';
import { ReadState } from '../../shared/states/read-state';
import { CurrentFeed } from './current-feed';
import { FeedAttention } from './feed-attention';
import { FeedConnection } from './feed-connection';
import { FeedHistory } from './feed-history';
import { FeedStatus } from './feed-status';
import { feedTexts } from './feed-texts';

@Component({
  selector: 'kv-feed-page',
  imports: [
    RouterLink,
    Page,
    ReadState,
    StatusChip,
    NumberPipe,
    UnknownAgents,
    FeedStatus,
    FeedAttention,
    FeedHistory,
    FeedConnection,
  ],
  providers: [CurrentFeed],
  templateUrl: './feed-page.html',
  styleUrl: './feed-page.scss',
})
export class FeedPage {
  private readonly page = viewChild.required(Page);
  readonly id = input.required<string>();
  protected readonly current = inject(CurrentFeed);
  protected readonly inviting = injectAgentInviting(() => this.current.read.value()?.companyId);
  protected readonly t = injectTexts(feedTexts);
  protected readonly statuses = LISTING_STATUSES;

  constructor() {
    effect(() => this.current.id.set(this.id()));
  }

  protected sync(): void {
    this.page().scrollToTop();
    void this.current.sync();
  }
}
