import { Component, computed, inject, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { arrowDown, arrowUp, chatbubbleOutline, ellipsisVertical, eyeOutline, heartOutline } from 'ionicons/icons';
import type { CabinetSort, MyListing } from '#shared/cabinet/my-listing';
import { mayManage } from '#shared/listings/listing-workflow';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { AreaPipe, DatePipe, MoneyPipe, NumberPipe } from '../../shared/language/pipes';
import { screenOfMine } from '../../shared/listings/my-listing-row';
import { StatusChip } from '../../shared/listings/status-chip';
import { LoadMore } from '../../shared/states/load-more';
import { CabinetCompany } from './cabinet-company';
import { CabinetList } from './cabinet-list';
import { cabinetTexts } from './cabinet-texts';
import { todoOf } from './listing-figures';
import { PriceCell } from './price-cell';

interface Column {
  sort: CabinetSort;
  label: keyof typeof cabinetTexts;
  /** Stands for the label, over a narrow column. */
  icon?: string;
  isText?: boolean;
}

const COLUMNS = [
  { sort: 'title', label: 'listing', isText: true },
  { sort: 'status', label: 'status', isText: true },
  { sort: 'areaM2', label: 'area' },
  { sort: 'price', label: 'price' },
  { sort: 'pricePerM2', label: 'perM2' },
  { sort: 'viewCount', label: 'views', icon: eyeOutline },
  { sort: 'favouriteCount', label: 'favourites', icon: heartOutline },
  { sort: 'requestCount', label: 'requests', icon: chatbubbleOutline },
  { sort: 'updatedAt', label: 'changed' },
] as const satisfies Column[];

/** The cabinet on a desktop: a line for each listing. */
@Component({
  selector: 'kv-cabinet-table',
  imports: [RouterLink, IonIcon, LoadMore, PriceCell, StatusChip, AreaPipe, DatePipe, MoneyPipe, NumberPipe],
  templateUrl: './cabinet-table.html',
  styleUrls: ['../../shared/layout/data-table.scss', './cabinet-table.scss'],
})
export class CabinetTable {
  private readonly language = injectLanguage();
  protected readonly list = inject(CabinetList);
  readonly opened = output<MyListing>();

  protected readonly t = injectTexts(cabinetTexts);
  protected readonly team = inject(CabinetCompany);
  protected readonly screenOfMine = screenOfMine;
  protected readonly mayManage = mayManage;
  protected readonly icons = { asc: arrowUp, desc: arrowDown, more: ellipsisVertical };
  protected readonly columns = computed(() =>
    COLUMNS.map((column): Omit<Column, 'label'> & { name: string } => ({ ...column, name: this.t()[column.label] })),
  );

  protected todoOf(listing: MyListing): string | undefined {
    return todoOf(listing, this.language());
  }

  /** Words start from A and figures from the largest, and a second click turns the order round. */
  protected sortBy({ sort, isText }: Omit<Column, 'label'>): void {
    const before = this.list.ordering();
    const isAscending = before.sort === sort ? before.order === 'desc' : isText;
    this.list.ordering.set({ sort, order: isAscending ? 'asc' : 'desc' });
  }
}
