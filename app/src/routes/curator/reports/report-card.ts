import { Component, inject, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { DELETED_ACCOUNT } from '#shared/deals/deal-texts';
import { deskApi } from '#shared/desk/desk-api';
import { MAX_RESOLUTION, type DeskReport, type Resolution } from '#shared/desk/reports';
import { screens } from '#shared/site/screens';
import { reportReasonNames } from '#shared/trust/report';
import { Api } from '../../../services/api/api';
import { injectWrite } from '../../../services/api/write';
import { Dialogs } from '../../../services/overlays/dialogs';
import { injectTexts } from '../../../shared/language/current-language';
import { AgoPipe, TextPipe } from '../../../shared/language/pipes';
import { StatusChip } from '../../../shared/listings/status-chip';
import { injectArchiving } from '../archiving';
import { reportTexts } from './report-texts';

@Component({
  selector: 'kv-report-card',
  templateUrl: './report-card.html',
  styleUrl: './report-card.scss',
  host: { class: 'card', role: 'article' },
  imports: [RouterLink, StatusChip, AgoPipe, TextPipe],
})
export class ReportCard {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly archiving = injectArchiving();
  readonly report = input.required<DeskReport>();
  readonly changed = output();
  readonly accountOpened = output<string>();

  protected readonly t = injectTexts({ ...reportTexts, nobody: DELETED_ACCOUNT });
  protected readonly reasonNames = reportReasonNames;
  protected readonly screens = screens;
  protected readonly writing = injectWrite();

  protected async archive(listingId: string): Promise<void> {
    const listing = await this.archiving(listingId, () => this.archive(listingId));
    if (listing) await this.close({ status: 'resolved', resolution: listing.curatorRemark?.slice(0, MAX_RESOLUTION) });
  }

  protected async resolve(): Promise<void> {
    const { resolveTitle: title, resolution: label, resolve: confirm } = this.t();
    const resolution = await this.dialogs.askReason({ title, label, confirm, maxLength: MAX_RESOLUTION });
    if (resolution) await this.close({ status: 'resolved', resolution });
  }

  protected async close(body: Resolution): Promise<void> {
    const params = { id: this.report().id };
    await this.writing.run(() => this.api.call(deskApi.resolveReport, { params, body }), {
      retry: () => this.close(body),
      done: this.t().closed,
    });
    this.changed.emit();
  }
}
