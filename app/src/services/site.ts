import { inject, Injectable } from '@angular/core';
import { siteApi } from '#shared/site/site-api';
import { Api } from './api/api';
import { apiUrl } from './device/api-url';
import { injectRead } from './api/read';

/** What the operator has set for this installation. */
@Injectable({ providedIn: 'root' })
export class Site {
  private readonly api = inject(Api);

  readonly apiUrl = apiUrl;
  readonly config = injectRead(() => this.api.call(siteApi.config), { cache: () => ({ key: 'site', scope: 'public' }) })
    .value;
}
