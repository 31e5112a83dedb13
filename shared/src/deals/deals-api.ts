import type { Endpoints } from '../http/endpoint.ts';

export const dealsApi = {} as const satisfies Endpoints;
