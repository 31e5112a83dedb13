import * as z from 'zod';

export const MANIFEST = 'manifest.json';

/**
 * A backup's first entry. After it come `tables/NAME/N.json`, each a list of rows whose values are PostgreSQL's text
 * for them, then `jobs/QUEUE/N.json` and `files/KEY`.
 */
export const Manifest = z.object({
  format: z.literal(1),
  version: z.string(),
  takenAt: z.string(),
  isDemo: z.boolean(),
  migrations: z.array(z.string()).min(1),
  /** Each table's columns, in the order of a row's values. */
  tables: z.record(z.string(), z.array(z.string())),
  sequences: z.record(z.string(), z.string()),
});
export type Manifest = z.output<typeof Manifest>;

export interface Contents {
  rows: number;
  jobs: number;
  files: number;
}
