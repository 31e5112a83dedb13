import type { Endpoints } from '../http/endpoint.ts';

export const searchApi = {} as const satisfies Endpoints;
