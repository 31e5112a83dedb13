@let shortlist = list.read.value();
@let hasViews = list.published().length > 0;
@let shownView = hasViews ? drawnView() : 'cards';
<kv-page
  [heading]="shortlist?.name ?? t().shortlist"
  [back]="screens.shortlists"
  [width]="shownView === 'cards' ? 'wide' : 'full'"
  [fill]="shownView !== 'cards'"
  [refresh]="shownView === 'cards' ? list.read.reload : undefined"
>
  @if (shortlist) {
    <div slot="actions" class="tools">
      <button class="icon-btn" [title]="t().members" [attr.aria-label]="t().members" (click)="showsMembers.set(true)">
        <ion-icon aria-hidden="true" [icon]="icons.peopleOutline" />
      </button>
      @if (shortlist.isAuthor || shortlist.link) {
        <button class="icon-btn" [title]="t().share" [attr.aria-label]="t().share" (click)="showsLink.set(true)">
          <ion-icon aria-hidden="true" [icon]="icons.shareOutline" />
        </button>
      }
      <button class="icon-btn" [title]="t().more" [attr.aria-label]="t().more" (click)="showMore(shortlist)">
        <ion-icon aria-hidden="true" [icon]="icons.ellipsisVertical" />
      </button>
    </div>
  }
  @if (hasViews) {
    <kv-view-switch slot="header" [(view)]="view" />
  }

  @if (!shortlist) {
    <kv-read-state shape="cards" [read]="list.read" />
  } @else if (shortlist.items.length === 0) {
    <kv-empty-state [icon]="icons.folderOpenOutline" [heading]="t().empty" [text]="t().emptyText">
      <a class="btn primary" [routerLink]="screens.search">{{ t().toSearch }}</a>
      <a class="btn" routerLink="/favourites">{{ t().fromFavourites }}</a>
    </kv-empty-state>
  } @else {
    <kv-shortlist-view
      [view]="shownView"
      [items]="list.published()"
      [gone]="list.gone()"
      [tools]="tools"
      (opened)="opened.set($event)"
    >
      @for (item of list.gone(); track item.listingId) {
        <div class="card gone">
          <b class="muted">{{ t().gone }}</b>
          <p class="user-text">{{ item.title }}</p>
          <kv-item-tools [item]="item" (opened)="opened.set(item.listingId)" />
        </div>
      }
    </kv-shortlist-view>
  }
</kv-page>

<ng-template #tools let-item>
  <kv-item-tools [item]="item" (opened)="opened.set(item.listingId)" />
</ng-template>

@if (shortlist) {
  <kv-item-sheet [(listingId)]="opened" />
  <kv-members-sheet [shortlist]="shortlist" [(open)]="showsMembers" />
  <kv-link-sheet [shortlist]="shortlist" [(open)]="showsLink" />
  <kv-sheet [(open)]="isRenaming" [heading]="t().rename">
    <kv-shortlist-name-form
      #form
      [name]="shortlist.name"
      [label]="t().name"
      [action]="t().save"
      [disabled]="list.disabled()"
      (named)="rename($event, form)"
    />
  </kv-sheet>
}
