import type { Page } from '@playwright/test';
import { deskApi } from '#shared/desk/desk-api';
import { listingsApi } from '#shared/listings/listings-api';
import { trustApi } from '#shared/trust/trust-api';
import { button, field, shown } from '../listings/form-steps.ts';
import { doubleTap, typeInRussian } from '../support/hurry.ts';
import { readablePdf } from '../support/readable-pdf.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const pdf = (name: string) => ({ name: `${name}.pdf`, bytes: readablePdf([name]) });

/** The desk takes a second's pause for the end of typing. Here no key comes late, however busy the machine is. */
function typeSteadily() {
  let presses = 0;
  addEventListener('keydown', (key) => Object.defineProperty(key, 'timeStamp', { value: 100 * ++presses }), true);
}

test('a remark is kept from its first letter, and its letters never decide anything', async ({ market, open }) => {
  const { owner, seeker, curator } = market;
  const withdrawn = await owner.submitListing({ title: 'To be withdrawn' });
  const unread = await seeker.submitListing({ title: 'Somebody else’s', floor: 2 });
  const page = await open(`/curator?open=${withdrawn.id}`, {
    as: curator,
    wide: true,
    prepare: (device) => device.addInitScript(typeSteadily),
  });
  await expect(button(page, 'Approve')).toBeEnabled();

  // «ф» is on the key of A, and «к» on that of R.
  await typeInRussian(page, 'Фото');
  await page.keyboard.press('Escape');
  await typeInRussian(page, 'кФасад не тот');
  await expect(field(page, 'Remark')).toHaveValue('Фасад не тот');
  await owner.call(listingsApi.withdraw, { params: withdrawn });
  await expect(page.locator('kv-sheet-frame').getByRole('alert').first()).toContainText(
    'The owner has withdrawn this submission',
  );
  await expect(button(page, 'Send back')).toBeDisabled();
  await typeInRussian(page, ', фото');
  await page.keyboard.type(' and a plan');
  await expect(field(page, 'Remark')).toHaveValue('Фасад не тот, фото and a plan');
  await screenshot(page, 'desk-return-withdrawn');

  await button(page, 'Close').click();
  await button(page, 'Open the next').click();
  await expect(button(page, 'Approve')).toBeEnabled();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await typeInRussian(page, 'вот фасада');
  await page.keyboard.type('bad ticks 12', { delay: 30 });
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  expect(await seeker.listing(unread.id)).toMatchObject({ status: 'in_review' });
  await button(page, 'Approve').click();
  await expect(page.locator('ion-toast')).toContainText('Published: Somebody else’s');
});

test('a curator is told what a colleague decided meanwhile, and must choose again', async ({ market, open }) => {
  const { owner, curator, guest } = market;
  const olga = await market.newCurator('Olga');
  const params = await owner.submitListing({ title: 'A contested office' });
  const { revision } = params;
  const page = await open(`/curator?open=${params.id}`, { as: curator, wide: true });
  const photos = page.getByRole('checkbox', { name: 'Photos of these premises' });
  await photos.check();
  await page.keyboard.press('3');
  await button(page, 'Archive with a reason').click();
  await expect(page.locator('kv-question-sheet')).toContainText('A contested office');
  await field(page, 'Reason, for the owner').fill('A duplicate');

  await olga.call(listingsApi.approve, { params, body: { revision, checks: ['photos'] } });
  await button(page, 'Archive').click();
  await expect(page.locator('ion-toast')).toContainText('already published by curator Olga');
  await expect(page.locator('.decision')).toContainText('already published by curator Olga');
  await expect(button(page, 'Save ticks')).toHaveCount(0);
  await screenshot(page, 'desk-overtaken');
  await button(page, 'Look at it as it is now').click();
  await expect(photos).toBeChecked();

  await photos.uncheck();
  await olga.call(deskApi.recheck, { params, body: { revision, checks: ['ownership'] } });
  await expect(page.locator('.decision')).toContainText('The ticks were already saved by curator Olga');
  await button(page, 'Look at it as it is now').click();
  await button(page, 'Save ticks').click();
  await expect(page.locator('ion-toast').last()).toContainText('Ticks saved: A contested office');
  expect(Object.keys((await guest.listing(params.id)).checks).sort()).toEqual(['ownership', 'photos']);
});

test('a relisting shows its past and its new documents, which count only once shown', async ({ market, open }) => {
  const { seeker, curator } = market;
  const owner = await market.newPerson();
  const params = await owner.submitListing();
  const attach = (name: string) =>
    owner.call(trustApi.addEvidence, { params, query: { kind: 'egrn' }, file: pdf(name) });
  await attach('old');
  await curator.call(listingsApi.approve, { params, body: { revision: params.revision, checks: ['ownership'] } });
  await seeker.call(trustApi.reportListing, { params, body: { reason: 'fraud', text: 'Asks for money up front' } });
  await curator.call(deskApi.suspend, { params: owner, body: { reason: 'Takes money before a viewing' } });
  await curator.call(deskApi.restore, { params: owner });
  await market.travel(0);
  await owner.call(listingsApi.relist, { params });
  await attach('fresh');
  await owner.call(listingsApi.submit, { params });
  const page = await open(`/curator?open=${params.id}`, { as: curator, wide: true });
  const viewer = page.locator('kv-document-viewer');

  await expect(button(page, 'Approve')).toBeEnabled();
  await expect(shown(page, 'Takes money before a viewing')).toBeVisible();
  await expect(shown(page, 'Asks for money up front')).toBeVisible();
  await expect(page.locator('kv-review-changes')).toContainText('New document: EGRN extract');
  await expectAccessible(page);
  await screenshot(page, 'desk-relisted');
  await page.keyboard.press('e');
  await expect(viewer).toContainText('fresh.pdf');
  await button(page, 'Close').click();
  await expect(page.getByRole('button', { name: /fresh\.pdf$/ })).toBeVisible();

  const late = await attach('late');
  await page.route(`**/evidence/${late.id}`, (route) => route.fulfill({ status: 503 }));
  await button(page, 'Open the new document').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(button(page, 'Approve')).toHaveCount(0);
  await owner.call(trustApi.deleteEvidence, { params: { id: params.id, evidenceId: late.id } });
  await expect(button(page, 'Approve')).toBeEnabled();
});

test('a submission is taken only while it is on screen', async ({ market, open }) => {
  const { owner, curator } = market;
  for (const floor of [1, 2, 3]) await owner.submitListing({ title: `Floor ${floor}`, floor });
  const taken = async () => (await curator.call(deskApi.queue)).items.map(({ takenBy }) => takenBy !== null);
  const page = await open('/curator', { as: curator, wide: true });
  await expect(button(page, 'Open the oldest')).toBeVisible();
  for (const floor of [1, 2, 3]) {
    await page.keyboard.press('j');
    await expect(heading(page, `Floor ${floor}`)).toBeVisible();
  }
  await expect.poll(taken).toEqual([false, false, true]);

  await page.getByRole('link', { name: 'Overview' }).click();
  await expect.poll(taken).toEqual([false, false, false]);
  const decisions = page.locator('section', { has: heading(page, 'Decisions in 7 days') });
  await expect(decisions).toBeVisible();
  await market.publish();
  await expect(decisions).toContainText(/Published\s*1/);

  await page.goBack();
  await expect.poll(taken).toEqual([false, false, true]);
  await page.close({ runBeforeUnload: true });
  await expect.poll(taken).toEqual([false, false, false]);
});

test('a double click dismisses one report, with Undo, and archiving answers them all', async ({ market, open }) => {
  const { seeker, curator } = market;
  const params = await market.publish({ title: 'Too good to be true' });
  for (const person of [seeker, await market.newPerson()]) {
    await person.call(trustApi.reportListing, { params, body: { reason: 'fraud' } });
  }
  const page = await open('/curator/reports', { as: curator, wide: true });
  const cards = page.getByRole('article');
  await expect(cards).toHaveCount(2);

  await doubleTap(button(page, 'Dismiss').first());
  await expect(cards).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(cards).toHaveCount(2);

  await page.route('**/archive', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await button(page, 'Archive the listing').first().click();
  await field(page, 'Reason, for the owner').fill('Somebody else’s photos');
  await button(page, 'Archive').click();
  await button(page, 'Retry').click();
  await expect(heading(page, 'No reports here')).toBeVisible();
});

test('a lifted suspension leaves the screens that are open', async ({ market, open }) => {
  const { owner, curator } = market;
  await curator.call(deskApi.suspend, { params: owner, body: { reason: 'Takes money before a viewing' } });
  await market.travel(0);
  const account = await open('/account', { as: owner });
  const desk = await open('/curator/accounts', { as: await market.newCurator() });
  await expect(shown(account, 'Takes money before a viewing')).toBeVisible();
  await expect(shown(desk, 'owner@example.com')).toBeVisible();

  await curator.call(deskApi.restore, { params: owner });
  await expect(heading(desk, 'Nobody is suspended')).toBeVisible();
  await expect(account.getByText('Takes money before a viewing')).toHaveCount(0);
});
