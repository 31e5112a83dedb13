import { Component, computed, inject, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { heart, heartOutline } from 'ionicons/icons';
import { injectTexts } from '../language/current-language';
import { FavouriteMarks } from './favourite-marks';

const texts = { favourite: { en: 'Favourite', ru: 'В избранное' } };

@Component({
  selector: 'kv-favourite-button',
  imports: [IonIcon],
  template: `
    <button
      type="button"
      class="icon-btn raised"
      [class.text-danger]="isSaved()"
      [attr.aria-label]="t().favourite"
      [attr.aria-pressed]="isSaved()"
      (click)="marks.mark(listingId(), !isSaved())"
    >
      <ion-icon aria-hidden="true" [icon]="isSaved() ? icons.heart : icons.heartOutline" />
    </button>
  `,
})
export class FavouriteButton {
  readonly listingId = input.required<string>();

  protected readonly t = injectTexts(texts);
  protected readonly icons = { heart, heartOutline };
  protected readonly marks = inject(FavouriteMarks);
  protected readonly isSaved = computed(() => this.marks.has(this.listingId()));
}
