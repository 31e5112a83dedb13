import { Component, computed, inject, input, linkedSignal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronDown } from 'ionicons/icons';
import type { FactName } from '#shared/listings/listing-facts';
import { injectTexts } from '../../../shared/language/current-language';
import { formTexts } from './form-texts';
import { ListingEditor } from './listing-editor';

/** A folded part of the form. It opens by itself for a problem or a remark on one of its facts. */
@Component({
  selector: 'kv-optional-section',
  imports: [IonIcon],
  template: `
    <details #details class="card flush" [open]="isOpen()" (toggle)="isOpen.set(details.open)">
      <summary>
        <b class="grow">{{ heading() }}</b>
        @if (filled()) {
          <span class="chip action">{{ t().filled(filled(), names().length) }}</span>
        }
        <ion-icon aria-hidden="true" [icon]="chevronDown" />
      </summary>
      <div class="content"><ng-content /></div>
    </details>
  `,
  styleUrl: './optional-section.scss',
})
export class OptionalSection {
  private readonly editor = inject(ListingEditor);

  readonly heading = input.required<string>();
  readonly names = input.required<readonly FactName[]>();

  protected readonly t = injectTexts(formTexts);
  protected readonly chevronDown = chevronDown;
  protected readonly filled = computed(
    () => this.names().filter((name) => this.editor.form.value()[name] !== null).length,
  );

  private readonly needsWork = computed(() => {
    const { form, base } = this.editor;
    return this.names().filter((name) => form.fields[name].problem() ?? base()?.fieldRemarks[name]).length;
  });
  protected readonly isOpen = linkedSignal<number, boolean>({
    source: this.needsWork,
    computation: (count, previous) => count > 0 || (previous?.value ?? false),
  });
}
