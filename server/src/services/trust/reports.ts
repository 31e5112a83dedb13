import { Refusal } from '#shared/http/refusal';
import type { NewReport, Report } from '#shared/trust/report';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { isOnOwningSide } from '../access/ownership.ts';
import { findVisibleListing } from '../listings/listing-rows.ts';
import { announce } from '../live/announce.ts';

const MAX_OPEN_REPORTS = 50;

interface Complaint extends NewReport {
  subjectUserId: string;
  listingId?: string;
  dealId?: string;
  conversationId?: string;
}

/** Puts a complaint before the curators. The caller checks that the actor may see its listing or deal. */
export async function fileReport({ tx, now }: Work, actor: Actor, complaint: Complaint): Promise<Report> {
  const { subjectUserId, listingId, dealId, conversationId, reason, text = '' } = complaint;
  const { waiting } = await tx
    .selectFrom('reports')
    .select(({ fn }) => fn.countAll<number>().as('waiting'))
    .where((row) => row.and({ reporterId: actor.id, status: 'open' }))
    .executeTakeFirstOrThrow();
  if (waiting >= MAX_OPEN_REPORTS) throw new Refusal('too_many_reports');

  const report = await tx
    .insertInto('reports')
    .values({ reporterId: actor.id, subjectUserId, listingId, dealId, conversationId, reason, text, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!report) throw new Refusal('already_reported');
  await announce(tx, { userIds: [], curators: true }, { topic: 'listing', listingId });
  return report;
}

export async function reportListing(work: Work, actor: Actor, id: string, report: NewReport): Promise<Report> {
  const listing = await findVisibleListing(work.tx, actor, id);
  if (listing.status !== 'published') throw new Refusal('wrong_state');
  if (isOnOwningSide(listing, actor)) throw new Refusal('own_report');
  return fileReport(work, actor, { ...report, subjectUserId: listing.ownerId, listingId: id });
}
