import { EMPTY, expand, reduce, type Observable } from 'rxjs';
import type { Page } from '#shared/http/page';

/** Every item of a paged list. */
export function allPages<Item>(read: (cursor: string | undefined) => Observable<Page<Item>>): Observable<Item[]> {
  return read(undefined).pipe(
    expand(({ nextCursor }) => (nextCursor === null ? EMPTY : read(nextCursor))),
    reduce((all, { items }) => all.concat(items), [] as Item[]),
  );
}
