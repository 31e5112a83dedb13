import type { Endpoints } from '../http/endpoint.ts';

export const notificationsApi = {} as const satisfies Endpoints;
