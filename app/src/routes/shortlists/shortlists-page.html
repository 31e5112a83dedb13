<kv-page [heading]="t().shortlists" back="/favourites" [refresh]="read.reload">
  <kv-read-state [read]="read" />
  @if (read.value(); as mine) {
    @for (invitation of mine.invitations; track invitation.id) {
      <section class="card accent">
        <h2 class="user-text">{{ invitation.name }}</h2>
        <p class="user-text">{{ t().invitedBy(invitation.inviterName) }}</p>
        <div class="cluster">
          <button class="btn primary" [disabled]="write.disabled()" (click)="join(invitation)">{{ t().join }}</button>
          <button class="btn plain" [disabled]="write.disabled()" (click)="decline(invitation)">
            {{ t().decline }}
          </button>
        </div>
      </section>
    }
    @if (mine.items.length > 0) {
      <nav class="card flush" [attr.aria-label]="t().shortlists">
        @for (list of mine.items; track list.id) {
          <a class="list-row" [routerLink]="screens.shortlist(list.id)">
            <kv-photo sizes="56px" [photoId]="list.coverPhotoId" />
            <span class="grow">
              <b class="clamped">{{ list.name }}</b>
              <span class="muted small">
                {{ t().itemCount(list.itemCount)
                }}{{ list.memberCount > 1 ? ' · ' + t().memberCount(list.memberCount) : '' }}
              </span>
            </span>
            <ion-icon aria-hidden="true" [icon]="icons.chevronForward" />
          </a>
        }
      </nav>
    } @else if (mine.invitations.length === 0) {
      <kv-empty-state [icon]="icons.folderOpenOutline" [heading]="t().none" [text]="t().noneText" />
      @if (waysIn(); as waysIn) {
        <p class="muted small user-text hint">{{ t().missingInvitation(waysIn) }}</p>
      }
    }
  }
  <button slot="bar" class="btn" [class.primary]="!read.value()?.invitations?.length" (click)="isNaming.set(true)">
    {{ t().newList }}
  </button>
</kv-page>
<kv-sheet [(open)]="isNaming" [heading]="t().newList">
  @if (isNaming()) {
    <kv-shortlist-name-form
      #form
      [label]="t().name"
      [action]="t().create"
      [disabled]="write.disabled()"
      (named)="create($event, form)"
    />
  }
</kv-sheet>
