import { computed, inject, Injectable } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { Mutex } from 'async-mutex';
import type { Observable } from 'rxjs';
import { isPublished, type ShortlistItem, type Vote } from '#shared/shortlists/shortlist';
import { shortlistsApi, type ItemChange } from '#shared/shortlists/shortlists-api';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectWrite, type WriteOptions } from '../../../services/api/write';
import { rereadOnChange } from '../../../services/reread-on-change';

/** The list on screen. Changes go one after another, so that quick taps on several cards all count. */
@Injectable()
export class OpenShortlist {
  private readonly api = inject(Api);
  private readonly write = injectWrite();
  private readonly queue = new Mutex();

  readonly id = inject(ActivatedRoute).snapshot.paramMap.get('id') ?? '';
  readonly read = injectRead(() => this.api.call(shortlistsApi.get, { params: { id: this.id } }), {
    cache: () => ({ key: `shortlist ${this.id}`, scope: 'private' }),
  });
  readonly disabled = this.write.disabled;
  readonly items = computed(() => this.read.value()?.items ?? []);
  readonly gone = computed(() => this.items().filter((item) => !isPublished(item)));
  /** What is ruled out comes last. */
  readonly published = computed(() =>
    this.items()
      .filter(isPublished)
      .toSorted((one, other) => Number(one.status === 'rejected') - Number(other.status === 'rejected')),
  );

  constructor() {
    rereadOnChange(['shortlist'], this.read.reload);
  }

  /** Sends a change and shows the list as it then is, also after a refusal. */
  send<Reply>(request: () => Observable<Reply>, options: WriteOptions): Promise<Reply | undefined> {
    return this.queue.runExclusive(async () => {
      const reply = await this.write.run(request, options);
      await this.read.reload();
      return reply;
    });
  }

  change(listingId: string, body: ItemChange, options: WriteOptions): Promise<ShortlistItem | undefined> {
    return this.send(() => this.api.call(shortlistsApi.putItem, { params: { id: this.id, listingId }, body }), options);
  }

  async vote(listingId: string, vote: Vote | null): Promise<void> {
    const request = { params: { id: this.id, listingId }, body: { vote } };
    await this.send(() => this.api.call(shortlistsApi.vote, request), { retry: () => this.vote(listingId, vote) });
  }
}
