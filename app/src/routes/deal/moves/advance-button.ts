import { Component, computed, inject, input } from '@angular/core';
import type { Observable } from 'rxjs';
import { advanceNeedsNote } from '#shared/deals/advance-note';
import type { Deal } from '#shared/deals/deal';
import { isForPart } from '#shared/deals/deal-part';
import { dealWorkflow, type ADVANCES } from '#shared/deals/deal-workflow';
import { dealsApi } from '#shared/deals/deals-api';
import type { Api } from '../../../services/api/api';
import { Dialogs } from '../../../services/overlays/dialogs';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DealRoom, seenOf } from '../deal-room';
import { dealInWords } from './deal-in-words';

const texts = {
  assign: { en: 'Take on the deal', ru: 'Взять в работу' },
  checkDocuments: { en: 'Start the documents check', ru: 'Начать проверку' },
  sign: { en: 'Mark as signed', ru: 'Отметить подписание' },
  complete: { en: 'Complete the deal', ru: 'Завершить сделку' },
  note: { en: 'Note', ru: 'Пояснение' },
  signWarning: {
    en: 'The listing will be archived and its other deals cancelled. This cannot be undone.',
    ru: 'Объявление уйдёт в архив, остальные сделки по нему отменятся. Вернуть это нельзя.',
  },
  signPartWarning: {
    en: 'This part leaves the listing. The rest stays on offer, unless it is below the smallest part. This cannot be undone.',
    ru: 'Эта часть уйдёт из объявления. Остаток останется в нём, если он не меньше минимальной части. Вернуть это нельзя.',
  },
  completeWarning: {
    en: 'The deal will take no more messages or documents. This cannot be undone.',
    ru: 'В сделку больше нельзя будет писать и загружать документы. Вернуть это нельзя.',
  },
  noteNeeded: {
    en: 'It is early, or not every document is accepted. Say why the deal goes on: both sides will see it.',
    ru: 'Время ещё не наступило или приняты не все документы. Объясните, почему сделка идёт дальше: это увидят обе стороны.',
  },
};

@Component({
  selector: 'kv-advance-button',
  template: `
    <button
      type="button"
      class="btn block"
      [class.primary]="!needsNote()"
      [disabled]="room.disabled()"
      (click)="advance()"
    >
      {{ t()[step()] }}
    </button>
  `,
})
export class AdvanceButton {
  readonly deal = input.required<Deal>();
  readonly step = input.required<(typeof ADVANCES)[number]>();

  private readonly dialogs = inject(Dialogs);
  private readonly language = injectLanguage();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(texts);
  protected readonly needsNote = computed(() => advanceNeedsNote({ ...this.deal(), deal: this.deal() }, new Date()));

  protected async advance(): Promise<void> {
    const [deal, step, t] = [this.deal(), this.step(), this.t()];
    const body = { to: dealWorkflow.table[step].to, ...seenOf(deal) };
    const request = (api: Api, note?: string): Observable<Deal> =>
      api.call(dealsApi.advance, { params: { id: deal.id }, body: { ...body, note } });
    if (step === 'assign' || step === 'checkDocuments') {
      await this.room.change(request);
      return;
    }

    const lines = [
      dealInWords(deal, deal.terms, this.language()),
      step === 'sign' && isForPart(deal) ? t.signPartWarning : t[`${step}Warning`],
      this.needsNote() && t.noteNeeded,
    ];
    const question = { title: t[step], confirm: t[step], message: lines.filter(Boolean).join('\n\n') };
    if (this.needsNote()) {
      await this.room.changeWithReason({ ...question, label: t.note, subject: `${step} ${deal.id}` }, request);
    } else if (await this.dialogs.confirm(question)) await this.room.change(request);
  }
}
