import {
  afterRenderEffect,
  Component,
  DestroyRef,
  inject,
  input,
  resource,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { Appearance } from '../layout/appearance';
import type { BarMark, BarSeries } from './draw-bars';

/** Stacked bars. Chart.js loads when the first chart shows; until then, and for screen readers, there is a table. */
@Component({
  selector: 'kv-bar-chart',
  styles: `
    :host {
      position: relative;
      display: block;
      height: 12rem;
      min-width: 0;
    }
    .plot {
      position: absolute;
      inset: 0;
    }
  `,
  template: `
    <div class="plot"><canvas #canvas role="img" [attr.aria-label]="label()"></canvas></div>
    <div class="visually-hidden">
      <table>
        <tr>
          <th scope="col">{{ label() }}</th>
          @for (each of series(); track $index) {
            <th scope="col">{{ each.name }}</th>
          }
        </tr>
        @for (name of labels(); track $index; let at = $index) {
          <tr>
            <th scope="row">{{ name }} {{ mark()?.bar === at ? mark()?.label : '' }}</th>
            @for (each of series(); track $index) {
              <td>{{ format()(each.values[at] ?? 0) }}</td>
            }
          </tr>
        }
      </table>
    </div>
  `,
})
export class BarChart {
  private readonly appearance = inject(Appearance);
  private readonly canvas = viewChild.required<ElementRef<HTMLCanvasElement>>('canvas');
  private readonly library = resource({ loader: () => import('./draw-bars') });
  readonly label = input.required<string>();
  readonly labels = input.required<readonly string[]>();
  readonly series = input.required<readonly BarSeries[]>();
  readonly mark = input<BarMark>();
  readonly format = input<(value: number) => string>(String);
  /** A shorter form for the axis. */
  readonly axisFormat = input<(value: number) => string>();

  constructor() {
    let free: (() => void) | undefined;
    inject(DestroyRef).onDestroy(() => free?.());
    afterRenderEffect((onCleanup) => {
      // Read so that the bars are drawn again in the other theme's colours.
      this.appearance.isDark();
      if (!this.library.hasValue()) return;
      const bars = {
        labels: this.labels(),
        series: this.series(),
        mark: this.mark(),
        format: this.format(),
        axisFormat: this.axisFormat(),
      };
      const { drawBars } = this.library.value();
      // In a task of its own, so that a key pressed meanwhile waits for only half of the redrawing.
      const drawing = setTimeout(() => (free = drawBars(this.canvas().nativeElement, bars)));
      onCleanup(() => clearTimeout(drawing));
    });
  }
}
