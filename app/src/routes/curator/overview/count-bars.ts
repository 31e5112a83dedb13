import { Component, computed, input } from '@angular/core';
import { NumberPipe } from '../../../shared/language/pipes';

export interface CountBar {
  label: string;
  count: number;
  tone?: 'done' | 'waiting' | 'muted';
}

@Component({
  selector: 'kv-count-bars',
  template: `
    @for (bar of bars(); track bar.label) {
      <span>{{ bar.label }}</span>
      <span class="track" aria-hidden="true">
        <span
          [style.width.%]="(bar.count / most()) * 100"
          [style.background]="'var(--kv-' + (bar.tone ?? 'action') + ')'"
        ></span>
      </span>
      <b>{{ bar.count | number }}</b>
    }
  `,
  styles: `
    :host {
      display: grid;
      grid-template-columns: minmax(min-content, 11rem) minmax(15%, 1fr) auto;
      gap: 10px 12px;
      align-items: center;
    }
    .track {
      display: flex;
      height: 0.625rem;
      overflow: hidden;
      border-radius: 0.3125rem;
      background: var(--kv-field);
    }
    /* Large text leaves no room for the bars. */
    @container (max-width: 14em) {
      :host {
        grid-template-columns: minmax(0, 1fr) auto;
      }
      .track {
        display: none;
      }
    }
    b {
      min-width: 1.5rem;
      text-align: right;
    }
  `,
  imports: [NumberPipe],
})
export class CountBars {
  readonly bars = input.required<CountBar[]>();
  protected readonly most = computed(() => Math.max(1, ...this.bars().map(({ count }) => count)));
}
