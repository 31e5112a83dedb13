import type { Endpoints } from '../http/endpoint.ts';

export const importsApi = {} as const satisfies Endpoints;
