import {
  afterNextRender,
  booleanAttribute,
  Component,
  computed,
  DestroyRef,
  effect,
  ElementRef,
  inject,
  input,
  linkedSignal,
  signal,
  untracked,
} from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { imageOutline } from 'ionicons/icons';
import { PHOTO_SIZES, type PhotoSize } from '#shared/files/files-api';
import { OnlineStatus } from '../layout/online-status';
import { PhotoSource } from './photo-source';

const SIZES = Object.entries(PHOTO_SIZES) as [PhotoSize, number][];

/** A photo that fills its box, in the size shown, over a placeholder. Offline, it is the copy on the device. */
@Component({
  selector: 'kv-photo',
  imports: [IonIcon],
  templateUrl: './photo.html',
  styleUrl: './photo.scss',
  host: { '[attr.data-fit]': 'fit()' },
})
export class Photo {
  readonly photoId = input.required<string | null | undefined>();
  readonly alt = input('');
  /** How wide it is shown, as in `<img sizes>`. */
  readonly sizes = input('100vw');
  readonly private = input(false, { transform: booleanAttribute });
  /** For the first picture of a screen. */
  readonly eager = input(false, { transform: booleanAttribute });
  readonly fit = input<'cover' | 'contain'>('cover');

  protected readonly source = inject(PhotoSource);
  private readonly online = inject(OnlineStatus).online;
  private readonly widthInView = signal(0);

  protected readonly placeholder = imageOutline;
  protected readonly blobUrl = signal<string | undefined>(undefined);
  /** Forgotten for another photo, and when the network returns. */
  protected readonly hasFailed = linkedSignal({
    source: () => [this.photoId(), this.online()],
    computation: () => false,
  });
  protected readonly linked = computed(() => {
    const id = this.photoId();
    if (!id || this.private() || this.hasFailed()) return undefined;
    return { id, srcset: SIZES.map(([size, width]) => `${this.source.url(id, size)} ${width}w`).join() };
  });

  constructor() {
    this.measureWhenInView();
    effect((onCleanup) => {
      const id = this.photoId();
      if (!id || this.linked() || !this.widthInView()) return;
      const isPrivate = this.private() && this.online();
      let url: string | undefined;
      let isCurrent = true;
      void untracked(() => (isPrivate ? this.source.fetchPrivate(id, this.sizeShown()) : this.source.stored(id))).then(
        (blob) => {
          if (blob && isCurrent) this.blobUrl.set((url = URL.createObjectURL(blob)));
        },
      );
      onCleanup(() => {
        isCurrent = false;
        this.blobUrl.set(undefined);
        if (url) URL.revokeObjectURL(url);
      });
    });
  }

  protected keep(id: string, image: HTMLImageElement): void {
    this.source.keep(id, image.currentSrc);
  }

  private sizeShown(): PhotoSize {
    return SIZES.find(([, width]) => width >= this.widthInView() * devicePixelRatio)?.[0] ?? 'large';
  }

  private measureWhenInView(): void {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const observer = new IntersectionObserver((entries) => {
      const width = entries.find((entry) => entry.isIntersecting)?.boundingClientRect.width;
      if (!width) return;
      this.widthInView.set(width);
      observer.disconnect();
    });
    afterNextRender(() => observer.observe(host));
    inject(DestroyRef).onDestroy(() => observer.disconnect());
  }
}
