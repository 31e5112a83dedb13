import * as z from 'zod';
import type { Text } from '../language/language.ts';
import { ListingFacts } from '../listings/listing-facts.ts';
import { ListingCard } from '../listings/listing.ts';
import { Id, Instant } from '../validation/fields.ts';

export const ITEM_STATUSES = ['considering', 'to_view', 'viewed', 'finalist', 'rejected'] as const;
export const ItemStatus = z.enum(ITEM_STATUSES);
export type ItemStatus = z.output<typeof ItemStatus>;

export const itemStatusNames: Record<ItemStatus, Text> = {
  considering: { en: 'Considering', ru: 'Рассматриваем' },
  to_view: { en: 'To view', ru: 'Посмотреть' },
  viewed: { en: 'Viewed', ru: 'Посмотрели' },
  finalist: { en: 'Finalist', ru: 'Финалист' },
  rejected: { en: 'Ruled out', ru: 'Не подходит' },
};

export const Vote = z.enum(['for', 'against']);
export type Vote = z.output<typeof Vote>;

/** A published listing's card, with all its facts. */
export const ShortlistedListing = ListingCard.extend(ListingFacts.shape).extend(
  ListingCard.pick({ type: true, dealKind: true, lat: true, lon: true, areaM2: true, price: true }).shape,
);
export type ShortlistedListing = z.output<typeof ShortlistedListing>;

const Person = z.object({ userId: Id, name: z.string() });

export const ItemNote = Person.extend({
  id: Id,
  text: z.string(),
  photoIds: z.array(Id).describe('Only members can fetch them'),
  isMain: z.boolean().describe('The one note of its writer that `note` sets'),
  createdAt: Instant,
  canDelete: z.boolean(),
});
export type ItemNote = z.output<typeof ItemNote>;

export const ShortlistItem = z.object({
  listingId: Id,
  title: z.string().describe('The last approved title'),
  listing: ShortlistedListing.nullable().describe('Null while the listing is not published'),
  addedAt: Instant,
  addedPrice: z.number(),
  priceChange: z.number().nullable().describe('Roubles since it was added. Null if there is no price to compare'),
  status: ItemStatus,
  note: z.string().describe('The caller’s own main note'),
  notes: z.array(ItemNote).describe('Everybody’s, oldest first'),
  vote: Vote.nullable().describe('The caller’s own'),
  votes: z.array(Person.extend({ vote: Vote })),
});
export type ShortlistItem = z.output<typeof ShortlistItem>;

export const ShortlistLink = z.object({ key: z.string(), includeNotes: z.boolean() });
export type ShortlistLink = z.output<typeof ShortlistLink>;

export const Shortlist = z.object({
  id: Id,
  name: z.string(),
  isAuthor: z.boolean().describe('The author renames, shares and deletes the list, and invites and removes members'),
  createdAt: Instant,
  items: z.array(ShortlistItem).describe('In the order in which they were added'),
  members: z.array(Person).describe('The author first'),
  invitations: z
    .array(z.object({ id: Id, identifier: z.string(), expiresAt: Instant }))
    .describe('For the author only'),
  link: ShortlistLink.nullable(),
});
export type Shortlist = z.output<typeof Shortlist>;

export const ShortlistSummary = Shortlist.pick({ id: true, name: true }).extend({
  itemCount: z.int(),
  memberCount: z.int(),
  coverPhotoId: Id.nullable(),
  held: z
    .object({ opinionCount: z.int().describe('The notes and votes that would go with it') })
    .nullable()
    .describe('Null unless the list holds the listing that the query names'),
});
export type ShortlistSummary = z.output<typeof ShortlistSummary>;

export const ShortlistInvitation = z.object({ id: Id, shortlistId: Id, name: z.string(), inviterName: z.string() });
export type ShortlistInvitation = z.output<typeof ShortlistInvitation>;

export const SharedItem = ShortlistItem.pick({ listingId: true, addedPrice: true, priceChange: true }).extend({
  listing: ShortlistedListing,
  status: ItemStatus.optional().describe('Only if the author includes notes'),
  notes: z
    .array(ItemNote.pick({ name: true, text: true }))
    .optional()
    .describe('Only if the author includes notes'),
});
export type SharedItem = z.output<typeof SharedItem>;

export const SharedShortlist = z.object({ name: z.string(), items: z.array(SharedItem) });
export type SharedShortlist = z.output<typeof SharedShortlist>;

/** What a member and the reader of a link both know of an item. */
export type ShownItem = SharedItem & Partial<Pick<ShortlistItem, 'votes'>>;

export function isPublished<Item extends Pick<ShortlistItem, 'listing'>>(
  item: Item,
): item is Item & { listing: ShortlistedListing } {
  return item.listing !== null;
}

export function countVotes({ votes = [] }: Partial<Pick<ShortlistItem, 'votes'>>, vote: Vote): number {
  return votes.filter((each) => each.vote === vote).length;
}
