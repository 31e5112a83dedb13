import { listingsApi } from '#shared/listings/listings-api';
import { cardsOn } from '../search/search-screen.ts';
import { expect, expectAccessible, expectFits, test } from '../support/test.ts';

const PROMISE = /^A curator checks every listing/;

test('a first visit is offered a city and a deal kind, and the next one starts with them', async ({
  newMarket,
  open,
}) => {
  const market = await newMarket({ HOME_CITY: 'Казань' });
  const kazan = { city: 'Казань', lat: 55.79, lon: 49.12 };
  await market.publish({ ...kazan, dealKind: 'rent', title: 'Сдаётся в Казани' });
  for (const title of ['Первый', 'Второй']) await market.publish({ dealKind: 'sale', city: 'Москва', title });

  const page = await open('/', { market });
  const offers = page.getByRole('group', { name: 'What you are looking for' }).getByRole('button');
  await expect(offers).toHaveText(['To rent', 'To buy', 'Казань', 'Москва']);
  await expect(page.getByText('3 listings')).toBeVisible();
  await expectFits(page);
  await expectAccessible(page);
  await offers.getByText('Казань').click();
  await offers.getByText('To rent').click();
  await expect(page.getByText(PROMISE)).toBeHidden();

  await page.route('**/main*.js', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await expect(page.locator('#kv-first-paint')).toBeAttached();
  await expect(page.locator('#kv-first-paint')).toBeHidden();
  await page.goto('/');
  await expect(cardsOn(page)).toHaveText([/Сдаётся в Казани/]);
  await expect(page).toHaveURL(/city=.+&dealKind=rent/);

  await page.goto('/search?dealKind=sale');
  await expect(cardsOn(page)).toHaveText([/Второй/, /Первый/]);
  await page.goto('/');
  await expect(cardsOn(page)).toHaveText([/Сдаётся в Казани/]);

  await page.goto('/search?dealKind=sale&priceTo=1');
  await page.getByRole('button', { name: 'Reset filters' }).click();
  await expect(page.getByText('3 listings')).toBeVisible();
  await page.goto('/');
  await expect(page, 'the city outlasts a change of the deal kind').toHaveURL(/\?city=[^&]+$/);
});

test('an empty installation invites the first listing, whose badge is green only for documents', async ({
  market,
  open,
}) => {
  const page = await open('/');
  await expect(page.getByRole('link', { name: 'List your premises' })).toHaveAttribute('href', '/submissions/new');
  await expect(page.getByRole('button', { name: 'Reset filters' })).toBeHidden();
  await expect(page.getByText(PROMISE)).toBeHidden();

  const read = await market.publish();
  const { id, revision } = await market.owner.submitListing();
  await market.curator.call(listingsApi.approve, { params: { id }, body: { revision, checks: ['ownership'] } });
  await page.reload();
  await page.getByRole('button', { name: 'Hide this note' }).click();
  await page.reload();
  const badges = cardsOn(page).locator('kv-checked-badge');
  await expect(badges).toHaveText(['Checked', 'Checked']);
  await expect(badges).toHaveClass(['chip done', 'chip']);
  await expect(page.getByText(PROMISE)).toBeHidden();

  await page.goto(`/listings/${read.id}`);
  await expect(page.locator('.pictures kv-checked-badge')).toHaveClass('chip');
  await expect(page.locator('kv-checks-card .row')).toHaveCount(0);
  await page.goto(`/listings/${id}`);
  await expect(page.locator('.pictures').getByRole('img', { name: 'Documents verified' })).toBeVisible();
});
