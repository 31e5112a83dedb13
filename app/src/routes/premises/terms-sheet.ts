import { Component, computed, effect, inject, input, signal, untracked } from '@angular/core';
import type { Lease } from '#shared/leases/lease';
import { renewalOf } from '#shared/leases/lease-course';
import { leaseTermsIn } from '#shared/leases/lease-terms';
import { leasesApi } from '#shared/leases/leases-api';
import { injectTexts } from '../../shared/language/current-language';
import { Sheet } from '../../shared/layout/sheet';
import { injectSettled } from '../../shared/layout/stray-taps';
import { CurrentLease } from './current-lease';
import { LeaseFields } from './lease-fields';
import { createLeaseForm, leaseValues } from './lease-form';
import { leaseTexts } from './lease-texts';

const texts = {
  ...leaseTexts,
  renewal: { en: 'Renewal', ru: 'Продление' },
  correction: leaseTexts.change,
  propose: { en: 'Propose', ru: 'Предложить' },
  needsAgreement: {
    en: 'The other side will be asked to agree. Sign the addendum to your contract as well.',
    ru: 'Попросим согласия другой стороны. Не забудьте подписать дополнительное соглашение к договору.',
  },
  fillsIn: {
    en: 'What we assumed changes at once. Any other change needs the other side’s agreement.',
    ru: 'То, что мы предположили, изменится сразу. На остальное нужно согласие другой стороны.',
  },
};

/** What is typed and not sent stays for the next time. The other fields follow the lease. */
@Component({
  selector: 'kv-terms-sheet',
  imports: [LeaseFields, Sheet],
  template: `
    @let isCorrection = kind() === 'correction';
    @let fillsIn = isCorrection && lease().assumed.length > 0;
    <kv-sheet [(open)]="isOpen" [heading]="t()[kind()]">
      @if (lease().isShared) {
        <p class="small muted">{{ fillsIn ? t().fillsIn : t().needsAgreement }}</p>
      }
      <kv-lease-fields
        [form]="form"
        [withDetails]="isCorrection && !lease().isShared"
        [followsOn]="!isCorrection || lease().earlierTerms.length > 0"
      />
      <button
        slot="bar"
        type="button"
        class="btn primary"
        [disabled]="current.writing.disabled() || !isSettled()"
        (click)="send()"
      >
        {{ lease().isShared && !fillsIn ? t().propose : t().save }}
      </button>
    </kv-sheet>
  `,
})
export class TermsSheet {
  readonly lease = input.required<Lease>();
  readonly kind = input.required<NonNullable<Lease['proposal']>['kind']>();
  readonly isOpen = signal(false);

  private readonly standing = computed(() => {
    const [lease, kind] = [this.lease(), this.kind()];
    const present = kind === 'renewal' ? renewalOf(lease) : lease.terms;
    const values = leaseValues({ ...lease, ...(lease.proposal?.kind === kind ? lease.proposal.terms : present) });
    // A bought lease has a known last day but no known length, so its first day must not move its last.
    return lease.origin === 'purchase' && lease.assumed.includes('startDate')
      ? { ...values, termMonths: null }
      : values;
  });

  protected readonly current = inject(CurrentLease);
  protected readonly t = injectTexts(texts);
  protected readonly form = createLeaseForm();
  protected readonly isSettled = injectSettled(() => this.lease().revision);

  constructor() {
    effect(() => {
      const standing = this.standing();
      untracked(() => this.form.rebase(standing));
    });
  }

  protected async send(): Promise<void> {
    const [valid, { id, revision, isShared }] = [this.form.validate(), this.lease()];
    if (!valid) return;
    const request = { params: { id }, body: { ...(isShared ? leaseTermsIn(valid) : valid), revision } };
    const isSent = await this.current.change(
      (api) => (this.kind() === 'renewal' ? api.call(leasesApi.renew, request) : api.call(leasesApi.change, request)),
      { retry: () => this.send(), form: this.form },
    );
    if (!isSent) return;
    this.isOpen.set(false);
    this.form.reset(this.standing());
  }
}
