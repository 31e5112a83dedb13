import type { Selectable } from 'kysely';
import { pathOf } from '#shared/http/endpoint';
import { translate, type Language } from '#shared/language/language';
import { notificationKinds } from '#shared/notifications/notification-kinds';
import { headlineOf, linesOf, screenOf } from '#shared/notifications/notification-wording';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { MOSCOW_ZONE } from '#shared/time/moscow';
import type { Core } from '../../shared/core.ts';
import type { Tables } from '../../shared/database/database.ts';
import type { Job } from '../../shared/jobs.ts';
import { letter } from '../mail/letter.ts';
import type { WithMailer } from '../mail/mailer.ts';
import { finalRefusalOf } from '../mail/refused-mail.ts';
import { quoteMessages } from './quoted-messages.ts';
import { quoteTitles } from './quoted-titles.ts';

/** Tried at least every five minutes for about three days. */
export const mailJob: Job<{ id: string }> = {
  name: 'notification-mail',
  queue: { retryLimit: 900, retryDelayMax: 300 },
};

/** A queue of its own, worked beside the other, so that a person's mail never waits behind it. */
export const bulkMailJob: typeof mailJob = { ...mailJob, name: 'bulk-mail' };

const texts = {
  open: { en: 'Open in Kvadrat', ru: 'Открыть в Квадрате' },
  settings: { en: 'Choose which mails you get', ru: 'Настроить письма' },
  unsubscribe: { en: 'Unsubscribe from these mails', ru: 'Отписаться от таких писем' },
  moscowTime: { en: 'Moscow time', ru: 'по Москве' },
};

function moscowTime(time: string, language: Language): string {
  const style = { dateStyle: 'long', timeStyle: 'short', timeZone: MOSCOW_ZONE } as const;
  return `${new Date(time).toLocaleString(language === 'en' ? 'en-GB' : 'ru', style)} ${texts.moscowTime[language]}`;
}

/** Mail may wait: a message can be read meanwhile, and an outage can outlast the signing. */
function isOutdated({ kind, readAt, details }: Selectable<Tables['notifications']>, now: Date): boolean {
  if (kind === 'deal_message') return readAt !== null;
  return kind === 'appointment_reminder' && (details.startsAt ?? '') <= now.toISOString();
}

export async function mailNotification(core: Core & WithMailer, id: string): Promise<void> {
  const { db, mailer, settings, clock, log } = core;
  const due = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .leftJoin('mutedMail', (join) =>
      join.onRef('mutedMail.userId', '=', 'users.id').onRef('mutedMail.kind', '=', 'notifications.kind'),
    )
    .selectAll('notifications')
    .select(['email', 'language'])
    .where((row) => row.and({ 'notifications.id': id, isMailDue: true, deletedAt: null, 'mutedMail.kind': null }))
    .executeTakeFirst();
  if (!due || isOutdated(due, clock.now())) return;

  const { kind, language, details, unsubscribeKey: key } = due;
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
    paragraphs: [...linesOf(worded, language, (time) => moscowTime(time, language)), ...quotes, ...titles],
    action: { label: t.open, url: site + screenOf(due) },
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
      to: due.email,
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
  // A message that came while this mail was being sent has raised `seq`, and is still due.
  await db
    .updateTable('notifications')
    .set({ isMailDue: false })
    .where((row) => row.and({ id, seq: due.seq }))
    .execute();
}
