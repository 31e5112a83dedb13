import { searchApi } from '#shared/search/search-api';
import { ask } from '../../server/test/actors/conversations.ts';
import { dealAt } from '../../server/test/actors/deals.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

test('the overview shows the funnel, what was not found and who is busy', async ({ market, open }) => {
  const { seeker, curator, services } = market;
  await ask(seeker, await market.publish());
  await dealAt(market, 'signed');
  await seeker.call(searchApi.list, { query: { city: 'тверь', types: ['warehouse'], areaFrom: 998, q: 'рампа' } });
  await services.emptySearches.write();

  for (const wide of [true, false]) {
    const page = await open('/curator/overview', { as: curator, language: 'ru', wide, dark: !wide });
    const week = page.getByRole('row', { name: 'Эта неделя' });
    await expect(week).toContainText(/Вопросы\s1.*Подписания\s1/);
    await expect(page.getByRole('row', { name: 'Тверь' })).toContainText(/от 1\s?000 м² · со словами/);
    const load = page.getByRole('row').last();
    await expect(load).toContainText(/Сделки\s1.*Решения\s2/);
    await load.scrollIntoViewIfNeeded();
    await expectAccessible(page);
    await screenshot(page, `desk-measures-${wide ? 'wide' : 'phone'}`);
  }
});

test('only the demo offers to sign in as each role', async ({ newMarket, open }) => {
  const real = await open('/sign-in');
  await expect(real.getByRole('textbox')).toBeVisible();

  const page = await open('/sign-in', { market: await newMarket({}, { isDemo: true }), language: 'ru' });
  const role = page.getByRole('button', { name: 'Директор агентства' });
  await expect(role).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'sign-in-demo');
  await role.click();
  await expect(page.getByText('agency@example.com')).toBeVisible();
  await expect(real.getByText('Try the demo as')).toBeHidden();
});
