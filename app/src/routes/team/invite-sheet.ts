import { Component, inject, input, model } from '@angular/core';
import * as z from 'zod';
import { asEmailOrPhone, Identifier } from '#shared/accounts/way-in';
import { companiesApi, NewInvitation } from '#shared/companies/companies-api';
import { roleNames } from '../../shared/companies/company-texts';
import { ChipsField } from '../../shared/forms/chips-field';
import { createForm } from '../../shared/forms/form';
import { optionsOf } from '../../shared/forms/options';
import { TextField } from '../../shared/forms/text-field';
import { injectTexts } from '../../shared/language/current-language';
import { Sheet } from '../../shared/layout/sheet';
import { CurrentTeam } from './current-team';
import { roleHints, teamTexts } from './team-texts';

const Invitee = z.object({ identifier: Identifier, role: NewInvitation.shape.role });
const EMPTY: z.input<typeof Invitee> = { identifier: '', role: 'broker' };

@Component({
  selector: 'kv-invite-sheet',
  imports: [Sheet, TextField, ChipsField],
  template: `
    <kv-sheet [(open)]="open" [heading]="t().invite">
      <form id="new-invitation" class="stack" novalidate (submit)="$event.preventDefault(); send()">
        <kv-text-field type="email" [field]="form.fields.identifier" [label]="t().email" [hint]="t().emailHint" />
        <kv-chips-field
          [field]="form.fields.role"
          [label]="t().role"
          [options]="roles"
          [hint]="hints()[form.fields.role.value()]"
        />
      </form>
      <button slot="bar" type="submit" form="new-invitation" class="btn primary" [disabled]="current.disabled()">
        {{ t().send }}
      </button>
    </kv-sheet>
  `,
})
export class InviteSheet {
  readonly companyId = input.required<string>();
  readonly open = model.required<boolean>();

  protected readonly current = inject(CurrentTeam);
  protected readonly t = injectTexts(teamTexts);
  protected readonly hints = injectTexts(roleHints);
  protected readonly roles = optionsOf(roleNames);
  protected readonly form = createForm(Invitee, EMPTY);

  protected async send(): Promise<void> {
    const [valid, params] = [this.form.validate(), { id: this.companyId() }];
    if (!valid) return;
    const body = { ...asEmailOrPhone(valid.identifier), role: valid.role };
    const options = { retry: () => this.send(), form: this.form, done: this.t().sent };
    if (!(await this.current.change((api) => api.call(companiesApi.invite, { params, body }), options))) return;
    this.open.set(false);
    this.form.reset(EMPTY);
  }
}
