<cdk-virtual-scroll-viewport
  [itemSize]="rowPx()"
  [minBufferPx]="bufferPx()"
  [maxBufferPx]="bufferPx()"
  [attr.aria-busy]="list().loading()"
  (scrolledIndexChange)="topRow.set($event)"
>
  <div
    *cdkVirtualFor="let cards of step() ? rows() : []; let row = index; trackBy: rowKey"
    class="cards"
    [style.height.px]="rowPx()"
    [style.--columns]="columns()"
  >
    @for (card of cards; track $index) {
      <kv-listing-card
        [listing]="card"
        [search]="search()"
        [layout]="layout()"
        [eager]="row < 2"
        [highlighted]="isWide() && card.id === state.highlighted()?.id"
        (mouseenter)="state.highlighted.set(card)"
        (mouseleave)="state.highlighted.set(undefined)"
        (focusin)="state.highlighted.set(card)"
      />
    } @empty {
      @if (list().moreFailed()) {
        <div class="end" role="alert">
          <span class="muted">{{ t().moreFailed }}</span>
          <button type="button" class="btn soft" (click)="list().loadMore()">{{ common().retry }}</button>
        </div>
      } @else if (list().hasMore()) {
        <div class="card"></div>
      } @else {
        <div class="end">
          <span class="muted">{{ t().end }}</span>
          <button type="button" class="btn soft" (click)="saved.emit()">{{ t().tellMe }}</button>
        </div>
      }
    }
  </div>
</cdk-virtual-scroll-viewport>
