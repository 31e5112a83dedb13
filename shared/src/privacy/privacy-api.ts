import type { Endpoints } from '../http/endpoint.ts';

export const privacyApi = {
  export: {
    method: 'GET',
    path: '/me/export',
    access: 'account',
    fresh: true,
    summary: 'A ZIP of my records, as JSON, and my files',
    response: 'file',
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    access: 'account',
    fresh: true,
    summary: 'Delete my account for good. Signed deals stay, for the other side',
    response: 'nothing',
  },
} as const satisfies Endpoints;
