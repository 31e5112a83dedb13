import * as z from 'zod';
import type { RegistryEntry } from '#shared/companies/company';
import type { Core } from '../../shared/core.ts';
import { messageOf } from '../../utils/errors.ts';
import { askDadata } from '../places/dadata.ts';

const Field = z.string().nullish();
const Reply = z.object({
  suggestions: z.array(
    z.object({
      value: z.string(),
      data: z.object({
        ogrn: Field,
        kpp: Field,
        name: z.object({ full_with_opf: Field, short_with_opf: Field }).nullish(),
        address: z.object({ value: Field }).nullish(),
        management: z.object({ name: Field, post: Field }).nullish(),
        state: z.object({ status: Field }).nullish(),
      }),
    }),
  ),
});

const ENDING = ['LIQUIDATING', 'LIQUIDATED', 'BANKRUPT'];

function entryOf({ value, data }: z.output<typeof Reply>['suggestions'][number]): RegistryEntry {
  const { name, management, state } = data;
  return {
    name: name?.short_with_opf ?? value,
    fullName: name?.full_with_opf ?? value,
    ogrn: data.ogrn ?? null,
    kpp: data.kpp ?? null,
    address: data.address?.value ?? null,
    head: management?.name ? [management.post, management.name].filter(Boolean).join(' ') : null,
    isActive: !ENDING.includes(state?.status ?? ''),
  };
}

/** Nothing depends on the register, so a failure reads as no entry. Call it outside a transaction. */
export async function findInRegistry(
  { settings, log }: Pick<Core, 'settings' | 'log'>,
  inn: string,
): Promise<RegistryEntry | null> {
  const { DADATA_API_URL: apiUrl, DADATA_TOKEN: token } = settings;
  if (!token) return null;
  try {
    const { suggestions } = await askDadata(
      apiUrl,
      token,
      'findById/party',
      { query: inn, branch_type: 'MAIN' },
      Reply,
    );
    // A sole trader who registered again has several entries under one INN.
    const entries = suggestions.map(entryOf);
    return entries.find(({ isActive }) => isActive) ?? entries[0] ?? null;
  } catch (error) {
    log.warn({ reason: messageOf(error) }, 'DaData gave no details of a company');
    return null;
  }
}
