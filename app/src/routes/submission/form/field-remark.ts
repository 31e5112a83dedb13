import { Component, computed, inject, input } from '@angular/core';
import type { FactName } from '#shared/listings/listing-facts';
import { injectTexts } from '../../../shared/language/current-language';
import { formTexts } from './form-texts';
import { ListingEditor } from './listing-editor';

/** What the curator said about these facts, shown where they are typed. */
@Component({
  selector: 'kv-field-remark',
  template: `
    @for (remark of remarks(); track $index) {
      <p class="small user-text" role="note">
        <b>{{ t().remark }}:</b> {{ remark }}
      </p>
    }
  `,
  styles: `
    :host {
      display: contents;
    }

    p {
      margin: 6px 0 0;
      padding: 8px 12px;
      border-radius: var(--kv-radius-control);
      background: var(--kv-waiting-soft);
      color: var(--kv-waiting);
    }
  `,
})
export class FieldRemark {
  private readonly editor = inject(ListingEditor);

  readonly names = input.required<FactName[]>();

  protected readonly t = injectTexts(formTexts);
  protected readonly remarks = computed(() =>
    this.names().flatMap((name) => this.editor.base()?.fieldRemarks[name] ?? []),
  );
}
