import Fastify, { type FastifyInstance } from 'fastify';
import {
  AggregatorRegistry,
  collectDefaultMetrics,
  Gauge,
  Histogram,
  prometheusContentType,
  Registry,
} from 'prom-client';
import { countWaitingJobs } from '../../../services/site/waiting-jobs.ts';
import type { Database } from '../../../shared/database/database.ts';
import { routeOf } from './request-log.ts';

function measureRequests(app: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'kvadrat_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 15],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    durations.labels(request.method, routeOf(request), String(reply.statusCode)).observe(reply.elapsedTime / 1000);
    done();
  });
}

function measureJobs(db: Database, registry: Registry): void {
  new Gauge({
    name: 'kvadrat_jobs',
    help: 'Jobs that are due or have failed for good, across all processes. Absent while the database is down',
    labelNames: ['queue', 'state'],
    registers: [registry],
    async collect() {
      const counts = await countWaitingJobs(db).catch(() => []);
      this.reset();
      for (const { queue, state, count } of counts) this.labels(queue, state).set(count);
    },
  });
}

/** This process's own figures, with those of its requests if it has an `app`, and of the jobs in `queueDb`. */
export function measure({ app, queueDb }: { app?: FastifyInstance; queueDb?: Database }): Registry {
  const register = new Registry();
  collectDefaultMetrics({ register });
  if (app) measureRequests(app, register);
  if (queueDb) measureJobs(queueDb, register);
  return register;
}

/** In a worker. Making an aggregator is what has it answer the primary. */
export function offerToCluster(...registries: Registry[]): void {
  AggregatorRegistry.setRegistries(registries);
  new AggregatorRegistry();
}

/** In the primary: the sum over its workers. */
export const clusterMetrics = (): Promise<string> => new AggregatorRegistry().clusterMetrics();

/** The server for the private port: Prometheus metrics, and a liveness probe that needs no database. */
export function buildMetricsServer(readMetrics: () => Promise<string>): FastifyInstance {
  return Fastify()
    .get('/metrics', async (_request, reply) => reply.type(prometheusContentType).send(await readMetrics()))
    .get('/live', () => ({ status: 'ok' }));
}
