import type { Logger } from 'pino';
import type { Settings } from '../settings.ts';
import type { Connection } from './connection.ts';
import { openEmbedded } from './embedded.ts';
import { openPostgres } from './postgres.ts';

export function connect(settings: Settings, log: Logger): Promise<Connection> {
  const { DATABASE_URL, DATABASE_POOL_SIZE } = settings;
  return DATABASE_URL ? openPostgres(DATABASE_URL, DATABASE_POOL_SIZE, log) : openEmbedded(settings);
}
