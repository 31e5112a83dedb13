import { computed, DestroyRef, effect, inject, signal, untracked } from '@angular/core';
import type { Subscription } from 'rxjs';
import { filesApi } from '#shared/files/files-api';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import type { EditablePhoto, EditablePhotos, PhotoNotice } from '../../shared/photos/editable-photos';
import { fileFormat } from '../../utils/file-format';
import { randomId } from '../../utils/random-id';
import { Api } from '../api/api';
import { asFailure } from '../api/api-failure';
import { Connectivity } from '../device/connectivity';
import { SystemSettings } from '../device/system-settings';
import { Session } from '../session/session';
import { PhotoCache } from './photo-cache';
import { PhotoChoice } from './photo-choice';
import { PhotoShrinker } from './photo-shrinker';
import { UnsentPhotos } from './unsent-photos';

const UPLOADS_AT_ONCE = 2;

/** A photo as a draft remembers it. */
export type DraftPhoto = Pick<EditablePhoto, 'key' | 'fileId'> & { name?: string };

type Item = EditablePhoto & DraftPhoto & { readonly original?: File; readonly jpeg?: Blob };

const sameJson = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** The photos of a form. Each is kept on the device, shrunk, and uploaded as soon as the server can be reached. */
export class PhotoList implements EditablePhotos {
  private readonly api = inject(Api);
  private readonly session = inject(Session);
  private readonly online = inject(Connectivity).online;
  private readonly choice = inject(PhotoChoice);
  private readonly unsent = inject(UnsentPhotos);
  private readonly cache = inject(PhotoCache);
  private readonly settings = inject(SystemSettings);
  private readonly shrinker = inject(PhotoShrinker);
  private readonly life = inject(DestroyRef);
  private readonly t = injectTexts(commonTexts);
  private readonly uploads = new Map<string, Subscription>();
  /** The photos that have a record on the device. */
  private readonly kept = new Set<string>();

  readonly photos = signal<readonly Item[]>([]);
  readonly notices = signal<readonly PhotoNotice[]>([]);
  readonly openSettings = this.settings.canOpen ? (): void => void this.settings.open() : undefined;

  readonly count = computed(() => this.photos().length);
  /** Those that the server has, in order. */
  readonly ids = computed(() => this.photos().flatMap(({ fileId }) => fileId ?? []), { equal: sameJson });
  readonly pending = computed(() => this.ids().length < this.count());
  readonly snapshot = computed(
    (): DraftPhoto[] => this.photos().map(({ key, fileId, name }) => ({ key, fileId, name })),
    {
      equal: sameJson,
    },
  );

  constructor(readonly max: number) {
    effect(() => {
      const next = this.photos().find(({ state }) => state === 'waiting');
      const underWay = this.photos().filter(({ state }) => state === 'uploading').length;
      if (next && underWay < UPLOADS_AT_ONCE && this.online() && this.session.isReady())
        untracked(() => this.upload(next));
    });
    this.life.onDestroy(() => this.photos().forEach((photo) => this.letGo(photo)));
  }

  /** Takes these in place of the photos that the server has. Those still on their way stay. */
  setIds(ids: readonly string[]): void {
    if (sameJson(ids, this.ids())) return;
    const before = this.photos();
    const sent = ids.map(
      (fileId): Item => before.find((photo) => photo.fileId === fileId) ?? { key: fileId, fileId, state: 'done' },
    );
    this.replace([...sent, ...before.filter(({ fileId }) => !fileId)]);
  }

  /** Carries on with each photo from where it had got to, and names any that the device does not have. */
  async restore(snapshot: readonly DraftPhoto[]): Promise<void> {
    this.replace(snapshot.map((photo) => ({ ...photo, state: photo.fileId ? 'done' : 'preparing' })));
    const unsent = snapshot.filter(({ fileId }) => !fileId);
    for (const { key } of unsent) this.kept.add(key);
    for (const { key, name } of unsent) {
      const photo = await this.unsent.load(key);
      if (!this.isWanted(key)) continue;
      if (!photo) this.drop(key, { kind: 'lost', name });
      else if ('fileId' in photo) this.change(key, { state: 'done', fileId: photo.fileId });
      else if ('jpeg' in photo) this.queueUpload(key, photo.jpeg);
      else await this.shrink(key, photo.original);
    }
  }

  /** Call it once a draft with the present snapshot is saved, since an earlier one needs these records. */
  releaseFinished(): void {
    for (const key of this.kept) {
      if (this.photos().some((photo) => photo.key === key && !photo.fileId)) continue;
      this.kept.delete(key);
      this.unsent.release(key);
    }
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
      ...added.map(({ key, file }): Item => ({ key, fileId: null, name: file.name, state: 'preparing' })),
    ]);
    for (const { key, file } of added) {
      this.kept.add(key);
      this.unsent.keep(key, { original: file });
    }
    await Promise.all(added.map(({ key, file }) => this.shrink(key, file)));
  }

  move(from: number, to: number): void {
    this.photos.update((photos) => {
      const others = [...photos];
      others.splice(to, 0, ...others.splice(from, 1));
      return others;
    });
  }

  remove(key: string): void {
    this.replace(this.photos().filter((photo) => photo.key !== key));
  }

  retry(key: string): void {
    const original = this.photos().find((photo) => photo.key === key)?.original;
    this.change(key, { state: original ? 'preparing' : 'waiting', failure: undefined, original: undefined });
    if (original) void this.shrink(key, original);
    void this.session.requireUser();
  }

  private isWanted(key: string): boolean {
    return !this.life.destroyed && this.photos().some((photo) => photo.key === key);
  }

  private async shrink(key: string, original: File): Promise<void> {
    try {
      const jpeg = await this.shrinker.shrink(original, () => this.isWanted(key));
      if (!this.isWanted(key)) return;
      if (jpeg) {
        this.unsent.keep(key, { jpeg });
        this.queueUpload(key, jpeg);
      } else {
        this.drop(key, { kind: 'undecodable', name: original.name, format: await fileFormat(original) });
      }
    } catch {
      this.change(key, { state: 'failed', failure: this.t().needsConnection, original });
    }
  }

  private drop(key: string, notice: PhotoNotice): void {
    this.notices.update((notices) => [...notices, notice]);
    this.remove(key);
  }

  private queueUpload(key: string, jpeg: Blob): void {
    this.change(key, { state: 'waiting', jpeg, previewUrl: URL.createObjectURL(jpeg) });
  }

  private upload({ key, jpeg }: Item): void {
    if (!jpeg) return;
    this.change(key, { state: 'uploading', progress: 0 });
    const upload = this.api.upload(filesApi.uploadPhoto, jpeg, {}, (progress) => this.change(key, { progress }));
    const subscription = upload.subscribe({
      next: ({ id }) => {
        this.unsent.keep(key, { fileId: id });
        this.change(key, { state: 'done', fileId: id });
        void this.cache.put(id, jpeg, true);
      },
      error: (error: unknown) => this.change(key, { state: 'failed', failure: asFailure(error).message }),
    });
    this.uploads.set(key, subscription);
  }

  private change(key: string, change: Partial<Item>): void {
    this.photos.update((photos) => photos.map((photo) => (photo.key === key ? { ...photo, ...change } : photo)));
  }

  private replace(photos: readonly Item[]): void {
    for (const photo of this.photos()) if (!photos.includes(photo)) this.letGo(photo);
    this.photos.set(photos);
  }

  private letGo({ key, previewUrl }: Item): void {
    this.uploads.get(key)?.unsubscribe();
    if (previewUrl) URL.revokeObjectURL(previewUrl);
  }
}

export function injectPhotoList(max: number): PhotoList {
  return new PhotoList(max);
}
