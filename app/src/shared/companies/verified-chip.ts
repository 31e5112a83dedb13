import { Component, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { shieldCheckmarkOutline } from 'ionicons/icons';
import type { Company } from '#shared/companies/company';
import { injectTexts } from '../language/current-language';
import { companyTexts } from './company-texts';

@Component({
  selector: 'kv-verified-chip',
  imports: [IonIcon],
  host: { class: 'chip', '[class.done]': 'company().verifiedAt' },
  template: `
    @if (company().verifiedAt) {
      <ion-icon aria-hidden="true" [icon]="icon" />{{ t().verified }}
    } @else {
      {{ t().unverified }}
    }
  `,
})
export class VerifiedChip {
  readonly company = input.required<Pick<Company, 'verifiedAt'>>();

  protected readonly t = injectTexts(companyTexts);
  protected readonly icon = shieldCheckmarkOutline;
}
