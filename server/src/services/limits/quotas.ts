import { sql, type RawBuilder } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import type { Text } from '#shared/language/language';
import type { Database } from '../../shared/database/database.ts';
import { MEGABYTE } from '../../utils/disk.ts';
import { inNameOf } from '../access/ownership.ts';

export interface Quota {
  isFull: (userId: string) => RawBuilder<unknown>;
  text: Text;
}

export const FILES: Quota = {
  isFull: (userId) =>
    sql`select count(*) >= 200000 or sum(bytes) >= ${50 * 1024 * MEGABYTE}::bigint from files where ${inNameOf(userId)}`,
  text: {
    en: 'An account can hold 50 GB in 200,000 files, and yours is full. Files that nothing uses are removed after 30 days',
    ru: 'В аккаунте можно хранить 50 ГБ и не больше 200 000 файлов, место закончилось. Неиспользуемые файлы удаляются через 30 дней',
  },
};

export const LISTINGS: Quota = {
  isFull: (userId) => sql`select count(*) >= 50000 from listings where ${inNameOf(userId)}`,
  text: {
    en: 'An account can hold 50,000 listings. Delete some drafts, or reuse an archived listing',
    ru: 'В аккаунте может быть не больше 50 000 объявлений. Удалите черновики или верните объявление из архива',
  },
};

export const SCENARIOS: Quota = {
  isFull: (userId) => sql`select count(*) >= 1000 from scenarios where user_id = ${userId}`,
  text: {
    en: 'You can keep 1,000 scenarios. Delete some to save another',
    ru: 'Можно хранить не больше 1000 расчётов. Удалите ненужные, чтобы сохранить новый',
  },
};

/** Checked before a request, so what that request adds may pass the quota. */
export async function requireRoom(db: Database, { isFull, text }: Quota, userId: string): Promise<void> {
  const { rows } = await sql<{ isFull: boolean | null }>`select (${isFull(userId)}) as is_full`.execute(db);
  if (rows[0]?.isFull) throw new Refusal('account_full', { text });
}
