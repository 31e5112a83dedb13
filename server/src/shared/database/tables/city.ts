import type { Generated } from 'kysely';
import type { Box } from '#shared/search/geometry';
import type { Json, Time } from '../columns.ts';

export interface CitySummary {
  box: Box;
  /** The day to which the extract is current, when it says. */
  dataDate: string | null;
  houses: number;
  stations: number;
  tiles: number;
}

export interface CityTables {
  /** One version of one extract. It never changes, and nobody reads it until it is ready. */
  cities: {
    id: Generated<string>;
    name: string;
    isReady: Generated<boolean>;
    summary: Json<CitySummary>;
    loadedAt: Time;
  };
  /** Gzipped: `tiles/Z/X/Y` is a vector tile, and `records/KIND/N` a JSON list. */
  cityPieces: { cityId: string; key: string; bytes: Uint8Array };
}
