import type { Core } from '../../shared/core.ts';

/** The published listings as this process holds them for searching. */
export class Search {
  readonly core: Core;

  constructor(core: Core) {
    this.core = core;
  }

  async close(): Promise<void> {}
}
