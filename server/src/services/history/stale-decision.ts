import { stageNames } from '#shared/deals/deal-texts';
import type { DealStage } from '#shared/deals/deal-workflow';
import { Refusal } from '#shared/http/refusal';
import type { Text } from '#shared/language/language';
import type { ListingFacts } from '#shared/listings/listing-facts';
import type { ListingStatus } from '#shared/listings/listing-workflow';
import type { RefusalCode } from '#shared/refusals';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import { sideOf } from '../access/deal-access.ts';
import { worksAt } from '../access/membership.ts';
import { rolesIn, type Owned } from '../access/ownership.ts';

/** A listing, a report or a deal, which alone has a seeker. */
interface Decided extends Owned {
  id: string;
  seekerId?: string;
  offeredBy?: ListingFacts['offeredBy'];
  listing?: Partial<Pick<ListingFacts, 'offeredBy'>>;
}

export interface Change {
  /** A sentence in the passive, without its full stop: Russian verbs would need the doer's gender. */
  what: Text;
  /** Null when the service itself did it. */
  byUserId: string | null;
  isByOwner?: boolean;
}

const LISTING_CHANGES: Record<ListingStatus, Text> = {
  draft: { en: 'The listing was taken back to drafts', ru: 'Объявление отозвано в черновики' },
  in_review: { en: 'A new version was sent for review', ru: 'На проверку отправлена новая версия' },
  returned: { en: 'The listing was already returned', ru: 'Объявление уже возвращено на доработку' },
  published: { en: 'The listing was already published', ru: 'Объявление уже опубликовано' },
  archived: { en: 'The listing was already archived', ru: 'Объявление уже в архиве' },
};

const BY_OWNER = { en: 'by the owner', ru: 'собственник' };
const BY_AGENT = { en: 'by the agent', ru: 'агент' };
const REPRICED = { en: 'A new price was published', ru: 'Опубликована новая цена' };

function dealChange(stage: DealStage): Text {
  if (stage === 'cancelled') return { en: 'The deal was already cancelled', ru: 'Сделка уже отменена' };
  const { en, ru } = stageNames[stage];
  return { en: `The deal was already moved to “${en}”`, ru: `Сделка уже на этапе «${ru}»` };
}

async function lastStatusChange(db: Database, entityId: string): Promise<Change | undefined> {
  const event = await db
    .selectFrom('statusEvents')
    .select(['entity', 'from', 'to', 'byUserId', 'isByOwner'])
    .where('entityId', '=', entityId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!event) return undefined;
  const { byUserId, isByOwner } = event;
  if (event.entity === 'listing' && event.from === event.to) return { what: REPRICED, byUserId, isByOwner };
  const what = event.entity === 'deal' ? dealChange(event.to as DealStage) : LISTING_CHANGES[event.to as ListingStatus];
  return { what, byUserId, isByOwner };
}

/** Everybody in a deal knows its curators by name, but an owner is not told which curator checked a listing. */
async function doerOf(db: Database, reader: Actor, record: Decided, change: Change): Promise<Text> {
  const { byUserId: userId, isByOwner } = change;
  if (userId === null) return { en: 'automatically', ru: 'автоматически' };
  if (userId === reader.id) return { en: 'by you', ru: 'вами' };
  const side = isByOwner ? 'owner' : sideOf(record, userId);
  if (side === 'seeker') return { en: 'by the seeker', ru: 'автор заявки' };
  if (record.companyId && (side === 'owner' || (await worksAt(db, record.companyId, userId))))
    return { en: 'by a member of the company', ru: 'сотрудник компании' };
  if (side === 'owner') return (record.listing ?? record).offeredBy === 'agent' ? BY_AGENT : BY_OWNER;
  const knowsCurators = record.seekerId !== undefined || rolesIn(record, reader).includes('curator');
  if (!knowsCurators) return { en: 'by a curator', ru: 'куратор' };
  const { name } = await db.selectFrom('users').select('name').where('id', '=', userId).executeTakeFirstOrThrow();
  return { en: `by curator ${name}`, ru: `куратор ${name}` };
}

/** Words `change`, or else the record's last change of status. The caller checks that the reader may see the record. */
export async function whoDidWhat(
  db: Database,
  reader: Actor,
  record: Decided,
  change?: Change,
): Promise<Text | undefined> {
  const last = change ?? (await lastStatusChange(db, record.id));
  if (!last) return undefined;
  const doer = await doerOf(db, reader, record, last);
  return { en: `${last.what.en} ${doer.en}`, ru: `${last.what.ru} (${doer.ru})` };
}

/** The refusal of a decision that somebody overtook, saying who did what. */
export async function staleDecision(
  db: Database,
  reader: Actor,
  record: Decided,
  code: RefusalCode = 'wrong_state',
  change?: Change,
): Promise<Refusal> {
  return new Refusal(code, { text: await whoDidWhat(db, reader, record, change) });
}
