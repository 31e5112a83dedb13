import lookUpZone from '@photostructure/tz-lookup';
import type { Point } from '#shared/search/geometry';
import { MOSCOW_ZONE } from '#shared/time/moscow';

const HOME_ZONES = new RegExp(
  '^(Europe/(Kaliningrad|Moscow|Simferopol|Kirov|Volgograd|Astrakhan|Saratov|Ulyanovsk|Samara)' +
    '|Asia/(Yekaterinburg|Omsk|Novosibirsk|Barnaul|Tomsk|Novokuznetsk|Krasnoyarsk|Irkutsk|Chita|Yakutsk|Khandyga' +
    '|Vladivostok|Ust-Nera|Magadan|Sakhalin|Srednekolymsk|Kamchatka|Anadyr))$',
);

/** The point itself, and then rings around it, in degrees north and east. */
const AROUND = [0, 0.1, 0.25, 0.5].flatMap((reach) =>
  [0, 1, -1].flatMap((north) => [0, 1, -1].map((east) => [north * reach, east * reach] as const)),
);

/** The library's borders are coarse, and put Blagoveshchensk in China. So a foreign zone gives way to the nearest home one. */
export function timeZoneAt({ lat, lon }: { [Axis in keyof Point]: number | null }): string {
  if (lat === null || lon === null) return MOSCOW_ZONE;
  for (const [north, east] of AROUND) {
    const zone = Math.abs(lat + north) <= 90 && Math.abs(lon + east) <= 180 && lookUpZone(lat + north, lon + east);
    if (zone && HOME_ZONES.test(zone)) return zone;
  }
  return MOSCOW_ZONE;
}
