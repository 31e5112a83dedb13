import { availableParallelism, totalmem } from 'node:os';
import type { Logger } from 'pino';
import { freeConnections, openPostgres, QUEUE_CONNECTIONS } from '../../../shared/database/postgres.ts';
import type { Settings } from '../../../shared/settings.ts';

export interface Room {
  cores: number;
  memoryBytes: number;
  freeConnections: number;
}

/** Each holds all of search, which peaks at about 600 MB with a million listings. */
const WORKER_BYTES = 1024 ** 3;
/** The rest is left for commands, backups and the operator. */
const SHARE_OF_CONNECTIONS = 0.8;

/** How many workers answer requests. With more than one, another does the jobs. */
export function workersWithin(room: Room, { WORKERS, DATABASE_POOL_SIZE }: Settings): number {
  const each = DATABASE_POOL_SIZE + QUEUE_CONNECTIONS;
  if (WORKERS === undefined) {
    const processes = Math.min((room.freeConnections * SHARE_OF_CONNECTIONS) / each, room.memoryBytes / WORKER_BYTES);
    return Math.max(1, Math.min(room.cores, Math.floor(processes) - 1));
  }
  const needed = (WORKERS + 1) * each;
  if (needed <= room.freeConnections) return WORKERS;
  const advice = 'Lower WORKERS or DATABASE_POOL_SIZE, or raise max_connections';
  throw new Error(
    `WORKERS: may need ${needed} connections, and PostgreSQL has ${room.freeConnections} free. ${advice}`,
  );
}

export async function countWorkers(settings: Settings, log: Logger): Promise<number> {
  if (!settings.DATABASE_URL || settings.WORKERS === 1) return 1;
  const connection = await openPostgres(settings.DATABASE_URL, 1, log);
  const free = await freeConnections(connection.db).finally(() => connection.close());
  const memoryBytes = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  return workersWithin({ cores: availableParallelism(), memoryBytes, freeConnections: free }, settings);
}
