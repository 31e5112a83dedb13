import type { ParsedMail } from 'mailparser';
import { expect, it } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { deskApi } from '#shared/desk/desk-api';
import { savedSearchesApi } from '#shared/saved-searches/saved-searches-api';
import { mailServer } from '../../../test/mail-server.ts';
import { marketplace } from '../../../test/marketplace.ts';

/** What a mail client needs to show a mail and to sort it. */
function expectWhole(mail: ParsedMail, ...phrases: string[]) {
  expect(mail.from?.value).toEqual([{ name: 'Kvadrat', address: 'mail@example.com' }]);
  expect(mail.messageId).toMatch(/^<.+@example\.com>$/);
  expect(mail.headers.get('content-type')).toMatchObject({ value: 'multipart/alternative' });
  expect(mail.headers.get('auto-submitted')).toBe('auto-generated');
  expect(mail.headers.has('date')).toBe(true);
  for (const { line } of mail.headerLines) expect(line).toMatch(/^[\t\r\n -~]+$/);
  for (const phrase of phrases) for (const part of [mail.text, mail.html]) expect(part).toContain(phrase);
}

it('mails a return, an approval, an alert and a suspension, each whole in Russian', async () => {
  const smtp = await mailServer();
  const market = await marketplace(smtp.settings);
  const { owner, seeker, curator } = market;
  const site = market.services.settings.PUBLIC_URL;
  for (const person of [owner, seeker]) await person.call(accountsApi.changeMe, { body: { language: 'ru' } });
  await seeker.call(savedSearchesApi.create, { body: { name: 'Склады', filter: {}, alerts: 'instant' } });

  const returned = await curator.returnListing(await owner.submitListing({ title: 'Офис' }), 'Неверная площадь');
  const published = await market.publish({ title: 'Склад' });
  await market.runJobs();
  await curator.call(deskApi.suspend, { params: { id: owner.id }, body: { reason: 'Чужие фотографии' } });
  await market.runJobs();

  const mailed = (subject: string) => smtp.mails.find((mail) => mail.subject === subject)!;
  expect(smtp.mailsTo(owner.email)).toHaveLength(3);
  expectWhole(
    mailed('Объявление вернули с замечаниями — Офис'),
    'Неверная площадь',
    `${site}/submissions/${returned.id}`,
  );
  expectWhole(mailed('Объявление опубликовано — Склад'), `${site}/submissions/${published.id}`);
  expectWhole(mailed('Ваш аккаунт заблокирован'), 'Чужие фотографии', `${site}/account`);
  const [alert] = smtp.mailsTo(seeker.email);
  expectWhole(alert, 'Поиск «Склады»', `${site}/listings/${published.id}`, `${site}/inbox/unsubscribe/`);
  expect(alert.headers.get('list')).toMatchObject({ unsubscribe: { url: expect.stringContaining(site) } });
});
