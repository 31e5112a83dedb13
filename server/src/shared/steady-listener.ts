import { setTimeout } from 'node:timers/promises';
import { SECOND } from '#shared/time/durations';

interface Subscription {
  close(): Promise<void>;
}

/** Replaces a subscription that may be broken as soon as a new one can be had. */
export class SteadyListener {
  readonly #subscribe: () => Promise<Subscription | undefined>;
  readonly #closing = new AbortController();
  #subscription: Subscription | undefined;
  #renewing: Promise<void> | undefined;

  constructor(subscribe: () => Promise<Subscription | undefined>) {
    this.#subscribe = subscribe;
  }

  async subscribe(): Promise<void> {
    const old = this.#subscription;
    this.#subscription = await this.#subscribe();
    await old?.close();
  }

  renew(): void {
    this.#renewing ??= this.#keepTrying().finally(() => (this.#renewing = undefined));
  }

  async close(): Promise<void> {
    this.#closing.abort();
    await this.#renewing;
    await this.#subscription?.close();
  }

  async #keepTrying(): Promise<void> {
    const { signal } = this.#closing;
    while (!signal.aborted) {
      try {
        await setTimeout(SECOND, undefined, { signal });
        await this.subscribe();
        return;
      } catch {
        // The database is still down, which the queue logs.
      }
    }
  }
}
