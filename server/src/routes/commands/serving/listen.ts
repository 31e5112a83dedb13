import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../../shared/settings.ts';
import { codeOf } from '../../../utils/errors.ts';

/** Gives the port, which the system picks when the setting is 0. */
async function listen(server: FastifyInstance, host: string, port: number, setting: string): Promise<number> {
  await server.listen({ host, port }).catch((cause: unknown) => {
    if (codeOf(cause) !== 'EADDRINUSE') throw cause;
    throw new Error(`port ${port} is in use. Set another ${setting}`, { cause });
  });
  return (server.server.address() as AddressInfo).port;
}

export async function openPublicPort(app: FastifyInstance, settings: Settings): Promise<void> {
  const port = await listen(app, settings.HOST, settings.PORT, 'PORT');
  settings.PUBLIC_URL = settings.PUBLIC_URL.replace(/:0$/, `:${port}`);
}

export async function openMetricsPort(server: FastifyInstance, settings: Settings): Promise<void> {
  await listen(server, settings.METRICS_HOST, settings.METRICS_PORT ?? 0, 'METRICS_PORT');
}
