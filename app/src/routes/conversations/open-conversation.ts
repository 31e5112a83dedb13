import { computed, inject, Injectable, linkedSignal, signal } from '@angular/core';
import { tap, type Observable } from 'rxjs';
import { Premises, type Conversation } from '#shared/conversations/conversation';
import { conversationsApi, type Question } from '#shared/conversations/conversations-api';
import { isOpen } from '#shared/deals/deal-workflow';
import { listingsApi } from '#shared/listings/listings-api';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { rereadOnConversationChange } from '../../services/deal-changes';
import { injectRoomWrites } from '../../services/threads/room-writes';
import { injectThread } from '../../services/threads/thread';
import { injectBooking } from '../../services/viewings/booking';
import type { OpenThread } from '../../shared/thread/open-thread';

/** The conversation on screen, kept fresh. Opened from a listing, it may not exist until the first question is sent. */
@Injectable()
export class OpenConversation {
  private readonly api = inject(Api);

  readonly link = signal<{ id?: string; listingId?: string }>({});
  /** What the seeker already has on this listing. */
  readonly earlier = injectRead(() => {
    const { listingId } = this.link();
    return listingId ? this.api.call(conversationsApi.list, { query: { listingId } }) : null;
  });
  private readonly going = computed(() =>
    this.earlier.value()?.items.find(({ party, deal }) => party === 'seeker' && (!deal || isOpen(deal.stage))),
  );
  private readonly knownId = computed(() => this.link().id ?? (this.going()?.deal ? undefined : this.going()?.id));
  readonly id = linkedSignal(() => this.knownId() ?? '');
  readonly params = computed(() => ({ id: this.id() }));

  readonly conversation = injectRead(
    () => (this.id() ? this.api.call(conversationsApi.get, { params: this.params() }) : null),
    { cache: () => (this.id() ? { key: `conversation ${this.id()}`, scope: 'private' } : null) },
  );
  /** Where it goes on, once it has become a deal. */
  readonly dealId = computed(
    () => this.going()?.dealId ?? (this.conversation.savedAt() ? undefined : this.conversation.value()?.dealId),
  );
  readonly party = computed(() => this.conversation.value()?.party ?? (this.link().listingId ? 'seeker' : undefined));
  readonly listingId = computed(() => this.link().listingId ?? this.conversation.value()?.listingId ?? '');
  private readonly isAskable = computed(
    () => this.party() === 'seeker' && (this.conversation.value()?.isListingPublished ?? true),
  );
  /** For the questions that a seeker can ask in one tap. */
  readonly listing = injectRead(() =>
    this.isAskable() ? this.api.call(listingsApi.get, { params: { id: this.listingId() } }) : null,
  );
  readonly premises = computed(
    () => this.conversation.value()?.listing ?? (this.earlier.value() && Premises.safeParse(this.listing.value()).data),
  );
  readonly canWrite = computed(
    () => !!this.premises() && this.party() !== 'curator' && !this.conversation.value()?.closedBecause,
  );

  readonly reload = (): Promise<unknown> => Promise.all([this.conversation.reload(), this.thread.lines.reload()]);
  readonly writes = injectRoomWrites(this.reload);
  readonly thread: OpenThread = injectThread({
    id: this.id,
    endpoints: conversationsApi,
    draftKey: computed(() => {
      const party = this.party();
      return party ? `question ${party === 'seeker' ? this.listingId() : this.id()}` : '';
    }),
    post: (text, { idempotencyKey }) =>
      this.id()
        ? this.api.call(conversationsApi.sendMessage, { params: this.params(), body: { text } }, idempotencyKey)
        : this.ask({ text }, idempotencyKey),
    reload: () => (this.id() ? this.reload() : this.earlier.reload()),
  });
  readonly booking = injectBooking(
    () => {
      const [venue, standingId] = [this.premises(), this.conversation.value()?.viewing?.id];
      return venue && this.isAskable() ? { listingId: this.listingId(), venue, standingId } : undefined;
    },
    ({ conversationId }) => {
      this.id.set(conversationId ?? this.id());
      void this.reload();
    },
  );

  constructor() {
    rereadOnConversationChange(this.reload, this.id);
  }

  ask(body: Question, idempotencyKey?: string): Observable<Conversation> {
    return this.api
      .call(conversationsApi.ask, { params: { id: this.listingId() }, body }, idempotencyKey)
      .pipe(tap(({ id }) => this.id.set(id)));
  }
}
