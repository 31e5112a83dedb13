import { Component, input, model } from '@angular/core';
import type * as z from 'zod';
import { DEAL_REPORT_REASONS, MAX_REPORT_TEXT, NewDealReport, reportReasonNames } from '#shared/trust/report';
import { ChipsField } from '../forms/chips-field';
import { createForm } from '../forms/form';
import type { Submit } from '../forms/submit';
import { TextField } from '../forms/text-field';
import { injectTexts } from '../language/current-language';
import { Sheet } from '../layout/sheet';

const texts = {
  title: { en: 'Report the other side', ru: 'Жалоба на другую сторону' },
  hint: {
    en: 'Only the curators will see it. They will read your messages too.',
    ru: 'Её увидят только кураторы. Они прочитают и вашу переписку.',
  },
  reason: { en: 'What happened', ru: 'Что случилось' },
  details: { en: 'Details', ru: 'Подробности' },
  send: { en: 'Send the report', ru: 'Отправить жалобу' },
  sent: { en: 'Thank you. A curator will look into it', ru: 'Спасибо. Куратор разберётся' },
};

const EMPTY = { reason: null as string | null, text: '' };

export type SubmitReport = Submit<z.output<typeof NewDealReport>>;

@Component({
  selector: 'kv-report-sheet',
  imports: [ChipsField, Sheet, TextField],
  template: `
    <kv-sheet [(open)]="open" [heading]="t().title">
      <kv-chips-field [field]="form.fields.reason" [label]="t().reason" [options]="reasons" />
      <kv-text-field
        [field]="form.fields.text"
        [label]="t().details"
        [hint]="t().hint"
        [rows]="3"
        [maxLength]="maxLength"
      />
      <button slot="bar" type="button" class="btn primary" [disabled]="disabled()" (click)="send()">
        {{ t().send }}
      </button>
    </kv-sheet>
  `,
})
export class ReportSheet {
  readonly open = model.required<boolean>();
  readonly submit = input.required<SubmitReport>();
  readonly disabled = input.required<boolean>();

  protected readonly t = injectTexts(texts);
  protected readonly maxLength = MAX_REPORT_TEXT;
  protected readonly reasons = DEAL_REPORT_REASONS.map((value) => ({ value, label: reportReasonNames[value] }));
  protected readonly form = createForm(NewDealReport, EMPTY);

  protected async send(): Promise<void> {
    const body = this.form.validate();
    const options = { retry: () => this.send(), form: this.form, done: this.t().sent };
    if (!body || !(await this.submit()(body, options))) return;
    this.form.reset(EMPTY);
    this.open.set(false);
  }
}
