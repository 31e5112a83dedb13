import { Component, input } from '@angular/core';
import type { TermRow } from '#shared/deals/term-rows';

@Component({
  selector: 'kv-term-rows',
  styles: ':host { display: contents; } .value { text-align: end; } del, b { display: inline-block; }',
  template: `
    @for (row of rows(); track row.label) {
      <div class="row small">
        <span>{{ row.label }}</span>
        <span class="value">
          @if (row.was) {
            <del class="muted">{{ row.was }}</del>&ngsp;
          }
          <b>{{ row.value }}</b>
        </span>
      </div>
    }
  `,
})
export class TermRows {
  readonly rows = input.required<TermRow[]>();
}
