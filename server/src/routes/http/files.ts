import { readFile } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { filesApi } from '#shared/files/files-api';
import { readPhoto, savePhoto } from '../../services/files/photos.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function filesRoutes(app: FastifyInstance, services: Services): void {
  serve(app, filesApi, {
    async uploadPhoto({ actor, file, transact }) {
      const { id } = await savePhoto(services, actor, await readFile(file.path));
      // A repeat gets the first id. Its own copy is never used, and is cleaned up.
      return transact(() => Promise.resolve({ id }));
    },
    photo: ({ actor, params, query }) => readPhoto(services, actor, params.id, query.size ?? 'large'),
  });
}
