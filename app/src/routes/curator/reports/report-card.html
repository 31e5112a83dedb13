@let item = report();
<div class="row">
  <h2>{{ reasonNames[item.reason] | text }}</h2>
  <span class="muted small">{{ item.createdAt | ago }}</span>
</div>
@if (item.text) {
  <p class="user-text">{{ item.text }}</p>
}

<dl>
  @if (item.listingTitle && item.listingStatus) {
    <dt>{{ t().listing }}</dt>
    <dd>
      <a class="link" [routerLink]="['/curator/submissions', item.listingId]">{{ item.listingTitle }}</a>
      @if (item.listingStatus !== 'published') {
        <kv-status-chip [status]="item.listingStatus" />
      }
    </dd>
  }
  @if (item.dealId; as dealId) {
    <dt>{{ t().deal }}</dt>
    <dd>
      <a class="link" [routerLink]="screens.deal(dealId)">{{ t().openDeal }}</a>
    </dd>
  }
  <dt>{{ t().about }}</dt>
  <dd>
    <button type="button" class="link" (click)="accountOpened.emit(item.subjectUserId)">
      {{ item.subjectName || t().nobody }}
    </button>
    @if (item.isSubjectSuspended) {
      <span class="chip danger">{{ t().suspended }}</span>
    }
  </dd>
  <dt>{{ t().from }}</dt>
  <dd>
    <button type="button" class="link" (click)="accountOpened.emit(item.reporterId)">
      {{ item.reporterName || t().nobody }}
    </button>
  </dd>
  @if (item.resolution) {
    <dt>{{ t().resolution }}</dt>
    <dd class="user-text">{{ item.resolution }}</dd>
  }
</dl>

@if (item.status === 'open') {
  <div class="cluster">
    <button type="button" class="btn small primary" [disabled]="writing.disabled()" (click)="resolve()">
      {{ t().resolve }}
    </button>
    <button
      type="button"
      class="btn small soft"
      [disabled]="writing.disabled()"
      (click)="close({ status: 'dismissed' })"
    >
      {{ t().dismiss }}
    </button>
    @if (item.listingId && item.listingStatus === 'published') {
      <button type="button" class="btn small danger" [disabled]="writing.disabled()" (click)="archive(item.listingId)">
        {{ t().archive }}
      </button>
    }
  </div>
}
