import type { AddressProvider } from './address-provider.ts';
import type { Town } from './town.ts';
import { townsNamed, townsStartingWith } from './towns.ts';

const MAX_SUGGESTIONS = 6;
/** With its «г.»: «г. Набережные Челны», «г Ростов на Дону». */
const MAX_WORDS_IN_NAME = 4;

interface Reading {
  town: Town;
  street: string;
}

/** «Казань, Баумана, 5», «Баумана, 5, Казань», «Казань Баумана 5», or the start of a town's name. */
function readings(typed: string): Reading[] {
  const parts = typed.split(',').flatMap((part) => part.trim() || []);
  const words = typed.split(/\s+/);
  const withStreet = (towns: Town[], street: string): Reading[] => towns.map((town) => ({ town, street }));

  const asPart = parts.flatMap((part, at) => withStreet(townsNamed(part), parts.toSpliced(at, 1).join(', ')));
  const asFirstWords = Array.from({ length: MAX_WORDS_IN_NAME }, (_, at) => MAX_WORDS_IN_NAME - at).flatMap((count) =>
    withStreet(townsNamed(words.slice(0, count).join(' ')), words.slice(count).join(' ')),
  );
  const all = [...withStreet(townsStartingWith(typed), ''), ...asPart, ...asFirstWords];
  return [...Map.groupBy(all, ({ town }) => town).values()].flatMap((sameTown) => sameTown.slice(0, 1));
}

/** The towns whose whole name stands in an address. */
export function townsInAddress(address: string): Town[] {
  return readings(address).flatMap(({ town, street }) => (street || townsNamed(address).includes(town) ? town : []));
}

const addressOf = ({ town, street }: Reading): string => (street ? `${town.name}, ${street}` : town.name);

/** Knows towns only: the street stays as typed, and the point is the town's centre. */
export const townAddresses: AddressProvider = {
  name: 'towns',

  suggest: (typed) =>
    readings(typed)
      .slice(0, MAX_SUGGESTIONS)
      .map(({ town, street }) => ({
        label: addressOf({ town, street }),
        detail: town.region === town.name ? '' : town.region,
        ref: [town.name, town.lat, street].join('|'),
      })),

  confirm(ref) {
    const [name = '', lat, ...street] = ref.split('|');
    const town = townsNamed(name).find((namesake) => namesake.lat === Number(lat));
    if (!town) return undefined;
    const address = addressOf({ town, street: street.join('|') });
    return { address, city: town.name, lat: town.lat, lon: town.lon, pointSource: 'town' };
  },
};
