import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { briefcaseOutline, chevronForward, keyOutline } from 'ionicons/icons';
import { companiesApi } from '#shared/companies/companies-api';
import type { Listing } from '#shared/listings/listing';
import { screens } from '#shared/site/screens';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { VerifiedChip } from '../../../shared/companies/verified-chip';
import { injectTexts } from '../../../shared/language/current-language';

const texts = {
  owner: { en: 'Offered by the owner', ru: 'Предлагает собственник' },
  agent: { en: 'Offered by an agent', ru: 'Предлагает агент' },
  authority: {
    en: 'A curator checks the agent’s authority before signing.',
    ru: 'Полномочия агента куратор проверит до подписания.',
  },
};

/** Who offers the premises, with the way to their company's page. */
@Component({
  selector: 'kv-offerer-card',
  imports: [RouterLink, IonIcon, VerifiedChip],
  host: { class: 'card flush' },
  template: `
    <div class="list-row">
      <ion-icon aria-hidden="true" [icon]="icons[offerer()]" />
      <div class="grow">
        <b>{{ t()[offerer()] }}</b>
        @if (offerer() === 'agent') {
          <p class="muted small">{{ t().authority }}</p>
        }
      </div>
    </div>
    @if (company.value(); as company) {
      <a class="list-row" [routerLink]="screens.company(company.id)">
        <span class="grow cluster">
          <span class="user-text">{{ company.name }}</span>
          <kv-verified-chip [company]="company" />
        </span>
        <ion-icon aria-hidden="true" [icon]="icons.chevronForward" />
      </a>
    }
  `,
})
export class OffererCard {
  private readonly api = inject(Api);

  readonly listing = input.required<Listing>();

  protected readonly t = injectTexts(texts);
  protected readonly icons = { owner: keyOutline, agent: briefcaseOutline, chevronForward };
  protected readonly screens = screens;
  protected readonly offerer = computed(() => this.listing().offeredBy ?? 'owner');
  private readonly companyId = computed(() => this.listing().companyId);
  protected readonly company = injectRead(() => {
    const id = this.companyId();
    return id ? this.api.call(companiesApi.get, { params: { id } }) : null;
  });
}
