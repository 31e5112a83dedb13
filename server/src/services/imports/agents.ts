import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { Email } from '#shared/accounts/user';
import type { UnknownAgent } from '#shared/imports/import';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import { oneLine, shortened } from '../../utils/plain-text.ts';
import { unhurried } from '../../utils/unhurried.ts';
import { membershipIn } from '../access/membership.ts';
import { membersByProvedContact } from '../companies/members.ts';
import type { Agent } from './raw-row.ts';
import type { FileRow } from './rows/file-row.ts';

/** The members whom a file names as its offers' agents. */
export interface Agents {
  memberOf: (row: FileRow) => string | undefined;
  unknown: UnknownAgent[];
}

const UNKNOWN_NAMED = 20;

const labelOf = ({ name, email, phone }: Agent): string => [name, email, phone].filter(Boolean).join(', ');

/** Only an admin hands listings to others. What a broker imports is the broker's. */
export async function findAgents(
  db: Database,
  actor: Actor,
  companyId: string | null | undefined,
  rows: FileRow[],
): Promise<Agents | undefined> {
  if (!companyId || membershipIn(actor, companyId)?.role !== 'admin') return undefined;
  const named = new Map(rows.flatMap(({ agent, isSkipped }) => (agent && !isSkipped ? [[labelOf(agent), agent]] : [])));
  const proved = await membersByProvedContact(db, companyId);
  const memberFor = ({ email, phone }: Agent): string | undefined =>
    proved.get(Email.safeParse(email).data ?? '') ?? proved.get(parsePhoneNumberFromString(phone, 'RU')?.number ?? '');
  const members = new Map(await unhurried([...named], ([label, agent]) => [label, memberFor(agent)] as const));
  const unknown = [...named].filter(([label]) => !members.get(label));
  return {
    memberOf: ({ agent }) => agent && members.get(labelOf(agent)),
    unknown: unknown.slice(0, UNKNOWN_NAMED).map(([label, { email }]) => ({
      label: shortened(oneLine(label), 150),
      email: Email.safeParse(email).data,
    })),
  };
}
