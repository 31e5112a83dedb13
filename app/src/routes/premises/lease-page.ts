import { Component, computed, effect, inject, input, viewChild } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { map } from 'rxjs';
import type { Lease } from '#shared/leases/lease';
import { leaseStatusNames, milestoneNames } from '#shared/leases/lease-texts';
import { leasesApi } from '#shared/leases/leases-api';
import { screens } from '#shared/site/screens';
import { countDays } from '#shared/time/calendar-days';
import { moscowDay } from '#shared/time/moscow';
import { Api } from '../../services/api/api';
import { Downloads } from '../../services/api/downloads';
import { Dialogs } from '../../services/overlays/dialogs';
import { TermRows } from '../../shared/deals/term-rows';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { AreaPipe, DatePipe, MoneyPipe, PricePipe, TextPipe } from '../../shared/language/pipes';
import { Page } from '../../shared/layout/page';
import { ReadState } from '../../shared/states/read-state';
import { CurrentLease } from './current-lease';
import { soonInWords } from './days-ahead';
import { EarlyEndSheet } from './early-end-sheet';
import { leaseTexts } from './lease-texts';
import { ProposalCard } from './proposal-card';
import { RelettingCard } from './reletting-card';
import { rowsOfTerms } from './rows-of-terms';
import { ScheduleCard } from './schedule-card';
import { TermsSheet } from './terms-sheet';

@Component({
  selector: 'kv-lease-page',
  imports: [
    AreaPipe,
    DatePipe,
    EarlyEndSheet,
    MoneyPipe,
    Page,
    PricePipe,
    ProposalCard,
    ReadState,
    RelettingCard,
    RouterLink,
    ScheduleCard,
    TermRows,
    TermsSheet,
    TextPipe,
  ],
  providers: [CurrentLease],
  templateUrl: './lease-page.html',
  styleUrls: ['./lease-figures.scss', './lease-page.scss'],
})
export class LeasePage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly downloads = inject(Downloads);
  private readonly router = inject(Router);

  protected readonly current = inject(CurrentLease);
  protected readonly language = injectLanguage();
  protected readonly t = injectTexts(leaseTexts);
  protected readonly renewalSheet = viewChild<TermsSheet>('renewal');
  protected readonly screens = screens;
  protected readonly statusNames = leaseStatusNames;
  protected readonly milestoneNames = milestoneNames;
  protected readonly soonInWords = soonInWords;
  protected readonly termRows = computed(() => {
    const lease = this.current.read.value();
    return lease ? rowsOfTerms(lease.terms, this.language()) : [];
  });

  constructor() {
    effect(() => this.current.id.set(this.id()));
  }

  protected elapsedPct({ startDate, endDate }: Lease): number {
    const share = countDays(startDate, moscowDay(new Date())) / countDays(startDate, endDate);
    return 100 * Math.min(Math.max(share, 0), 1);
  }

  protected assumedNames({ assumed }: Lease): string {
    return assumed.map((name) => this.t()[name].toLowerCase()).join(', ');
  }

  protected downloadLetter(day?: string): void {
    const request = { params: { id: this.id() }, query: { day } };
    const options = { retry: () => this.downloadLetter(day) };
    void this.current.writing.run(() => this.downloads.download(leasesApi.letter, request), options);
  }

  protected async delete(): Promise<void> {
    const { delete: confirm, deleteWarning: message } = this.t();
    if (!(await this.dialogs.confirm({ title: `${confirm}?`, message, confirm, danger: true }))) return;
    const deleting = this.api.call(leasesApi.delete, { params: { id: this.id() } }).pipe(map(() => true));
    if (await this.current.writing.run(() => deleting, { retry: () => this.delete() }))
      await this.router.navigateByUrl(screens.premises, { replaceUrl: true });
  }
}
