import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { deskApi } from '#shared/desk/desk-api';
import { MINUTE } from '#shared/time/durations';
import { trustApi } from '#shared/trust/trust-api';
import { samplePdf } from '../../../../test/actors/deals.ts';
import { marketplace } from '../../../../test/marketplace.ts';
import { deskDecisions } from './13-desk-decisions.ts';

it('works out which stored documents a curator has yet to read', async () => {
  const { owner, curator, clock, services } = await marketplace();
  async function attach(params, name: string) {
    clock.advance(MINUTE);
    await owner.call(trustApi.addEvidence, { params, file: samplePdf(`${name}.pdf`) });
    clock.advance(MINUTE);
  }
  const [published, returned] = [await owner.submitListing(), await owner.submitListing()];
  await attach(published, 'approved');
  await curator.approve(published);
  await attach(published, 'rechecked');
  await curator.call(deskApi.recheck, { params: published, body: { revision: published.revision } });
  await attach(published, 'waiting');
  await attach(returned, 'returned');
  await curator.returnListing(returned, 'Attach an extract');
  await attach(returned, 'asked for');

  const toReleased = [
    'alter table evidence drop column is_reviewed',
    'alter table listing_revisions drop column recheck_count, drop column rechecked_by',
  ];
  for (const statement of [...toReleased, ...deskDecisions]) await sql.raw(statement).execute(services.db);

  const unread = async (params) => {
    const { evidence, newEvidenceIds } = await curator.call(deskApi.review, { params });
    return evidence.filter(({ id }) => newEvidenceIds.includes(id)).map(({ name }) => name);
  };
  expect([await unread(published), await unread(returned)]).toEqual([['waiting.pdf'], ['asked for.pdf']]);
});
