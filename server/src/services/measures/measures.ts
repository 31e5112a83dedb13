import type { Measures } from '#shared/measures/measures-api';
import type { Core } from '../../shared/core.ts';
import { readCuratorLoad } from './curator-load.ts';
import { commonestEmptySearches } from './empty-searches.ts';
import { readFunnel } from './funnel.ts';

export async function readMeasures(needs: Pick<Core, 'db' | 'clock' | 'settings'>): Promise<Measures> {
  const now = needs.clock.now();
  const [funnel, emptySearches, curators] = await Promise.all([
    readFunnel(needs.db, now),
    commonestEmptySearches(needs.db, now),
    readCuratorLoad(needs, now),
  ]);
  return { funnel, emptySearches, curators };
}
