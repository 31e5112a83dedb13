import type { Signal } from '@angular/core';
import type { SiteConfig } from '#shared/site/site-api';

/** Which map the operator has chosen. It is unknown until the server has first answered. */
export abstract class MapSettings {
  abstract readonly config: Signal<SiteConfig | undefined>;
  /** The whole address of a path on our server, which in a phone app is not the page's. */
  abstract readonly apiUrl: (path: string) => string;
}
