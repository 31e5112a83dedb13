import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { businessOutline } from 'ionicons/icons';
import { buildingsApi } from '#shared/buildings/buildings-api';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { BuildingRow } from '../../shared/buildings/building-row';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { EmptyState } from '../../shared/states/empty-state';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';
import { buildingPageTexts } from './building-page-texts';

@Component({
  selector: 'kv-my-buildings-page',
  imports: [BuildingRow, EmptyState, LoadMore, Page, ReadState, RouterLink],
  template: `
    <kv-page back="/account" [heading]="t().mine" [refresh]="buildings.reload">
      <kv-read-state [read]="buildings" />
      @if (buildings.items().length > 0) {
        <div class="card flush">
          @for (building of buildings.items(); track building.id) {
            <kv-building-row [building]="building" />
          }
        </div>
        <kv-load-more [list]="buildings" />
      } @else if (buildings.value()) {
        <kv-empty-state [icon]="icon" [heading]="t().none" [text]="t().noneText" />
      }
      <a slot="bar" class="btn primary" routerLink="/submissions/buildings/new">{{ t().add }}</a>
    </kv-page>
  `,
})
export class MyBuildingsPage {
  private readonly api = inject(Api);

  protected readonly t = injectTexts(buildingPageTexts);
  protected readonly icon = businessOutline;
  protected readonly buildings = injectPagedRead((cursor) => this.api.call(buildingsApi.mine, { query: { cursor } }));
}
