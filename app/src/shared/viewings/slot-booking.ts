import { Component, computed, input, linkedSignal, output, type Signal } from '@angular/core';
import { zoneOffset } from '#shared/time/zones';
import type { ViewingHours } from '#shared/viewings/viewing-hours';
import { injectTexts } from '../language/current-language';
import { SlotPicker } from './slot-picker';
import { slotAt, viewersOffset, type Slot } from './time-slots';

/** A listing's free slots, and the way to take one. `injectBooking` makes it. */
export interface Booking {
  readonly hours: Signal<ViewingHours | undefined>;
  readonly hasSlots: Signal<boolean>;
  readonly disabled: Signal<boolean>;
  reload(): Promise<void>;
  book(startsAt: string): Promise<boolean>;
}

const texts = {
  hint: {
    en: 'Tap a time, and it is yours. You and whoever shows the premises will see each other’s phones.',
    ru: 'Нажмите на время — и оно ваше. Вы и тот, кто покажет помещение, увидите телефоны друг друга.',
  },
  local: { en: 'Times are local to the premises.', ru: 'Время местное, как в городе помещения.' },
};

@Component({
  selector: 'kv-slot-booking',
  imports: [SlotPicker],
  host: { class: 'stack' },
  template: `
    <p class="small muted">
      {{ t().hint }}
      @if (isElsewhere()) {
        <b>{{ t().local }}</b>
      }
    </p>
    <kv-slot-picker time="" [slots]="slots()" [date]="date()" [disabled]="disabled()" (picked)="pick($event)" />
  `,
})
export class SlotBooking {
  readonly hours = input.required<ViewingHours>();
  readonly disabled = input.required<boolean>();
  readonly chosen = output<string>();

  protected readonly t = injectTexts(texts);
  private readonly offset = computed(() => zoneOffset(new Date(), this.hours().timeZone));
  protected readonly isElsewhere = computed(() => this.offset() !== viewersOffset(new Date()));
  protected readonly slots = computed(() => this.hours().slots.map((instant) => slotAt(instant, this.offset())));
  protected readonly date = linkedSignal<Slot[], string>({
    source: this.slots,
    computation: (slots, previous) => (slots.find(({ date }) => date === previous?.value) ?? slots[0])?.date ?? '',
  });

  protected pick({ date, time }: Pick<Slot, 'date' | 'time'>): void {
    this.date.set(date);
    const slot = this.slots().find((each) => each.date === date && each.time === time);
    if (slot) this.chosen.emit(slot.instant);
  }
}
