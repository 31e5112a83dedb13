import { setImmediate } from 'node:timers/promises';
import { INVITATION_DAYS } from '#shared/companies/company';
import { translate } from '#shared/language/language';
import { screens } from '#shared/site/screens';
import { DAY, shifted } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { scheduled, worker, type Worker } from '../../shared/jobs.ts';
import { inTransaction } from '../../shared/work.ts';
import { sendInvitation } from '../mail/invitation-mail.ts';
import type { WithMailer } from '../mail/mailer.ts';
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
};

async function mailInvitation({ db, clock, settings, mailer }: Core & WithMailer, id: string): Promise<void> {
  const invitation = await selectInvitations(db, clock.now())
    .select('language')
    .where('companyInvitations.id', '=', id)
    .executeTakeFirst();
  if (!invitation || invitation.isExpired || invitation.isAccepted) return;
  const { identifier: to, language, inviterName, companyName } = invitation;
  const { subject, from } = translate(texts, language);
  const url = settings.PUBLIC_URL + screens.invitation(id);
  await sendInvitation(mailer, {
    to,
    language,
    subject,
    reason: from(inviterName, companyName),
    days: INVITATION_DAYS,
    url,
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
