import { PassThrough, type Readable } from 'node:stream';
import { SECOND } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Jobs } from '../../shared/jobs.ts';
import { membershipIn } from '../access/membership.ts';
import { Throttled } from '../limits/rate-limit.ts';
import { LIVE_CHANNEL, type Announcement, type Audience } from './announce.ts';

type Authenticate = (token: string) => Promise<Actor | null | undefined>;

interface Listener {
  actor: Actor;
  token: string;
  stream: PassThrough;
  /** Events wait for this, or one right behind a revocation would overtake the check that ends the stream. */
  rechecked: Promise<unknown>;
}

/** Proxies close a connection that stays silent for a minute. */
const HEARTBEAT = 25 * SECOND;
const STREAMS_PER_USER = 30;

/** This process's open event streams. */
export class LiveHub {
  readonly #jobs: Jobs;
  readonly #authenticate: Authenticate;
  readonly #byUser = new Map<string, Set<Listener>>();
  readonly #curators = new Set<Listener>();
  readonly #byCompany = new Map<string, Set<Listener>>();
  #listening: Promise<() => Promise<void>> | undefined;

  constructor(jobs: Jobs, authenticate: Authenticate) {
    this.#jobs = jobs;
    this.#authenticate = authenticate;
  }

  async open(actor: Actor, token: string): Promise<Readable> {
    await this.#listen();
    const own = this.#byUser.get(actor.id) ?? new Set();
    if (own.size >= STREAMS_PER_USER) throw new Throttled(HEARTBEAT);

    const listener = { actor, token, stream: new PassThrough(), rechecked: Promise.resolve() };
    this.#byUser.set(actor.id, own.add(listener));
    if (actor.role === 'curator') this.#curators.add(listener);
    for (const { companyId } of actor.memberships) {
      this.#byCompany.set(companyId, (this.#byCompany.get(companyId) ?? new Set<Listener>()).add(listener));
    }
    const heartbeat = setInterval(() => void this.#beat(listener), HEARTBEAT);
    listener.stream.once('close', () => {
      clearInterval(heartbeat);
      this.#curators.delete(listener);
      for (const { companyId } of actor.memberships) {
        const team = this.#byCompany.get(companyId);
        if (team?.delete(listener) && team.size === 0) this.#byCompany.delete(companyId);
      }
      own.delete(listener);
      if (own.size === 0) this.#byUser.delete(actor.id);
    });
    write(listener, ': open');
    return listener.stream;
  }

  /** Clients reconnect and reread, so this is also the answer to events lost with the database connection. */
  endStreams(): void {
    for (const own of this.#byUser.values()) for (const { stream } of own) stream.end();
  }

  async close(): Promise<void> {
    this.endStreams();
    const stop = await this.#listening;
    await stop?.();
  }

  async #listen(): Promise<void> {
    this.#listening ??= this.#jobs.listen(
      LIVE_CHANNEL,
      (payload) => this.#deliver(JSON.parse(payload) as Announcement),
      () => this.endStreams(),
    );
    await this.#listening.catch((error: unknown) => {
      this.#listening = undefined;
      throw error;
    });
  }

  #deliver(announcement: Announcement): void {
    if ('recheckUserId' in announcement) {
      for (const listener of this.#byUser.get(announcement.recheckUserId) ?? []) {
        listener.rechecked = listener.rechecked.then(() => this.#recheck(listener)).catch(() => listener.stream.end());
      }
      return;
    }
    for (const listener of this.#listenersIn(announcement)) {
      if (announcement.exceptIds?.includes(listener.actor.id)) continue;
      void listener.rechecked.then(() => write(listener, `data: ${JSON.stringify(announcement.event)}`));
    }
  }

  #listenersIn({ userIds, curators, company }: Audience): Set<Listener> {
    const roleOf = ({ actor }: Listener): string | undefined => membershipIn(actor, company?.id ?? null)?.role;
    const named = userIds.flatMap((id) => [...(this.#byUser.get(id) ?? [])]);
    const team = [...(this.#byCompany.get(company?.id ?? '') ?? [])];
    const impartial = curators ? [...this.#curators].filter((listener) => !roleOf(listener)) : [];
    return new Set([...named, ...team.filter((each) => !company?.role || roleOf(each) === company.role), ...impartial]);
  }

  /** A stream outlasts an outage and ends when that is over, so its client has no failed tries to back off from. */
  async #beat(listener: Listener): Promise<void> {
    await this.#recheck(listener).catch(() => write(listener, ': waiting'));
  }

  async #recheck(listener: Listener): Promise<void> {
    const current = await this.#authenticate(listener.token);
    if (current && standingOf(current) === standingOf(listener.actor)) write(listener, ': alive');
    else listener.stream.end();
  }
}

function standingOf({ role, memberships }: Actor): string {
  return [role, ...memberships.map((each) => each.companyId + each.role)].join();
}

const MAX_UNREAD_BYTES = 1024 * 1024;

function write({ stream }: Listener, line: string): void {
  if (stream.writableLength > MAX_UNREAD_BYTES) stream.destroy();
  if (stream.writable) stream.write(`${line}\n\n`);
}
