import { workflow } from '../workflow/workflow.ts';

/** Past `draft`, the public sees the facts last approved, whatever has become of a later edit. */
export const BUILDING_STATUSES = ['draft', 'published', 'in_review', 'returned'] as const;
export type BuildingStatus = (typeof BUILDING_STATUSES)[number];

// prettier-ignore
export const buildingWorkflow = workflow({
  approve_with_unit: { from: ['draft'],                              to: 'published', by: ['curator'] },
  revise:            { from: ['published', 'in_review', 'returned'], to: 'in_review', by: ['owner'] },
  withdraw:          { from: ['in_review', 'returned'],              to: 'published', by: ['owner'] },
  approve:           { from: ['in_review'],                          to: 'published', by: ['curator'] },
  return:            { from: ['in_review'],                          to: 'returned',  by: ['curator'] },
});

/** What a viewer can do on a building's own page. */
export type BuildingAction = 'edit' | 'add_unit' | 'delete' | 'withdraw' | 'approve' | 'return';
