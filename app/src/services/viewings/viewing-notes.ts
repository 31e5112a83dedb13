import { computed, inject, Injectable, Injector, runInInjectionContext, signal } from '@angular/core';
import { Drafts } from '../offline/drafts';
import { Session } from '../session/session';
import { ViewingNote, type NoteDraft } from './viewing-note';
import { VIEWING_NOTES } from './viewing-notes-group';

/** Every checklist on this device. They outlive their screens, so that one filled in a basement is sent from the street. */
@Injectable({ providedIn: 'root' })
export class ViewingNotes {
  private readonly injector = inject(Injector);
  private readonly session = inject(Session);
  private readonly all = signal<ViewingNote[]>([]);
  private readonly mine = computed(() => this.all().filter((note) => note.draft().userId === this.session.userId()));
  private readonly restored = inject(Drafts)
    .loadGroup<NoteDraft>(VIEWING_NOTES)
    .then((kept) => kept.forEach((draft) => this.add(draft)));

  readonly unsent = computed(() => this.mine().filter((note) => note.hasContent()));

  /** The listing's note, or a new one. It asks about the business that the last one did. */
  async open(blank: Pick<NoteDraft, 'listingId' | 'title' | 'business'>): Promise<ViewingNote> {
    await this.restored;
    const [mine, userId] = [this.mine(), this.session.userId() ?? ''];
    const business = mine.at(-1)?.draft().business ?? blank.business;
    const begun = mine.find((note) => note.draft().listingId === blank.listingId);
    return begun ?? this.add({ ...blank, business, userId, marks: {}, text: '', photos: [] });
  }

  private add(draft: NoteDraft): ViewingNote {
    const note = runInInjectionContext(this.injector, () => new ViewingNote(draft));
    this.all.update((notes) => [...notes, note]);
    return note;
  }
}
