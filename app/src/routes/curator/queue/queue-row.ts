import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { QueueItem } from '#shared/desk/review';
import { listingSummary } from '#shared/listings/listing-texts';
import { DAY } from '#shared/time/durations';
import { Session } from '../../../services/session/session';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { injectIsWide } from '../../../shared/layout/viewport';
import { formatSpan } from '../format-span';
import { queueTexts } from './queue-texts';

@Component({
  selector: 'kv-queue-row',
  imports: [RouterLink],
  template: `
    <a
      class="list-row"
      [class.selected]="selected()"
      [attr.aria-current]="selected() || null"
      [routerLink]="isWide() ? '/curator' : ['/curator/submissions', item().id]"
      [queryParams]="isWide() ? { open: item().id } : null"
      [replaceUrl]="isWide()"
    >
      <b>{{ summary() }}</b>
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
    </a>
  `,
  styles: `
    :host {
      display: block;
    }
    .list-row {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 2px;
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
  readonly selected = input(false);

  protected readonly isWide = injectIsWide();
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
