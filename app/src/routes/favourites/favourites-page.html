<kv-page [heading]="t().title" width="wide" [endless]="isChoosing()" [refresh]="reload">
  @if (session.userId() && !isChoosing()) {
    <a slot="actions" class="btn plain small" routerLink="/shortlists">{{ t().shortlists }}</a>
  }
  @if (availableIds().length > 1 || isChoosing()) {
    <button slot="actions" type="button" class="btn plain small" (click)="toggleChoosing()">
      {{ isChoosing() ? t().cancel : t().compare }}
    </button>
  }

  @if (!session.userId()) {
    <kv-sign-in-invite [icon]="icons.heartOutline" [heading]="t().empty" [text]="t().guestText" />
  } @else if (!list.value()) {
    <kv-read-state [read]="list" shape="cards" />
  } @else if (list.items().length === 0) {
    <kv-empty-state [icon]="icons.heartOutline" [heading]="t().empty" [text]="t().emptyText">
      <a class="btn primary" routerLink="/search">{{ t().toSearch }}</a>
    </kv-empty-state>
  } @else {
    <ul class="card-grid">
      @for (favourite of list.items(); track favourite.listingId) {
        @if (favourite.listing; as listing) {
          @let isChosen = chosen().includes(listing.id);
          <li>
            <kv-listing-card [listing]="listing" [eager]="$first" [highlighted]="isChosen" [inert]="isChoosing()" />
            @if (isChoosing()) {
              <label class="choice">
                <input
                  type="checkbox"
                  [checked]="isChosen"
                  [disabled]="!isChosen && chosen().length === maxCompared"
                  (change)="tick(listing.id)"
                />
                <span class="visually-hidden">{{ t().choose }}: {{ listing.title }}</span>
              </label>
            }
          </li>
        } @else {
          <li class="gone card">
            <ion-icon aria-hidden="true" [icon]="icons.eyeOffOutline" />
            <div class="grow">
              <b>{{ t().gone }}</b>
              <p class="user-text">{{ favourite.title }}</p>
              @if (favourite.isBeingChecked) {
                <p class="small">{{ t().beingChecked }}</p>
              }
            </div>
            <button type="button" class="btn plain small" [disabled]="!online()" (click)="remove(favourite)">
              {{ t().remove }}<span class="visually-hidden">: {{ favourite.title }}</span>
            </button>
          </li>
        }
      }
    </ul>
    <kv-load-more [list]="list" />
  }

  @if (isChoosing()) {
    <button slot="bar" type="button" class="btn primary" [disabled]="chosen().length < 2" (click)="compare()">
      {{ chosen().length < 2 ? t().chooseHint(maxCompared) : t().compare + ' · ' + chosen().length }}
    </button>
  }
</kv-page>
