@let shown = listing();
@if (shown.price !== null) {
  <p class="price">{{ shown.price | price: shown.dealKind }}</p>
}
@if (shown.pricePerM2 !== null) {
  <!-- The market position comes later, and must not wrap the line and move the page. -->
  <p class="muted small" [class.truncate]="!yearlyPerM2()">
    {{ shown.pricePerM2 | pricePerM2 }}
    @if (yearlyPerM2(); as yearly) {
      {{ t().perMonth }} · {{ yearly | pricePerM2 }} {{ t().perYear }}
    } @else if (marketPosition()) {
      · {{ marketPosition() }}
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
