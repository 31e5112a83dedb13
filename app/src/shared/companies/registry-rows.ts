import { Component, computed, input } from '@angular/core';
import type { RegistryEntry } from '#shared/companies/company';
import { REGISTRY_FIELDS, registryTexts } from '#shared/companies/company-texts';
import { injectTexts } from '../language/current-language';

/** What the state register says of an INN. */
@Component({
  selector: 'kv-registry-rows',
  host: { class: 'stack' },
  template: `
    @for (name of known(); track name) {
      <p class="user-text">
        <span class="muted small">{{ t()[name] }}</span><br />{{ entry()[name] }}
      </p>
    }
    @if (entry().isActive === false) {
      <p class="text-danger">{{ t().inactive }}</p>
    }
  `,
})
export class RegistryRows {
  readonly entry = input.required<Partial<RegistryEntry>>();

  protected readonly t = injectTexts(registryTexts);
  protected readonly known = computed(() => REGISTRY_FIELDS.filter((name) => this.entry()[name]));
}
