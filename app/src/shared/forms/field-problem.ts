import { Component, input } from '@angular/core';
import { TextPipe } from '../language/pipes';
import type { Problem } from './form';

/** What is wrong with a control. Put it beside the control, in the same parent. */
@Component({
  selector: 'kv-field-problem',
  imports: [TextPipe],
  host: { '[class.shown]': '!!problem()' },
  template: `
    @if (problem()) {
      <span role="alert">{{ problem() | text }}</span>
    }
  `,
  styles: `
    :host {
      display: none;
      color: var(--kv-danger);
      font-size: 0.8125rem;
    }

    :host(.shown) {
      display: block;
    }
  `,
})
export class FieldProblem {
  readonly problem = input<Problem | null>();
}
