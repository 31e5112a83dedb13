import { expect, it } from 'vitest';
import { mailServer } from '../../../test/mail-server.ts';
import { marketplace } from '../../../test/marketplace.ts';
import { readSettings } from '../../shared/settings.ts';
import { inTransaction } from '../../shared/work.ts';
import { checkMail } from '../doctor/checkups.ts';
import { deliver } from '../notifications/delivery.ts';
import { mailChannel } from '../notifications/mail-channel.ts';
import { notify } from '../notifications/notify.ts';
import { openLog } from '../../shared/log.ts';

const OURS_TO_MEND = [
  ['sender', '530 5.7.0 Authentication required'],
  ['recipient', '550 5.7.1 Relaying denied'],
  ['recipient', '550 relay not permitted'],
  ['recipient', '553 5.7.1 <mail@example.com>: Sender address rejected: not owned by user'],
  ['recipient', '550 5.1.0 <mail@example.com>: Sender address rejected: User unknown in virtual mailbox table'],
  ['recipient', '450 4.1.1 User unknown, try later'],
  ['data', '451 4.7.1 Greylisted'],
  ['data', '550 5.4.5 Daily sending limit exceeded'],
] as const;

const FINAL = [
  ['recipient', '550 5.1.1 <owner@example.com>: Recipient address rejected'],
  ['recipient', '556 5.1.10 Domain does not accept mail'],
  ['recipient', '550 5.7.1 No such user!'],
  ['data', '554 5.7.1 Message rejected under suspicion of SPAM'],
  ['data', '550 spam message rejected'],
] as const;

it('keeps a mail that was refused for a fault of ours, gives up one that never can arrive, and logs the reply', async () => {
  const smtp = await mailServer();
  const { services, owner } = await marketplace(smtp.settings);
  const lines: string[] = [];
  const core = { ...services, log: openLog('warn', { write: (line) => lines.push(line) }) };

  async function arrivesOnceMended([step, reply]: readonly [keyof typeof smtp.script, string]) {
    await inTransaction(services, (work) => notify(work, { kind: 'account_restored', to: [owner.id], by: null }));
    const newest = services.db.selectFrom('notifications').select('id').orderBy('seq', 'desc');
    const { id } = await newest.executeTakeFirstOrThrow();
    const before = smtp.mails.length;
    smtp.script[step] = () => reply;
    const isRetried = await deliver(core, mailChannel, id).then(
      () => false,
      () => true,
    );
    smtp.script[step] = undefined;
    await deliver(core, mailChannel, id);
    return isRetried && smtp.mails.length === before + 1;
  }

  for (const refusal of OURS_TO_MEND) expect.soft(await arrivesOnceMended(refusal), refusal[1]).toBe(true);
  for (const refusal of FINAL) expect.soft(await arrivesOnceMended(refusal), refusal[1]).toBe(false);
  expect(smtp.mails).toHaveLength(OURS_TO_MEND.length);
  expect(lines.join()).toContain('554 5.7.1 Message rejected under suspicion of SPAM');
  expect(lines.join()).toContain('550 5.1.1');
  expect(lines.join()).not.toContain(owner.email);
});

it('lets the doctor try the sender and the relay without sending anything', async () => {
  const smtp = await mailServer();
  const settings = readSettings(smtp.settings);
  await checkMail(settings);
  expect(smtp.tries).toEqual({ sender: 1, recipient: 1, data: 0 });

  smtp.script.recipient = () => '556 5.1.10 Domain does not accept mail';
  await checkMail(settings);
  smtp.script.recipient = () => '554 5.7.1 Relay access denied';
  await expect(checkMail(settings)).rejects.toThrow('Relay access denied');
  smtp.script.sender = () => '553 5.7.1 Sender address rejected';
  await expect(checkMail(settings)).rejects.toThrow('Sender address rejected');
  expect(smtp.mails).toEqual([]);
});
