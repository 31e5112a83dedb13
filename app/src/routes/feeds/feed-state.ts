import { effect } from '@angular/core';
import type { Feed, FeedCount, FeedCounts } from '#shared/feeds/feed';
import type { Text } from '#shared/language/language';
import { SECOND } from '#shared/time/durations';
import type { Read } from '../../services/api/read';
import { injectScreenPresence } from '../../services/api/screen-presence';
import { rereadOnChange } from '../../services/reread-on-change';
import { countNames } from './feed-texts';

export const feedStates = {
  running: { tone: 'action', name: { en: 'Updating', ru: 'Обновляется' } },
  held: { tone: 'waiting', name: { en: 'Waits for you', ru: 'Ждёт решения' } },
  failed: { tone: 'danger', name: { en: 'Not updated', ru: 'Не обновился' } },
  paused: { tone: '', name: { en: 'Paused', ru: 'На паузе' } },
  working: { tone: 'done', name: { en: 'Working', ru: 'Работает' } },
};

export function stateOf({ progress, lastRun, isPaused }: Feed): keyof typeof feedStates {
  if (progress) return 'running';
  if (lastRun?.problem) return lastRun.hold ? 'held' : 'failed';
  return isPaused ? 'paused' : 'working';
}

export function totalsOf(counts: FeedCounts): { name: Text; count: number }[] {
  return (Object.keys(countNames) as FeedCount[])
    .map((each) => ({ name: countNames[each], count: counts[each] }))
    .filter(({ count }) => count > 0);
}

/** Keeps a screen's feeds fresh: each second while a run is under way, and when a notice comes. */
export function followRuns(read: Pick<Read<unknown>, 'reload' | 'loading'>, isRunning: () => boolean): void {
  const screen = injectScreenPresence();
  rereadOnChange(['notification'], read.reload);
  effect((onCleanup) => {
    if (!isRunning() || read.loading()) return;
    const timer = setTimeout(() => void (screen.isShown() && read.reload()), SECOND);
    onCleanup(() => clearTimeout(timer));
  });
}
