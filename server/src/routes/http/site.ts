import type { FastifyInstance } from 'fastify';
import { siteApi } from '#shared/site/site-api';
import { streetMapOf } from '../../services/city/tiles/street-tiles.ts';
import type { Services } from '../../services/services.ts';
import { checkHealth } from '../../services/site/health.ts';
import { hasPhoneSignIn } from '../../shared/settings.ts';
import { serve } from './serving/serve.ts';

export function siteRoutes(app: FastifyInstance, { db, settings }: Services): void {
  serve(app, siteApi, {
    health: () => checkHealth(db),
    config: async () => ({
      isDemo: settings.isDemo,
      publicUrl: settings.PUBLIC_URL,
      mapboxToken: settings.MAPBOX_TOKEN ?? null,
      mapboxApiUrl: settings.MAPBOX_API_URL,
      mapStyleUrl: settings.MAP_STYLE_URL ?? null,
      streetMap: await streetMapOf(db),
      homeCity: settings.HOME_CITY ?? null,
      curatorOffice: settings.CURATOR_OFFICE ?? null,
      policyUrl: settings.POLICY_URL ?? null,
      termsUrl: settings.TERMS_URL ?? null,
      consentUrl: settings.CONSENT_URL ?? null,
      consentVersion: settings.CONSENT_VERSION,
      hasPhoneSignIn: hasPhoneSignIn(settings),
      needsProvedPhone: settings.REQUIRE_PROVED_PHONE,
      contactEmail: settings.CONTACT_EMAIL ?? null,
    }),
  });
}
