import { Component, computed, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { searchOutline } from 'ionicons/icons';
import { defer, type Observable } from 'rxjs';
import type { Listing } from '#shared/listings/listing';
import { listingSummary } from '#shared/listings/listing-texts';
import { mayManage } from '#shared/listings/listing-workflow';
import { listingsApi } from '#shared/listings/listings-api';
import { screens } from '#shared/site/screens';
import { trustApi } from '#shared/trust/trust-api';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectWrite } from '../../../services/api/write';
import { DeviceDrafts, hasUnsentWork } from '../../../services/listings/device-drafts';
import { injectListing } from '../../../services/listings/listing-read';
import { Dialogs } from '../../../services/overlays/dialogs';
import { Session } from '../../../services/session/session';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DatePipe, NumberPipe, PricePipe } from '../../../shared/language/pipes';
import { Page } from '../../../shared/layout/page';
import { ChecksCard } from '../../../shared/listings/checks-card';
import { StatusChip } from '../../../shared/listings/status-chip';
import { Photo } from '../../../shared/photos/photo';
import { EmptyState } from '../../../shared/states/empty-state';
import { ReadState } from '../../../shared/states/read-state';
import { SignInInvite } from '../../../shared/states/sign-in-invite';
import { EvidenceCard } from '../evidence/evidence-card';
import { NextStep, situationOf } from './next-step';
import { PriceCard } from './price-card';
import { statusTexts } from './status-texts';
import { StatusTimeline } from './status-timeline';

@Component({
  selector: 'kv-submission-status-page',
  templateUrl: './submission-status-page.html',
  styleUrl: './submission-status-page.scss',
  imports: [
    ChecksCard,
    DatePipe,
    EmptyState,
    EvidenceCard,
    NextStep,
    NumberPipe,
    Page,
    Photo,
    PriceCard,
    PricePipe,
    ReadState,
    RouterLink,
    SignInInvite,
    StatusChip,
    StatusTimeline,
  ],
})
export class SubmissionStatusPage {
  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly dialogs = inject(Dialogs);
  private readonly drafts = inject(DeviceDrafts);
  protected readonly session = inject(Session);
  private readonly language = injectLanguage();

  readonly id = input.required<string>();

  protected readonly t = injectTexts(statusTexts);
  protected readonly searchOutline = searchOutline;
  protected readonly screens = screens;
  protected readonly source = injectListing(this.id);
  private readonly draft = injectRead(() => defer(() => this.drafts.load({ listingId: this.id() })));
  protected readonly unsent = computed(() => {
    const draft = this.draft.value();
    return draft && hasUnsentWork(draft) ? draft.changes : undefined;
  });
  protected readonly writing = injectWrite();
  private readonly request = computed(() => ({ params: { id: this.id() } }));

  protected readonly listing = computed(() => {
    const listing = this.source.listing();
    return this.session.userId() && mayManage(listing) ? listing : undefined;
  });

  protected readonly title = computed(
    () => [this.listing()?.title, this.unsent()?.title].find(Boolean) ?? this.t().untitled,
  );

  protected readonly isDue = computed(() => {
    const listing = this.listing();
    return !!listing && situationOf(listing) === 'due';
  });

  protected summaryOf(listing: Listing): string {
    return listingSummary(listing, this.language());
  }

  protected async confirm(): Promise<void> {
    await this.change(() => this.api.call(trustApi.confirm, this.request()), this.t().confirmed);
  }

  protected async relist(): Promise<void> {
    const draft = await this.change(() => this.api.call(listingsApi.relist, this.request()));
    if (draft) await this.router.navigate([screens.submission(draft.id), 'edit']);
  }

  protected async withdraw(): Promise<void> {
    if (await this.agreesTo('withdraw')) await this.change(() => this.api.call(listingsApi.withdraw, this.request()));
  }

  /** Names the version that was shown, which a curator may decide on while the question is open. */
  protected async archive({ status, revision }: Listing): Promise<void> {
    if (!(await this.agreesTo('archive'))) return;
    await this.change(() => this.api.call(listingsApi.archive, { ...this.request(), body: { status, revision } }));
  }

  protected async delete(): Promise<void> {
    if (!(await this.agreesTo('delete'))) return;
    if (
      !(await this.writing.run(() => this.api.call(listingsApi.delete, this.request()), { retry: () => this.delete() }))
    )
      return;
    await this.drafts.removeWithPhotos(this.id());
    await this.router.navigateByUrl('/account', { replaceUrl: true });
  }

  private agreesTo(action: 'withdraw' | 'archive' | 'delete'): Promise<boolean> {
    const t = this.t();
    const danger = action !== 'withdraw';
    return this.dialogs.confirm({
      title: t[`${action}Title`],
      message: `${t.quoted(this.title())}. ${t[`${action}Warning`]}`,
      confirm: t[action],
      danger,
    });
  }

  private async change(call: () => Observable<Listing>, done?: string): Promise<Listing | undefined> {
    const changed = await this.writing.run(call, { retry: () => this.change(call, done), done });
    if (changed) this.source.read.set(changed);
    else await this.source.read.reload();
    return changed;
  }
}
