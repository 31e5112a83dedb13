import { expect, it } from 'vitest';
import { scratchFolder } from '../scratch-folder.ts';
import { killDuringWrites } from './kills.ts';

it('keeps every acknowledged write through 50 kills, on the embedded database', async () => {
  const { saved, ...outcome } = await killDuringWrites({ DATA_DIR: scratchFolder() });
  expect(outcome).toEqual({ lost: [], refusals: ['no reply'] });
  expect(saved).toBeGreaterThanOrEqual(100);
});
