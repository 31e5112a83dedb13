import { expect, it } from 'vitest';
import { dealsApi } from '#shared/deals/deals-api';
import { filesApi } from '#shared/files/files-api';
import {
  advance,
  agreeSigning,
  cancelDeal,
  dealAt,
  moscowTime,
  PLACE,
  readDeal,
  setSigning,
  startDeal,
} from '../../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../../test/marketplace.ts';
import { samplePhoto } from '../../../../test/person.ts';
import { inTransaction } from '../../../shared/work.ts';
import { cancelUserDeals } from './cancelling.ts';

const market = sharedMarketplace();
const withRival = async () => ({ ...market, seeker: await market.newPerson('Соперник') });

it('makes one deal of twenty simultaneous calls, and another only once that is closed', async () => {
  const { seeker } = market;
  const listing = await market.publish();
  const deals = await Promise.all(Array.from({ length: 20 }, () => startDeal(seeker, listing)));
  const first = await startDeal(seeker, listing);

  expect(new Set(deals.map(({ id }) => id))).toEqual(new Set([first.id]));
  expect(first).toMatchObject({ stage: 'requested', kind: 'purchase', curatorId: null, terms: { price: 10_000_000 } });
  expect((await seeker.call(dealsApi.timeline, { params: first })).items).toHaveLength(1);

  await cancelDeal(seeker, first);
  expect((await startDeal(seeker, listing)).id).not.toBe(first.id);
});

it('refuses a deal on one’s own listing, and hides an unpublished one', async () => {
  const { owner, seeker } = market;
  await expect(startDeal(owner, await market.publish())).rejects.toThrow('own_listing');
  await expect(startDeal(seeker, await owner.submitListing())).rejects.toThrow('404');
});

it('shows the sides each other’s contacts only once the owner accepts', async () => {
  const { owner, seeker } = market;
  const deal = await dealAt(market, 'curator_assigned');
  expect(deal.owner).toEqual({ name: 'Собственник', email: null, phone: null });
  expect((await readDeal(owner, deal)).seeker).toEqual({ name: 'Покупатель', email: null, phone: null });
  expect(JSON.stringify(await seeker.call(dealsApi.mine))).not.toContain('owner@example.com');

  expect((await owner.call(dealsApi.accept, { params: deal })).seeker.email).toBe('seeker@example.com');
  expect((await readDeal(seeker, deal)).owner).toMatchObject({ email: 'owner@example.com', phone: '+79161234567' });
});

it('keeps the listing as advertised, and shows an edit as a difference once it is approved', async () => {
  const { owner, seeker, curator } = market;
  const [old, next] = [await owner.uploadPhoto(await samplePhoto(11)), await owner.uploadPhoto(await samplePhoto(12))];
  const deal = await dealAt(market, 'documents_check', { photos: [old] });

  const edited = await owner.changeListing(deal.listingId, { price: 12_000_000, photos: [next] });
  expect(await readDeal(seeker, deal)).toMatchObject({ stage: 'documents_check', isListingPublished: false });
  expect((await readDeal(seeker, deal)).listingChanges).toEqual({});

  await curator.approve(edited);
  const after = await readDeal(seeker, deal);
  expect(after.listingChanges).toEqual({ price: 12_000_000, photos: [next] });
  expect(after).toMatchObject({ listing: { price: 10_000_000, photos: [old] }, terms: { price: 10_000_000 } });
  expect((await seeker.attempt(filesApi.photo, { params: { id: old } })).status).toBe(200);
  expect((await market.guest.attempt(filesApi.photo, { params: { id: old } })).status).toBe(404);
});

it('lets one of two simultaneous confirmations reserve the listing, and the other after a cancellation', async () => {
  const listing = await market.publish();
  const proposals: { id: string; appointmentId: string }[] = [];
  for (const cast of [market, await withRival()]) {
    proposals.push(await agreeSigning(cast, await dealAt(cast, 'documents_check', listing)));
  }
  const confirm = (params: (typeof proposals)[number]) =>
    market.curator.attempt(dealsApi.confirmAppointment, { params, body: {} });

  const replies = await Promise.all(proposals.map(confirm));
  expect(replies.map(({ body }) => body.code).toSorted()).toEqual(['listing_reserved', undefined]);
  const [won, lost] = replies[0]?.status === 200 ? proposals : proposals.toReversed();
  expect((await readDeal(market.curator, lost!)).isReservedByAnother).toBe(true);

  await cancelDeal(market.owner, won!);
  expect((await confirm(lost!)).status).toBe(200);
});

it('archives the listing on signing, even from review, and cancels the other deals', async () => {
  const { owner, curator } = market;
  const deal = await dealAt(market, 'appointment_set');
  const rivals = await withRival();
  const other = await dealAt(rivals, 'documents_check', { id: deal.listingId });
  expect(other.isReservedByAnother).toBe(false);
  await owner.changeListing(deal.listingId, { title: 'Новое название' });

  await advance(curator, deal, 'signed');
  expect((await owner.listing(deal.listingId)).status).toBe('archived');
  expect(await readDeal(rivals.seeker, other)).toMatchObject({ stage: 'cancelled', cancelCause: 'listing_archived' });
  expect(await readDeal(owner, deal)).toMatchObject({ stage: 'signed', cancelReason: null });
});

it('cancels unsigned deals when the listing is archived or an account ends', async () => {
  const cast = await withRival();
  const [archived, open, signed] = [
    await dealAt(cast, 'appointment_set'),
    await dealAt(cast, 'requested'),
    await dealAt(cast, 'signed'),
  ];
  await market.owner.archiveListing(archived.listingId);
  await inTransaction(market.services, (work) => cancelUserDeals(work, cast.seeker.id));

  expect(await readDeal(market.owner, archived)).toMatchObject({ cancelCause: 'listing_archived', appointment: null });
  expect(await readDeal(market.owner, open)).toMatchObject({ cancelCause: 'account_closed', moves: [] });
  expect((await readDeal(market.owner, signed)).stage).toBe('signed');
});

it('wants a note for signing early or past open items, and records it', async () => {
  const { curator } = market;
  const deal = await dealAt(market, 'appointment_set');
  const { status, body } = await curator.attempt(dealsApi.advance, { params: deal, body: { to: 'signed', note: ' ' } });
  expect([status, body.code, Object.keys(body.fields)]).toEqual([400, 'note_needed', ['note']]);

  await curator.call(dealsApi.advance, { params: deal, body: { to: 'signed', note: 'Подписали раньше' } });
  expect((await curator.call(dealsApi.timeline, { params: deal })).items[0]?.note).toBe('Подписали раньше');
});

it('stops a blocked seeker’s new requests until they are unblocked', async () => {
  const { owner } = market;
  const cast = await withRival();
  const deal = await dealAt(cast, 'requested');
  const listing = await market.publish();

  expect((await owner.call(dealsApi.block, { params: deal })).hasBlocked).toBe(true);
  expect((await readDeal(cast.seeker, deal)).hasBlocked).toBe(false);
  await expect(startDeal(cast.seeker, listing)).rejects.toThrow('requests_blocked');
  expect((await startDeal(market.seeker, listing)).stage).toBe('requested');

  await owner.call(dealsApi.unblock, { params: deal });
  expect((await startDeal(cast.seeker, listing)).stage).toBe('requested');
});

it('files a report about the other side', async () => {
  const deal = await dealAt(market, 'requested');
  const report = await market.seeker.call(dealsApi.report, { params: deal, body: { reason: 'fraud' } });
  expect(report).toMatchObject({ subjectUserId: market.owner.id, dealId: deal.id, status: 'open' });
});

it('accepts the request when the owner accepts an offer or a viewing, and says so', async () => {
  const { seeker, owner } = market;
  const [haggled, viewed] = [await dealAt(market, 'requested'), await dealAt(market, 'requested')];
  const offer = await seeker.call(dealsApi.makeOffer, { params: haggled, body: { price: 9e6 } });
  await owner.call(dealsApi.acceptOffer, { params: { id: haggled.id, offerId: offer.id } });
  const body = { startsAt: moscowTime(market, 2), place: PLACE };
  const viewing = await seeker.call(dealsApi.proposeViewing, { params: viewed, body });
  await owner.call(dealsApi.acceptViewing, { params: { id: viewed.id, appointmentId: viewing.id } });

  for (const params of [haggled, viewed]) {
    expect((await readDeal(seeker, params)).acceptedAt).not.toBeNull();
    const { items } = await seeker.call(dealsApi.messages, { params });
    expect(items.map(({ event }) => event?.type)).toContain('request_accepted');
  }
});

it('gives the curator no confirmation to make while another deal holds the listing', async () => {
  const { curator } = market;
  const rivals = await withRival();
  const holder = await dealAt(market, 'documents_check');
  const rival = await dealAt(rivals, 'documents_check', { id: holder.listingId });
  await agreeSigning(rivals, rival);
  const canConfirm = async () => {
    const { moves, appointment } = await readDeal(curator, rival);
    return [moves.some(({ task }) => task === 'confirm_appointment'), appointment?.actions.includes('confirm')];
  };
  const { updatedAt } = await readDeal(rivals.seeker, rival);

  await setSigning(market, holder);
  expect(await canConfirm()).toEqual([false, false]);
  await cancelDeal(market.seeker, holder);
  expect(await canConfirm()).toEqual([true, true]);
  expect((await readDeal(rivals.seeker, rival)).updatedAt).toBe(updatedAt);
});

it('starts no deal with a suspended owner whose listing is not archived yet', async () => {
  const owner = await market.newPerson();
  const listing = await market.publish({}, owner);
  await market.services.db.updateTable('users').set({ suspendedReason: 'Обман' }).where('id', '=', owner.id).execute();
  await expect(startDeal(market.seeker, listing)).rejects.toThrow('404');
});
