import { Component, computed, inject, input, output, signal } from '@angular/core';
import { tap } from 'rxjs';
import * as z from 'zod';
import { contractsApi, type ContractStatus } from '#shared/contracts/contracts-api';
import {
  DETAIL_NAMES,
  DETAILS_OF,
  NewPartyDetails,
  statedDetails,
  type DetailName,
  type PartyDetails,
  type PartyKind,
} from '#shared/contracts/party-details';
import { ChipsField } from '../../../shared/forms/chips-field';
import { createForm } from '../../../shared/forms/form';
import { optionsOf } from '../../../shared/forms/options';
import { TextField } from '../../../shared/forms/text-field';
import { commonTexts } from '../../../shared/language/common-texts';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { Sheet } from '../../../shared/layout/sheet';
import { DealRoom } from '../deal-room';
import { contractTexts, detailLabel, partyKindNames } from './contract-texts';

type Typed = Record<DetailName, string> & { kind: PartyKind };

interface Control {
  type?: 'date' | 'email';
  inputmode?: 'numeric';
  rows?: number;
  placeholder?: string;
}

const DIGITS: Control = { inputmode: 'numeric' };
const CONTROLS: Partial<Record<DetailName, Control>> = {
  name: { rows: 2 },
  inn: DIGITS,
  ogrn: DIGITS,
  birthDate: { type: 'date' },
  passport: { rows: 2 },
  address: { rows: 2 },
  email: { type: 'email' },
  signerPost: { placeholder: 'Генеральный директор' },
  signerBasis: { placeholder: 'Устав или доверенность № 5 от 01.02.2027' },
  bik: DIGITS,
  account: DIGITS,
  corrAccount: DIGITS,
};

/** What was typed for another kind of side stays in the form, and is neither checked nor sent. */
const ShownDetails = z.preprocess((typed) => statedDetails(typed as Typed), NewPartyDetails);

function typedOf(details: PartyDetails | null): Typed {
  const texts = Object.fromEntries(DETAIL_NAMES.map((name) => [name, details?.[name] ?? '']));
  return { ...texts, kind: details?.kind ?? 'company' } as Typed;
}

/** What is typed and not saved stays for the next time. */
@Component({
  selector: 'kv-details-sheet',
  imports: [ChipsField, Sheet, TextField],
  styles: ':host { display: contents; }',
  template: `
    <kv-sheet [(open)]="isOpen" [heading]="t().yourDetails">
      <p class="small muted">{{ t().privacy }} {{ isAgent() ? t().ownersNotAgents : '' }}</p>
      @if (isFromEarlier()) {
        <p class="card waiting small">{{ t().fromEarlier }}</p>
      }
      <kv-chips-field [field]="form.fields.kind" [label]="t().who" [options]="kinds" />
      @for (control of controls(); track control.name) {
        <kv-text-field
          [field]="form.fields[control.name]"
          [label]="control.label"
          [type]="control.type ?? 'text'"
          [inputmode]="control.inputmode"
          [rows]="control.rows"
          [placeholder]="control.placeholder ?? ''"
        />
      }
      <button slot="bar" type="button" class="btn primary" [disabled]="room.disabled()" (click)="save()">
        {{ t().save }}
      </button>
    </kv-sheet>
  `,
})
export class DetailsSheet {
  readonly isAgent = input.required<boolean>();
  readonly saved = output<ContractStatus>();

  private readonly language = injectLanguage();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts({ ...commonTexts, ...contractTexts });
  protected readonly kinds = optionsOf(partyKindNames);
  protected readonly isOpen = signal(false);
  protected readonly isFromEarlier = signal(false);
  protected readonly form = createForm(ShownDetails, typedOf(null));
  protected readonly controls = computed(() => {
    const kind = this.form.fields.kind.value();
    return DETAILS_OF[kind].map((name) => ({
      name,
      label: detailLabel(name, kind)[this.language()],
      ...CONTROLS[name],
    }));
  });

  open(own: PartyDetails | null, earlier: PartyDetails | null): void {
    this.form.rebase(typedOf(own ?? earlier));
    this.isFromEarlier.set(!own && !!earlier);
    this.isOpen.set(true);
  }

  protected async save(): Promise<void> {
    const body = this.form.validate();
    if (!body) return;
    const request = { params: this.room.params(), body };
    const isSaved = await this.room.change(
      (api) => api.call(contractsApi.enterDetails, request).pipe(tap((status) => this.saved.emit(status))),
      { retry: () => this.save(), form: this.form, done: this.t().saved },
    );
    if (!isSaved) return;
    this.form.reset(typedOf(body));
    this.isOpen.set(false);
  }
}
