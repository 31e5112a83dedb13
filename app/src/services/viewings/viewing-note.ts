import { effect, inject, signal, untracked } from '@angular/core';
import { firstValueFrom } from 'rxjs';
import { SHORTLIST_LIMITS } from '#shared/shortlists/shortlist-limits';
import { shortlistsApi } from '#shared/shortlists/shortlists-api';
import { SECOND } from '#shared/time/durations';
import { findingsAsNote, type Findings } from '#shared/viewings/viewing-checklist';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { Toasts } from '../../shared/layout/toasts';
import { randomId } from '../../utils/random-id';
import { Api } from '../api/api';
import { asFailure } from '../api/api-failure';
import { Connectivity } from '../device/connectivity';
import { Drafts } from '../offline/drafts';
import { injectPhotoList, type DraftPhoto } from '../photos/photo-list';
import { Session } from '../session/session';
import { VIEWING_NOTES } from './viewing-notes-group';

const RETRY_AFTER = 20 * SECOND;

const texts = {
  newList: { en: 'Viewings', ru: 'Просмотры' },
  added: {
    en: (list: string) => `Your notes are in the shortlist “${list}”`,
    ru: (list: string) => `Заметки добавлены в подборку «${list}»`,
  },
};

export interface NoteDraft extends Findings {
  userId: string;
  listingId: string;
  title: string;
  /** Left out, it is a list that holds the listing, or else one that is made for viewings. */
  shortlistId?: string;
  /** Set once the user has asked for it to be sent. It is the idempotency key, so a restart adds no second note. */
  sendingKey?: string;
  photos: DraftPhoto[];
}

/** What was noted at one viewing. It is kept on the device, and sent as soon as it can be, whichever screen is open. */
export class ViewingNote {
  private readonly api = inject(Api);
  private readonly drafts = inject(Drafts);
  private readonly session = inject(Session);
  private readonly toasts = inject(Toasts);
  private readonly online = inject(Connectivity).online;
  private readonly language = injectLanguage();
  private readonly t = injectTexts(texts);
  private readonly attempts = signal(0);

  /** It cannot be taken back meanwhile, since the reply clears it. */
  readonly isSending = signal(false);
  readonly draft;
  readonly photos = injectPhotoList(SHORTLIST_LIMITS.photosOfNote);
  /** The shortlist that took it. */
  readonly sentTo = signal<string | undefined>(undefined);

  constructor(kept: NoteDraft) {
    this.draft = signal(kept);
    void this.photos.restore(kept.photos);
    effect(() => this.keep());
    effect(() => {
      this.attempts();
      const isUsers = this.session.userId() === kept.userId;
      if (this.online() && isUsers && this.draft().sendingKey) {
        this.photos.pending();
        untracked(() => void this.deliver());
      }
    });
  }

  hasContent(): boolean {
    const { text, marks } = this.draft();
    return (
      text.trim() !== '' || Object.values(marks).some((mark) => typeof mark === 'boolean') || this.photos.count() > 0
    );
  }

  change(part: Partial<NoteDraft>): void {
    this.draft.update((draft) => ({ ...draft, ...part }));
  }

  send(): void {
    this.change({ sendingKey: this.draft().sendingKey ?? randomId() });
  }

  clear(): void {
    for (const { key } of this.photos.photos()) this.photos.remove(key);
    this.change({ marks: {}, text: '', sendingKey: undefined });
  }

  private keep(): void {
    const draft = { ...this.draft(), photos: this.photos.snapshot() };
    const key = { group: VIEWING_NOTES, id: `${draft.userId} ${draft.listingId}` };
    if (this.hasContent()) this.drafts.save(key, draft);
    else this.drafts.remove(key);
    untracked(() => this.photos.releaseFinished());
  }

  private async deliver(): Promise<void> {
    if (this.isSending()) return;
    this.isSending.set(true);
    try {
      for (const { key, state } of this.photos.photos()) if (state === 'failed') this.photos.retry(key);
      if (!this.photos.pending()) await this.addToShortlist();
    } catch (error) {
      const failure = asFailure(error);
      // A refusal would only come again, so the note goes back to its writer.
      if (failure.isRefusal && ![401, 429].includes(failure.status)) {
        this.change({ sendingKey: undefined, shortlistId: undefined });
        this.toasts.show(failure.message);
      }
    } finally {
      this.isSending.set(false);
      if (this.draft().sendingKey) setTimeout(() => this.attempts.update((count) => count + 1), RETRY_AFTER);
    }
  }

  private async addToShortlist(): Promise<void> {
    const { id, name } = await this.findShortlist();
    const draft = this.draft();
    this.change({ shortlistId: id });
    const body = {
      text: findingsAsNote(draft, this.language()),
      photoIds: this.photos.ids(),
      status: 'viewed' as const,
    };
    const request = { params: { id, listingId: draft.listingId }, body };
    await firstValueFrom(this.api.call(shortlistsApi.addNote, request, draft.sendingKey));
    this.clear();
    this.sentTo.set(id);
    this.toasts.show(this.t().added(name));
  }

  private async findShortlist(): Promise<{ id: string; name: string }> {
    const [{ listingId, shortlistId }, name] = [this.draft(), this.t().newList];
    const { items } = await firstValueFrom(this.api.call(shortlistsApi.list, { query: { listingId } }));
    const own =
      items.find(({ id }) => id === shortlistId) ??
      items.find(({ held }) => held) ??
      items.find((list) => list.name === name);
    return own ?? firstValueFrom(this.api.call(shortlistsApi.create, { body: { name } }));
  }
}
