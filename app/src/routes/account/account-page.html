<kv-page [heading]="t().title" [width]="session.user() ? 'wide' : 'narrow'" [refresh]="refresh">
  @if (session.user(); as user) {
    @if (user.suspendedReason; as reason) {
      <section class="card danger">
        <h2>{{ t().suspended }}</h2>
        <p class="user-text" [textContent]="reason"></p>
      </section>
    }
    @if (!session.isReady()) {
      <section class="card accent">
        <p>{{ user.isConsentDue ? t().consentDue : t().finishProfile }}</p>
        <a class="btn primary" routerLink="/profile-setup">{{ t().continue }}</a>
      </section>
    }

    <div class="halves">
      <div class="stack">
        <section class="stack" aria-labelledby="my-submissions">
          <div class="row section-title">
            <h2 id="my-submissions">{{ t().submissions }}</h2>
            @if (submissions.value()?.items?.length) {
              <a class="link" routerLink="/cabinet">{{ t().allSubmissions }}</a>
            }
          </div>
          <kv-device-draft-row />
          <kv-read-state [read]="submissions" [count]="1" />
          @if (submissions.value(); as page) {
            <div class="card flush">
              @for (listing of page.items; track listing.id) {
                <kv-my-listing-row [listing]="listing" />
              } @empty {
                <p class="list-row muted">{{ t().noSubmissions }}</p>
              }
            </div>
          }
          <a class="btn primary" routerLink="/submissions/new">{{ t().newSubmission }}</a>
        </section>

        <section class="stack" aria-labelledby="my-deals">
          <div class="row section-title">
            <h2 id="my-deals">{{ t().deals }}</h2>
            @if (deals.value()?.items?.length) {
              <a class="link" routerLink="/deals">{{ t().allDeals }}</a>
            }
          </div>
          <kv-read-state [read]="deals" [count]="1" />
          @if (deals.value(); as page) {
            <div class="card flush">
              @for (deal of page.items; track deal.id) {
                <kv-deal-row [deal]="deal" />
              } @empty {
                <p class="list-row muted">{{ t().noDeals }}</p>
                @if (!showsPremises() && user.role !== 'curator') {
                  <a class="list-row small" routerLink="/premises"
                    ><span class="link">{{ t().haveLease }}</span></a
                  >
                }
              }
            </div>
          }
        </section>
      </div>

      <div class="stack">
        <kv-profile-card [user]="user" />
        <kv-account-links [showsPremises]="showsPremises()" [hasManyListings]="hasManyListings(submissions.value())" />
        <kv-device-preferences />
        <button type="button" class="btn plain text-danger" (click)="signOut()">{{ t().signOut }}</button>
      </div>
    </div>
  } @else {
    <kv-sign-in-invite [icon]="inviteIcon" [heading]="t().invite" [text]="t().inviteText" />
    <kv-device-preferences />
    <kv-account-links />
  }
</kv-page>
