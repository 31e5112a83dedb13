@let deal = room.deal.value();
<kv-page
  [heading]="heading()"
  [back]="back()"
  [width]="isWide() ? 'wide' : 'column'"
  [fill]="isWide()"
  [refresh]="isWide() ? undefined : room.reload"
>
  @if (deal && !isWide()) {
    <button
      slot="actions"
      type="button"
      class="icon-btn to-messages"
      [attr.aria-label]="t().toMessages(deal.unreadCount)"
      (click)="thread()?.showEnd()"
    >
      <ion-icon aria-hidden="true" [icon]="chatIcon" />
      @if (deal.unreadCount) {
        <span class="count">{{ deal.unreadCount }}</span>
      }
    </button>
  }
  @if (deal) {
    <kv-deal-menu slot="actions" [deal]="deal" />
  }
  <p slot="header" class="subject muted truncate wide-only">{{ deal?.listing?.title }}</p>
  <kv-deal-stepper slot="header" [stage]="deal?.stage" />

  <div class="room">
    <div class="overview">
      <kv-read-state [read]="room.deal" shape="rows" />
      @if (deal) {
        <kv-move-cards [deal]="deal" />
        <kv-deal-alerts [deal]="deal" />
        <kv-terms-card [deal]="deal" />
        <kv-people-card [deal]="deal" />
      }
    </div>
    @if (deal) {
      <div class="talk">
        <kv-thread [deal]="deal" />
        @if (isWide() && canWrite()) {
          <kv-composer [deal]="deal" />
        }
      </div>
    }
  </div>

  @if (deal && !isWide() && canWrite()) {
    <kv-composer slot="bar" [deal]="deal" />
  }
</kv-page>

@if (deal) {
  <kv-appointment-sheet [deal]="deal" />
  <kv-offer-sheet [deal]="deal" />
  <kv-document-sheet [deal]="deal" />
  <kv-report-sheet />
}
