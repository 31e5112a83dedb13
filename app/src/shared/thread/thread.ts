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
  output,
  signal,
  untracked,
  viewChild,
  viewChildren,
} from '@angular/core';
import { injectLanguage, injectTexts } from '../language/current-language';
import { formatDate } from '../language/dates';
import { TextPipe } from '../language/pipes';
import { ReadState } from '../states/read-state';
import type { OpenThread, ThreadSetting } from './open-thread';
import { ThreadLine } from './thread-line';
import { OPENING_LINES, threadTexts } from './thread-texts';

/** The lines of a deal or a conversation. It scrolls by itself, so give it a height. */
@Component({
  selector: 'kv-thread',
  imports: [ReadState, TextPipe, ThreadLine],
  templateUrl: './thread.html',
  styleUrl: './thread.scss',
})
export class Thread {
  readonly thread = input.required<OpenThread>();
  readonly setting = input.required<ThreadSetting>();
  /** Undefined until the server has said. The thread opens at the first unread message. */
  readonly unreadCount = input.required<number | undefined>();
  /** Offers some first words while nobody has written. */
  readonly invites = input(false);
  readonly documentOpened = output<string>();

  private readonly language = injectLanguage();
  private readonly end = viewChild.required<ElementRef<HTMLElement>>('end');
  private readonly section = viewChild.required<ElementRef<HTMLElement>>('section');
  private readonly drawn = viewChildren<ThreadLine, ElementRef<HTMLElement>>(ThreadLine, { read: ElementRef });
  private readonly injector = inject(Injector);
  private readonly isEndInView = signal(false);
  private readonly isPlaced = signal(false);
  private readonly read = computed(() => this.thread().lines);

  protected readonly t = injectTexts(threadTexts);
  protected readonly openingLines = OPENING_LINES;
  protected readonly lines = computed(() => {
    const dayOf = (instant?: string): string | undefined => instant && formatDate(instant, this.language(), 'dayYear');
    return this.read()
      .items()
      .toReversed()
      .map((line, index, all) => {
        const day = dayOf(line.createdAt);
        return { line, newDay: day === dayOf(all[index - 1]?.createdAt) ? undefined : day };
      });
  });

  private readonly lastWords = computed(() =>
    this.read()
      .items()
      .find(({ kind }) => kind !== 'event'),
  );
  private readonly newestId = computed(() => this.read().items()[0]?.id);
  private readonly isFresh = computed(() => !!this.read().value() && !this.read().savedAt());

  protected readonly isBlank = computed(
    () => this.invites() && this.read().value() !== undefined && !this.read().hasEarlier() && !this.lastWords(),
  );

  constructor() {
    // It watches only once the thread is at its first unread message, or the end would count as read.
    effect((onCleanup) => {
      if (!this.isPlaced()) return;
      const observer = new IntersectionObserver((entries) => this.isEndInView.set(!!entries.at(-1)?.isIntersecting));
      observer.observe(this.end().nativeElement);
      onCleanup(() => observer.disconnect());
    });
    effect(() => {
      const messageId = this.newestId();
      const isSeen = this.thread().isWatched() && this.isEndInView() && this.isFresh();
      if (messageId && isSeen) untracked(() => this.thread().markRead(messageId));
    });
    this.followWords();
  }

  /** The line that was first stays where it is, with the earlier ones above it. */
  protected async showEarlier(): Promise<void> {
    const [first, section] = [this.drawn()[0]?.nativeElement, this.section().nativeElement];
    await this.read().loadEarlier();
    if (!first) return;
    const { top } = first.getBoundingClientRect();
    const keepPlace = (): void => section.scrollBy(0, first.getBoundingClientRect().top - top);
    afterNextRender(keepPlace, { injector: this.injector });
  }

  private showFirstUnread(count: number): void {
    const messages = this.lines().flatMap(({ line }, index) => (line.kind === 'message' ? [index] : []));
    const [index] = count > 0 ? messages.slice(-count) : [];
    if (index !== undefined) this.drawn()[index]?.nativeElement.scrollIntoView({ block: 'nearest' });
  }

  /** Opens at the first unread message. Then scrolls to what the viewer sent, and to what arrives while they are at the end. */
  private followWords(): void {
    let seen: { id?: string } | undefined;
    afterRenderEffect(() => {
      const [unreadCount, words] = [this.unreadCount(), this.lastWords()];
      if (!this.isFresh() || unreadCount === undefined) return;
      untracked(() => {
        const follows = words?.id !== seen?.id && (this.isEndInView() || words?.authorId === this.thread().userId());
        if (!seen) this.showFirstUnread(unreadCount);
        else if (follows) this.section().nativeElement.scrollTo(0, 0);
        this.isPlaced.set(true);
      });
      seen = { id: words?.id };
    });
  }
}
