import { computed, DestroyRef, effect, inject, signal, untracked } from '@angular/core';
import type { Subscription } from 'rxjs';
import { filesApi, MAX_PHOTO_BYTES } from '#shared/files/files-api';
import type { EditablePhoto, EditablePhotos, PhotoNotice } from '../../shared/photos/editable-photos';
import { fileFormat } from '../../utils/file-format';
import { randomId } from '../../utils/random-id';
import { shrinkPhoto } from '../../utils/shrink-photo';
import { Api } from '../api/api';
import { asFailure } from '../api/api-failure';
import { Connectivity } from '../connectivity';
import { SystemSettings } from '../device/system-settings';
import { Session } from '../session/session';
import { PhotoCache } from './photo-cache';
import { PhotoChoice } from './photo-choice';
import { UnsentPhotos } from './unsent-photos';

const UPLOADS_AT_ONCE = 2;

/** A photo as a draft remembers it. */
export type DraftPhoto = Pick<EditablePhoto, 'key' | 'fileId'>;

type Item = EditablePhoto & { readonly jpeg?: Blob };

const sameJson = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** The photos of a form. Each is shrunk, kept on the device, and uploaded as soon as the server can be reached. */
export class PhotoList implements EditablePhotos {
  private readonly api = inject(Api);
  private readonly session = inject(Session);
  private readonly online = inject(Connectivity).online;
  private readonly choice = inject(PhotoChoice);
  private readonly unsent = inject(UnsentPhotos);
  private readonly cache = inject(PhotoCache);
  private readonly settings = inject(SystemSettings);
  private readonly uploads = new Map<string, Subscription>();

  readonly photos = signal<readonly Item[]>([]);
  readonly notices = signal<readonly PhotoNotice[]>([]);
  readonly openSettings = this.settings.canOpen ? (): void => void this.settings.open() : undefined;

  readonly count = computed(() => this.photos().length);
  /** Those that the server has, in order. */
  readonly ids = computed(() => this.photos().flatMap(({ fileId }) => fileId ?? []), { equal: sameJson });
  readonly pending = computed(() => this.ids().length < this.count());
  readonly snapshot = computed((): DraftPhoto[] => this.photos().map(({ key, fileId }) => ({ key, fileId })), {
    equal: sameJson,
  });

  constructor(readonly max: number) {
    effect(() => {
      const next = this.photos().find(({ state }) => state === 'waiting');
      const underWay = this.photos().filter(({ state }) => state === 'uploading').length;
      if (next && underWay < UPLOADS_AT_ONCE && this.online() && this.session.isReady())
        untracked(() => this.upload(next));
    });
    inject(DestroyRef).onDestroy(() => this.photos().forEach((photo) => this.letGo(photo)));
  }

  setIds(ids: readonly string[]): void {
    void this.restore(ids.map((fileId) => ({ key: fileId, fileId })));
  }

  async restore(snapshot: readonly DraftPhoto[]): Promise<void> {
    for (const photo of untracked(this.photos)) {
      this.letGo(photo);
      if (!snapshot.some(({ key }) => key === photo.key)) this.unsent.release(photo.key);
    }
    this.photos.set(snapshot.map((photo) => ({ ...photo, state: photo.fileId ? 'done' : 'preparing' })));
    for (const { key } of snapshot.filter(({ fileId }) => !fileId)) this.prepared(key, await this.unsent.load(key));
  }

  async add(origin?: 'gallery'): Promise<void> {
    const { files, problem } = await this.choice.pick(this.max - this.count(), origin);
    if (problem) this.notices.set([{ kind: problem }]);
    else if (files.length > 0) await this.addFiles(files);
  }

  async addFiles(files: File[]): Promise<void> {
    const added = files.slice(0, this.max - this.count()).map((file) => ({ key: randomId(), file }));
    this.notices.set(added.length < files.length ? [{ kind: 'tooMany' }] : []);
    this.photos.update((photos) => [
      ...photos,
      ...added.map(({ key }): Item => ({ key, fileId: null, state: 'preparing' })),
    ]);

    // One at a time: a cheap phone has memory for only one large picture.
    for (const { key, file } of added) {
      const jpeg = await shrinkPhoto(file, MAX_PHOTO_BYTES);
      if (jpeg) {
        await this.unsent.keep(key, jpeg);
      } else {
        const format = await fileFormat(file);
        this.notices.update((notices) => [...notices, { kind: 'undecodable', name: file.name, format }]);
      }
      this.prepared(key, jpeg);
    }
  }

  move(from: number, to: number): void {
    this.photos.update((photos) => {
      const others = [...photos];
      others.splice(to, 0, ...others.splice(from, 1));
      return others;
    });
  }

  remove(key: string): void {
    const photo = this.photos().find((each) => each.key === key);
    if (photo) this.letGo(photo);
    this.photos.update((photos) => photos.filter((each) => each !== photo));
    this.unsent.release(key);
  }

  retry(key: string): void {
    this.change(key, { state: 'waiting', failure: undefined });
    void this.session.requireUser();
  }

  private prepared(key: string, jpeg: Blob | undefined): void {
    const isWanted = this.photos().some((photo) => photo.key === key);
    if (jpeg && isWanted) this.change(key, { state: 'waiting', jpeg, previewUrl: URL.createObjectURL(jpeg) });
    else this.remove(key);
  }

  private upload({ key, jpeg }: Item): void {
    if (!jpeg) return;
    this.change(key, { state: 'uploading', progress: 0 });
    const upload = this.api.upload(filesApi.uploadPhoto, jpeg, {}, (progress) => this.change(key, { progress }));
    const subscription = upload.subscribe({
      next: ({ id }) => {
        this.change(key, { state: 'done', fileId: id });
        void this.cache.put(id, jpeg, true);
        this.unsent.release(key);
      },
      error: (error: unknown) => this.change(key, { state: 'failed', failure: asFailure(error).message }),
    });
    this.uploads.set(key, subscription);
  }

  private change(key: string, change: Partial<Item>): void {
    this.photos.update((photos) => photos.map((photo) => (photo.key === key ? { ...photo, ...change } : photo)));
  }

  private letGo({ key, previewUrl }: Item): void {
    this.uploads.get(key)?.unsubscribe();
    if (previewUrl) URL.revokeObjectURL(previewUrl);
  }
}

export function injectPhotoList(max: number): PhotoList {
  return new PhotoList(max);
}
