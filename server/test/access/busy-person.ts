import { randomUUID } from 'node:crypto';
import { api } from '#shared/api';
import { publishBuilding } from '../actors/buildings.ts';
import { AGENCY, askVerification, createCompany, hire, invite, removeMember } from '../actors/companies.ts';
import { acceptViewing, ask, book, openAllWeek, proposeViewing, reply } from '../actors/conversations.ts';
import { cancelDeal, dealAt, moscowTime, samplePdf, sendMessage, uploadDocument } from '../actors/deals.ts';
import { guardedFeedUrl } from '../actors/feeds.ts';
import { previewFile, writeImport } from '../actors/imports.ts';
import { addLease } from '../actors/leases.ts';
import { busyShortlist, inviteTo, startShortlist } from '../actors/shortlists.ts';
import { csv } from '../import-files.ts';
import type { Marketplace } from '../open-marketplace.ts';
import type { Person } from '../person.ts';
import { SCENARIO } from './world.ts';

export const ANNA = { name: 'Анна Незабудкина', email: 'anna.nezabudkina@example.com', phone: '+79217654321' };

/** She signs everything that she types. */
const SIGNATURE = Object.values(ANNA).join(', ');

const repeatable = () => ({ 'idempotency-key': randomUUID() });

/** Her words, a document and a confirmed signing, in a deal that is not signed. */
async function negotiate(market: Marketplace, anna: Person, other: Person, deal: { id: string }) {
  const params = { id: deal.id };
  await sendMessage(anna, deal, SIGNATURE);
  await anna.call(api.contracts.enterDetails, { params, body: { kind: 'person', name: ANNA.name } });
  await sendMessage(other, deal, 'Слова другой стороны');
  await market.curator.call(api.deals.addNote, { params, body: { text: 'Заметка для кураторов' } });
  await anna.call(api.deals.makeOffer, { params, body: { price: 9e6, comment: SIGNATURE }, headers: repeatable() });
  const document = await uploadDocument(anna, deal, undefined, samplePdf(`${ANNA.name}.pdf`));
  await market.curator.call(api.deals.acceptDocument, { params: { ...params, documentId: document.id } });
  const body = { startsAt: moscowTime(market, 3), place: SIGNATURE };
  const signing = { ...params, appointmentId: (await anna.call(api.deals.proposeAppointment, { params, body })).id };
  await other.call(api.deals.acceptAppointment, { params: signing });
  await market.curator.call(api.deals.confirmAppointment, { params: signing, body: { note: 'Проверено' } });
}

async function actAsOwner(market: Marketplace, anna: Person) {
  const { seeker, curator } = market;
  const description = `Помещение от собственника. ${SIGNATURE}`;
  const listing = await market.publish({ description }, anna);
  await anna.call(api.trust.addEvidence, { params: listing, file: samplePdf(`${ANNA.name}.pdf`) });
  const { id } = await anna.call(api.priceRequests.create, { params: listing, body: { price: 9e6 } });
  await curator.call(api.priceRequests.refuse, { body: { ids: [id], reason: `${ANNA.name}, проверьте цену` } });
  await anna.draftListing({ title: SIGNATURE });
  await publishBuilding({ owner: anna, curator }, [{}], { name: SIGNATURE });
  await curator.returnListing(await anna.submitListing({ description }), `${ANNA.name}, уточните площадь`);
  const table = csv(`Тип;Адрес;Площадь;Цена;Описание;${ANNA.name}`, `Офис;Москва;80;9000000;${SIGNATURE}`);
  await writeImport(market, anna, await previewFile(anna, table));
  await anna.call(api.feeds.connect, { body: { url: `${await guardedFeedUrl()}?${ANNA.email}` } });
  for (const side of ['owner', 'tenant'] as const) await addLease(anna, { side, title: SIGNATURE });
  await seeker.call(api.favourites.add, { params: { listingId: listing.id } });
  await seeker.call(api.deals.start, { body: { listingId: listing.id }, headers: repeatable() });
  const selling = await dealAt({ ...market, owner: anna }, 'documents_check', listing);
  await negotiate(market, anna, seeker, selling);
  await seeker.call(api.deals.report, { params: selling, body: { reason: 'abuse', text: `Жалоба: ${ANNA.name}` } });
  await seeker.call(api.deals.block, { params: selling });

  const asker = await market.newPerson();
  const asked = await ask(asker, await market.publish({}, anna), 'Слова другой стороны');
  await reply(anna, asked, SIGNATURE);
  await openAllWeek(anna, { id: asked.listingId });
  await book(asker, { id: asked.listingId }, moscowTime(market, 6));

  const signed = await dealAt({ ...market, owner: anna }, 'signed');
  return {
    listing,
    selling,
    signed,
    contract: await uploadDocument(anna, signed, 'handover_act', samplePdf('Акт.pdf')),
  };
}

async function actAsSeeker(market: Marketplace, anna: Person) {
  await anna.call(api.savedSearches.create, { body: { name: SIGNATURE, filter: {} }, headers: repeatable() });
  await anna.call(api.notifications.changeSettings, { body: { mutedKinds: ['deal_message'] } });
  const question = { params: await market.publish(), body: { text: SIGNATURE }, headers: repeatable() };
  const viewing = await proposeViewing(
    anna,
    await anna.call(api.conversations.ask, question),
    moscowTime(market, 7),
    SIGNATURE,
  );
  await acceptViewing(market.owner, viewing);
  await anna.call(api.notifications.changeChannels, { body: { showsDetails: true } });
  const buying = await dealAt({ ...market, seeker: anna }, 'documents_check');
  const { listingId } = buying;
  await anna.call(api.favourites.add, { params: { listingId } });
  const { id } = await busyShortlist(anna, { id: listingId }, SIGNATURE, 'partner@example.com');
  await anna.call(api.shortlists.rename, { params: { id }, body: { name: SIGNATURE } });
  await inviteTo(market.seeker, await startShortlist(market.seeker), anna.email);
  await anna.call(api.investment.save, { body: { ...SCENARIO, listingId, name: SIGNATURE } });
  await anna.call(api.trust.reportListing, { params: { id: listingId }, body: { reason: 'other', text: SIGNATURE } });
  await anna.call(api.deals.block, { params: buying });
  await negotiate(market, anna, market.owner, buying);
  await cancelDeal(anna, buying, SIGNATURE);
  return buying;
}

/** She is a sole trader, works in one agency, has left another, and is invited to a third. */
async function actAsAgent(market: Marketplace, anna: Person) {
  const own = await createCompany(anna, { name: `ИП ${ANNA.name}`, inn: '500100732259' });
  await askVerification(anna, own, samplePdf(`${ANNA.name}.pdf`));
  await anna.draftListing({ companyId: own.id, title: SIGNATURE });
  await invite(anna, own, 'friend@example.com');

  const agencyWith = async () => {
    const admin = await market.newPerson('Директор');
    return { admin, company: await createCompany(admin, AGENCY) };
  };
  const [present, former, other] = [await agencyWith(), await agencyWith(), await agencyWith()];
  for (const { admin, company } of [present, former]) await hire(admin, company, anna);
  await present.admin.draftListing({ companyId: present.company.id, title: 'Чужая работа коллеги' });
  const photos = [await anna.uploadPhoto()];
  const left = await market.publish({ companyId: former.company.id, photos }, anna);
  const deal = await market.seeker.call(api.deals.start, { body: { listingId: left.id }, headers: repeatable() });
  await sendMessage(market.seeker, deal, 'Чужая сделка прежней компании');
  await removeMember(former.admin, former.company, anna);
  await invite(other.admin, other.company, anna.email);
}

/** Somebody who has used everything: as an owner, as a seeker, as an agent and as a curator. */
export async function busyPerson(market: Marketplace) {
  const { owner, seeker, curator } = market;
  const anna = await market.newCurator(ANNA.name, ANNA.email);
  await curator.call(api.desk.endSignIns, { params: anna });
  await anna.call(api.accounts.requestCode, { body: ANNA });
  const code = market.codeFor(ANNA.email);
  anna.token = (await anna.call(api.accounts.verifyCode, { body: { ...ANNA, code } })).token;
  await anna.call(api.accounts.requestCode, { body: ANNA });
  await anna.call(api.accounts.changeMe, { body: { phone: ANNA.phone } });

  const curated = await dealAt({ ...market, curator: anna }, 'curator_assigned');
  await seeker.call(api.deals.start, { body: { listingId: curated.listingId }, headers: repeatable() });
  await sendMessage(seeker, curated, 'Чужая переписка');
  await anna.call(api.desk.take, { params: await owner.submitListing() });
  const records = { ...(await actAsOwner(market, anna)), buying: await actAsSeeker(market, anna), curated };
  await actAsAgent(market, anna);
  await market.runJobs();
  return { anna, ...records };
}
