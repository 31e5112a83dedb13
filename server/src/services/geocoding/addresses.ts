import { Refusal } from '#shared/http/refusal';
import { Place, type AddressSuggestions } from '#shared/places/place';
import { HOUR } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import { atlasOf } from '../city/atlas.ts';
import { spend, type RateLimit } from '../limits/rate-limit.ts';
import type { AddressProvider } from '../places/address-provider.ts';
import { cityAddresses } from './city-addresses.ts';
import { dadataAddresses } from '../places/dadata-addresses.ts';
import { mapboxAddresses } from '../places/mapbox-addresses.ts';
import { townAddresses } from '../places/town-addresses.ts';
import { nearestTown } from '../places/towns.ts';

type Needs = Pick<Core, 'db' | 'clock' | 'settings' | 'log'>;

/** An address takes about ten suggestions and one confirmation. */
const SUGGESTIONS: RateLimit = { name: 'address suggestions', max: 600, window: HOUR };
const CONFIRMATIONS: RateLimit = { name: 'address confirmations', max: 100, window: HOUR };
const PAID: AddressProvider['name'][] = ['dadata', 'mapbox'];

async function providerOf({ settings, db }: Needs): Promise<AddressProvider> {
  const { DADATA_TOKEN, DADATA_API_URL, MAPBOX_TOKEN, MAPBOX_API_URL, PUBLIC_URL } = settings;
  if (DADATA_TOKEN) return dadataAddresses(DADATA_API_URL, DADATA_TOKEN);
  if (MAPBOX_TOKEN) return mapboxAddresses(MAPBOX_API_URL, MAPBOX_TOKEN, PUBLIC_URL);
  const atlas = await atlasOf(db);
  return atlas.length > 0 ? cityAddresses(atlas) : townAddresses;
}

/** To an owner, a provider's failure is an address not found, since the pin remains. The operator sees the cause. */
async function ask<Answer>(
  needs: Needs,
  actor: Actor,
  limit: RateLimit,
  provider: AddressProvider,
  question: () => Promise<Answer> | Answer,
): Promise<Answer | undefined> {
  if (PAID.includes(provider.name)) await spend(needs, limit, actor.id);
  try {
    return await question();
  } catch (error) {
    needs.log.error({ provider: provider.name, cause: String(error) }, 'The address provider failed');
    return undefined;
  }
}

export async function suggestAddresses(needs: Needs, actor: Actor, typed: string): Promise<AddressSuggestions> {
  const provider = await providerOf(needs);
  const items = await ask(needs, actor, SUGGESTIONS, provider, () => provider.suggest(typed));
  return { source: provider.name, items: items ?? [] };
}

export async function confirmAddress(needs: Needs, actor: Actor, ref: string): Promise<Place> {
  const provider = await providerOf(needs);
  const { data: place } = Place.safeParse(
    await ask(needs, actor, CONFIRMATIONS, provider, () => provider.confirm(ref)),
  );
  if (!place) throw new Refusal('address_not_found');
  return { ...place, city: place.city || nearestTown(place).name };
}
