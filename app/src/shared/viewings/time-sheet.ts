import { Component, computed, input, output, signal } from '@angular/core';
import * as z from 'zod';
import { agreedTime, AppointmentProposal, hasPassed, type Appointment, type Purpose } from '#shared/deals/appointment';
import { dealRefusals } from '#shared/deals/deal-refusals';
import { CalendarDay } from '#shared/validation/fields';
import { meetingTime, otherClock } from '../deals/meeting-time';
import { createForm } from '../forms/form';
import type { Submit } from '../forms/submit';
import { TextField } from '../forms/text-field';
import { injectLanguage, injectTexts } from '../language/current-language';
import { Sheet } from '../layout/sheet';
import { injectSettled } from '../layout/stray-taps';
import { SlotBooking, type Booking } from './slot-booking';
import { SlotPicker } from './slot-picker';
import { timeSheetTexts } from './time-sheet-texts';
import { timeSlots, type Slot } from './time-slots';

const Proposal = z.object({ date: CalendarDay, time: z.string().min(1), place: AppointmentProposal.shape.place });
const TIME_REFUSALS = ['appointment_too_soon', 'appointment_outside_hours', 'time_has_passed'] as const;

export type SubmitProposal = Submit<AppointmentProposal & { purpose: Purpose }>;

/** The picker offers only allowed times. One that is typed goes to the server, whose clock decides. */
@Component({
  selector: 'kv-time-sheet',
  imports: [Sheet, SlotBooking, SlotPicker, TextField],
  templateUrl: './time-sheet.html',
})
export class TimeSheet {
  /** What is proposed or agreed now. */
  readonly meetings = input.required<Partial<Record<Purpose, Appointment | null>>>();
  readonly address = input.required<string>();
  readonly timeZone = input<string>();
  readonly curatorOffice = input<string | null>();
  readonly booking = input.required<Booking>();
  readonly submit = input.required<SubmitProposal>();
  readonly disabled = input.required<boolean>();
  readonly sent = output();

  private readonly language = injectLanguage();

  protected readonly t = injectTexts(timeSheetTexts);
  protected readonly isOpen = signal(false);
  protected readonly purpose = signal<Purpose>('signing');
  protected readonly slots = signal<Slot[]>([]);
  protected readonly wantsOwnTime = signal(false);
  protected readonly form = createForm(Proposal, { date: '', time: '', place: '' });
  protected readonly isBooking = computed(
    () => this.purpose() === 'viewing' && this.booking().hasSlots() && !this.wantsOwnTime(),
  );

  private readonly standing = computed(() => this.meetings()[this.purpose()]);
  /** A signing keeps to Moscow's hours, wherever the premises are. */
  private readonly zone = computed(() => (this.purpose() === 'viewing' ? this.timeZone() : undefined));
  /** The sheet covers the room, so it says what it would replace, also when that arrives while it is open. */
  protected readonly warning = computed(() => {
    const [standing, t, now] = [this.standing(), this.t(), new Date()];
    if (standing?.confirmedByCurator) return t.replacesConfirmed;
    if (!standing || hasPassed(standing, now)) return '';
    const time = meetingTime(standing.startsAt, this.language(), this.zone());
    return agreedTime(standing, now) ? t[`${standing.purpose}IsOff`](time) : t.replacesProposed(time);
  });
  protected readonly isSettled = injectSettled(this.warning);
  protected readonly places = computed(() => {
    const { office, premises } = this.t();
    const atPremises = { label: premises, place: this.address() };
    const atOffice = { label: office, place: [office, this.curatorOffice()].filter(Boolean).join(', ') };
    return this.purpose() === 'signing' ? [atOffice, atPremises] : [atPremises];
  });
  private readonly startsAt = computed(() => {
    const { date, time } = this.form.value();
    const moment = new Date(`${date}T${time}`);
    return Number.isNaN(moment.getTime()) ? '' : moment.toISOString();
  });
  protected readonly onTheSpot = computed(
    () => this.startsAt() && otherClock(this.startsAt(), this.language(), this.zone()),
  );

  open(purpose: Purpose): void {
    this.isOpen.set(true);
    this.wantsOwnTime.set(false);
    this.slots.set(timeSlots(purpose, new Date()));
    if (purpose === 'viewing') void this.booking().reload();
    // What was typed and not sent is still there when the sheet opens again.
    if (purpose === this.purpose() && this.form.dirty()) return;
    this.purpose.set(purpose);
    this.form.reset({
      date: this.slots()[0]?.date ?? '',
      time: '',
      place: this.standing()?.place ?? this.places()[0]?.place ?? '',
    });
  }

  protected async propose(): Promise<void> {
    const place = this.form.validate()?.place;
    if (!place) return;
    const isTaken = await this.submit()(
      { purpose: this.purpose(), startsAt: this.startsAt(), place },
      { retry: () => this.propose(), form: this.form, onRefusal: ({ code }) => this.showBrokenRule(code) },
    );
    if (isTaken) this.close();
  }

  protected async book(startsAt: string): Promise<void> {
    if (await this.booking().book(startsAt)) this.close();
  }

  private close(): void {
    this.form.reset(this.form.value());
    this.isOpen.set(false);
    this.sent.emit();
  }

  private showBrokenRule(code: string | undefined): boolean {
    const rule = TIME_REFUSALS.find((each) => each === code);
    if (rule) this.form.showProblems({ time: dealRefusals[rule] });
    return rule !== undefined;
  }
}
