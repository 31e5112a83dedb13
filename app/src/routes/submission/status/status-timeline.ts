import { Component, computed, inject, input } from '@angular/core';
import type { Listing } from '#shared/listings/listing';
import { statusNames } from '#shared/listings/listing-texts';
import type { ListingStatus } from '#shared/listings/listing-workflow';
import { listingsApi } from '#shared/listings/listings-api';
import type { StatusEvent } from '#shared/workflow/status-event';
import { Api } from '../../../services/api/api';
import { injectPagedRead } from '../../../services/api/paged-read';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DatePipe, TextPipe } from '../../../shared/language/pipes';
import { LoadMore } from '../../../shared/states/load-more';
import { ReadState } from '../../../shared/states/read-state';
import { remarkLines } from './remark-lines';
import { statusTexts } from './status-texts';

@Component({
  selector: 'kv-status-timeline',
  imports: [DatePipe, LoadMore, ReadState, TextPipe],
  host: { class: 'card' },
  template: `
    <h2>{{ t().timeline }}</h2>
    <kv-read-state [read]="events" shape="text" />
    <ol [attr.aria-label]="t().timeline">
      @for (step of steps(); track step.id) {
        <li [attr.data-status]="step.to">
          <b>{{ step.name | text }}</b>
          <span class="muted small">{{ step.at | date: 'dayTime' }} · {{ step.by }}</span>
          @for (line of step.remarks; track $index) {
            <p class="user-text"><b [textContent]="line.label ? line.label + ': ' : ''"></b>{{ line.text }}</p>
          }
        </li>
      }
    </ol>
    <kv-load-more [list]="events" />
  `,
  styleUrl: './status-timeline.scss',
})
export class StatusTimeline {
  private readonly api = inject(Api);
  private readonly language = injectLanguage();

  readonly listing = input.required<Listing>();

  protected readonly t = injectTexts(statusTexts);
  protected readonly events = injectPagedRead(
    (cursor) => this.api.call(listingsApi.timeline, { params: { id: this.listing().id }, query: { cursor } }),
    { cache: () => ({ key: `timeline ${this.listing().id}`, scope: 'private' }), keepPrevious: true, rereads: false },
  );

  protected readonly steps = computed(() =>
    this.events.items().map((event) => ({
      ...event,
      name: event.from === event.to ? statusTexts.repriced : statusNames[event.to as ListingStatus],
      remarks: remarkLines(event.note, event.fieldRemarks ?? {}, this.language()),
      by: this.nameOf(event),
    })),
  );

  private nameOf({ byUserId, isByOwner }: StatusEvent): string {
    const { ownerId, companyId } = this.listing();
    if (byUserId === null) return this.t().byService;
    if (!isByOwner && byUserId !== ownerId) return this.t().byCurator;
    return companyId ? this.t().byCompany : this.t().byOwner;
  }
}
