/** Screens that mails, shared links and other screens point to. */
export const screens = {
  search: '/search',
  shortlists: '/shortlists',
  shortlist: (id: string): string => `/shortlists/${id}`,
  sharedShortlist: (key: string): string => `/shared-shortlists/${key}`,
  listing: (id: string): string => `/listings/${id}`,
  building: (id: string): string => `/buildings/${id}`,
  feed: (id: string): string => `/feeds/${id}`,
  submission: (id: string): string => `/submissions/${id}`,
  deal: (id: string): string => `/deals/${id}`,
  ask: (listingId: string): string => `/conversations/about/${listingId}`,
  /** The room that holds a line or an appointment. */
  thread: ({ dealId, conversationId }: { dealId: string | null; conversationId?: string | null }): string =>
    dealId ? `/deals/${dealId}` : `/conversations/${conversationId ?? ''}`,
  agenda: '/agenda',
  viewingHours: (listingId: string): string => `/agenda/hours/${listingId}`,
  premises: '/premises',
  lease: (id: string): string => `/premises/${id}`,
  company: (id: string): string => `/companies/${id}`,
  privacy: '/privacy',
  team: '/team',
  invitation: (id: string): string => `/invitations/${id}`,
} as const;
