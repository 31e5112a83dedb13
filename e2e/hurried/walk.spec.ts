import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { dealsApi } from '#shared/deals/deals-api';
import { favouritesApi } from '#shared/favourites/favourites-api';
import { listingsApi } from '#shared/listings/listings-api';
import { Random } from '../../server/src/utils/random.ts';
import { advance, moscowTime, proposeSigning, readDeal } from '../../server/test/actors/deals.ts';
import type { Person } from '../../server/test/person.ts';
import { sheet } from '../deals/room-steps.ts';
import { addOnePhoto, button, field, fillShortForm, shown } from '../listings/form-steps.ts';
import { expect, test } from '../support/test.ts';
import { HurriedUser } from './hurried-user.ts';

const SEED = Number(process.env.WALK_SEED ?? 16);
const TITLE = 'Склад у кольцевой';

test(`from a draft to a signing time in a hurry, the server holds only what was shown (seed ${SEED})`, async ({
  market,
  open,
}) => {
  test.slow();
  const random = new Random(SEED);
  const users: HurriedUser[] = [];
  async function hurried(path: string, as: Person, wide = false) {
    const user = await new HurriedUser(await open(path, { as, wide }), random).spoilNetwork();
    users.push(user);
    return user;
  }

  const listing = await test.step('the owner submits', async () => {
    const owner = await hurried('/submissions/new', market.owner);
    await fillShortForm(owner.page, TITLE);
    await addOnePhoto(owner.page);
    owner.means(/^POST \/api\/listings$/, /^PATCH \/api\/listings\//, /\/submit$/);
    await owner.insist(() => owner.tap(button(owner.page, 'Submit')), shown(owner.page, /^In review$/));
    const { items } = await market.owner.call(cabinetApi.listings, { query: {} });
    expect(items).toMatchObject([{ title: TITLE, status: 'in_review' }]);
    return { id: items[0]!.id };
  });

  await test.step('the curator approves it, while the queue changes', async () => {
    const other = await market.newPerson();
    const [withdrawn, unread] = [await other.submitListing(), await other.submitListing({ title: 'Не прочитано' })];
    const curator = await hurried(`/curator?open=${listing.id}`, market.curator, true);
    await expect(button(curator.page, 'Approve')).toBeEnabled();
    await other.call(listingsApi.withdraw, { params: withdrawn });
    curator.means(new RegExp(`${listing.id}/approve$`));
    await curator.insistUntil(
      () => curator.tap(button(curator.page, 'Approve')),
      async () => (await market.owner.listing(listing.id)).status === 'published',
    );
    expect((await other.listing(unread.id)).status).toBe('in_review');
  });

  const deal = await test.step('the seeker saves it, starts a deal, writes and offers', async () => {
    const seeker = await hurried(`/listings/${listing.id}`, market.seeker);
    const { page } = seeker;
    seeker.means(/^PUT \/api\/favourites\//);
    const heart = (pressed: boolean) => page.getByRole('button', { name: 'Favourite', exact: true, pressed });
    // The heart fills at the tap, and empties again if no reply comes.
    await seeker.insist(
      () => seeker.tap(heart(false)),
      () => seeker.outcomes.includes('answered'),
    );
    await expect(heart(true)).toBeVisible();
    seeker.means(/^POST \/api\/deals$/);
    await seeker.insist(() => seeker.tap(button(page, 'Start deal')), field(page, 'Message'));
    const params = { id: page.url().split('/').at(-1)! };

    seeker.means(/\/messages$/);
    const messages = ['Добрый день', 'Есть ли пандус?'];
    for (const text of messages) {
      await field(page, 'Message').fill(text);
      await seeker.insist(() => seeker.tap(button(page, 'Send')), page.getByRole('log').getByText(text));
      await expect(field(page, 'Message')).toHaveValue('');
    }

    seeker.means(/\/offers$/);
    await seeker.insist(() => seeker.tap(button(page, 'Terms and documents')), button(page, 'Make an offer'));
    await seeker.tap(button(page, 'Make an offer'));
    await sheet(page).getByLabel('Price').fill('15 000 000');
    await seeker.insist(() => seeker.tap(button(page, 'Send the offer')), page.locator('kv-offer-card'));

    const thread = await market.owner.call(dealsApi.messages, { params, query: {} });
    expect(thread.items.flatMap(({ kind, text }) => (kind === 'message' ? text : [])).toReversed()).toEqual(messages);
    expect((await market.seeker.call(dealsApi.mine, { query: {} })).items).toHaveLength(1);
    expect(await market.seeker.call(favouritesApi.ids)).toEqual({ listingIds: [listing.id] });
    return params;
  });

  const owner = await hurried(`/deals/${deal.id}`, market.owner);
  const { page } = owner;
  const acceptOn = (card: string) => page.locator(card).getByRole('button', { name: 'Accept', exact: true });

  await test.step('the owner accepts the request, and not the offer that slides into its place', async () => {
    owner.means(new RegExp(`${deal.id}/accept$`));
    await acceptOn('kv-step-card').waitFor();
    await owner.insist(() => owner.tap(acceptOn('kv-step-card')), shown(page, 'You accepted the request'));
    await expect(sheet(page)).toBeHidden();
    const unchanged = { terms: { price: 30_000_000 }, offer: { price: 15_000_000 } };
    expect(await readDeal(market.owner, deal)).toMatchObject(unchanged);
  });

  await test.step('the offer is replaced under the question, and agreed only once it is shown', async () => {
    owner.means(/\/offers\/[^/]+\/accept$/);
    await owner.tap(acceptOn('kv-offer-card'));
    await expect(sheet(page)).toContainText(/15\s000\s000/);
    await market.seeker.call(dealsApi.makeOffer, { params: deal, body: { price: 12_000_000 } });
    await owner.tap(sheet(page).getByRole('button', { name: 'Accept' }));
    await expect.poll(() => owner.outcomes).toHaveLength(1);
    expect((await readDeal(market.owner, deal)).terms.price).toBe(30_000_000);
    await expect(page.locator('kv-offer-card')).toContainText(/12\s000\s000/);

    await owner.insistUntil(
      async () => {
        await owner.tap(acceptOn('kv-offer-card'));
        await expect(sheet(page)).toContainText(/12\s000\s000/);
        await owner.tap(sheet(page).getByRole('button', { name: 'Accept' }));
      },
      async () => (await readDeal(market.owner, deal)).terms.price === 12_000_000,
    );
  });

  await test.step('a signing time is accepted, and stays so', async () => {
    for (const stage of ['curator_assigned', 'documents_check'] as const) await advance(market.curator, deal, stage);
    const { appointmentId } = await proposeSigning(market.seeker, deal, moscowTime(market, 3));
    owner.means(new RegExp(`${appointmentId}/accept$`));
    const appointments = async () =>
      (await market.seeker.call(dealsApi.appointments, { params: deal, query: {} })).items;
    await owner.insistUntil(
      () => owner.tap(acceptOn('kv-appointment-card')),
      async () => (await appointments())[0]?.status === 'accepted',
    );
    expect(await appointments()).toMatchObject([{ id: appointmentId, status: 'accepted' }]);
  });

  expect(users.flatMap((user) => user.unmeant)).toEqual([]);
});
