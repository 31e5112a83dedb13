import { randomInt } from 'node:crypto';
import type { User } from '#shared/accounts/user';
import { Refusal } from '#shared/http/refusal';
import { translate, type Language } from '#shared/language/language';
import { DAY, HOUR, MINUTE, SECOND, shifted } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { inTransaction } from '../../shared/work.ts';
import { sha256 } from '../../utils/hash.ts';
import { spend } from '../limits/rate-limit.ts';
import { letter } from '../mail/letter.ts';
import type { WithMailer } from '../mail/mailer.ts';
import { findOrCreateUser } from './profile.ts';
import { startSignIn } from './sign-ins.ts';

export interface Visitor {
  address: string;
  installId: string | undefined;
  userAgent: string;
  language: Language;
}

const CODE_LIFE = 10 * MINUTE;
const WRONG_TRIES = 5;

/** A mobile carrier puts thousands of people behind one address. */
const CODES_PER_ADDRESS = { name: 'codes per address', max: 300, window: HOUR };
const CODES_PER_DEVICE = { name: 'codes per e-mail and device', max: 10, window: HOUR };
const CODES_PER_EMAIL_AND_ADDRESS = { name: 'codes per e-mail and address', max: 10, window: HOUR };
const DAILY_PER_EMAIL_AND_ADDRESS = { name: 'daily codes per e-mail and address', max: 20, window: DAY };
/** With five tries a code, all strangers together get 100 guesses an hour and 300 a day. */
const CODES_PER_EMAIL = { name: 'codes per e-mail', max: 20, window: HOUR };
const DAILY_PER_EMAIL = { name: 'daily codes per e-mail', max: 60, window: DAY };

const texts = {
  subject: { en: (code: string) => `${code} is your sign-in code`, ru: (code: string) => `${code} — код для входа` },
  advice: {
    en: 'The code works once, for 10 minutes. Tell it to nobody, not even a curator. If you did not ask for it, ignore this mail.',
    ru: 'Код действует 10 минут и подходит один раз. Никому его не сообщайте, даже куратору. Если вы не запрашивали код, не обращайте внимания на это письмо.',
  },
};

/** A code belongs to the device that asked for it, so a stranger's guesses and requests cannot spoil it. */
const deviceHashOf = ({ installId, address }: Visitor): string => sha256(installId ? `install ${installId}` : address);

/** A device that has signed in to the account before is outside the limits that strangers can use up. */
async function limitCodes(core: Core, visitor: Visitor, email: string): Promise<void> {
  const deviceHash = deviceHashOf(visitor);
  const isKnown = await core.db
    .selectFrom('knownDevices')
    .innerJoin('users', 'users.id', 'knownDevices.userId')
    .select('userId')
    .where((row) => row.and({ email, deviceHash }))
    .executeTakeFirst();
  if (isKnown) return spend(core, CODES_PER_DEVICE, `${email} ${deviceHash}`);
  await spend(core, CODES_PER_ADDRESS, visitor.address);
  await spend(core, CODES_PER_EMAIL_AND_ADDRESS, `${email} ${visitor.address}`);
  await spend(core, DAILY_PER_EMAIL_AND_ADDRESS, `${email} ${visitor.address}`);
  await spend(core, CODES_PER_EMAIL, email);
  await spend(core, DAILY_PER_EMAIL, email);
}

export async function sendCode(
  core: Core & WithMailer,
  visitor: Visitor,
  email: string,
): Promise<{ expiresInSeconds: number }> {
  const domains = core.settings.ALLOWED_EMAIL_DOMAINS;
  if (domains.length > 0 && !domains.some((domain) => email.endsWith(`@${domain}`))) {
    throw new Refusal('email_domain_not_allowed');
  }
  await limitCodes(core, visitor, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: sha256(`${email} ${code}`),
    wrongTries: 0,
    expiresAt: shifted(core.clock.now(), CODE_LIFE),
  };
  await core.db
    .insertInto('signInCodes')
    .values({ email, deviceHash: deviceHashOf(visitor), ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'deviceHash']).doUpdateSet(fresh))
    .execute();

  const { subject, advice } = translate(texts, visitor.language);
  const mail = letter({ language: visitor.language, subject: subject(code), paragraphs: [advice] });
  await core.mailer
    .send({ ...mail, to: email, terminalLine: `sign-in code for ${email}: ${code}` })
    .catch((cause: unknown) => {
      throw new Refusal('code_not_sent', { cause });
    });
  return { expiresInSeconds: CODE_LIFE / SECOND };
}

export async function verifyCode(
  core: Core,
  visitor: Visitor,
  { email, code }: { email: string; code: string },
): Promise<{ token: string; user: User; isNew: boolean }> {
  const deviceHash = deviceHashOf(visitor);
  // A wrong try must commit, so the refusal comes after the transaction.
  const signedIn = await inTransaction(core, async (work) => {
    const sent = await work.tx
      .updateTable('signInCodes')
      .set((row) => ({ wrongTries: row('wrongTries', '+', 1) }))
      .where((row) => row.and({ email, deviceHash }))
      .where('wrongTries', '<', WRONG_TRIES)
      .where('expiresAt', '>', work.now.toISOString())
      .returning('codeHash')
      .executeTakeFirst();
    if (sent?.codeHash !== sha256(`${email} ${code}`)) return undefined;

    await work.tx
      .deleteFrom('signInCodes')
      .where((row) => row.and({ email, deviceHash }))
      .execute();
    const user = await findOrCreateUser(work, email, visitor.language);
    // An address is shared with strangers, so it never counts as a known device.
    if (visitor.installId) {
      await work.tx
        .insertInto('knownDevices')
        .values({ userId: user.id, deviceHash })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return { token: await startSignIn(work, user.id, visitor.userAgent), user, isNew: user.consentAt === null };
  });
  if (!signedIn) throw new Refusal('wrong_code');
  return signedIn;
}
