import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK } from '../../../scripts/peers/loopback.ts';

/** Stands between the server and a service on loopback. It passes traffic on, drops it, or lets it hang. */
export async function gateTo(serviceUrl: string) {
  const url = new URL(serviceUrl);
  const servicePort = Number(url.port);
  const sockets = new Set<Socket>();
  let state: 'open' | 'shut' | 'silent' = 'open';
  const track = (socket: Socket) =>
    void sockets.add(socket.on('error', () => undefined).on('close', () => sockets.delete(socket)));

  const server = createServer((caller) => {
    track(caller);
    if (state === 'shut') caller.resetAndDestroy();
    if (state !== 'open') return;
    const service = connect(servicePort, LOOPBACK);
    track(service);
    caller.pipe(service).pipe(caller);
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  url.port = String((server.address() as AddressInfo).port);

  function turn(to: typeof state) {
    state = to;
    for (const socket of sockets) socket.destroy();
  }
  return { url: url.href, turn, [Symbol.dispose]: () => (turn('shut'), void server.close()) };
}
