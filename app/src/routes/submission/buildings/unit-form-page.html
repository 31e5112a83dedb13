@let fields = form.fields;
<kv-page [heading]="t().newUnit" [back]="backTo()">
  <kv-read-state shape="text" [read]="building" />
  @if (isReady()) {
    <div class="stack" [inert]="sending.busy()">
      <section class="card stack">
        <div>
          <h2 class="user-text">{{ building.value()?.name ?? labels().buildingId }}</h2>
          <p class="muted small">{{ t().restHint }}</p>
        </div>
        <div class="columns">
          <kv-text-field nullable placeholder="405" [field]="fields.unit" [label]="labels().unit" />
          <kv-number-field signed [field]="fields.floor" [label]="labels().floor" />
        </div>
        <kv-number-field [field]="fields.areaM2" [label]="labels().areaM2" [unit]="m2 | text" />
        <kv-number-field
          unit="₽"
          [field]="fields.price"
          [label]="fields.dealKind.value() === 'rent' ? t().monthlyRent : labels().price"
          [hint]="perM2()"
        />
        <kv-chips-field [field]="fields.dealKind" [label]="labels().dealKind" [options]="choices.dealKind ?? []" />
        <kv-chips-field [field]="fields.type" [label]="labels().type" [options]="choices.type ?? []" />
      </section>
      <h2 class="section-title">{{ t().optional }}</h2>
      <section class="card stack">
        <kv-photo-editor [list]="plan" [label]="labels().floorPlan" [problem]="fields.floorPlan.problem()" />
        <kv-number-field
          [field]="fields.minAreaM2"
          [label]="labels().minAreaM2"
          [unit]="m2 | text"
          [hint]="partHint | text"
        />
        <kv-text-field nullable type="date" [field]="fields.availableFrom" [label]="labels().availableFrom" />
      </section>
    </div>
  }
  @if (isReady()) {
    <button slot="bar" type="button" class="btn primary" [disabled]="sending.disabled()" (click)="submit()">
      {{ t().submit }}
    </button>
  }
</kv-page>
