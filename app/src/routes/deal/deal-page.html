@let deal = room.deal.value();
@let showsChat = isWide() || pane() === 'chat';
<kv-page fill [heading]="heading()" [back]="back()" [width]="isWide() ? 'wide' : 'column'">
  @if (deal) {
    <kv-deal-menu slot="actions" [deal]="deal" />
  }
  <p slot="header" class="subject muted truncate wide-only">{{ deal?.listing?.title }}</p>
  <kv-deal-stepper slot="header" [stage]="deal?.stage" />
  @if (!isWide()) {
    <div slot="header" class="cluster">
      <button type="button" class="pill" [attr.aria-pressed]="showsChat" (click)="pane.set('chat')">
        {{ t().chat }}
        @if (!showsChat && deal?.unreadCount; as count) {
          <span class="count">{{ count }}</span>
        }
      </button>
      <button type="button" class="pill" [attr.aria-pressed]="!showsChat" (click)="pane.set('details')">
        {{ t().details }}
        @if (hasWarning()) {
          <span class="warning" role="img" [attr.aria-label]="t().hasWarning"></span>
        }
      </button>
    </div>
  }

  <div class="room" [class.on-chat]="showsChat">
    <div class="overview">
      <kv-read-state [read]="room.deal" shape="rows" />
      @if (deal) {
        <kv-move-cards [deal]="deal" [oneAtATime]="!isWide()" />
        <kv-lease-link [deal]="deal" />
        <div class="details">
          <kv-deal-alerts [deal]="deal" />
          <kv-terms-card [deal]="deal" />
          @if (deal.acceptedAt && deal.stage !== 'completed' && deal.stage !== 'cancelled') {
            <kv-contract-card [deal]="deal" />
          }
          <kv-people-card [deal]="deal" />
        </div>
      }
    </div>
    @if (deal) {
      <div class="talk">
        <kv-thread
          [thread]="room.thread"
          [setting]="{ kind: deal.kind, party: deal.party, offeredBy: deal.listing.offeredBy, timeZone: deal.timeZone }"
          [unreadCount]="room.deal.savedAt() ? undefined : deal.unreadCount"
          [invites]="deal.party === 'seeker' && deal.actions.includes('message')"
          (documentOpened)="room.openDocument($event)"
        >
          @if (!isWide() && deal.party !== 'curator' && deal.actions.includes('cancel')) {
            <kv-cancel-button slot="start" look="btn plain small" [deal]="deal" />
          }
        </kv-thread>
        @if (isWide() && writes(); as writes) {
          <kv-composer [thread]="room.thread" [writes]="writes" [files]="room" />
        }
      </div>
    }
  </div>

  @if (!isWide() && showsChat && writes(); as writes) {
    <kv-composer slot="bar" [thread]="room.thread" [writes]="writes" [files]="room" />
  }
</kv-page>

@if (deal) {
  <kv-appointment-sheet [deal]="deal" />
  <kv-offer-sheet [deal]="deal" />
  <kv-document-sheet [deal]="deal" />
  <kv-report-sheet [(open)]="isReporting" [submit]="report" [disabled]="room.disabled()" />
}
