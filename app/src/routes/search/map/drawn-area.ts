import { Component, computed, effect, inject, input, model, output, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { close, pencil } from 'ionicons/icons';
import { injectTexts } from '../../../shared/language/current-language';
import { pointOf } from '../../../shared/map/camera';
import { GeoMap } from '../../../shared/map/geo-map';
import { outlineOf, pointsOf, type Pixel } from './outline';
import { searchMapTexts } from './search-map-texts';

/** A resting finger trembles by less. */
const LEAST_STEP_PX = 4;

/** Shows the area that is searched, and lets a finger or a mouse draw another. It goes inside `kv-map`. */
@Component({
  selector: 'kv-drawn-area',
  imports: [IonIcon],
  template: `
    <div
      #paper
      class="paper"
      [class.drawing]="isDrawing()"
      (pointerdown)="begin($event, paper)"
      (pointermove)="extend($event)"
      (pointerup)="finish($event)"
      (pointercancel)="line.set([])"
    >
      <svg aria-hidden="true">
        @if (isDrawing()) {
          <polyline [attr.points]="line().join(' ')" />
        } @else {
          <polygon [attr.points]="shape().join(' ')" />
        }
      </svg>
    </div>
    @if (opened()) {
      @let label = isDrawing() ? t().stopDrawing : t().draw;
      <button type="button" class="icon-btn" [attr.aria-label]="label" [title]="label" (click)="toggle()">
        <ion-icon aria-hidden="true" [icon]="isDrawing() ? icons.close : icons.pencil" />
      </button>
    }
  `,
  styleUrl: './drawn-area.scss',
  host: { '(document:keydown.escape)': 'isDrawing() && toggle()' },
})
export class DrawnArea {
  readonly polygon = input.required<readonly number[] | undefined>();
  readonly isDrawing = model.required<boolean>();
  readonly drawn = output<number[]>();

  protected readonly opened = inject(GeoMap).opened;
  protected readonly t = injectTexts(searchMapTexts);
  protected readonly icons = { close, pencil };
  protected readonly line = signal<Pixel[]>([]);
  protected readonly shape = signal<Pixel[]>([]);
  private readonly corners = computed(() => pointsOf(this.polygon() ?? []));

  constructor() {
    effect((onCleanup) => {
      const [map, corners] = [this.opened()?.map, this.corners()];
      this.shape.set([]);
      if (!map || corners.length === 0) return;
      const place = (): void => {
        // The map repeats the world, so each corner is taken from the copy that is in view.
        const { lng } = map.getCenter();
        const pixels = corners.map(({ lat, lon }) => map.project([lon + 360 * Math.round((lng - lon) / 360), lat]));
        this.shape.set(pixels.map(({ x, y }) => [x, y]));
      };
      place();
      map.on('move', place);
      onCleanup(() => map.off('move', place));
    });
  }

  protected toggle(): void {
    this.line.set([]);
    this.isDrawing.update((isDrawing) => !isDrawing);
  }

  protected begin(event: PointerEvent, paper: HTMLElement): void {
    if (!event.isPrimary || event.button !== 0) return;
    this.opened()?.map.stop();
    paper.setPointerCapture(event.pointerId);
    this.line.set([[event.offsetX, event.offsetY]]);
  }

  protected extend({ isPrimary, offsetX: x, offsetY: y }: PointerEvent): void {
    const last = this.line().at(-1);
    if (isPrimary && last && Math.hypot(x - last[0], y - last[1]) >= LEAST_STEP_PX)
      this.line.update((line) => [...line, [x, y]]);
  }

  /** A line that encloses nothing is wiped, and the seeker may try again. */
  protected finish({ isPrimary }: PointerEvent): void {
    if (!isPrimary) return;
    const [map, corners] = [this.opened()?.map, outlineOf(this.line())];
    this.line.set([]);
    if (!map || !corners) return;
    this.isDrawing.set(false);
    this.drawn.emit(corners.map((pixel) => pointOf(map.unproject(pixel))).flatMap(({ lat, lon }) => [lon, lat]));
  }
}
