import { expect, it, onTestFinished } from 'vitest';
import { api } from '#shared/api';
import { DAY, HOUR } from '#shared/time/durations';
import {
  AGENCY,
  askVerification,
  createCompany,
  hire,
  invite,
  openAgency,
  readTeam,
  removeMember,
} from '../../../test/actors/companies.ts';
import { cancelDeal, dealAt, readDeal, samplePdf, startDeal } from '../../../test/actors/deals.ts';
import { marketplace } from '../../../test/marketplace.ts';
import { openStandIn } from '../../../test/stand-in.ts';
import { membersByProvedContact } from './members.ts';

const { companies } = api;
const codeOf = async (reply: Promise<{ body: { code?: string } }>) => (await reply).body.code;

it('lets only the invited address join, once, within a week', async () => {
  const market = await marketplace();
  const { owner: admin, seeker, terminal } = market;
  const typo = await admin.attempt(companies.create, { body: { ...AGENCY, inn: '7719402048' } });
  expect(typo).toMatchObject({ status: 400, body: { fields: { inn: expect.stringContaining('typo') } } });
  const company = await createCompany(admin);
  expect((await createCompany(seeker)).inn).toBe(company.inn);

  const params = await invite(admin, company, 'New.Broker@example.com');
  await invite(admin, company, 'new.broker@example.com');
  await market.runJobs();
  expect(terminal.filter((line) => line.startsWith('invitation'))).toEqual([
    `invitation for new.broker@example.com: ${market.services.settings.PUBLIC_URL}/invitations/${params.id}`,
  ]);
  expect(await codeOf(seeker.attempt(companies.accept, { params }))).toBe('invitation_not_found');

  const broker = await market.newPerson('Брокер', 'new.broker@example.com');
  await market.travel(7 * DAY);
  expect(await codeOf(broker.attempt(companies.accept, { params }))).toBe('invitation_expired');
  expect((await broker.call(companies.invitations)).items).toEqual([]);
  await invite(admin, company, broker.email);
  expect((await broker.call(api.notifications.list)).items).toMatchObject([{ kind: 'company_invitation' }]);
  const [first, second] = await Promise.all([1, 2].map(() => broker.call(companies.accept, { params })));
  expect([first, second]).toMatchObject([{ myRole: 'broker' }, { members: { length: 2 } }]);
  expect((await broker.call(api.accounts.me)).memberships).toEqual([
    { companyId: company.id, name: AGENCY.name, role: 'broker' },
  ]);
  const body = { email: broker.email, role: 'admin' } as const;
  expect(await codeOf(admin.attempt(companies.invite, { params: company, body }))).toBe('already_member');
  expect(Object.fromEntries(await membersByProvedContact(market.services.db, company.id))).toEqual({
    [admin.email]: admin.id,
    'new.broker@example.com': broker.id,
  });

  await removeMember(admin, company, broker);
  expect(await codeOf(broker.attempt(companies.accept, { params }))).toBe('invitation_not_found');
});

it('always keeps an admin, and voids the invitations of one who has gone', async () => {
  const market = await marketplace();
  const { company, admin, broker, colleague } = await openAgency(market);
  const of = ({ id }: { id: string }) => ({ params: { id: company.id, userId: id } });
  expect(await codeOf(admin.attempt(companies.removeMember, of(admin)))).toBe('last_admin');
  expect(await codeOf(admin.attempt(companies.changeRole, { ...of(admin), body: { role: 'broker' } }))).toBe(
    'last_admin',
  );
  expect(await codeOf(broker.attempt(companies.removeMember, of(colleague)))).toBe('forbidden');

  await admin.call(companies.changeRole, { ...of(broker), body: { role: 'admin' } });
  for (const each of [admin, broker]) await invite(each, company, `friend.of.${each.email}`, 'admin');
  const replies = await Promise.all([
    admin.attempt(companies.removeMember, of(broker)),
    broker.attempt(companies.removeMember, of(admin)),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 404]);
  const winner = replies[0].status === 204 ? admin : broker;
  expect(await readTeam(winner, company)).toMatchObject({
    members: [{ userId: winner.id, role: 'admin' }, { userId: colleague.id }],
    invitations: [{ identifier: `friend.of.${winner.email}` }],
  });

  await winner.call(api.privacy.deleteMe);
  expect(await readTeam(colleague, company)).toMatchObject({
    myRole: 'admin',
    members: { length: 1 },
    invitations: [],
  });
});

it('keeps anybody from standing on both sides of a deal, or judging their own company', async () => {
  const market = await marketplace();
  const { seeker, curator } = market;
  const { company, admin, broker, colleague } = await openAgency(market);
  const listing = await market.publish({ companyId: company.id }, broker);
  const deal = await dealAt({ ...market, owner: broker }, 'curator_assigned', listing);
  const params = await invite(admin, company, seeker.email);
  expect(await codeOf(seeker.attempt(companies.accept, { params }))).toBe('deal_with_company');

  const own = await market.publish({}, broker);
  const sought = await startDeal(colleague, own);
  const moving = { params: company, body: { listingIds: [own.id] } };
  expect(await codeOf(broker.attempt(companies.moveIn, moving))).toBe('deal_with_colleague');
  expect(await broker.call(companies.moveIn, { params: company, body: { all: true } })).toEqual({ count: 0 });
  await cancelDeal(colleague, sought);
  await broker.call(companies.moveIn, moving);

  const waiting = await broker.submitListing({ companyId: company.id });
  await seeker.call(api.trust.reportListing, { params: listing, body: { reason: 'fraud' } });
  const { revision } = await askVerification(admin, company);
  expect(await curator.call(api.desk.counts)).toMatchObject({ submissions: 1, deals: 1, reports: 1, companies: 1 });
  const suppliers = (await curator.call(api.desk.suppliers)).items;
  expect(suppliers).toMatchObject([{ id: company.id, name: company.name, count: 1 }]);
  await hire(admin, company, curator);
  expect(await curator.call(api.desk.counts)).toMatchObject({ submissions: 0, deals: 0, reports: 0, companies: 0 });
  const refused = [
    await curator.attempt(api.listings.approve, { params: waiting, body: { revision: waiting.revision } }),
    await curator.attempt(companies.verify, { params: company, body: { revision } }),
    await curator.attempt(api.desk.suspend, { params: broker, body: { reason: 'Личные счёты с коллегой' } }),
    await curator.attempt(api.deals.get, { params: deal }),
  ];
  expect(refused.map(({ status }) => status)).toEqual([403, 403, 403, 404]);
  expect((await readDeal(seeker, deal)).curatorId).toBeNull();
});

const PARTY = {
  value: 'ООО "ФАСАД"',
  data: {
    ogrn: '1157746078984',
    kpp: '772301001',
    name: { full_with_opf: 'ОБЩЕСТВО С ОГРАНИЧЕННОЙ ОТВЕТСТВЕННОСТЬЮ "ФАСАД"', short_with_opf: 'ООО "ФАСАД"' },
    address: { value: 'г Москва, ул Южнопортовая, д 7' },
    management: { name: 'Иванова Мария Петровна', post: 'ДИРЕКТОР' },
    state: { status: 'ACTIVE' },
  },
};

it('shows the register’s details to the public only once a curator has read the documents', async () => {
  let isDown = true;
  const dadata = await openStandIn(() => (isDown ? { status: 403, body: {} } : { body: { suggestions: [PARTY] } }));
  onTestFinished(dadata.close);
  const market = await marketplace({ DADATA_TOKEN: 'key', DADATA_API_URL: dadata.url });
  const { owner: admin, seeker, curator, guest } = market;
  const params = await createCompany(admin);
  expect(params.registry).toBeNull();
  isDown = false;
  const namesake = await createCompany(seeker);
  expect(dadata.asked[1]).toMatchObject({
    url: { pathname: '/suggestions/api/4_1/rs/findById/party' },
    headers: { authorization: 'Token key' },
    body: '{"query":"7719402047","branch_type":"MAIN"}',
  });
  expect(await codeOf(admin.attempt(companies.requestVerification, { params }))).toBe('company_documents_needed');
  expect((await curator.attempt(companies.review, { params })).status).toBe(404);

  await askVerification(admin, params);
  const seen = await curator.call(companies.review, { params });
  expect(seen).toMatchObject({
    registry: { head: 'ДИРЕКТОР Иванова Мария Петровна' },
    namesakes: [{ id: namesake.id }],
  });
  await admin.call(companies.addDocument, { params, file: samplePdf('Доверенность.pdf') });
  expect(await codeOf(curator.attempt(companies.verify, { params, body: seen }))).toBe('company_changed');
  const remark = 'Доверенность просрочена';
  await curator.call(companies.return, {
    params,
    body: { ...(await curator.call(companies.review, { params })), remark },
  });
  expect(await readTeam(admin, params)).toMatchObject({ status: 'returned', curatorRemark: remark });
  expect(await guest.call(companies.get, { params })).toMatchObject({ verifiedAt: null, registry: null });

  await market.travel(HOUR);
  await curator.call(companies.verify, { params, body: await askVerification(admin, params) });
  const page = await guest.call(companies.get, { params });
  expect(page).toMatchObject({ verifiedAt: expect.any(String), registry: { ogrn: '1157746078984', isActive: true } });
  expect(JSON.stringify(page)).not.toContain('Иванова');
  expect((await admin.call(companies.change, { params, body: AGENCY })).status).toBe('verified');
  await admin.call(companies.change, { params, body: { ...AGENCY, name: 'Известный банк' } });
  expect(await guest.call(companies.get, { params })).toMatchObject({ verifiedAt: null, registry: null });
});
