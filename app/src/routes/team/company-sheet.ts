import { Component, computed, effect, inject, input, model, untracked } from '@angular/core';
import { companiesApi } from '#shared/companies/companies-api';
import { NewCompany, type Team } from '#shared/companies/company';
import { Inn } from '#shared/companies/inn';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { Memberships } from '../../services/memberships';
import { RegistryRows } from '../../shared/companies/registry-rows';
import { createForm } from '../../shared/forms/form';
import { TextField } from '../../shared/forms/text-field';
import { injectTexts } from '../../shared/language/current-language';
import { Sheet } from '../../shared/layout/sheet';
import { CurrentTeam } from './current-team';
import { teamTexts } from './team-texts';

const EMPTY = { inn: '', name: '' };

/** Changes the name and INN of `team`, or without one creates a company. */
@Component({
  selector: 'kv-company-sheet',
  imports: [Sheet, TextField, RegistryRows],
  template: `
    @let formId = team() ? 'company-details' : 'new-company';
    <kv-sheet [(open)]="open" [heading]="team() ? t().details : t().create">
      <form class="stack" novalidate [id]="formId" (submit)="$event.preventDefault(); save()">
        <kv-text-field inputmode="numeric" [field]="form.fields.inn" [label]="t().inn" [hint]="t().innHint" />
        <kv-text-field
          autocomplete="organization"
          [field]="form.fields.name"
          [label]="t().name"
          [hint]="t().nameHint"
        />
        @if (registry.value()?.entry; as entry) {
          <kv-registry-rows [entry]="entry" />
        }
        @if (team()?.status === 'verified' || team()?.status === 'in_review') {
          <p class="card waiting small">{{ t().losesVerification }}</p>
        }
      </form>
      <button slot="bar" type="submit" class="btn primary" [attr.form]="formId" [disabled]="saving.disabled()">
        {{ team() ? t().save : t().create }}
      </button>
    </kv-sheet>
  `,
})
export class CompanySheet {
  private readonly api = inject(Api);
  private readonly current = inject(CurrentTeam);
  private readonly memberships = inject(Memberships);

  readonly team = input<Team>();
  readonly open = model.required<boolean>();

  protected readonly t = injectTexts(teamTexts);
  protected readonly form = createForm(NewCompany, EMPTY);
  protected readonly saving = injectWrite();
  private readonly inn = computed(() => (this.open() ? Inn.safeParse(this.form.fields.inn.value()).data : undefined));
  protected readonly registry = injectRead(
    () => {
      const inn = this.inn();
      return inn ? this.api.call(companiesApi.lookUp, { query: { inn } }) : null;
    },
    { rereads: false },
  );

  constructor() {
    effect(() => {
      const team = this.team();
      if (team) untracked(() => this.form.rebase({ inn: team.inn, name: team.name }));
    });
    effect(() => {
      const name = this.registry.value()?.entry?.name;
      if (name && !untracked(this.form.fields.name.value)) this.form.patch({ name });
    });
  }

  protected async save(): Promise<void> {
    const [body, id] = [this.form.validate(), this.team()?.id];
    if (!body) return;
    const team = await this.saving.run(
      () =>
        id
          ? this.api.call(companiesApi.change, { params: { id }, body })
          : this.api.call(companiesApi.create, { body }),
      { retry: () => this.save(), form: this.form, done: id ? this.t().saved : this.t().created },
    );
    if (!team) return;
    this.open.set(false);
    this.form.reset(id ? body : EMPTY);
    this.memberships.keep(team);
    if (id) this.current.read.set(team);
    else this.current.chosenId.set(team.id);
  }
}
