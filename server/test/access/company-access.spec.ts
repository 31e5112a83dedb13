import { beforeAll, expect, it } from 'vitest';
import { sharedMarketplace } from '../marketplace.ts';
import { ROLES } from './case-terms.ts';
import { TRIALS } from './cases.ts';
import { checkpoint } from './checkpoint.ts';
import { COMPANY_SECRETS, moveEverythingIn } from './company-world.ts';
import { send, wireOf } from './send.ts';
import { buildWorld, PHONES, SECRETS, type World } from './world.ts';

type Member = keyof World['team'];

/** An admin is answered as the owner is, but for what is the owner's alone. There they are a stranger. */
const PERSONAL = /^imports\./;

/** A colleague is answered as a stranger is, but for these: they see the company's listings, and act on none. */
// prettier-ignore
const COLLEAGUE = {
  ok: [
    'files.photo', 'listings.get', 'listings.timeline', 'city.surroundings', 'trust.listEvidence', 'trust.downloadEvidence',
    'priceRequests.latest', 'companies.team', 'companies.moveIn', 'companies.removeMember', 'buildings.addUnit',
  ],
  403: [
    'listings.delete', 'listings.submit', 'listings.withdraw', 'listings.relist', 'deals.start',
    'conversations.ask', 'viewings.setHours', 'viewings.book',
    'trust.addEvidence', 'trust.deleteEvidence', 'trust.reportListing', 'buildings.delete',
    'companies.change', 'companies.close', 'companies.invite', 'companies.changeRole', 'companies.assign',
    'companies.addDocument', 'companies.document', 'companies.deleteDocument', 'companies.requestVerification',
  ],
};

const NOBODYS = [SECRETS.note, SECRETS.report, SECRETS.scenario, SECRETS.search, SECRETS.shortlist];
const ADMINS = [
  ...NOBODYS,
  SECRETS.message,
  SECRETS.question,
  SECRETS.lease,
  PHONES.seeker,
  'seeker@example.com',
  ...Object.values(COMPANY_SECRETS),
];
const MEMBERS = [...ADMINS, ...Object.values(SECRETS), PHONES.owner, 'owner@example.com'];
const NOT_FOR: Record<Member, string[]> = {
  admin: NOBODYS,
  colleague: ADMINS,
  invitee: MEMBERS.filter((each) => each !== COMPANY_SECRETS.invitee),
  former: MEMBERS,
  rival: MEMBERS,
};

const market = sharedMarketplace();
let world: World;
let putBack: () => Promise<void>;

beforeAll(async () => {
  world = await buildWorld(market);
  await moveEverythingIn(market, world);
  putBack = await checkpoint(market.services.db);
});

it.each(TRIALS)(
  '$name answers a company’s people as the rules say',
  async ({ name, endpoint, statuses, requestIn }) => {
    const [stranger, owner] = [statuses[ROLES.indexOf('stranger')], statuses[ROLES.indexOf('owner')]];
    const colleague = Object.entries(COLLEAGUE).find(([, names]) => names.includes(name))?.[0] ?? stranger;
    const expected = {
      admin: PERSONAL.test(name) ? stranger : owner,
      colleague,
      invitee: /^companies\.(invitation|accept|dropInvitation)$/.test(name) ? 'ok' : stranger,
      former: stranger,
      rival: stranger,
    };

    const wire = wireOf(endpoint, requestIn(world));
    const answers: Record<string, string> = {};
    const leaks: string[] = [];
    for (const [member, person] of Object.entries(world.team)) {
      const { status, text } = await send(person, wire);
      answers[member] = status < 300 ? 'ok' : String(status);
      const hasJoined = name === 'companies.accept' && member === 'invitee';
      const secrets = hasJoined ? ADMINS.filter((each) => each !== person.email) : NOT_FOR[member as Member];
      leaks.push(...secrets.filter((each) => text.includes(each)).map((each) => `${member}: ${each}`));
      if (status < 300 && endpoint.method !== 'GET') await putBack();
    }
    expect(leaks).toEqual([]);
    expect(answers).toEqual(expected);
  },
);
