<kv-curator-page [counts]="counts()" [fill]="isWide()" [refresh]="queue.list.reload">
  <div class="desk">
    <section #rows class="queue" [attr.aria-label]="t().queue">
      <kv-read-state shape="rows" [read]="queue.list" />
      @if (queue.items().length > 0) {
        <div class="card flush">
          @for (item of queue.items(); track item.id) {
            <a
              class="list-row"
              [class.selected]="item.id === open()"
              [attr.aria-current]="item.id === open() || null"
              [routerLink]="isWide() ? '/curator' : ['/curator/submissions', item.id]"
              [queryParams]="isWide() ? { open: item.id } : null"
              [replaceUrl]="isWide()"
            >
              <kv-queue-row [item]="item" [now]="now()" />
            </a>
          }
        </div>
        <kv-load-more [list]="queue.list" />
      } @else if (queue.list.value()) {
        <kv-empty-state [icon]="icons.checkmarkDoneOutline" [heading]="t().empty" [text]="t().emptyText" />
      }
    </section>

    @if (isWide()) {
      @if (open(); as open) {
        @for (id of [open]; track id) {
          <kv-review-panel
            [listingId]="id"
            [nextId]="next()"
            (decided)="show(queue.finish($event))"
            (skipped)="show(next())"
          />
        }
      } @else if (next()) {
        <kv-empty-state [icon]="icons.documentTextOutline" [heading]="t().choose" [text]="t().chooseText">
          <button type="button" class="btn primary" aria-keyshortcuts="N" (click)="show(next())">
            {{ t().start }}
          </button>
        </kv-empty-state>
      }
      <p class="keys muted small">
        <span><kbd>A</kbd> {{ t().keyApprove }}</span>
        <span><kbd>R</kbd> {{ t().keyReturn }}</span>
        <span><kbd>1–5</kbd> {{ t().keyTicks }}</span>
        <span><kbd>J</kbd> <kbd>K</kbd> {{ t().keyMove }}</span>
        <span><kbd>N</kbd> {{ t().keyNext }}</span>
      </p>
    }
  </div>
</kv-curator-page>
