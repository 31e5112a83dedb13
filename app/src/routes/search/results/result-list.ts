import { CdkFixedSizeVirtualScroll, CdkVirtualForOf, CdkVirtualScrollViewport } from '@angular/cdk/scrolling';
import {
  Component,
  computed,
  DestroyRef,
  effect,
  ElementRef,
  inject,
  input,
  output,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import type { ListingCard } from '#shared/listings/listing';
import type { SearchPage } from '#shared/search/search-results';
import type { PagedRead } from '../../../services/api/paged-read';
import { commonTexts } from '../../../shared/language/common-texts';
import { injectTexts } from '../../../shared/language/current-language';
import { injectIsWide } from '../../../shared/layout/viewport';
import { CARD_HEIGHT_REM, ListingCardView } from '../../../shared/listings/listing-card';
import { paramsOf, withinBuilding } from '../../../shared/search/filter-url';
import { injectRenderSteps } from '../../../utils/render-steps';
import { SearchState } from '../search-state';
import { searchTexts } from '../search-texts';

const GAP_PX = 12;
const LEAST_WIDTH_REM = { vertical: 19, horizontal: 28 };
const ROWS_AHEAD = 10;
const BUFFER_STEP = 2;

const textSizePx = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize);

/**
 * Draws only the rows near the view, so 2,000 cards scroll like 20. Rows come one at a time and reuse the cards of those
 * that left, since making two new cards takes a slow phone a whole frame.
 */
@Component({
  selector: 'kv-result-list',
  templateUrl: './result-list.html',
  styleUrl: './result-list.scss',
  imports: [CdkVirtualScrollViewport, CdkFixedSizeVirtualScroll, CdkVirtualForOf, ListingCardView],
})
export class ResultList {
  readonly list = input.required<PagedRead<SearchPage>>();
  readonly saved = output();

  private readonly viewport = viewChild.required(CdkVirtualScrollViewport);
  protected readonly isWide = injectIsWide();
  private readonly remPx = signal(textSizePx());
  private readonly widthPx = signal(0);
  protected readonly step = injectRenderSteps(BUFFER_STEP);
  protected readonly state = inject(SearchState);
  protected readonly t = injectTexts(searchTexts);
  protected readonly common = injectTexts(commonTexts);
  protected readonly topRow = signal(0);

  protected readonly search = computed(() => paramsOf(withinBuilding(this.state.filter())));
  protected readonly layout = computed(() => (this.isWide() ? 'horizontal' : 'vertical'));
  protected readonly rowPx = computed(() => CARD_HEIGHT_REM[this.layout()] * this.remPx() + GAP_PX);
  /** The rows in sight are drawn first, and those just beyond it in a later task. */
  protected readonly bufferPx = computed(() => (this.step() < BUFFER_STEP ? 0 : this.rowPx()));
  protected readonly columns = computed(() =>
    Math.max(1, Math.floor(this.widthPx() / this.remPx() / LEAST_WIDTH_REM[this.layout()])),
  );

  /** The last row has no cards: it shows what comes next, and keeps the Map button off the last card. */
  protected readonly rows = computed(() => {
    const [items, columns] = [this.list().items(), this.columns()];
    return Array.from({ length: Math.ceil(items.length / columns) + 1 }, (_, row) =>
      items.slice(row * columns, (row + 1) * columns),
    );
  });

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    let isTopDue = false;
    effect(() => {
      const list = this.list();
      const isNearEnd = this.topRow() + ROWS_AHEAD >= this.rows().length;
      if (isNearEnd && list.hasMore() && !list.loading() && !list.loadingMore() && !list.moreFailed())
        untracked(() => list.loadMore());
    });
    effect(() => {
      this.state.filter();
      this.viewport().scrollToOffset(0);
      isTopDue = host.offsetWidth === 0;
    });

    // Behind another screen or the map the list has no size and cannot scroll, so both wait until it shows.
    const resizes = new ResizeObserver(([entry]) => {
      if (!entry?.contentRect.width) return;
      this.remPx.set(textSizePx());
      this.widthPx.set(entry.contentRect.width);
      this.viewport().checkViewportSize();
      if (isTopDue) this.viewport().scrollToOffset(0);
      isTopDue = false;
    });
    resizes.observe(host);
    inject(DestroyRef).onDestroy(() => resizes.disconnect());
  }

  protected readonly rowKey = (index: number, cards: readonly ListingCard[]): unknown => cards[0]?.id ?? index;
}
