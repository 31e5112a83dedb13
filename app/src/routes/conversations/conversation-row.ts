import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { kindOf, type ConversationSummary } from '#shared/conversations/conversation';
import { DELETED_ACCOUNT, stageNames } from '#shared/deals/deal-texts';
import { describeEvent } from '#shared/deals/event-texts';
import { headlineMove } from '#shared/deals/whose-move';
import { screens } from '#shared/site/screens';
import { Session } from '../../services/session/session';
import { meetingTime } from '../../shared/deals/meeting-time';
import { MoveLabel } from '../../shared/deals/move-label';
import { waitingFor, YOUR_MOVE } from '../../shared/deals/move-texts';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { AgoPipe } from '../../shared/language/pipes';
import { Photo } from '../../shared/photos/photo';

const texts = {
  you: { en: 'You', ru: 'Вы' },
  deal: { en: 'Deal', ru: 'Сделка' },
  unread: { en: 'Unread messages:', ru: 'Непрочитанных сообщений:' },
};

/** A conversation or a deal, with its last line and whose move it is. */
@Component({
  selector: 'kv-conversation-row',
  imports: [AgoPipe, MoveLabel, Photo, RouterLink],
  styleUrl: '../../shared/deals/deal-row.scss',
  styles: '.mine { color: var(--kv-action); } .progress > b { font-weight: 600; }',
  template: `
    @let row = shown();
    @let deal = entry().deal;
    <a class="list-row" [routerLink]="row.link">
      <span class="cover">
        @if (entry().listing.photos[0]; as photoId) {
          <kv-photo [photoId]="photoId" sizes="64px" private />
        }
      </span>
      <span class="lines">
        <span class="what">
          <b class="clamped">{{ entry().listing.title }}</b>
          <span class="muted small clamped">{{ row.other }} · {{ entry().updatedAt | ago }}</span>
          <span class="small clamped" [class.muted]="!entry().unreadCount">{{ row.last }}</span>
        </span>
        <span class="progress">
          @if (deal) {
            <span class="cluster"
              ><span class="chip" [class.action]="row.move">{{ t().deal }} · {{ row.stage }}</span></span
            >
            @if (row.move; as move) {
              <kv-move-label [deal]="deal" [move]="move" withTask />
            }
          } @else if (row.mover) {
            <b class="small" [class]="row.isMine ? 'mine' : 'muted'">{{ row.mover }}</b>
          }
        </span>
      </span>
      @if (entry().unreadCount; as count) {
        <span class="count"
          ><span class="visually-hidden">{{ t().unread }} </span>{{ count }}</span
        >
      }
    </a>
  `,
})
export class ConversationRow {
  readonly entry = input.required<ConversationSummary>();

  private readonly session = inject(Session);
  private readonly language = injectLanguage();

  protected readonly t = injectTexts(texts);
  protected readonly shown = computed(() => {
    const [{ id, dealId, deal, party, listing, waitingFor: mover, seeker, owner }, language] = [
      this.entry(),
      this.language(),
    ];
    const isMine = mover === party;
    return {
      link: screens.thread({ dealId, conversationId: id }),
      other: (party === 'seeker' ? owner : seeker).name || DELETED_ACCOUNT[language],
      last: this.lastLine(),
      stage: deal && stageNames[deal.stage][language],
      move: deal && headlineMove(deal.moves, party),
      isMine,
      mover: mover && (isMine ? YOUR_MOVE : waitingFor(mover, { kind: kindOf(listing), listing }))[language],
    };
  });

  private lastLine(): string {
    const [{ lastLine: line, listing }, language] = [this.entry(), this.language()];
    if (!line) return '';
    const isAuthor = line.authorId === this.session.userId();
    if (!line.event) return isAuthor ? `${this.t().you}: ${line.text}` : line.text;
    const formatTime = (instant: string): string => meetingTime(instant, language);
    return describeEvent(line.event, line, {
      kind: kindOf(listing),
      offeredBy: listing.offeredBy,
      language,
      formatTime,
      isAuthor,
    });
  }
}
