import { concatMap, range, scan, startWith, type Observable } from 'rxjs';
import type { BulkResult } from '#shared/http/bulk-result';

/** Few enough for each call to be answered in a moment. */
const PER_CALL = 25;
const NOTHING: BulkResult = { doneCount: 0, refused: [] };

/** Sends any number of items, a few to a call, and emits the result so far after each. */
export function inParts<Item>(
  items: readonly Item[],
  send: (part: Item[]) => Observable<BulkResult>,
): Observable<BulkResult> {
  return range(0, Math.ceil(items.length / PER_CALL)).pipe(
    concatMap((part) => send(items.slice(part * PER_CALL, (part + 1) * PER_CALL))),
    scan(
      (all, next) => ({ doneCount: all.doneCount + next.doneCount, refused: [...all.refused, ...next.refused] }),
      NOTHING,
    ),
    startWith(NOTHING),
  );
}
