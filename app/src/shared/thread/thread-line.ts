import { Component, computed, input, output } from '@angular/core';
import type { DealMessage } from '#shared/deals/deal-message';
import { authorOf } from '#shared/deals/deal-texts';
import { describeEvent } from '#shared/deals/event-texts';
import { meetingTime } from '../deals/meeting-time';
import { FileButton } from '../documents/file-button';
import { injectLanguage, injectTexts } from '../language/current-language';
import { formatDate } from '../language/dates';
import type { ThreadSetting } from './open-thread';
import { threadTexts } from './thread-texts';

/** A message, a private note, or a sentence on what happened. */
@Component({
  selector: 'kv-thread-line',
  imports: [FileButton],
  host: { '[class]': 'line().kind', '[class.own]': 'isOwn()' },
  styleUrl: './thread-line.scss',
  template: `
    @let shown = line();
    <p class="caption" [attr.title]="shown.kind === 'event' ? time() : null">{{ caption() }}</p>
    @if (shown.text) {
      <p class="user-text">{{ shown.text }}</p>
    }
    @let event = shown.event;
    @if (shown.kind === 'message' && event?.type === 'document_uploaded') {
      <kv-file-button [name]="event.name" [bytes]="event.bytes" (opened)="opened.emit(event.documentId)" />
    }
  `,
})
export class ThreadLine {
  readonly line = input.required<DealMessage>();
  readonly setting = input.required<ThreadSetting>();
  readonly isOwn = input.required<boolean>();
  /** Gives the document's id. */
  readonly opened = output<string>();

  private readonly language = injectLanguage();
  private readonly t = injectTexts(threadTexts);

  protected readonly time = computed(() => formatDate(this.line().createdAt, this.language(), 'time'));
  protected readonly caption = computed(() => {
    const [line, { kind, offeredBy, timeZone }, language] = [this.line(), this.setting(), this.language()];
    if (line.kind === 'event' && line.event) {
      const zone = line.event.type.startsWith('viewing') ? timeZone : undefined;
      const formatTime = (instant: string): string => meetingTime(instant, language, zone);
      return describeEvent(line.event, line, { kind, offeredBy, language, formatTime, isAuthor: this.isOwn() });
    }
    const author = this.isOwn() ? this.t().you : authorOf(line, kind, language, offeredBy);
    return `${line.kind === 'note' ? `${this.t().note} · ` : ''}${author}\u00a0·\u00a0${this.time()}`;
  });
}
