@let shown = row();
@let outcome = outcomeNames[shown.outcome];
<div class="row">
  <span class="muted small truncate">{{ place() }}</span>
  <span class="chip" [class]="outcome.tone">{{ outcome.one | text }}</span>
</div>
<div class="row headline">
  @if (shown.listingId; as id) {
    <a class="link truncate" [routerLink]="screens.submission(id)">{{ shown.listing.title ?? t().open }}</a>
  } @else {
    <b class="truncate">{{ shown.listing.title }}</b>
  }
  @if (shown.listing.price; as price) {
    <b class="sum">{{ price | price: shown.listing.dealKind ?? null }}</b>
  }
</div>
@if (summary()) {
  <p class="muted small">{{ summary() }}</p>
}
<kv-fact-changes [before]="shown.before" [after]="shown.listing" [photoCount]="shown.photoCount" />
<ng-content select="[slot=photos]" />
@for (note of shown.notes; track $index) {
  <p class="note small">{{ note | text }}</p>
}
@for (problem of shown.problems; track $index) {
  <p class="small" [class.text-waiting]="shown.outcome !== 'skipped' || shown.needsAttention">
    @if (problem.field; as field) {
      <b>{{ fieldNames()[field] }}.</b>
    }
    {{ problem.text | text }}
  </p>
}
<ng-content />
