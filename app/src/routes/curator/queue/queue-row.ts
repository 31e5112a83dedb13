import { Component, computed, inject, input } from '@angular/core';
import type { QueueItem } from '#shared/desk/review';
import { listingSummary } from '#shared/listings/listing-texts';
import { DAY } from '#shared/time/durations';
import { Session } from '../../../services/session/session';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { formatSpan } from '../format-span';
import { queueTexts } from './queue-texts';

@Component({
  selector: 'kv-queue-row',
  template: `
    <b class="truncate">{{ summary() }}</b>
    <span class="truncate small">{{ item().title }}</span>
    <span class="muted small">
      {{ item().city }} · <span [class.text-waiting]="isLate()">{{ t().waits(span()) }}</span>
      @if (item().isResubmitted) {
        · {{ t().resubmitted }}
      }
    </span>
    @if (colleague(); as name) {
      <span class="chip">{{ t().takenBy(name) }}</span>
    }
  `,
  styles: `
    :host {
      display: grid;
      flex: 1;
      gap: 0.125rem;
      min-width: 0;
    }
    .chip {
      justify-self: start;
    }
  `,
})
export class QueueRow {
  private readonly language = injectLanguage();
  private readonly session = inject(Session);
  readonly item = input.required<QueueItem>();
  readonly now = input.required<number>();

  protected readonly t = injectTexts(queueTexts);
  private readonly waited = computed(() => this.now() - Date.parse(this.item().submittedAt));
  protected readonly summary = computed(() => listingSummary(this.item(), this.language()));
  protected readonly span = computed(() => formatSpan(this.waited(), this.language()));
  protected readonly isLate = computed(() => this.waited() >= DAY);
  protected readonly colleague = computed(() => {
    const { takenBy } = this.item();
    const isTaken = takenBy && takenBy.id !== this.session.userId() && Date.parse(takenBy.until) > this.now();
    return isTaken ? takenBy.name : undefined;
  });
}
