import { Component, computed, input } from '@angular/core';
import { DETAILS_OF, type PartyDetails } from '#shared/contracts/party-details';
import { NOT_STATED } from '#shared/listings/fact-texts';
import { formatDay } from '#shared/time/moscow';
import { injectLanguage } from '../../../shared/language/current-language';
import { detailLabel } from './contract-texts';

/** A side's details, to read and copy. */
@Component({
  selector: 'kv-details-view',
  styles: 'dl { display: grid; gap: 12px; margin: 0; } dd { margin: 0; user-select: text; }',
  template: `
    <dl>
      @for (row of rows(); track row.label) {
        <div>
          <dt class="small muted">{{ row.label }}</dt>
          <dd class="user-text" [class.text-waiting]="!row.isStated">{{ row.value }}</dd>
        </div>
      }
    </dl>
  `,
})
export class DetailsView {
  readonly details = input.required<PartyDetails>();

  private readonly language = injectLanguage();

  protected readonly rows = computed(() => {
    const [details, language] = [this.details(), this.language()];
    return DETAILS_OF[details.kind].map((name) => {
      const value = name === 'birthDate' && details.birthDate ? formatDay(details.birthDate) : details[name];
      return {
        label: detailLabel(name, details.kind)[language],
        value: value ?? NOT_STATED[language],
        isStated: !!value,
      };
    });
  });
}
