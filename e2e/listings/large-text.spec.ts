import { expect, test } from '../support/test.ts';
import { field, shown, unfold } from './form-steps.ts';

const CAFE = { dealKind: 'rent', price: 300_000, runningCosts: 37_500, vat: 'added', deposit: 600_000 } as const;

test('at 200% text on a small phone, no figure or button is pushed off the screen', async ({ market, open }) => {
  const published = await market.publish({ ...CAFE, cadastralNumber: '77:01:0001001:1234' });
  const waiting = await market.owner.submitListing(CAFE);
  const screens = [
    [`/listings/${published.id}`, market.seeker, 'Актуальность подтверждена'],
    [`/submissions/${published.id}`, market.owner, 'Черновик'],
    [`/curator/submissions/${waiting.id}`, market.curator, 'Опубликовать'],
  ] as const;

  for (const [path, person, lastText] of screens) {
    const page = await open(path, { as: person, language: 'ru' });
    await page.setViewportSize({ width: 360, height: 740 });
    await page.addStyleTag({ content: 'html { font-size: 200% !important; }' });
    await expect(shown(page, lastText)).toBeVisible();
    const outside = await page
      .locator('.row > *, .btn, kv-status-chip')
      .evaluateAll((all) =>
        all.filter((each) => each.getBoundingClientRect().right > innerWidth).map((each) => each.textContent),
      );
    expect(outside, path).toEqual([]);
  }
});

test('a small phone shows the whole of a typed sum', async ({ market, open }) => {
  const { id } = await market.owner.draftListing({ tenantRent: 12_500_000 });
  const page = await open(`/submissions/${id}/edit`, { as: market.owner });
  await page.setViewportSize({ width: 360, height: 740 });
  await unfold(page, 'Sitting tenant');
  expect(await field(page, 'Tenant’s rent').evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
});
