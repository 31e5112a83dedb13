import type { ColumnType, Generated, Selectable } from 'kysely';
import type { BuildingFacts } from '#shared/buildings/building-facts';
import type { BuildingStatus } from '#shared/buildings/building-workflow';
import type { Json, Time } from '../columns.ts';

interface BuildingsTable {
  id: Generated<string>;
  ownerId: string;
  companyId: string | null;
  status: BuildingStatus;
  /** Rises with each change of `facts`. */
  revision: Generated<number>;
  /** As the owner last wrote them. */
  facts: Json<BuildingFacts>;
  /** What the public sees. A draft has none. */
  approvedFacts: ColumnType<BuildingFacts | null, never, string>;
  curatorRemark: string | null;
  createdAt: Time;
  editedAt: Time;
}

export type BuildingRow = Selectable<BuildingsTable>;

export interface BuildingsTables {
  buildings: BuildingsTable;
}
