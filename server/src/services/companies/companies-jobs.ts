import { setImmediate } from 'node:timers/promises';
import { INVITATION_DAYS } from '#shared/companies/company';
import { translate } from '#shared/language/language';
import { screens } from '#shared/site/screens';
import { DAY, shifted } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { scheduled, worker, type Worker } from '../../shared/jobs.ts';
import { inTransaction } from '../../shared/work.ts';
import { letter } from '../mail/letter.ts';
import type { WithMailer } from '../mail/mailer.ts';
import { finalRefusalOf } from '../mail/refused-mail.ts';
import { handOverBatch, handoverJob } from './handover.ts';
import { invitationMailJob, selectInvitations } from './invitations.ts';

/** An admin still sees an expired invitation for this long, and can send it again. */
const KEPT_AFTER_EXPIRY = 30 * DAY;

const texts = {
  subject: { en: 'You are invited to a team', ru: 'Вас приглашают в команду' },
  from: {
    en: (person: string, company: string) => `${person} invites you to work on the listings of “${company}”.`,
    ru: (person: string, company: string) => `${person} приглашает вас работать с объявлениями компании «${company}».`,
  },
  advice: {
    en: `Sign in with this address within ${INVITATION_DAYS} days to accept. If you do not know the sender, ignore this mail.`,
    ru: `Чтобы принять приглашение, войдите с этим адресом в течение ${INVITATION_DAYS} дней. Если вы не знаете отправителя, не обращайте внимания на это письмо.`,
  },
  open: { en: 'Open the invitation', ru: 'Открыть приглашение' },
};

/** For an address with no account, so the letter is in the inviter's language. */
async function mailInvitation({ db, clock, settings, mailer }: Core & WithMailer, id: string): Promise<void> {
  const invitation = await selectInvitations(db, clock.now())
    .select('language')
    .where('companyInvitations.id', '=', id)
    .executeTakeFirst();
  if (!invitation || invitation.isExpired || invitation.isAccepted) return;
  const { email: to, language, inviterName, companyName } = invitation;
  const { subject, from, advice, open } = translate(texts, language);
  const url = settings.PUBLIC_URL + screens.invitation(id);
  const paragraphs = [from(inviterName, companyName), advice];
  const mail = letter({ language, subject, paragraphs, action: { label: open, url } });
  await mailer.send({ ...mail, to, terminalLine: `invitation for ${to}: ${url}` }).catch((error: unknown) => {
    if (!finalRefusalOf(error)) throw error;
  });
}

export function companiesJobs(needs: Core & WithMailer): Worker[] {
  return [
    worker(invitationMailJob, ({ id }) => mailInvitation(needs, id)),
    worker(handoverJob, async (handover) => {
      while (await inTransaction(needs, (work) => handOverBatch(work, handover))) await setImmediate();
    }),
    scheduled('forget-invitations', '23 1 * * *', async () => {
      const before = shifted(needs.clock.now(), -KEPT_AFTER_EXPIRY);
      await needs.db.deleteFrom('companyInvitations').where('expiresAt', '<', before).execute();
    }),
  ];
}
