import type { Endpoints } from '../http/endpoint.ts';

export const investmentApi = {} as const satisfies Endpoints;
