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
      display: block;
      container-type: inline-size;
      border-top: 1px solid var(--kv-line);
      --kv-row-inset: 2px;
    }
    div {
      display: grid;
      grid-template-columns: auto minmax(0, 1fr) auto;
      align-items: start;
    }
    /* On a phone the lines need the width, so what is beside them goes under the tick box. */
    @container (max-width: 28em) {
      div {
        grid-template: auto 1fr / auto minmax(0, 1fr);
        place-items: start center;
      }
      kv-my-listing-row {
        grid-row: span 2;
        margin-right: 8px;
        justify-self: stretch;
      }
    }
    label {
      display: grid;
      place-items: center;
      width: 52px;
      height: 64px;
      cursor: pointer;
    }
  `,
  template: `
    <div>
      <label>
        <input type="checkbox" [checked]="ticked()" (change)="toggled.emit()" />
        <span class="visually-hidden">{{ t().select }} {{ listing().title }}</span>
      </label>
      <kv-my-listing-row [listing]="listing()"><ng-content /></kv-my-listing-row>
      <ng-content select="[slot=end]" />
    </div>
  `,
})
export class TickedListing {
  readonly listing = input.required<MyListing>();
  readonly ticked = input.required<boolean>();
  readonly toggled = output();
  protected readonly t = injectTexts(texts);
}
