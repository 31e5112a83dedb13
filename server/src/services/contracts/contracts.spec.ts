import { beforeAll, expect, it } from 'vitest';
import { contractsApi } from '#shared/contracts/contracts-api';
import { dealsApi } from '#shared/deals/deals-api';
import type { NewOffer } from '#shared/deals/offer';
import { privacyApi } from '#shared/privacy/privacy-api';
import { COMPANY, draftOf, enterDetails, textOfDocx, TRADER, xmlOfDocx } from '../../../test/actors/contracts.ts';
import { advance, cancelDeal, dealAt, dealForPart, readDeal, setSigning } from '../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';

const market = sharedMarketplace();
// An offer cannot start in the past.
beforeAll(() => market.travel(Date.parse('2027-02-10T09:00:00Z') - Date.now()));

const LEASE = { dealKind: 'rent', price: 300_000, areaM2: 200, vat: 'added', runningCosts: 20_000 } as const;
const TERMS = { price: 300_000, startDate: '2027-03-01', termMonths: 24, rentFreeMonths: 2, indexationPct: 7 };

async function agree({ id }: { id: string }, body: NewOffer) {
  const offer = await market.seeker.call(dealsApi.makeOffer, { params: { id }, body });
  await market.owner.call(dealsApi.acceptOffer, { params: { id, offerId: offer.id } });
}

const wordsOf = async (deal: { id: string }, person = market.seeker) => textOfDocx(await draftOf(person, deal));

it('writes a lease from the agreed terms and both sides’ details', async () => {
  const deal = await dealAt(market, 'documents_check', LEASE);
  await agree(deal, { ...TERMS, deposit: 600_001.21, noticeMonths: 3 });
  await enterDetails(market.owner, deal, COMPANY);
  await enterDetails(market.seeker, deal, TRADER);
  const words = await wordsOf(deal);
  for (const phrase of [
    'должен прочитать юрист',
    'в лице генерального директора Соколовой Анны Ильиничны, действующей на основании Устава',
    'Индивидуальный предприниматель Орлов Пётр Сергеевич (ОГРНИП 304500116000157',
    '24 (двадцать четыре) месяца: с 1 марта 2027 г. по 28 февраля 2029 г. включительно',
    'поэтому Договор подлежит государственной регистрации',
    '300 000,00 руб. (триста тысяч рублей 00 копеек), сверх того НДС по ставке 22 % — 66 000,00 руб.',
    'по 30 апреля 2027 г. включительно',
    '(шестьсот тысяч один рубль 21 копейка)',
    'не позднее чем за 3 (три) месяца',
    '13\n01.03.2028\n31.03.2028\n321 000,00\n70 620,00\n391 620,00',
    '6 852 000,00\n1 507 440,00\n8 359 440,00',
    'Акт приёма-передачи',
  ])
    expect(words).toContain(phrase);
  expect(words).not.toMatch(/[{}]|undefined|null|План части/);
});

it('marks what is missing, and drops what was agreed as nothing', async () => {
  const deal = await dealAt(market, 'requested', { ...LEASE, vat: null });
  const draft = await draftOf(market.seeker, deal);
  expect(xmlOfDocx(draft)).toMatch(/<w:highlight w:val="yellow"\/><\/w:rPr><w:t[^>]*>\[срок в месяцах\]</);
  expect(textOfDocx(draft)).toMatch(/реквизиты не внесены.*\[НДС: включён.*\[сумма; если платежа нет/s);

  await agree(deal, { price: 122_000, termMonths: 11, deposit: 0, rentFreeMonths: 0 });
  const words = await wordsOf(deal);
  expect(words).toContain('не подлежит государственной регистрации');
  expect(words).toContain('11\n[дата]\n[дата]\n122 000,00');
  expect(words).not.toMatch(/Обеспечительный|каникул|годовщин/);
  expect(words).toContain('не позднее чем за 2 (два) месяца до окончания срока');

  await agree(deal, { price: 122_000, termMonths: 2 });
  expect(await wordsOf(deal)).toContain('в разумный срок до окончания срока');
});

it('names a part, and knows that what is left is a part too', async () => {
  const listing = await market.publish({ ...LEASE, minAreaM2: 20 });
  const first = await dealForPart(market, listing, 50);
  const words = await wordsOf(first);
  expect(words).toContain('часть площадью 50 кв. м нежилого помещения общей площадью 200 кв. м');
  expect(words).toContain('За месяц они составляют 5 000,00 руб.');

  await setSigning(market, first);
  await advance(market.curator, first, 'signed');
  const seeker = await market.newPerson();
  const rest = await wordsOf(await dealAt({ ...market, seeker }, 'requested', listing), seeker);
  expect(rest).toContain('часть площадью 150 кв. м нежилого помещения общей площадью [площадь по ЕГРН]');
});

it('discloses a sale’s tenant, and keeps users’ text as text', async () => {
  const tenant = { tenantName: '{price} </w:t>\u0007& $& {#isPart}', tenantRent: 90_000, tenantNoticeMonths: 1 };
  const deal = await dealAt(market, 'documents_check', { ...tenant, price: 12_200_000, vat: 'included' });
  await enterDetails(market.owner, deal, { ...COMPANY, signerName: 'Ли Вэй' });
  const words = await wordsOf(deal);
  expect(words).toContain('в том числе НДС по ставке 22 % — 2 200 000,00 руб.');
  expect(words).toContain('Арендатор — {price} &lt;/w:t&gt; &amp; $&amp; {#isPart}, ИНН [ИНН арендатора]');
  expect(words).toContain('с уведомлением не позднее чем за 1 (один) месяц');
  expect(words).toContain('от имени которого на основании Устава действует Генеральный директор Ли Вэй');
});

it.each([
  ['inn', '7719402048'],
  ['inn', TRADER.inn],
  ['ogrn', '1157746078985'],
  ['ogrn', TRADER.ogrn],
  ['account', COMPANY.account.replace(/1$/, '2')],
  ['corrAccount', '30101810500000000225'],
  ['bik', null],
])('refuses a company whose %s is %s', async (name, value) => {
  const params = { id: (await dealAt(market, 'requested')).id };
  const { body } = await market.seeker.attempt(contractsApi.enterDetails, {
    params,
    body: { ...COMPANY, [name]: value },
  });
  expect(Object.keys(body.fields)).toEqual([name]);
});

it('shows details to the other side only while they deal, and offers them in the next deal', async () => {
  const [seeker, { owner }] = [await market.newPerson(), market];
  const params = { id: (await dealAt({ ...market, seeker }, 'requested')).id };
  await enterDetails(owner, params, TRADER);
  await enterDetails(seeker, params, { ...COMPANY, passport: 'не для организации' });
  const seen = async () => [
    (await seeker.call(contractsApi.status, { params })).owner,
    (await wordsOf(params, seeker)).includes('Орлов'),
  ];
  expect(await seen()).toEqual([null, false]);
  await expect(market.curator.call(contractsApi.file, { params, body: {} })).rejects.toThrow('owner_has_not_accepted');
  await owner.call(dealsApi.accept, { params });
  expect(await seen()).toEqual([TRADER, true]);
  await cancelDeal(seeker, params);
  expect(await seen()).toEqual([null, false]);

  const next = { id: (await dealAt({ ...market, seeker }, 'documents_check')).id };
  const status = await seeker.call(contractsApi.status, { params: next });
  expect([status.seeker, status.earlier]).toEqual([null, COMPANY]);
  expect(await wordsOf(next, owner)).not.toContain('Северный двор');
});

it('files the draft once, and says when the terms or details have moved on', async () => {
  const { curator, owner } = market;
  const params = { id: (await dealAt(market, 'documents_check', LEASE)).id };
  const changed = async () => (await owner.call(contractsApi.status, { params })).changedSinceDraft;
  await enterDetails(owner, params, COMPANY);
  expect(await changed()).toEqual([]);
  const body = { revision: (await readDeal(curator, params)).revision };
  const filed = await curator.call(contractsApi.file, { params, body });
  expect(filed).toMatchObject({ item: 'draft_contract', version: 1, name: 'Проект договора аренды.docx' });
  await expect(curator.call(contractsApi.file, { params, body })).rejects.toThrow('deal_changed');

  await enterDetails(owner, params, COMPANY);
  expect(await changed()).toEqual([]);
  await agree(params, TERMS);
  await enterDetails(owner, params, TRADER);
  expect(await changed()).toEqual(['terms', 'details']);
  expect(await curator.call(contractsApi.file, { params, body: {} })).toMatchObject({ version: 2 });
  expect(await changed()).toEqual([]);
});

it('erases a deleted account’s details from an unsigned deal, with the drafts that hold them', async () => {
  const [seeker, { curator }] = [await market.newPerson(), market];
  const params = { id: (await dealAt({ ...market, seeker }, 'documents_check')).id };
  await enterDetails(seeker, params, TRADER);
  await curator.call(contractsApi.file, { params, body: {} });
  await seeker.call(privacyApi.deleteMe);
  await market.runJobs();
  expect((await curator.call(contractsApi.status, { params })).seeker).toBeNull();
  expect((await curator.call(dealsApi.documents, { params })).items).toEqual([]);
});
