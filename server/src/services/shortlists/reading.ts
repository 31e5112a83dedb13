import { sql } from 'kysely';
import { found } from '#shared/http/refusal';
import { roundHalfUp } from '#shared/language/numbers';
import type { Shortlist, ShortlistedListing, ShortlistItem, ShortlistSummary } from '#shared/shortlists/shortlist';
import type { ItemKey } from '#shared/shortlists/shortlists-api';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import { mayDeleteNote, requireInShortlist, shortlistsOf, type ShortlistTeam } from '../access/shortlist-access.ts';
import { lastApprovedTitle } from '../listings/revisions.ts';

type FiledItem = Omit<ShortlistItem, 'note' | 'notes' | 'vote' | 'votes'>;

/** The items of a list, or one of them, as the market has them now. */
export async function filedItems(db: Database, shortlistId: string, listingId?: string): Promise<FiledItem[]> {
  const filed = db.selectFrom('shortlistItems').where((row) => row.and({ shortlistId, listingId }));
  const items = await filed
    .select(['listingId', 'status', 'addedAt', 'addedPrice', 'addedDealKind'])
    .select(lastApprovedTitle('shortlistItems.listingId').as('title'))
    .orderBy('seq')
    .execute();
  const published = await db
    .selectFrom('listings')
    .selectAll()
    .where('id', 'in', filed.select('listingId'))
    .where('status', '=', 'published')
    .$castTo<ShortlistedListing>()
    .execute();
  return items.map(({ addedDealKind, ...item }) => {
    const listing = published.find(({ id }) => id === item.listingId) ?? null;
    const priceChange = listing?.dealKind === addedDealKind ? roundHalfUp(listing.price - item.addedPrice, 2) : null;
    return { ...item, title: item.title ?? '', listing, priceChange };
  });
}

async function readItems(
  db: Database,
  actor: Actor,
  team: ShortlistTeam,
  where: { shortlistId: string; listingId?: string },
): Promise<ShortlistItem[]> {
  const allNotes = await db
    .selectFrom('shortlistNotes')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('shortlistNotes')
    .select('name')
    .where((row) => row.and(where))
    .orderBy('seq')
    .execute();
  const allVotes = await db
    .selectFrom('shortlistVotes')
    .innerJoin('users', 'users.id', 'userId')
    .select(['listingId', 'userId', 'name', 'vote'])
    .where((row) => row.and(where))
    .orderBy('name')
    .execute();
  return (await filedItems(db, where.shortlistId, where.listingId)).map((item) => {
    const notes = allNotes.filter(({ listingId }) => listingId === item.listingId);
    const votes = allVotes.filter(({ listingId }) => listingId === item.listingId);
    return {
      ...item,
      note: notes.find(({ userId, isMain }) => isMain && userId === actor.id)?.text ?? '',
      notes: notes.map((note) => ({ ...note, canDelete: mayDeleteNote(note, actor, team) })),
      vote: votes.find(({ userId }) => userId === actor.id)?.vote ?? null,
      votes,
    };
  });
}

export async function readItem(db: Database, actor: Actor, team: ShortlistTeam, key: ItemKey): Promise<ShortlistItem> {
  return found((await readItems(db, actor, team, { shortlistId: key.id, listingId: key.listingId }))[0]);
}

export async function readShortlist(db: Database, actor: Actor, id: string): Promise<Shortlist> {
  const team = await requireInShortlist(db, actor, id);
  const invited = db.selectFrom('shortlistInvitations').selectAll().where('shortlistId', '=', id).orderBy('identifier');
  return {
    ...found(await db.selectFrom('shortlists').selectAll().where('id', '=', id).executeTakeFirst()),
    ...team,
    items: await readItems(db, actor, team, { shortlistId: id }),
    invitations: team.isAuthor ? await invited.execute() : [],
    link: (await db.selectFrom('shortlistLinks').selectAll().where('shortlistId', '=', id).executeTakeFirst()) ?? null,
  };
}

export function listShortlists(db: Database, actor: Actor, listingId?: string): Promise<ShortlistSummary[]> {
  const inList = sql`shortlist_id = shortlists.id`;
  const ofListing = sql`${inList} and listing_id = ${listingId ?? null}::uuid`;
  return db
    .selectFrom('shortlists')
    .select([
      'id',
      'name',
      sql<number>`(select count(*) from shortlist_items where ${inList})`.as('itemCount'),
      sql<number>`(select count(*) from shortlist_members where ${inList})`.as('memberCount'),
      sql<string | null>`(
        select photos[1] from shortlist_items join listings on listings.id = listing_id
        where ${inList} and listings.status = 'published' order by shortlist_items.seq limit 1)`.as('coverPhotoId'),
      sql<ShortlistSummary['held']>`(
        select jsonb_build_object('opinionCount',
          (select count(*) from shortlist_notes where ${ofListing}) +
          (select count(*) from shortlist_votes where ${ofListing}))
        from shortlist_items where ${ofListing})`.as('held'),
    ])
    .where('id', 'in', shortlistsOf(actor.id))
    .orderBy(sql`greatest(created_at, (select max(added_at) from shortlist_items where ${inList}))`, 'desc')
    .orderBy('name')
    .execute();
}
