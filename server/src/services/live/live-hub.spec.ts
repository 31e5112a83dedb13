import { expect, it } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { listen } from '../../../test/actors/live.ts';
import { marketplace } from '../../../test/marketplace.ts';

it('streams a change only to those who may see it, and ends the stream at sign-out', async () => {
  const market = await marketplace();
  const site = await market.listen();
  const people = [market.owner, market.curator, market.seeker];
  const streams = await Promise.all(people.map((person) => listen(site, person)));

  const { id } = await market.publish();
  for (const person of people) await person.call(accountsApi.signOut);

  const changed = { topic: 'listing', listingId: id };
  expect(await Promise.all(streams.map((untilEnd) => untilEnd()))).toEqual([
    [changed, changed, { topic: 'notification' }],
    [changed, changed],
    [],
  ]);
});
