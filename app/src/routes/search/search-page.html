<kv-page fill hideHeading width="full" [heading]="market()?.name ?? t().title">
  @if (step()) {
    <div class="layout" (pointerenter)="isTouched.set(true)">
      <div class="controls" role="search">
        <div class="query">
          <kv-search-box class="grow" />
          <button
            type="button"
            class="icon-btn"
            [attr.aria-label]="t().save"
            [title]="t().save"
            (click)="isSaving.set(true)"
          >
            <ion-icon aria-hidden="true" [icon]="icons.bookmarkOutline" />
          </button>
        </div>
        <kv-quick-filters (opened)="openFilters($event)" />
      </div>

      <!-- Before the list, whose end a keyboard never reaches. -->
      @if (!isWide()) {
        <button type="button" class="btn dark toggle" (click)="showMap(!hasMap())">
          <ion-icon aria-hidden="true" [icon]="hasMap() ? icons.list : icons.map" />
          {{ hasMap() ? t().list : t().map }}
        </button>
      } @else if (hasMap()) {
        <button type="button" class="btn dark toggle skip" (click)="mapPane.focus()">{{ t().skipToMap }}</button>
      }

      <div class="panes" [class.split]="hasMap() && hasList()">
        <section class="list" [attr.aria-label]="t().results" [hidden]="!hasList()">
          @if (step() >= 2) {
            @if (hasMapFailed()) {
              <div class="notice" role="alert">
                <span class="grow">{{ t().mapFailed }}</span>
                <button type="button" class="btn small plain" (click)="showMap(true)">{{ common().retry }}</button>
              </div>
            }
            @if (!isMarketHidden() && market(); as market) {
              <kv-market-heading [market]="market" (dismissed)="isMarketHidden.set(true)" />
            }
            <kv-welcome [hidden]="isEmptyEverywhere()" />
            <div class="summary">
              <span class="muted" role="status">
                @if (results.isOutdated()) {
                  {{ t().searching }}
                } @else if (results.value(); as page) {
                  {{ t().found(page.listingCount ?? page.total) }}
                }
              </span>
              <button
                type="button"
                class="btn small plain"
                [attr.aria-label]="t().sortBy(sortName())"
                (click)="isSorting.set(true)"
              >
                <ion-icon aria-hidden="true" [icon]="icons.swapVertical" />{{ sortName() }}
              </button>
            </div>
            @if (results.value(); as page) {
              @if (page.total > 0) {
                <kv-result-list [class.outdated]="results.isOutdated()" [list]="results" (saved)="isSaving.set(true)" />
              } @else {
                <kv-no-matches
                  class="state"
                  [class.outdated]="results.isOutdated()"
                  [relaxation]="page.relaxation"
                  [hasNoListings]="isEmptyEverywhere()"
                />
              }
            } @else {
              <div class="state">
                <kv-read-state shape="cards" [read]="state.saved.isAwaited() ? state.saved.read : results" />
                @if (lastSearch(); as last) {
                  <button type="button" class="btn plain block" (click)="state.set(last)">{{ t().lastResults }}</button>
                }
              </div>
            }
          }
        </section>

        <div #mapPane class="map" tabindex="-1" [hidden]="!hasMap()">
          @if (hasMap()) {
            @defer (on immediate) {
              <kv-search-map (failed)="hasMapFailed.set(true)" />
            } @error {
              <p class="notice" role="alert">{{ t().mapFailed }}</p>
            }
          }
        </div>
      </div>
    </div>
  }

  @defer (when isSheetWanted(); prefetch when isTouched() && isOnline()) {
    <kv-filter-sheet [section]="section()" [(open)]="isFiltering" />
    <kv-sort-sheet [(open)]="isSorting" />
    <kv-save-search-sheet [(open)]="isSaving" />
  } @error {
    @if (isSheetWanted()) {
      <div class="notice unloaded" role="alert">
        <span class="grow">{{ t().sheetFailed }}</span>
        <button type="button" class="btn small plain" [disabled]="!isOnline()" (click)="restart()">
          {{ common().retry }}
        </button>
      </div>
    }
  }
</kv-page>
