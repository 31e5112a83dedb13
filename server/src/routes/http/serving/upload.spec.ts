import { randomBytes } from 'node:crypto';
import fs, { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { syncBuiltinESMExports } from 'node:module';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { api } from '#shared/api';
import { IDEMPOTENCY_HEADER, pathOf } from '#shared/http/endpoint';
import { Refusal } from '#shared/http/refusal';
import { sharedMarketplace } from '../../../../test/marketplace.ts';
import { scratchFolder } from '../../../../test/scratch-folder.ts';
import { until } from '../../../../../scripts/peers/loopback.ts';
import { sha256 } from '../../../utils/hash.ts';
import { buildHttpServer } from './http-server.ts';
import { prepareUploadFolder } from './upload.ts';

const market = sharedMarketplace();
const largePdf = () => ({
  name: 'plan.pdf',
  bytes: Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(1_500_000)]),
});
let temporary: string;
const leftBehind = () => readdirSync(temporary, { recursive: true, encoding: 'utf8' });

beforeEach(() => {
  temporary = scratchFolder();
  vi.stubEnv('TMPDIR', temporary);
  return () => vi.unstubAllEnvs();
});

it('stores a large document whole, knows a repeat of it by its content, and keeps no temporary copy', async () => {
  const [params, file] = [await market.owner.draftListing(), largePdf()];
  const headers = { [IDEMPOTENCY_HEADER]: 'once' };
  const send = (sent: typeof file) => market.owner.attempt(api.trust.addEvidence, { params, headers, file: sent });
  const [first, repeat] = await Promise.all([send(file), send(file)]);
  expect([first.status, repeat.body]).toEqual([200, first.body]);
  expect((await send(largePdf())).body.code).toBe('idempotency_key_reused');

  const { db, store } = market.services;
  const stored = db.selectFrom('files').select(['id', 'bytes']).where('sha256', '=', sha256(file.bytes));
  const { id, bytes } = await stored.executeTakeFirstOrThrow();
  expect([bytes, sha256(await store.get(id))]).toEqual([file.bytes.length, sha256(file.bytes)]);
  expect(leftBehind()).toEqual([]);
});

it('leaves nothing of a document that the store refuses', async () => {
  const params = await market.owner.draftListing();
  vi.spyOn(market.services.store, 'put').mockRejectedValueOnce(new Refusal('storage_full'));
  market.expectErrors('storage_full');
  const { body } = await market.owner.attempt(api.trust.addEvidence, { params, file: largePdf() });
  expect([body.code, leftBehind()]).toEqual(['storage_full', []]);
});

it('stops receiving when the temporary folder’s disk is nearly full', async () => {
  const params = await market.owner.draftListing();
  const nearlyFull = { ...fs.statfsSync(temporary), bsize: 1_000_000, bavail: 100 };
  const statfs = vi.spyOn(fs, 'statfsSync').mockReturnValue(nearlyFull);
  syncBuiltinESMExports();
  onTestFinished(() => {
    statfs.mockRestore();
    syncBuiltinESMExports();
  });
  const put = vi.spyOn(market.services.store, 'put').mockClear();
  market.expectErrors('storage_full');
  const { body } = await market.owner.attempt(api.trust.addEvidence, { params, file: largePdf() });
  expect([body.code, put.mock.calls, leftBehind()]).toEqual(['storage_full', [], []]);
});

it('names a temporary folder that cannot be written to', async () => {
  vi.stubEnv('TMPDIR', `${temporary}/missing`);
  await expect(prepareUploadFolder()).rejects.toThrow(`cannot be written to ${temporary}/missing. Set TMPDIR`);
});

it.each(['before the file is read', 'halfway'])('leaves nothing when the sender goes %s', async (when) => {
  const path = pathOf(api.trust.addEvidence, { params: await market.owner.draftListing(), query: {} });
  const app = await buildHttpServer(market.services);
  onTestFinished(() => app.close());
  const refusal = new Promise((resolve) => app.addHook('onError', async (_request, _reply, error) => resolve(error)));
  app.addHook('preHandler', ({ raw }, _reply, done) => {
    if (when === 'halfway') return done();
    raw.once('close', () => done());
    sending.destroy();
  });
  const headers = { authorization: `Bearer ${market.owner.token}`, 'content-type': 'multipart/form-data; boundary=b' };
  const sending = request((await app.listen({ host: '127.0.0.1', port: 0 })) + path, { method: 'POST', headers });
  sending.on('error', () => undefined);
  sending.write('--b\r\nContent-Disposition: form-data; name="file"; filename="plan.pdf"\r\n\r\n%PDF-1.7');
  if (when === 'halfway') {
    await until('temporary file', () => leftBehind().some((name) => name.endsWith('upload')));
    sending.destroy();
  }
  expect(await refusal).toMatchObject({ code: 'file_missing' });
  expect(leftBehind()).toEqual([]);
});
