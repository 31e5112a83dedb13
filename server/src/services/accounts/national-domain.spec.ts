import { expect, it } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { deskApi } from '#shared/desk/desk-api';
import { mailServer } from '../../../test/mail-server.ts';
import { marketplace } from '../../../test/marketplace.ts';

const PUNYCODE = 'ivan@xn--80a1acny.xn--p1ai';

it('signs ivan@почта.рф in to one account, however his browser spells the domain', async () => {
  const smtp = await mailServer();
  const { guest, curator } = await marketplace({ ...smtp.settings, ALLOWED_EMAIL_DOMAINS: 'почта.рф' });
  const users = [];
  for (const email of [' Ivan@Почта.РФ', PUNYCODE]) {
    await guest.call(accountsApi.requestCode, { body: { email } });
    const { subject, headerLines } = smtp.mails.at(-1)!;
    expect(headerLines).toContainEqual({ key: 'to', line: `To: ${PUNYCODE}` });
    users.push((await guest.call(accountsApi.verifyCode, { body: { email, code: subject!.slice(0, 6) } })).user);
  }
  expect(users[0]).toMatchObject({ email: 'ivan@почта.рф', id: users[1]!.id });
  expect((await curator.call(deskApi.accounts, { query: { email: PUNYCODE } })).items).toHaveLength(1);

  // The last has a Cyrillic «а» in `mail`.
  for (const email of ['ivan@почта', 'ivan@почта..рф', 'ivan@почта.xn--!', 'ivan@почта.рф\nbcc', 'ivan@mаil.ru'])
    expect((await guest.attempt(accountsApi.requestCode, { body: { email } })).body.fields, email).toHaveProperty(
      'email',
    );
});
