import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '#shared/time/durations';
import { codeOf } from '../../utils/errors.ts';
import type { Listener } from './connection.ts';

const BEAT = SECOND;
const PATIENCE = 3 * SECOND;

const silence = (): Error => Object.assign(new Error('PostgreSQL does not answer'), { code: 'ETIMEDOUT' });

/** A busy process can be late to read an answer that came in time, so it first reads what is waiting. */
function inTime<Result>(answer: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => setImmediate(() => reject(silence())), PATIENCE);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * One connection that hears `NOTIFY`, and asks every second whether the server is there. A deadline on queries could not
 * tell a long one from a silent server; this can, and in a server then breaks the pools' connections, so that nobody waits.
 */
export class PostgresWatch {
  readonly #config: pg.ClientConfig;
  readonly #log: Logger;
  /** Each listener, with the connection on which it last subscribed. */
  readonly #listeners = new Map<Listener, pg.Client | undefined>();
  readonly #poolSockets = new Set<Socket>();
  readonly #mutex = new Mutex();
  #client: pg.Client | undefined;
  #failsFast = false;
  /** It has stopped answering the watch, though it may only be busy with the pools. */
  #isSuspect = false;
  #isSilent = false;
  #isClosed = false;
  #isBeating = false;

  constructor(config: pg.ClientConfig, log: Logger) {
    this.#config = config;
    this.#log = log;
  }

  /** For a pool's `stream` option. */
  readonly openSocket = (): Socket => {
    const socket = new Socket();
    this.#poolSockets.add(socket.once('close', () => this.#poolSockets.delete(socket)));
    if (this.#isSilent) process.nextTick(() => socket.destroy(silence()));
    return socket;
  };

  failFast(): void {
    this.#failsFast = true;
  }

  /** During an outage it resolves too, and `onConnect` runs when that is over. */
  async listen(listener: Listener): Promise<{ close: () => Promise<void> }> {
    this.#listeners.set(listener, undefined);
    await this.#beat();
    if (!this.#isBeating) void this.#keepBeating();
    return { close: () => Promise.resolve(void this.#listeners.delete(listener)) };
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    await this.#mutex.runExclusive(async () => {
      const client = this.#client;
      if (client) await inTime(client.end()).catch(() => this.#drop(client));
    });
  }

  async #keepBeating(): Promise<void> {
    this.#isBeating = true;
    while (!this.#isClosed) await sleep(BEAT, undefined, { ref: false }).then(() => this.#beat());
  }

  #beat(): Promise<void> {
    return this.#mutex.runExclusive(async () => {
      if (this.#isClosed) return;
      const wasConnected = this.#client !== undefined;
      const client = this.#client ?? this.#newClient();
      // What was on its way as the server stopped has come by then.
      const readEarly = sleep(BEAT, undefined, { ref: false }).then(() => this.#bytesRead());
      try {
        if (!wasConnected) await inTime(client.connect());
        this.#client = client;
        await inTime(client.query('select 1'));
        this.#isSuspect = this.#isSilent = false;
        await this.#subscribe(client);
      } catch (err) {
        if (wasConnected) this.#log.warn({ err }, 'database connection lost');
        // Connecting takes several round trips, so a slow one alone proves nothing.
        this.#isSuspect = codeOf(err) === 'ETIMEDOUT' && (this.#client === client || this.#isSuspect);
        this.#drop(client);
        this.#isSilent = this.#failsFast && this.#isSuspect && !this.#hasReadSince(await readEarly);
        if (this.#isSilent) for (const socket of this.#poolSockets) socket.destroy(silence());
      }
    });
  }

  #bytesRead(): Map<Socket, number> {
    return new Map([...this.#poolSockets].map((socket) => [socket, socket.bytesRead]));
  }

  #hasReadSince(earlier: Map<Socket, number>): boolean {
    return [...this.#poolSockets].some((socket) => socket.bytesRead > (earlier.get(socket) ?? 0));
  }

  async #subscribe(client: pg.Client): Promise<void> {
    for (const [listener, subscribedOn] of this.#listeners) {
      if (subscribedOn === client) continue;
      await inTime(client.query(`listen ${pg.escapeIdentifier(listener.channel)}`));
      if (!this.#listeners.has(listener)) continue;
      this.#listeners.set(listener, client);
      listener.onConnect();
    }
  }

  /** Its error listener stays for good: a server that stops sends its last word at any time, and unheard that ends the process. */
  #newClient(): pg.Client {
    const client = new pg.Client(this.#config);
    client.on('error', () => this.#drop(client));
    client.on('notification', ({ channel, payload = '' }) => {
      for (const listener of this.#listeners.keys()) if (listener.channel === channel) listener.onNotify(payload);
    });
    return client;
  }

  #drop(client: pg.Client): void {
    if (this.#client === client) this.#client = undefined;
    client.connection.stream.destroy();
  }
}
