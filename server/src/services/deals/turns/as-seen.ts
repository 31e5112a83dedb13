import type { DealEvent } from '#shared/deals/deal-message';
import { dealRefusals } from '#shared/deals/deal-refusals';
import { describeEvent } from '#shared/deals/event-texts';
import { Refusal } from '#shared/http/refusal';
import type { Language, Text } from '#shared/language/language';
import { formatMoscowTime } from '#shared/time/moscow';
import type { Database } from '../../../shared/database/database.ts';
import type { DealRow } from '../../../shared/database/tables/deals.ts';
import { selectLines } from '../deal-state.ts';

/** The system lines that tell of each matter. A cancellation bears on every decision. */
export const MATTERS = {
  stage: ['stage', 'appointment_confirmed'],
  request: ['request_accepted'],
  curator: ['taken_over'],
  offer: ['offer_made', 'offer_accepted', 'offer_declined', 'offer_withdrawn', 'area_reduced'],
  terms: ['offer_accepted'],
  details: ['details_entered', 'details_changed'],
  signing: ['appointment_proposed', 'appointment_accepted', 'appointment_declined', 'appointment_confirmed'],
  viewing: ['viewing_proposed', 'viewing_accepted', 'viewing_declined'],
  documents: ['document_uploaded', 'document_returned'],
} as const satisfies Record<string, DealEvent['type'][]>;

export interface Basis {
  /** The one that the caller saw, if they say. */
  revision: number | undefined;
  /** What the decision depends on. */
  matters: (keyof typeof MATTERS)[];
}

const IN_MOSCOW: Text = { en: 'Moscow time', ru: 'мск' };

/** Refuses a decision on a locked deal if what it depends on has changed since, and says who did what. */
export async function requireAsSeen(db: Database, deal: DealRow, { revision, matters }: Basis): Promise<void> {
  if (revision === undefined || revision >= deal.revision) return;
  const types: string[] = matters.flatMap((matter) => MATTERS[matter]);
  const unseen = await selectLines(db, deal.id)
    .where('kind', '=', 'event')
    .where('revision', '>', revision)
    .orderBy('seq', 'desc')
    .execute();
  const line = unseen.find(({ event }) => deal.stage === 'cancelled' || (event && types.includes(event.type)));
  if (!line?.event) return;

  const { event } = line;
  const inWords = (language: Language): string => {
    const formatTime = (instant: string): string => `${formatMoscowTime(instant, language)} ${IN_MOSCOW[language]}`;
    const deed = describeEvent(event, line, {
      kind: deal.kind,
      offeredBy: deal.listing.offeredBy,
      language,
      formatTime,
    });
    return `${dealRefusals.deal_changed[language]}. ${deed}`;
  };
  throw new Refusal('deal_changed', { text: { en: inWords('en'), ru: inWords('ru') } });
}
