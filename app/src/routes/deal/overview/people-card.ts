import { Component, computed, inject, input, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { callOutline, chevronForward, mailOutline } from 'ionicons/icons';
import type { Deal } from '#shared/deals/deal';
import { DELETED_ACCOUNT, partyName } from '#shared/deals/deal-texts';
import { PARTIES } from '#shared/deals/deal-workflow';
import { dealsApi } from '#shared/deals/deals-api';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { Photo } from '../../../shared/photos/photo';
import { formatPhone } from '../../../utils/format-phone';
import { CancelButton } from '../cancel-button';
import { DealRoom, seenOf } from '../deal-room';
import { SnapshotSheet } from '../sheets/snapshot-sheet';

const texts = {
  call: { en: 'Call', ru: 'Позвонить' },
  mail: { en: 'Write to', ru: 'Написать на' },
  takeOver: { en: 'Take over the deal', ru: 'Забрать сделку себе' },
};

/** The premises, the others in the deal, and the way out of it. */
@Component({
  selector: 'kv-people-card',
  imports: [CancelButton, IonIcon, Photo, SnapshotSheet],
  templateUrl: './people-card.html',
  styleUrl: './people-card.scss',
})
export class PeopleCard {
  readonly deal = input.required<Deal>();

  private readonly language = injectLanguage();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(texts);
  protected readonly icons = { call: callOutline, mail: mailOutline, forward: chevronForward };
  protected readonly formatPhone = formatPhone;
  protected readonly showsSnapshot = signal(false);
  protected readonly people = computed(() => {
    const [deal, language] = [this.deal(), this.language()];
    const shown = PARTIES.filter((party) => party !== deal.party || deal.actions.includes('takeOver'));
    return shown.flatMap((party) => {
      const person = deal[party];
      if (!person) return [];
      const name = person.name || DELETED_ACCOUNT[language];
      const role = partyName(party, deal.kind, deal.listing.offeredBy)[language];
      const company = party === 'owner' && deal.companyName;
      return { phone: null, email: null, ...person, name, role: company ? `${role}, ${company}` : role };
    });
  });

  protected takeOver(): void {
    const request = { params: this.room.params(), body: seenOf(this.deal()) };
    void this.room.change((api) => api.call(dealsApi.takeOver, request));
  }
}
