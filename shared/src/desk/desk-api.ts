import type { Endpoints } from '../http/endpoint.ts';

export const deskApi = {} as const satisfies Endpoints;
