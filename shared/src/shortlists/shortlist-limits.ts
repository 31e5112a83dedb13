export const SHORTLIST_LIMITS = {
  lists: 200,
  items: 100,
  /** Those who are still invited count too. */
  members: 20,
  notesOfItem: 100,
  noteLength: 4000,
  photosOfNote: 20,
  invitationDays: 14,
} as const;
