import { Component, computed, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { DELETED_ACCOUNT } from '#shared/deals/deal-texts';
import type { DeskReport } from '#shared/desk/reports';
import { screens } from '#shared/site/screens';
import { reportReasonNames } from '#shared/trust/report';
import { injectTexts } from '../../../shared/language/current-language';
import { AgoPipe, TextPipe } from '../../../shared/language/pipes';
import { StatusChip } from '../../../shared/listings/status-chip';
import type { ShownListing } from '../archiving';
import { reportTexts } from './report-texts';

@Component({
  selector: 'kv-report-card',
  templateUrl: './report-card.html',
  styleUrl: './report-card.scss',
  host: { class: 'card', role: 'article' },
  imports: [RouterLink, StatusChip, AgoPipe, TextPipe],
})
export class ReportCard {
  readonly report = input.required<DeskReport>();
  readonly disabled = input(false);
  readonly resolved = output();
  readonly dismissed = output();
  readonly reopened = output();
  readonly archived = output<ShownListing>();
  readonly accountOpened = output<string>();

  protected readonly t = injectTexts({ ...reportTexts, nobody: DELETED_ACCOUNT });
  protected readonly reasonNames = reportReasonNames;
  protected readonly screens = screens;
  protected readonly publishedListing = computed((): ShownListing | undefined => {
    const { listingId: id, listingTitle: title, listingStatus: status, listingRevision: revision } = this.report();
    return id && title && revision && status === 'published' ? { id, title, status, revision } : undefined;
  });
}
