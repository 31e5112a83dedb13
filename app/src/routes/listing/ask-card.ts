import { Component, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { conversationsApi, type Question } from '#shared/conversations/conversations-api';
import type { Listing } from '#shared/listings/listing';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { injectBooking } from '../../services/viewings/booking';
import { injectTexts } from '../../shared/language/current-language';
import { FactQuestions } from '../../shared/thread/fact-questions';
import { SlotBooking } from '../../shared/viewings/slot-booking';

const texts = {
  book: { en: 'Book a viewing', ru: 'Запись на просмотр' },
  title: { en: 'Questions about the premises', ru: 'Вопросы о помещении' },
  own: { en: 'Write your own', ru: 'Написать свой вопрос' },
};

/** The first steps that commit a seeker to nothing. */
@Component({
  selector: 'kv-ask-card',
  imports: [FactQuestions, RouterLink, SlotBooking],
  host: { class: 'stack' },
  template: `
    @if (booking.hasSlots() && booking.hours(); as hours) {
      <section class="card">
        <h2>{{ t().book }}</h2>
        <kv-slot-booking [hours]="hours" [disabled]="booking.disabled()" (chosen)="booking.book($event)" />
      </section>
    }
    <section class="card">
      <h2>{{ t().title }}</h2>
      <kv-fact-questions [facts]="listing()" [most]="5" [disabled]="asking.disabled()" (picked)="ask($event)" />
      <a class="btn soft" [routerLink]="screens.ask(listing().id)">{{ t().own }}</a>
    </section>
  `,
})
export class AskCard {
  readonly listing = input.required<Listing>();

  private readonly api = inject(Api);
  private readonly router = inject(Router);

  protected readonly t = injectTexts(texts);
  protected readonly screens = screens;
  protected readonly asking = injectWrite();
  protected readonly booking = injectBooking(
    () => {
      const { id, address, lat, lon } = this.listing();
      return lat === null || lon === null ? undefined : { listingId: id, venue: { address, lat, lon } };
    },
    (viewing) => this.router.navigateByUrl(screens.thread(viewing)),
  );

  protected async ask(body: Question): Promise<void> {
    const params = { id: this.listing().id };
    const asked = await this.asking.run(() => this.api.call(conversationsApi.ask, { params, body }), {
      retry: () => this.ask(body),
    });
    if (asked) await this.router.navigateByUrl(screens.thread({ dealId: asked.dealId, conversationId: asked.id }));
  }
}
