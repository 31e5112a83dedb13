import { expect, it } from 'vitest';
import { readSettings } from '../../../shared/settings.ts';
import { workersWithin } from './worker-count.ts';

const GB = 1024 ** 3;
const DATABASE_URL = 'postgres://localhost/kvadrat';
const roomy = { cores: 4, memoryBytes: 24 * GB, freeConnections: 97 };

it.each([
  ['a worker to a core', {}, {}, 4],
  ['no more than the connections allow', { cores: 32 }, {}, 4],
  ['more with smaller pools', { cores: 32 }, { DATABASE_POOL_SIZE: '2' }, 10],
  ['no more than memory holds', { memoryBytes: 3 * GB }, {}, 2],
  ['one on a crowded database', { freeConnections: 20 }, {}, 1],
  ['as many as the operator asks for', { cores: 2 }, { WORKERS: '5' }, 5],
])('starts %s', (_name, room, environment, count) => {
  expect(workersWithin({ ...roomy, ...room }, readSettings({ DATABASE_URL, ...environment }))).toBe(count);
});

it('refuses more workers than the database can take', () => {
  expect(() => workersWithin(roomy, readSettings({ DATABASE_URL, WORKERS: '6' }))).toThrow(
    'WORKERS: may need 105 connections, and PostgreSQL has 97 free',
  );
  expect(() => readSettings({ WORKERS: '2' })).toThrow('WORKERS: needs DATABASE_URL');
});
