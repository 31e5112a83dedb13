import { Component, computed, inject, input } from '@angular/core';
import type { Deal } from '#shared/deals/deal';
import type { DealMessage } from '#shared/deals/deal-message';
import { authorOf } from '#shared/deals/deal-texts';
import { describeEvent } from '#shared/deals/event-texts';
import { Session } from '../../../services/session/session';
import { meetingTime } from '../../../shared/deals/meeting-time';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DatePipe } from '../../../shared/language/pipes';
import { FileButton } from '../documents/file-button';
import { threadTexts } from './thread-texts';

/** A message, a private note or a system line. */
@Component({
  selector: 'kv-thread-line',
  imports: [DatePipe, FileButton],
  host: { '[class]': 'line().kind', '[class.own]': 'isOwn()' },
  styleUrl: './thread-line.scss',
  template: `
    @let shown = line();
    <p class="caption">{{ caption() }}&nbsp;·&nbsp;{{ shown.createdAt | date: 'time' }}</p>
    @if (shown.text) {
      <p class="user-text">{{ shown.text }}</p>
    }
    @if (shown.kind === 'message' && shown.event?.type === 'document_uploaded') {
      <kv-file-button [documentId]="shown.event.documentId" [name]="shown.event.name" [bytes]="shown.event.bytes" />
    }
  `,
})
export class ThreadLine {
  readonly line = input.required<DealMessage>();
  readonly kind = input.required<Deal['kind']>();
  readonly offeredBy = input<Deal['listing']['offeredBy']>();

  private readonly session = inject(Session);
  private readonly language = injectLanguage();
  private readonly t = injectTexts(threadTexts);

  protected readonly isOwn = computed(() => this.line().authorId === this.session.userId());
  protected readonly caption = computed(() => {
    const [line, kind, offeredBy, language] = [this.line(), this.kind(), this.offeredBy(), this.language()];
    if (line.kind === 'event' && line.event) {
      const formatTime = (instant: string): string => meetingTime(instant, language);
      return describeEvent(line.event, line, { kind, offeredBy, language, formatTime });
    }
    const author = this.isOwn() ? this.t().you : authorOf(line, kind, language, offeredBy);
    return line.kind === 'note' ? `${this.t().note} · ${author}` : author;
  });
}
