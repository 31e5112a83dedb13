import type { PartyDetails } from '#shared/contracts/party-details';
import type { Side } from '#shared/deals/deal-workflow';
import type { Json, Time } from '../columns.ts';

export interface ContractsTables {
  dealDetails: { dealId: string; side: Side; enteredBy: string; details: Json<PartyDetails>; updatedAt: Time };
}
