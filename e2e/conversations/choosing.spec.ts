import type { Page } from '@playwright/test';
import { api } from '#shared/api';
import { screens } from '#shared/site/screens';
import { ask, book, openAllWeek, readConversation, reply } from '../../server/test/actors/conversations.ts';
import { moscowTime } from '../../server/test/actors/deals.ts';
import { bringIn, fileInto, readShortlist, startShortlist } from '../../server/test/actors/shortlists.ts';
import { expectStage, press, pressInSheet, sheet, write } from '../deals/room-steps.ts';
import { untilHeld } from '../phone/offline-steps.ts';
import { toastButton } from '../support/hurry.ts';
import { addPhotos, photoFile } from '../support/photos.ts';
import { expect, expectAccessible, expectFits, screenshot, test } from '../support/test.ts';

const link = (page: Page, name: string | RegExp) =>
  page.getByRole('link', { name, exact: true }).filter({ visible: true }).first();
const log = (page: Page) => page.getByRole('log');

const STREETS = [
  'Тверской',
  'Арбате',
  'Пятницкой',
  'Ленинском',
  'Покровке',
  'Таганке',
  'Сретенке',
  'Остоженке',
  'Лубянке',
  'Полянке',
];

test('two colleagues go from ten questions to five viewings in a day, a shared link and one deal', async ({
  market,
  open,
}) => {
  test.slow();
  const [anna, boris] = [await market.newPerson('Анна Соколова'), await market.newPerson('Борис Ким')];
  const owners = [await market.newPerson('Игорь Лебедев'), await market.newPerson('Ольга Юдина')];
  const places = [];
  for (const [index, street] of STREETS.entries()) {
    // The fourth is 8 km from the rest.
    const lat = index === 3 ? 55.6858 : 55.7577 + index / 2000;
    const facts = { type: 'free_use', dealKind: 'rent', title: `Кафе на ${street}`, price: 300_000, lat } as const;
    const owner = owners[index === 3 ? 1 : 0]!;
    places.push({ ...(await market.publish(facts, owner)), owner });
  }
  const [first, , , far] = places as [(typeof places)[0], unknown, unknown, (typeof places)[0]];
  const list = await startShortlist(anna, 'Кофейня');
  await bringIn(anna, list, boris);
  const page = await open(screens.listing(first.id), { as: anna });
  const colleague = await open(screens.ask(places[5]!.id), { as: boris, wide: true });

  await test.step('ten questions, and no deal', async () => {
    await link(page, 'Ask').click();
    await expect(page.getByText('Curators read it only if it is reported or becomes a deal')).toBeVisible();
    for (const [index, { id }] of places.entries()) {
      const asker = index < 5 ? page : colleague;
      if (index % 5 > 0) await asker.goto(screens.ask(id));
      await press(asker, 'Is there extraction?');
      await expect(log(asker)).toContainText('Is there extraction?');
    }
    expect((await market.curator.call(api.deals.curated)).items).toEqual([]);
  });

  const owner = await open('/conversations', { as: first.owner });
  await test.step('the owner answers, and sets weekly hours', async () => {
    await link(owner, /Кафе на Тверской.*Is there extraction\?.*Your move.*Unread messages: 1/).click();
    await write(owner, 'Да, выведена на крышу');
    await expect(owner.locator('kv-asked-facts')).toContainText('Extraction: Yes');
    await link(owner, 'Viewing hours').click();
    for (const day of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']) await press(owner, day);
    await expectAccessible(owner);
    await press(owner, 'Save');
    await expect(owner.getByText('Viewing hours saved')).toBeVisible();
    await expect(owner.locator('kv-hours-page')).toHaveCount(0);
  });

  await test.step('the owner adds a day, leaves without saving, and is asked', async () => {
    await link(owner, 'Viewing hours').click();
    await press(owner, 'Sun');
    await owner.goBack();
    const save = toastButton(owner, 'Save');
    await save.waitFor();
    await owner.getByRole('button', { name: 'Back' }).filter({ visible: true }).click({ trial: true });
    await save.click();
    await expect
      .poll(async () => (await first.owner.call(api.viewings.hours, { params: { id: first.id } })).hours)
      .toHaveLength(7);
    for (const place of [places[1]!, places[2]!, places[4]!]) await openAllWeek(place.owner, place, '10:00', '18:00');
  });

  const day = moscowTime(market, 3);
  const dayName = new Date(day).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'short',
    timeZone: 'Europe/Moscow',
  });
  async function pick(place: { id: string }, time: string) {
    await page.goto(screens.ask(place.id));
    await expect(log(page)).toContainText('Is there extraction?');
    await press(page, 'Arrange a viewing');
    await expect(sheet(page)).toContainText(place === far ? 'Propose a viewing' : 'Book a viewing');
    await sheet(page)
      .getByRole('button', { name: new RegExp(`\\D${dayName}`) })
      .click();
    await sheet(page).getByRole('button', { name: time }).click();
  }

  await test.step('four viewings are booked, and a fifth is moved after a warning', async () => {
    for (const [index, time] of [
      [0, '10:00'],
      [1, '11:00'],
      [2, '12:00'],
      [4, '17:00'],
    ] as const) {
      await pick(places[index]!, time);
      await expect(log(page)).toContainText(new RegExp(`You booked a viewing on .*${time}`));
    }
    await pick(far, '12:00');
    await press(page, 'Propose');
    await expect(sheet(page)).toContainText(/Overlaps “Кафе на Пятницкой” at 12:00. 8.1 km apart/);
    await sheet(page).getByRole('button', { name: 'Cancel' }).click();
    await sheet(page).getByRole('button', { name: '14:00' }).click();
    await pressInSheet(page, 'Propose');

    const other = await open('/inbox', { as: far.owner });
    await link(other, /^Viewing proposed.*/).click();
    await press(other, 'Accept');
    await expect(page.getByText('Both sides agreed')).toBeVisible();
    await expectAccessible(page);
    await expectFits(page);
  });

  await test.step('the day’s agenda, and a checklist filled in with no connection', async () => {
    await fileInto(boris, list, first);
    await link(page, 'Agenda').click();
    await expect(page.locator('kv-engagement-card h2')).toHaveText([/^10/, /^11/, /^12/, /^14/, /^17/]);
    await expect(link(page, /^Call \+7/)).toBeVisible();
    const download = page.waitForEvent('download');
    await press(page, 'Add all to the calendar');
    expect((await download).suggestedFilename()).toBe('Agenda.ics');
    await expectAccessible(page);
    await expectFits(page);

    await page.context().setOffline(true);
    await link(page, 'Checklist').click();
    await page
      .getByRole('group', { name: 'Extraction runs to the roof' })
      .getByRole('button', { name: 'In order' })
      .click();
    await page.getByLabel('Notes').fill('Светло, рядом метро');
    await addPhotos(page, [await photoFile(7)]);
    await expectAccessible(page);
    await expectFits(page);
    await press(page, 'Add to the shortlist');
    await expect(page.getByText('It will be sent once you are online')).toBeVisible();
    await press(page, 'Back');
    await page.context().setOffline(false);
    await expect(page.getByText('Your notes are in the shortlist “Кофейня”')).toBeVisible();
  });

  await test.step('the colleague reads the notes, and a link goes to somebody with no account', async () => {
    await colleague.goto(screens.shortlist(list.id));
    await expect(colleague.locator('kv-item-card')).toContainText('Светло, рядом метро');
    const [item] = (await boris.call(api.shortlists.get, { params: list })).items;
    expect(item).toMatchObject({ status: 'viewed', notes: [{ photoIds: [expect.any(String)] }] });
    await page.goto(screens.shortlist(list.id));
    await press(page, 'Share');
    await press(page, 'Make a link');
    const guest = await open(await sheet(page).getByRole('textbox').inputValue());
    await expect(guest.locator('kv-item-card')).toContainText(first.title);
    await expect(guest.getByText('Светло')).toHaveCount(0);
  });

  await test.step('one deal, which is all that curators see', async () => {
    await page.goto('/conversations');
    const conversation = link(page, /^Кафе на Тверской.*/);
    await expect(conversation).toBeVisible();
    await expectAccessible(page);
    await conversation.click();
    await press(page, 'Start deal');
    await pressInSheet(page, 'Start deal');
    await expectStage('Requested', page, owner);
    await expect(log(owner)).toContainText('The conversation is now part of the deal, and curators can read it');

    const curator = await open('/curator/deals?view=all', { as: market.curator, wide: true });
    await expect(curator.locator('kv-deal-row')).toHaveText([/Кафе на Тверской/]);
    await curator.locator('kv-deal-row a').click();
    await expect(log(curator)).toContainText(/Is there extraction\?.*Да, выведена на крышу.*booked a viewing/s);
    const [unrelated] = (await boris.call(api.conversations.list)).items;
    await expect(readConversation(market.curator, unrelated!)).rejects.toThrow('404');
  });
});

test('an owner’s answer becomes an edit, and a report lets a curator read', async ({ market, open }) => {
  const listing = await market.publish({ type: 'retail', title: 'Магазин у метро' });
  const conversation = await ask(market.seeker, listing, 'Есть ли вытяжка?', 'extraction');
  await ask(market.seeker, listing, 'Какая выделенная мощность?', 'powerKw');
  const path = screens.thread({ dealId: null, conversationId: conversation.id });
  const page = await open(path, { as: market.owner, language: 'ru' });

  await press(page, 'Ответить');
  await press(page, 'Нет');
  await page.getByLabel('Мощность').fill('25');
  await expectAccessible(page);
  await pressInSheet(page, 'Отправить ответ');
  await expect(log(page)).toContainText(/Вытяжка: Нет\s+Мощность: 25\sкВт/);
  await screenshot(page, 'conversation-owner');
  await press(page, 'Добавить в объявление');
  await pressInSheet(page, 'Добавить в объявление');
  await expect(page.getByText('Правка отправлена на проверку')).toBeVisible();
  expect(await market.owner.listing(listing.id)).toMatchObject({ status: 'in_review', extraction: false, powerKw: 25 });

  await reply(market.seeker, conversation, 'Грубость');
  await expect(log(page)).toContainText('Грубость');
  await press(page, 'Другие действия');
  await press(page, 'Пожаловаться на другую сторону');
  await press(page, 'Грубость или спам');
  await pressInSheet(page, 'Отправить жалобу');
  const curator = await open('/curator/reports', { as: market.curator, wide: true });
  await link(curator, 'Read the conversation').click();
  await expect(log(curator)).toContainText('Грубость');
  await expect(curator.getByRole('textbox')).toHaveCount(0);
});

test('a checklist outlives a restart, a lost reply and its listing, and arrives once', async ({ market, open }) => {
  const { owner, seeker } = market;
  const listing = await market.publish();
  await openAllWeek(owner, listing);
  await book(seeker, listing, moscowTime(market, 2, '12:00'));
  const page = await open('/agenda', { as: seeker });
  await link(page, 'Checklist').click();
  await page.route('**/api/**', (route) => route.abort());
  await page.getByLabel('Notes').fill('Сыро в подвале');
  await addPhotos(page, [await photoFile(3)]);
  await expect(page.locator('kv-photo-editor img')).toBeVisible();
  await press(page, 'Add to the shortlist');
  await press(page, 'Back');
  await expect(page.getByText('Notes that are not in a shortlist yet')).toBeVisible();
  await owner.archiveListing(listing.id);

  await untilHeld(page, /sendingKey/);
  await page.goto('about:blank');
  await page.unroute('**/api/**');
  await page.route('**/notes', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const lost = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/notes'));
  await page.goto('/search');
  await lost;
  await page.reload();
  await expect(page.getByText('Your notes are in the shortlist “Viewings”')).toBeVisible();
  const lists = (await seeker.call(api.shortlists.list)).items;
  expect(lists).toHaveLength(1);
  expect((await readShortlist(seeker, lists[0]!)).items).toMatchObject([
    { notes: [{ text: expect.stringContaining('Сыро в подвале'), photoIds: [expect.any(String)] }] },
  ]);
});
