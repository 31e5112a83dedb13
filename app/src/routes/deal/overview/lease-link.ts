import { Component, computed, inject, input } from '@angular/core';
import { Router } from '@angular/router';
import type { Deal } from '#shared/deals/deal';
import { leaseKeepers } from '#shared/leases/lease-keepers';
import { leasesApi } from '#shared/leases/leases-api';
import { screens } from '#shared/site/screens';
import { Api } from '../../../services/api/api';
import { injectWrite } from '../../../services/api/write';
import { injectTexts } from '../../../shared/language/current-language';

const texts = {
  open: { en: 'Open the lease: schedule and dates', ru: 'Аренда: график и сроки' },
};

/** It asks for the lease only on a tap, since that is when an earlier deal gets one. */
@Component({
  selector: 'kv-lease-link',
  styles: ':host { display: contents; }',
  template: `
    @if (hasLease()) {
      <button type="button" class="btn soft" [disabled]="writing.disabled()" (click)="open()">{{ t().open }}</button>
    }
  `,
})
export class LeaseLink {
  readonly deal = input.required<Deal>();

  private readonly api = inject(Api);
  private readonly router = inject(Router);

  protected readonly t = injectTexts(texts);
  protected readonly writing = injectWrite();
  protected readonly hasLease = computed(() => leaseKeepers(this.deal()).includes(this.deal().party));

  protected async open(): Promise<void> {
    const request = { params: { id: this.deal().id } };
    const lease = await this.writing.run(() => this.api.call(leasesApi.ofDeal, request), { retry: () => this.open() });
    if (lease) await this.router.navigateByUrl(screens.lease(lease.id));
  }
}
