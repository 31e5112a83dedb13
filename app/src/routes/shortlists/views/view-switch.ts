import { Component, model } from '@angular/core';
import { injectTexts } from '../../../shared/language/current-language';
import { shortlistTexts } from '../../../shared/shortlists/shortlist-texts';

const VIEWS = ['cards', 'map', 'table'] as const;
export type View = (typeof VIEWS)[number];

@Component({
  selector: 'kv-view-switch',
  template: `
    <div class="pills" role="group" [attr.aria-label]="t().view">
      @for (each of views; track each) {
        <button class="pill" [attr.aria-pressed]="view() === each" (click)="view.set(each)">{{ t()[each] }}</button>
      }
    </div>
  `,
})
export class ViewSwitch {
  readonly view = model.required<View>();

  protected readonly t = injectTexts(shortlistTexts);
  protected readonly views = VIEWS;
}
