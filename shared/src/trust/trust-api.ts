import type { Endpoints } from '../http/endpoint.ts';

export const trustApi = {} as const satisfies Endpoints;
