import { Component, computed, inject, input, signal } from '@angular/core';
import * as z from 'zod';
import { agreedTime, AppointmentProposal, hasPassed, type Purpose } from '#shared/deals/appointment';
import type { Deal } from '#shared/deals/deal';
import { dealRefusals } from '#shared/deals/deal-refusals';
import { dealsApi } from '#shared/deals/deals-api';
import { CalendarDay } from '#shared/validation/fields';
import type { ApiFailure } from '../../../services/api/api-failure';
import { Site } from '../../../services/site';
import { meetingTime, moscowTimeOf } from '../../../shared/deals/meeting-time';
import { createForm } from '../../../shared/forms/form';
import { TextField } from '../../../shared/forms/text-field';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { Sheet } from '../../../shared/layout/sheet';
import { injectSettled } from '../../../shared/layout/stray-taps';
import { DealRoom, seenOf } from '../deal-room';
import { appointmentSheetTexts } from './appointment-sheet-texts';
import { injectSheetOpening } from './sheet-opening';
import { SlotPicker } from './slot-picker';
import { timeSlots, type Slot } from './time-slots';

const Proposal = z.object({ date: CalendarDay, time: z.string().min(1), place: AppointmentProposal.shape.place });
const TIME_REFUSALS = ['appointment_too_soon', 'appointment_outside_hours', 'time_has_passed'] as const;

/** The picker offers only allowed times. One that is typed goes to the server, whose clock decides. */
@Component({
  selector: 'kv-appointment-sheet',
  imports: [Sheet, SlotPicker, TextField],
  templateUrl: './appointment-sheet.html',
})
export class AppointmentSheet {
  readonly deal = input.required<Deal>();

  private readonly site = inject(Site);
  private readonly language = injectLanguage();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(appointmentSheetTexts);
  protected readonly purpose = signal<Purpose>('signing');
  protected readonly slots = signal<Slot[]>([]);
  protected readonly form = createForm(Proposal, { date: '', time: '', place: '' });
  protected readonly isOpen = injectSheetOpening('appointment', ({ purpose }) => this.prepare(purpose));

  private readonly standing = computed(() => this.deal()[this.purpose() === 'signing' ? 'appointment' : 'viewing']);
  /** The sheet covers the room, so it says what it would replace, also when that arrives while it is open. */
  protected readonly warning = computed(() => {
    const [standing, t, now] = [this.standing(), this.t(), new Date()];
    if (standing?.confirmedByCurator) return t.replacesConfirmed;
    if (!standing || hasPassed(standing, now)) return '';
    const time = meetingTime(standing.startsAt, this.language());
    return agreedTime(standing, now) ? t[`${standing.purpose}IsOff`](time) : t.replacesProposed(time);
  });
  protected readonly isSettled = injectSettled(this.warning);
  protected readonly places = computed(() => {
    const { office, premises } = this.t();
    const atPremises = { label: premises, place: this.deal().listing.address };
    const atOffice = { label: office, place: [office, this.site.config()?.curatorOffice].filter(Boolean).join(', ') };
    return this.purpose() === 'signing' ? [atOffice, atPremises] : [atPremises];
  });
  private readonly startsAt = computed(() => {
    const { date, time } = this.form.value();
    const moment = new Date(`${date}T${time}`);
    return Number.isNaN(moment.getTime()) ? '' : moment.toISOString();
  });
  protected readonly inMoscow = computed(() => this.startsAt() && moscowTimeOf(this.startsAt(), this.language()));

  protected async propose(): Promise<void> {
    const place = this.form.validate()?.place;
    if (!place) return;
    const endpoint = this.purpose() === 'signing' ? dealsApi.proposeAppointment : dealsApi.proposeViewing;
    const request = { params: this.room.params(), body: { startsAt: this.startsAt(), place, ...seenOf(this.deal()) } };
    const options = {
      retry: () => this.propose(),
      form: this.form,
      onRefusal: (failure: ApiFailure): boolean => this.showBrokenRule(failure),
    };
    if (!(await this.room.change((api) => api.call(endpoint, request), options))) return;
    this.form.reset(this.form.value());
    this.isOpen.set(false);
    this.room.proposed.next();
  }

  private prepare(purpose: Purpose): void {
    this.slots.set(timeSlots(purpose, new Date()));
    // What was typed and not sent is still there when the sheet opens again.
    if (purpose === this.purpose() && this.form.dirty()) return;
    this.purpose.set(purpose);
    this.form.reset({
      date: this.slots()[0]?.date ?? '',
      time: '',
      place: this.standing()?.place ?? this.places()[0]?.place ?? '',
    });
  }

  private showBrokenRule({ code }: ApiFailure): boolean {
    const rule = TIME_REFUSALS.find((each) => each === code);
    if (rule) this.form.showProblems({ time: dealRefusals[rule] });
    return rule !== undefined;
  }
}
