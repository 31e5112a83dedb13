import { expect, it } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { listingsApi } from '#shared/listings/listings-api';
import { dealAt } from '../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import { staleDecision } from './stale-decision.ts';

const market = sharedMarketplace();
const me = (person) => person.call(accountsApi.me);

it('tells the second curator who decided first, or what the owner did', async () => {
  const { owner, curator } = market;
  const colleague = await market.newCurator();
  const [first, second] = [await owner.submitListing(), await owner.submitListing()];
  const approve = ({ id, revision }) => colleague.attempt(listingsApi.approve, { params: { id }, body: { revision } });

  await curator.returnListing(first, 'Wrong area');
  expect(await approve(first)).toMatchObject({
    status: 409,
    body: { code: 'wrong_state', message: `The listing was already returned by curator ${(await me(curator)).name}` },
  });
  await owner.call(listingsApi.withdraw, { params: second });
  expect((await approve(second)).body.message).toBe('The listing was taken back to drafts by the owner');
  await owner.call(listingsApi.submit, { params: second });
  expect((await approve(second)).body).toEqual({
    code: 'stale_revision',
    message: 'A new version was sent for review by the owner',
  });
});

it('names a curator to the sides of a deal, but not to the owner of a listing', async () => {
  const { owner, seeker, curator } = market;
  const listing = await market.publish();
  const told = async (reader, record) =>
    (await staleDecision(market.services.db, await me(reader), record)).reply('ru').message;
  expect(await told(owner, listing)).toBe('Объявление уже опубликовано (куратор)');

  const { id } = await dealAt(market, 'curator_assigned', listing);
  expect(await told(seeker, { id, ownerId: owner.id, companyId: null, seekerId: seeker.id })).toBe(
    `Сделка уже на этапе «Куратор назначен» (куратор ${(await me(curator)).name})`,
  );
});
