import type { RefusalCode } from '#shared/refusals';
import { codeOf, messageOf } from '../utils/errors.ts';

/** The system's codes for a full or read-only disk, and PostgreSQL's. */
const FULL = /^(ENOSPC|EDQUOT|EROFS|53100|25006)$/;

/** A connection that failed; PostgreSQL starting, stopping or out of resources. */
const UNREACHABLE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08...|53...|57P..)$/;

/** The `pg` driver gives these no code. */
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** The refusal for an error that means a part is down, not that the code is wrong. */
export function outageOf(error: unknown): RefusalCode | undefined {
  const code = codeOf(error) ?? '';
  if (FULL.test(code)) return 'storage_full';
  return UNREACHABLE.test(code) || CONNECTION_LOST.test(messageOf(error)) ? 'database_unavailable' : undefined;
}
