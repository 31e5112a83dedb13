@let card = listing();
<kv-photo
  [photoId]="card.photos[0]"
  [eager]="eager()"
  [sizes]="layout() === 'vertical' ? 'min(94vw, 450px)' : '200px'"
/>
<div class="text">
  <a [routerLink]="link()">
    <span class="prices">
      <span class="price">{{ card.price | price: card.dealKind }}</span>
      <span class="muted small">{{ card.pricePerM2 | pricePerM2 }}</span>
    </span>
    <span class="summary">{{ summary() }}</span>
    <span class="visually-hidden">{{ card.title }}</span>
  </a>
  <p class="place muted">
    <span class="truncate">{{ place() }}</span>
    @if (card.distanceKm !== undefined) {
      <span class="distance">&nbsp;· {{ t().distance(card.distanceKm) }}</span>
    }
  </p>
  @if (card.allInPrice !== card.price) {
    <span class="chip waiting truncate">{{ t().allIn }} {{ card.allInPrice | price: card.dealKind }}</span>
  } @else if (card.yieldPct !== null) {
    <span class="chip action truncate">{{ t().yield }} {{ card.yieldPct | percent }}</span>
  }
</div>
<div class="badges">
  <span class="chip checked"><ion-icon aria-hidden="true" [icon]="checkmark" />{{ t().checked }}</span>
  @if (card.isSample) {
    <span class="chip">{{ t().sample }}</span>
  }
</div>
<kv-favourite-button [listingId]="card.id" />
