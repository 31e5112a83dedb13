@let team = current.read.value();
@let isAdmin = team?.myRole === 'admin';
<kv-page [heading]="t().company" back="/account" [refresh]="refresh">
  @if (session.memberships().length > 1) {
    <div slot="header" class="pills" role="group" [attr.aria-label]="t().myCompanies">
      @for (each of session.memberships(); track each.companyId) {
        <button
          type="button"
          class="pill"
          [attr.aria-pressed]="each.companyId === current.id()"
          (click)="current.chosenId.set(each.companyId)"
        >
          {{ each.name }}
        </button>
      }
    </div>
  }

  @for (invitation of invitations.value()?.items; track invitation.id) {
    <kv-invitation-card [invitation]="invitation" (answered)="current.chosenId.set($event); invitations.reload()" />
  }

  @if (team) {
    <section class="card flush">
      <div class="list-row head">
        <div class="grow">
          <h2 class="user-text">{{ team.name }}</h2>
          <p class="cluster">
            <span class="muted">{{ t().inn }} {{ team.inn }}</span>
            <kv-verified-chip [company]="team" />
          </p>
        </div>
        @if (isAdmin) {
          <button type="button" class="icon-btn" [attr.aria-label]="t().editDetails" (click)="isEditing.set(true)">
            <ion-icon aria-hidden="true" [icon]="icons.createOutline" />
          </button>
        }
      </div>
      @if (team.registry; as entry) {
        <kv-registry-rows [entry]="entry" />
      }
      <a class="list-row" routerLink="/cabinet" [queryParams]="{ company: team.id }">
        <ion-icon aria-hidden="true" [icon]="icons.albumsOutline" />
        <span class="grow">{{ t().listings }}</span>
        <ion-icon aria-hidden="true" [icon]="icons.chevronForward" />
      </a>
      @if (isAdmin) {
        <a class="list-row" routerLink="/feeds">
          <ion-icon aria-hidden="true" [icon]="icons.syncOutline" />
          <span class="grow">{{ t().feeds }}</span>
          <ion-icon aria-hidden="true" [icon]="icons.chevronForward" />
        </a>
      }
      <a class="list-row" [routerLink]="screens.company(team.id)">
        <ion-icon aria-hidden="true" [icon]="icons.globeOutline" />
        <span class="grow">{{ t().publicPage }}</span>
        <ion-icon aria-hidden="true" [icon]="icons.chevronForward" />
      </a>
    </section>

    @if (team.privateListingCount > 0) {
      <section class="card">
        <h2>{{ t().ownListings(team.privateListingCount) }}</h2>
        <p class="muted">{{ t().ownListingsText }}</p>
        <div class="cluster">
          <button type="button" class="btn soft small" [disabled]="moving.disabled()" (click)="moveAllIn(team)">
            {{ t().moveAll }}
          </button>
          <a class="btn plain small" routerLink="/cabinet" [queryParams]="{ company: 'none' }">{{ t().chooseOwn }}</a>
        </div>
      </section>
    }

    <kv-member-list [team]="team" />
    @if (isAdmin) {
      <kv-verification-card [team]="team" />
    }

    @if (mayCreate()) {
      <button type="button" class="btn plain" (click)="isCreating.set(true)">{{ t().createAnother }}</button>
    }
    @if (team.members.length > 1 && current.isLastAdmin()) {
      <p class="muted small hint">{{ t().lastAdmin }}</p>
    } @else {
      <button type="button" class="btn plain text-danger" [disabled]="leaving.disabled()" (click)="leave(team)">
        {{ team.members.length === 1 ? t().closeCompany : t().leave }}
      </button>
    }
  } @else if (current.id()) {
    <kv-read-state [read]="current.read" />
  } @else if (invitations.value()?.items?.length) {
    <button type="button" class="btn plain" (click)="isCreating.set(true)">{{ t().create }}</button>
  } @else if (invitations.value()) {
    <kv-empty-state [icon]="icons.peopleOutline" [heading]="t().introTitle" [text]="t().introText">
      <button type="button" class="btn primary" (click)="isCreating.set(true)">{{ t().create }}</button>
    </kv-empty-state>
    <p class="muted small hint">{{ t().introHint }}</p>
  } @else {
    <kv-read-state [read]="invitations" />
  }

  @if (isAdmin) {
    <button slot="bar" type="button" class="btn primary" (click)="isInviting.set(true)">{{ t().invite }}</button>
  }
</kv-page>
<kv-company-sheet [(open)]="isCreating" />
@if (team && isAdmin) {
  <kv-company-sheet [team]="team" [(open)]="isEditing" />
  <kv-invite-sheet [companyId]="team.id" [(open)]="isInviting" />
}
