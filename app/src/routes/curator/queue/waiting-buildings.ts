import { Component, inject } from '@angular/core';
import { buildingsApi } from '#shared/buildings/buildings-api';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { DeskCounts } from '../../../services/desk/desk-counts';
import { rereadOnChange } from '../../../services/reread-on-change';
import { BuildingRow } from '../../../shared/buildings/building-row';
import { injectTexts } from '../../../shared/language/current-language';

const texts = { heading: { en: 'Changes to buildings', ru: 'Изменения зданий' } };

/** The oldest few, so that the queue below stays in reach. Each is decided on its building's page. */
@Component({
  selector: 'kv-waiting-buildings',
  imports: [BuildingRow],
  template: `
    @if (waiting.value()?.items?.length) {
      <div class="card flush">
        <b class="list-row">{{ t().heading }} · {{ counts()?.buildings || waiting.value()?.items?.length }}</b>
        @for (building of waiting.value()?.items; track building.id) {
          <kv-building-row [building]="building" />
        }
      </div>
    }
  `,
  styles: ':host { display: contents; }',
})
export class WaitingBuildings {
  private readonly api = inject(Api);

  protected readonly t = injectTexts(texts);
  protected readonly counts = inject(DeskCounts).value;
  protected readonly waiting = injectRead(() => this.api.call(buildingsApi.waiting, { query: { limit: 3 } }));

  constructor() {
    rereadOnChange(['listing'], this.waiting.reload);
  }
}
