import { translate } from '#shared/language/language';
import { SHORTLIST_LIMITS } from '#shared/shortlists/shortlist-limits';
import { screens } from '#shared/site/screens';
import type { Core } from '../../shared/core.ts';
import { scheduled, worker, type Worker } from '../../shared/jobs.ts';
import { sendInvitation } from '../mail/invitation-mail.ts';
import type { WithMailer } from '../mail/mailer.ts';
import { invitationMailJob, openInvitations } from './invitations.ts';

const texts = {
  subject: { en: 'You are invited to a shortlist', ru: 'Вас приглашают в подборку' },
  from: {
    en: (person: string, list: string) => `${person} invites you to choose premises together in “${list}”.`,
    ru: (person: string, list: string) => `${person} приглашает вас вместе выбрать помещение в подборке «${list}».`,
  },
};

async function mailInvitation({ db, clock, settings, mailer }: Core & WithMailer, id: string): Promise<void> {
  const invitation = await openInvitations(db, clock.now())
    .select(['shortlistInvitations.identifier', 'language'])
    .where('shortlistInvitations.id', '=', id)
    .executeTakeFirst();
  if (!invitation) return;
  const { identifier: to, language, inviterName, name } = invitation;
  const { subject, from } = translate(texts, language);
  const url = settings.PUBLIC_URL + screens.shortlists;
  await sendInvitation(mailer, {
    to,
    language,
    subject,
    reason: from(inviterName, name),
    days: SHORTLIST_LIMITS.invitationDays,
    url,
  });
}

export function shortlistsJobs(needs: Core & WithMailer): Worker[] {
  return [
    worker(invitationMailJob, ({ id }) => mailInvitation(needs, id)),
    scheduled('forget-shortlist-invitations', '27 1 * * *', async () => {
      await needs.db
        .deleteFrom('shortlistInvitations')
        .where('expiresAt', '<', needs.clock.now().toISOString())
        .execute();
    }),
  ];
}
