import { Component, computed, inject } from '@angular/core';
import { factLabels } from '#shared/listings/fact-texts';
import { offererNames } from '#shared/listings/listing-texts';
import { Session } from '../../../services/session/session';
import { ChipsField } from '../../../shared/forms/chips-field';
import { fieldOf } from '../../../shared/forms/field-of';
import { optionsOf } from '../../../shared/forms/options';
import { injectTexts } from '../../../shared/language/current-language';
import { FieldRemark } from './field-remark';
import { ListingEditor } from './listing-editor';

const texts = {
  offeredBy: factLabels.offeredBy,
  holder: { en: 'Whose listing', ru: 'Чьё объявление' },
  mine: { en: 'My own', ru: 'Моё личное' },
  staysWithCompany: {
    en: 'Colleagues see it, and it stays with the company if you leave',
    ru: 'Его увидят коллеги, и оно останется у компании, если вы уйдёте',
  },
  authority: {
    en: 'In a deal, an agent shows the agency contract or a power of attorney',
    ru: 'В сделке агент предъявляет агентский договор или доверенность',
  },
};

/** Whether an owner or an agent offers the premises, and for a member of a company, whose the new listing is. */
@Component({
  selector: 'kv-offerer-field',
  imports: [ChipsField, FieldRemark],
  host: { class: 'stack' },
  template: `
    @if (holders().length > 1) {
      <kv-chips-field
        [field]="holder"
        [label]="t().holder"
        [options]="holders()"
        [disabled]="!!editor.listingId()"
        [hint]="holder.value() ? t().staysWithCompany : undefined"
      />
    }
    <div>
      <kv-chips-field
        [field]="offerer"
        [label]="t().offeredBy"
        [options]="offerers"
        [hint]="offerer.value() === 'agent' ? t().authority : undefined"
      />
      <kv-field-remark [names]="['offeredBy']" />
    </div>
  `,
})
export class OffererField {
  private readonly session = inject(Session);

  protected readonly editor = inject(ListingEditor);
  protected readonly t = injectTexts(texts);
  protected readonly offerers = optionsOf(offererNames);
  protected readonly holders = computed(() => [
    ...this.session.memberships().map(({ companyId, name }) => ({ value: companyId, label: name })),
    { value: null, label: texts.mine },
  ]);
  protected readonly holder = fieldOf(this.editor.companyId, (id) => this.editor.chosenCompanyId.set(id));
  protected readonly offerer = fieldOf(
    () => this.editor.offeredBy() ?? 'owner',
    (offeredBy) => this.editor.form.patch({ offeredBy }),
    this.editor.form.fields.offeredBy.problem,
  );
}
