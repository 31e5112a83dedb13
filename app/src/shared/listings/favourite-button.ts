import { Component, computed, inject, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { folderOpenOutline, heart, heartOutline } from 'ionicons/icons';
import { injectTexts } from '../language/current-language';
import { FavouriteMarks } from './favourite-marks';

const texts = {
  favourite: { en: 'Favourite', ru: 'В избранное' },
  file: { en: 'Add to a shortlist', ru: 'В подборку' },
};

@Component({
  selector: 'kv-favourite-button',
  imports: [IonIcon],
  styles: ':host { display: flex; flex-direction: var(--direction, row-reverse); }',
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
    @if (isSaved()) {
      <button
        type="button"
        class="icon-btn raised file"
        [title]="t().file"
        [attr.aria-label]="t().file"
        (click)="marks.file(listingId())"
      >
        <ion-icon aria-hidden="true" [icon]="icons.folderOpenOutline" />
      </button>
    }
  `,
})
export class FavouriteButton {
  readonly listingId = input.required<string>();

  protected readonly t = injectTexts(texts);
  protected readonly icons = { folderOpenOutline, heart, heartOutline };
  protected readonly marks = inject(FavouriteMarks);
  protected readonly isSaved = computed(() => this.marks.has(this.listingId()));
}
