import { Component, computed, inject, signal } from '@angular/core';
import { Router } from '@angular/router';
import { leaseSideNames } from '#shared/leases/lease-texts';
import { leasesApi } from '#shared/leases/leases-api';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { Session } from '../../services/session/session';
import { ChipsField } from '../../shared/forms/chips-field';
import { optionsOf } from '../../shared/forms/options';
import { SelectField } from '../../shared/forms/select-field';
import { holderOptions } from '../../shared/imports/holder-field';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import { Sheet } from '../../shared/layout/sheet';
import { LeaseFields } from './lease-fields';
import { createLeaseForm, leaseValues } from './lease-form';

const texts = {
  title: { en: 'A lease made elsewhere', ru: 'Договор вне Квадрата' },
  private: { en: 'The other side and the curators will not see it.', ru: 'Другая сторона и кураторы его не увидят.' },
  side: { en: 'I am the', ru: 'Я в этом договоре' },
  holder: { en: 'It belongs to', ru: 'Кому он принадлежит' },
  me: { en: 'Me personally', ru: 'Мне лично' },
  save: commonTexts.save,
};

/** What is typed and not saved stays for the next time. */
@Component({
  selector: 'kv-add-lease-sheet',
  imports: [ChipsField, LeaseFields, SelectField, Sheet],
  template: `
    <kv-sheet [(open)]="isOpen" [heading]="t().title">
      <p class="small muted">{{ t().private }}</p>
      <kv-chips-field [field]="form.fields.side" [label]="t().side" [options]="sides" />
      @if (form.fields.side.value() === 'owner' && companies().length) {
        <kv-select-field
          [field]="form.fields.companyId"
          [label]="t().holder"
          [options]="companies()"
          [emptyLabel]="t().me"
        />
      }
      <kv-lease-fields [form]="form" />
      <button slot="bar" type="button" class="btn primary" [disabled]="writing.disabled()" (click)="save()">
        {{ t().save }}
      </button>
    </kv-sheet>
  `,
})
export class AddLeaseSheet {
  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly session = inject(Session);

  readonly isOpen = signal(false);

  protected readonly t = injectTexts(texts);
  protected readonly sides = optionsOf(leaseSideNames);
  protected readonly form = createLeaseForm();
  protected readonly writing = injectWrite();
  protected readonly companies = computed(() => holderOptions(this.session.user()?.memberships));

  protected async save(): Promise<void> {
    const [valid, { side, companyId }] = [this.form.validate(), this.form.value()];
    if (!valid) return;
    const body = { ...valid, side, companyId: side === 'owner' ? companyId : null };
    const options = { retry: () => this.save(), form: this.form };
    const lease = await this.writing.run(() => this.api.call(leasesApi.add, { body }), options);
    if (!lease) return;
    this.isOpen.set(false);
    await this.router.navigateByUrl(screens.lease(lease.id));
    this.form.reset(leaseValues());
  }
}
