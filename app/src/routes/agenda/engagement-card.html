@let shown = entry();
<div class="cluster">
  <ng-content />
  <h2>{{ hours() }}</h2>
  <span class="muted small"
    >{{ t()[shown.purpose] }}
    @if (onTheSpot()) {
      · {{ onTheSpot() }}
    }
  </span>
  @if (!shown.isAgreed) {
    <span class="chip" [class]="shown.isMyMove ? 'action' : 'waiting'">{{
      shown.isMyMove ? t().answer : t().awaited
    }}</span>
  }
</div>
<div>
  <a class="link user-text" [routerLink]="screens.thread(shown)">{{ shown.title }}</a>
  <p class="small user-text">{{ shown.point ? shown.address : shown.place }}</p>
  @if (shown.point && shown.place !== shown.address) {
    <p class="small muted user-text">{{ shown.place }}</p>
  }
</div>
@for (clash of clashes(); track $index) {
  <p class="clash small">{{ clash }}</p>
}
@for (contact of shown.contacts; track contact.party) {
  <div class="row small">
    <span class="muted">{{ contact.name }}</span>
    @if (contact.phone; as phone) {
      <a class="link" [href]="'tel:' + phone"
        ><span class="visually-hidden">{{ t().call }} </span>{{ formatPhone(phone) }}</a
      >
    }
  </div>
}
@if (shown.isAgreed) {
  <div class="cluster">
    @if (shown.purpose === 'viewing' && shown.party === 'seeker') {
      <a
        class="btn small"
        [routerLink]="['/agenda/checklist', shown.listingId]"
        [queryParams]="{ name: shown.title, likely: likeliestBusiness(shown.type) }"
        >{{ t().checklist }}</a
      >
    }
    @if (shown.point; as point) {
      <a class="btn small" target="_blank" rel="noopener noreferrer" [href]="directionsTo(point)">{{ t().route }}</a>
    }
    @if (shown.purpose === 'viewing') {
      <button type="button" class="btn small" [disabled]="downloading.disabled()" (click)="addToCalendar()">
        {{ t().calendar }}
      </button>
    }
  </div>
}
