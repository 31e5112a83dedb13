import { Component, computed, inject, input } from '@angular/core';
import { openItems } from '#shared/deals/checklist';
import type { Deal } from '#shared/deals/deal';
import { itemNames, taskNames } from '#shared/deals/deal-texts';
import { SIDES } from '#shared/deals/deal-workflow';
import { dealsApi } from '#shared/deals/deals-api';
import type { Move, Task } from '#shared/deals/whose-move';
import { MoveLabel } from '../../../shared/deals/move-label';
import { isMine, isOwedByBoth } from '../../../shared/deals/move-texts';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DealRoom, seenOf } from '../deal-room';
import { AdvanceButton } from './advance-button';
import { awaitedTasks, stepCardTexts, taskHints } from './step-card-texts';

function isAboutDocuments(task: Task): task is 'upload_documents' | 'review_documents' {
  return task === 'upload_documents' || task === 'review_documents';
}

/** The move that belongs to the stage itself, and not to a proposal. */
@Component({
  selector: 'kv-step-card',
  imports: [AdvanceButton, MoveLabel],
  styleUrl: '../../../shared/deals/move-card.scss',
  template: `
    <h2>{{ heading() }}</h2>
    <p class="small muted">{{ hint() }}</p>
    @for (other of alsoAwaited(); track other.party + other.task) {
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
      @if (nextDocument(); as next) {
        <button type="button" class="btn soft" (click)="room.sheets.next({ sheet: 'document', item: next.item })">
          {{ next.label }}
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

  private readonly language = injectLanguage();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(stepCardTexts);
  protected readonly steps = ['assign', 'checkDocuments', 'complete'] as const;
  private readonly items = computed(() => {
    const [{ checklist, stage }, { task, party }] = [this.deal(), this.move()];
    const owing: readonly string[] = isOwedByBoth(this.move(), this.deal()) ? SIDES : [party];
    return openItems(checklist, stage)
      .filter(({ status, owedBy }) =>
        task === 'review_documents' ? status === 'uploaded' : status !== 'uploaded' && owing.includes(owedBy),
      )
      .map(({ item }) => item);
  });

  protected readonly heading = computed(() => {
    const [deal, move, language] = [this.deal(), this.move(), this.language()];
    if (!isMine(move, deal)) return awaitedTasks[move.task]?.[language];
    if (move.task !== 'answer_request') return taskNames[move.task][language];
    return this.t()[deal.kind === 'rent' ? 'wantsToRent' : 'wantsToBuy'](deal.seeker.name);
  });
  protected readonly hint = computed(() => {
    const names = this.items().map((item) => itemNames[item][this.language()]);
    return taskHints[this.move().task]?.[this.language()] ?? names.join(' · ');
  });
  /** The checklist already says who owes each document. */
  protected readonly alsoAwaited = computed(() => this.otherMoves().filter(({ task }) => !isAboutDocuments(task)));
  protected readonly nextDocument = computed(() => {
    const [{ task, party }, [item]] = [this.move(), this.items()];
    return item && isAboutDocuments(task) && party === this.deal().party ? { item, label: this.t()[task] } : undefined;
  });

  protected accept(): void {
    const request = { params: this.room.params(), body: seenOf(this.deal()) };
    void this.room.change((api) => api.call(dealsApi.accept, request));
  }

  protected async decline(): Promise<void> {
    const { declineTitle: title, reason: label, decline: confirm } = this.t();
    const [params, seen] = [this.room.params(), seenOf(this.deal())];
    await this.room.changeWithReason(
      { title, label, confirm, danger: true, subject: `decline ${params.id}` },
      (api, reason) => api.call(dealsApi.decline, { params, body: { reason, ...seen } }),
    );
  }
}
