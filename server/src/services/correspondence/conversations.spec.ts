import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { answerIn } from '#shared/conversations/fact-questions';
import { assign, createCompany, hire, removeMember } from '../../../test/actors/companies.ts';
import { acceptViewing, ask, proposeViewing, readConversation, reply } from '../../../test/actors/conversations.ts';
import { cancelDeal, moscowTime, readDeal, startDeal } from '../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';

const market = sharedMarketplace();

async function newPair() {
  const [seeker, owner] = [await market.newPerson('Анна'), await market.newPerson('Игорь')];
  return { seeker, owner, listing: await market.publish({ type: 'retail' }, owner) };
}

const listOf = async (person: Person) => (await person.call(api.conversations.list)).items;
const inboxOf = async (person: Person) => (await person.call(api.notifications.list)).items;
const wordsIn = async (person: Person, params: { id: string }) =>
  (await person.call(api.conversations.messages, { params })).items.map(({ text, event }) => event?.type ?? text);

it('keeps one conversation for a seeker and a listing, which is no deal, and says whose move it is', async () => {
  const { seeker, owner, listing } = await newPair();
  const [first, second] = await Promise.all([ask(seeker, listing, 'Раз'), ask(seeker, listing, 'Раз')]);
  expect(second.id).toBe(first.id);
  expect((await seeker.call(api.deals.mine)).items).toEqual([]);
  expect(await listOf(owner)).toMatchObject([{ unreadCount: 2, waitingFor: 'owner', lastLine: { text: 'Раз' } }]);
  expect((await inboxOf(owner))[0]).toMatchObject({ kind: 'deal_message', count: 2, conversationId: first.id });

  await reply(owner, first, 'Два');
  expect(await listOf(seeker)).toMatchObject([{ unreadCount: 1, waitingFor: 'seeker' }]);
  await seeker.call(api.conversations.markRead, { params: first, body: {} });
  expect(await listOf(seeker)).toMatchObject([{ unreadCount: 0, waitingFor: null }]);
  expect(await inboxOf(seeker)).toMatchObject([{ isRead: true }]);
});

it('carries the words and the viewing into a deal, and goes on by itself once that is cancelled', async () => {
  const { seeker, owner, listing } = await newPair();
  const conversation = await ask(seeker, listing, 'До сделки');
  const viewing = await acceptViewing(owner, await proposeViewing(seeker, conversation, moscowTime(market, 2)));
  const deal = await startDeal(seeker, listing);
  expect(deal).toMatchObject({ viewing: { id: viewing.id, status: 'accepted' }, unreadCount: 0, acceptedAt: null });
  await ask(seeker, listing, 'В сделке');

  const { items } = await market.curator.call(api.deals.messages, { params: deal });
  expect(items.map(({ text, event }) => event ?? text)).toMatchObject([
    'В сделке',
    { stage: 'requested', hasCarried: true },
    { type: 'viewing_accepted' },
    { type: 'viewing_proposed' },
    'До сделки',
  ]);
  expect(await listOf(owner)).toMatchObject([{ id: conversation.id, deal: { id: deal.id }, unreadCount: 2 }]);
  expect(await wordsIn(owner, conversation)).toHaveLength(5);
  await expect(proposeViewing(owner, conversation, moscowTime(market, 3))).rejects.toThrow('conversation_moved');

  await cancelDeal(seeker, deal);
  await ask(seeker, listing, 'После сделки');
  expect(await wordsIn(owner, conversation)).toEqual(['После сделки']);
  expect((await readDeal(owner, deal)).unreadCount).toBe(2);
  const page = await owner.call(api.conversations.list, { query: { limit: 1 } });
  const next = await owner.call(api.conversations.list, { query: { limit: 1, cursor: page.nextCursor ?? '' } });
  expect([...page.items, ...next.items].map(({ id }) => id).sort()).toEqual([conversation.id, deal.id].sort());
});

it('lets curators read, and only read, while a report is open', async () => {
  const { seeker, owner, listing } = await newPair();
  const { curator } = market;
  const params = await ask(seeker, listing, 'Грубость');
  await expect(wordsIn(curator, params)).rejects.toThrow('404');
  const report = await owner.call(api.conversations.report, { params, body: { reason: 'abuse' } });
  expect(await wordsIn(curator, params)).toEqual(['Грубость']);
  await expect(reply(curator, params, 'Тише')).rejects.toThrow('403');
  await curator.call(api.desk.resolveReport, { params: report, body: { status: 'dismissed' } });
  await expect(wordsIn(curator, params)).rejects.toThrow('404');
});

it('offers the owner’s answer as an edit, and goes on while that edit is reviewed unseen', async () => {
  const { seeker, owner, listing } = await newPair();
  const conversation = await ask(seeker, listing, 'Какая мощность?', 'powerKw');
  await reply(owner, conversation, 'Выделено 25 кВт');
  expect((await readConversation(owner, conversation)).questions).toEqual({ powerKw: 25 });

  await owner.changeListing(listing.id, { powerKw: 25, title: 'Непроверенное' });
  await reply(seeker, conversation, 'Спасибо');
  expect((await readConversation(owner, conversation)).questions).toEqual({});
  expect(JSON.stringify([await readConversation(seeker, conversation), await listOf(seeker)])).not.toContain('Непров');
});

it.each([
  ['Да, есть', 'extraction', true],
  ['Вытяжки нет', 'extraction', false],
  ['Нет, но есть шахта', 'extraction', undefined],
  ['Когда придёте?', 'extraction', undefined],
  ['3,5 метра', 'ceilingM', 3.5],
  ['15 или 30', 'powerKw', undefined],
  ['600 000', 'deposit', 600_000],
  ['600 тыс.', 'deposit', undefined],
  ['2 месяца', 'deposit', undefined],
  ['3 года', 'minTermMonths', undefined],
] as const)('reads «%s» about %s as %s', (words, fact, value) => expect(answerIn(words, fact)).toBe(value));

it.each(['blocked', 'listing_archived', 'account_closed'] as const)(
  'closes when %s, and calls the viewing off',
  async (closedBecause) => {
    const { seeker, owner, listing } = await newPair();
    const params = await ask(seeker, listing);
    await acceptViewing(owner, await proposeViewing(seeker, params, moscowTime(market, 2)));
    if (closedBecause === 'blocked') await seeker.call(api.conversations.block, { params });
    else if (closedBecause === 'listing_archived') await owner.archiveListing(listing.id);
    else await market.curator.call(api.desk.suspend, { params: seeker, body: { reason: 'Рассылает спам' } });

    expect(await readConversation(owner, params)).toMatchObject({ closedBecause, viewing: null });
    await expect(reply(owner, params, 'Алло')).rejects.toThrow(/conversation_(blocked|closed)/);
    expect((await inboxOf(owner))[0]).toMatchObject({ kind: 'viewing_declined' });
  },
);

it('stays with the company when its member leaves', async () => {
  const [admin, seeker] = [await market.newPerson(), await market.newPerson()];
  const company = await createCompany(admin);
  const broker = await hire(admin, company, await market.newPerson('Брокер'));
  const listing = await market.publish({ companyId: company.id }, admin);
  await assign(admin, company, [listing], broker);
  const params = await ask(seeker, listing, 'Вопрос');
  await reply(broker, params, 'Ответ');
  await removeMember(admin, company, broker);

  await expect(wordsIn(broker, params)).rejects.toThrow('404');
  expect((await admin.call(api.conversations.messages, { params })).items[0]).toMatchObject({ authorName: 'Брокер' });
  await ask(seeker, listing);
  expect((await inboxOf(admin))[0]).toMatchObject({ conversationId: params.id });

  // As it stands while a long handover has not reached it.
  await market.services.db
    .updateTable('conversations')
    .set({ ownerId: broker.id })
    .where('id', '=', params.id)
    .execute();
  await reply(seeker, params, 'Не для бывших');
  expect(JSON.stringify(await inboxOf(broker))).not.toContain('Не для бывших');
});
