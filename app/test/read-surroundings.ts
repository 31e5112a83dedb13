import { openApp } from './app-injector.ts';
import { signal } from '@angular/core';
import { Observable, Subject, type Subscriber } from 'rxjs';
import { ApiFailure } from '../src/services/api/api-failure.ts';
import { Connectivity } from '../src/services/device/connectivity.ts';
import { AppLifecycle } from '../src/services/device/app-lifecycle.ts';
import { OfflineStore, type StoreEntry } from '../src/services/offline/offline-store.ts';
import { Session } from '../src/services/session/session.ts';

export const SAVED_AT = '2027-01-01T00:00:00.000Z';

/** An app whose device is in memory, and whose server answers each request when the test says so. */
export async function readSurroundings<Reply>(stored: Record<string, Reply> = {}) {
  const userId = signal<string | null>('user');
  const resumed = new Subject<void>();
  const store = {
    read: async ({ key }: StoreEntry) => (key in stored ? { value: stored[key], savedAt: SAVED_AT } : undefined),
    write: async ({ key }: StoreEntry, value: Reply) => void (stored[key] = value),
    remove: async ({ key }: StoreEntry) => void Reflect.deleteProperty(stored, key),
  };
  const app = await openApp([
    { provide: Session, useValue: { userId } },
    { provide: OfflineStore, useValue: store },
    { provide: AppLifecycle, useValue: { resumed } },
    { provide: Connectivity, useValue: { restored: new Subject() } },
  ]);

  const requests: { name: string; subscriber: Subscriber<Reply> }[] = [];
  const open = () => requests.filter(({ subscriber }) => !subscriber.closed);
  function awaited(name: string) {
    const request = open().find((each) => each.name === name);
    if (!request) throw new Error(`nobody waits for ${name}`);
    return request.subscriber;
  }
  return {
    ...app,
    userId,
    resumed,
    stored,
    ask: (name: string) => new Observable<Reply>((subscriber) => void requests.push({ name, subscriber })),
    waiting: () => open().map(({ name }) => name),
    answer(name: string, reply: Reply) {
      const subscriber = awaited(name);
      subscriber.next(reply);
      subscriber.complete();
    },
    fail: (name: string, status: number) => awaited(name).error(new ApiFailure(status, { code: '', message: '' })),
  };
}
