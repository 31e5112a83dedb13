import { randomBytes } from 'node:crypto';
import { samplePhoto } from '../../server/test/person.ts';
import { button, field, shown } from '../listings/form-steps.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';
import { FakePhone, refusal } from './fake-bridge.ts';

const CAMERA = () => ({ index: 0 });

async function pickedPhoto(seed: number) {
  return { type: 0, saved: false, webPath: `data:image/jpeg;base64,${(await samplePhoto(seed)).toString('base64')}` };
}

test('a denied camera is explained with a link to settings, and the gallery still works', async ({ market, open }) => {
  const phone = new FakePhone();
  phone.methods['ActionSheet.showActions'] = CAMERA;
  const page = await open('/submissions/new', { as: await market.newPerson(), prepare: phone.install });

  phone.methods['Camera.takePhoto'] = refusal('OS-PLUG-CAMR-0006');
  await button(page, 'Add photos').click();
  await expect.poll(() => phone.callsTo('Camera.takePhoto')).toHaveLength(1);
  await expect(page.getByRole('alert')).toHaveCount(0);

  phone.methods['Camera.takePhoto'] = refusal('OS-PLUG-CAMR-0003');
  await button(page, 'Add photos').click();
  await expect(page.getByRole('alert')).toContainText('no access to the camera');
  await button(page, 'Open settings').click();
  await expect
    .poll(() => phone.callsTo('NativeSettings.open'))
    .toEqual([{ optionAndroid: 'application_details', optionIOS: 'app' }]);
  await expectAccessible(page);
  await screenshot(page, 'camera-denied');

  phone.methods['Camera.chooseFromGallery'] = async () => ({ results: [await pickedPhoto(1), await pickedPhoto(2)] });
  await button(page, 'Choose from gallery').click();
  await expect(page.locator('[data-state=done]')).toHaveCount(2);
  expect(phone.callsTo('Camera.chooseFromGallery')).toMatchObject([{ limit: 15, allowMultipleSelection: true }]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('an app killed behind the camera reopens on its form, with what was typed', async ({ market, open }) => {
  const phone = new FakePhone();
  phone.methods['ActionSheet.showActions'] = CAMERA;
  phone.methods['Camera.takePhoto'] = () => new Promise(() => undefined);
  const page = await open('/submissions/new', { as: await market.newPerson(), prepare: phone.install });
  await field(page, 'Title').fill('Подвал на Мясницкой');
  await button(page, 'Add photos').click();
  await expect.poll(() => phone.callsTo('Camera.takePhoto')).toHaveLength(1);

  const restarted = await page.context().newPage();
  await page.close();
  await restarted.goto('/');
  await expect(field(restarted, 'Title')).toHaveValue('Подвал на Мясницкой');
});

test('location that is switched off disables distance, until the app resumes with it on', async ({ open }) => {
  const phone = new FakePhone();
  phone.methods['Geolocation.checkPermissions'] = refusal('OS-PLUG-GLOC-0007');
  const page = await open('/search', { prepare: phone.install });
  await page.getByRole('button', { name: /^Filters/ }).click();
  const distance = page.getByRole('textbox', { name: /distance/i });
  await expect(distance).toBeDisabled();

  phone.methods['Geolocation.checkPermissions'] = () => ({ location: 'denied', coarseLocation: 'granted' });
  phone.methods['Geolocation.getCurrentPosition'] = () => ({ coords: { latitude: 55.75, longitude: 37.62 } });
  await phone.emit(page, 'App.resume');
  await expect(distance).toBeEnabled();
});

test('a link opens a listing, which can be shared; Back closes a sheet, returns to Search, then leaves', async ({
  market,
  open,
}) => {
  const { id, title } = await market.publish({ title: 'Офис по ссылке' });
  const phone = new FakePhone();
  const page = await open('/search', { prepare: phone.install });
  await expect(page.getByRole('article').first()).toBeVisible();
  await phone.emit(page, 'App.appUrlOpen', { url: 'https://elsewhere.example/account' });
  await phone.emit(page, 'App.appUrlOpen', { url: `kvadrat://listings/${id}` });
  await expect(page.getByRole('heading', { name: title }).first()).toBeVisible();

  await page.getByRole('button', { name: 'Share' }).click();
  await expect.poll(() => phone.callsTo('Share.share')).toMatchObject([{ url: `${market.url}/listings/${id}` }]);

  await button(page, 'Photo 1 of 1').click();
  await expect(button(page, 'Zoom')).toBeVisible();
  await phone.pressBack(page);
  await expect(button(page, 'Zoom')).toBeHidden();
  await expect(page).toHaveURL(`/listings/${id}`);
  await phone.pressBack(page);
  await expect(page).toHaveURL('/search');
  expect(phone.callsTo('App.minimizeApp')).toEqual([]);
  await phone.pressBack(page);
  await expect.poll(() => phone.callsTo('App.minimizeApp')).toHaveLength(1);
});

test('a network plugin that wrongly reports no connection is overruled by the server', async ({ open }) => {
  const phone = new FakePhone();
  const probe = Promise.withResolvers<void>();
  const page = await open('/account', {
    prepare: async (device) => {
      await phone.install(device);
      // From the start, since a late reply to any request would overrule the plugin too.
      await device.route('**/api/**', (route) => probe.promise.then(() => route.continue()));
    },
  });
  await phone.emit(page, 'Network.networkStatusChange', { connected: false, connectionType: 'none' });
  await expect(shown(page, /^Offline$/)).toBeVisible();
  probe.resolve();
  await expect(shown(page, /^Offline$/)).toBeHidden();
});

test('signing out asks in the system dialog, and leaves nothing private on the phone', async ({ market, open }) => {
  const owner = await market.newPerson();
  await owner.draftListing({ title: 'Тайный черновик' });
  const phone = new FakePhone();
  const page = await open('/account', { as: owner, prepare: phone.install });
  const stored = () => [...phone.files.values(), ...phone.preferences.values()].join();
  await expect.poll(stored).toContain('Тайный черновик');

  phone.methods['Dialog.confirm'] = () => ({ value: true });
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/search');
  expect(phone.callsTo('Dialog.confirm')).toMatchObject([{ title: 'Sign out?', okButtonTitle: 'Sign out' }]);
  for (const secret of ['Тайный черновик', owner.token, owner.email]) expect(stored()).not.toContain(secret);
  await expect(owner.draftListing()).rejects.toThrow('401');
});

test('a large export reaches the share sheet whole, in slices', async ({ market, open }) => {
  const archive = randomBytes(3_500_000);
  const phone = new FakePhone();
  const page = await open('/privacy', { as: market.seeker, prepare: phone.install });
  await page.route('**/me/export', async (route) => route.fulfill({ response: await route.fetch(), body: archive }));
  await button(page, 'Download my data').click();

  await expect.poll(() => phone.callsTo('Share.share')).toHaveLength(1);
  expect(phone.callsTo('Filesystem.appendFile')).toHaveLength(1);
  const [, written = ''] = [...phone.files].find(([path]) => path.includes('shared/')) ?? [];
  expect(Buffer.from(written, 'base64').equals(archive)).toBe(true);
});
