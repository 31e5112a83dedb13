import type { FastifyInstance } from 'fastify';
import { favouritesApi } from '#shared/favourites/favourites-api';
import { addFavourite, favouriteIds, listFavourites, removeFavourite } from '../../services/favourites/favourites.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function favouritesRoutes(app: FastifyInstance, { db }: Services): void {
  serve(app, favouritesApi, {
    list: ({ actor, query }) => listFavourites(db, actor, query),
    ids: async ({ actor }) => ({ listingIds: await favouriteIds(db, actor) }),
    add: ({ actor, params, transact }) => transact((work) => addFavourite(work, actor, params.listingId)),
    remove: ({ actor, params, transact }) => transact((work) => removeFavourite(work, actor, params.listingId)),
  });
}
