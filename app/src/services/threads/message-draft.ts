import { effect, inject, signal, untracked, type Signal } from '@angular/core';
import type { ThreadLines } from '../../shared/thread/open-thread';
import { Drafts } from '../offline/drafts';
import { Session } from '../session/session';
import { randomId } from '../../utils/random-id';

interface Draft {
  text: string;
  /** Kept with the text, so that a private note never comes back as a message. */
  isNote: boolean;
  /** Lasts as long as these words do, so that sending them again, even after a restart, adds no second message. */
  idempotencyKey: string;
  /** Words whose sending got no reply, and the line that was newest then: null if the thread had not come. */
  unconfirmed?: { text: string; afterId?: string | null };
}

/** What is typed and not yet sent. It survives leaving the room. */
export class MessageDraft {
  private readonly drafts = inject(Drafts);
  private readonly session = inject(Session);
  private readonly draft = signal<Draft>({ text: '', isNote: false, idempotencyKey: '' });

  readonly value = this.draft.asReadonly();

  constructor(
    private readonly key: Signal<string>,
    private readonly lines: ThreadLines,
  ) {
    effect(() => {
      if (this.key()) untracked(() => void this.restore());
    });
    effect(() => {
      if (this.hasArrived()) untracked(() => this.confirm());
    });
  }

  change(part: Partial<Draft>): void {
    const [before, after] = [this.draft(), { ...this.draft(), ...part }];
    const isSame = after.text.trim() === before.text.trim() && after.isNote === before.isNote;
    this.draft.set({ ...after, idempotencyKey: isSame ? before.idempotencyKey : randomId() });
    if (after.text) this.drafts.save(this.key(), this.draft());
    else this.drafts.remove(this.key());
  }

  /** Gives the words to send. They leave the box on `confirm`, or once the thread shows them. */
  dispatch(): string {
    const text = this.draft().text.trim();
    const isUnread = !this.lines.value() && (this.lines.loading() || !!this.lines.failure());
    this.change({ unconfirmed: { text, afterId: isUnread ? null : this.lines.items()[0]?.id } });
    return text;
  }

  /** Whatever was typed while they were on their way stays. */
  confirm(): void {
    const { text, unconfirmed } = this.draft();
    if (unconfirmed) this.change({ text: text.replace(unconfirmed.text, '').trimStart(), unconfirmed: undefined });
  }

  private hasArrived(): boolean {
    const [{ unconfirmed }, lines] = [this.draft(), this.lines.items()];
    // With no line to count from, the same words sent last week would pass for these.
    if (!unconfirmed || unconfirmed.afterId === null) return false;
    const older = lines.findIndex(({ id }) => id === unconfirmed.afterId);
    return (older < 0 ? lines : lines.slice(0, older)).some(
      ({ authorId, kind, text }) => authorId === this.session.userId() && kind !== 'event' && text === unconfirmed.text,
    );
  }

  private async restore(): Promise<void> {
    const kept = await this.drafts.load<Draft>(this.key());
    if (kept && !this.draft().text) this.draft.set(kept);
  }
}
