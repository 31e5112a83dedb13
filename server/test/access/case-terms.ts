import type { api } from '#shared/api';
import type { World } from './world.ts';

export const ROLES = ['guest', 'stranger', 'seeker', 'owner', 'curator'] as const;
export type Role = (typeof ROLES)[number];

export interface ValidRequest {
  params?: object;
  query?: object;
  body?: object;
  file?: { name: string; bytes: Buffer };
  headers?: Record<string, string>;
}

/** The status that each of `ROLES` gets, in order, for a request that is right for at least one. `ok` is any 2xx. */
export type Case = [statuses: string, request?: (world: World) => ValidRequest];
export type Cases = { [Feature in keyof typeof api]: Record<keyof (typeof api)[Feature], Case> };

export const ANYONE = 'ok ok ok ok ok';
export const SIGNED_IN = '401 ok ok ok ok';
export const CURATOR = '401 403 403 403 ok';
export const SEEKERS_OWN = '401 404 ok 404 404';
export const OWNERS_OWN = '401 404 404 ok 404';
/** `company-access.spec.ts` asks as the invited person. */
export const INVITEES_OWN = '401 404 404 404 404';
export const OWNER_AND_CURATOR = '401 404 404 ok ok';
/** On a published listing, whose existence is no secret. */
export const OWNER_IN_PUBLIC = '401 403 403 ok 403';
export const PARTIES = '401 404 ok ok ok';
export const SIDES = '401 404 ok ok 403';
/** A conversation that nobody has reported. */
export const IN_PRIVATE = '401 404 ok ok 404';
export const OWNER_IN_DEAL = '401 404 403 ok 403';
export const SEEKER_IN_DEAL = '401 404 ok 403 403';
export const NOT_THE_PROPOSER = '401 404 403 ok ok';

export const REASON = { reason: 'Достаточно длинная причина' };

type Records = { [Name in keyof World as World[Name] extends { id: string } ? Name : never]: unknown };

export const on =
  (name: keyof Records, rest: ValidRequest = {}) =>
  (world: World): ValidRequest => {
    const ids = Object.entries(world[name]).filter(([key]) => /^(id|appointmentId|offerId|documentId)$/.test(key));
    return { params: Object.fromEntries(ids), ...rest };
  };
export const given = (request: ValidRequest) => (): ValidRequest => request;
export const meeting = (world: World) => on('deal', { body: world.meeting })(world);
export const evidence = ({ published, evidence }: World) => ({ params: { id: published.id, evidenceId: evidence.id } });
export const favourite = ({ published }: World) => ({ params: { listingId: published.id } });
export const inShortlist =
  (names: (keyof World['shortlist'])[], body?: object) =>
  ({ shortlist }: World) => ({ params: Object.fromEntries(names.map((name) => [name, shortlist[name]])), body });
export const decision = (body: object) => (world: World) =>
  on('inReview', { body: { revision: world.inReview.revision, ...body } })(world);
export const onSeeker = (rest?: ValidRequest) => (world: World) => ({
  params: { id: world.people.seeker.id },
  ...rest,
});
export const onMember = (rest?: ValidRequest) => (world: World) => ({
  params: { id: world.company.id, userId: world.team.colleague.id },
  ...rest,
});
export const verdict = (body?: object) => (world: World) =>
  on('company', { body: { ...world.company, ...body } })(world);
