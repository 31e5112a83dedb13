import { accountsApi } from '#shared/accounts/accounts-api';
import { api } from '#shared/api';
import { proofOf } from '../actors/accounts.ts';
import { createBuilding, publishBuilding } from '../actors/buildings.ts';
import { ask, book, openAllWeek, proposeViewing } from '../actors/conversations.ts';
import {
  advance,
  agreeSigning,
  dealAt,
  moscowTime,
  proposeSigning,
  samplePdf,
  sendMessage,
  startDeal,
  uploadDocument,
} from '../actors/deals.ts';
import { guardedFeedUrl } from '../actors/feeds.ts';
import { previewFile, writeImport } from '../actors/imports.ts';
import { addLease, leaseOf, signLease } from '../actors/leases.ts';
import { busyShortlist } from '../actors/shortlists.ts';
import { csv, zip } from '../import-files.ts';
import type { Marketplace } from '../open-marketplace.ts';
import { samplePhoto } from '../person.ts';
import { makeCompany } from './company-world.ts';

/** Each occurs in one place only, so finding it in a reply shows what was told. */
export const SECRETS = {
  draft: 'Тайный-черновик',
  unreviewed: 'Непроверенная-правка',
  price: '8765432.1',
  remark: 'Замечание-куратора',
  evidence: 'Выписка-собственника',
  message: 'Слова-в-сделке',
  question: 'Вопрос-собственнику',
  note: 'Заметка-для-кураторов',
  report: 'Жалоба-покупателя',
  scenario: 'Расчёт-покупателя',
  search: 'Поиск-покупателя',
  shortlist: 'Заметка-в-подборке',
  lease: 'Условия-аренды',
};

export const PHONES = {
  owner: '+79160000001',
  seeker: '+79160000002',
  curator: '+79160000003',
  stranger: '+79160000004',
};

export const SCENARIO = {
  price: 1e7,
  monthlyRent: 120_000,
  monthlyCosts: 20_000,
  oneTimeCosts: 0,
  vacancyPct: 0,
  years: 10,
};

/** It links to no photos, so no option can make the server fetch anything. */
export const SPREADSHEET = csv('Тип;Сделка;Адрес;Площадь;Цена', 'Офис;Продажа;Москва, Тверская, 9;80;9000000');

export type World = Awaited<ReturnType<typeof buildWorld>>;

async function makeListings(market: Marketplace, stranger: Marketplace['owner']) {
  const { owner, curator, publish } = market;
  const returned = await curator.returnListing(await owner.submitListing(), SECRETS.remark);
  const published = await curator.approve(await owner.call(api.listings.submit, { params: returned }));
  const revised = await publish();
  await stranger.call(api.favourites.add, { params: { listingId: revised.id } });
  await startDeal(market.seeker, revised);
  const privatePhoto = await owner.uploadPhoto(await samplePhoto(2));
  return {
    published,
    privatePhoto,
    evidence: await owner.call(api.trust.addEvidence, {
      params: published,
      file: samplePdf(`${SECRETS.evidence}.pdf`),
    }),
    priceRequest: await owner.call(api.priceRequests.create, {
      params: published,
      body: { price: Number(SECRETS.price) },
    }),
    inReview: await owner.changeListing(revised.id, { title: SECRETS.unreviewed }),
    draft: await owner.draftListing({ title: SECRETS.draft, photos: [privatePhoto] }),
    archived: await owner.archiveListing((await publish()).id),
  };
}

async function makeBuildings(market: Marketplace, companyId: string) {
  const { building: params } = await publishBuilding(market);
  return {
    building: await market.owner.call(api.buildings.change, { params, body: { name: SECRETS.unreviewed } }),
    newBuilding: await createBuilding(market.owner, { name: SECRETS.draft, companyId }),
  };
}

async function makeDeals(market: Marketplace) {
  const { owner, seeker, curator } = market;
  const deal = await dealAt(market, 'documents_check');
  await sendMessage(seeker, deal, SECRETS.message);
  await curator.call(api.deals.addNote, { params: deal, body: { text: SECRETS.note } });
  const meeting = { startsAt: moscowTime(market, 3), place: 'У входа' };
  const viewing = await seeker.call(api.deals.proposeViewing, { params: deal, body: meeting });
  const offer = await seeker.call(api.deals.makeOffer, { params: deal, body: { price: 9_000_000 } });
  const colleagues = await dealAt(market, 'requested');
  await advance(await market.newCurator(), colleagues, 'curator_assigned');
  return {
    deal,
    colleagues,
    meeting,
    request: await dealAt(market, 'requested'),
    confirmed: await dealAt(market, 'appointment_set'),
    agreed: await agreeSigning(market, await dealAt(market, 'documents_check'), moscowTime(market, 5)),
    signing: await proposeSigning(seeker, deal, moscowTime(market, 4)),
    viewing: { id: deal.id, appointmentId: viewing.id },
    offer: { id: deal.id, offerId: offer.id },
    document: { id: deal.id, documentId: (await uploadDocument(owner, deal, 'egrn_extract')).id },
  };
}

async function makeConversations(market: Marketplace, published: { id: string }) {
  const { owner, seeker, publish } = market;
  const conversation = await ask(seeker, await publish(), SECRETS.question);
  const viewing = await proposeViewing(seeker, conversation, moscowTime(market, 6));
  const bookable = await publish();
  for (const listing of [published, bookable]) await openAllWeek(owner, listing);
  return {
    conversation,
    askedViewing: { id: conversation.id, appointmentId: viewing.id },
    booked: await book(seeker, bookable, moscowTime(market, 2)),
    freeSlot: moscowTime(market, 7),
  };
}

/** The seeker has proposed to renew one lease and has ended another. A third is the seeker's own record. */
async function makeLeases(market: Marketplace) {
  const { seeker } = market;
  const [renewed, ended] = [await signLease(market), await signLease(market)];
  const end = { revision: 0, lastDay: ended.startDate, reason: SECRETS.lease };
  await seeker.call(api.leases.end, { params: ended, body: end });
  await seeker.call(api.leases.renew, { params: renewed, body: { revision: 0 } });
  return {
    lease: await signLease(market),
    leasedDeal: { id: renewed.dealId ?? '' },
    renewedLease: await leaseOf(seeker, renewed),
    endedLease: await leaseOf(seeker, ended),
    addedLease: await addLease(seeker, { side: 'tenant' }),
  };
}

/** Its one row is housing, so it adds no listing to the world. */
async function emptySource(market: Marketplace) {
  const { owner } = market;
  await writeImport(market, owner, await previewFile(owner, csv('Тип;Площадь', 'Квартира;40')));
  return (await owner.call(api.imports.sources)).items[0]!;
}

/** A record of every kind. Listings and the import are the owner's; the seeker made every proposal and the rest. */
export async function buildWorld(market: Marketplace) {
  const { guest, owner, seeker, curator } = market;
  const stranger = await market.newPerson('Посторонний', 'stranger@example.com');
  const people = { guest, stranger, seeker, owner, curator };
  for (const [role, phone] of Object.entries(PHONES)) {
    await people[role as keyof typeof PHONES].call(accountsApi.changeMe, { body: { phone } });
  }
  const listings = await makeListings(market, stranger);
  const deals = await makeDeals(market);
  const conversations = await makeConversations(market, listings.published);
  const leases = await makeLeases(market);
  const suspended = await market.newPerson();
  await curator.call(api.desk.suspend, { params: suspended, body: { reason: 'Чужие объявления' } });
  await seeker.call(api.favourites.add, { params: { listingId: listings.published.id } });

  const newcomer = { email: 'newcomer@example.com' };
  await guest.call(accountsApi.requestCode, { body: newcomer });
  const proofs = {
    own: await proofOf(market, seeker, seeker.email),
    added: await proofOf(market, seeker, PHONES.seeker),
  };
  const { db } = market.services;
  const notification = db.selectFrom('notifications').select(['id', 'unsubscribeKey']).where('userId', '=', seeker.id);

  const company = await makeCompany(market);
  return {
    ...listings,
    ...deals,
    ...conversations,
    ...leases,
    ...company,
    ...(await makeBuildings(market, company.company.id)),
    people,
    suspended,
    photo: await samplePhoto(3),
    code: { ...newcomer, code: market.codeFor(newcomer.email) },
    proofs,
    signIn: await db.selectFrom('signIns').select('id').where('userId', '=', seeker.id).executeTakeFirstOrThrow(),
    notification: await notification.executeTakeFirstOrThrow(),
    source: await emptySource(market),
    preview: await previewFile(owner, SPREADSHEET, { archive: zip({ '1.jpg': await samplePhoto(3) }) }),
    feed: await owner.call(api.feeds.connect, { body: { url: await guardedFeedUrl(), companyId: null } }),
    suggestion: (await owner.call(api.places.suggest, { query: { q: 'Казань' } })).items[0],
    report: await seeker.call(api.trust.reportListing, {
      params: { id: deals.deal.listingId },
      body: { reason: 'fraud', text: SECRETS.report },
    }),
    shortlist: await busyShortlist(seeker, listings.published, SECRETS.shortlist, 'friend@example.com'),
    scenario: await seeker.call(api.investment.save, {
      body: { ...SCENARIO, listingId: listings.published.id, name: SECRETS.scenario },
    }),
    search: await seeker.call(api.savedSearches.create, { body: { name: SECRETS.search, filter: { city: 'Москва' } } }),
  };
}
