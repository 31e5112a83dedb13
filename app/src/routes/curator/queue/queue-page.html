<kv-curator-page [counts]="counts()" [fill]="isWide()" [refresh]="refresh">
  <div class="desk">
    <section #rows class="queue" [attr.aria-label]="t().queue">
      @if (rechecks.items().length; as count) {
        <details class="card flush">
          <summary class="list-row">
            <b class="grow">{{ t().rechecks }} · {{ (rechecks.list.hasMore() && counts()?.rechecks) || count }}</b>
            <ion-icon aria-hidden="true" [icon]="icons.chevronDown" />
          </summary>
          @for (item of rechecks.items(); track item.id) {
            <kv-queue-row [item]="item" [now]="now()" [selected]="item.id === open()" />
          }
          <!-- Loading on scroll would keep pushing the queue out of reach. -->
          @if (rechecks.list.hasMore()) {
            <button type="button" class="btn plain block" (click)="rechecks.list.loadMore()">
              {{ rechecks.list.moreFailed() ? t().retry : t().showMore }}
            </button>
          }
        </details>
      }
      <kv-waiting-buildings />
      @if (queue.items().length > 0 || work.filter.isOn()) {
        <kv-queue-tools [(grouped)]="isGrouped" [now]="now()" />
      }
      <kv-read-state shape="rows" [read]="queue.list" />
      @if (queue.items().length > 0) {
        @if (!isGrouped()) {
          <div class="card flush" [class.outdated]="queue.list.isOutdated()">
            @for (item of queue.items(); track item.id) {
              <kv-queue-row [item]="item" [now]="now()" [selected]="item.id === open()" />
            }
          </div>
          <kv-load-more [list]="queue.list" />
        }
      } @else if (queue.list.value() && work.filter.isOn()) {
        <kv-empty-state [heading]="t().noMatches">
          <button type="button" class="btn" (click)="work.filter.clear()">{{ t().showAll }}</button>
        </kv-empty-state>
      } @else if (queue.list.value() && !counts()?.buildings) {
        <kv-empty-state [icon]="icons.checkmarkDoneOutline" [heading]="t().empty" [text]="t().emptyText" />
      }
    </section>

    @if (isWide()) {
      @if (open(); as open) {
        @for (id of [open]; track id) {
          <kv-review-panel
            [listingId]="id"
            [nextId]="next()"
            (decided)="show(work.finish($event))"
            (skipped)="show(next())"
          />
        }
      } @else if (next() ?? queue.items()[0]?.id ?? rechecks.items()[0]?.id; as first) {
        <kv-empty-state [icon]="icons.documentTextOutline" [heading]="t().choose" [text]="t().chooseText">
          <button type="button" class="btn primary" aria-keyshortcuts="N" (click)="show(first)">
            {{ t().start }}
          </button>
        </kv-empty-state>
      }
      <p class="keys muted small">
        @if (rechecks.find(open())) {
          <span><kbd>S</kbd> {{ t().keySave }}</span>
        } @else {
          <span><kbd>A</kbd> {{ t().keyApprove }}</span>
          <span><kbd>R</kbd> {{ t().keyReturn }}</span>
        }
        <span><kbd>1–5</kbd> {{ t().keyTicks }}</span>
        <span><kbd>E</kbd> {{ t().keyEvidence }}</span>
        <span><kbd>J</kbd> <kbd>K</kbd> {{ t().keyMove }}</span>
        <span><kbd>N</kbd> {{ t().keyNext }}</span>
      </p>
    }
  </div>
</kv-curator-page>
