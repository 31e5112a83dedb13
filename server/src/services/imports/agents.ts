import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { Email } from '#shared/accounts/user';
import type { UnknownAgent } from '#shared/imports/import';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import { oneLine, shortened } from '../../utils/plain-text.ts';
import { membershipIn } from '../access/membership.ts';
import { findMemberByContact } from '../companies/members.ts';
import type { Agent } from './raw-row.ts';
import type { FileRow } from './rows/file-row.ts';

/** The members whom a file names as its offers' agents. */
export interface Agents {
  memberOf: (row: FileRow) => string | undefined;
  unknown: UnknownAgent[];
}

const AGENTS_SOUGHT = 1000;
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
  const members = new Map<string, string | undefined>();
  for (const [label, { email, phone }] of [...named].slice(0, AGENTS_SOUGHT))
    members.set(
      label,
      await findMemberByContact(db, companyId, {
        email,
        phone: phone && parsePhoneNumberFromString(phone, 'RU')?.number,
      }),
    );
  const unknown = [...named].filter(([label]) => !members.get(label));
  return {
    memberOf: ({ agent }) => agent && members.get(labelOf(agent)),
    unknown: unknown.slice(0, UNKNOWN_NAMED).map(([label, { email }]) => ({
      label: shortened(oneLine(label), 150),
      email: Email.safeParse(email).data,
    })),
  };
}
