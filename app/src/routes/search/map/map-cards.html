<header>
  <b class="grow truncate">
    @if (cards.value(); as page) {
      {{ page.total === 1 ? page.items[0]?.title : search().found(page.total) }}
    }
  </b>
  <button type="button" class="icon-btn" [attr.aria-label]="common().close" (click)="close()">
    <ion-icon aria-hidden="true" [icon]="closeIcon" />
  </button>
</header>
<div class="cards">
  <kv-read-state shape="text" [read]="cards" />
  @for (card of cards.items(); track card.id) {
    <kv-listing-card layout="horizontal" [listing]="card" />
  }
  <kv-load-more [list]="cards" />
</div>
