import type { FastifyInstance } from 'fastify';
import { placesApi } from '#shared/places/places-api';
import { addressAt } from '../../services/city/addresses/find-address.ts';
import { atlasOf } from '../../services/city/atlas.ts';
import { confirmAddress, suggestAddresses } from '../../services/geocoding/addresses.ts';
import { distantTowns } from '../../services/places/distant-towns.ts';
import { checkServiceAreaFile, isInServiceArea } from '../../services/places/service-area.ts';
import { findTown, nearestTown } from '../../services/places/towns.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function placesRoutes(app: FastifyInstance, services: Services): void {
  checkServiceAreaFile(services.settings);
  serve(app, placesApi, {
    suggest: ({ actor, query }) => suggestAddresses(services, actor, query.q),
    confirm: ({ actor, body }) => confirmAddress(services, actor, body.ref),
    town: ({ query }) => {
      const town = findTown(query.name);
      return { town: town ? { city: town.name, lat: town.lat, lon: town.lon } : null };
    },
    describe: async ({ query }) => {
      const house = addressAt(await atlasOf(services.db), query);
      return {
        city: house?.city ?? nearestTown(query).name,
        address: house?.address,
        isInServiceArea: isInServiceArea(services.settings, query),
        distant: distantTowns(query),
      };
    },
  });
}
