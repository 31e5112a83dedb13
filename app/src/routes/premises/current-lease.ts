import { inject, Injectable, signal } from '@angular/core';
import type { Observable } from 'rxjs';
import type { Lease } from '#shared/leases/lease';
import { leasesApi } from '#shared/leases/leases-api';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite, type WriteOptions } from '../../services/api/write';
import { rereadOnChange } from '../../services/reread-on-change';

/** The lease on screen, and the one way in which its cards and sheets change it. */
@Injectable()
export class CurrentLease {
  private readonly api = inject(Api);

  readonly id = signal('');
  readonly writing = injectWrite();
  readonly read = injectRead(() => (this.id() ? this.api.call(leasesApi.get, { params: { id: this.id() } }) : null), {
    cache: () => ({ key: `lease-${this.id()}`, scope: 'private' }),
  });

  constructor() {
    rereadOnChange(['lease', 'deal', 'listing'], this.read.reload);
  }

  /** A refusal may mean that the other side got there first, so the lease is read again. */
  async change(request: (api: Api) => Observable<Lease>, options: WriteOptions): Promise<boolean> {
    const lease = await this.writing.run(() => request(this.api), options);
    if (lease) this.read.set(lease);
    else void this.read.reload();
    return lease !== undefined;
  }

  decide(decision: 'acceptProposal' | 'dropProposal' | 'resume', lease: Lease): void {
    const request = { params: { id: lease.id }, body: { revision: lease.revision } };
    void this.change((api) => api.call(leasesApi[decision], request), { retry: () => this.decide(decision, lease) });
  }
}
