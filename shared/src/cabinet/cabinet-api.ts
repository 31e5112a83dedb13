import type { Endpoints } from '../http/endpoint.ts';

export const cabinetApi = {} as const satisfies Endpoints;
