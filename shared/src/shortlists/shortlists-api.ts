import * as z from 'zod';
import { EmailOrPhone } from '../accounts/way-in.ts';
import type { Endpoints } from '../http/endpoint.ts';
import { ById, Id, text } from '../validation/fields.ts';
import {
  ItemStatus,
  SharedShortlist,
  Shortlist,
  ShortlistInvitation,
  ShortlistItem,
  ShortlistLink,
  ShortlistSummary,
  Vote,
} from './shortlist.ts';
import { SHORTLIST_LIMITS } from './shortlist-limits.ts';

export const ShortlistName = z.object({ name: text(80).min(1) });

const NoteText = text(SHORTLIST_LIMITS.noteLength);

export const ItemChange = z.object({
  note: NoteText.nullish().describe('The caller’s own main note. Empty text or null removes it'),
  status: ItemStatus.optional(),
});
export type ItemChange = z.output<typeof ItemChange>;

export const NewNote = z.object({
  text: NoteText.min(1),
  photoIds: z.array(Id).max(SHORTLIST_LIMITS.photosOfNote).optional().describe('The caller’s own uploads'),
  status: ItemStatus.optional(),
});
export type NewNote = z.output<typeof NewNote>;

const ItemKey = ById.extend({ listingId: Id });
export type ItemKey = z.output<typeof ItemKey>;

const one = { path: '/shortlists/:id', access: 'user', params: ById } as const;
const item = { path: '/shortlists/:id/items/:listingId', access: 'user', params: ItemKey } as const;
const link = { ...one, path: '/shortlists/:id/link' } as const;

export const shortlistsApi = {
  list: {
    method: 'GET',
    path: '/shortlists',
    access: 'user',
    summary: 'All my shortlists, the last added to first, and those that I am invited to',
    query: z.object({ listingId: Id.optional() }),
    response: z.object({ items: z.array(ShortlistSummary), invitations: z.array(ShortlistInvitation) }),
  },
  create: {
    method: 'POST',
    path: '/shortlists',
    access: 'user',
    summary: 'Start a shortlist, with a first listing if one is given',
    creates: true,
    body: ShortlistName.extend({ listingId: Id.optional() }),
    response: Shortlist,
  },
  get: { ...one, method: 'GET', summary: 'A shortlist, for its members', response: Shortlist },
  rename: { ...one, method: 'PATCH', summary: 'Rename a shortlist', body: ShortlistName, response: Shortlist },
  delete: { ...one, method: 'DELETE', summary: 'Delete a shortlist for all its members', response: 'nothing' },
  workbook: {
    ...one,
    method: 'GET',
    path: '/shortlists/:id/export',
    summary: 'A shortlist in Excel',
    response: 'file',
  },

  putItem: {
    ...item,
    method: 'PUT',
    summary: 'File a published listing, or change its status or my note. What is left out stays',
    body: ItemChange,
    response: ShortlistItem,
  },
  removeItem: { ...item, method: 'DELETE', summary: 'Remove a listing with its notes and votes', response: 'nothing' },
  vote: {
    ...item,
    method: 'PUT',
    path: `${item.path}/vote`,
    summary: 'Vote for or against a listing. Null takes the vote back',
    body: z.object({ vote: Vote.nullable() }),
    response: ShortlistItem,
  },
  addNote: {
    ...item,
    method: 'POST',
    path: `${item.path}/notes`,
    summary: 'Add a further note with photos, filing the listing if the list lacks it',
    creates: true,
    body: NewNote,
    response: ShortlistItem,
  },
  deleteNote: {
    ...item,
    method: 'DELETE',
    path: `${item.path}/notes/:noteId`,
    summary: 'Delete a note, as its writer or the list’s author',
    params: ItemKey.extend({ noteId: Id }),
    response: ShortlistItem,
  },

  invite: {
    ...one,
    method: 'POST',
    path: '/shortlists/:id/invitations',
    summary: 'Invite a colleague by e-mail or phone',
    body: EmailOrPhone,
    response: Shortlist,
  },
  join: {
    ...one,
    method: 'POST',
    path: '/shortlists/:id/members',
    summary: 'Join a shortlist to which my address or number is invited',
    response: Shortlist,
  },
  dropInvitation: {
    ...one,
    method: 'DELETE',
    path: '/shortlists/:id/invitations/:invitationId',
    summary: 'Take an invitation back, or decline my own',
    params: ById.extend({ invitationId: Id }),
    response: 'nothing',
  },
  removeMember: {
    ...one,
    method: 'DELETE',
    path: '/shortlists/:id/members/:userId',
    summary: 'Remove a member, or leave',
    params: ById.extend({ userId: Id }),
    response: 'nothing',
  },

  share: {
    ...link,
    method: 'POST',
    summary: 'Make the link that needs no account, or change what it shows. Its key stays until it is ended',
    body: z.object({ includeNotes: z.boolean().default(false) }),
    response: ShortlistLink,
  },
  endLink: { ...link, method: 'DELETE', summary: 'End the link for good', response: 'nothing' },
  shared: {
    method: 'GET',
    path: '/shared-shortlists/:key',
    access: 'anyone',
    summary: 'The published listings of a shortlist that was shared by link',
    params: z.object({ key: text(100) }),
    response: SharedShortlist,
  },
} as const satisfies Endpoints;
