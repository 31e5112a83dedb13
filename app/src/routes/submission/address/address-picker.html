<kv-address-field
  [field]="fields.address"
  [label]="t().address"
  [hasPoint]="!!point()"
  (picked)="isPinNewer = false"
  (found)="use($event)"
/>
<kv-text-field [field]="fields.city" [label]="t().city" (change)="centreOnCity()" />
<div>
  <kv-pin-map
    [point]="point()"
    [label]="t().map"
    [approximate]="value().pointSource === 'town'"
    movable
    (placed)="placePin($event)"
  />
  @if (problems().point) {
    <kv-field-problem [problem]="problems().point" />
  } @else if (described.value()?.isInServiceArea === false) {
    <kv-field-problem [problem]="t().outside" />
  } @else {
    <p class="field-hint">
      {{ point() ? t().movePin : t().noPin }}
      @if (described.value(); as described) {
        @if (value().pointSource === 'manual' && described.city !== value().city) {
          {{ t().near(described.city) }}
        }
      }
    </p>
    @if (houseAtPin(); as house) {
      <p class="field-hint user-text">{{ t().houseAtPin(house) }}</p>
      <button type="button" class="btn small soft" (click)="takeAddress(house)">{{ t().takeAddress }}</button>
    }
  }
</div>
<kv-text-field
  placeholder="55.7577, 37.6115"
  [field]="fields.coordinates"
  [label]="t().coordinates"
  [hint]="t().coordinatesHint"
  (focusin)="isTypingCoordinates.set(true)"
  (focusout)="isTypingCoordinates.set(false)"
/>
