import { computed, inject, Injectable, signal } from '@angular/core';
import { switchMap, type Observable } from 'rxjs';
import type { Feed, FeedHold } from '#shared/feeds/feed';
import { feedsApi, type FeedAnswer, type FeedChange } from '#shared/feeds/feeds-api';
import { describeHold } from '#shared/feeds/hold-texts';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite, type WriteOptions } from '../../services/api/write';
import { Dialogs } from '../../services/overlays/dialogs';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { BackNavigation } from '../../shared/layout/back-navigation';
import { followRuns } from './feed-state';
import { feedTexts } from './feed-texts';

/** The feed on screen, and all that the screen's parts do to it. */
@Injectable()
export class CurrentFeed {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(BackNavigation);
  private readonly language = injectLanguage();
  private readonly t = injectTexts(feedTexts);
  private readonly write = injectWrite();

  readonly id = signal('');
  readonly read = injectRead(() => (this.id() ? this.api.call(feedsApi.get, this.request()) : null));
  readonly disabled = this.write.disabled;
  /** Changes when a run ends, which is when the lists of offers and runs do. */
  readonly lastRunId = computed(() => this.read.value()?.lastRun?.id);

  constructor() {
    followRuns(this.read, () => Boolean(this.read.value()?.progress));
  }

  request(): { params: { id: string } } {
    return { params: { id: this.id() } };
  }

  async sync(confirm?: string): Promise<void> {
    const started = (): Observable<Feed> =>
      this.api
        .call(feedsApi.sync, { ...this.request(), body: { confirm } })
        .pipe(switchMap(() => this.api.call(feedsApi.get, this.request())));
    await this.show(started, { retry: () => this.sync(confirm) });
  }

  async apply(hold: FeedHold): Promise<void> {
    const { applyQuestion: title, apply: confirm } = this.t();
    const message = describeHold(hold)[this.language()];
    if (await this.dialogs.confirm({ title, message, confirm, danger: true })) await this.sync(hold.key);
  }

  async answer(body: FeedAnswer): Promise<void> {
    await this.show(() => this.api.call(feedsApi.answer, { ...this.request(), body }), {
      retry: () => this.answer(body),
    });
  }

  async updateAll(count: number): Promise<void> {
    const question = { title: this.t().updateAllQuestion(count), confirm: this.t().update };
    if (await this.dialogs.confirm(question)) await this.answer({ answer: 'update' });
  }

  change(body: FeedChange, options: WriteOptions = { retry: () => this.change(body) }): Promise<boolean> {
    return this.show(() => this.api.call(feedsApi.change, { ...this.request(), body }), options);
  }

  async moveTo({ companyId, name }: { companyId: string; name: string }): Promise<void> {
    const question = { title: this.t().moveQuestion(name), message: this.t().moveText, confirm: this.t().move };
    if (await this.dialogs.confirm(question)) await this.change({ companyId });
  }

  async disconnect(feed: Feed): Promise<void> {
    const { disconnectQuestion: title, disconnectText, disconnect: confirm } = this.t();
    if (!(await this.dialogs.confirm({ title, message: disconnectText(feed.name), confirm, danger: true }))) return;
    const options = { retry: () => this.disconnect(feed) };
    if (await this.write.run(() => this.api.call(feedsApi.disconnect, this.request()), options))
      this.navigation.goBack('/feeds');
  }

  private async show(request: () => Observable<Feed>, options: WriteOptions): Promise<boolean> {
    const feed = await this.write.run(request, options);
    if (feed) this.read.set(feed);
    else await this.read.reload();
    return feed !== undefined;
  }
}
