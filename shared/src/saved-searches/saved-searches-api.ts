import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { ById } from '../validation/fields.ts';
import { NewSavedSearch, SavedSearch } from './saved-search.ts';

const one = { path: '/saved-searches/:id', access: 'user', params: ById, response: SavedSearch } as const;

export const savedSearchesApi = {
  list: {
    method: 'GET',
    path: '/saved-searches',
    access: 'user',
    summary: 'My saved searches, newest first; all of them unless a limit is given',
    query: PageQuery,
    response: pageOf(SavedSearch),
  },
  create: {
    method: 'POST',
    path: '/saved-searches',
    access: 'user',
    summary: 'Save a search, to hear of new matches. The same name and filter give the one already saved',
    body: NewSavedSearch,
    creates: true,
    response: SavedSearch,
  },
  get: { ...one, method: 'GET', summary: 'Read a saved search' },
  change: { ...one, method: 'PATCH', summary: 'Change its name, filter or alerts', body: NewSavedSearch.partial() },
  markSeen: { ...one, method: 'POST', path: '/saved-searches/:id/seen', summary: 'Reset its count of new matches' },
  delete: { ...one, method: 'DELETE', summary: 'Delete a saved search', response: 'nothing' },
} as const satisfies Endpoints;
