import { buffer } from 'node:stream/consumers';
import type { InjectOptions } from 'fastify';
import { unzipSync } from 'fflate';
import { pathOf, type Endpoint } from '#shared/http/endpoint';
import type { Person } from '../person.ts';
import type { ValidRequest } from './case-terms.ts';

export interface Wire {
  method: Endpoint['method'];
  url: string;
  headers: Record<string, string>;
  payload?: string | Buffer;
}

export const MULTIPART = { 'content-type': 'multipart/form-data; boundary=edge' };

export function multipart(disposition: string, bytes: Buffer, end = '\r\n--edge--\r\n') {
  return Buffer.concat([
    Buffer.from(`--edge\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`),
    bytes,
    Buffer.from(end),
  ]);
}

export function wireOf(endpoint: Endpoint, { body, file, ...parts }: ValidRequest): Wire {
  const start = { method: endpoint.method, url: pathOf(endpoint, parts as never) };
  if (file)
    return { ...start, headers: MULTIPART, payload: multipart(`name="file"; filename="${file.name}"`, file.bytes) };
  return body
    ? { ...start, headers: { 'content-type': 'application/json' }, payload: JSON.stringify(body) }
    : { ...start, headers: {} };
}

/** All the text in some bytes, that inside an archive or a workbook included. */
export function textOf(bytes: Buffer): string {
  if (bytes.toString('latin1', 0, 4) !== 'PK\x03\x04') return bytes.toString();
  return Object.entries(unzipSync(bytes))
    .map(([name, content]) => `${name}\n${textOf(Buffer.from(content))}`)
    .join('\n');
}

/** An event stream never ends, so it is dropped once it has opened. */
export async function send(person: Person, wire: Wire) {
  const reply = await person.inject({ ...wire, payloadAsStream: true } as InjectOptions);
  const isEndless = reply.headers['content-type'] === 'text/event-stream';
  if (isEndless) reply.raw.res.destroy();
  const text = isEndless ? '' : textOf(await buffer(reply.stream()));
  return { status: reply.statusCode, headers: reply.headers, text };
}
