import { Component, computed, input } from '@angular/core';
import { alertCircleOutline, cloudOfflineOutline } from 'ionicons/icons';
import { commonTexts } from '../language/common-texts';
import { injectTexts } from '../language/current-language';
import { EmptyState } from './empty-state';
import type { Reading } from './screen-reads';
import { Skeleton, type SkeletonShape } from './skeleton';

const texts = {
  retry: commonTexts.retry,
  signIn: commonTexts.signIn,
  failed: { en: 'Could not load this', ru: 'Не удалось загрузить' },
  gone: {
    en: 'It has been removed, or the link is wrong.',
    ru: 'Возможно, страницу удалили или в ссылке ошибка.',
  },
};

/** What stands in for a value that has not come: a skeleton, or the failure with a way to try again. */
@Component({
  selector: 'kv-read-state',
  imports: [EmptyState, Skeleton],
  host: { '[style.display]': 'isShown() ? "block" : "none"' },
  template: `
    @if (isShown()) {
      @if (read().failure(); as failure) {
        @if (failure.status === 404) {
          <kv-empty-state [icon]="icons.failed" [heading]="failure.message" [text]="t().gone" />
        } @else {
          <kv-empty-state
            role="alert"
            [icon]="failure.status ? icons.failed : icons.offline"
            [heading]="t().failed"
            [text]="failure.message"
          >
            <button type="button" class="btn soft" (click)="read().reload()">
              {{ failure.status === 401 ? t().signIn : t().retry }}
            </button>
          </kv-empty-state>
        }
      } @else {
        <kv-skeleton [shape]="shape()" [count]="count()" />
      }
    }
  `,
})
export class ReadState {
  readonly read = input.required<Reading>();
  readonly shape = input<SkeletonShape>('rows');
  readonly count = input(3);

  protected readonly t = injectTexts(texts);
  protected readonly icons = { failed: alertCircleOutline, offline: cloudOfflineOutline };
  protected readonly isShown = computed(() => {
    const { value, loading, failure } = this.read();
    return value() === undefined && (loading() || !!failure());
  });
}
