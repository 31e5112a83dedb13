import type { FastifyInstance } from 'fastify';
import { cityApi } from '#shared/city/city-api';
import { atlasOf } from '../../services/city/atlas.ts';
import { surroundingsOf } from '../../services/city/surroundings.ts';
import { streetTile } from '../../services/city/tiles/street-tiles.ts';
import { findVisibleListing } from '../../services/listings/listing-rows.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function cityRoutes(app: FastifyInstance, { db }: Services): void {
  serve(app, cityApi, {
    surroundings: async ({ actor, params }) => {
      const [listing, atlas] = await Promise.all([findVisibleListing(db, actor, params.id), atlasOf(db)]);
      return surroundingsOf(atlas, listing);
    },
    tile: ({ params: { z, x, y } }) => streetTile(db, [z, x, y]),
  });
}
