import { Component, DestroyRef, effect, ElementRef, inject, input, untracked, type Signal } from '@angular/core';
import { commonTexts } from '../language/common-texts';
import { injectTexts } from '../language/current-language';

interface GrowingList {
  readonly hasMore: Signal<boolean>;
  readonly loading: Signal<boolean>;
  readonly loadingMore: Signal<boolean>;
  readonly moreFailed: Signal<boolean>;
  readonly loadMore: () => void;
}

/** Ends a list, and fetches its next page on coming into view. */
@Component({
  selector: 'kv-load-more',
  host: { '[style.display]': 'list().hasMore() ? "block" : "none"' },
  template: `
    <button type="button" class="btn plain block" (click)="list().loadMore()">
      {{ list().loadingMore() ? t().loading + '…' : list().moreFailed() ? t().retry : t().showMore }}
    </button>
  `,
})
export class LoadMore {
  readonly list = input.required<GrowingList>();

  protected readonly t = injectTexts(commonTexts);

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const observer = new IntersectionObserver((entries) => {
      if (entries.at(-1)?.isIntersecting) this.list().loadMore();
    });
    // Observing afresh after each page catches a list that is still too short to scroll.
    effect(() => {
      const { hasMore, loading, loadingMore, moreFailed } = this.list();
      observer.disconnect();
      if (hasMore() && !loading() && !loadingMore() && !untracked(moreFailed)) observer.observe(host);
    });
    inject(DestroyRef).onDestroy(() => observer.disconnect());
  }
}
