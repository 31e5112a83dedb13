import { describe, expect, it } from 'vitest';
import { filesApi, MAX_DOCUMENT_BYTES } from '#shared/files/files-api';
import { listingsApi } from '#shared/listings/listings-api';
import { trustApi } from '#shared/trust/trust-api';
import { samplePdf } from '../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import { samplePhoto } from '../../../test/person.ts';

const market = sharedMarketplace();
const file = { name: 'Выписка ЕГРН.pdf', bytes: Buffer.from('%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n') };

async function attach(listing: { id: string }, sent = file) {
  const request = { params: listing, query: { kind: 'egrn' }, file: sent } as const;
  const evidence = await market.owner.call(trustApi.addEvidence, request);
  return { id: listing.id, evidenceId: evidence.id };
}

describe('evidence', () => {
  it('is seen by the owner and curators alone, and leaves the listing published', async () => {
    const { owner, curator, seeker, guest } = market;
    const params = await attach(await market.publish());

    for (const reader of [owner, curator]) {
      const { items } = await reader.call(trustApi.listEvidence, { params });
      expect(items).toMatchObject([{ kind: 'egrn', name: file.name, type: 'application/pdf' }]);
      const download = await reader.attempt(trustApi.downloadEvidence, { params });
      expect(download.bytes).toEqual(file.bytes);
      expect(download.headers['cache-control']).toBe('private, no-store');
    }
    for (const endpoint of [trustApi.listEvidence, trustApi.downloadEvidence, trustApi.deleteEvidence]) {
      expect((await seeker.attempt(endpoint, { params })).status).toBe(404);
      expect((await guest.attempt(endpoint, { params })).status).toBe(401);
    }
    expect((await seeker.attempt(trustApi.addEvidence, { params, file })).status).toBe(404);
    expect((await curator.attempt(trustApi.deleteEvidence, { params })).status).toBe(403);
    expect((await guest.attempt(filesApi.photo, { params: { id: params.evidenceId } })).status).toBe(404);
    expect((await guest.listing(params.id)).status).toBe('published');
  });

  it('cannot be reached through another listing', async () => {
    const { evidenceId } = await attach(await market.publish());
    const { id } = await market.seeker.draftListing();
    expect((await market.seeker.attempt(trustApi.downloadEvidence, { params: { id, evidenceId } })).status).toBe(404);
  });

  it('of a draft is hidden from curators, and goes with the draft', async () => {
    const params = await attach(await market.owner.draftListing());
    expect((await market.curator.attempt(trustApi.listEvidence, { params })).status).toBe(404);
    await market.owner.call(listingsApi.delete, { params });
    expect((await market.owner.attempt(trustApi.downloadEvidence, { params })).status).toBe(404);
  });

  it('is a PDF or an image of up to 20 MB, judged by content', async () => {
    const params = await market.owner.draftListing();
    const send = (bytes: Buffer) => market.owner.attempt(trustApi.addEvidence, { params, file: { ...file, bytes } });
    expect((await send(Buffer.from('<html><script>alert(1)</script>'))).status).toBe(415);
    expect((await send(Buffer.concat([file.bytes], MAX_DOCUMENT_BYTES + 1))).status).toBe(413);
    expect((await send(Buffer.concat([file.bytes], MAX_DOCUMENT_BYTES))).status).toBe(200);
    expect((await send(await samplePhoto())).body).toMatchObject({ name: 'Выписка ЕГРН.jpg', kind: 'other' });
    expect((await market.owner.call(trustApi.listEvidence, { params })).items).toHaveLength(2);
  });

  it('is attached once when the same file is sent again without its key', async () => {
    const draft = await market.owner.draftListing();
    const [first, ...repeats] = await Promise.all([attach(draft), attach(draft), attach(draft)]);
    expect(repeats).toEqual([first, first]);
    expect((await market.owner.call(trustApi.listEvidence, { params: draft })).items).toHaveLength(1);
  });

  it('stops at 20 documents, until one is removed', async () => {
    const draft = await market.owner.draftListing();
    const params = await attach(draft);
    for (let count = 1; count < 20; count++) await attach(draft, samplePdf(`${count}.pdf`));
    expect((await market.owner.attempt(trustApi.addEvidence, { params, file })).body.code).toBe('too_much_evidence');
    await market.owner.call(trustApi.deleteEvidence, { params });
    expect((await market.owner.attempt(trustApi.addEvidence, { params, file })).status).toBe(200);
  });
});

describe('a report', () => {
  const body = { reason: 'wrong_price', text: 'Просят вдвое больше' } as const;

  it('is filed once while it waits, however many are sent together', async () => {
    const params = await market.publish();
    const send = () => market.seeker.attempt(trustApi.reportListing, { params, body });
    const replies = await Promise.all([send(), send(), send()]);
    expect(replies.map(({ status }) => status).toSorted()).toEqual([200, 409, 409]);
    expect(replies.find(({ status }) => status === 200)?.body).toMatchObject({
      ...body,
      status: 'open',
      listingId: params.id,
      subjectUserId: market.owner.id,
    });
  });

  it('needs a sign-in, somebody else’s published listing, and words for "other"', async () => {
    const { guest, owner, seeker } = market;
    const params = await market.publish();
    expect((await guest.attempt(trustApi.reportListing, { params, body })).status).toBe(401);
    expect((await owner.attempt(trustApi.reportListing, { params, body })).body.code).toBe('own_report');
    const unexplained = await seeker.attempt(trustApi.reportListing, { params, body: { reason: 'other', text: ' ' } });
    expect(unexplained.body.fields).toEqual({ text: 'Tell us what is wrong' });
    const hidden = await owner.submitListing();
    expect((await seeker.attempt(trustApi.reportListing, { params: hidden, body })).status).toBe(404);
  });
});

it('lets only the owner confirm, and only a published listing', async () => {
  const { owner, curator, seeker } = market;
  const params = await market.publish();
  for (const other of [curator, seeker]) expect((await other.attempt(trustApi.confirm, { params })).status).toBe(403);
  expect((await owner.attempt(trustApi.confirm, { params: await owner.submitListing() })).status).toBe(409);
  const confirmed = await owner.call(trustApi.confirm, { params });
  expect(confirmed).toMatchObject({ status: 'published', revision: params.revision, publishedAt: params.publishedAt });
  expect(confirmed.confirmedAt).not.toBe(params.confirmedAt);
});
