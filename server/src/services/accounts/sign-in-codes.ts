import { inFours } from '#shared/accounts/in-fours';
import { CODE_DIGITS, type CodeSent } from '#shared/accounts/accounts-api';
import type { User } from '#shared/accounts/user';
import { Refusal } from '#shared/http/refusal';
import { translate, type Language } from '#shared/language/language';
import { DAY, HOUR, SECOND } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { inTransaction } from '../../shared/work.ts';
import { sha256 } from '../../utils/hash.ts';
import { spend, trySpend } from '../limits/rate-limit.ts';
import { letter } from '../mail/letter.ts';
import type { Mail, WithMailer } from '../mail/mailer.ts';
import { CODE_LIFE, issueLongCode, issueShortCode, LONG_CODE_PERIOD, redeemCode } from './codes.ts';
import { resumeSuspension } from './kept-suspensions.ts';
import { findOrCreateUser } from './profile.ts';
import { endSignIn, startSignIn, type SignedIn } from './sign-ins.ts';

export interface Visitor {
  address: string;
  installId: string | undefined;
  userAgent: string;
  language: Language;
}

/** A mobile carrier puts thousands of people behind one address. */
const CODES_PER_ADDRESS = { name: 'codes per address', max: 300, window: HOUR };
/** With five tries a code, all strangers together get 100 guesses a day. Past it, codes are long. */
const SHORT_CODES = { name: 'short codes', max: 20, window: DAY };

const texts = {
  subject: { en: (code: string) => `${code} is your sign-in code`, ru: (code: string) => `${code} — код для входа` },
  advice: {
    en: 'The code works once, for 10 minutes. Tell it to nobody, not even a curator. If you did not ask for it, ignore this mail.',
    ru: 'Код действует 10 минут и подходит один раз. Никому его не сообщайте, даже куратору. Если вы не запрашивали код, не обращайте внимания на это письмо.',
  },
  whyLong: {
    en: 'Many codes have been asked for this address lately, so this one is too long to guess.',
    ru: 'В последнее время для этого адреса часто запрашивали код, поэтому он длиннее обычного: такой не подобрать.',
  },
};

const deviceHashOf = ({ installId, address }: Visitor): string => sha256(installId ? `install ${installId}` : address);

/** A device that has signed in to the account before has an allowance of its own, which strangers cannot use up. */
async function mayHaveShortCode(core: Core, visitor: Visitor, email: string): Promise<boolean> {
  const deviceHash = deviceHashOf(visitor);
  const isKnown = await core.db
    .selectFrom('knownDevices')
    .innerJoin('users', 'users.id', 'knownDevices.userId')
    .select('userId')
    .where((row) => row.and({ email, deviceHash }))
    .executeTakeFirst();
  if (isKnown) return trySpend(core, SHORT_CODES, `${email} ${deviceHash}`);
  await spend(core, CODES_PER_ADDRESS, visitor.address);
  return trySpend(core, SHORT_CODES, email);
}

function mailOf(to: string, code: string, language: Language): Mail {
  const { subject, advice, whyLong } = translate(texts, language);
  const isLong = code.length === CODE_DIGITS.long;
  const shown = isLong ? inFours(code) : code;
  const mail = letter({ language, subject: subject(shown), paragraphs: isLong ? [advice, whyLong] : [advice] });
  return { ...mail, to, terminalLine: `sign-in code for ${to}: ${shown}` };
}

export async function sendCode(core: Core & WithMailer, visitor: Visitor, email: string): Promise<CodeSent> {
  const domains = core.settings.ALLOWED_EMAIL_DOMAINS;
  if (domains.length > 0 && !domains.some((domain) => email.endsWith(`@${domain}`))) {
    throw new Refusal('email_domain_not_allowed');
  }
  const isShort = await mayHaveShortCode(core, visitor, email);
  const issued = isShort
    ? await issueShortCode(core, { email, deviceHash: deviceHashOf(visitor) })
    : await issueLongCode(core, email);
  if (issued) {
    await core.mailer.send(mailOf(email, issued.code, visitor.language)).catch(async (cause: unknown) => {
      await issued.withdraw();
      throw new Refusal('code_not_sent', { cause });
    });
  }
  return isShort
    ? { digits: CODE_DIGITS.short, expiresInSeconds: CODE_LIFE / SECOND }
    : { digits: CODE_DIGITS.long, expiresInSeconds: LONG_CODE_PERIOD / SECOND };
}

/** Ends `previous`, the sign-in that the device still held. */
export async function verifyCode(
  core: Core,
  visitor: Visitor,
  { email, code }: { email: string; code: string },
  previous: SignedIn | null,
): Promise<{ token: string; user: User; isNew: boolean }> {
  const deviceHash = deviceHashOf(visitor);
  // A wrong try must commit, so the refusal comes after the transaction.
  const signedIn = await inTransaction(core, async (work) => {
    if (!(await redeemCode(work, { email, deviceHash }, code))) return undefined;
    if (previous) await endSignIn(work, previous, previous.signInId);

    const account = await findOrCreateUser(work, email, visitor.language);
    const isNew = account.consentAt === null;
    const user = isNew ? await resumeSuspension(work, account) : account;
    // An address is shared with strangers, so it never counts as a known device.
    if (visitor.installId) {
      await work.tx
        .insertInto('knownDevices')
        .values({ userId: user.id, deviceHash })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return { token: await startSignIn(work, user.id, visitor.userAgent), user, isNew };
  });
  if (!signedIn) throw new Refusal('wrong_code');
  return signedIn;
}
