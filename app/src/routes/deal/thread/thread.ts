import {
  afterNextRender,
  afterRenderEffect,
  Component,
  computed,
  effect,
  ElementRef,
  inject,
  Injector,
  input,
  signal,
  untracked,
  viewChild,
  viewChildren,
} from '@angular/core';
import { EMPTY, catchError } from 'rxjs';
import type { Deal } from '#shared/deals/deal';
import { dealsApi } from '#shared/deals/deals-api';
import { Api } from '../../../services/api/api';
import { AppLifecycle } from '../../../services/device/app-lifecycle';
import { Session } from '../../../services/session/session';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { formatDate } from '../../../shared/language/dates';
import { TextPipe } from '../../../shared/language/pipes';
import { injectIsWide } from '../../../shared/layout/viewport';
import { ReadState } from '../../../shared/states/read-state';
import { DealRoom } from '../deal-room';
import { MessageDraft } from './message-draft';
import { ThreadLine } from './thread-line';
import { OPENING_LINES, threadTexts } from './thread-texts';

@Component({
  selector: 'kv-thread',
  imports: [ReadState, TextPipe, ThreadLine],
  templateUrl: './thread.html',
  styleUrl: './thread.scss',
})
export class Thread {
  readonly deal = input.required<Deal>();

  private readonly api = inject(Api);
  private readonly session = inject(Session);
  private readonly isActive = inject(AppLifecycle).isActive;
  private readonly language = injectLanguage();
  private readonly end = viewChild.required<ElementRef<HTMLElement>>('end');
  private readonly section = viewChild.required<ElementRef<HTMLElement>>('section');
  private readonly drawn = viewChildren<ThreadLine, ElementRef<HTMLElement>>(ThreadLine, { read: ElementRef });
  private readonly injector = inject(Injector);
  private readonly isWide = injectIsWide();
  private readonly isEndInView = signal(false);

  protected readonly thread = inject(DealRoom).thread;
  protected readonly draft = inject(MessageDraft);
  protected readonly t = injectTexts(threadTexts);
  protected readonly openingLines = OPENING_LINES;
  protected readonly lines = computed(() => {
    const dayOf = (instant?: string): string | undefined => instant && formatDate(instant, this.language(), 'dayYear');
    return this.thread
      .items()
      .toReversed()
      .map((line, index, all) => {
        const day = dayOf(line.createdAt);
        return { line, newDay: day === dayOf(all[index - 1]?.createdAt) ? undefined : day };
      });
  });

  private readonly lastWords = computed(() => this.thread.items().find(({ kind }) => kind !== 'event'));
  private readonly newestId = computed(() => this.thread.items()[0]?.id);
  /** With nobody's words to miss, opening the room is reading it. */
  private readonly isSeen = computed(() => this.isActive() && (this.isEndInView() || !this.lastWords()));

  protected readonly invites = computed(() => {
    const { party, actions } = this.deal();
    const isWhole = this.thread.value() !== undefined && !this.thread.hasEarlier();
    return party === 'seeker' && actions.includes('message') && isWhole && !this.lastWords();
  });

  constructor() {
    effect((onCleanup) => {
      const observer = new IntersectionObserver((entries) => this.isEndInView.set(!!entries.at(-1)?.isIntersecting));
      observer.observe(this.end().nativeElement);
      onCleanup(() => observer.disconnect());
    });
    effect(() => this.markSeenAsRead());
    this.followNewWords();
  }

  showEnd(): void {
    this.end().nativeElement.scrollIntoView({ block: 'nearest' });
  }

  showFirstUnread(): void {
    const messages = this.lines().flatMap(({ line }, index) => (line.kind === 'message' ? [index] : []));
    const [index] = messages.slice(-Math.max(this.deal().unreadCount, 1));
    if (index === undefined) this.showEnd();
    else this.drawn()[index]?.nativeElement.scrollIntoView({ block: 'center' });
  }

  /** The line that was first stays where it is, with the earlier ones above it. */
  protected async showEarlier(): Promise<void> {
    const [first, section] = [this.drawn()[0]?.nativeElement, this.section().nativeElement];
    const scroller = this.isWide() ? section : await section.closest('ion-content')?.getScrollElement();
    await this.thread.loadEarlier();
    if (!first) return;
    const { top } = first.getBoundingClientRect();
    const keepPlace = (): void => scroller?.scrollBy(0, first.getBoundingClientRect().top - top);
    afterNextRender(keepPlace, { injector: this.injector });
  }

  /** If this fails, the messages only stay unread. */
  private markSeenAsRead(): void {
    const messageId = this.newestId();
    if (!messageId || !this.isSeen() || this.thread.savedAt()) return;
    untracked(() =>
      this.api
        .call(dealsApi.markRead, { params: { id: this.deal().id }, body: { messageId } })
        .pipe(catchError(() => EMPTY))
        .subscribe(),
    );
  }

  /** Scrolls to what the viewer sent, and to what arrives while they are at the end. The room itself opens at its top. */
  private followNewWords(): void {
    let seen: { id?: string } | undefined;
    afterRenderEffect(() => {
      if (!this.thread.value() || this.thread.savedAt()) return;
      const words = this.lastWords();
      const isNew = seen && words && words.id !== seen.id;
      seen = { id: words?.id };
      if (isNew && untracked(() => this.isEndInView() || words.authorId === this.session.userId())) this.showEnd();
    });
  }
}
