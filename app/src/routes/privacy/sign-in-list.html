<section class="stack" aria-labelledby="sign-ins">
  <h2 id="sign-ins" class="section-title">{{ t().title }}</h2>
  <kv-read-state [read]="signIns" [count]="1" />
  @if (signIns.value()) {
    <div class="card flush" role="list">
      @for (signIn of signIns.items(); track signIn.id) {
        <div class="list-row" role="listitem">
          <ion-icon aria-hidden="true" [icon]="iconOf(signIn)" />
          <span class="grow" [id]="signIn.id">
            <b>{{ nameOf(signIn) }}</b>
            <span class="small muted">{{ t().since }}: {{ signIn.createdAt | date: 'dayTime' }}</span>
            @if (!signIn.isCurrent) {
              <span class="small muted">{{ t().lastSeen }}: {{ signIn.lastSeenAt | date: 'day' }}</span>
            }
          </span>
          @if (signIn.isCurrent) {
            <span class="chip action">{{ t().thisDevice }}</span>
          } @else {
            <button
              type="button"
              class="btn small soft"
              [attr.aria-describedby]="signIn.id"
              [disabled]="ending.disabled()"
              (click)="end(signIn)"
            >
              {{ t().end }}
            </button>
          }
        </div>
      }
    </div>
    <kv-load-more [list]="signIns" />
    <p class="small muted">{{ t().advice }}</p>
  }
</section>
