import { Component, input } from '@angular/core';
import type { PriceFlag } from '#shared/price-requests/price-request';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { PricePerM2Pipe } from '../../../shared/language/pipes';
import { formatChange } from '../../../shared/listings/term-changes';
import { priceTexts } from './price-texts';

@Component({
  selector: 'kv-price-flags',
  imports: [PricePerM2Pipe],
  host: { class: 'cluster' },
  styles: ':host { gap: 4px; }',
  template: `
    @for (flag of flags(); track flag.kind) {
      @if (flag.kind === 'large_change') {
        <span class="chip waiting">{{ t()[flag.of] }} {{ formatChange(flag.changePct, language()) }}</span>
      } @else {
        <span class="chip waiting">{{ t()[flag.kind] }}</span>
      }
      @if (flag.kind === 'price_outlier') {
        <span class="small muted">
          {{ t().median(flag.medianPerM2 | pricePerM2) }} {{ flag.likelyUnit && t()[flag.likelyUnit] }}
        </span>
      }
    }
  `,
})
export class PriceFlags {
  readonly flags = input.required<PriceFlag[]>();
  protected readonly t = injectTexts(priceTexts);
  protected readonly language = injectLanguage();
  protected readonly formatChange = formatChange;
}
