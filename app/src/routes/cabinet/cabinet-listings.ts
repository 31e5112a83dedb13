import { NgTemplateOutlet } from '@angular/common';
import { Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { businessOutline, ellipsisVertical } from 'ionicons/icons';
import type { Observable } from 'rxjs';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import type { MyListing } from '#shared/cabinet/my-listing';
import { statusNames } from '#shared/listings/listing-texts';
import { LISTING_STATUSES, mayManage } from '#shared/listings/listing-workflow';
import { Downloads } from '../../services/api/downloads';
import { injectWrite } from '../../services/api/write';
import { injectTexts } from '../../shared/language/current-language';
import { NumberPipe, TextPipe } from '../../shared/language/pipes';
import { injectIsWide } from '../../shared/layout/viewport';
import { TickedListing } from '../../shared/listings/ticked-listing';
import { EmptyState } from '../../shared/states/empty-state';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';
import { RefusedList } from '../../shared/states/refused-list';
import { CabinetCompany } from './cabinet-company';
import { CabinetList } from './cabinet-list';
import { CabinetTable } from './cabinet-table';
import { cabinetTexts } from './cabinet-texts';
import { ListingFigures } from './listing-figures';
import { ListingSheet } from './listing-sheet';
import { ScopePicker } from './scope-picker';

@Component({
  selector: 'kv-cabinet-listings',
  imports: [
    NgTemplateOutlet,
    RouterLink,
    RefusedList,
    CabinetTable,
    IonIcon,
    ReadState,
    EmptyState,
    LoadMore,
    TickedListing,
    ListingFigures,
    ListingSheet,
    ScopePicker,
    NumberPipe,
    TextPipe,
  ],
  host: { class: 'stack' },
  templateUrl: './cabinet-listings.html',
  styleUrl: './cabinet-listings.scss',
})
export class CabinetListings {
  private readonly downloads = inject(Downloads);
  protected readonly list = inject(CabinetList);
  protected readonly team = inject(CabinetCompany);
  protected readonly mayManage = mayManage;
  protected readonly t = injectTexts(cabinetTexts);
  protected readonly saving = injectWrite();
  protected readonly opened = signal<MyListing | undefined>(undefined);
  protected readonly statusNames = statusNames;
  protected readonly isWide = injectIsWide();
  protected readonly icons = { businessOutline, ellipsisVertical };

  protected readonly statuses = computed(() =>
    LISTING_STATUSES.map((status) => ({ status, count: this.list.read.value()?.counts[status] ?? 0 })).filter(
      ({ status, count }) => count > 0 || status === this.list.status(),
    ),
  );
  protected readonly isFiltered = computed(
    () =>
      !!(this.list.words() || this.list.filter().q) ||
      !!this.list.status() ||
      Object.keys(this.list.scope()).length > 0,
  );

  protected showAll(): void {
    this.list.words.set('');
    this.list.status.set(undefined);
    this.list.scope.set({});
  }

  /** What is ticked, or else all that the filter shows. */
  protected saveExport(): void {
    const ids = [...this.list.selected().keys()];
    const download = (): Observable<true> =>
      ids.length > 0 && ids.length !== this.list.count()
        ? this.downloads.download(cabinetApi.exportChosen, { body: { ids } })
        : this.downloads.download(cabinetApi.export, { query: this.list.filter() });
    void this.saving.run(download, { retry: () => this.saveExport() });
  }

  protected saveTemplate(): void {
    void this.saving.run(() => this.downloads.download(cabinetApi.template, {}), { retry: () => this.saveTemplate() });
  }
}
