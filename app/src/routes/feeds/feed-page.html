@let feed = current.read.value();
<kv-page back="/feeds" width="wide" [heading]="t().feed" [refresh]="current.read.reload" [endless]="!!feed">
  <kv-read-state [read]="current.read" />
  @if (feed) {
    <div class="split">
      <div class="stack">
        <kv-feed-status [feed]="feed" />
        @if (feed.syncedAt) {
          <section class="card">
            <h2>{{ t().listings }}</h2>
            @for (status of statuses; track status) {
              @if (feed.listingCounts[status]; as count) {
                <div class="row">
                  <span><kv-status-chip [status]="status" /></span><b>{{ count | number }}</b>
                </div>
              }
            }
            <a class="btn" routerLink="/cabinet">{{ t().myListings }}</a>
          </section>
        }
        @if (feed.companyId && feed.unknownAgents.length > 0) {
          <kv-unknown-agents [inviting]="inviting" [companyId]="feed.companyId" [agents]="feed.unknownAgents" />
        }
        <kv-feed-connection [feed]="feed" />
      </div>
      <div class="stack">
        @if (feed.lastRun) {
          @if (feed.attentionCount > 0) {
            <kv-feed-attention [feed]="feed" />
          }
          <kv-feed-history />
        }
      </div>
    </div>
  }
  @if (feed) {
    <button
      slot="bar"
      class="btn"
      [class.primary]="!feed.lastRun?.hold"
      [disabled]="current.disabled() || !!feed.progress"
      (click)="sync()"
    >
      {{ t().syncNow }}
    </button>
  }
</kv-page>
