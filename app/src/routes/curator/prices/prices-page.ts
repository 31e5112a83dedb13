import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { checkmarkDoneOutline } from 'ionicons/icons';
import { screens } from '#shared/site/screens';
import { DeskCounts } from '../../../services/desk/desk-counts';
import { injectTexts } from '../../../shared/language/current-language';
import { AgoPipe, AreaPipe, NumberPipe, PricePipe } from '../../../shared/language/pipes';
import { CuratorPage } from '../../../shared/layout/curator-page';
import { TermChanges } from '../../../shared/listings/term-changes';
import { EmptyState } from '../../../shared/states/empty-state';
import { LoadMore } from '../../../shared/states/load-more';
import { ProgressBar } from '../../../shared/states/progress-bar';
import { ReadState } from '../../../shared/states/read-state';
import { RefusedList } from '../../../shared/states/refused-list';
import { PriceDesk } from './price-desk';
import { PriceFlags } from './price-flags';
import { priceTexts } from './price-texts';

@Component({
  selector: 'kv-prices-page',
  templateUrl: './prices-page.html',
  styleUrls: ['../../../shared/layout/data-table.scss', './prices-page.scss'],
  providers: [PriceDesk],
  imports: [
    AgoPipe,
    AreaPipe,
    CuratorPage,
    EmptyState,
    LoadMore,
    NumberPipe,
    PriceFlags,
    PricePipe,
    ProgressBar,
    ReadState,
    RefusedList,
    RouterLink,
    TermChanges,
  ],
})
export class PricesPage {
  protected readonly desk = inject(PriceDesk);
  protected readonly t = injectTexts(priceTexts);
  protected readonly counts = inject(DeskCounts).value;
  protected readonly screens = screens;
  protected readonly doneIcon = checkmarkDoneOutline;
}
