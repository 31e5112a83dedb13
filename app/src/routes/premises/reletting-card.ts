import { Component, computed, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import type { Lease } from '#shared/leases/lease';
import { leasesApi } from '#shared/leases/leases-api';
import { screens } from '#shared/site/screens';
import { addDays } from '#shared/time/calendar-days';
import { formatDay } from '#shared/time/moscow';
import { Api } from '../../services/api/api';
import { injectTexts } from '../../shared/language/current-language';
import { StatusChip } from '../../shared/listings/status-chip';
import { CurrentLease } from './current-lease';

const texts = {
  title: { en: 'The next tenant', ru: 'Следующий арендатор' },
  explains: {
    en: (day: string) => `The listing will say that the premises are free from ${day}. A curator reviews it first.`,
    ru: (day: string) => `В объявлении будет указано, что помещение свободно с ${day}. Сначала его проверит куратор.`,
  },
  priority: {
    en: 'Unless the contract says otherwise, the present tenant has the first right to renew.',
    ru: 'Если в договоре не сказано иное, у нынешнего арендатора есть преимущественное право на новый срок.',
  },
  relet: { en: 'Offer the premises again', ru: 'Сдать снова' },
  offered: {
    en: (day: string) => `The premises are offered from ${day}.`,
    ru: (day: string) => `Помещение предлагается с ${day}.`,
  },
  outOfStep: {
    en: (day: string) => `The premises are free from ${day}, but the listing says otherwise. Update or archive it.`,
    ru: (day: string) => `Помещение свободно с ${day}, а в объявлении сказано иначе. Обновите или снимите его.`,
  },
  update: { en: 'Update the day', ru: 'Обновить дату' },
  open: { en: 'Open the listing', ru: 'Открыть объявление' },
  isLet: { en: 'A new deal for these premises is signed.', ru: 'По этому помещению подписана новая сделка.' },
};

@Component({
  selector: 'kv-reletting-card',
  imports: [RouterLink, StatusChip],
  host: { class: 'card', '[class.waiting]': 'isOutOfStep()' },
  template: `
    @let reletting = lease().reletting;
    <h2>{{ t().title }}</h2>
    @if (!reletting) {
      <p class="small muted">{{ t().explains(day()) }} {{ lease().earlyEnd ? '' : t().priority }}</p>
    } @else if (reletting.isLet) {
      <p>{{ t().isLet }}</p>
    } @else {
      <div><kv-status-chip [status]="reletting.status" /></div>
      <p>{{ isOutOfStep() ? t().outOfStep(day()) : t().offered(day()) }}</p>
      <a class="btn soft" [routerLink]="screens.submission(reletting.listingId)">{{ t().open }}</a>
    }
    @if (!reletting || isOutOfStep()) {
      <button type="button" class="btn soft" [disabled]="current.writing.disabled()" (click)="relet()">
        {{ reletting ? t().update : t().relet }}
      </button>
    }
  `,
})
export class RelettingCard {
  readonly lease = input.required<Lease>();

  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly freeFrom = computed(() => addDays(this.lease().endDate, 1));

  protected readonly current = inject(CurrentLease);
  protected readonly t = injectTexts(texts);
  protected readonly screens = screens;
  protected readonly day = computed(() => formatDay(this.freeFrom()));
  protected readonly isOutOfStep = computed(() => {
    const { reletting, status } = this.lease();
    return status !== 'ended' && !!reletting && !reletting.isLet && reletting.availableFrom !== this.freeFrom();
  });

  protected async relet(): Promise<void> {
    const request = { params: { id: this.lease().id } };
    const options = { retry: () => this.relet() };
    const listing = await this.current.writing.run(() => this.api.call(leasesApi.relet, request), options);
    if (listing) await this.router.navigateByUrl(screens.submission(listing.id));
  }
}
