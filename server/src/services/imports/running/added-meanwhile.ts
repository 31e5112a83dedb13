import { sql } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import type { Actor } from '../../../shared/actor.ts';
import type { Work } from '../../../shared/work.ts';
import { seenBy } from '../../access/ownership.ts';
import type { BriefImport } from '../import-records.ts';
import type { PlannedRow } from '../planning/plan-row.ts';
import { planTexts } from '../planning/plan-texts.ts';

/** An upload and several feeds may run side by side, and each may have found the same premises to be new. */
export async function refuseAddedMeanwhile(
  { tx }: Work,
  actor: Actor,
  { createdAt, options }: BriefImport,
  rows: PlannedRow[],
): Promise<void> {
  const added = rows.filter(({ listingId, externalId, question }) => !listingId && externalId && !question);
  if (added.length === 0) return;
  await sql`select pg_advisory_xact_lock(hashtext('import rows'), hashtext(${options.companyId ?? actor.id}))`.execute(
    tx,
  );
  // The subquery keeps the search on the ids, whatever the statistics of a growing table say.
  const namesakes = await tx
    .selectFrom('listingSources')
    .innerJoinLateral(
      (traces) =>
        traces
          .selectFrom('listings')
          .select(['address', 'areaM2'])
          .whereRef('listings.id', '=', 'listingSources.listingId')
          .where('createdAt', '>=', createdAt)
          .where(seenBy(actor))
          .limit(1)
          .as('recent'),
      (join) => join.onTrue(),
    )
    .select(['externalId', 'address', 'areaM2'])
    .where(sql<boolean>`external_id = any(${added.map(({ externalId }) => externalId)}::text[])`)
    .execute();
  const isAdded = added.some(({ externalId, listing }) =>
    namesakes.some(
      (each) => each.externalId === externalId && each.address === listing.address && each.areaM2 === listing.areaM2,
    ),
  );
  if (isAdded) throw new Refusal('wrong_state', { text: planTexts.addedMeanwhile });
}
