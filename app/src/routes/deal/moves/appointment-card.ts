import { Component, computed, inject, input } from '@angular/core';
import { hasPassed, type Appointment, type Purpose } from '#shared/deals/appointment';
import type { Deal } from '#shared/deals/deal';
import { partyName } from '#shared/deals/deal-texts';
import { SIDES } from '#shared/deals/deal-workflow';
import { dealsApi } from '#shared/deals/deals-api';
import { Session } from '../../../services/session/session';
import { Agreeing } from '../../../services/viewings/agreeing';
import { appointmentCardTexts } from '../../../shared/deals/appointment-card-texts';
import { meetingTime } from '../../../shared/deals/meeting-time';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DealRoom, seenOf } from '../deal-room';
import { AdvanceButton } from './advance-button';
import { ACCEPTS_REQUEST } from './step-card-texts';

const ANSWERS = {
  signing: { accept: dealsApi.acceptAppointment, decline: dealsApi.declineAppointment },
  viewing: { accept: dealsApi.acceptViewing, decline: dealsApi.declineViewing },
};

@Component({
  selector: 'kv-appointment-card',
  imports: [AdvanceButton],
  templateUrl: './appointment-card.html',
  styleUrl: '../../../shared/deals/move-card.scss',
})
export class AppointmentCard {
  readonly deal = input.required<Deal>();
  readonly purpose = input.required<Purpose>();

  private readonly agreeing = inject(Agreeing);
  private readonly session = inject(Session);
  private readonly language = injectLanguage();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts({ ...appointmentCardTexts, acceptsRequest: ACCEPTS_REQUEST });
  protected readonly appointment = computed(
    () => this.deal()[this.purpose() === 'signing' ? 'appointment' : 'viewing'],
  );

  protected time(instant: string): string {
    return meetingTime(instant, this.language(), this.purpose() === 'viewing' ? this.deal().timeZone : undefined);
  }

  protected proposer({ proposedBy, proposedAs }: Appointment): string {
    if (proposedBy === this.session.userId()) return this.t().proposedByYou;
    return this.t().proposedBy(
      partyName(proposedAs, this.deal().kind, this.deal().listing.offeredBy)[this.language()].toLowerCase(),
    );
  }

  protected chips(appointment: Appointment): { text: string; tone: string }[] {
    const t = this.t();
    const standIns = SIDES.filter((side) => appointment[`${side}Agreed`] === 'curator').map((side) => ({
      text: t.stoodIn(partyName(side, this.deal().kind, this.deal().listing.offeredBy)[this.language()]),
      tone: 'waiting',
    }));
    if (appointment.confirmedByCurator) return [{ text: t.confirmed, tone: 'done' }, ...standIns];
    if (hasPassed(appointment, new Date())) return [{ text: t.passed, tone: 'danger' }];
    return appointment.status === 'accepted' && standIns.length === 0 ? [{ text: t.agreed, tone: 'done' }] : standIns;
  }

  protected propose(): void {
    this.room.sheets.next({ sheet: 'appointment', purpose: this.purpose() });
  }

  protected async answer(appointment: Appointment, answer: 'accept' | 'decline'): Promise<void> {
    const request = { params: { id: this.deal().id, appointmentId: appointment.id }, body: seenOf(this.deal()) };
    if (!(await this.agreeing.mayAnswer(appointment, answer, this.deal()))) return;
    await this.room.change((api) => api.call(ANSWERS[appointment.purpose][answer], request));
  }

  protected confirm({ id }: Appointment): void {
    const request = { params: { id: this.deal().id, appointmentId: id }, body: seenOf(this.deal()) };
    void this.room.change((api) => api.call(dealsApi.confirmAppointment, request));
  }
}
