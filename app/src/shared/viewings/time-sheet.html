@let chosen = form.value();
@let hours = isBooking() ? booking().hours() : undefined;
<kv-sheet [(open)]="isOpen" [heading]="hours ? t().book : t()[purpose()]">
  @if (warning()) {
    <p class="card waiting small" role="status">{{ warning() }}</p>
  }
  @if (hours) {
    <kv-slot-booking [hours]="hours" [disabled]="booking().disabled() || !isSettled()" (chosen)="book($event)" />
  } @else {
    @if (purpose() === 'signing') {
      <p class="small muted">{{ t().rules }}</p>
    }
    <kv-slot-picker
      [slots]="slots()"
      [date]="chosen.date"
      [time]="chosen.time"
      (picked)="form.patch({ date: $event.date, time: $event.time })"
    />
    <div class="columns">
      <kv-text-field type="date" [field]="form.fields.date" [label]="t().date" />
      <kv-text-field type="time" [field]="form.fields.time" [label]="t().time" [hint]="onTheSpot()" />
    </div>
    <kv-text-field [field]="form.fields.place" [label]="t().place" [placeholder]="t().address" [maxLength]="300" />
    <div class="cluster">
      @for (each of places(); track each.label) {
        <button
          type="button"
          class="pill"
          [attr.aria-pressed]="each.place === chosen.place"
          (click)="form.patch({ place: each.place })"
        >
          {{ each.label }}
        </button>
      }
    </div>
  }
  @if (hours) {
    <button slot="bar" type="button" class="btn soft" (click)="wantsOwnTime.set(true)">{{ t().ownTime }}</button>
  } @else {
    <button slot="bar" type="button" class="btn primary" [disabled]="disabled() || !isSettled()" (click)="propose()">
      {{ t().propose }}
    </button>
  }
</kv-sheet>
