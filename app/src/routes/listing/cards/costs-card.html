<h2>{{ t().realPrice }}</h2>
@for (line of lines(); track $index) {
  <div class="row" [class.total]="line.isTotal">
    <span>
      {{ line.label }}
      @if (line.hint) {
        <small class="muted">{{ line.hint }}</small>
      }
    </span>
    <b>{{ line.value }}</b>
  </div>
}
<kv-unstated-facts [names]="asked()" [facts]="facts()" />
@if (cash().isLowerBound) {
  <p class="muted small">{{ t().unstatedCosts }}</p>
}
