import { effect, inject, Injectable, signal, untracked } from '@angular/core';
import { Drafts } from '../../../services/offline/drafts';
import { randomId } from '../../../utils/random-id';
import { DealRoom } from '../deal-room';

interface Draft {
  text: string;
  /** Kept with the text, so that a private note never comes back as a message. */
  isNote: boolean;
  /** Lasts as long as these words do, so that sending them again, even after a restart, adds no second message. */
  idempotencyKey: string;
}

/** What is typed and not yet sent. It survives leaving the room. */
@Injectable()
export class MessageDraft {
  private readonly drafts = inject(Drafts);
  private readonly room = inject(DealRoom);
  private readonly draft = signal<Draft>({ text: '', isNote: false, idempotencyKey: '' });

  readonly value = this.draft.asReadonly();

  constructor() {
    effect(() => {
      if (this.room.id()) untracked(() => void this.restore());
    });
  }

  change(part: Partial<Draft>): void {
    this.draft.update((draft) => ({ ...draft, ...part, idempotencyKey: randomId() }));
    if (this.draft().text) this.drafts.save(this.key(), this.draft());
    else this.drafts.remove(this.key());
  }

  private key(): string {
    return `deal message ${this.room.id()}`;
  }

  private async restore(): Promise<void> {
    const kept = await this.drafts.load<Draft>(this.key());
    if (kept && !this.draft().text) this.draft.set(kept);
  }
}
