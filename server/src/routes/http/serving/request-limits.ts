import type { FastifyInstance, FastifyRequest } from 'fastify';
import { API_PREFIX } from '#shared/http/endpoint';
import { investmentApi } from '#shared/investment/investment-api';
import { MINUTE } from '#shared/time/durations';
import { siteApi } from '#shared/site/site-api';
import { Meter } from '../../../services/limits/meter.ts';
import { requireRoom } from '../../../services/limits/quotas.ts';
import { spend, Throttled } from '../../../services/limits/rate-limit.ts';
import type { Services } from '../../../services/services.ts';
import { PREVIEW_PICTURE } from '../../../services/shared-links/link-preview.ts';
import { networkOf } from '../../../utils/network.ts';
import { HOURLY_LIMITS, QUOTAS } from './endpoint-limits.ts';
import { routeOf } from './request-log.ts';

/** A mobile carrier puts thousands of people behind one address, and a page of results is twenty photos. */
const PER_MINUTE = {
  address: 20_000,
  workbooks: 60,
  previews: 300,
  sitemaps: 300,
  account: 3000,
  writes: 600,
};

type MeterName = keyof typeof PER_MINUTE;

/** What a guest can make the server work hard for. */
function costlyMeterOf(route: string): MeterName | undefined {
  if (route === API_PREFIX + investmentApi.workbook.path) return 'workbooks';
  if (route.endsWith(PREVIEW_PICTURE.name)) return 'previews';
  return route.startsWith('/sitemap') ? 'sitemaps' : undefined;
}

/** Limits every route by address before anything is read, and by account once that is known and before the body. */
export function limitRequests(app: FastifyInstance, services: Services): void {
  const meters = Object.fromEntries(
    Object.entries(PER_MINUTE).map(([name, max]) => [name, new Meter(services, { name, max, window: MINUTE })]),
  ) as Record<MeterName, Meter>;

  function limitAddress(request: FastifyRequest): void {
    if (request.routeOptions.config.endpoint === siteApi.health) return;
    const network = networkOf(request.ip);
    meters.address.spend(network);
    const costly = costlyMeterOf(routeOf(request));
    if (costly) meters[costly].spend(network);
  }

  async function limitAccount({ actor, routeOptions }: FastifyRequest): Promise<void> {
    const { endpoint } = routeOptions.config;
    if (!actor || !endpoint) return;
    meters.account.spend(actor.id);
    if (endpoint.method !== 'GET') meters.writes.spend(actor.id);
    const hourly = HOURLY_LIMITS.get(endpoint);
    if (hourly) await spend(services, hourly, actor.id);
    for (const quota of QUOTAS.get(endpoint) ?? []) await requireRoom(services.db, quota, actor.id);
  }

  app.addHook('onRequest', (request, _reply, done) => {
    limitAddress(request);
    done();
  });
  app.addHook('preParsing', limitAccount);
  app.addHook('onError', (_request, reply, error, done) => {
    if (error instanceof Throttled) reply.header('retry-after', error.retryAfterSeconds);
    done();
  });
  app.addHook('onClose', async () => {
    await Promise.all(Object.values(meters).map((meter) => meter.flush()));
  });
}
