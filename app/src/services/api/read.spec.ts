// @vitest-environment happy-dom
import { readSurroundings, SAVED_AT } from '../../../test/read-surroundings.ts';
import { signal } from '@angular/core';
import { expect, it } from 'vitest';
import { injectRead, type ReadOptions } from './read';

async function reading(stored: Record<string, string> = {}, options: ReadOptions = {}) {
  const app = await readSurroundings<string>(stored);
  const name = signal('offices');
  const cache = () => ({ key: name(), scope: 'private' }) as const;
  const read = app.make(() => injectRead(() => app.ask(name()), { cache, ...options }));
  await app.flush();
  return { ...app, name, read };
}

it('shows the stored copy as outdated until the reply replaces it', async () => {
  const { read, answer, stored } = await reading({ offices: 'old' });
  expect([read.value(), read.savedAt(), read.isOutdated()]).toEqual(['old', SAVED_AT, true]);
  answer('offices', 'new');
  expect([read.value(), read.savedAt(), read.isOutdated()]).toEqual(['new', undefined, false]);
  expect(stored).toEqual({ offices: 'new' });
});

it('drops a request that a newer one has replaced, and marks the value that it keeps meanwhile', async () => {
  const { read, name, answer, flush, waiting } = await reading({}, { keepPrevious: true });
  answer('offices', 'three offices');
  for (const next of ['shops', 'stores']) {
    name.set(next);
    await flush();
  }
  expect(waiting()).toEqual(['stores']);
  expect([read.value(), read.isOutdated()]).toEqual(['three offices', true]);
});

it("never leaves another request's value under a failure", async () => {
  const { read, name, answer, fail, flush } = await reading({}, { keepPrevious: true });
  answer('offices', 'three offices');
  name.set('shops');
  await flush();
  fail('shops', 500);
  expect(read.value()).toBeUndefined();
});

it('keeps its value, with the failure, when a reread fails', async () => {
  const { read, answer, fail, resumed } = await reading();
  answer('offices', 'three offices');
  resumed.next();
  expect(read.isOutdated()).toBe(false);
  fail('offices', 0);
  expect([read.value(), read.failure()?.status]).toEqual(['three offices', 0]);
});

it.each([401, 403, 404])('forgets a record that the server withholds with %i', async (status) => {
  const { read, fail, stored } = await reading({ offices: 'old' });
  fail('offices', status);
  expect([read.value(), read.savedAt(), stored]).toEqual([undefined, undefined, {}]);
});

it('asks for a sign-in, and does not call a record gone, when the sign-in has ended', async () => {
  const { read, answer, fail, flush, userId } = await reading();
  answer('offices', 'my draft');
  userId.set(null);
  await flush();
  fail('offices', 404);
  expect([read.value(), read.failure()?.status]).toEqual([undefined, 401]);
});

it('drops a private stored copy when the sign-in ends before any reply', async () => {
  const { read, flush, userId } = await reading({ offices: 'my draft' });
  expect(read.value()).toBe('my draft');
  userId.set(null);
  await flush();
  expect([read.value(), read.savedAt()]).toEqual([undefined, undefined]);
});

it('does not let a reply that was already on its way undo a change', async () => {
  const { read, answer, waiting } = await reading();
  answer('offices', 'first');
  read.set('changed');
  expect(waiting()).toEqual([]);
  void read.reload();
  const overtaken = read.reload();
  read.set('changed again');
  await overtaken;
  expect([read.value(), waiting()]).toEqual(['changed again', ['offices']]);
});

it('rereads after a change to a stored copy, which is still old', async () => {
  const { read, fail, waiting } = await reading({ offices: 'old' });
  fail('offices', 0);
  read.set('old, and one more');
  expect(waiting()).toEqual(['offices']);
});

it('gives up its request when the screen is left', async () => {
  const { leave, waiting } = await reading();
  leave();
  expect(waiting()).toEqual([]);
});
