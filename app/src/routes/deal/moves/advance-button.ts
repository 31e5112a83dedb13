import { Component, computed, inject, input } from '@angular/core';
import { advanceNeedsNote } from '#shared/deals/advance-note';
import type { Deal } from '#shared/deals/deal';
import { dealWorkflow, type ADVANCES } from '#shared/deals/deal-workflow';
import { dealsApi } from '#shared/deals/deals-api';
import { Dialogs } from '../../../services/overlays/dialogs';
import { injectTexts } from '../../../shared/language/current-language';
import { DealRoom } from '../deal-room';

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

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(texts);
  protected readonly needsNote = computed(() => advanceNeedsNote({ ...this.deal(), deal: this.deal() }, new Date()));

  protected async advance(): Promise<void> {
    const to = dealWorkflow.table[this.step()].to;
    const note = await this.askFirst();
    if (note === undefined) return;
    await this.room.change((api) => api.call(dealsApi.advance, { params: this.room.params(), body: { to, note } }));
  }

  /** The note, which may be empty, or undefined if the curator thinks better of it. */
  private async askFirst(): Promise<string | undefined> {
    const [t, isSigning] = [this.t(), this.step() === 'sign'];
    const message = [this.needsNote() && t.noteNeeded, isSigning && t.signWarning].filter(Boolean).join('\n\n');
    const question = { title: t[this.step()], confirm: t[this.step()], message };
    if (this.needsNote()) return this.dialogs.askReason({ ...question, label: t.note });
    return !isSigning || (await this.dialogs.confirm(question)) ? '' : undefined;
  }
}
