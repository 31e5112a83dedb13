import { booleanAttribute, Component, computed, input } from '@angular/core';
import type { DealSummary } from '#shared/deals/deal';
import { taskNames } from '#shared/deals/deal-texts';
import { holdsUp, isOverdue, type Move } from '#shared/deals/whose-move';
import { injectLanguage } from '../language/current-language';
import { AgoPipe } from '../language/pipes';
import { isMine, moverOf } from './move-texts';

const OVERDUE = { en: 'overdue', ru: 'просрочено' };

/** Whose move it is, and since when. */
@Component({
  selector: 'kv-move-label',
  imports: [AgoPipe],
  host: { class: 'small muted' },
  styles: '.mine { color: var(--kv-action); } b { font-weight: 600; } .since { display: inline-block; }',
  template: `
    @let shown = words();
    <b [class.mine]="shown.isMine">{{ shown.mover }}</b>
    <span>{{ shown.task }}</span>
    @if (shown.since) {
      <span>&nbsp;· </span>
      <span class="since" [class.text-danger]="shown.overdue">{{ shown.since | ago }}{{ shown.overdue }}</span>
    }
  `,
})
export class MoveLabel {
  readonly deal = input.required<DealSummary>();
  readonly move = input.required<Move>();
  readonly withTask = input(false, { transform: booleanAttribute });

  private readonly language = injectLanguage();

  protected readonly words = computed(() => {
    const [deal, move, language] = [this.deal(), this.move(), this.language()];
    return {
      isMine: isMine(move, deal),
      mover: moverOf(move, deal)[language],
      task: this.withTask() ? `: ${taskNames[move.task][language].toLowerCase()}` : '',
      since: holdsUp(move) ? move.since : undefined,
      overdue: isOverdue(move, new Date()) ? `, ${OVERDUE[language]}` : '',
    };
  });
}
