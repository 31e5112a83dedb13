import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Services } from '../../../services/services.ts';
import { countWaitingJobs } from '../../../services/site/waiting-jobs.ts';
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

function measureJobs({ db }: Services, registry: Registry): void {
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

/** The server for the private port: Prometheus metrics of `app`, and a liveness probe that needs no database. */
export function buildMetricsServer(app: FastifyInstance, services: Services): FastifyInstance {
  const register = new Registry();
  collectDefaultMetrics({ register });
  measureRequests(app, register);
  measureJobs(services, register);
  return Fastify()
    .get('/metrics', async (_request, reply) => reply.type(register.contentType).send(await register.metrics()))
    .get('/live', () => ({ status: 'ok' }));
}
