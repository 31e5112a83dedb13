import { Component, input } from '@angular/core';

@Component({
  selector: 'kv-progress-bar',
  host: {
    role: 'progressbar',
    'aria-valuemin': '0',
    'aria-valuemax': '100',
    '[attr.aria-valuenow]': '(share() * 100).toFixed()',
    '[attr.aria-label]': 'label()',
  },
  styles: `
    :host {
      display: block;
      overflow: hidden;
      height: 0.5rem;
      border-radius: 0.25rem;
      background: var(--kv-action-soft);
    }
    div {
      height: 100%;
      background: var(--kv-action-fill);
      transition: width 0.3s;
    }
  `,
  template: '<div [style.width.%]="share() * 100"></div>',
})
export class ProgressBar {
  /** From 0 to 1. */
  readonly share = input.required<number>();
  readonly label = input.required<string>();
}
