import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Deal } from '#shared/deals/deal';
import { dealsApi } from '#shared/deals/deals-api';
import { moscowTime, PLACE, readDeal, startDeal } from '../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';

const market = sharedMarketplace();

/** The model: the only changes of stage that may ever be seen, written apart from the workflow table. */
const NEXT: Record<string, string[]> = {
  none: ['requested'],
  requested: ['curator_assigned', 'cancelled'],
  curator_assigned: ['documents_check', 'cancelled'],
  documents_check: ['appointment_set', 'cancelled'],
  appointment_set: ['signed', 'documents_check', 'cancelled'],
  signed: ['completed'],
};

const STAGES = ['curator_assigned', 'documents_check', 'appointment_set', 'signed', 'completed'] as const;
const toStage = (to: (typeof STAGES)[number]) => (person: Person, params: Deal) =>
  person.attempt(dealsApi.advance, { params, body: { to, note: 'Так нужно' } });
const onAppointment = ({ id, appointment }: Deal) => ({ params: { id, appointmentId: appointment?.id ?? id } });

/** Each acts on the deal as it was before the round, so many are stale by the time they run. */
const deeds = {
  start: (person: Person, { listingId }: Deal) => person.attempt(dealsApi.start, { body: { listingId } }),
  read: (person: Person, params: Deal) => person.attempt(dealsApi.messages, { params }),
  accept: (person: Person, params: Deal) => person.attempt(dealsApi.accept, { params }),
  cancel: (person: Person, params: Deal) => person.attempt(dealsApi.cancel, { params, body: { reason: 'Нет' } }),
  takeOver: (person: Person, params: Deal) => person.attempt(dealsApi.takeOver, { params }),
  write: (person: Person, params: Deal) => person.attempt(dealsApi.sendMessage, { params, body: { text: params.id } }),
  offer: (person: Person, params: Deal) => person.attempt(dealsApi.makeOffer, { params, body: { price: 9e6 } }),
  propose: (person: Person, params: Deal) =>
    person.attempt(dealsApi.proposeAppointment, { params, body: { startsAt: moscowTime(market, 3), place: PLACE } }),
  agree: (person: Person, deal: Deal) => person.attempt(dealsApi.acceptAppointment, onAppointment(deal)),
  confirm: (person: Person, deal: Deal) => person.attempt(dealsApi.confirmAppointment, onAppointment(deal)),
  ...(Object.fromEntries(STAGES.map((to) => [to, toStage(to)])) as Record<
    (typeof STAGES)[number],
    ReturnType<typeof toStage>
  >),
};
type Deed = keyof typeof deeds;

/** Pure chance would seldom get a deal as far as signing, so about half of the steps push one on. */
function forwardDeed({ stage, acceptedAt, appointment }: Deal): Deed {
  if (stage === 'cancelled') return 'start';
  if (!acceptedAt) return 'accept';
  if (stage !== 'documents_check') return (NEXT[stage]?.[0] ?? 'read') as Deed;
  if (!appointment) return 'propose';
  return appointment.status === 'accepted' ? 'confirm' : 'agree';
}

const Step = fc.record({
  deal: fc.nat(1),
  person: fc.nat(4),
  deed: fc.option(fc.constantFrom(...(Object.keys(deeds) as Deed[])), { freq: 2 }),
});
const Rounds = fc.array(fc.array(Step, { minLength: 6, maxLength: 6 }), { minLength: 12, maxLength: 12 });

/** What random rounds reach depends on who wins each race. These two reach a contested signing and a cancellation, whoever does. */
const NECK_AND_NECK = Array.from({ length: 12 }, () => [0, 1].map((deal) => ({ deal, person: 0, deed: null })));
const SEEKER_CANCELS = [[{ deal: 0, person: 0, deed: 'cancel' as const }]];

async function expectSoundHistory(deal: Deal) {
  const { items } = await market.owner.call(dealsApi.timeline, { params: deal, query: { limit: 100 } });
  let stage = 'none';
  for (const event of items.toReversed()) {
    expect(event.from ?? 'none').toBe(stage);
    expect(NEXT[stage]).toContain(event.to);
    stage = event.to;
  }
  expect(stage).toBe(deal.stage);
}

it('keeps its promises under random, concurrent actions by two seekers, an owner and two curators', async () => {
  const { owner, curator } = market;
  const seekers = [market.seeker, await market.newPerson('Соперник')];
  const curators = [curator, await market.newCurator()];
  const everyone = [...seekers, owner, ...curators];
  const outcomes = new Set<string>();

  const property = fc.asyncProperty(fc.noBias(Rounds), async (rounds) => {
    const listing = await market.publish();
    const query = { listingId: listing.id, limit: 100 };
    let latest = await Promise.all(seekers.map((seeker) => startDeal(seeker, listing)));
    let all = latest;

    for (const round of rounds) {
      const steps = round.map(async (step) => {
        const deal = latest[step.deal]!;
        const deed = step.deed ?? forwardDeed(deal);
        const fitting = { start: seekers[step.deal], accept: owner }[deed as string] ?? curators[step.person % 2];
        const person = (step.deed && deed !== 'start' ? everyone[step.person] : fitting)!;
        const { status, body } = await deeds[deed](person, deal);
        outcomes.add(body?.code ?? deed);
        expect(status).toBeLessThan(500);
        if (person === seekers[1 - step.deal]) expect([403, 404]).toContain(status);
      });
      await Promise.all(steps);

      const { items } = await owner.call(dealsApi.mine, { query });
      all = await Promise.all(items.map((deal) => readDeal(owner, deal)));
      const holders = all.filter(
        (deal) => deal.isReserved || ['appointment_set', 'signed', 'completed'].includes(deal.stage),
      );
      expect(holders.length).toBeLessThanOrEqual(1);
      const open = all.filter(({ stage }) => stage !== 'cancelled');
      if (open.some(({ stage }) => ['signed', 'completed'].includes(stage))) expect(open).toHaveLength(1);
      expect(new Set(open.map(({ seekerId }) => seekerId)).size).toBe(open.length);
      latest = seekers.map(({ id }) => [...open, ...all].find(({ seekerId }) => seekerId === id)!);
    }

    for (const deal of all) {
      await expectSoundHistory(deal);
      const seeker = seekers.find(({ id }) => id === deal.seekerId)!;
      const seen = JSON.stringify([
        await readDeal(seeker, deal),
        await seeker.call(dealsApi.mine, { query }),
        await seeker.call(dealsApi.timeline, { params: deal }),
        await seeker.call(dealsApi.messages, { params: deal, query: { limit: 100 } }),
      ]);
      for (const rival of all.filter(({ seekerId }) => seekerId !== seeker.id)) {
        for (const secret of [rival.id, rival.seekerId, rival.seeker.name]) expect(seen).not.toContain(secret);
      }
    }
  });
  const examples = [[NECK_AND_NECK], [SEEKER_CANCELS]];
  await fc.assert(property, { seed: 20270105, examples, numRuns: 8 + examples.length, endOnFailure: true });

  for (const reached of ['listing_reserved', 'cancel', 'signed', 'completed']) expect(outcomes).toContain(reached);
});
