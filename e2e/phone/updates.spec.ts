import { readFileSync } from 'node:fs';
import { button } from '../listings/form-steps.ts';
import { expect, test } from '../support/test.ts';
import { untilInstalled } from './offline-steps.ts';

test('the web app can be installed, and offers a newly deployed version', async ({ market, open }) => {
  const page = await open('/account', { serviceWorker: true });
  await untilInstalled(page);
  const browser = await page.context().newCDPSession(page);
  const { errors, data = '' } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ display: 'standalone', start_url: '/search' });

  const deployed = { ...JSON.parse(readFileSync('dist/app/ngsw.json', 'utf8')), timestamp: Date.now() };
  await page.context().route(`${market.url}/ngsw.json?*`, (route) => route.fulfill({ json: deployed }));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.locator('ion-toast')).toContainText('A new version is ready');
  await Promise.all([page.waitForEvent('load'), button(page, 'Update').click()]);
});
