<p class="price">
  <span class="fitted" [style.--letters]="lines().price.length">{{ lines().price }}</span>
</p>
<!-- The market position comes later, and must not wrap the line and move the page. -->
<p class="muted small" [class.truncate]="marketPosition()">{{ lines().perM2 + marketPosition() }}</p>
@if (lines().allIn; as allIn) {
  <p class="all-in chip waiting">{{ allIn }}</p>
}
@if (lines().title; as title) {
  <h2 class="user-text">{{ title }}</h2>
}
<p class="muted small user-text">{{ lines().address }}</p>
<dl>
  @for (fact of lines().keyFacts; track fact.label) {
    <div>
      <dt class="muted small">{{ fact.label }}</dt>
      <dd>{{ fact.value }}</dd>
    </div>
  }
</dl>
