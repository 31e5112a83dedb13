import { catchError, type Observable } from 'rxjs';
import { fromFetch } from 'rxjs/fetch';
import type { Language } from '#shared/language/language';
import { guidesFile, type GuideName } from '#shared/site/guides';
import { readFailure } from './api/api-failure';

type Guides = Record<GuideName, string>;

async function guidesIn(reply: Response): Promise<Guides> {
  if (!reply.ok) throw new Error(reply.statusText);
  return (await reply.json()) as Guides;
}

/** The HTML of each guide. It is a file of the app's own, so it is not asked of the API. */
export function fetchGuides(language: Language): Observable<Guides> {
  return fromFetch(guidesFile(language), { selector: guidesIn }).pipe(
    catchError(async (error: unknown): Promise<never> => {
      throw await readFailure(error, language);
    }),
  );
}
