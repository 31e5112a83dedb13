import type { Signal } from '@angular/core';
import type { SiteConfig } from '#shared/site/site-api';

/** Which map the operator has chosen. It is unknown until the server has first answered. */
export abstract class MapSettings {
  abstract readonly config: Signal<SiteConfig | undefined>;
}
