<h2>{{ t().suitability }}</h2>
<div class="cluster" role="group" [attr.aria-label]="t().business">
  @for (each of businesses(); track each.business) {
    @let isChosen = each.business === picked();
    <button
      type="button"
      class="pill"
      [attr.aria-label]="each.name + ': ' + t()[each.verdict]"
      [attr.aria-pressed]="isChosen"
      (click)="picked.set(each.business)"
    >
      <ion-icon
        aria-hidden="true"
        [class]="isChosen ? '' : looks[each.verdict].tone"
        [icon]="looks[each.verdict].icon"
      />
      {{ each.name }}
    </button>
  }
</div>
<div role="status">
  @if (answer(); as answer) {
    <p class="verdict" [class]="looks[answer.verdict].tone">{{ t()[answer.verdict] }}</p>
  } @else {
    <p class="muted small">{{ t().pickBusiness }}</p>
  }
</div>
@if (answer(); as answer) {
  @for (reason of answer.reasons; track reason.label) {
    <div class="row">
      <span class="need">
        <ion-icon
          role="img"
          [attr.aria-label]="t()[reason.verdict]"
          [class]="looks[reason.verdict].tone"
          [icon]="looks[reason.verdict].icon"
        />
        <span
          >{{ reason.label }} <span class="muted">{{ reason.need }}</span></span
        >
      </span>
      <span class="value">{{ reason.value }}</span>
    </div>
  }
  <kv-left-out [label]="t().notStated" [names]="answer.unstated" />
  <p class="muted small">{{ t().rulesOfThumb }}</p>
}
