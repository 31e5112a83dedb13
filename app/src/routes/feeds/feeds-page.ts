import { Component, computed, inject } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { feedsApi, NewFeed } from '#shared/feeds/feeds-api';
import { screens } from '#shared/site/screens';
import { allPages } from '../../services/api/all-pages';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { Session } from '../../services/session/session';
import { createForm } from '../../shared/forms/form';
import { TextField } from '../../shared/forms/text-field';
import { HolderField, holderOptions } from '../../shared/imports/holder-field';
import { injectTexts } from '../../shared/language/current-language';
import { AgoPipe, TextPipe } from '../../shared/language/pipes';
import { Page } from '../../shared/layout/page';
import { ReadState } from '../../shared/states/read-state';
import { feedStates, followRuns, stateOf } from './feed-state';
import { feedTexts, promises } from './feed-texts';

@Component({
  selector: 'kv-feeds-page',
  imports: [RouterLink, Page, ReadState, TextField, HolderField, AgoPipe, TextPipe],
  templateUrl: './feeds-page.html',
})
export class FeedsPage {
  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly session = inject(Session);
  protected readonly t = injectTexts(feedTexts);
  protected readonly promises = promises;
  protected readonly screens = screens;
  protected readonly feedStates = feedStates;
  protected readonly stateOf = stateOf;
  protected readonly writing = injectWrite();
  protected readonly feeds = injectRead(() =>
    allPages((cursor) => this.api.call(feedsApi.list, { query: { cursor } })),
  );
  protected readonly companies = computed(() =>
    holderOptions(this.session.user()?.memberships.filter(({ role }) => role === 'admin')),
  );
  protected readonly form = createForm(NewFeed, this.blank());

  constructor() {
    followRuns(this.feeds, () => this.feeds.value()?.some(({ progress }) => progress) ?? false);
  }

  protected async connect(): Promise<void> {
    const body = this.form.validate();
    if (!body) return;
    const options = { retry: () => this.connect(), form: this.form };
    const feed = await this.writing.run(() => this.api.call(feedsApi.connect, { body }), options);
    if (!feed) return;
    await this.router.navigateByUrl(screens.feed(feed.id));
    this.form.reset(this.blank());
  }

  private blank(): { url: string; companyId: string | null | undefined } {
    return { url: '', companyId: this.companies()[0]?.value ?? null };
  }
}
