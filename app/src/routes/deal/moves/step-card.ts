import { Component, computed, inject, input } from '@angular/core';
import { openItems } from '#shared/deals/checklist';
import type { Deal } from '#shared/deals/deal';
import { itemNames, taskNames } from '#shared/deals/deal-texts';
import { dealsApi } from '#shared/deals/deals-api';
import type { Move } from '#shared/deals/whose-move';
import { Dialogs } from '../../../services/overlays/dialogs';
import { MoveLabel } from '../../../shared/deals/move-label';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DealRoom } from '../deal-room';
import { AdvanceButton } from './advance-button';
import { stepCardTexts, taskHints } from './step-card-texts';

/** The move that belongs to the stage itself, and not to a proposal. */
@Component({
  selector: 'kv-step-card',
  imports: [AdvanceButton, MoveLabel],
  styleUrl: './move-card.scss',
  template: `
    <h2>{{ words().task }}</h2>
    <p class="small muted">{{ words().hint }}</p>
    @for (other of otherMoves(); track other.party + other.task) {
      <kv-move-label [deal]="deal()" [move]="other" withTask />
    }
    <div class="buttons">
      @if (deal().actions.includes('accept')) {
        <button type="button" class="btn soft" [disabled]="room.disabled()" (click)="decline()">
          {{ t().decline }}
        </button>
        <button type="button" class="btn primary" [disabled]="room.disabled()" (click)="accept()">
          {{ t().accept }}
        </button>
      }
      @for (step of steps; track step) {
        @if (deal().actions.includes(step)) {
          <kv-advance-button [deal]="deal()" [step]="step" />
        }
      }
    </div>
  `,
})
export class StepCard {
  readonly deal = input.required<Deal>();
  readonly move = input.required<Move>();
  readonly otherMoves = input.required<Move[]>();

  private readonly dialogs = inject(Dialogs);
  private readonly language = injectLanguage();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(stepCardTexts);
  protected readonly steps = ['assign', 'checkDocuments', 'complete'] as const;
  protected readonly words = computed(() => {
    const [{ checklist, stage }, { task, party }, language] = [this.deal(), this.move(), this.language()];
    const items = openItems(checklist, stage).filter(({ status, owedBy }) =>
      task === 'review_documents' ? status === 'uploaded' : status !== 'uploaded' && owedBy === party,
    );
    return {
      task: taskNames[task][language],
      hint: taskHints[task]?.[language] ?? items.map(({ item }) => itemNames[item][language]).join(' · '),
    };
  });

  protected accept(): void {
    void this.room.change((api) => api.call(dealsApi.accept, { params: this.room.params() }));
  }

  protected async decline(): Promise<void> {
    const { declineTitle: title, reason: label, decline: confirm } = this.t();
    const reason = await this.dialogs.askReason({ title, label, confirm, danger: true });
    if (reason)
      await this.room.change((api) => api.call(dealsApi.decline, { params: this.room.params(), body: { reason } }));
  }
}
