import { Component, inject, input, viewChild } from '@angular/core';
import type { Deal } from '#shared/deals/deal';
import { dealsApi } from '#shared/deals/deals-api';
import { Site } from '../../../services/site';
import { Agreeing } from '../../../services/viewings/agreeing';
import { TimeSheet, type SubmitProposal } from '../../../shared/viewings/time-sheet';
import { DealRoom, seenOf } from '../deal-room';
import { injectSheetOpening } from './sheet-opening';

@Component({
  selector: 'kv-appointment-sheet',
  imports: [TimeSheet],
  template: `
    <kv-time-sheet
      [meetings]="{ signing: deal().appointment, viewing: deal().viewing }"
      [address]="deal().listing.address"
      [timeZone]="deal().timeZone"
      [curatorOffice]="site.config()?.curatorOffice"
      [booking]="room.booking"
      [submit]="propose"
      [disabled]="room.disabled()"
      (sent)="room.proposed.next()"
    />
  `,
})
export class AppointmentSheet {
  readonly deal = input.required<Deal>();

  private readonly agreeing = inject(Agreeing);
  private readonly sheet = viewChild.required(TimeSheet);

  protected readonly site = inject(Site);
  protected readonly room = inject(DealRoom);

  constructor() {
    injectSheetOpening('appointment', ({ purpose }) => this.sheet().open(purpose));
  }

  protected readonly propose: SubmitProposal = async (proposal, options) => {
    const [deal, { purpose, startsAt, place }] = [this.deal(), proposal];
    const isSigning = purpose === 'signing';
    const request = { params: this.room.params(), body: { startsAt, place, ...seenOf(deal) } };
    const standing = isSigning ? deal.appointment : deal.viewing;
    if (!(await this.agreeing.mayAgree(proposal, deal, standing?.id))) return false;
    const endpoint = isSigning ? dealsApi.proposeAppointment : dealsApi.proposeViewing;
    return this.room.change((api) => api.call(endpoint, request), options);
  };
}
