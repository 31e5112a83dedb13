import { PARTIES, type Party } from '#shared/deals/deal-workflow';
import type { Language } from '#shared/language/language';
import type { NotificationKind } from '#shared/notifications/notification-kinds';
import { userRole } from '../accounts/curators.ts';
import { notify, type Notice } from '../notifications/notify.ts';
import type { Turn } from './turn.ts';

type Details = Omit<Notice, 'kind' | 'to' | 'by'>;

/** Notifies the parties, each in their language. Somebody who is no longer a curator hears no more of the deal. */
export async function tell(
  { work, deal, by }: Turn,
  kind: NotificationKind,
  details: Details | ((language: Language) => Details) = {},
  parties: readonly Party[] = PARTIES,
): Promise<void> {
  const ids = parties.flatMap((party) => deal[`${party}Id`] ?? []).filter((id) => id !== by?.id);
  if (ids.length === 0) return;
  const readers = await work.tx
    .selectFrom('users')
    .select(['id', 'language', userRole(work.settings).as('role')])
    .where('id', 'in', ids)
    .execute();
  const about = { kind, by: by?.id ?? null, dealId: deal.id, listingId: deal.listingId, title: deal.listing.title };
  const notices = readers
    .filter((reader) => reader.id !== deal.curatorId || reader.role === 'curator')
    .map(({ id, language }) => ({
      ...about,
      ...(typeof details === 'function' ? details(language) : details),
      to: [id],
    }));
  await notify(work, ...notices);
}
