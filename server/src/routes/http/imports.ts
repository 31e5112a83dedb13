import { readFile } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { importsApi } from '#shared/imports/imports-api';
import { HOUR } from '#shared/time/durations';
import { latestImport, listImportRows } from '../../services/imports/import-records.ts';
import { listMissing } from '../../services/imports/missing.ts';
import { readThumbnail } from '../../services/imports/photos/thumbnail.ts';
import { previewAgain, previewUpload } from '../../services/imports/preview.ts';
import { inBackground, startImport, stopImport, submitImport } from '../../services/imports/running/control.ts';
import { listRuns } from '../../services/imports/sources/runs.ts';
import { listSources } from '../../services/imports/sources/source-records.ts';
import { spend } from '../../services/limits/rate-limit.ts';
import type { Services } from '../../services/services.ts';
import { serveLargeUpload } from './serving/large-upload.ts';
import { serve } from './serving/serve.ts';

const PREVIEWS = { name: 'import previews', max: 200, window: HOUR };
const ARCHIVES = { name: 'import archives', max: 20, window: HOUR };

export function importsRoutes(app: FastifyInstance, services: Services): void {
  const { addArchive, ...endpoints } = importsApi;
  serve(app, endpoints, {
    async upload({ actor, file }) {
      await spend(services, PREVIEWS, actor.id);
      return previewUpload(services, actor, { name: file.name, bytes: await readFile(file.path) });
    },
    async change({ actor, params, body }) {
      await spend(services, PREVIEWS, actor.id);
      return previewAgain(services, actor, params.id, { options: body });
    },
    latest: async ({ actor }) => ({ latest: await latestImport(services.db, actor) }),
    rows: ({ actor, params, query }) => listImportRows(services.db, actor, params.id, query),
    thumbnail: ({ actor, params }) => readThumbnail(services, actor, params.id, params.key),
    sources: ({ actor, query }) => listSources(services.db, actor, query),
    runs: ({ actor, params, query }) => listRuns(services.db, actor, params.id, query),
    missing: ({ actor, params, query }) => listMissing(services, actor, params.id, query),
    start: ({ actor, params, body, transact }) =>
      transact(async (work) => inBackground(work, await startImport(work, actor, params.id, body.confirm))),
    submit: ({ actor, params, transact }) =>
      transact(async (work) => inBackground(work, await submitImport(work, actor, params.id))),
    stop: ({ actor, params, transact }) => transact((work) => stopImport(work, actor, params.id)),
  });

  serveLargeUpload(app, addArchive, async ({ actor, params, receive }) => {
    await spend(services, ARCHIVES, actor.id);
    return previewAgain(services, actor, params.id, { archiveFile: (await receive()).path });
  });
}
