import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { defer } from 'rxjs';
import { EMPTY_FACTS } from '#shared/listings/listing-facts';
import { listingSummary } from '#shared/listings/listing-texts';
import { injectRead } from '../../services/api/read';
import { DeviceDrafts } from '../../services/listings/device-drafts';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';

const texts = {
  untitled: { en: 'Untitled', ru: 'Без названия' },
  onDevice: { en: 'Draft on this device', ru: 'Черновик на этом устройстве' },
};

/** The new listings that have not reached the server, and so are in none of its lists. */
@Component({
  selector: 'kv-device-draft-row',
  imports: [RouterLink],
  host: { '[style.display]': 'rows().length > 0 ? "block" : "none"' },
  styleUrl: '../../shared/listings/my-listing-row.scss',
  template: `
    <div class="card flush">
      @for (row of rows(); track row.draftId) {
        <a class="list-row" [routerLink]="['/submissions/new', row.draftId]">
          <span class="lines">
            <b class="truncate">{{ row.title || t().untitled }}</b>
            <span class="muted small truncate">{{ row.summary }}</span>
            <span class="cluster"
              ><span class="chip waiting">{{ t().onDevice }}</span></span
            >
          </span>
        </a>
      }
    </div>
  `,
})
export class DeviceDraftRow {
  private readonly drafts = inject(DeviceDrafts);
  private readonly language = injectLanguage();
  private readonly unfinished = injectRead(() => defer(() => this.drafts.unfinished()));

  protected readonly t = injectTexts(texts);
  protected readonly rows = computed(() =>
    (this.unfinished.value() ?? []).map(({ draftId, changes }) => ({
      draftId,
      title: changes.title,
      summary: listingSummary({ ...EMPTY_FACTS, ...changes }, this.language()),
    })),
  );
}
