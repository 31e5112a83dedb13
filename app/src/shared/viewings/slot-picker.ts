import { Component, computed, input, output } from '@angular/core';
import { injectLanguage, injectTexts } from '../language/current-language';
import { formatDate } from '../language/dates';
import type { Slot } from './time-slots';

const texts = { days: { en: 'Days', ru: 'Дни' }, hours: { en: 'Hours', ru: 'Часы' } };

@Component({
  selector: 'kv-slot-picker',
  host: { class: 'stack' },
  styles: `
    .pills {
      margin-inline: 0;
      padding-inline: 0;
      scrollbar-width: thin;
    }
    .day {
      flex-direction: column;
      gap: 0;
      border-radius: var(--kv-radius-control);
    }
    .hours {
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(min(4.5rem, 40%), 1fr));
      gap: 8px;
    }
  `,
  template: `
    <div class="pills" role="group" [attr.aria-label]="t().days">
      @for (day of days(); track day.date) {
        <button type="button" class="pill day" [attr.aria-pressed]="day.date === date()" (click)="pickDay(day.date)">
          <span class="small">{{ day.weekday }}</span>
          <b>{{ day.name }}</b>
        </button>
      }
    </div>
    <div class="hours" role="group" [attr.aria-label]="t().hours">
      @for (slot of slotsOn(date()); track slot.instant) {
        <button
          type="button"
          class="pill"
          [disabled]="disabled()"
          [attr.aria-pressed]="slot.time === time()"
          (click)="picked.emit(slot)"
        >
          {{ slot.time }}
        </button>
      }
    </div>
  `,
})
export class SlotPicker {
  readonly slots = input.required<Slot[]>();
  readonly date = input.required<string>();
  readonly time = input.required<string>();
  readonly disabled = input(false);
  readonly picked = output<Pick<Slot, 'date' | 'time'>>();

  private readonly language = injectLanguage();

  protected readonly t = injectTexts(texts);
  protected readonly days = computed(() =>
    this.slots()
      .filter((slot, index, all) => slot.date !== all[index - 1]?.date)
      .map(({ date }) => ({
        date,
        weekday: formatDate(date, this.language(), 'shortWeekday'),
        name: formatDate(date, this.language(), 'day'),
      })),
  );

  protected slotsOn(date: string): Slot[] {
    return this.slots().filter((slot) => slot.date === date);
  }

  /** The chosen hour stays if the new day has it too. */
  protected pickDay(date: string): void {
    this.picked.emit(this.slotsOn(date).find(({ time }) => time === this.time()) ?? { date, time: '' });
  }
}
