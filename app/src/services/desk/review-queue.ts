import { computed, inject, signal } from '@angular/core';
import { deskApi } from '#shared/desk/desk-api';
import type { QueueItem } from '#shared/desk/review';
import { Api } from '../api/api';
import { injectPagedRead } from '../api/paged-read';
import { Session } from '../session/session';
import { onDeskChange } from './desk-changes';

const PAGE_SIZE = 50;

type Version = Pick<QueueItem, 'id' | 'revision'>;
const keyOf = ({ id, revision }: Version): string => `${id} ${revision}`;

/** The live queue of one screen. Make it in an injection context. */
export class ReviewQueue {
  private readonly api = inject(Api);
  private readonly session = inject(Session);
  /** A reply that was on its way during a decision must not bring the submission back. */
  private readonly decided = signal<ReadonlySet<string>>(new Set());

  readonly list = injectPagedRead((cursor) => this.api.call(deskApi.queue, { query: { cursor, limit: PAGE_SIZE } }));
  readonly items = computed(() => this.list.items().filter((item) => !this.decided().has(keyOf(item))));

  constructor() {
    onDeskChange(['listing'], this.list.reload);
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

  /** Drops a submission that has been decided, and names the one to open next. */
  finish(version: Version): string | undefined {
    const next = this.nextFree(version.id);
    this.decided.update((keys) => new Set(keys).add(keyOf(version)));
    return next;
  }
}
