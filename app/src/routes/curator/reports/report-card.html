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
  @if (item.conversationId && item.status === 'open') {
    <dt>{{ t().conversation }}</dt>
    <dd>
      <a class="link" [routerLink]="screens.thread(item)">{{ t().readConversation }}</a>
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
    <button type="button" class="btn small primary" [disabled]="disabled()" (click)="resolved.emit()">
      {{ t().resolve }}
    </button>
    <button type="button" class="btn small soft" [disabled]="disabled()" (click)="dismissed.emit()">
      {{ t().dismiss }}
    </button>
    @if (publishedListing(); as listing) {
      <button type="button" class="btn small danger" [disabled]="disabled()" (click)="archived.emit(listing)">
        {{ t().archive }}
      </button>
    }
  </div>
} @else if (item.status === 'dismissed') {
  <div class="cluster">
    <button type="button" class="btn small soft" [disabled]="disabled()" (click)="reopened.emit()">
      {{ t().reopen }}
    </button>
  </div>
}
