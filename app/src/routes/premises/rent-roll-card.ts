import { Component, computed, inject, input } from '@angular/core';
import { countEn, countRu } from '#shared/language/plural';
import type { Lease } from '#shared/leases/lease';
import { leasesApi } from '#shared/leases/leases-api';
import { expiriesByYear, totalsOf } from '#shared/leases/rent-roll';
import { Downloads } from '../../services/api/downloads';
import { injectWrite } from '../../services/api/write';
import { injectTexts } from '../../shared/language/current-language';
import { AreaPipe, MoneyPipe, PricePipe } from '../../shared/language/pipes';

const texts = {
  title: { en: 'Rent roll', ru: 'Реестр аренды' },
  export: { en: 'Export to Excel', ru: 'Скачать в Excel' },
  leases: {
    en: (count: number) => countEn(count, 'lease'),
    ru: (count: number) => countRu(count, 'договор', 'договора', 'договоров'),
  },
  upcoming: { en: 'not started yet:', ru: 'ещё не начались:' },
  expiries: { en: 'When leases end, and their monthly rent', ru: 'Когда заканчиваются договоры и их аренда в месяц' },
};

@Component({
  selector: 'kv-rent-roll-card',
  imports: [AreaPipe, MoneyPipe, PricePipe],
  host: { class: 'card' },
  styleUrl: './lease-figures.scss',
  template: `
    <div class="row">
      <h2>{{ t().title }}</h2>
      <button type="button" class="btn soft small" [disabled]="writing.disabled()" (click)="export()">
        {{ t().export }}
      </button>
    </div>
    <div>
      <p class="rent">{{ running().rent | price: 'rent' }}</p>
      <p class="small muted">
        {{ t().leases(running().count) }}
        @if (running().areaM2; as areaM2) {
          · {{ areaM2 | area }}
        }
        @if (roll().length - running().count; as count) {
          · {{ t().upcoming }} {{ count }}
        }
      </p>
    </div>
    <h3 class="small muted">{{ t().expiries }}</h3>
    <ol class="stack">
      @for (expiry of expiries(); track expiry.year) {
        <li>
          <p class="row small">
            <span
              ><b>{{ expiry.year }}</b> · {{ t().leases(expiry.count) }}</span
            >
            <span>{{ expiry.rent | money }}</span>
          </p>
          <div class="track" aria-hidden="true"><i [style.width.%]="(100 * expiry.rent) / mostRent()"></i></div>
        </li>
      }
    </ol>
  `,
})
export class RentRollCard {
  readonly roll = input.required<Lease[]>();

  private readonly downloads = inject(Downloads);

  protected readonly t = injectTexts(texts);
  protected readonly writing = injectWrite();
  protected readonly running = computed(() => totalsOf(this.roll().filter(({ status }) => status === 'active')));
  protected readonly expiries = computed(() => expiriesByYear(this.roll()));
  protected readonly mostRent = computed(() => Math.max(1, ...this.expiries().map(({ rent }) => rent)));

  protected export(): void {
    void this.writing.run(() => this.downloads.download(leasesApi.rentRoll, {}), { retry: () => this.export() });
  }
}
