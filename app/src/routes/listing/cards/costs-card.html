<h2>{{ t().realPrice }}</h2>
<div class="row">
  <span>{{ isRent() ? t().monthlyRent : t().price }}</span>
  <b>{{ priced().price | money }}</b>
</div>
@if (isRent()) {
  <kv-fact-rows [names]="['runningCosts']" [facts]="facts()" />
}
@if (facts().vat === 'added') {
  <div class="row">
    <span>{{ t().vatOnTop(vatPercent()) }}</span>
    <b>{{ breakdown().addedVat | money }}</b>
  </div>
} @else {
  <kv-fact-rows [names]="vatRows()" [facts]="facts()" />
}
@if (isRent()) {
  <div class="row total">
    <span>{{ t().allInMonthly }}</span>
    <b>{{ isAllInLowerBound() ? t().from : '' }} {{ breakdown().allInPrice | money }}</b>
  </div>
}
<kv-fact-rows [names]="paidAtOnce()" [facts]="facts()" />
<div class="row total">
  <span>
    {{ isRent() ? t().cashToMoveIn : t().cashToBuy }}
    @if (isRent()) {
      <small class="muted">{{ t().cashParts }}</small>
    }
  </span>
  <b>{{ cash().isLowerBound ? t().from : '' }} {{ cash().roubles | money }}</b>
</div>
<kv-fact-rows [names]="otherTerms()" [facts]="facts()" />
<kv-unstated-facts [names]="asked()" [facts]="facts()" />
@if (cash().isLowerBound) {
  <p class="muted small">{{ t().unstatedCosts }}</p>
}
