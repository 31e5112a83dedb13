<kv-page back="/account" width="column" [heading]="t().title" [refresh]="searches.reload">
  <kv-read-state [read]="searches" />
  @if (searches.value(); as page) {
    @for (search of page.items; track search.id) {
      <article class="card flush">
        <a routerLink="/search" [queryParams]="linkTo(search.filter, search.id)" (click)="markSeen(search)">
          <h2>{{ search.name }}</h2>
          @if (search.newCount > 0) {
            <span class="chip action">{{ t().fresh(search.newCount) }}</span>
          }
          @if (describe(search) !== search.name) {
            <p class="muted small">{{ describe(search) }}</p>
          }
        </a>
        <footer>
          <ion-icon
            aria-hidden="true"
            [icon]="search.alerts === 'off' ? icons.notificationsOffOutline : icons.notificationsOutline"
          />
          <span class="grow small">{{ t()[search.alerts] }}</span>
          <button
            type="button"
            class="icon-btn"
            [attr.aria-label]="t().editOne(search.name)"
            [disabled]="writing.disabled()"
            (click)="edit(search)"
          >
            <ion-icon aria-hidden="true" [icon]="icons.createOutline" />
          </button>
          <button
            type="button"
            class="icon-btn"
            [attr.aria-label]="t().deleteOne(search.name)"
            [disabled]="writing.disabled()"
            (click)="remove(search)"
          >
            <ion-icon aria-hidden="true" [icon]="icons.trashOutline" />
          </button>
        </footer>
      </article>
    } @empty {
      <kv-empty-state [icon]="icons.bookmarkOutline" [heading]="t().empty" [text]="t().emptyHint">
        <a class="btn primary" routerLink="/search">{{ t().toSearch }}</a>
      </kv-empty-state>
    }
  }

  <kv-sheet [heading]="t().editTitle" [(open)]="isEditing">
    <kv-saved-search-fields [form]="form" />
    <button slot="bar" type="button" class="btn primary" [disabled]="writing.disabled()" (click)="save()">
      {{ common().save }}
    </button>
  </kv-sheet>
</kv-page>
