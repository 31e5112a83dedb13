import { Component, computed, inject } from '@angular/core';
import { keyOutline } from 'ionicons/icons';
import { leasesApi } from '#shared/leases/leases-api';
import { rentRollOf } from '#shared/leases/rent-roll';
import { allPages } from '../../services/api/all-pages';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { rereadOnChange } from '../../services/reread-on-change';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { EmptyState } from '../../shared/states/empty-state';
import { ReadState } from '../../shared/states/read-state';
import { AddLeaseSheet } from './add-lease-sheet';
import { LeaseRow } from './lease-row';
import { RentRollCard } from './rent-roll-card';

const texts = {
  title: { en: 'My premises', ru: 'Мои помещения' },
  let: { en: 'I let', ru: 'Сдаю' },
  rented: { en: 'I rent', ru: 'Арендую' },
  ended: { en: 'Ended', ru: 'Завершённые' },
  add: { en: 'Add a lease', ru: 'Добавить договор' },
  none: { en: 'No leases yet', ru: 'Договоров аренды пока нет' },
  noneText: {
    en: 'A lease signed in Kvadrat appears here by itself. Add one made elsewhere to get its schedule and reminders.',
    ru: 'Аренда, подписанная в Квадрате, появится здесь сама. Добавьте и другие договоры: рассчитаем платежи и напомним о сроках.',
  },
};

@Component({
  selector: 'kv-premises-page',
  imports: [AddLeaseSheet, EmptyState, LeaseRow, Page, ReadState, RentRollCard],
  template: `
    <kv-page back="/account" [heading]="t().title" [refresh]="leases.reload">
      <kv-read-state [read]="leases" />
      @if (roll().length) {
        <kv-rent-roll-card [roll]="roll()" />
      }
      @for (group of groups(); track group.name) {
        <h2 class="section-title">{{ t()[group.name] }}</h2>
        <ul class="card flush">
          @for (lease of group.leases; track lease.id) {
            <li><kv-lease-row [lease]="lease" /></li>
          }
        </ul>
      }
      @if (leases.value()?.length === 0) {
        <kv-empty-state [icon]="icon" [heading]="t().none" [text]="t().noneText" />
      }
      <button slot="bar" type="button" class="btn primary" (click)="sheet.isOpen.set(true)">{{ t().add }}</button>
    </kv-page>
    <kv-add-lease-sheet #sheet />
  `,
})
export class PremisesPage {
  private readonly api = inject(Api);

  protected readonly t = injectTexts(texts);
  protected readonly icon = keyOutline;
  protected readonly leases = injectRead(
    () => allPages((cursor) => this.api.call(leasesApi.list, { query: { cursor, limit: 100 } })),
    { cache: () => ({ key: 'leases', scope: 'private' }) },
  );
  protected readonly roll = computed(() => rentRollOf(this.leases.value() ?? []));
  protected readonly groups = computed(() => {
    const all = this.leases.value() ?? [];
    const groups = [
      { name: 'let', leases: this.roll() },
      { name: 'rented', leases: all.filter(({ side, status }) => side === 'tenant' && status !== 'ended') },
      { name: 'ended', leases: all.filter(({ status }) => status === 'ended') },
    ] as const;
    return groups.filter(({ leases }) => leases.length > 0);
  });

  constructor() {
    rereadOnChange(['lease'], this.leases.reload);
  }
}
