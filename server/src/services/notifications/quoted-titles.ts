import { sql } from 'kysely';
import type { Language } from '#shared/language/language';
import type { Database } from '../../shared/database/database.ts';

const MAX_QUOTED = 10;

/** The first of the listings that one notification has gathered, and how many more there are. */
export async function quoteTitles(
  db: Database,
  id: string,
  listingCount: number,
  language: Language,
): Promise<string[]> {
  const { rows } = await sql<{ title: string }>`
    select (array_agg(details ->> 'title' order by seq desc))[1] as title from notifications
    where gathered_in = ${id} group by listing_id order by min(seq) limit ${MAX_QUOTED}`.execute(db);
  const rest = listingCount - rows.length;
  const more = { en: `and ${rest} more`, ru: `и ещё ${rest}` };
  return [...rows.map(({ title }) => title), ...(rest > 0 ? [more[language]] : [])];
}
