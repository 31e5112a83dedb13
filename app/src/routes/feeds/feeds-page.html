<kv-page back="/import" [heading]="t().feeds" [refresh]="feeds.reload">
  <kv-read-state [read]="feeds" />
  @if (feeds.value(); as all) {
    @if (all.length > 0) {
      <ul class="card flush" [attr.aria-label]="t().feeds">
        @for (feed of all; track feed.id) {
          @let state = feedStates[stateOf(feed)];
          <li>
            <a class="list-row" [routerLink]="screens.feed(feed.id)">
              <div class="grow">
                <div class="row">
                  <b class="truncate">{{ feed.name }}</b>
                  <span class="chip" [class]="state.tone">{{ state.name | text }}</span>
                </div>
                <p class="muted small">
                  {{ t().published(feed.listingCounts.published) }}
                  @if (feed.syncedAt) {
                    · {{ t().lastSynced }} {{ feed.syncedAt | ago }}
                  }
                </p>
              </div>
            </a>
          </li>
        }
      </ul>
    }
    <form class="card" novalidate (submit)="$event.preventDefault(); connect()">
      <h2>{{ all.length > 0 ? t().connectAnother : t().connectTitle }}</h2>
      <p class="muted">{{ t().connectText }}</p>
      <kv-text-field
        type="url"
        placeholder="https://crm.example.ru/feed.xml"
        [field]="form.fields.url"
        [label]="t().address"
      />
      @if (companies().length > 0) {
        <kv-holder-field [field]="form.fields.companyId" [companies]="companies()" />
      }
      <button class="btn primary" [disabled]="writing.disabled()">{{ t().connect }}</button>
    </form>
    @if (all.length === 0) {
      <section class="card">
        <h2>{{ t().whatHappens }}</h2>
        @for (promise of promises; track $index) {
          <p class="muted">{{ promise | text }}</p>
        }
      </section>
    }
  }
</kv-page>
