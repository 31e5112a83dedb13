import { beforeAll, expect, it } from 'vitest';
import { api } from '#shared/api';
import { screens } from '#shared/site/screens';
import { sharedMarketplace } from '../marketplace.ts';
import { ROLES, type Role } from './case-terms.ts';
import { TRIALS } from './cases.ts';
import { checkpoint } from './checkpoint.ts';
import { send, wireOf } from './send.ts';
import { buildWorld, PHONES, SECRETS, type World } from './world.ts';

const READERS: Record<keyof typeof SECRETS, Role[]> = {
  draft: ['owner'],
  unreviewed: ['owner', 'curator'],
  price: ['owner', 'curator'],
  remark: ['owner', 'curator'],
  evidence: ['owner', 'curator'],
  message: ['seeker', 'owner', 'curator'],
  question: ['seeker', 'owner'],
  note: ['curator'],
  report: ['seeker', 'curator'],
  scenario: ['seeker'],
  search: ['seeker'],
  shortlist: ['seeker'],
  lease: ['seeker', 'owner'],
};

/** The replies about a deal that the owner has accepted, or an agreed viewing. Every other deal in the cases is still a request. */
const INTRODUCING = ['deals.get', 'deals.accept', 'viewings.agenda'];

function mayKnowContacts(reader: Role, of: Role, name: string): boolean {
  if (reader === of) return true;
  if (reader === 'curator') return name !== 'privacy.export' && of !== 'stranger';
  return INTRODUCING.includes(name) && [reader, of].every((role) => role === 'seeker' || role === 'owner');
}

function leaksIn(text: string, reader: Role, name = ''): string[] {
  const secrets = (Object.keys(SECRETS) as (keyof typeof SECRETS)[])
    .filter((secret) => !READERS[secret].includes(reader))
    .map((secret) => SECRETS[secret]);
  const contacts = Object.entries(PHONES)
    .filter(([role]) => !mayKnowContacts(reader, role as Role, name))
    .flatMap(([role, phone]) => [phone, `${role}@example.com`]);
  return [...secrets, ...contacts].filter((each) => text.includes(each)).map((each) => `${reader} was told ${each}`);
}

const market = sharedMarketplace();
let world: World;
let putBack: () => Promise<void>;

beforeAll(async () => {
  world = await buildWorld(market);
  putBack = await checkpoint(market.services.db);
});

it('tells nobody too much of a listing in any status, of its page, or of a request not yet accepted', async () => {
  const listings = [world.draft, world.inReview, world.published, world.archived];
  const urls = [
    ...listings.flatMap(({ id }) => ['', '/card', '/review', '/market'].map((part) => `/api/listings/${id}${part}`)),
    `${screens.listing(world.inReview.id)}/preview.jpg`,
    `/api/deals/${world.request.id}`,
    ...(await world.people.seeker.call(api.deals.mine, { query: { listingId: world.inReview.id } })).items.map(
      ({ id }) => `/api/deals/${id}`,
    ),
  ];
  for (const role of ROLES) {
    for (const url of urls) {
      const { status, text } = await send(world.people[role], { method: 'GET', url, headers: {} });
      expect(status, url).toBeLessThan(500);
      expect(leaksIn(text, role), url).toEqual([]);
    }
  }
});

it('finds no record of one deal or listing under another that the caller may see', async () => {
  const { signing, viewing, offer, document, evidence, request, draft } = world;
  const { owner } = world.people;
  const replies = [
    await owner.attempt(api.deals.acceptAppointment, { params: { ...signing, id: world.agreed.id } }),
    await owner.attempt(api.deals.acceptViewing, { params: { ...viewing, id: request.id } }),
    await owner.attempt(api.deals.acceptOffer, { params: { ...offer, id: request.id } }),
    await owner.attempt(api.deals.document, { params: { ...document, id: request.id } }),
    await owner.attempt(api.trust.downloadEvidence, { params: { id: draft.id, evidenceId: evidence.id } }),
    await owner.attempt(api.files.photo, { params: evidence }),
  ];
  expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404));
});

it.each(TRIALS)('$name answers each person as the rules say', async ({ name, endpoint, statuses, requestIn }) => {
  const wire = wireOf(endpoint, requestIn(world));
  const answers: Record<string, string> = {};
  const leaks: string[] = [];
  for (const role of ROLES) {
    const { status, text, headers } = await send(world.people[role], wire);
    answers[role] = status < 300 ? 'ok' : String(status);
    leaks.push(...leaksIn(text, role, name));
    expect(headers['cache-control']).toBe(endpoint === api.city.tile ? 'public, max-age=300' : 'private, no-store');
    if (status < 300 && endpoint.method !== 'GET') await putBack();
  }
  expect(leaks).toEqual([]);
  expect(answers).toEqual(Object.fromEntries(ROLES.map((role, index) => [role, statuses[index]])));
});
