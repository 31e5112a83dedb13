import { asEmailOrPhone } from '#shared/accounts/way-in';
import { shortlistsApi, type ItemChange } from '#shared/shortlists/shortlists-api';
import type { Person } from '../person.ts';

interface Ref {
  id: string;
}

export const startShortlist = (author: Person, name = 'Новый офис') =>
  author.call(shortlistsApi.create, { body: { name } });

export const readShortlist = (member: Person, { id }: Ref) => member.call(shortlistsApi.get, { params: { id } });

export const fileInto = (member: Person, { id }: Ref, listing: Ref, body: ItemChange = {}) =>
  member.call(shortlistsApi.putItem, { params: { id, listingId: listing.id }, body });

export const inviteTo = (author: Person, { id }: Ref, identifier: string) =>
  author.call(shortlistsApi.invite, { params: { id }, body: asEmailOrPhone(identifier) });

export async function bringIn(author: Person, { id }: Ref, colleague: Person) {
  await inviteTo(author, { id }, colleague.email);
  await colleague.call(shortlistsApi.join, { params: { id } });
}

export const shareShortlist = (author: Person, { id }: Ref, includeNotes?: boolean) =>
  author.call(shortlistsApi.share, { params: { id }, body: { includeNotes } });

/** A list with a note, a vote, an invitation and a link, as the ids that its endpoints take. */
export async function busyShortlist(author: Person, listing: Ref, note: string, invitedEmail: string) {
  const { id } = await startShortlist(author);
  const { listingId, notes } = await fileInto(author, { id }, listing, { note });
  await author.call(shortlistsApi.vote, { params: { id, listingId }, body: { vote: 'for' } });
  const { invitations } = await inviteTo(author, { id }, invitedEmail);
  const { key } = await shareShortlist(author, { id });
  return { id, listingId, key, userId: author.id, noteId: notes[0]!.id, invitationId: invitations[0]!.id };
}
