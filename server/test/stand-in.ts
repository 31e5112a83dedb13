import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Asked {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

/** `silence` never answers. */
export type Answer = { status?: number; body: object | string } | 'silence';

/** An outside service on loopback, which browsers may call too. */
export async function openStandIn(answer: (asked: Asked) => Answer) {
  const asked: Asked[] = [];
  const server = createServer((request, response) => {
    void text(request).then((body) => {
      const call = { url: new URL(request.url ?? '', 'http://stand-in'), headers: request.headers, body };
      asked.push(call);
      const reply = answer(call);
      if (reply === 'silence') return;
      response.writeHead(reply.status ?? 200, {
        'content-type': 'application/json',
        'access-control-allow-origin': '*',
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
