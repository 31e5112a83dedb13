import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { listingHeadline } from '#shared/listings/headline';
import { listingSummary } from '#shared/listings/listing-texts';
import { screens } from '#shared/site/screens';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { isNative } from '../../../services/device/is-native';
import { commonTexts } from '../../../shared/language/common-texts';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DatePipe, MoneyPipe, NumberPipe, PricePerM2Pipe, PricePipe } from '../../../shared/language/pipes';
import { Page } from '../../../shared/layout/page';
import { StatusChip } from '../../../shared/listings/status-chip';
import { formatChange } from '../../../shared/listings/term-changes';
import { Photo } from '../../../shared/photos/photo';
import { ReadState } from '../../../shared/states/read-state';
import { reportTexts } from './report-texts';

/** More would not fit on the page. */
const MOST_PRICES = 5;

/** One sheet of A4 about one listing. */
@Component({
  selector: 'kv-owner-report',
  imports: [RouterLink, Page, Photo, ReadState, StatusChip, DatePipe, MoneyPipe, NumberPipe, PricePipe, PricePerM2Pipe],
  templateUrl: './report-page.html',
  styleUrl: './report-page.scss',
})
export class ReportPage {
  private readonly api = inject(Api);
  private readonly language = injectLanguage();
  readonly id = input.required<string>();

  protected readonly t = injectTexts({ ...commonTexts, ...reportTexts });
  protected readonly screens = screens;
  /** A phone app's web view has no print dialog. */
  protected readonly canPrint = !isNative;
  protected readonly read = injectRead(() => this.api.call(cabinetApi.ownerReport, { params: { id: this.id() } }));

  protected readonly report = computed(() => {
    const report = this.read.value();
    if (!report) return undefined;
    const [{ listing, days, similar }, language, t] = [report, this.language(), this.t()];
    const totals = (['views', 'favourites', 'requests'] as const).map((measure) => ({
      name: t[measure],
      count: days.reduce((sum, day) => sum + day[measure], 0),
    }));
    const ratio = similar && listing.pricePerM2 && listing.pricePerM2 / similar.pricePerM2.median;
    return {
      ...report,
      headline: listingHeadline(listing, language),
      summary: listingSummary(listing, language),
      totals: [
        ...totals,
        { name: t.viewings, count: report.viewingCount },
        { name: t.offers, count: report.offerCount },
      ],
      mostViews: Math.max(...days.map(({ views }) => views)),
      againstMedian: ratio ? `(${formatChange((ratio - 1) * 100, language)})` : '',
      prices: listing.priceHistory.slice(-MOST_PRICES).toReversed(),
      author: [...new Set([report.preparedBy.supplier, report.preparedBy.name, report.preparedBy.phone])]
        .filter(Boolean)
        .join(' · '),
    };
  });

  protected print(): void {
    window.print();
  }
}
