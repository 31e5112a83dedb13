import { Component, DestroyRef, effect, ElementRef, inject, input, model, viewChild } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronBack, chevronForward } from 'ionicons/icons';
import { injectTexts } from '../language/current-language';
import { galleryTexts } from './gallery-texts';

/** Shows its children one at a time. Swipes, arrow buttons and arrow keys move between them. */
@Component({
  selector: 'kv-photo-strip',
  imports: [IonIcon],
  styleUrl: './photo-strip.scss',
  host: {
    '(keydown.arrowleft)': 'step(-1); $event.preventDefault()',
    '(keydown.arrowright)': 'step(1); $event.preventDefault()',
  },
  template: `
    <div #strip class="strip" role="group" tabindex="0" [attr.aria-label]="label()" (scroll)="follow()">
      <ng-content />
    </div>
    @if (count() > 1) {
      <button
        type="button"
        class="icon-btn raised previous"
        data-repeats
        [attr.aria-label]="t().previous"
        (click)="step(-1)"
      >
        <ion-icon aria-hidden="true" [icon]="icons.chevronBack" />
      </button>
      <button type="button" class="icon-btn raised next" data-repeats [attr.aria-label]="t().next" (click)="step(1)">
        <ion-icon aria-hidden="true" [icon]="icons.chevronForward" />
      </button>
      <span class="chip" aria-live="polite">{{ index() + 1 }} / {{ count() }}</span>
    }
  `,
})
export class PhotoStrip {
  readonly index = model.required<number>();
  readonly count = input.required<number>();
  readonly label = input.required<string>();

  private readonly strip = viewChild.required<ElementRef<HTMLElement>>('strip');

  protected readonly t = injectTexts(galleryTexts);
  protected readonly icons = { chevronBack, chevronForward };

  constructor() {
    effect(() => this.reveal());
    const observer = new ResizeObserver(() => this.reveal());
    observer.observe(inject<ElementRef<HTMLElement>>(ElementRef).nativeElement);
    inject(DestroyRef).onDestroy(() => observer.disconnect());
  }

  step(by: number): void {
    this.index.update((index) => (index + by + this.count()) % this.count());
  }

  protected follow(): void {
    if (this.strip().nativeElement.clientWidth > 0) this.index.set(this.scrolledTo());
  }

  private reveal(): void {
    const strip = this.strip().nativeElement;
    // A swipe that is under way has already reached this index, and must not be interrupted.
    if (this.index() !== this.scrolledTo()) strip.scrollLeft = this.index() * strip.clientWidth;
  }

  private scrolledTo(): number {
    const { scrollLeft, clientWidth } = this.strip().nativeElement;
    return Math.round(scrollLeft / clientWidth);
  }
}
