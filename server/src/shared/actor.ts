import type { User } from '#shared/accounts/user';

/** The person on whose behalf a use case runs. */
export type Actor = Pick<User, 'id' | 'role' | 'memberships'>;
