import type { Generated } from 'kysely';
import type { ScenarioInputs } from '#shared/investment/scenario-inputs';
import type { Json, Time } from '../columns.ts';

export interface InvestmentTables {
  scenarios: {
    id: Generated<string>;
    userId: string;
    listingId: string;
    name: string;
    listingTitle: string;
    areaM2: number;
    inputs: Json<ScenarioInputs>;
    createdAt: Time;
  };
}
