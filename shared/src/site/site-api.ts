import * as z from 'zod';
import { StreetMap } from '../city/street-map.ts';
import type { Endpoints } from '../http/endpoint.ts';

/** What the operator has set that the app needs to know. */
export const SiteConfig = z.object({
  isDemo: z.boolean(),
  publicUrl: z.string(),
  mapboxToken: z.string().nullable(),
  mapboxApiUrl: z.string(),
  mapStyleUrl: z.string().nullable(),
  streetMap: StreetMap.nullable().optional().describe('Where this server has streets of its own'),
  homeCity: z.string().nullable().optional().describe('Offered first on a first visit'),
  curatorOffice: z.string().nullable(),
  policyUrl: z.string().nullable(),
  termsUrl: z.string().nullable(),
  consentUrl: z.string().nullable().optional(),
  consentVersion: z.string().optional(),
  hasPhoneSignIn: z.boolean().optional(),
  needsProvedPhone: z.boolean().optional().describe('For sending a listing to review'),
  contactEmail: z.string().nullable(),
});
export type SiteConfig = z.output<typeof SiteConfig>;

export const siteApi = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'anyone',
    summary: '200 when ready to serve',
    response: z.object({ status: z.literal('ok') }),
  },
  config: {
    method: 'GET',
    path: '/config',
    access: 'anyone',
    summary: 'The public settings of this installation',
    response: SiteConfig,
  },
} as const satisfies Endpoints;
