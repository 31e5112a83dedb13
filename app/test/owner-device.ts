import { openApp } from './app-injector.ts';
import { inject, signal } from '@angular/core';
import { defer, NEVER, Subject } from 'rxjs';
import type { Endpoint } from '#shared/http/endpoint';
import type { Listing } from '#shared/listings/listing';
import { EMPTY_FACTS } from '#shared/listings/listing-facts';
import { listingsApi } from '#shared/listings/listings-api';
import { ApiFailure } from '../src/services/api/api-failure.ts';
import { Api } from '../src/services/api/api.ts';
import { Connectivity } from '../src/services/device/connectivity.ts';
import { AppLifecycle } from '../src/services/device/app-lifecycle.ts';
import { DeviceFiles } from '../src/services/device/device-files.ts';
import { SystemSettings } from '../src/services/device/system-settings.ts';
import { LiveUpdates } from '../src/services/live-updates.ts';
import { Toasts } from '../src/shared/layout/toasts.ts';
import { PhotoCache } from '../src/services/photos/photo-cache.ts';
import { PhotoChoice } from '../src/services/photos/photo-choice.ts';
import { PhotoShrinker } from '../src/services/photos/photo-shrinker.ts';
import { UnsentPhotos } from '../src/services/photos/unsent-photos.ts';
import { Session } from '../src/services/session/session.ts';

type Request = { params?: { id: string }; body?: Partial<Listing> };

/** What outlives the app: the device's drafts folder, and the server's listings. */
export class World {
  disk = new Map<string, string>();
  readonly listings = new Map<string, Listing>();
  losesNextReply = false;

  put(id: string, facts: Partial<Listing>) {
    const before = this.listings.get(id) ?? { ...EMPTY_FACTS, id, status: 'draft', actions: ['submit'], revision: -1 };
    this.listings.set(id, { ...before, ...facts, revision: before.revision + 1 } as Listing);
    return this.listings.get(id);
  }

  answer(endpoint: Endpoint, { params: { id } = { id: '' }, body = {} }: Request, key?: string) {
    if (endpoint === listingsApi.create) return this.listings.get(`of ${key}`) ?? this.put(`of ${key}`, {});
    if (endpoint === listingsApi.get) return this.listings.get(id);
    if (body.revision !== this.listings.get(id)?.revision) throw failure(409);
    const saved = this.put(id, body);
    if (!this.losesNextReply) return saved;
    this.losesNextReply = false;
    throw failure(0);
  }
}

export const failure = (status: number) => new ApiFailure(status, { code: '', message: `Failed with ${status}` });

/** A photo's bytes are its name, so that a test can tell which one arrived. */
export const picked = (...names: string[]) => names.map((name) => new File([name], name));

/** Starts the app. Starting it again is like killing it: nothing that the earlier one writes reaches the disk. */
export async function ownerDevice(world: World, shrink = async (file: File): Promise<Blob | undefined> => file) {
  const disk = (world.disk = new Map(world.disk));
  const files = {
    read: async (folder: string, name: string) =>
      folder === 'drafts' && disk.has(name) ? JSON.parse(disk.get(name)!) : undefined,
    write: async (folder: string, name: string, value: unknown) =>
      folder === 'drafts' && disk.set(name, JSON.stringify(value)),
    remove: async (_: string, name: string) => disk.delete(name),
    list: async () => [...disk.keys()].map((name, mtime) => ({ name, mtime })),
  };
  const uploads: { photo: Blob; reply: Subject<{ id: string }> }[] = [];
  const api = {
    call: (endpoint: Endpoint, request: Request, key?: string) =>
      defer(async () => world.answer(endpoint, request, key)),
    upload: (_: Endpoint, photo: Blob) => uploads[uploads.push({ photo, reply: new Subject() }) - 1]!.reply,
  };
  const online = signal(true);
  const app = await openApp([
    { provide: DeviceFiles, useValue: files },
    { provide: Api, useValue: api },
    {
      provide: Session,
      useValue: {
        userId: signal('owner'),
        isReady: signal(true),
        memberships: signal([]),
        requireUser: async () => true,
      },
    },
    { provide: Connectivity, useValue: { online, restored: NEVER } },
    { provide: AppLifecycle, useValue: { resumed: NEVER } },
    { provide: LiveUpdates, useValue: { on: () => NEVER } },
    { provide: PhotoShrinker, useValue: { shrink } },
    { provide: PhotoCache, useValue: { put: async () => undefined } },
    ...[PhotoChoice, SystemSettings, Toasts].map((provide) => ({ provide, useValue: {} })),
  ]);

  const unsent = app.make(() => inject(UnsentPhotos));
  /** A draft opens, reads its listing and restores its photos in turns, each started by an effect. */
  async function settle() {
    for (let turn = 0; turn < 8; turn++) {
      await app.flush();
      await unsent.settled();
    }
  }
  const underWay = () => uploads.filter(({ reply }) => reply.observed);
  return {
    ...app,
    online,
    settle,
    uploading: () => Promise.all(underWay().map(({ photo }) => photo.text())),
    /** Answers the oldest upload, giving the photo's name as its id. */
    async finishUpload(error?: ApiFailure) {
      const { photo, reply } = underWay()[0]!;
      if (error) return reply.error(error);
      reply.next({ id: await photo.text() });
      reply.complete();
    },
  };
}
