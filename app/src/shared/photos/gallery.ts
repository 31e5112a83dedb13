import { booleanAttribute, Component, input, linkedSignal, signal } from '@angular/core';
import { injectTexts } from '../language/current-language';
import { galleryTexts } from './gallery-texts';
import { Photo } from './photo';
import { PhotoStrip } from './photo-strip';
import { PhotoViewer } from './photo-viewer';

/** A listing's photos, to swipe through and to open on the whole screen. It fills the box that it is given. */
@Component({
  selector: 'kv-gallery',
  imports: [PhotoStrip, Photo, PhotoViewer],
  template: `
    <kv-photo-strip [(index)]="index" [count]="photoIds().length" [label]="label()">
      @for (id of photoIds(); track id; let place = $index) {
        <button
          type="button"
          [tabIndex]="place === index() ? 0 : -1"
          [attr.aria-label]="t().photo(place + 1, photoIds().length)"
          (click)="open($event)"
        >
          <!-- Browsers load a whole strip of lazy images at once, so only the neighbours are named. -->
          <kv-photo
            sizes="min(100vw, 760px)"
            [photoId]="place <= furthest() + 1 ? id : null"
            [private]="private()"
            [fit]="fit()"
            [eager]="place === 0"
          />
        </button>
      }
    </kv-photo-strip>
    @defer (when isOpen(); prefetch on idle) {
      <kv-photo-viewer
        [(open)]="isOpen"
        [(index)]="index"
        [photoIds]="photoIds()"
        [label]="label()"
        [private]="private()"
      />
    }
  `,
  styles: `
    :host {
      position: relative;
      display: block;
      overflow: hidden;
      background: var(--kv-field);
    }

    button {
      cursor: zoom-in;
      outline-offset: -2px;
      scroll-snap-align: center;
      scroll-snap-stop: always;
    }

    kv-photo {
      height: 100%;
    }
  `,
})
export class Gallery {
  readonly photoIds = input.required<readonly string[]>();
  readonly label = input.required<string>();
  readonly private = input(false, { transform: booleanAttribute });
  /** A plan must be seen whole. */
  readonly fit = input<'cover' | 'contain'>('cover');

  protected readonly t = injectTexts(galleryTexts);
  protected readonly isOpen = signal(false);
  protected readonly index = linkedSignal<readonly string[], number>({
    source: this.photoIds,
    computation: (ids, previous) => Math.max(0, ids.indexOf(previous?.source[previous.value] ?? '')),
  });
  protected readonly furthest = linkedSignal<number, number>({
    source: this.index,
    computation: (index, previous) => Math.max(index, previous?.value ?? 0),
  });

  protected open({ currentTarget }: Event): void {
    // Closing gives the focus back. On this photo's button, that would scroll away from the one last seen.
    (currentTarget as HTMLElement).parentElement?.focus();
    this.isOpen.set(true);
  }
}
