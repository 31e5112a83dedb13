@let fields = form.fields;
<kv-page [heading]="id() ? t().editBuilding : t().newBuilding" [back]="backTo()">
  <kv-read-state shape="text" [read]="stored" />
  @if (isReady()) {
    <div class="stack" [inert]="sending.busy()">
      <section class="card stack">
        <kv-text-field [field]="fields.name" [label]="labels().name" [placeholder]="t().nameExample" />
        @if (!id() && companies().length > 0) {
          <kv-select-field
            [field]="fields.companyId"
            [label]="t().holder"
            [options]="companies()"
            [emptyLabel]="t().myself"
          />
        }
        <kv-address-picker
          [value]="form.value()"
          [problems]="{
            address: fields.address.problem(),
            city: fields.city.problem(),
            point: fields.lat.problem(),
            coordinates: fields.lon.problem(),
          }"
          (changed)="form.patch($event)"
          (unreadable)="fields.lon.setUnreadable($event)"
        />
      </section>
      <section class="card stack">
        <p class="muted small">{{ t().sharedHint }}</p>
        <kv-photo-editor [list]="photos" [label]="labels().photos" [problem]="fields.photos.problem()" />
        <kv-text-field
          [field]="fields.description"
          [label]="labels().description"
          [hint]="t().descriptionHint"
          [rows]="5"
        />
      </section>
      <h2 class="section-title">{{ t().optional }}</h2>
      <section class="card stack">
        <kv-chips-field
          clearable
          [field]="fields.buildingClass"
          [label]="labels().buildingClass"
          [options]="choices.buildingClass ?? []"
        />
        <div class="columns">
          <kv-number-field [field]="fields.floorsTotal" [label]="labels().floorsTotal" />
          <kv-number-field ungrouped [field]="fields.yearBuilt" [label]="labels().yearBuilt" />
        </div>
        <kv-chips-field
          clearable
          [field]="fields.parking"
          [label]="labels().parking"
          [options]="choices.parking ?? []"
        />
      </section>
    </div>
  }
  @if (isReady()) {
    <button slot="bar" type="button" class="btn primary" [disabled]="sending.disabled()" (click)="save()">
      {{ id() ? t().save : t().next }}
    </button>
  }
</kv-page>
