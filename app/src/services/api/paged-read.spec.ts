// @vitest-environment happy-dom
import { readSurroundings } from '../../../test/read-surroundings.ts';
import { signal } from '@angular/core';
import { expect, it } from 'vitest';
import type { Page } from '#shared/http/page';
import { injectPagedRead } from './paged-read';

async function withFirstPage() {
  const app = await readSurroundings<Page<string>>();
  const name = signal('offices');
  const list = app.make(() => injectPagedRead((cursor) => app.ask(`${name()} ${cursor ?? 1}`)));
  await app.flush();
  app.answer('offices 1', { items: ['a', 'b'], nextCursor: '2' });
  return { ...app, name, list };
}

it('adds a page once, however often it is asked for', async () => {
  const { list, answer, waiting } = await withFirstPage();
  list.loadMore();
  list.loadMore();
  expect(waiting()).toEqual(['offices 2']);
  answer('offices 2', { items: ['c'], nextCursor: null });
  expect([list.items(), list.hasMore()]).toEqual([['a', 'b', 'c'], false]);
});

it('rereads every page shown, and replaces them at once', async () => {
  const { list, answer, resumed } = await withFirstPage();
  list.loadMore();
  answer('offices 2', { items: ['c'], nextCursor: null });
  resumed.next();
  answer('offices 1', { items: ['new', 'a'], nextCursor: 'after a' });
  expect(list.items()).toEqual(['a', 'b', 'c']);
  answer('offices after a', { items: ['b', 'c'], nextCursor: null });
  expect(list.items()).toEqual(['new', 'a', 'b', 'c']);
});

it.each(['before', 'during'])('adds a page that was asked for %s a reread', async (moment) => {
  const { list, answer, resumed, flush, waiting } = await withFirstPage();
  if (moment === 'before') list.loadMore();
  resumed.next();
  if (moment === 'during') list.loadMore();
  answer('offices 1', { items: ['new', 'a'], nextCursor: 'after a' });
  await flush();
  answer('offices after a', { items: ['b', 'c'], nextCursor: 'after c' });
  await flush();
  expect([list.items(), waiting()]).toEqual([['new', 'a', 'b', 'c'], []]);
});

it('never adds a page of the old list to a new one', async () => {
  const { list, name, flush, waiting, answer } = await withFirstPage();
  list.loadMore();
  name.set('shops');
  await flush();
  expect(waiting()).toEqual(['shops 1']);
  answer('shops 1', { items: ['x'], nextCursor: '2' });
  await flush();
  expect([list.items(), list.loadingMore(), waiting()]).toEqual([['x'], false, []]);
});

it('keeps what it has when a page fails, and can try again', async () => {
  const { list, fail, answer } = await withFirstPage();
  list.loadMore();
  fail('offices 2', 0);
  expect([list.items(), list.moreFailed()]).toEqual([['a', 'b'], true]);
  list.loadMore();
  answer('offices 2', { items: ['c'], nextCursor: null });
  expect([list.items(), list.moreFailed()]).toEqual([['a', 'b', 'c'], false]);
});

it('does not bring back an item that was removed while a page was on its way', async () => {
  const { list, answer } = await withFirstPage();
  list.loadMore();
  list.update((items) => items.filter((item) => item !== 'a'));
  answer('offices 2', { items: ['c'], nextCursor: null });
  expect(list.items()).toEqual(['b', 'c']);
});
