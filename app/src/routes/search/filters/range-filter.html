<fieldset>
  <legend>{{ label() }}</legend>
  @if (hint()) {
    <p class="muted small">{{ hint() }}</p>
  }
  <ng-content />
  @if (bars(); as bars) {
    <div class="histogram">
      <div class="bars" aria-hidden="true">
        @for (bar of bars; track bar.from) {
          <span
            [class.chosen]="$index >= low() && $index < high()"
            [class.some]="bar.count"
            [style.height.%]="(100 * bar.count) / tallest()"
          ></span>
        }
      </div>
      @if (count() > 1) {
        <input
          #lowSlider
          type="range"
          [max]="count()"
          [value]="low()"
          [attr.aria-label]="t().lowest"
          [attr.aria-valuetext]="from().value()"
          (input)="slideLow(lowSlider)"
        />
        <input
          #highSlider
          type="range"
          [max]="count()"
          [value]="high()"
          [attr.aria-label]="t().highest"
          [attr.aria-valuetext]="to().value()"
          (input)="slideHigh(highSlider)"
        />
      }
    </div>
  }
  <div class="columns" [class.long]="isLong()">
    <kv-number-field [field]="from()" [label]="t().from" [unit]="unit()" [signed]="signed()" />
    <kv-number-field [field]="to()" [label]="t().to" [unit]="unit()" [signed]="signed()" />
  </div>
</fieldset>
