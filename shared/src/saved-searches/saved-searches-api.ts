import type { Endpoints } from '../http/endpoint.ts';

export const savedSearchesApi = {} as const satisfies Endpoints;
