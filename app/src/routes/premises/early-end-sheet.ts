import { Component, inject, input, signal } from '@angular/core';
import type { Lease } from '#shared/leases/lease';
import { EarlyEnd, leasesApi } from '#shared/leases/leases-api';
import { createForm } from '../../shared/forms/form';
import { TextField } from '../../shared/forms/text-field';
import { injectTexts } from '../../shared/language/current-language';
import { Sheet } from '../../shared/layout/sheet';
import { CurrentLease } from './current-lease';
import { leaseTexts } from './lease-texts';

const texts = {
  ...leaseTexts,
  onlyRecords: {
    en: 'This only keeps a record: give notice as your contract says. The last month is counted by the day.',
    ru: 'Это только отметка: уведомить о выходе нужно так, как сказано в договоре. Последний месяц посчитаем по дням.',
  },
  otherIsTold: { en: 'The other side will be told.', ru: 'Другая сторона получит уведомление.' },
  reason: { en: 'Reason, if any', ru: 'Причина, если нужна' },
};

const BLANK = { lastDay: null as string | null, reason: '' };

@Component({
  selector: 'kv-early-end-sheet',
  imports: [Sheet, TextField],
  template: `
    <kv-sheet [(open)]="isOpen" [heading]="t().endsEarly">
      <p class="small muted">{{ t().onlyRecords }} {{ lease().isShared ? t().otherIsTold : '' }}</p>
      <kv-text-field type="date" nullable [field]="form.fields.lastDay" [label]="t().endDate" />
      <kv-text-field [field]="form.fields.reason" [label]="t().reason" [rows]="2" [maxLength]="500" />
      <button slot="bar" type="button" class="btn primary" [disabled]="current.writing.disabled()" (click)="save()">
        {{ t().save }}
      </button>
    </kv-sheet>
  `,
})
export class EarlyEndSheet {
  readonly lease = input.required<Lease>();
  readonly isOpen = signal(false);

  protected readonly current = inject(CurrentLease);
  protected readonly t = injectTexts(texts);
  protected readonly form = createForm(EarlyEnd, BLANK);

  protected async save(): Promise<void> {
    const [end, { id, revision }] = [this.form.validate(), this.lease()];
    if (!end) return;
    const request = { params: { id }, body: { ...end, revision } };
    const options = { retry: () => this.save(), form: this.form };
    if (!(await this.current.change((api) => api.call(leasesApi.end, request), options))) return;
    this.isOpen.set(false);
    this.form.reset(BLANK);
  }
}
