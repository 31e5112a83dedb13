@let listing = deal().listing;
<div class="card flush">
  <button type="button" class="list-row" (click)="showsSnapshot.set(true)">
    <span class="cover">
      @if (listing.photos[0]; as photoId) {
        <kv-photo [photoId]="photoId" sizes="48px" private />
      }
    </span>
    <span class="lines">
      <b class="truncate">{{ listing.title }}</b>
      <span class="small muted truncate">{{ listing.address }}</span>
    </span>
    <ion-icon aria-hidden="true" [icon]="icons.forward" />
  </button>
  @for (person of people(); track person.role) {
    <div class="list-row person">
      <span class="lines">
        <span
          >{{ person.name }} <span class="small muted">· {{ person.role }}</span></span
        >
        @if (person.phone; as phone) {
          <span class="small muted contacts">{{ formatPhone(phone) }}</span>
          <span class="small muted contacts">{{ person.email }}</span>
        }
      </span>
      @if (person.phone; as phone) {
        <a class="icon-btn" [href]="'tel:' + phone" [attr.aria-label]="t().call + ' ' + phone">
          <ion-icon aria-hidden="true" [icon]="icons.call" />
        </a>
      }
      @if (person.email; as email) {
        <a class="icon-btn" [href]="'mailto:' + email" [attr.aria-label]="t().mail + ' ' + email">
          <ion-icon aria-hidden="true" [icon]="icons.mail" />
        </a>
      }
    </div>
  }
  @if (deal().actions.includes('takeOver')) {
    <button type="button" class="list-row action" [disabled]="room.disabled()" (click)="takeOver()">
      {{ t().takeOver }}
    </button>
  }
  @if (deal().actions.includes('cancel')) {
    <kv-cancel-button look="list-row" [deal]="deal()" />
  }
</div>
<kv-snapshot-sheet [deal]="deal()" [(open)]="showsSnapshot" />
