import { notificationsApi } from '#shared/notifications/notifications-api';
import { dealAt, moscowTime, proposeSigning } from '../../server/test/actors/deals.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

test('a remark reaches the badge and the inbox at once, and a tap opens the submission', async ({ market, open }) => {
  const owner = await market.newPerson();
  await market.publish({}, owner);
  const submitted = await owner.submitListing({ title: 'Склад в Химках' });
  const page = await open('/inbox', { as: owner });
  const tab = page.locator('ion-tab-button', { hasText: 'Inbox' });
  await expect(tab).toContainText('1');

  await market.curator.returnListing(submitted, 'Wrong area');
  await expect(tab).toContainText('2');
  const returned = page.getByRole('link', { name: 'Listing returned with remarks' });
  await expect(returned).toContainText('Wrong area');
  await screenshot(page, 'inbox');
  await expectAccessible(page);

  await returned.click();
  await expect(page).toHaveURL(`/submissions/${submitted.id}`);
  await expect(returned).toBeHidden();
  await page.goBack();
  await expect(tab).toContainText('1');
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(tab).toHaveText('Inbox');
});

test('a signing time is in the reader’s zone, with Moscow time beside it', async ({ market, open }) => {
  const seeker = await market.newPerson();
  const deal = await dealAt({ ...market, seeker }, 'documents_check');
  await proposeSigning(market.owner, deal, moscowTime(market, 3, '12:00'));
  const page = await open('/inbox', { as: seeker, timeZone: 'Asia/Novosibirsk' });
  await expect(page.getByRole('link', { name: 'Signing time proposed' })).toContainText('16:00 (12:00 Moscow time)');
});

test('each choice in the table is saved at once, beside a mail’s unsubscribe link and through a failure', async ({
  market,
  open,
}) => {
  const owner = await market.newPerson();
  await owner.call(notificationsApi.changeSettings, { body: { mutedKinds: ['offer_declined'] } });
  const page = await open('/inbox/settings', { as: owner, timeZone: 'Asia/Omsk' });
  const box = (name: string) => page.getByRole('checkbox', { name });
  await expect(box('Offers: E-mail')).toBeChecked({ indeterminate: true });
  await expect(box('Security: Push')).toBeDisabled();

  await market.publish({}, owner);
  const { unsubscribeKey } = await market.services.db
    .selectFrom('notifications')
    .select('unsubscribeKey')
    .where('userId', '=', owner.id)
    .executeTakeFirstOrThrow();
  const guest = await open(`/inbox/unsubscribe/${unsubscribeKey}`);
  await guest.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(guest.getByText('You are unsubscribed')).toBeVisible();

  // The settings were opened before that, and must not bring the mail back.
  await page.route('**/me/notification-settings', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await page.getByRole('button', { name: 'Offers' }).click();
  await box('Offer withdrawn: Push').uncheck();
  await expect(page.getByRole('button', { name: 'Save the changes' })).toBeVisible();
  await box('Quiet hours').check();
  await page.getByRole('combobox', { name: 'Until' }).selectOption('09:30');
  await expect
    .poll(() => owner.call(notificationsApi.channels))
    .toEqual({
      muted: { push: ['offer_withdrawn'], mail: ['listing_approved', 'offer_declined'] },
      quietHours: { from: '22:00', to: '09:30' },
      timeZone: 'Asia/Omsk',
      showsDetails: false,
    });
  await screenshot(page, 'notification-settings');
  await expectAccessible(page);
});
