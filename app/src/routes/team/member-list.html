<h2 id="team-members" class="section-title">{{ t().members }} · {{ team().members.length }}</h2>
<ul class="card flush" aria-labelledby="team-members">
  @for (member of team().members; track member.userId) {
    <li class="list-row">
      <div class="grow">
        <p class="cluster">
          <b class="user-text">{{ member.name }}{{ member.userId === myId() ? ' (' + t().you + ')' : '' }}</b>
          <span class="chip" [class.action]="member.role === 'admin'">{{ roles()[member.role] }}</span>
          @if (member.isSuspended) {
            <span class="chip danger">{{ t().suspended }}</span>
          }
        </p>
        <p class="muted small user-text">{{ contactOf(member) }} · {{ t().listingCount(member.listingCount) }}</p>
      </div>
      @if (team().myRole === 'admin') {
        <button
          type="button"
          class="icon-btn"
          [attr.aria-label]="t().manage + ': ' + member.name"
          [disabled]="current.disabled()"
          (click)="manageMember(member)"
        >
          <ion-icon aria-hidden="true" [icon]="icon" />
        </button>
      }
    </li>
  }
  @for (invitation of team().invitations; track invitation.id) {
    <li class="list-row">
      <div class="grow">
        <p class="cluster">
          <span class="user-text">{{ formatPhone(invitation.identifier) }}</span>
          <span class="chip">{{ roles()[invitation.role] }}</span>
        </p>
        @if (invitation.isExpired) {
          <p class="small text-danger">{{ t().expired }}</p>
        } @else {
          <p class="small text-waiting">{{ t().invitedUntil }} {{ invitation.expiresAt | date }}</p>
        }
      </div>
      <button
        type="button"
        class="icon-btn"
        [attr.aria-label]="t().manage + ': ' + formatPhone(invitation.identifier)"
        [disabled]="current.disabled()"
        (click)="manageInvitation(invitation)"
      >
        <ion-icon aria-hidden="true" [icon]="icon" />
      </button>
    </li>
  }
</ul>
