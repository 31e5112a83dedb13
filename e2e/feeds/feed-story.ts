import type { Page } from '@playwright/test';
import { api } from '#shared/api';
import { openAgency, readTeam } from '../../server/test/actors/companies.ts';
import type { Crm } from '../../server/test/actors/feeds.ts';
import { expect, expectAccessible, screenshot, test, type Market, type Open } from '../support/test.ts';

export const status = (page: Page) => page.locator('kv-feed-status');
export const SOON = { timeout: 90_000 };

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Approves sheet after sheet, until only flagged submissions are left. */
async function approveSheets(desk: Page) {
  const approve = desk.getByRole('button', { name: /^Approve · [1-9]/ });
  const empty = desk.getByText('Nothing to approve at a glance');
  await desk.getByRole('link', { name: 'Contact sheet' }).click();
  for (;;) {
    await expect(approve.or(empty)).toBeVisible(SOON);
    if (await empty.isVisible()) return;
    await approve.click();
    const nextSheet = desk.waitForResponse((reply) => reply.request().method() === 'GET' && /sheet/.test(reply.url()));
    await button(desk, 'Approve').click();
    await nextSheet;
    await expect(desk.getByRole('dialog')).toBeHidden();
  }
}

/** An agency's feed from connection to repair. `cutCount` offers become 3% cheaper. Gives the number published. */
export async function followFeed(market: Market, open: Open, crm: Crm, cutCount: number) {
  const { company, admin, broker } = await openAgency(market);
  const all = crm.offers.map((offer) => ({
    ...offer,
    agent: { email: offer.id % 2 ? broker.email : 'new@example.com' },
  }));
  crm.offers = all;
  await market.services.startJobs();
  const page = await open('/import', { market, as: admin, wide: true });
  const desk = await open('/curator', { market, as: market.curator, wide: true });
  const update = () => button(page, 'Update now').click();
  const inSearch = async () => (await market.guest.call(api.search.list, { query: {} })).total;
  const published = () =>
    market.services.db
      .selectFrom('listings')
      .innerJoin('listingSources', 'listingId', 'id')
      .select(['externalId', 'price'])
      .where('status', '=', 'published')
      .orderBy('externalId')
      .execute();

  await test.step('connected', async () => {
    await page.getByRole('link', { name: 'Connect a feed' }).click();
    await page.getByLabel('The feed’s address').fill('our crm');
    await page.keyboard.press('Enter');
    await expect(page.getByText('Enter an address such as')).toBeVisible();
    await page.getByLabel('The feed’s address').fill(crm.url);
    await button(page, 'Connect').dblclick();
    await expect(status(page)).toContainText('New, sent to review', SOON);
    await expect(page.locator('kv-unknown-agents')).toContainText('new@example.com');
    await screenshot(page, 'feed-connected');
    await button(page, 'Invite: new@example.com').dblclick();
    await expect(page.locator('kv-unknown-agents').getByRole('status')).toHaveText('Invited');
    expect((await readTeam(admin, company)).invitations).toMatchObject([
      { identifier: 'new@example.com', role: 'broker' },
    ]);
  });

  const before = await test.step('published', async () => {
    await desk.reload();
    await approveSheets(desk);
    return published();
  });
  await expect.poll(inSearch).toBe(before.length);

  await test.step('repriced, in under ten of the curator’s clicks and with none leaving search', async () => {
    const cut = new Set(before.slice(0, cutCount).map(({ externalId }) => externalId));
    for (const offer of all) if (cut.has(`A-${offer.id}`)) offer.price = Math.round((offer.price ?? 200_000) * 0.97);
    await update();
    await expect(status(page)).toContainText(new RegExp(`New prices\\s*${cutCount}(?!\\d)`), SOON);
    expect(await published()).toEqual(before);
    expect(await inSearch()).toBe(before.length);

    await desk.goto('/curator');
    await desk.getByRole('link', { name: `Prices · ${cutCount}` }).click();
    await desk.getByRole('checkbox', { name: 'Select the unflagged' }).click();
    await expect(desk.getByRole('button', { name: /^Approve · [1-9]/ })).toBeVisible();
    const flagged = desk.locator('tbody').getByRole('checkbox', { checked: false });
    const clickCount = 4 + (await flagged.count());
    expect(clickCount).toBeLessThan(10);
    for (const box of (await flagged.all()).reverse()) await box.click();
    await screenshot(desk, 'feed-prices');
    await button(desk, `Approve · ${cutCount}`).click();
    await button(desk, 'Approve').click();
    await expect(desk.getByText('No price change waits')).toBeVisible(SOON);
    expect((await published()).filter(({ price }, place) => price! < before[place]!.price!)).toHaveLength(cutCount);
    expect(await inSearch()).toBe(before.length);
  });

  await test.step('broken', async () => {
    crm.answer = (reply) => reply.end('<html>Ведутся работы</html>');
    await update();
    await expect(status(page)).toContainText('a web page, not a feed', SOON);
    await screenshot(page, 'feed-broken');
    const inbox = await open('/inbox', { market, as: admin });
    await inbox.getByRole('link', { name: /a web page, not a feed/ }).click();
    await expect(status(inbox)).toContainText('Your listings stay as they are');

    crm.answer = undefined;
    crm.offers = all.slice(0, all.length / 2);
    await update();
    await expect(status(page)).toContainText('listings would be archived', SOON);
    await expect(page.locator('.outdated')).toHaveCount(0);
    await expectAccessible(page);
    await screenshot(page, 'feed-held');
    expect(await inSearch()).toBe(before.length);
  });

  await test.step('mended', async () => {
    crm.offers = all;
    await update();
    await expect(status(page)).toContainText('Up to date', SOON);
    await expect(page.getByRole('list', { name: 'History' }).getByRole('listitem')).toHaveCount(5);
    await screenshot(page, 'feed-mended');
    expect(await inSearch()).toBe(before.length);
  });
  return before.length;
}
