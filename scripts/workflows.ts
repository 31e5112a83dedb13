import { writeFileSync } from 'node:fs';
import { dealWorkflow } from '#shared/deals/deal-workflow';
import { listingWorkflow } from '#shared/listings/listing-workflow';

type Table = Readonly<Record<string, { from: readonly string[]; to: string; by: readonly string[] }>>;

function diagram(start: string, table: Table): string {
  const arrows = Object.entries(table).flatMap(([action, { from, to, by }]) =>
    from.map((state) => `  ${state} --> ${to}: ${action} (${by.join(', ')})`),
  );
  return ['```mermaid', 'stateDiagram-v2', `  [*] --> ${start}`, ...arrows, '```'].join('\n');
}

const page = [
  '# Workflows',
  'Drawn from the tables in `shared/src` by `npm run docs`. Each arrow names its step and who may take it; `service` is Kvadrat itself.',
  '## Listing',
  diagram('draft', listingWorkflow.table),
  '## Deal',
  diagram('requested', dealWorkflow.table),
];
writeFileSync('docs/workflows.md', `${page.join('\n\n')}\n`);
