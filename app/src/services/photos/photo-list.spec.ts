// @vitest-environment happy-dom
import { failure, ownerDevice, picked, World } from '../../../test/owner-device.ts';
import { expect, it } from 'vitest';
import { injectPhotoList, type DraftPhoto } from './photo-list';

async function listOn(world: World, snapshot: DraftPhoto[] = [], shrink?: Parameters<typeof ownerDevice>[1]) {
  const device = await ownerDevice(world, shrink);
  const list = device.make(() => injectPhotoList(3));
  void list.restore(snapshot);
  await device.settle();
  const add = (...names: string[]) => (void list.addFiles(picked(...names)), device.settle());
  return { ...device, list, add, states: () => list.photos().map(({ state }) => state) };
}

it('uploads two at a time while online, retries a failed one alone, and keeps the order', async () => {
  const { list, add, online, settle, states, uploading, finishUpload } = await listOn(new World());
  online.set(false);
  await add('a', 'b', 'c', 'd');
  expect([states(), list.notices()]).toEqual([['waiting', 'waiting', 'waiting'], [{ kind: 'tooMany' }]]);

  online.set(true);
  await settle();
  expect(await uploading()).toEqual(['a', 'b']);
  for (const error of [failure(0), undefined, undefined]) await finishUpload(error).then(settle);
  expect(states()).toEqual(['failed', 'done', 'done']);
  list.retry(list.photos()[0]!.key);
  await settle();
  await finishUpload();
  expect(list.ids()).toEqual(['a', 'b', 'c']);
});

it('finds a photo whose upload ended after the draft was last saved', async () => {
  const world = new World();
  const first = await listOn(world);
  await first.add('a', 'b');
  const saved = first.list.snapshot();
  await first.finishUpload();
  first.leave();
  await first.settle();

  const second = await listOn(world, saved);
  expect([second.list.ids(), await second.uploading()]).toEqual([['a'], ['b']]);
});

it('brings back the photos that were still being shrunk when the app was killed', async () => {
  const world = new World();
  const first = await listOn(world, [], () => new Promise(() => undefined));
  await first.add('a', 'b');
  expect(first.states()).toEqual(['preparing', 'preparing']);

  expect(await (await listOn(world, first.list.snapshot())).uploading()).toEqual(['a', 'b']);
});

it('names a photo that never reached the disk', async () => {
  const { list } = await listOn(new World(), [{ key: 'k', fileId: null, name: 'IMG_7.jpg' }]);
  expect([list.count(), list.notices()]).toEqual([0, [{ kind: 'lost', name: 'IMG_7.jpg' }]]);
});

it('keeps a photo whose decoder cannot be fetched, for Retry', async () => {
  let attempts = 0;
  const shrink = (file: File) => (attempts++ ? Promise.resolve(file) : Promise.reject(new Error('Offline')));
  const { list, add, settle, states, uploading } = await listOn(new World(), [], shrink);
  await add('a.heic');
  expect(states()).toEqual(['failed']);
  list.retry(list.photos()[0]!.key);
  await settle();
  expect(await uploading()).toEqual(['a.heic']);
});

it('frees the disk of sent and removed photos only when told that the draft is saved', async () => {
  const world = new World();
  const { list, add, settle, finishUpload, uploading } = await listOn(world);
  await add('a', 'b', 'c');
  await finishUpload();
  list.remove(list.photos()[1]!.key);
  await settle();
  expect([world.disk.size, await uploading()]).toEqual([3, ['c']]);
  list.releaseFinished();
  await settle();
  expect(world.disk.size).toBe(1);
});
