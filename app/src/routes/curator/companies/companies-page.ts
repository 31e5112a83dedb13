import { Component, inject, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { businessOutline, chevronForward } from 'ionicons/icons';
import { companiesApi, type CompaniesQuery } from '#shared/companies/companies-api';
import { Api } from '../../../services/api/api';
import { injectPagedRead } from '../../../services/api/paged-read';
import { DeskCounts } from '../../../services/desk/desk-counts';
import { rereadOnChange } from '../../../services/reread-on-change';
import { injectTexts } from '../../../shared/language/current-language';
import { AgoPipe } from '../../../shared/language/pipes';
import { CuratorPage } from '../../../shared/layout/curator-page';
import { EmptyState } from '../../../shared/states/empty-state';
import { LoadMore } from '../../../shared/states/load-more';
import { ReadState } from '../../../shared/states/read-state';
import { CompanyReviewSheet } from './company-review-sheet';
import { companyReviewTexts } from './company-review-texts';

const STATUSES = ['in_review', 'returned', 'verified'] as const;

@Component({
  selector: 'kv-companies-page',
  imports: [CuratorPage, IonIcon, ReadState, EmptyState, LoadMore, CompanyReviewSheet, AgoPipe],
  template: `
    <kv-curator-page [counts]="counts()" [refresh]="companies.reload">
      <div class="cluster">
        @for (each of statuses; track each) {
          <button type="button" class="pill" [attr.aria-pressed]="each === status()" (click)="status.set(each)">
            {{ each === 'verified' ? t().verifiedOnes : t()[each] }}
          </button>
        }
      </div>
      <kv-read-state [read]="companies" />
      @if (companies.items().length > 0) {
        <div class="card flush">
          @for (company of companies.items(); track company.id) {
            <button type="button" class="list-row" (click)="openId.set(company.id)">
              <span class="grow">
                <b class="user-text">{{ company.name }}</b><br />
                <span class="muted small">{{ t().inn }} {{ company.inn }} · {{ company.requestedAt | ago }}</span>
              </span>
              <ion-icon aria-hidden="true" [icon]="icons.chevronForward" />
            </button>
          }
        </div>
      } @else if (companies.value()) {
        <kv-empty-state [icon]="icons.businessOutline" [heading]="t().empty" [text]="t().emptyText" />
      }
      <kv-load-more [list]="companies" />
    </kv-curator-page>
    <kv-company-review-sheet [(companyId)]="openId" (decided)="companies.reload()" />
  `,
})
export class CompaniesPage {
  private readonly api = inject(Api);

  protected readonly t = injectTexts(companyReviewTexts);
  protected readonly icons = { businessOutline, chevronForward };
  protected readonly counts = inject(DeskCounts).value;
  protected readonly statuses = STATUSES;
  protected readonly status = signal<CompaniesQuery['status']>('in_review');
  protected readonly openId = signal<string | undefined>(undefined);
  protected readonly companies = injectPagedRead((cursor) =>
    this.api.call(companiesApi.queue, { query: { status: this.status(), cursor } }),
  );

  constructor() {
    rereadOnChange(['company'], this.companies.reload);
  }
}
