import type { Party } from '../deals/deal-workflow.ts';
import type { Deal } from '../deals/deal.ts';
import { hasSittingTenant } from '../listings/fact-groups.ts';

/** Who has a lease from this deal: both sides of a signed rent, or the buyer of tenanted premises. */
export function leaseKeepers({ stage, kind, listing }: Pick<Deal, 'stage' | 'kind' | 'listing'>): Party[] {
  if (stage !== 'signed' && stage !== 'completed') return [];
  if (kind === 'rent') return ['seeker', 'owner'];
  return hasSittingTenant(listing) ? ['seeker'] : [];
}
