import { setTimeout as sleep } from 'node:timers/promises';
import { filesApi } from '#shared/files/files-api';
import { listingsApi } from '#shared/listings/listings-api';
import { until } from '../../../scripts/peers/loopback.ts';
import { OFFICE, samplePhoto, type Person } from '../person.ts';

export interface Saved {
  id: string;
  title: string;
  photo: string;
}

const WRITERS = 4;

/** Saves drafts, each with a new photo, until stopped. It notes what the server acknowledged, and how it refused. */
export function startWriting(owner: Person) {
  const saved: Saved[] = [];
  const refusals = new Set<string>();
  let isRunning = true;

  async function saveOne(bytes: Buffer) {
    const photo = await owner.attempt(filesApi.uploadPhoto, { file: { name: 'photo.jpg', bytes } });
    if (photo.status !== 200) return photo;
    const title = `Офис ${saved.length}`;
    const draft = await owner.attempt(listingsApi.create, { body: { ...OFFICE, title, photos: [photo.body.id] } });
    if (draft.status === 200) saved.push({ id: draft.body.id, title, photo: photo.body.id });
    return draft;
  }

  const writers = Array.from({ length: WRITERS }, async (_, seed) => {
    const bytes = await samplePhoto(seed);
    while (isRunning) {
      const reply = await saveOne(bytes).catch(() => undefined);
      if (reply?.status === 200) continue;
      refusals.add(reply ? `${reply.status} ${reply.body.code}` : 'no reply');
      await sleep(20);
    }
  });

  async function stop() {
    isRunning = false;
    await Promise.all(writers);
  }

  return {
    saved,
    refusals,
    stop,
    [Symbol.asyncDispose]: stop,
    async savedMore(count: number) {
      const wanted = saved.length + count;
      await until('more acknowledged writes', () => saved.length >= wanted);
    },
  };
}

/** Those of the acknowledged drafts that the server lacks, or whose photo it lacks. */
export async function lostOf(saved: Saved[], owner: Person) {
  const lost = [];
  for (const draft of saved) {
    const [listing, photo] = await Promise.all([
      owner.attempt(listingsApi.get, { params: draft }),
      owner.attempt(filesApi.photo, { params: { id: draft.photo }, query: {} }),
    ]);
    if (listing.body.title !== draft.title || photo.bytes.subarray(8, 12).toString() !== 'WEBP') lost.push(draft);
  }
  return lost;
}
