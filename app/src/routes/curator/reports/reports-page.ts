import { Component, inject, signal } from '@angular/core';
import { flagOutline } from 'ionicons/icons';
import { deskApi } from '#shared/desk/desk-api';
import { Report } from '#shared/trust/report';
import { Api } from '../../../services/api/api';
import { injectPagedRead } from '../../../services/api/paged-read';
import { onDeskChange } from '../../../services/desk/desk-changes';
import { DeskCounts } from '../../../services/desk/desk-counts';
import { injectTexts } from '../../../shared/language/current-language';
import { CuratorPage } from '../../../shared/layout/curator-page';
import { EmptyState } from '../../../shared/states/empty-state';
import { LoadMore } from '../../../shared/states/load-more';
import { ReadState } from '../../../shared/states/read-state';
import { AccountSheet } from '../accounts/account-sheet';
import { ReportCard } from './report-card';
import { reportTexts } from './report-texts';

@Component({
  selector: 'kv-reports-page',
  templateUrl: './reports-page.html',
  imports: [CuratorPage, ReadState, EmptyState, LoadMore, ReportCard, AccountSheet],
})
export class ReportsPage {
  private readonly api = inject(Api);

  protected readonly t = injectTexts(reportTexts);
  protected readonly icon = flagOutline;
  protected readonly counts = inject(DeskCounts).value;
  protected readonly statuses = Report.shape.status.options;
  protected readonly status = signal<Report['status']>('open');
  protected readonly openAccountId = signal<string | undefined>(undefined);
  protected readonly reports = injectPagedRead((cursor) =>
    this.api.call(deskApi.reports, { query: { status: this.status(), cursor } }),
  );

  constructor() {
    onDeskChange(['listing'], this.reports.reload);
  }
}
