import { PARTIES, type Party } from '#shared/deals/deal-workflow';
import type { Language } from '#shared/language/language';
import type { NotificationKind } from '#shared/notifications/notification-kinds';
import type { DealRow } from '../../../shared/database/tables/deals.ts';
import type { Work } from '../../../shared/work.ts';
import { mayHearOfDeal, recipientsIn } from '../../access/deal-access.ts';
import { userRole } from '../../accounts/curators.ts';
import { announce, type Audience } from '../../live/announce.ts';
import { notify, type Notice } from '../../notifications/notify.ts';
import type { Turn } from './turn.ts';

type Details = Omit<Notice, 'kind' | 'to' | 'by'>;

/** Notifies the parties, each in their language. */
export async function tell(
  { work, deal, by }: Turn,
  kind: NotificationKind,
  details: Details | ((language: Language) => Details) = {},
  parties: readonly Party[] = PARTIES,
): Promise<void> {
  // What the sides of a lease say after completion is no longer the curator's work.
  const concerned =
    deal.stage === 'completed' && by?.party !== 'curator' ? parties.filter((party) => party !== 'curator') : parties;
  const ids = concerned.flatMap((party) => recipientsIn(deal, party)).filter((id) => id !== by?.id);
  if (ids.length === 0) return;
  const readers = await work.tx
    .selectFrom('users')
    .innerJoin('deals', (join) => join.on('deals.id', '=', deal.id))
    .select(['users.id', 'language'])
    .where('users.id', 'in', ids)
    .where(mayHearOfDeal(userRole(work.settings)))
    .execute();
  const { title, dealKind } = deal.listing;
  const about = { kind, by: by?.id ?? null, dealId: deal.id, listingId: deal.listingId, title, dealKind };
  const notices = readers.map(({ id, language }) => ({
    ...about,
    ...(typeof details === 'function' ? details(language) : details),
    to: [id],
  }));
  await notify(work, ...notices);
}

/** Tells open screens that a deal changed. Curators who seek the same premises are left out, as rivals. */
export async function announceDeal({ tx, settings }: Work, deal: DealRow, audience: Audience): Promise<void> {
  const { id: dealId, listingId, seekerId } = deal;
  const rivals = await tx
    .selectFrom('deals')
    .innerJoin('users', 'users.id', 'seekerId')
    .select('users.id')
    .where((row) => row.and({ listingId, isOpen: true }))
    .where('seekerId', '<>', seekerId)
    .where(userRole(settings), '=', 'curator')
    .execute();
  await announce(tx, { ...audience, exceptIds: rivals.map(({ id }) => id) }, { topic: 'deal', dealId, listingId });
}
