import { describe, expect, it } from 'vitest';
import { listingsApi } from '#shared/listings/listings-api';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';

const market = sharedMarketplace();

const ACTIONS = ['get', 'change', 'delete', 'submit', 'withdraw', 'approve', 'return', 'archive', 'relist'] as const;

// Written out by hand from the specification. A word is the status afterwards; a number is the refusal.
// prettier-ignore
const EXPECTED = {
  //            get          change       delete  submit       withdraw approve      return      archive     relist
  draft: {
    owner:    ['draft',     'draft',     'gone', 'in_review', 409,     403,         403,        409,        409],
    curator:  [404,         404,         404,    404,         404,     404,         404,        404,        404],
    stranger: [404,         404,         404,    404,         404,     403,         403,        404,        404],
    guest:    [404,         401,         401,    401,         401,     401,         401,        401,        401],
  },
  in_review: {
    owner:    ['in_review', 409,         409,    409,         'draft', 403,         403,        409,        409],
    curator:  ['in_review', 403,         403,    403,         403,     'published', 'returned', 'archived', 403],
    stranger: [404,         404,         404,    404,         404,     403,         403,        404,        404],
    guest:    [404,         401,         401,    401,         401,     401,         401,        401,        401],
  },
  returned: {
    owner:    ['returned',  'returned',  409,    'in_review', 409,     403,         403,        'archived', 409],
    curator:  ['returned',  403,         403,    403,         403,     409,         409,        409,        403],
    stranger: [404,         404,         404,    404,         404,     403,         403,        404,        404],
    guest:    [404,         401,         401,    401,         401,     401,         401,        401,        401],
  },
  published: {
    owner:    ['published', 'in_review', 409,    409,         409,     403,         403,        'archived', 409],
    curator:  ['published', 403,         403,    403,         403,     409,         409,        'archived', 403],
    stranger: ['published', 403,         403,    403,         403,     403,         403,        403,        403],
    guest:    ['published', 401,         401,    401,         401,     401,         401,        401,        401],
  },
  archived: {
    owner:    ['archived',  409,         409,    409,         409,     403,         403,        409,        'draft'],
    curator:  ['archived',  403,         403,    403,         403,     409,         409,        409,        403],
    stranger: [404,         404,         404,    404,         404,     403,         403,        404,        404],
    guest:    [404,         401,         401,    401,         401,     401,         401,        401,        401],
  },
};

async function listingIn(status: string, owner: Person) {
  if (status === 'draft') return owner.draftListing();
  const submitted = await owner.submitListing();
  if (status === 'in_review') return submitted;
  if (status === 'returned') return market.curator.returnListing(submitted, 'Wrong area');
  const published = await market.curator.approve(submitted);
  return status === 'published' ? published : owner.archiveListing(published.id);
}

describe.each(Object.entries(EXPECTED))('a listing that is %s', (status, byRole) => {
  // An owner who is also a curator must get exactly what any owner gets.
  const rows = [...Object.entries(byRole), ['curator who owns it', byRole.owner] as const];

  it.each(rows)('answers each action of the %s', async (role, expected) => {
    const owner = role === 'curator who owns it' ? await market.newCurator() : market.owner;
    const actor = { curator: market.curator, stranger: market.seeker, guest: market.guest }[role] ?? owner;
    const outcomes = [];
    let listing = await listingIn(status, owner);
    for (const action of ACTIONS) {
      const endpoint = listingsApi[action];
      const body = { revision: listing.revision, remark: 'Wrong area', reason: 'A duplicate', price: 777 };
      const reply = await actor.attempt(endpoint, { params: listing, ...('body' in endpoint && { body }) });
      const after = await owner.attempt(listingsApi.get, { params: listing });
      if (reply.status >= 400) expect(after.body).toMatchObject({ status, revision: listing.revision });
      outcomes.push(reply.status >= 400 ? reply.status : (after.body.status ?? 'gone'));
      if (reply.status < 400 && action !== 'get') listing = await listingIn(status, owner);
    }
    expect(outcomes).toEqual(expected);
  });
});

it.each([
  ['draft', ['submit', 'edit', 'delete']],
  ['in_review', ['withdraw']],
  ['returned', ['submit', 'archive', 'edit']],
  ['published', ['revise', 'archive', 'edit', 'confirm']],
  ['archived', ['relist']],
])('offers the owner of a %s listing %j', async (status, actions) => {
  const { id } = await listingIn(status, market.owner);
  expect((await market.owner.listing(id)).actions).toEqual(actions);
});
