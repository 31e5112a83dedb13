import { api } from '#shared/api';
import { addUnit, CENTRE, publishBuilding } from '../../server/test/actors/buildings.ts';
import { AGENCY, createCompany } from '../../server/test/actors/companies.ts';
import { openFilters } from '../search/search-screen.ts';
import { expect, expectAccessible, expectFits, screenshot, test } from '../support/test.ts';
import { addOnePhoto, answer, button, field, pickTown, shown, unfold } from './form-steps.ts';

const NAME = 'БЦ «Химки <Плаза>»';

test('a building goes from its owner through a curator to one card in Search', async ({ market, open }) => {
  test.slow();
  const owner = await open('/buildings', { as: market.owner });
  await owner.getByRole('link', { name: 'Add a building' }).click();
  await field(owner, 'Name').fill(NAME);
  await pickTown(owner, 'Химки');
  await field(owner, 'Year built').fill('2012');
  await addOnePhoto(owner);
  await field(owner, 'Description').fill('Бизнес-центр у шоссе с охраной и подземной парковкой.');
  await expectAccessible(owner);
  await screenshot(owner, 'building-form');
  await button(owner, 'Continue to units').click();

  await owner.getByRole('link', { name: 'Add a unit' }).click();
  await field(owner, 'Unit number').fill('201');
  await field(owner, 'Floor').fill('2');
  await field(owner, 'Area').fill('40');
  await owner.goBack();
  await owner.getByRole('link', { name: 'Add a unit' }).click();
  await expect(field(owner, 'Area')).toHaveValue('40');
  await field(owner, 'Rent a month').fill('100 000');
  await expectAccessible(owner);
  await screenshot(owner, 'unit-form');
  await button(owner, 'Submit').dblclick();
  await expect(owner.getByRole('link', { name: /Office 201.*In review/ })).toHaveCount(1);

  const [params] = (await market.owner.call(api.buildings.mine)).items;
  const [first] = (await market.owner.call(api.buildings.get, { params: params! })).units;
  const curator = await open(`/curator?open=${first!.id}`, { as: market.curator, wide: true });
  await expect(curator.getByRole('heading', { name: `New building: ${NAME}` })).toBeVisible();
  await screenshot(curator, 'building-review');
  await curator.getByRole('button', { name: 'Approve' }).click();
  await expect(owner.getByText('1 free unit')).toBeVisible();

  for (const unit of [
    { unit: '301', floor: 3, areaM2: 700, price: 1_400_000, availableFrom: '2099-03-01' },
    { unit: '501', floor: 5, areaM2: 6000, minAreaM2: 500, price: 9_000_000 },
  ])
    await market.curator.approve(await addUnit(market.owner, params!, unit));
  await market.publish({ type: 'warehouse', dealKind: 'rent', areaM2: 6000, minAreaM2: 500, price: 6_000_000 });

  const seeker = await open('/search?areaFrom=500&areaTo=1500', { language: 'ru' });
  await expect(seeker.getByRole('status').filter({ hasText: '3 помещения' })).toBeVisible();
  await expect(seeker.getByRole('article')).toContainText(['от 500 до 6 000 м²', '2 помещения']);
  await screenshot(seeker, 'building-card');
  await seeker.getByRole('link', { name: NAME }).click();
  await expect(seeker.locator('kv-unit-rows')).toContainText([/Офис 301.*01\.03\.2099.*Офис 501/, 'Офис 201']);
  await expectAccessible(seeker);
  await screenshot(seeker, 'building');
  await expectFits(seeker);
  await seeker.getByRole('link', { name: /Офис 501/ }).click();
  await seeker.locator('kv-neighbours-card').scrollIntoViewIfNeeded();
  await expect(seeker.locator('kv-neighbours-card a')).toContainText(['Офис 201', 'Офис 301', NAME]);
  await screenshot(seeker, 'building-neighbours');

  await owner.getByRole('link', { name: 'Edit' }).click();
  await field(owner, 'Year built').fill('2014');
  await button(owner, 'Save').click();
  await expect(shown(owner, 'Changes wait for a curator')).toBeVisible();
  await curator.getByRole('link', { name: NAME }).click();
  await expect(shown(curator, 'Year built: 2012 → 2014')).toBeVisible();
  await screenshot(curator, 'building-changes');
  await button(curator, 'Approve').click();
  await expect(owner.getByText('Changes wait for a curator')).toHaveCount(0);

  const draft = await market.owner.draftListing();
  await owner.goto(`/submissions/${draft.id}/edit`);
  await owner.getByRole('combobox', { name: 'Building' }).selectOption({ label: NAME });
  await unfold(owner, 'Parts and moving in');
  await field(owner, 'Smallest part').fill('20');
  await owner.getByLabel('Available from').fill('2099-05-01');
  await button(owner, 'Save draft').click();
  const joined = { buildingName: NAME, city: 'Химки', minAreaM2: 20, availableFrom: '2099-05-01' };
  await expect.poll(() => market.owner.listing(draft.id)).toMatchObject(joined);

  const mover = await open('/search?areaFrom=500&areaTo=1500');
  const filters = await openFilters(mover);
  await filters.getByText('About the premises').click();
  await filters.getByLabel('Free by this date').pressSequentially('01012098');
  await screenshot(mover, 'date-filter');
  await filters.getByRole('button', { name: 'Show 2 listings' }).click();
  await expect(mover).toHaveURL(/availableFrom=2098-01-01/);
  await expect(mover.getByRole('article')).toHaveCount(2);

  const link = await open(`/buildings/${params!.id}`, { wide: true, language: 'ru', dark: true });
  await expect(shown(link, '2014')).toBeVisible();
  await screenshot(link, 'building-wide');
  const content = (name: string) => link.locator(`meta[property="og:${name}"]`).getAttribute('content');
  expect(await content('title')).toBe(`${NAME} — 3 свободных помещения, от 40 до 6 000 м²`);
  expect((await fetch((await content('image'))!)).headers.get('content-type')).toBe('image/jpeg');
});

test('an edit to a building is counted in the queue, returned, and discarded', async ({ market, open }) => {
  const unit = {
    photos: [await market.owner.uploadPhoto()],
    description: 'Офис с отделкой и окнами во двор, готов к въезду.',
  };
  const asImported = { photos: [], description: '' };
  const { building: params } = await publishBuilding(market, [unit], asImported);
  const curator = await open('/curator', { as: market.curator });
  await expect(shown(curator, 'The queue is empty')).toBeVisible();
  const owner = await open(`/buildings/${params.id}`, { as: market.owner });
  await owner.getByRole('link', { name: 'Edit' }).click();
  await field(owner, 'Name').fill('Ривьера');
  await button(owner, 'Save').click();
  await expect(curator.locator('kv-curator-nav').getByRole('link', { name: /Submissions.*1/ })).toBeVisible();
  await expect(curator.getByText('The queue is empty')).toHaveCount(0);
  await screenshot(curator, 'building-queue');

  await curator.getByRole('link', { name: 'Ривьера' }).click();
  await button(curator, 'Return').dblclick();
  await curator.getByLabel('What to put right').fill('Название не совпадает с вывеской');
  await answer(curator, 'Return');
  await expect(shown(owner, 'Название не совпадает с вывеской')).toBeVisible();
  await expect(button(curator, 'Approve')).toHaveCount(0);
  await expectAccessible(owner);
  await screenshot(owner, 'building-returned');

  await button(owner, 'Discard the changes').click();
  await answer(owner, 'Discard the changes');
  await expect(owner.locator('kv-building-changes')).toHaveCount(0);
  await expect(owner.getByRole('heading', { name: CENTRE.name })).toBeVisible();
});

test('a broker adds a building in their own name or the company’s, and deletes it', async ({ market, open }) => {
  const company = await createCompany(market.owner);
  const page = await open('/buildings', { as: market.owner });
  for (const [holder, companyId] of [
    ['My own', null],
    [AGENCY.name, company.id],
  ] as const) {
    await page.getByRole('link', { name: 'Add a building' }).click();
    await expect(field(page, 'Name')).toHaveValue('');
    await field(page, 'Name').fill(NAME);
    await page.getByRole('combobox', { name: 'In whose name' }).selectOption({ label: holder });
    await pickTown(page, 'Химки');
    await addOnePhoto(page);
    await field(page, 'Description').fill('Бизнес-центр у шоссе с охраной и подземной парковкой.');
    await button(page, 'Continue to units').dblclick();
    await button(page, 'Delete the building').click();
    expect((await market.owner.call(api.buildings.mine)).items).toMatchObject([{ companyId }]);
    await answer(page, 'Delete the building');
    await expect(shown(page, 'Several units at one address?')).toBeVisible();
  }
});

test('divisible premises show a part’s price on their card, their pin and their page', async ({ market, open }) => {
  await market.publish({ type: 'warehouse', dealKind: 'rent', areaM2: 6000, minAreaM2: 500, price: 6_000_000 });
  const page = await open('/search?priceTo=1000000', { wide: true, language: 'ru' });
  await expect(page.getByRole('article')).toContainText(/от\s500\s000/);
  await expect(page.locator('.price-mark')).toHaveText(/от\s500\sтыс\.\/мес/);
  await screenshot(page, 'part-pin');
  await page.getByRole('article').getByRole('link').first().click();
  await expect(shown(page, /За всю площадь, часть — от\s500\s000/)).toBeVisible();
});
