import { expect, it } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { deskApi } from '#shared/desk/desk-api';
import { listingsApi } from '#shared/listings/listings-api';
import { HOUR, MINUTE } from '#shared/time/durations';
import { trustApi } from '#shared/trust/trust-api';
import { listen } from '../../../test/actors/live.ts';
import { marketplace, sharedMarketplace } from '../../../test/marketplace.ts';
import { samplePhoto, type Person } from '../../../test/person.ts';

const market = sharedMarketplace();

let lastSeed = 100;

async function attach(params: { id: string }, by: Person = market.owner, seed = ++lastSeed) {
  const file = { name: 'egrn.jpg', bytes: await samplePhoto(seed) };
  const evidence = await by.call(trustApi.addEvidence, { params, file });
  market.clock.advance(MINUTE);
  return evidence;
}

const waiting = async () => (await market.curator.call(deskApi.rechecks)).items.map(({ id }) => id);

it('queues a published listing’s new evidence, until a curator reads it or the listing leaves search', async () => {
  const { owner, curator, publish } = market;
  const [read, edited, archived] = [await publish(), await publish(), await publish()];
  for (const listing of [read, edited, archived, read, await owner.submitListing()]) await attach(listing);
  await attach(await owner.draftListing());
  const own = await (await market.newCurator('Ольга')).approve(await curator.submitListing());
  await attach(own, curator);
  expect(await waiting()).toEqual([read.id, edited.id, archived.id]);
  expect(await curator.call(deskApi.counts)).toMatchObject({ submissions: 1, rechecks: 3 });

  await curator.call(deskApi.recheck, { params: read, body: { revision: read.revision } });
  await curator.approve(await owner.changeListing(edited.id, { price: 1 }));
  await owner.archiveListing(archived.id);
  expect(await waiting()).toEqual([]);
  await attach(edited);
  expect(await waiting()).toEqual([edited.id]);
  expect((await curator.attempt(deskApi.recheck, { params: own, body: { revision: own.revision } })).status).toBe(403);
});

it('marks a published listing as taken from its opening to its saving', async () => {
  const { owner, curator, newCurator } = await marketplace();
  const colleague = await newCurator('Ольга');
  const params = await owner.submitListing();
  const takers = async () => [
    (await curator.call(deskApi.rechecks)).items[0]?.takenBy?.id,
    (await curator.call(deskApi.review, { params })).takenBy?.id,
  ];
  const free = [undefined, undefined];

  await curator.call(deskApi.take, { params });
  await curator.approve(params);
  const wrong = await attach(params, owner);
  expect(await takers()).toEqual(free);

  await colleague.call(deskApi.take, { params });
  await owner.call(trustApi.deleteEvidence, { params: { id: params.id, evidenceId: wrong.id } });
  await attach(params, owner);
  await curator.call(deskApi.take, { params });
  expect(await takers()).toEqual([colleague.id, colleague.id]);

  await curator.call(deskApi.recheck, { params, body: { revision: params.revision } });
  await attach(params, owner);
  expect(await takers()).toEqual(free);

  const returned = await curator.returnListing(await owner.submitListing(), 'Wrong area');
  expect((await curator.attempt(deskApi.take, { params: returned })).status).toBe(409);
});

it('refuses a decision that would pass over a document, and asks for no second reading of the same one', async () => {
  const { owner, curator } = market;
  const params = await owner.submitListing();
  const evidenceIds: string[] = [];
  for (const [seed, endpoint] of [listingsApi.approve, deskApi.recheck].entries()) {
    const decide = () => curator.attempt(endpoint, { params, body: { revision: params.revision, evidenceIds } });
    const late = await attach(params, owner, seed);
    expect(await decide()).toMatchObject({ status: 409, body: { code: 'unseen_evidence' } });
    const { newEvidenceSince } = await curator.call(deskApi.review, { params });
    expect(newEvidenceSince).toBe(endpoint === deskApi.recheck ? late.createdAt : null);
    evidenceIds.push(late.id);
    expect((await decide()).status).toBe(200);
  }
  await attach(params, owner, 0);
  expect(await waiting()).not.toContain(params.id);
});

it('tells an open desk when a listing with new evidence is archived', async () => {
  const own = await marketplace();
  const untilEnd = await listen(await own.listen(), own.curator);
  const listing = await own.publish();
  await attach(listing, own.owner);
  await own.owner.archiveListing(listing.id);
  await own.curator.call(accountsApi.signOut);

  const steps = ['submitted', 'approved', 'given evidence', 'archived'];
  expect(await untilEnd()).toEqual(steps.map(() => ({ topic: 'listing', listingId: listing.id })));
});

it('drops a listing from the queue when its owner removes the last new document', async () => {
  const { owner, curator, clock } = market;
  const submitted = await owner.submitListing();
  await attach(submitted);
  const params = await curator.approve(submitted);
  const evidenceIds: string[] = [];
  for (const seed of [2, 3]) {
    const file = { name: 'lease.jpg', bytes: await samplePhoto(seed) };
    evidenceIds.push((await owner.call(trustApi.addEvidence, { params, file })).id);
    clock.advance(MINUTE);
  }
  for (const evidenceId of evidenceIds) {
    expect(await waiting()).toContain(params.id);
    await owner.call(trustApi.deleteEvidence, { params: { id: params.id, evidenceId } });
  }
  expect(await waiting()).not.toContain(params.id);
});

it('renews, adds and takes back ticks, and moves no other date', async () => {
  const { owner, curator, guest, clock } = market;
  const params = await owner.submitListing();
  const { revision } = params;
  const before = await curator.call(listingsApi.approve, {
    params,
    body: { revision, checks: ['ownership', 'photos', 'area_address'] },
  });
  clock.advance(HOUR);
  const after = await curator.call(deskApi.recheck, {
    params,
    body: { revision, checks: ['ownership', 'encumbrances'], dropChecks: ['photos'] },
  });

  const { status, publishedAt, confirmedAt } = before;
  const shown = await guest.listing(params.id);
  expect(shown).toMatchObject({ status, publishedAt, confirmedAt });
  expect(shown.checks).toEqual({
    ownership: after.updatedAt,
    encumbrances: after.updatedAt,
    area_address: before.checks.area_address,
  });
});

it('refuses ticks from anybody but a curator, and on a version unseen or unpublished', async () => {
  const { owner, seeker, curator, guest, publish } = market;
  const params = await publish();
  const statusFor = async (person: Person, revision = params.revision) =>
    (await person.attempt(deskApi.recheck, { params, body: { revision, checks: ['ownership'] } })).status;
  expect([await statusFor(guest), await statusFor(seeker), await statusFor(owner)]).toEqual([401, 403, 403]);

  const edited = await owner.changeListing(params.id, { address: 'Москва, Арбат, 1' });
  expect(await statusFor(curator, edited.revision)).toBe(409);
  await curator.approve(edited);
  expect(await statusFor(curator)).toBe(409);
  expect((await guest.listing(params.id)).checks).toEqual({});
});

it('tells the second of two curators who saved the ticks first', async () => {
  const { curator, guest } = market;
  const params = await market.publish();
  const { recheckCount } = await curator.call(deskApi.review, { params });
  const seen = { revision: params.revision, recheckCount };
  await (await market.newCurator('Olga')).call(deskApi.recheck, { params, body: { ...seen, checks: ['ownership'] } });

  const told = 'The ticks were already saved by curator Olga';
  const reply = await curator.attempt(deskApi.recheck, { params, body: { ...seen, dropChecks: ['ownership'] } });
  expect(reply).toMatchObject({ status: 409, body: { message: told } });
  expect((await guest.listing(params.id)).checks).toHaveProperty('ownership');
  expect(await curator.call(deskApi.review, { params })).toMatchObject({ recheckCount: 1, lastChange: { en: told } });
});

it('tells an open desk when a document is removed from a submission', async () => {
  const own = await marketplace();
  const { id } = await own.owner.submitListing();
  const evidence = await attach({ id }, own.owner);
  const untilEnd = await listen(await own.listen(), own.curator);
  await own.owner.call(trustApi.deleteEvidence, { params: { id, evidenceId: evidence.id } });
  await own.curator.call(accountsApi.signOut);
  expect(await untilEnd()).toEqual([{ topic: 'listing', listingId: id }]);
});

it('frees a listing that its taker leaves, and only then', async () => {
  const { owner, curator } = market;
  const params = await owner.submitListing();
  const taker = async () => (await curator.call(deskApi.review, { params })).takenBy?.id;
  await curator.call(deskApi.take, { params });
  await (await market.newCurator()).call(deskApi.leave, { params });
  expect(await taker()).toBe(curator.id);
  await curator.call(deskApi.leave, { params });
  expect(await taker()).toBeUndefined();
});
