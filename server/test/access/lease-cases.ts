import { OUTSIDE_LEASE } from '../actors/leases.ts';
import { given, IN_PRIVATE, on, REASON, SEEKERS_OWN, SIDES, SIGNED_IN, type Cases } from './case-terms.ts';
import type { World } from './world.ts';

const OWNER_IN_LEASE = '401 404 403 ok 404';

const onLease = (name: 'lease' | 'renewedLease' | 'endedLease', body?: object) => (world: World) =>
  on(name, { body: { revision: world[name].revision, ...body } })(world);

// prettier-ignore
export const LEASE_CASES: Cases['leases'] = {
  list:           [SIGNED_IN],
  add:            [SIGNED_IN, given({ body: OUTSIDE_LEASE })],
  ofDeal:         [SIDES, on('leasedDeal')],
  rentRoll:       [SIGNED_IN],
  get:            [IN_PRIVATE, on('endedLease')],
  schedule:       [IN_PRIVATE, on('lease')],
  letter:         [OWNER_IN_LEASE, on('lease')],
  change:         [IN_PRIVATE, onLease('lease', { price: 310_000 })],
  renew:          [IN_PRIVATE, onLease('lease', { price: 330_000 })],
  acceptProposal: ['401 404 409 ok 404', onLease('renewedLease')],
  dropProposal:   [IN_PRIVATE, onLease('renewedLease')],
  end:            [IN_PRIVATE, (world) => onLease('lease', { lastDay: world.lease.startDate, ...REASON })(world)],
  resume:         [IN_PRIVATE, onLease('endedLease')],
  relet:          [OWNER_IN_LEASE, on('lease')],
  delete:         [SEEKERS_OWN, on('addedLease')],
};
