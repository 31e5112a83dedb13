import { Component, effect, input, model, untracked, viewChildren } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonModal } from '@ionic/angular/ion-modal';
import { close, searchOutline } from 'ionicons/icons';
import { injectTexts } from '../language/current-language';
import { galleryTexts } from './gallery-texts';
import { Photo } from './photo';
import { PhotoStrip } from './photo-strip';
import { Zoomable } from './zoomable';

/** The photos on the whole screen. */
@Component({
  selector: 'kv-photo-viewer',
  imports: [IonModal, IonIcon, PhotoStrip, Photo, Zoomable],
  styleUrl: './photo-viewer.scss',
  template: `
    <ion-modal
      [isOpen]="open()"
      [attr.aria-label]="label()"
      (didPresent)="focusStrip($event)"
      (willDismiss)="open.set(false)"
    >
      <ng-template>
        <kv-photo-strip #strip [(index)]="index" [count]="photoIds().length" [label]="label()">
          @for (id of photoIds(); track id; let place = $index) {
            <div class="slide">
              <kv-photo
                kvZoomable
                fit="contain"
                sizes="1600px"
                [photoId]="id"
                [private]="private()"
                [alt]="t().photo(place + 1, photoIds().length)"
              />
            </div>
          }
        </kv-photo-strip>
        <div class="tools">
          <button
            type="button"
            class="icon-btn raised"
            [attr.aria-label]="t().zoom"
            (click)="zoomables()[index()]?.toggle()"
            (keydown.arrowleft)="strip.step(-1)"
            (keydown.arrowright)="strip.step(1)"
          >
            <ion-icon aria-hidden="true" [icon]="icons.searchOutline" />
          </button>
          <button type="button" class="icon-btn raised" [attr.aria-label]="t().close" (click)="open.set(false)">
            <ion-icon aria-hidden="true" [icon]="icons.close" />
          </button>
        </div>
      </ng-template>
    </ion-modal>
  `,
})
export class PhotoViewer {
  readonly open = model.required<boolean>();
  readonly index = model.required<number>();
  readonly photoIds = input.required<readonly string[]>();
  readonly label = input.required<string>();
  readonly private = input.required<boolean>();

  protected readonly t = injectTexts(galleryTexts);
  protected readonly icons = { close, searchOutline };
  protected readonly zoomables = viewChildren(Zoomable);

  constructor() {
    effect(() => {
      this.index();
      for (const zoomable of untracked(this.zoomables)) zoomable.reset();
    });
  }

  protected focusStrip({ target }: Event): void {
    (target as HTMLElement).querySelector<HTMLElement>('[tabindex="0"]')?.focus();
  }
}
