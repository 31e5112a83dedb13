<kv-page [heading]="t().title" back="/account" width="column">
  @if (session.user(); as user) {
    @if (session.isReady() && user.suspendedReason === null) {
      <kv-ways-in-list [user]="user" [disabled]="checking.disabled()" (chosen)="setWayIn(user, $event)" />
    }
    <kv-sign-in-list />
    <section class="card">
      <h2>{{ t().yourData }}</h2>
      <p class="muted">{{ t().aboutExport }}</p>
      <button type="button" class="btn soft" [disabled]="exporting.disabled()" (click)="download()">
        {{ exporting.busy() ? t().exporting : t().export }}
      </button>
    </section>
  }

  <section class="card">
    <h2>{{ t().deletion }}</h2>
    <p class="muted">{{ t().aboutDeletion }}</p>
    <div>
      <h3>{{ t().goes }}</h3>
      <p class="muted">{{ t().whatGoes }}</p>
    </div>
    <div>
      <h3>{{ t().stays }}</h3>
      <p class="muted">{{ t().whatStays }}</p>
    </div>
    @if (session.user(); as user) {
      <button
        type="button"
        class="btn danger"
        [disabled]="deleting.disabled() || exporting.busy()"
        (click)="deleteAccount(user)"
      >
        {{ deleting.busy() ? t().deleting : t().delete }}
      </button>
    } @else {
      <p>{{ t().signInFirst }}</p>
      <a class="btn primary" routerLink="/sign-in" [queryParams]="{ next: '/privacy' }">{{ t().signIn }}</a>
    }
  </section>

  <kv-operator-links [site]="site()" />
</kv-page>
<kv-proof-sheet #confirming />
<kv-proof-sheet #proving />
