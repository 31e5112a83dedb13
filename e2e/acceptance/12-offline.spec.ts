import { button, field, shown } from '../listings/form-steps.ts';
import { untilHeld, untilInstalled, untilStored } from '../phone/offline-steps.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

test('Acceptance check 12: started in airplane mode, Search shows its cache and Submit is disabled', async ({
  market,
  open,
}) => {
  const { id, title } = await market.publish({ title: 'Офис, который виден без сети' });
  const online = await open(`/listings/${id}`, { as: await market.newPerson(), serviceWorker: true });
  await untilHeld(online, new RegExp(`"listing ${id}"`));
  await button(online, 'Back').click();
  await expect(online.getByRole('article').filter({ hasText: title })).toBeVisible();
  await untilHeld(online, /^\{"key":"search/);
  await untilStored(online, 'public-photos');
  await untilInstalled(online);

  const device = online.context();
  await online.close();
  await device.setOffline(true);
  const page = await device.newPage();
  await page.goto('/search');

  const card = page.getByRole('article').filter({ hasText: title });
  await expect(card).toBeVisible();
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 240);
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await expect(shown(page, /^Saved (just now|\d+ minutes? ago)$/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'offline-search');

  await card.getByRole('link').click();
  await expect(button(page, 'Start deal')).toBeDisabled();
  await page.getByRole('link', { name: 'Calculator' }).click();
  await page.getByRole('textbox', { name: /monthly rent/i }).fill('120 000');
  await expect(shown(page, '14.4%')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Start deal')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'My account' }).click();
  await page.getByRole('link', { name: 'New submission' }).click();
  await field(page, 'Title').fill('Набрано без сети');
  await expect(button(page, 'Submit')).toBeDisabled();
  await expect(button(page, 'Save draft')).toBeEnabled();

  await device.setOffline(false);
  await expect(button(page, 'Submit')).toBeEnabled();
  await expect(shown(page, /^Offline$/)).toBeHidden();
});
