import { Component, inject, input, model } from '@angular/core';
import { LISTING_REPORT_REASONS, MAX_REPORT_TEXT, NewListingReport, reportReasonNames } from '#shared/trust/report';
import { trustApi } from '#shared/trust/trust-api';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { ChipsField } from '../../shared/forms/chips-field';
import { createForm } from '../../shared/forms/form';
import { TextField } from '../../shared/forms/text-field';
import { injectTexts } from '../../shared/language/current-language';
import { Sheet } from '../../shared/layout/sheet';
import { listingTexts } from './listing-texts';

const EMPTY = { reason: null as (typeof LISTING_REPORT_REASONS)[number] | null, text: '' };

@Component({
  selector: 'kv-report-sheet',
  imports: [Sheet, ChipsField, TextField],
  template: `
    <kv-sheet [(open)]="open" [heading]="t().report">
      <div class="stack">
        <kv-chips-field [field]="form.fields.reason" [label]="t().reportReason" [options]="reasons" />
        <kv-text-field
          [field]="form.fields.text"
          [label]="t().reportText"
          [hint]="t().reportHint"
          [rows]="3"
          [maxLength]="maxText"
        />
      </div>
      <button slot="bar" type="button" class="btn primary" [disabled]="sending.disabled()" (click)="send()">
        {{ t().sendReport }}
      </button>
    </kv-sheet>
  `,
})
export class ReportSheet {
  private readonly api = inject(Api);

  readonly listingId = input.required<string>();
  readonly open = model(false);

  protected readonly t = injectTexts(listingTexts);
  protected readonly reasons = LISTING_REPORT_REASONS.map((value) => ({ value, label: reportReasonNames[value] }));
  protected readonly maxText = MAX_REPORT_TEXT;
  protected readonly form = createForm(NewListingReport, EMPTY);
  protected readonly sending = injectWrite();

  protected async send(): Promise<void> {
    const body = this.form.validate();
    if (!body) return;
    const report = await this.sending.run(
      () => this.api.call(trustApi.reportListing, { params: { id: this.listingId() }, body }),
      { retry: () => this.send(), form: this.form, done: this.t().reported },
    );
    if (!report) return;
    this.open.set(false);
    this.form.reset(EMPTY);
  }
}
