import { NgTemplateOutlet } from '@angular/common';
import { Component, computed, input, type TemplateRef } from '@angular/core';
import type { ShownItem } from '#shared/shortlists/shortlist';
import { PRICE_CHANGE } from '#shared/shortlists/shortlist-columns';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { MoneyPipe } from '../../../shared/language/pipes';
import { ListingCardView } from '../../../shared/listings/listing-card';
import { shortlistTexts } from '../../../shared/shortlists/shortlist-texts';
import { ItemStatusChip } from './item-status-chip';

/** A member opens the rest. */
const LATEST_NOTES = 2;

/** A listing's card, with what the list knows of it underneath. */
@Component({
  selector: 'kv-item-card',
  imports: [NgTemplateOutlet, ListingCardView, ItemStatusChip, MoneyPipe],
  host: { class: 'card flush' },
  styles: `
    :host {
      grid-template-rows: auto 1fr;
    }

    .below {
      display: flex;
      flex-direction: column;
      gap: 6px;
      padding: 0 14px 12px;

      &:empty {
        display: none;
      }
    }
  `,
  template: `
    @let shown = item();
    <kv-listing-card [listing]="shown.listing" [layout]="layout()" />
    <div class="below">
      @if (shown.priceChange; as change) {
        <p class="small">
          <b [class]="change < 0 ? 'text-done' : 'text-waiting'">{{ changeText() }}</b>
          <span class="muted"> · {{ t().wasPrice(shown.addedPrice | money) }}</span>
        </p>
      }
      @for (note of notes(); track $index) {
        <p class="small user-text" [class.clamped]="tools()">
          <b>{{ note.name }}:</b> {{ note.text }}
        </p>
      }
      @if (tools(); as tools) {
        <ng-container *ngTemplateOutlet="tools; context: { $implicit: shown }" />
      } @else if (shown.status; as status) {
        <p><kv-item-status-chip [status]="status" /></p>
      }
    </div>
  `,
})
export class ItemCard {
  private readonly language = injectLanguage();
  readonly item = input.required<ShownItem>();
  readonly tools = input<TemplateRef<unknown>>();
  readonly layout = input<'vertical' | 'horizontal'>('vertical');

  protected readonly t = injectTexts(shortlistTexts);
  protected readonly changeText = computed(() => PRICE_CHANGE.textOf(this.item(), this.language()));
  protected readonly notes = computed(() => this.item().notes?.slice(this.tools() ? -LATEST_NOTES : 0) ?? []);
}
