import { Component, input, output, type TemplateRef } from '@angular/core';
import type { ShortlistItem, ShownItem } from '#shared/shortlists/shortlist';
import { injectGradualCards } from '../../../shared/listings/gradual-cards';
import { ItemCard } from './item-card';
import { ShortlistMap } from './shortlist-map';
import { ShortlistTable } from './shortlist-table';
import type { View } from './view-switch';

/** The items as cards, on a map or as a table. Its content follows the cards. */
@Component({
  selector: 'kv-shortlist-view',
  imports: [ItemCard, ShortlistMap, ShortlistTable],
  styles: ':host { display: contents; }',
  template: `
    @switch (view()) {
      @case ('cards') {
        <div class="card-grid">
          @for (item of cards.drawn(); track item.listingId) {
            <kv-item-card [item]="item" [tools]="tools()" />
          }
          @if (cards.isWhole()) {
            <ng-content />
          }
        </div>
      }
      @case ('map') {
        @defer (on immediate) {
          <kv-shortlist-map [items]="items()" [tools]="tools()" />
        }
      }
      @case ('table') {
        <kv-shortlist-table [items]="items()" [gone]="gone()" [isEditable]="!!tools()" (opened)="opened.emit($event)" />
      }
    }
  `,
})
export class ShortlistView {
  readonly view = input.required<View>();
  readonly items = input.required<readonly ShownItem[]>();
  readonly gone = input<readonly ShortlistItem[]>([]);
  /** A member's buttons for an item. */
  readonly tools = input<TemplateRef<unknown>>();
  /** With the listing's id. */
  readonly opened = output<string>();

  protected readonly cards = injectGradualCards(this.items);
}
