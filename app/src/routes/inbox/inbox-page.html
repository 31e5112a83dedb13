<kv-page [heading]="t().title" [refresh]="inbox.reload">
  @if (unread.value() > 0) {
    <button
      slot="actions"
      type="button"
      class="icon-btn"
      [attr.aria-label]="t().readAll"
      [title]="t().readAll"
      [disabled]="reading.disabled()"
      (click)="markAllRead()"
    >
      <ion-icon aria-hidden="true" [icon]="icons.checkmarkDoneOutline" />
    </button>
  }
  @if (session.userId()) {
    <a slot="actions" class="icon-btn" routerLink="/inbox/settings" [attr.aria-label]="t().settings">
      <ion-icon aria-hidden="true" [icon]="icons.settingsOutline" />
    </a>
  }
  @if (session.userId()) {
    <div slot="header" class="cluster">
      <a class="btn small" routerLink="/conversations">{{ t().conversations }}</a>
      <a class="btn small" routerLink="/agenda">{{ t().agenda }}</a>
    </div>
  }

  @if (!session.userId()) {
    <kv-sign-in-invite [icon]="icons.notificationsOutline" [heading]="t().invite" [text]="t().purpose" />
  } @else if (rows().length > 0) {
    <ul class="card flush">
      @for (row of rows(); track row.id) {
        <li>
          <a class="list-row" [class.unread]="!row.isRead" [routerLink]="row.screen" (click)="markRead(row)">
            <ion-icon aria-hidden="true" [icon]="row.icon" />
            <div class="grow">
              <p class="headline">{{ row.headline }}</p>
              @for (line of row.lines; track $index) {
                <p class="line clamped" [class.muted]="$first">{{ line }}</p>
              }
              <time class="small muted" [dateTime]="row.createdAt">{{ row.createdAt | ago }}</time>
              @if (!row.isRead) {
                <span class="visually-hidden">{{ t().unread }}</span>
              }
            </div>
          </a>
        </li>
      }
    </ul>
    <kv-load-more [list]="inbox" />
  } @else if (inbox.value()) {
    <kv-empty-state [icon]="icons.notificationsOutline" [heading]="t().empty" [text]="t().purpose" />
  } @else {
    <kv-read-state shape="rows" [read]="inbox" />
  }
</kv-page>
