import { inject, Injectable } from '@angular/core';
import { deskApi } from '#shared/desk/desk-api';
import { Api } from '../api/api';
import { injectRead } from '../api/read';
import { Session } from '../session/session';
import { rereadOnChange } from '../reread-on-change';

/** How much waits on each of the curator's tabs. */
@Injectable({ providedIn: 'root' })
export class DeskCounts {
  private readonly api = inject(Api);
  private readonly session = inject(Session);
  private readonly read = injectRead(() => (this.session.isCurator() ? this.api.call(deskApi.counts) : null));
  readonly value = this.read.value;

  constructor() {
    rereadOnChange(['listing', 'deal', 'company'], this.read.reload);
  }
}
