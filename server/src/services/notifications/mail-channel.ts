import { pathOf } from '#shared/http/endpoint';
import { translate, type Language } from '#shared/language/language';
import { notificationKinds } from '#shared/notifications/notification-kinds';
import { headlineOf, linesOf, screenOf } from '#shared/notifications/notification-wording';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { MOSCOW_OFFSET, MOSCOW_ZONE } from '#shared/time/moscow';
import { zoneOffset } from '#shared/time/zones';
import { letter } from '../mail/letter.ts';
import { finalRefusalOf } from '../mail/refused-mail.ts';
import { SWEPT, type Channel, type ChannelNeeds, type DueNotification } from './channel.ts';
import { quoteMessages } from './quoted-messages.ts';
import { quoteTitles } from './quoted-titles.ts';

const texts = {
  open: { en: 'Open in Kvadrat', ru: 'Открыть в Квадрате' },
  settings: { en: 'Choose which mails you get', ru: 'Настроить письма' },
  unsubscribe: { en: 'Unsubscribe from these mails', ru: 'Отписаться от таких писем' },
  moscowTime: { en: 'Moscow time', ru: 'по Москве' },
  localTime: { en: 'local time', ru: 'по местному времени' },
};

/** A viewing is told on the premises' clock. */
function timeIn(timeZone: string, time: string, language: Language): string {
  const style = { dateStyle: 'long', timeStyle: 'short', timeZone } as const;
  const clock = zoneOffset(time, timeZone) === MOSCOW_OFFSET ? texts.moscowTime : texts.localTime;
  return `${new Date(time).toLocaleString(language === 'en' ? 'en-GB' : 'ru', style)} ${clock[language]}`;
}

async function send({ db, mailer, settings, log }: ChannelNeeds, due: DueNotification): Promise<void> {
  const { email } = await db.selectFrom('users').select('email').where('id', '=', due.userId).executeTakeFirstOrThrow();
  if (!email) return;

  const { id, kind, language, details, unsubscribeKey: key } = due;
  const t = translate(texts, language);
  const site = settings.PUBLIC_URL;
  const isAlert = notificationKinds[kind].topic === 'alerts';
  const headline = headlineOf({ ...details, kind }, language);
  const quotes = kind === 'deal_message' ? await quoteMessages(db, due, language) : [];
  const worded = { ...details, kind, ...(quotes.length > 0 && { note: undefined }) };
  const titles = details.listingCount ? await quoteTitles(db, id, details.listingCount, language) : [];
  const content = letter({
    language,
    subject: headline,
    paragraphs: [
      ...linesOf(worded, language, (time) => timeIn(details.timeZone ?? MOSCOW_ZONE, time, language)),
      ...quotes,
      ...titles,
    ],
    action: { label: t.open, url: site + screenOf({ ...details, ...due }) },
    footer: isAlert
      ? { label: t.unsubscribe, url: `${site}/inbox/unsubscribe/${key}` }
      : { label: t.settings, url: `${site}/inbox/settings` },
  });
  const oneClick = {
    'List-Unsubscribe': `<${site}${pathOf(notificationsApi.unsubscribe, { params: { key } })}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };

  try {
    await mailer.send({
      ...content,
      subject: [headline, details.title].filter(Boolean).join(' — ').replace(/\s+/g, ' '),
      to: email,
      headers: { 'Auto-Submitted': 'auto-generated', ...(isAlert && oneClick) },
      calendar: due.calendar ?? undefined,
    });
  } catch (err) {
    const refused = finalRefusalOf(err);
    if (!refused) throw err;
    log[refused === 'address' ? 'warn' : 'error'](
      { err, notificationId: id },
      `the mail server refused the ${refused}`,
    );
  }
}

/** Tried at least every five minutes for about three days. */
const queue = { retryLimit: 900, retryDelayMax: 300 };

export const mailChannel: Channel = {
  name: 'mail',
  queues: { personal: { name: 'notification-mail', queue }, bulk: { name: 'bulk-mail', queue } },
  heldBack: [...SWEPT, 'deal_message'],
  send,
};
