import { inject, Injectable } from '@angular/core';
import { catchError, firstValueFrom, of } from 'rxjs';
import type { Premises } from '#shared/conversations/conversation';
import type { Appointment } from '#shared/deals/appointment';
import { viewingsApi } from '#shared/viewings/viewings-api';
import { meetingTime } from '../../shared/deals/meeting-time';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { describeClash } from '../../shared/viewings/clash-texts';
import { Api } from '../api/api';
import { Dialogs } from '../overlays/dialogs';

const texts = {
  title: { en: 'This time clashes with another', ru: 'На это время есть другие планы' },
  anyway: { en: 'Keep this time', ru: 'Оставить это время' },
  signing: { en: 'Signing', ru: 'Подписание' },
  viewing: { en: 'Viewing', ru: 'Просмотр' },
  callOffTitle: { en: 'Call off the agreed time?', ru: 'Отказаться от согласованного времени?' },
  callOffWarning: {
    en: 'The others will be told, and a new time will have to be agreed.',
    ru: 'Мы сообщим остальным участникам. Новое время придётся согласовать заново.',
  },
  callOff: { en: 'Call off', ru: 'Отказаться' },
};

type Planned = Pick<Appointment, 'purpose' | 'startsAt' | 'place'>;
export type Venue = Pick<Premises, 'address' | 'lat' | 'lon'>;

/** A deal or a conversation will do. */
interface Subject {
  listingId: string;
  listing: Venue;
}

/** The questions that come before a time is agreed to or called off. */
@Injectable({ providedIn: 'root' })
export class Agreeing {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly language = injectLanguage();
  private readonly t = injectTexts(texts);
  private isAsking = false;

  /** Warns of the user's other meetings. If they cannot be read, the write that follows says what is wrong. */
  async mayAgree(
    { purpose, startsAt, place }: Planned,
    { listingId, listing: { address, lat, lon } }: Subject,
    exceptId?: string,
  ): Promise<boolean> {
    if (this.isAsking) return false;
    this.isAsking = true;
    try {
      const point = (purpose === 'viewing' || place === address) && { lat, lon };
      const query = { purpose, startsAt, exceptId, listingId, ...point };
      const clashes = this.api.call(viewingsApi.clashes, { query }).pipe(catchError(() => of({ items: [] })));
      const { items } = await firstValueFrom(clashes);
      if (items.length === 0) return true;
      const message = items.map((clash) => describeClash(clash, this.language())).join('\n\n');
      return await this.dialogs.confirm({ title: this.t().title, message, confirm: this.t().anyway });
    } finally {
      this.isAsking = false;
    }
  }

  async mayAnswer(appointment: Appointment, answer: 'accept' | 'decline', subject: Subject): Promise<boolean> {
    const { id, status, purpose, startsAt, place } = appointment;
    if (answer === 'accept') return this.mayAgree(appointment, subject, id);
    if (status !== 'accepted') return true;
    const t = this.t();
    const message = `${t[purpose]} ${meetingTime(startsAt, this.language())}, ${place}\n\n${t.callOffWarning}`;
    return this.dialogs.confirm({ title: t.callOffTitle, message, confirm: t.callOff, danger: true });
  }
}
