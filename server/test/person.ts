import { randomUUID } from 'node:crypto';
import type { FastifyInstance, InjectOptions } from 'fastify';
import sharp from 'sharp';
import { filesApi } from '#shared/files/files-api';
import { pathOf, type Endpoint, type JsonReply, type Sent } from '#shared/http/endpoint';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { listingsApi } from '#shared/listings/listings-api';

export type TestRequest<E extends Endpoint> = Partial<Sent<E>> & {
  headers?: Record<string, string>;
  file?: { name: string; bytes: Buffer };
  remoteAddress?: string;
};

export const OFFICE = {
  type: 'office',
  dealKind: 'sale',
  title: 'Офис у метро',
  description: 'Светлое помещение с отдельным входом и окнами во двор.',
  address: 'Москва, Тверская улица, 7',
  city: 'Москва',
  lat: 55.7577,
  lon: 37.6115,
  areaM2: 100,
  price: 10_000_000,
} as const;

/** A small JPEG. Different seeds look different. */
export function samplePhoto(seed = 1) {
  const cells = Buffer.from(
    Array.from({ length: 12 * 9 * 3 }, (_, i) => Math.abs(Math.sin((i + 1) * (seed + 0.37)) * 1e4) % 256),
  );
  return sharp(cells, { raw: { width: 12, height: 9, channels: 3 } })
    .resize(240, 180)
    .jpeg()
    .toBuffer();
}

/** Somebody who uses the API, in English. */
export class Person {
  id = '';
  token = '';
  readonly installId = randomUUID();
  readonly email: string;
  readonly #app: FastifyInstance;
  #photo: Promise<string> | undefined;

  constructor(app: FastifyInstance, email = '') {
    this.#app = app;
    this.email = email;
  }

  inject(options: InjectOptions) {
    const headers = { 'accept-language': 'en', 'x-install-id': this.installId, ...options.headers };
    return this.#app.inject({
      ...options,
      headers: { ...(this.token && { authorization: `Bearer ${this.token}` }), ...headers },
    });
  }

  /** The reply, whatever its status. */
  async attempt<E extends Endpoint>(endpoint: E, request: TestRequest<E> = {}) {
    const { headers, file, remoteAddress, body } = request as TestRequest<E> & { body?: object };
    const form = new FormData();
    if (file) form.set('file', new Blob([new Uint8Array(file.bytes)]), file.name);
    const url = pathOf(endpoint, request as Sent<E>);
    const reply = await this.inject({
      method: endpoint.method,
      url,
      headers,
      remoteAddress,
      payload: file ? form : body,
    });
    const isJson =
      reply.headers['content-type']?.toString().startsWith('application/json') && reply.rawPayload.length > 0;
    return {
      status: reply.statusCode,
      headers: reply.headers,
      bytes: reply.rawPayload,
      body: isJson ? reply.json() : undefined,
    };
  }

  /** The body of a reply that must succeed. */
  async call<E extends Endpoint>(endpoint: E, request: TestRequest<E> = {}): Promise<JsonReply<E>> {
    const { status, body } = await this.attempt(endpoint, request);
    if (status >= 400)
      throw new Error(`${endpoint.method} ${endpoint.path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  async uploadPhoto(bytes?: Buffer) {
    const file = {
      name: 'photo.jpg',
      bytes: bytes ?? (await samplePhoto(Number.parseInt(this.installId.slice(0, 4), 16))),
    };
    return (await this.call(filesApi.uploadPhoto, { file })).id;
  }

  async draftListing(facts: Partial<ListingFacts> & { companyId?: string } = {}) {
    const photos = facts.photos ?? [await (this.#photo ??= this.uploadPhoto())];
    return this.call(listingsApi.create, { body: { ...OFFICE, ...facts, photos } });
  }

  async submitListing(facts: Parameters<Person['draftListing']>[0] = {}) {
    return this.call(listingsApi.submit, { params: await this.draftListing(facts) });
  }

  listing(id: string) {
    return this.call(listingsApi.get, { params: { id } });
  }

  changeListing(id: string, body: Partial<ListingFacts>) {
    return this.call(listingsApi.change, { params: { id }, body });
  }

  archiveListing(id: string, reason?: string) {
    return this.call(listingsApi.archive, { params: { id }, body: { reason } });
  }

  approve({ id, revision }: { id: string; revision: number }) {
    return this.call(listingsApi.approve, { params: { id }, body: { revision } });
  }

  returnListing({ id, revision }: { id: string; revision: number }, remark: string) {
    return this.call(listingsApi.return, { params: { id }, body: { revision, remark } });
  }
}
