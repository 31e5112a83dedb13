import { describe, expect, it } from 'vitest';
import type { DealStage } from '#shared/deals/deal-workflow';
import { dealsApi } from '#shared/deals/deals-api';
import { advance, dealAt, moscowTime, PLACE, readDeal, samplePdf } from '../../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../../test/marketplace.ts';
import type { Person } from '../../../../test/person.ts';

const market = sharedMarketplace();

const to = (stage: DealStage) => (person: Person, params: { id: string }) =>
  person.attempt(dealsApi.advance, { params, body: { to: stage, note: 'Так нужно' } });
const proposal = () => ({ startsAt: moscowTime(market, 5), place: PLACE });

const attempts: Record<string, ReturnType<typeof to>> = {
  accept: (person, params) => person.attempt(dealsApi.accept, { params }),
  decline: (person, params) => person.attempt(dealsApi.decline, { params, body: { reason: 'Нет' } }),
  cancel: (person, params) => person.attempt(dealsApi.cancel, { params, body: { reason: 'Нет' } }),
  assign: to('curator_assigned'),
  checkDocuments: to('documents_check'),
  sign: to('signed'),
  complete: to('completed'),
  backToRequested: to('requested'),
  straightToAppointment: to('appointment_set'),
  advanceToCancelled: to('cancelled'),
  takeOver: (person, params) => person.attempt(dealsApi.takeOver, { params }),
  message: (person, params) => person.attempt(dealsApi.sendMessage, { params, body: { text: 'Привет' } }),
  note: (person, params) => person.attempt(dealsApi.addNote, { params, body: { text: 'Заметка' } }),
  upload: (person, params) => person.attempt(dealsApi.uploadDocument, { params, file: samplePdf() }),
  offer: (person, params) => person.attempt(dealsApi.makeOffer, { params, body: { price: 9_000_000 } }),
  proposeViewing: (person, params) => person.attempt(dealsApi.proposeViewing, { params, body: proposal() }),
  proposeAppointment: (person, params) => person.attempt(dealsApi.proposeAppointment, { params, body: proposal() }),
  report: (person, params) => person.attempt(dealsApi.report, { params, body: { reason: 'abuse' } }),
  block: (person, params) => person.attempt(dealsApi.unblock, { params }),
};

/** Who may do what, and the stage afterwards where it changes. `colleague` is a curator who does not lead the deal. */
type Allowed = Record<string, [who: string, stageAfter?: DealStage]>;

const EVERYONE = 'seeker owner curator colleague';
const CURATORS = 'curator colleague';
const ALWAYS: Allowed = { note: [CURATORS], report: ['seeker owner'], block: ['seeker owner'] };
const OPEN: Allowed = { ...ALWAYS, message: [EVERYONE], upload: [EVERYONE], proposeViewing: [EVERYONE] };
const UNSIGNED: Allowed = { ...OPEN, offer: ['seeker owner'], cancel: [EVERYONE, 'cancelled'] };
const UNANSWERED: Allowed = { accept: ['owner'], decline: ['owner', 'cancelled'] };
const LED: Allowed = { takeOver: ['colleague'] };

const cases: [stage: DealStage, answer: string, allowed: Allowed][] = [
  ['requested', 'unanswered', { ...UNSIGNED, ...UNANSWERED, assign: [CURATORS, 'curator_assigned'] }],
  ['requested', 'accepted', { ...UNSIGNED, assign: [CURATORS, 'curator_assigned'] }],
  ['curator_assigned', 'unanswered', { ...UNSIGNED, ...UNANSWERED, ...LED }],
  ['curator_assigned', 'accepted', { ...UNSIGNED, ...LED, checkDocuments: [CURATORS, 'documents_check'] }],
  ['documents_check', '', { ...UNSIGNED, ...LED, proposeAppointment: [EVERYONE] }],
  [
    'appointment_set',
    '',
    { ...UNSIGNED, ...LED, proposeAppointment: [EVERYONE, 'documents_check'], sign: [CURATORS, 'signed'] },
  ],
  ['signed', '', { ...OPEN, ...LED, complete: [CURATORS, 'completed'] }],
  ['completed', '', ALWAYS],
  ['cancelled', '', ALWAYS],
];

describe.each(cases)('a deal in %s %s', (stage, answer, allowed) => {
  it('allows each action to exactly those who should have it', async () => {
    const { seeker, owner, curator } = market;
    const people = { seeker, owner, curator, colleague: await market.newCurator(), stranger: await market.newPerson() };
    const fresh = async () => {
      const { id } = await dealAt(market, stage);
      if (answer === 'accepted') await owner.call(dealsApi.accept, { params: { id } });
      return { id };
    };
    const mayDo = (role: string) => Object.keys(allowed).filter((name) => allowed[name]?.[0].split(' ').includes(role));

    let deal = await fresh();
    const before = await readDeal(seeker, deal);
    for (const [role, person] of Object.entries(people)) {
      for (const [name, attempt] of Object.entries(attempts).filter(([name]) => !mayDo(role).includes(name))) {
        const refusals = role === 'stranger' ? [403, 404] : [403, 409];
        expect(refusals, `${role} tries ${name}`).toContain((await attempt(person, deal)).status);
      }
      if (role === 'stranger') continue;
      const offered = (await readDeal(person, deal)).actions.filter((name) => name in attempts);
      expect(offered.toSorted(), `the actions of ${role}`).toEqual(mayDo(role).toSorted());
    }
    expect(await readDeal(seeker, deal)).toEqual(before);

    for (const [role, person] of Object.entries(people)) {
      for (const name of mayDo(role)) {
        const stageAfter = allowed[name]?.[1];
        expect((await attempts[name]?.(person, deal))?.status, `${role} does ${name}`).toBe(200);
        const [last] = (await seeker.call(dealsApi.timeline, { params: deal })).items;
        expect(last).toMatchObject(stageAfter ? { from: stage, to: stageAfter, byUserId: person.id } : { to: stage });
        if (stageAfter || name === 'accept') deal = await fresh();
      }
    }
  });
});

it('treats a curator as an ordinary user in their own deal', async () => {
  const buyer = await market.newCurator();
  const deal = await dealAt({ ...market, seeker: buyer }, 'requested');
  await market.curator.call(dealsApi.addNote, { params: deal, body: { text: 'Это наш коллега' } });

  await expect(advance(buyer, deal, 'curator_assigned')).rejects.toThrow('403');
  expect((await attempts['note']?.(buyer, deal))?.status).toBe(403);
  expect(JSON.stringify(await buyer.call(dealsApi.messages, { params: deal }))).not.toContain('коллега');
  const { items } = await buyer.call(dealsApi.curated, { query: { view: 'unassigned', limit: 100 } });
  expect(items.map(({ id }) => id)).not.toContain(deal.id);
});

it('hides the other deals on a listing from a curator who seeks it too', async () => {
  const rival = await market.newCurator();
  const deal = await dealAt(market, 'requested');
  await dealAt({ ...market, seeker: rival }, 'requested', { id: deal.listingId });

  await expect(readDeal(rival, deal)).rejects.toThrow('404');
  expect((await attempts['cancel']?.(rival, deal))?.status).toBe(404);
  const { items } = await rival.call(dealsApi.curated, { query: { view: 'unassigned', limit: 100 } });
  expect(items.map(({ listingId }) => listingId)).not.toContain(deal.listingId);
});
