import { Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { businessOutline, shareOutline } from 'ionicons/icons';
import { companiesApi } from '#shared/companies/companies-api';
import type { Company } from '#shared/companies/company';
import { companyPageTexts, companyTexts } from '#shared/companies/company-texts';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { injectRead } from '../../services/api/read';
import { Sharing } from '../../services/device/sharing';
import { RegistryRows } from '../../shared/companies/registry-rows';
import { VerifiedChip } from '../../shared/companies/verified-chip';
import { injectTexts } from '../../shared/language/current-language';
import { DatePipe, NumberPipe } from '../../shared/language/pipes';
import { replaceFirstPaint } from '../../shared/layout/first-paint';
import { Page } from '../../shared/layout/page';
import { EmptyState } from '../../shared/states/empty-state';
import { ReadState } from '../../shared/states/read-state';
import { CompanyListings } from './company-listings';

const texts = {
  ...companyTexts,
  ...companyPageTexts,
  share: { en: 'Share', ru: 'Поделиться' },
  empty: { en: 'Nothing is on offer now', ru: 'Сейчас предложений нет' },
  toSearch: { en: 'Go to Search', ru: 'К поиску' },
};

/** A company as the public sees it. */
@Component({
  selector: 'kv-company-page',
  templateUrl: './company-page.html',
  styles: '.name { font-size: 1.25rem; }',
  imports: [
    CompanyListings,
    DatePipe,
    EmptyState,
    IonIcon,
    NumberPipe,
    Page,
    ReadState,
    RegistryRows,
    RouterLink,
    VerifiedChip,
  ],
})
export class CompanyPage {
  private readonly api = inject(Api);
  private readonly sharing = inject(Sharing);

  readonly id = input.required<string>();

  protected readonly t = injectTexts(texts);
  protected readonly icons = { businessOutline, shareOutline };
  protected readonly read = injectRead(() => this.api.call(companiesApi.get, { params: { id: this.id() } }));
  protected readonly listings = injectPagedRead((cursor) =>
    this.api.call(companiesApi.listings, { params: { id: this.id() }, query: { cursor } }),
  );
  protected readonly refresh = (): Promise<unknown> => Promise.all([this.read.reload(), this.listings.reload()]);

  constructor() {
    replaceFirstPaint(() => this.listings.loading() || this.listings.items().length > 0);
  }

  protected share({ id, name }: Company): void {
    void this.sharing.shareLink({ title: name, path: screens.company(id) });
  }
}
