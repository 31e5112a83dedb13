import { Component, model } from '@angular/core';
import { RouterLink } from '@angular/router';
import { commonTexts } from '../language/common-texts';
import { injectTexts } from '../language/current-language';

export interface Refused {
  title: string;
  link: string;
  message: string;
}

const texts = {
  close: commonTexts.close,
  refusedCount: { en: (count: number) => `Not done: ${count}`, ru: (count: number) => `Не получилось: ${count}` },
  untitled: { en: 'Untitled', ru: 'Без названия' },
};

/** What an action on many listings left undone, and why. */
@Component({
  selector: 'kv-refused-list',
  imports: [RouterLink],
  styles: ':host { display: contents; }',
  template: `
    @if (refused().length > 0) {
      <section class="card waiting" role="alert">
        <div class="row">
          <h2>{{ t().refusedCount(refused().length) }}</h2>
          <button class="link" (click)="refused.set([])">{{ t().close }}</button>
        </div>
        @for (each of refused().slice(0, 5); track $index) {
          <p class="small">
            <a [routerLink]="each.link">{{ each.title || t().untitled }}</a>: {{ each.message }}
          </p>
        }
      </section>
    }
  `,
})
export class RefusedList {
  readonly refused = model.required<Refused[]>();
  protected readonly t = injectTexts(texts);
}
