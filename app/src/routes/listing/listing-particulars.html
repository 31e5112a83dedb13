@let shown = listing();
@if (step() >= 2) {
  @if (hasSittingTenant(shown)) {
    <kv-income-card [listing]="shown" />
  }
  @if (shown.price !== null) {
    <kv-costs-card [facts]="shown" />
  }
}
@if (step() >= 3) {
  @if (shown.description) {
    <section class="card">
      <h2>{{ t().description }}</h2>
      <p class="user-text">{{ shown.description }}</p>
    </section>
  }
  <kv-offerer-card [listing]="shown" />
}
@if (step() >= 4) {
  <kv-facts-card [facts]="shown" />
  @if (market(); as market) {
    <kv-market-position [similar]="market.similar" [signed]="market.signed" [pricePerM2]="shown.pricePerM2 ?? 0" />
  }
}
@if (step() >= 5) {
  @if (shown.buildingId; as buildingId) {
    @defer (on immediate) {
      <kv-neighbours-card [listing]="shown" [buildingId]="buildingId" />
    }
  }
  <kv-suitability-card class="screen-only" [facts]="shown" />
}
@if (step() >= 6) {
  @if (shown.floorPlan; as plan) {
    <section class="card">
      <h2>{{ t().floorPlan }}</h2>
      <kv-gallery fit="contain" [photoIds]="[plan]" [label]="t().floorPlan" [private]="shown.status !== 'published'" />
    </section>
  }
  <kv-place-card [listing]="shown" />
  @if (shown.priceHistory.length > 1) {
    <kv-price-history-card [listing]="shown" />
  }
}
<ng-content />
