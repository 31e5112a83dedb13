import { Component, inject } from '@angular/core';
import { dealsApi } from '#shared/deals/deals-api';
import { DEAL_REPORT_REASONS, MAX_REPORT_TEXT, NewDealReport, reportReasonNames } from '#shared/trust/report';
import { ChipsField } from '../../../shared/forms/chips-field';
import { createForm } from '../../../shared/forms/form';
import { TextField } from '../../../shared/forms/text-field';
import { injectTexts } from '../../../shared/language/current-language';
import { Sheet } from '../../../shared/layout/sheet';
import { DealRoom } from '../deal-room';
import { injectSheetOpening } from './sheet-opening';

const texts = {
  title: { en: 'Report the other side', ru: 'Жалоба на другую сторону' },
  hint: { en: 'Only the curators will see it.', ru: 'Её увидят только кураторы.' },
  reason: { en: 'What happened', ru: 'Что случилось' },
  details: { en: 'Details', ru: 'Подробности' },
  send: { en: 'Send the report', ru: 'Отправить жалобу' },
  sent: { en: 'Thank you. A curator will look into it', ru: 'Спасибо. Куратор разберётся' },
};

const EMPTY = { reason: null as string | null, text: '' };

@Component({
  selector: 'kv-report-sheet',
  imports: [ChipsField, Sheet, TextField],
  template: `
    <kv-sheet [(open)]="isOpen" [heading]="t().title">
      <kv-chips-field [field]="form.fields.reason" [label]="t().reason" [options]="reasons" />
      <kv-text-field
        [field]="form.fields.text"
        [label]="t().details"
        [hint]="t().hint"
        [rows]="3"
        [maxLength]="maxLength"
      />
      <button slot="bar" type="button" class="btn primary" [disabled]="room.disabled()" (click)="send()">
        {{ t().send }}
      </button>
    </kv-sheet>
  `,
})
export class ReportSheet {
  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(texts);
  protected readonly maxLength = MAX_REPORT_TEXT;
  protected readonly reasons = DEAL_REPORT_REASONS.map((value) => ({ value, label: reportReasonNames[value] }));
  protected readonly form = createForm(NewDealReport, EMPTY);
  protected readonly isOpen = injectSheetOpening('report');

  protected async send(): Promise<void> {
    const body = this.form.validate();
    if (!body) return;
    const options = { retry: () => this.send(), form: this.form, done: this.t().sent };
    if (!(await this.room.change((api) => api.call(dealsApi.report, { params: this.room.params(), body }), options)))
      return;
    this.form.reset(EMPTY);
    this.isOpen.set(false);
  }
}
