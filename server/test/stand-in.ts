import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface Asked {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
  bytes: Buffer;
}

/** `silence` never answers. */
export type Answer =
  { status?: number; headers?: Record<string, string | undefined>; body: object | string } | 'silence';

/** An outside service on loopback, which browsers may call too. */
export async function openStandIn(answer: (asked: Asked) => Answer) {
  const asked: Asked[] = [];
  const server = createServer((request, response) => {
    void buffer(request).then((bytes) => {
      const url = new URL(request.url ?? '', 'http://stand-in');
      const call = { url, headers: request.headers, body: bytes.toString(), bytes };
      asked.push(call);
      const reply = answer(call);
      if (reply === 'silence') return;
      response.writeHead(reply.status ?? 200, {
        'content-type': 'application/json',
        'access-control-allow-origin': '*',
        ...reply.headers,
      });
      response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    asked,
    close: () => server.close().closeAllConnections(),
  };
}
