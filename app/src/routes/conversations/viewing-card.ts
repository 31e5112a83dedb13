import { Component, computed, inject, input, output } from '@angular/core';
import { kindOf, type Conversation } from '#shared/conversations/conversation';
import { conversationsApi } from '#shared/conversations/conversations-api';
import type { Appointment } from '#shared/deals/appointment';
import { screens } from '#shared/site/screens';
import { RouterLink } from '@angular/router';
import { viewingsApi } from '#shared/viewings/viewings-api';
import { Downloads } from '../../services/api/downloads';
import { Agreeing } from '../../services/viewings/agreeing';
import { appointmentCardTexts } from '../../shared/deals/appointment-card-texts';
import { meetingTime } from '../../shared/deals/meeting-time';
import { waitingFor, YOUR_MOVE } from '../../shared/deals/move-texts';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { OpenConversation } from './open-conversation';

@Component({
  selector: 'kv-viewing-card',
  imports: [RouterLink],
  host: { class: 'card', '[class.accent]': 'isMyMove()' },
  styleUrl: '../../shared/deals/move-card.scss',
  styles: '.mine { color: var(--kv-action); } .agreed { color: var(--kv-done); } b { font-weight: 600; }',
  template: `
    @let disabled = room.writes.disabled();
    <b class="small" [class]="isAgreed() ? 'agreed' : isMyMove() ? 'mine' : 'muted'">{{ standing() }}</b>
    <h2>{{ t().viewing }} {{ time() }}</h2>
    <p class="small muted user-text">{{ viewing().place }}</p>
    @if (room.canWrite()) {
      <div class="buttons">
        @if (isMyMove()) {
          <button type="button" class="btn primary" [disabled]="disabled" (click)="answer('accept')">
            {{ t().accept }}
          </button>
        }
        @if (isAgreed()) {
          <button type="button" class="btn" [disabled]="disabled" (click)="addToCalendar()">
            {{ t().calendar }}
          </button>
          <a class="btn" [routerLink]="agenda" [queryParams]="{ day: viewing().startsAt }">{{ t().agenda }}</a>
        }
        <button type="button" class="btn" [disabled]="disabled" (click)="another.emit()">
          {{ t().another }}
        </button>
        @if (viewing().actions.includes('decline')) {
          <button type="button" class="btn plain" [disabled]="disabled" (click)="answer('decline')">
            {{ t().decline }}
          </button>
        }
      </div>
    }
  `,
})
export class ViewingCard {
  readonly conversation = input.required<Conversation>();
  readonly viewing = input.required<Appointment>();
  readonly another = output();

  private readonly agreeing = inject(Agreeing);
  private readonly downloads = inject(Downloads);
  private readonly language = injectLanguage();

  protected readonly room = inject(OpenConversation);
  protected readonly t = injectTexts(appointmentCardTexts);
  protected readonly agenda = screens.agenda;
  protected readonly isAgreed = computed(() => this.viewing().status === 'accepted');
  protected readonly isMyMove = computed(() => this.viewing().actions.includes('accept'));
  protected readonly time = computed(() =>
    meetingTime(this.viewing().startsAt, this.language(), this.conversation().timeZone),
  );
  protected readonly standing = computed(() => {
    if (this.isAgreed()) return this.t().agreed;
    const { listing } = this.conversation();
    const awaited = waitingFor(this.viewing().seekerAgreed ? 'owner' : 'seeker', { kind: kindOf(listing), listing });
    return (this.isMyMove() ? YOUR_MOVE : awaited)[this.language()];
  });

  protected async answer(answer: 'accept' | 'decline'): Promise<void> {
    const [conversation, viewing] = [this.conversation(), this.viewing()];
    if (!(await this.agreeing.mayAnswer(viewing, answer, conversation))) return;
    const params = { id: conversation.id, appointmentId: viewing.id };
    await this.room.writes.change((api) => api.call(conversationsApi[`${answer}Viewing`], { params }));
  }

  protected addToCalendar(): void {
    void this.room.writes.change(() => this.downloads.download(viewingsApi.calendar, { params: this.viewing() }));
  }
}
