@let conversation = room.conversation.value();
@let premises = room.premises();
@let party = room.party();
<kv-page fill [heading]="heading()" [back]="back()">
  @if (conversation && party !== 'curator') {
    <button
      slot="actions"
      type="button"
      class="icon-btn"
      [attr.aria-label]="t().more"
      (click)="chooseAction(conversation)"
    >
      <ion-icon aria-hidden="true" [icon]="moreIcon" />
    </button>
  }
  @if (premises) {
    <a slot="header" class="subject" [routerLink]="screens.listing(room.listingId())">
      <span class="cover"><kv-photo [photoId]="premises.photos[0]" sizes="48px" private /></span>
      <span class="grow">
        <b class="truncate">{{ premises.title }}</b>
        <span class="small muted truncate"
          >{{ premises.price | price: premises.dealKind }} · {{ premises.address }}</span
        >
      </span>
    </a>
  }
  @if (premises && room.canWrite()) {
    <div slot="header" class="cluster">
      @if (!viewing()) {
        <button type="button" class="btn small" (click)="sheet()?.open('viewing')">
          {{ party === 'seeker' ? t().viewing : t().offerViewing }}
        </button>
      }
      @if (party === 'owner') {
        <a class="btn small" [routerLink]="screens.viewingHours(room.listingId())">{{ t().hours }}</a>
      } @else if (conversation?.isListingPublished) {
        <button type="button" class="btn small" [disabled]="room.writes.disabled()" (click)="startDeal(premises)">
          {{ t().startDeal }}
        </button>
      }
    </div>
  }

  <div class="room">
    @if (premises && party) {
      @if (conversation && viewing(); as viewing) {
        <div class="pinned">
          <kv-viewing-card [conversation]="conversation" [viewing]="viewing" (another)="sheet()?.open('viewing')" />
        </div>
      }
      <kv-thread
        [thread]="room.thread"
        [setting]="{ kind: kindOf(premises), party, offeredBy: premises.offeredBy, timeZone: conversation?.timeZone }"
        [unreadCount]="room.conversation.savedAt() ? undefined : conversation?.unreadCount"
      >
        <p slot="start" class="notice">{{ party === 'curator' ? t().reported : t().privacy }}</p>
        @if (conversation?.closedBecause; as closure) {
          <p class="card waiting small" role="status">{{ closures[closure] | text }}</p>
        } @else if (party === 'owner' && conversation) {
          <kv-asked-facts [conversation]="conversation" />
        } @else if (room.listing.value(); as listing) {
          <kv-fact-questions
            [facts]="listing"
            [asked]="asked()"
            [most]="room.id() ? 20 : 6"
            [isCompact]="!!room.id()"
            [disabled]="room.writes.disabled()"
            (picked)="ask($event)"
          />
        }
      </kv-thread>
    } @else {
      <kv-read-state [read]="room.id() ? room.conversation : room.earlier.value() ? room.listing : room.earlier" />
    }
  </div>

  @if (room.canWrite()) {
    <kv-composer slot="bar" [thread]="room.thread" />
  }
</kv-page>

@if (premises) {
  <kv-time-sheet
    [meetings]="{ viewing: conversation?.viewing }"
    [address]="premises.address"
    [timeZone]="conversation?.timeZone ?? room.booking.hours()?.timeZone"
    [booking]="room.booking"
    [submit]="propose"
    [disabled]="room.writes.disabled()"
  />
  <kv-report-sheet [(open)]="isReporting" [submit]="report" [disabled]="room.writes.disabled()" />
}
