@let fields = form.fields;
<kv-sheet [heading]="t().all" [(open)]="open">
  <form id="search-filters" novalidate (submit)="$event.preventDefault(); apply()">
    @if (shows('dealKind')) {
      <kv-chips-field class="major" [field]="fields.dealKind" [label]="t().dealKind" [options]="choices.dealKinds" />
    }
    @if (shows('types')) {
      <kv-chips-field class="major" multiple [field]="fields.types" [label]="t().types" [options]="typeChoices()" />
    }
    @if (shows('area')) {
      <kv-range-filter
        [label]="t().area"
        [unit]="t().m2"
        [from]="fields.areaFrom"
        [to]="fields.areaTo"
        [bars]="facets.value()?.area ?? []"
      />
    }
    @if (shows('price')) {
      <kv-range-filter
        unit="₽"
        [label]="isRent() ? t().rent : t().price"
        [from]="fields.priceFrom"
        [to]="fields.priceTo"
        [bars]="facets.value()?.price ?? []"
      />
    }
    @if (shows('all')) {
      <kv-rate-filter [fields]="fields" />

      <h3>{{ t().where }}</h3>
      <div class="columns">
        <kv-number-field [field]="fields.maxDistanceKm" [label]="t().distance" [unit]="t().km" [disabled]="!origin()" />
        <kv-number-field [field]="fields.maxMetroMinutes" [label]="t().metroMinutes" [unit]="t().minutes" />
      </div>
      @if (!origin()) {
        <kv-location-hint />
      }

      <h3>{{ t().listing }}</h3>
      <kv-chips-field [field]="fields.offeredBy" [label]="t().offeredBy" [options]="choices.offerers" />
      <kv-chips-field [field]="fields.addedWithinDays" [label]="t().added" [options]="choices.periods" />
      <kv-number-field [field]="fields.minPopularity" [label]="t().popularity" [hint]="t().popularityHint" />

      <details #premises class="fold" [open]="unfolded.premises()" (toggle)="unfolded.premises.set(premises.open)">
        <summary>
          <span
            >{{ t().premises }} <small class="small muted">{{ t().premisesHint }}</small></span
          >
        </summary>
        <div class="folded">
          <kv-chips-field clearable [field]="fields.suits" [label]="t().suits" [options]="choices.businesses" />
          @if (fields.suits.value()) {
            <kv-checkbox-field [field]="fields.suitsUnknown">{{ t().suitsUnknown }}</kv-checkbox-field>
          }
          <div class="columns">
            <kv-number-field [field]="fields.minPowerKw" [label]="t().power" [unit]="t().kw" />
            <kv-number-field [field]="fields.minCeilingM" [label]="t().ceiling" [unit]="t().metres" />
          </div>
          <kv-chips-field multiple [field]="fields.features" [label]="t().features" [options]="choices.features" />
          <kv-range-filter
            signed
            [label]="t().floor"
            [hint]="t().floorHint"
            [from]="fields.floorFrom"
            [to]="fields.floorTo"
          />
          <kv-chips-field
            multiple
            [field]="fields.buildingClasses"
            [label]="t().buildingClass"
            [options]="choices.classes"
          />
          <kv-chips-field multiple [field]="fields.conditions" [label]="t().condition" [options]="choices.conditions" />
          <kv-text-field nullable type="date" [field]="fields.availableFrom" [label]="t().availableFrom" />
          <kv-chips-field multiple [field]="fields.checks" [label]="t().checks" [options]="choices.checks" />
        </div>
      </details>

      <details #money class="fold" [open]="unfolded.money()" (toggle)="unfolded.money.set(money.open)">
        <summary>
          <span>{{ isRent() ? t().fullCost : t().fullCostAndYield }}</span>
        </summary>
        <div class="folded">
          <kv-range-filter
            unit="₽"
            [label]="t().allInPrice"
            [hint]="t().allInHint"
            [from]="fields.allInPriceFrom"
            [to]="fields.allInPriceTo"
          />
          @if (!isRent()) {
            <kv-chips-field [field]="fields.tenanted" [label]="t().tenanted" [options]="choices.tenants" />
            <kv-number-field unit="%" [field]="fields.minYieldPct" [label]="t().yield" />
          }
        </div>
      </details>
    }
  </form>

  <div slot="bar" class="bar">
    @if (counted()?.relaxation; as relaxation) {
      <kv-drop-filter [filter]="draft() ?? {}" [relaxation]="relaxation" (dropped)="drop($event)" />
    }
    <button type="button" class="btn soft" (click)="reset()">{{ t().reset }}</button>
    <button type="submit" form="search-filters" class="btn primary">
      @if (counted(); as counted) {
        {{ t().show(counted.total) }}
      } @else {
        {{ t().apply }}
      }
    </button>
  </div>
</kv-sheet>
