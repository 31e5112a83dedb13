import type { Endpoints } from '../http/endpoint.ts';

export const placesApi = {} as const satisfies Endpoints;
