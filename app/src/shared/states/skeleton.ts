import { Component, computed, input } from '@angular/core';
import { commonTexts } from '../language/common-texts';
import { injectTexts } from '../language/current-language';

export type SkeletonShape = 'rows' | 'cards' | 'text';

/** Holds the place of what is loading. */
@Component({
  selector: 'kv-skeleton',
  styleUrl: './skeleton.scss',
  host: { role: 'progressbar', '[attr.aria-label]': 't().loading', '[attr.data-shape]': 'shape()' },
  template: `
    @for (item of items(); track item) {
      <div class="item">
        <div class="picture"></div>
        <div class="lines"><i></i><i></i><i></i></div>
      </div>
    }
  `,
})
export class Skeleton {
  readonly shape = input<SkeletonShape>('rows');
  readonly count = input(3);

  protected readonly t = injectTexts(commonTexts);
  protected readonly items = computed(() => [...Array(this.count()).keys()]);
}
