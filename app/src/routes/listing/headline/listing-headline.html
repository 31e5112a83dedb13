@let shown = listing();
@if (shown.price !== null) {
  <p class="price">{{ shown.price | price: shown.dealKind }}</p>
}
@if (shown.pricePerM2 !== null) {
  <p class="muted small">
    {{ shown.pricePerM2 | pricePerM2 }}
    @if (yearlyPerM2(); as yearly) {
      {{ t().perMonth }} · {{ yearly | pricePerM2 }} {{ t().perYear }}
    }
  </p>
}
@if (shown.allInPrice !== null && shown.allInPrice !== shown.price) {
  <p class="all-in chip waiting">{{ t().allIn }}: {{ shown.allInPrice | price: shown.dealKind }}</p>
}
@if (shown.title) {
  <h2 class="user-text">{{ shown.title }}</h2>
}
<p class="muted small user-text">{{ address() }}</p>
<dl>
  @for (fact of keyFacts(); track fact.label) {
    <div>
      <dt class="muted small">{{ fact.label }}</dt>
      <dd>{{ fact.value }}</dd>
    </div>
  }
</dl>
