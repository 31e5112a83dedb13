/** Screens that mails, shared links and other screens point to. */
export const screens = {
  search: '/search',
  listing: (id: string): string => `/listings/${id}`,
  building: (id: string): string => `/buildings/${id}`,
  submission: (id: string): string => `/submissions/${id}`,
  deal: (id: string): string => `/deals/${id}`,
  company: (id: string): string => `/companies/${id}`,
  team: '/team',
  invitation: (id: string): string => `/invitations/${id}`,
} as const;
