import { Component, computed, effect, inject, input, signal } from '@angular/core';
import { IonModalToken } from '@ionic/angular/ion-modal-token';
import * as z from 'zod';
import { text } from '#shared/validation/fields';
import { createForm } from '../forms/form';
import { TextField } from '../forms/text-field';
import { commonTexts } from '../language/common-texts';
import { injectTexts } from '../language/current-language';
import { SheetFrame } from './sheet-frame';

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that goes ahead. */
  confirm: string;
  danger?: boolean;
}

export interface ReasonQuestion extends Question {
  label: string;
  /** Names the deed and its record, such as `cancel ${dealId}`. A reason that was not sent is kept under it. */
  subject: string;
  minLength?: number;
  maxLength?: number;
}

/** What becomes of the reason that is typed. */
export interface ReasonKeeper {
  readonly earlier: string;
  keep(typed: string): void;
  /** Whether it went. `retry` presses the sheet's button again. */
  send(reason: string, retry: () => unknown): Promise<boolean>;
}

/** Asks whether to go ahead, and for a reason if the question has a field. It stays open until that reason is sent. */
@Component({
  selector: 'kv-question-sheet',
  imports: [SheetFrame, TextField],
  template: `
    <kv-sheet-frame [heading]="question().title" (closed)="close()">
      @if (question().message; as message) {
        <p class="user-text">{{ message }}</p>
      }
      @if (reason(); as reason) {
        <kv-text-field [field]="form().fields.reason" [label]="reason.label" [rows]="3" />
      }
      <button slot="bar" type="button" class="btn soft" (click)="close()">{{ t().cancel }}</button>
      <button
        slot="bar"
        type="button"
        class="btn"
        [class]="question().danger ? 'danger' : 'primary'"
        [disabled]="isSending()"
        (click)="goAhead()"
      >
        {{ question().confirm }}
      </button>
    </kv-sheet-frame>
  `,
})
export class QuestionSheet {
  readonly question = input.required<Question | ReasonQuestion>();
  readonly keeper = input<ReasonKeeper>();

  private readonly sheet = inject(IonModalToken);

  protected readonly t = injectTexts(commonTexts);
  protected readonly reason = computed(() => {
    const question = this.question();
    return 'label' in question ? question : undefined;
  });
  protected readonly form = computed(() => {
    const { minLength = 1, maxLength = 2000 } = this.reason() ?? { minLength: 0 };
    return createForm(z.object({ reason: text(maxLength).min(minLength) }), { reason: this.keeper()?.earlier ?? '' });
  });
  protected readonly isSending = signal(false);

  constructor() {
    effect(() => this.keeper()?.keep(this.form().value().reason));
  }

  protected async goAhead(): Promise<void> {
    const answer = this.form().validate();
    if (!answer || this.isSending()) return;
    this.isSending.set(true);
    const isSent = (await this.keeper()?.send(answer.reason, () => this.goAhead())) ?? true;
    this.isSending.set(false);
    if (isSent) this.close(true);
  }

  protected close(wentAhead?: true): void {
    void this.sheet.dismiss(wentAhead);
  }
}
