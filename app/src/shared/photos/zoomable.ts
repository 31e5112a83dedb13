import { DestroyRef, Directive, ElementRef, inject } from '@angular/core';
import Panzoom, { type PanzoomObject } from '@panzoom/panzoom';

const CLOSE_UP = 2.5;

/** Zooms by pinch, wheel and double tap. At its natural size it leaves sideways swipes to the strip around it. */
@Directive({
  selector: '[kvZoomable]',
  host: { '(dblclick)': 'toggle($event)', '(wheel)': 'zoomWithWheel($event)', '(panzoomchange)': 'claimGestures()' },
})
export class Zoomable {
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private panzoom?: PanzoomObject;

  constructor() {
    // Panzoom measures the element, which has no size until its sheet has opened.
    const observer = new ResizeObserver(() => {
      if (this.host.clientWidth === 0) return;
      this.panzoom ??= Panzoom(this.host, {
        minScale: 1,
        maxScale: 5,
        contain: 'outside',
        panOnlyWhenZoomed: true,
        cursor: '',
        touchAction: 'pan-x',
      });
    });
    observer.observe(this.host);
    inject(DestroyRef).onDestroy(() => {
      observer.disconnect();
      this.panzoom?.destroy();
    });
  }

  toggle(point?: MouseEvent): void {
    if (this.isZoomed()) this.reset();
    else if (point) this.panzoom?.zoomToPoint(CLOSE_UP, point);
    else this.panzoom?.zoom(CLOSE_UP);
  }

  reset(): void {
    this.panzoom?.reset({ animate: false });
  }

  protected zoomWithWheel(event: WheelEvent): void {
    if (Math.abs(event.deltaY) > Math.abs(event.deltaX)) this.panzoom?.zoomWithWheel(event);
  }

  protected claimGestures(): void {
    this.host.style.touchAction = this.isZoomed() ? 'none' : 'pan-x';
  }

  private isZoomed(): boolean {
    return (this.panzoom?.getScale() ?? 1) > 1.01;
  }
}
