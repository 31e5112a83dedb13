@let isEmpty = list.read.value() && list.read.items().length === 0;
@let isOutdated = list.read.isOutdated();
@let searchHint = team.isSupplier() ? t().searchWithIds : t().search;
@let selectedCount = list.selected().size;
@if (isEmpty && !isFiltered() && !list.read.loading()) {
  <kv-empty-state [icon]="icons.businessOutline" [heading]="t().emptyTitle" [text]="t().emptyText">
    <a class="btn primary" routerLink="/submissions/new">{{ t().add }}</a>
    <a class="btn" routerLink="/import">{{ t().import }}</a>
  </kv-empty-state>
} @else {
  <div class="stack filters">
    <input
      #words
      class="control"
      type="search"
      maxlength="200"
      [value]="list.words()"
      [placeholder]="searchHint"
      [attr.aria-label]="searchHint"
      (input)="list.words.set(words.value)"
    />
    @if (team.isMember()) {
      <kv-scope-picker />
    }
    <div class="pills" role="group" [attr.aria-label]="t().status">
      <button class="pill" [attr.aria-pressed]="!list.status()" (click)="list.status.set(undefined)">
        {{ t().all }} · {{ list.allCount() | number }}
      </button>
      @for (each of statuses(); track each.status) {
        <button class="pill" [attr.aria-pressed]="list.status() === each.status" (click)="list.status.set(each.status)">
          {{ statusNames[each.status] | text }} · {{ each.count | number }}
        </button>
      }
    </div>

    @if (isWide()) {
      <div class="cluster files"><ng-container *ngTemplateOutlet="files" /></div>
    }
  </div>

  <kv-refused-list [(refused)]="list.refused" />
  <kv-read-state [read]="list.read" />
  @if (isEmpty) {
    <kv-empty-state [heading]="t().noMatches">
      <button class="btn" (click)="showAll()">{{ t().showAll }}</button>
    </kv-empty-state>
  } @else if (list.read.value() && isWide()) {
    <kv-cabinet-table (opened)="opened.set($event)" />
  } @else if (list.read.value()) {
    <section class="card flush" [class.outdated]="isOutdated" [inert]="isOutdated" [attr.aria-label]="t().title">
      <div class="tools">
        <label class="tick grow">
          <input
            type="checkbox"
            [checked]="selectedCount > 0"
            [indeterminate]="selectedCount > 0 && selectedCount < list.count()"
            [disabled]="list.write.disabled()"
            (change)="list.toggleAll()"
          />
          {{ selectedCount > 0 ? t().selected(selectedCount) : t().selectAll(list.count()) }}
        </label>
        <ng-container *ngTemplateOutlet="files" />
      </div>
      @for (listing of list.read.items(); track listing.id) {
        <kv-ticked-listing
          [listing]="listing"
          [ticked]="list.selected().has(listing.id)"
          (toggled)="list.toggle(listing)"
        >
          @if (team.isMember()) {
            <span class="muted small truncate">{{ team.responsibleFor(listing) }}</span>
          }
          <kv-listing-figures [listing]="listing" />
          <button
            slot="end"
            class="icon-btn"
            [style.visibility]="mayManage(listing) ? null : 'hidden'"
            [attr.aria-label]="t().more + ' ' + listing.title"
            (click)="opened.set(listing)"
          >
            <ion-icon aria-hidden="true" [icon]="icons.ellipsisVertical" />
          </button>
        </kv-ticked-listing>
      }
    </section>
    <kv-load-more [list]="list.read" />
  }
}
<ng-template #files>
  @if (team.isSupplier()) {
    <button class="link" [disabled]="saving.disabled()" (click)="saveTemplate()">{{ t().template }}</button>
  }
  <button class="link" [disabled]="saving.disabled()" (click)="saveExport()">{{ t().export }}</button>
</ng-template>
<kv-listing-sheet [offersReport]="team.isSupplier()" [(listing)]="opened" />
