import type { Endpoints } from '../http/endpoint.ts';

export const privacyApi = {} as const satisfies Endpoints;
