import { Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { defer } from 'rxjs';
import { injectRead } from '../../../services/api/read';
import { DeviceDrafts } from '../../../services/listings/device-drafts';
import { injectTexts } from '../../../shared/language/current-language';
import { formTexts } from './form-texts';

/** A new form is always empty, so it points to the listings that were begun on this device and left. */
@Component({
  selector: 'kv-unfinished-drafts',
  imports: [RouterLink],
  styles: ':host { display: contents; } .link { justify-content: start; }',
  template: `
    @if (unfinished.value()?.length) {
      <section class="card">
        <p class="small">{{ t().unfinished }}</p>
        @for (draft of unfinished.value(); track draft.draftId) {
          <a class="link" replaceUrl [routerLink]="['/submissions/new', draft.draftId]">
            <span class="truncate">{{ draft.changes.title || draft.changes.address || t().untitled }}</span>
          </a>
        }
      </section>
    }
  `,
})
export class UnfinishedDrafts {
  private readonly drafts = inject(DeviceDrafts);

  /** The form's own draft. */
  readonly except = input.required<string>();

  protected readonly t = injectTexts(formTexts);
  protected readonly unfinished = injectRead(() =>
    defer(async () => (await this.drafts.unfinished()).filter(({ draftId }) => draftId !== this.except())),
  );
}
