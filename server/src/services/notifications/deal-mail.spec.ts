import { expect, it } from 'vitest';
import { dealsApi } from '#shared/deals/deals-api';
import { DAY, HOUR, shifted } from '#shared/time/durations';
import { dealAt, moscowTime, PLACE, sendMessage, setSigning } from '../../../test/actors/deals.ts';
import { mailServer } from '../../../test/mail-server.ts';
import { marketplace } from '../../../test/marketplace.ts';

async function mailedDeal() {
  const smtp = await mailServer();
  const market = await marketplace(smtp.settings);
  const deal = await dealAt(market, 'documents_check', { title: 'Склад' });
  let seen = 0;
  async function newMails() {
    await market.runJobs();
    const mails = smtp.mailsTo(market.seeker.email).slice(seen);
    seen += mails.length;
    return mails;
  }
  await newMails();
  return { market, deal, newMails };
}

it('gathers unread messages into one mail, without the curator’s notes, and mails none that were read', async () => {
  const { market, deal, newMails } = await mailedDeal();
  const { seeker, owner, curator } = market;
  await sendMessage(owner, deal, 'Read in the app');
  await seeker.call(dealsApi.markRead, { params: deal, body: {} });
  expect(await newMails()).toEqual([]);

  await sendMessage(owner, deal, 'The keys are with me');
  await curator.call(dealsApi.addNote, { params: deal, body: { text: 'For curators only' } });
  await sendMessage(curator, deal, 'The extract is fine');
  const mails = await newMails();
  expect(mails.map(({ subject }) => subject)).toEqual(['2 new messages — Склад']);
  expect(mails[0].text).toContain('Склад\n\nOwner: The keys are with me\n\nCurator: The extract is fine\n\nOpen');
});

it('mails a confirmed signing with its calendar file, and reminds a day and two hours before', async () => {
  const { market, deal, newMails } = await mailedDeal();
  const startsAt = moscowTime(market, 3, '15:30');
  await setSigning(market, deal, startsAt);

  const withFiles = (await newMails()).filter(({ attachments }) => attachments.length > 0);
  expect(withFiles).toMatchObject([
    { subject: 'Signing confirmed — Склад', attachments: [{ contentType: 'text/calendar' }] },
  ]);
  expect(withFiles[0].attachments[0].headers.get('content-type')).toMatchObject({
    params: { charset: 'utf-8', method: 'PUBLISH' },
  });
  const calendar = withFiles[0].attachments[0].content.toString();
  expect(calendar).toContain('METHOD:PUBLISH');
  expect(calendar).toContain(`UID:${deal.id}`);
  expect(calendar).toContain(`DTSTART:${startsAt.replace(/[-:]|\.000/g, '')}`);
  expect(calendar).toContain('SUMMARY:Signing: Склад');

  for (const lead of [DAY, 2 * HOUR]) {
    market.clock.set(shifted(startsAt, -lead));
    await market.runScheduled('deal-deadlines');
    const reminders = await newMails();
    expect(reminders.map(({ subject }) => subject)).toEqual(['Your signing is soon — Склад']);
    expect(reminders[0].text).toContain(`15:30 Moscow time\n\n${PLACE}`);
  }
});

it('drops a reminder that could not be sent before the signing', async () => {
  const { market, deal, newMails } = await mailedDeal();
  const startsAt = moscowTime(market, 3);
  await setSigning(market, deal, startsAt);
  await newMails();

  market.clock.set(shifted(startsAt, -HOUR));
  await market.runScheduled('deal-deadlines');
  market.clock.advance(2 * HOUR);
  expect(await newMails()).toEqual([]);
});
