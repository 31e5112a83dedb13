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

/** A new listing that has not reached the server, and so is in none of its lists. */
@Component({
  selector: 'kv-device-draft-row',
  imports: [RouterLink],
  host: { '[style.display]': 'facts() ? "block" : "none"' },
  styleUrl: '../../shared/listings/my-listing-row.scss',
  template: `
    @if (facts(); as facts) {
      <div class="card flush">
        <a class="list-row" routerLink="/submissions/new">
          <span class="lines">
            <b class="truncate">{{ facts.title || t().untitled }}</b>
            <span class="muted small truncate">{{ summary() }}</span>
            <span class="cluster"
              ><span class="chip waiting">{{ t().onDevice }}</span></span
            >
          </span>
        </a>
      </div>
    }
  `,
})
export class DeviceDraftRow {
  private readonly drafts = inject(DeviceDrafts);
  private readonly language = injectLanguage();
  private readonly draft = injectRead(() => defer(() => this.drafts.load(undefined)));

  protected readonly t = injectTexts(texts);
  protected readonly facts = computed(() => {
    const draft = this.draft.value();
    return draft && !draft.listingId ? { ...EMPTY_FACTS, ...draft.changes } : undefined;
  });
  protected readonly summary = computed(() => listingSummary(this.facts() ?? EMPTY_FACTS, this.language()));
}
