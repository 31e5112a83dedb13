import sharp from 'sharp';
import { expect, it } from 'vitest';
import { deskApi } from '#shared/desk/desk-api';
import type { Flag } from '#shared/desk/flags';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { listingsApi } from '#shared/listings/listings-api';
import { trustApi } from '#shared/trust/trust-api';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import { samplePhoto } from '../../../test/person.ts';

const market = sharedMarketplace();

let places = 0;
/** A point over 100 km from every other test's. */
const newPlace = () => ({ lat: 56, lon: 40 + 2 * places++ });

async function flagsOf(kind: Flag['kind'], facts: Partial<ListingFacts>, by = market.owner) {
  const { flags } = await market.curator.call(deskApi.review, { params: await by.submitListing(facts) });
  return flags.filter((flag) => flag.kind === kind);
}

it('shows what changed since the version last seen, earlier remarks, the owner and the evidence', async () => {
  const { owner, curator } = market;
  const params = await owner.submitListing({ ...newPlace(), areaM2: 6000 });
  expect(await curator.call(deskApi.review, { params })).toMatchObject({ lastSeen: null, remarks: [], flags: [] });

  const fieldRemarks = { areaM2: 'The extract says 600' };
  const body = { revision: params.revision, remark: 'Wrong area', fieldRemarks };
  await curator.call(listingsApi.return, { params, body });
  await owner.changeListing(params.id, { areaM2: 600 });
  await owner.call(listingsApi.submit, { params });
  await owner.call(listingsApi.withdraw, { params });
  await owner.changeListing(params.id, { price: 9_000_000 });
  await owner.call(trustApi.addEvidence, { params, file: { name: 'egrn.jpg', bytes: await samplePhoto() } });
  await owner.call(listingsApi.submit, { params });

  expect(await curator.call(deskApi.review, { params })).toMatchObject({
    lastSeen: { decision: 'returned', changed: ['areaM2', 'price'], facts: { areaM2: 6000 }, fieldRemarks },
    remarks: [{ note: 'Wrong area', curatorName: 'Куратор' }],
    owner: { email: 'owner@example.com' },
    evidence: [{ name: 'egrn.jpg' }],
  });
});

it('keeps a review from everybody but curators, and a draft from them too', async () => {
  const { owner, guest, curator } = market;
  const params = await owner.submitListing(newPlace());
  expect((await guest.attempt(deskApi.review, { params })).status).toBe(401);
  expect((await owner.attempt(deskApi.review, { params })).status).toBe(403);
  await owner.call(listingsApi.withdraw, { params });
  expect((await curator.attempt(deskApi.review, { params })).status).toBe(404);
});

it('flags the same cadastral number and deal kind, but not an archived offer', async () => {
  const cadastralNumber = '77:01:0001001:1234';
  await market.owner.archiveListing((await market.publish({ ...newPlace(), cadastralNumber })).id);
  const { id } = await market.publish({ ...newPlace(), cadastralNumber });
  expect(await flagsOf('duplicate', { ...newPlace(), cadastralNumber, dealKind: 'rent' })).toEqual([]);
  expect(await flagsOf('duplicate', { ...newPlace(), cadastralNumber })).toMatchObject([
    { listingId: id, reasons: ['cadastral_number'], isSameOwner: true },
  ]);
});

it('reads a cadastral number alike, whatever its leading zeros', async () => {
  const { id } = await market.publish({ ...newPlace(), cadastralNumber: '50:10:0010405:120' });
  const duplicatesOf = (cadastralNumber: string) => flagsOf('duplicate', { ...newPlace(), cadastralNumber });
  expect(await duplicatesOf('50:10:010405:0120')).toMatchObject([{ listingId: id, reasons: ['cadastral_number'] }]);
  expect(await duplicatesOf('50:10:0010405:12')).toEqual([]);
  expect(await duplicatesOf('50:01:0010405:120')).toEqual([]);
});

it.each<[string, number, number, Partial<ListingFacts>, number[]]>([
  ['49 m south', -49, 0, {}, [49]],
  ['42 m north-west, 3% larger', 30, -30, { areaM2: 103 }, [42]],
  ['3% smaller', 0, 0, { areaM2: 97 }, [0]],
  ['51 m east', 0, 51, {}, []],
  ['4% larger', 0, 0, { areaM2: 104 }, []],
  ['on another floor', 0, 0, { floor: 3 }, []],
  ['for rent', 0, 0, { dealKind: 'rent' }, []],
])('compares premises in the same place: %s', async (_, north, east, facts, distances) => {
  const { lat, lon } = newPlace();
  await market.publish({ lat, lon, floor: 2 });
  const moved = { lat: lat + north / 111_195, lon: lon + east / 62_179 };
  const flags = await flagsOf('duplicate', { ...moved, floor: 2, ...facts });
  expect(flags).toMatchObject(distances.map((distanceM) => ({ reasons: ['place'], distanceM })));
});

it('opens a returned listing whose owner has moved it to a pole', async () => {
  const { owner, curator } = market;
  const params = await owner.submitListing(newPlace());
  await curator.call(listingsApi.return, { params, body: { revision: params.revision, remark: 'Wrong place' } });
  await owner.changeListing(params.id, { lat: 90 });
  expect((await curator.attempt(deskApi.review, { params })).status).toBe(200);
});

it('does not take a town’s centre for one place, unless the address is the same', async () => {
  const town = { ...newPlace(), pointSource: 'town' } as const;
  await market.publish({ ...town, address: 'Ленина, 1' });
  expect(await flagsOf('duplicate', { ...town, address: 'Мира, 8' })).toEqual([]);
  expect(await flagsOf('duplicate', { ...town, address: 'Ленина, 1' })).toHaveLength(1);
});

it('flags another owner’s photo, resized and recompressed, but not one’s own or a draft’s', async () => {
  const [author, drafter, copier] = [await market.newPerson(), await market.newPerson(), await market.newPerson()];
  const photo = await samplePhoto(0.5);
  await drafter.draftListing({ photos: [await drafter.uploadPhoto(photo)] });
  expect(await flagsOf('duplicate', { ...newPlace(), photos: [await author.uploadPhoto(photo)] }, author)).toEqual([]);
  expect(await flagsOf('duplicate', { ...newPlace(), photos: [await author.uploadPhoto(photo)] }, author)).toEqual([]);

  const copy = await copier.uploadPhoto(await sharp(photo).resize(150).jpeg({ quality: 40 }).toBuffer());
  const flag = { reasons: ['photo'], isSameOwner: false };
  expect(await flagsOf('duplicate', { ...newPlace(), photos: [copy] }, copier)).toMatchObject([flag, flag]);
});

it('flags another owner’s photo that was mirrored', async () => {
  const [author, copier] = [await market.newPerson(), await market.newPerson()];
  const photo = await samplePhoto(0.75);
  const { id } = await author.submitListing({ ...newPlace(), photos: [await author.uploadPhoto(photo)] });
  const copy = await copier.uploadPhoto(await sharp(photo).flop().resize(150).jpeg({ quality: 60 }).toBuffer());
  const flags = await flagsOf('duplicate', { ...newPlace(), photos: [copy] }, copier);
  expect(flags).toMatchObject([{ listingId: id, reasons: ['photo'] }]);
});

it('flags contacts in the text and a manual pin, and still lets the curator approve', async () => {
  const description = 'Светлое помещение у метро. Звоните: 8 (916) 123-45-67';
  const params = await market.owner.submitListing({ ...newPlace(), description, pointSource: 'manual' });
  expect((await market.curator.call(deskApi.review, { params })).flags).toEqual([
    { kind: 'contacts_in_text', field: 'description', contacts: ['8 (916) 123-45-67'] },
    { kind: 'manual_pin' },
  ]);
  expect(await market.curator.approve(params)).toMatchObject({ status: 'published' });
});

it('flags a price far from similar listings, and names the unit that was probably meant', async () => {
  const rent = { ...newPlace(), dealKind: 'rent' } as const;
  const outliers = (price: number) => flagsOf('price_outlier', { ...rent, price });
  expect(await outliers(2000)).toEqual([]);
  for (const price of [150_000, 180_000, 200_000, 240_000, 300_000]) await market.publish({ ...rent, price });

  expect(await outliers(90_000)).toEqual([]);
  expect(await outliers(2000)).toEqual([
    { kind: 'price_outlier', direction: 'low', medianPerM2: 2000, similarCount: 5, likelyUnit: 'm2' },
  ]);
  expect(await outliers(24_000)).toMatchObject([{ direction: 'low', likelyUnit: 'm2_year' }]);
  expect(await outliers(2_400_000)).toMatchObject([{ direction: 'high', likelyUnit: null }]);
});

it('flags a small unit’s rent that fits the market when read as a yearly rate', async () => {
  const rent = { ...newPlace(), dealKind: 'rent' } as const;
  for (const perM2 of [1500, 1800, 2000, 2400, 3000]) await market.publish({ ...rent, areaM2: 30, price: 30 * perM2 });
  const outliers = (areaM2: number, price: number) => flagsOf('price_outlier', { ...rent, areaM2, price });

  for (const areaM2 of [25, 40]) {
    expect(await outliers(areaM2, 24_000)).toMatchObject([{ direction: 'low', likelyUnit: 'm2_year' }]);
    expect(await outliers(areaM2, areaM2 * 1400)).toEqual([]);
  }
});

it('marks the documents that no decision has covered, whatever came after them', async () => {
  const { owner, curator } = market;
  const params = await owner.submitListing(newPlace());
  const attach = async (seed: number) =>
    (await owner.call(trustApi.addEvidence, { params, file: { name: 'egrn.jpg', bytes: await samplePhoto(seed) } })).id;
  const marked = async () => (await curator.call(deskApi.review, { params })).newEvidenceIds;

  const lease = await attach(1);
  const sendBack = (evidenceIds: string[]) =>
    curator.attempt(listingsApi.return, {
      params,
      body: { revision: params.revision, remark: 'Attach an extract', evidenceIds },
    });
  expect(await sendBack([])).toMatchObject({ status: 409, body: { code: 'unseen_evidence' } });
  await sendBack([lease]);
  const extract = await attach(2);
  const resubmitted = await owner.call(listingsApi.submit, { params });
  expect(await marked()).toEqual([extract]);

  await curator.approve(resubmitted);
  expect(await curator.call(deskApi.review, { params })).toMatchObject({ newEvidenceIds: [], lastSeen: null });
  const fresh = await attach(3);
  await owner.changeListing(params.id, { price: 9_000_000 });
  expect(await marked()).toEqual([fresh]);
});

it('shows why a relisted listing was taken down, with its open report and none of its old ticks', async () => {
  const { curator, seeker } = market;
  const owner = await market.newPerson();
  const params = await owner.submitListing(newPlace());
  await curator.call(listingsApi.approve, { params, body: { revision: params.revision, checks: ['ownership'] } });
  await seeker.call(trustApi.reportListing, { params, body: { reason: 'fraud', text: 'Asks for money' } });
  await curator.call(deskApi.suspend, { params: owner, body: { reason: 'Takes money before a viewing' } });
  await curator.call(deskApi.restore, { params: owner });
  await market.travel(0);
  const resubmit = async () => {
    await owner.call(listingsApi.relist, { params });
    return owner.call(listingsApi.submit, { params });
  };
  const review = () => curator.call(deskApi.review, { params });

  const relisted = await resubmit();
  expect(await review()).toMatchObject({
    takedown: { reason: 'Takes money before a viewing', curatorName: null },
    openReports: [{ reason: 'fraud', text: 'Asks for money' }],
  });
  expect((await review()).listing.checks).toEqual({});
  expect((await curator.approve(relisted)).checks).toEqual({});

  await owner.archiveListing(params.id);
  await resubmit();
  expect(await review()).toMatchObject({ takedown: null });
  await curator.archiveListing(params.id, 'Somebody else’s photos');
  await resubmit();
  expect(await review()).toMatchObject({
    takedown: { reason: 'Somebody else’s photos', curatorName: 'Куратор' },
    openReports: [],
  });
});
