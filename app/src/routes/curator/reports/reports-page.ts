import { Component, inject, signal } from '@angular/core';
import { flagOutline } from 'ionicons/icons';
import { deskApi } from '#shared/desk/desk-api';
import { MAX_RESOLUTION, type Resolution } from '#shared/desk/reports';
import { Report } from '#shared/trust/report';
import { Api } from '../../../services/api/api';
import { injectPagedRead } from '../../../services/api/paged-read';
import { injectWrite, type WriteOptions } from '../../../services/api/write';
import { rereadOnChange } from '../../../services/reread-on-change';
import { DeskCounts } from '../../../services/desk/desk-counts';
import { Dialogs } from '../../../services/overlays/dialogs';
import { injectTexts } from '../../../shared/language/current-language';
import { CuratorPage } from '../../../shared/layout/curator-page';
import { EmptyState } from '../../../shared/states/empty-state';
import { LoadMore } from '../../../shared/states/load-more';
import { ReadState } from '../../../shared/states/read-state';
import { AccountSheet } from '../accounts/account-sheet';
import { injectArchiving, type ShownListing } from '../archiving';
import { ReportCard } from './report-card';
import { reportTexts } from './report-texts';

@Component({
  selector: 'kv-reports-page',
  templateUrl: './reports-page.html',
  imports: [CuratorPage, ReadState, EmptyState, LoadMore, ReportCard, AccountSheet],
})
export class ReportsPage {
  private readonly api = inject(Api);
  private readonly archiving = injectArchiving();
  private readonly dialogs = inject(Dialogs);

  protected readonly t = injectTexts(reportTexts);
  protected readonly writing = injectWrite();
  protected readonly icon = flagOutline;
  protected readonly counts = inject(DeskCounts).value;
  protected readonly statuses = Report.shape.status.options;
  protected readonly status = signal<Report['status']>('open');
  protected readonly openAccountId = signal<string | undefined>(undefined);
  protected readonly reports = injectPagedRead((cursor) =>
    this.api.call(deskApi.reports, { query: { status: this.status(), cursor } }),
  );

  constructor() {
    rereadOnChange(['listing'], this.reports.reload);
  }

  protected async archive(listing: ShownListing): Promise<void> {
    await this.archiving(listing);
    await this.reports.reload();
  }

  protected async resolve(report: Report): Promise<void> {
    const { resolveTitle: title, resolution: label, resolve: confirm, closed: done } = this.t();
    const question = { subject: `resolve ${report.id}`, title, label, confirm, maxLength: MAX_RESOLUTION };
    await this.dialogs.withReason(question, (resolution, options) =>
      this.close(report, { status: 'resolved', resolution }, { ...options, done }),
    );
  }

  protected async dismiss(report: Report): Promise<void> {
    await this.close(
      report,
      { status: 'dismissed' },
      { retry: () => this.dismiss(report), done: this.t().wasDismissed, undo: () => this.reopen(report) },
    );
  }

  protected async reopen(report: Report): Promise<void> {
    await this.writing.run(() => this.api.call(deskApi.reopenReport, { params: { id: report.id } }), {
      retry: () => this.reopen(report),
      done: this.t().reopened,
    });
    await this.reports.reload();
  }

  private async close({ id }: Report, body: Resolution, options: WriteOptions): Promise<Report | undefined> {
    const closed = await this.writing.run(
      () => this.api.call(deskApi.resolveReport, { params: { id }, body }),
      options,
    );
    await this.reports.reload();
    return closed;
  }
}
