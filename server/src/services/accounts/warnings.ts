import { methodOf } from '#shared/accounts/way-in';
import { translate, type Language, type Text } from '#shared/language/language';
import { screens } from '#shared/site/screens';
import { DAY } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import type { AccountEvent } from '../../shared/database/tables/accounts.ts';
import type { Job } from '../../shared/jobs.ts';
import type { Work } from '../../shared/work.ts';
import { addUses } from '../limits/rate-limit.ts';
import { letter } from '../mail/letter.ts';
import type { WithMailer } from '../mail/mailer.ts';
import { finalRefusalOf } from '../mail/refused-mail.ts';
import { refundSms, trySpendSms } from '../sms/budget.ts';
import { SmsRefused } from '../sms/sms-ru.ts';
import type { WithTexter } from '../sms/texter.ts';

type Needs = Core & WithMailer & WithTexter;

interface Warning {
  recipient: string;
  event: AccountEvent;
  language: Language;
}

/** Few tries, over some hours: a gateway that stays silent may still send, and charge for, each of them. */
export const warningJob: Job<{ id: string }> = { name: 'warn-account', queue: { retryLimit: 8, retryDelay: 60 } };

/** Each fits one SMS, with the words around it. */
const HEADLINES: Record<AccountEvent, Text> = {
  email_added: { en: 'Sign-in e-mail added', ru: 'Добавлена почта для входа' },
  email_changed: { en: 'Sign-in e-mail changed', ru: 'Изменена почта для входа' },
  email_removed: { en: 'Sign-in e-mail removed', ru: 'Удалена почта для входа' },
  phone_added: { en: 'Sign-in phone added', ru: 'Добавлен телефон для входа' },
  phone_changed: { en: 'Sign-in phone changed', ru: 'Изменён телефон для входа' },
  phone_removed: { en: 'Sign-in phone removed', ru: 'Удалён телефон для входа' },
  authenticator_added: { en: 'Authenticator added', ru: 'Подключён аутентификатор' },
  authenticator_reset: { en: 'Authenticator reset', ru: 'Аутентификатор сброшен' },
};

const texts = {
  sms: {
    en: (headline: string) => `Kvadrat. ${headline}. Not you? Write to us`,
    ru: (headline: string) => `Квадрат. ${headline}. Не вы? Напишите нам`,
  },
  advice: {
    en: 'If you expected this, there is nothing to do. If not, somebody else has your account: write to us at once.',
    ru: 'Если вы этого ждали, ничего делать не нужно. Если нет, доступ к аккаунту получил кто-то другой: сразу напишите нам.',
  },
  open: { en: 'Check my account', ru: 'Проверить аккаунт' },
};

/** Changing an e-mail to and fro must not run up the bill. A number past this has been warned enough. */
const SMS_PER_NUMBER = 5;

async function mayText({ tx, now }: Work, phone: string): Promise<boolean> {
  return (await addUses(tx, { key: `warnings ${phone}`, uses: 1, now, window: DAY })).spent <= SMS_PER_NUMBER;
}

/** Tells these addresses and numbers that the ways into an account have changed. No setting mutes it. */
export async function warn(work: Work, userId: string, event: AccountEvent, recipients: string[]): Promise<void> {
  const { tx, jobs } = work;
  for (const recipient of recipients) {
    if (methodOf(recipient) === 'phone' && !(await mayText(work, recipient))) continue;
    const queued = tx.insertInto('accountWarnings').values({ userId, recipient, event }).returning('id');
    await jobs.send(tx, warningJob, await queued.executeTakeFirstOrThrow());
  }
}

async function byMail({ mailer, settings }: Needs, { recipient, event, language }: Warning): Promise<void> {
  const { advice, open } = translate(texts, language);
  const mail = letter({
    language,
    subject: HEADLINES[event][language],
    paragraphs: settings.CONTACT_EMAIL ? [advice, settings.CONTACT_EMAIL] : [advice],
    action: { label: open, url: settings.PUBLIC_URL + screens.privacy },
  });
  await mailer.send({ ...mail, to: recipient }).catch((error: unknown) => {
    if (!finalRefusalOf(error)) throw error;
  });
}

async function bySms(needs: Needs, { recipient, event, language }: Warning): Promise<void> {
  if (!(await trySpendSms(needs))) throw new Error('SMS_DAILY_LIMIT is used up');
  const text = texts.sms[language](HEADLINES[event][language]);
  await needs.texter.send({ to: recipient, text }).catch(async (error: unknown) => {
    if (error instanceof SmsRefused) await refundSms(needs);
    if (!(error instanceof SmsRefused && error.isUnreachable)) throw error;
  });
}

export async function sendWarning(needs: Needs, id: string): Promise<void> {
  const warning = await needs.db
    .selectFrom('accountWarnings')
    .innerJoin('users', 'users.id', 'userId')
    .select(['recipient', 'event', 'language'])
    .where('accountWarnings.id', '=', id)
    .executeTakeFirst();
  if (!warning) return;
  await (methodOf(warning.recipient) === 'email' ? byMail : bySms)(needs, warning);
  await needs.db.deleteFrom('accountWarnings').where('id', '=', id).execute();
}
