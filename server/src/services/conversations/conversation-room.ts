import { Premises } from '#shared/conversations/conversation';
import type { DealEvent, DealMessage } from '#shared/deals/deal-message';
import { Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { ConversationRow, ConversationUpdate } from '../../shared/database/tables/conversations.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { mayHearAsSide } from '../access/deal-access.ts';
import { isOnOwningSide, ownershipOf, recipientsOf, watchersOf } from '../access/ownership.ts';
import { lockListing } from '../listings/listing-rows.ts';
import { announce } from '../live/announce.ts';
import { notify } from '../notifications/notify.ts';
import type { Participant, Room, ThreadKey } from '../threads/thread.ts';
import { closureOf, findSeat, seatAt } from './conversation-rows.ts';

/** One change to a conversation, under its listing's lock. Every change ends with `finish`. */
export class ConversationRoom<By extends Participant | null = Participant | null> implements Room<By> {
  readonly work: Work;
  readonly by: By;
  readonly key: ThreadKey;
  readonly listingId: string;
  readonly listing: Premises;
  /** The listing as it is now, which the seeker may not see. */
  readonly live: ListingRow;
  conversation: ConversationRow;

  constructor(work: Work, conversation: ConversationRow, live: ListingRow, by: By) {
    this.work = work;
    this.by = by;
    this.key = { conversationId: conversation.id };
    this.listingId = live.id;
    this.listing = premisesOf(conversation, live);
    this.live = live;
    this.conversation = conversation;
  }

  async update(update: ConversationUpdate): Promise<void> {
    this.conversation = await this.work.tx
      .updateTable('conversations')
      .set(update)
      .where('id', '=', this.conversation.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async requireOpen(): Promise<void> {
    const closure = await closureOf(this.work.tx, this.live, this.conversation.seekerId);
    if (closure) throw new Refusal(closure === 'blocked' ? 'conversation_blocked' : 'conversation_closed');
  }

  write(text: string, event?: DealEvent): Promise<DealMessage> {
    return this.work.tx
      .insertInto('dealMessages')
      .values({
        ...this.key,
        kind: event ? 'event' : 'message',
        authorId: this.by?.id,
        authorParty: this.by?.party,
        text,
        event: event && JSON.stringify(event),
        messageCount: this.conversation.messageCount,
        createdAt: this.work.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  readonly record: Room['record'] = (event) => this.write('', event);

  readonly tell: Room['tell'] = async (kind, details) => {
    const ids = [this.conversation.seekerId, ...recipientsOf(this.conversation)];
    const readers = await this.work.tx
      .selectFrom('users')
      .innerJoin('conversations', (join) => join.on('conversations.id', '=', this.conversation.id))
      .select(['users.id', 'language'])
      .where('users.id', 'in', ids)
      .where(mayHearAsSide('conversations'))
      .execute();
    const { title, dealKind } = this.listing;
    const about = { kind, by: this.by?.id ?? null, ...this.key, listingId: this.listingId, title, dealKind };
    await notify(this.work, ...readers.map(({ id, language }) => ({ ...about, ...details(language), to: [id] })));
  };

  async finish(): Promise<void> {
    await this.update({ listing: JSON.stringify(this.listing), updatedAt: this.work.now });
    await announceConversation(this.work, this.conversation);
  }
}

export function premisesOf(conversation: ConversationRow, live: ListingRow): Premises {
  return live.status === 'published' ? Premises.parse(live) : conversation.listing;
}

/** Tells the sides' open screens. Curators hear nothing. */
export function announceConversation({ tx }: Work, conversation: ConversationRow): Promise<void> {
  const owners = watchersOf(conversation, 'admin');
  const audience = { ...owners, userIds: [conversation.seekerId, ...owners.userIds] };
  return announce(tx, audience, { topic: 'conversation', conversationId: conversation.id });
}

/** For one of its sides. It is read again under the lock, since a deal may have taken it in meanwhile. */
export async function enterConversation(work: Work, actor: Actor, id: string): Promise<ConversationRoom<Participant>> {
  const live = await lockListing(work, (await findSeat(work.tx, actor, id)).conversation.listingId);
  const { conversation, me } = await findSeat(work.tx, actor, id);
  if (me.party === 'curator') throw new Refusal('forbidden');
  return new ConversationRoom(work, conversation, live, me);
}

/** For what the service does itself. */
export async function serviceRoom(work: Work, id: string): Promise<ConversationRoom<null> | undefined> {
  const read = work.tx.selectFrom('conversations').selectAll().where('id', '=', id);
  const seen = await read.executeTakeFirst();
  const live = seen && (await lockListing(work, seen.listingId));
  const conversation = await read.executeTakeFirst();
  return live && conversation && new ConversationRoom(work, conversation, live, null);
}

/** The seeker's one conversation about a published listing. A new one starts in their open deal, if they have one. */
export async function openConversation(
  work: Work,
  seeker: Actor,
  listingId: string,
): Promise<ConversationRoom<Participant>> {
  const { tx, now } = work;
  const live = await lockListing(work, listingId);
  if (live.status !== 'published') throw new Refusal('not_found');
  if (isOnOwningSide(live, seeker)) throw new Refusal('own_question');
  const pair = { listingId, seekerId: seeker.id };
  const dealId = tx
    .selectFrom('deals')
    .select('id')
    .where((row) => row.and({ ...pair, isOpen: true }));
  const listing = JSON.stringify(Premises.parse(live));
  const conversation = await tx
    .insertInto('conversations')
    .values({ ...pair, ...ownershipOf(live), dealId, listing, createdAt: now, updatedAt: now })
    .onConflict((conflict) => conflict.columns(['listingId', 'seekerId']).doUpdateSet({ listing }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return new ConversationRoom(work, conversation, live, seatAt(conversation, seeker).me);
}
