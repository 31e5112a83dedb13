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
  company: (id: string): string => `/companies/${id}`,
  team: '/team',
  invitation: (id: string): string => `/invitations/${id}`,
} as const;
