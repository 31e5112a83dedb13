import { translate, type Language } from '#shared/language/language';
import { letter } from './letter.ts';
import type { Mailer } from './mailer.ts';
import { finalRefusalOf } from './refused-mail.ts';

interface InvitationMail {
  to: string;
  /** The inviter's, since the address has no account. */
  language: Language;
  subject: string;
  /** Who invites, and to what. */
  reason: string;
  days: number;
  url: string;
}

const texts = {
  advice: {
    en: (days: number) =>
      `Sign in with this address within ${days} days to accept. If you do not know the sender, ignore this mail.`,
    ru: (days: number) =>
      `Чтобы принять приглашение, войдите с этим адресом в течение ${days} дней. Если вы не знаете отправителя, не обращайте внимания на это письмо.`,
  },
  open: { en: 'Open the invitation', ru: 'Открыть приглашение' },
};

/** An address that the mail server refuses for good is not tried again. */
export async function sendInvitation(mailer: Mailer, invitation: InvitationMail): Promise<void> {
  const { to, language, subject, reason, days, url } = invitation;
  const { advice, open } = translate(texts, language);
  const mail = letter({ language, subject, paragraphs: [reason, advice(days)], action: { label: open, url } });
  await mailer.send({ ...mail, to, terminalLine: `invitation for ${to}: ${url}` }).catch((error: unknown) => {
    if (!finalRefusalOf(error)) throw error;
  });
}
