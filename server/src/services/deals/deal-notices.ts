import { PARTIES, type Party } from '#shared/deals/deal-workflow';
import type { Language } from '#shared/language/language';
import type { NotificationKind } from '#shared/notifications/notification-kinds';
import { mayHearOfDeal, recipientsIn } from '../access/deal-access.ts';
import { userRole } from '../accounts/curators.ts';
import { notify, type Notice } from '../notifications/notify.ts';
import type { Turn } from './turn.ts';

type Details = Omit<Notice, 'kind' | 'to' | 'by'>;

/** Notifies the parties, each in their language. */
export async function tell(
  { work, deal, by }: Turn,
  kind: NotificationKind,
  details: Details | ((language: Language) => Details) = {},
  parties: readonly Party[] = PARTIES,
): Promise<void> {
  const ids = parties.flatMap((party) => recipientsIn(deal, party)).filter((id) => id !== by?.id);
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
