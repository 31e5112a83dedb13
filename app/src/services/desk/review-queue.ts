import { computed, inject, signal } from '@angular/core';
import type { deskApi } from '#shared/desk/desk-api';
import type { QueueItem } from '#shared/desk/review';
import type { QueueQuery } from '#shared/desk/supplier';
import type { Page } from '#shared/http/page';
import type { Listing } from '#shared/listings/listing';
import { Api } from '../api/api';
import { injectPagedRead, type PagedRead } from '../api/paged-read';
import { Session } from '../session/session';
import { rereadOnChange } from '../reread-on-change';

/** New evidence brings the same revision back, at a later time. */
type Version = Pick<Listing, 'id' | 'revision' | 'submittedAt'>;
const keyOf = ({ id, revision, submittedAt }: Version): string => [id, revision, submittedAt].join();

/** A live list that waits for a curator. Make it in an injection context. */
export class ReviewQueue {
  private readonly api = inject(Api);
  private readonly session = inject(Session);
  /** A reply that was on its way during a decision must not bring the submission back. */
  private readonly decided = signal<ReadonlySet<string>>(new Set());

  readonly list: PagedRead<Page<QueueItem>>;
  readonly items = computed(() => this.list.items().filter((item) => !this.decided().has(keyOf(item))));

  constructor(endpoint: (typeof deskApi)['queue' | 'rechecks'], query: () => QueueQuery = () => ({})) {
    this.list = injectPagedRead((cursor) => this.api.call(endpoint, { query: { ...query(), cursor } }), {
      keepPrevious: true,
    });
    rereadOnChange(['listing'], this.list.reload);
  }

  find(id: string | undefined): QueueItem | undefined {
    return this.items().find((item) => item.id === id);
  }

  /** The first submission after this one, going round, that no other curator has taken. */
  nextFree(id?: string): string | undefined {
    const items = this.items();
    const place = items.findIndex((item) => item.id === id);
    const others = [...items.slice(place + 1), ...items.slice(0, Math.max(place, 0))];
    return others.find(({ takenBy }) => !takenBy || takenBy.id === this.session.userId())?.id;
  }

  neighbour(id: string | undefined, step: 1 | -1): string | undefined {
    const items = this.items();
    return items[items.findIndex((item) => item.id === id) + step]?.id;
  }

  drop(version: Version): void {
    this.decided.update((keys) => new Set(keys).add(keyOf(version)));
  }
}
