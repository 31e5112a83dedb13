import { Component, input, output } from '@angular/core';
import type { MyListing } from '#shared/cabinet/my-listing';
import { injectTexts } from '../language/current-language';
import { MyListingRow } from './my-listing-row';

const texts = { select: { en: 'Select', ru: 'Выбрать' } };

/** An own listing with a tick box. Content goes under its lines, and `slot="end"` beside them. */
@Component({
  selector: 'kv-ticked-listing',
  imports: [MyListingRow],
  styles: `
    :host {
      display: flex;
      align-items: flex-start;
      border-top: 1px solid var(--kv-line);
      --kv-row-inset: 0.125rem;
    }
    label {
      display: grid;
      flex: none;
      place-items: center;
      width: 52px;
      height: 84px;
      cursor: pointer;
    }
  `,
  template: `
    <label>
      <input type="checkbox" [checked]="ticked()" (change)="toggled.emit()" />
      <span class="visually-hidden">{{ t().select }} {{ listing().title }}</span>
    </label>
    <kv-my-listing-row class="grow" [listing]="listing()"><ng-content /></kv-my-listing-row>
    <ng-content select="[slot=end]" />
  `,
})
export class TickedListing {
  readonly listing = input.required<MyListing>();
  readonly ticked = input.required<boolean>();
  readonly toggled = output();
  protected readonly t = injectTexts(texts);
}
