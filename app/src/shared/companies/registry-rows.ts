import { Component, computed, input } from '@angular/core';
import type { RegistryEntry } from '#shared/companies/company';
import { injectTexts } from '../language/current-language';

const texts = {
  fullName: { en: 'In the state register', ru: 'В госреестре' },
  ogrn: { en: 'OGRN', ru: 'ОГРН' },
  address: { en: 'Legal address', ru: 'Юридический адрес' },
  head: { en: 'Head', ru: 'Руководитель' },
  inactive: {
    en: 'The register shows a liquidation or a bankruptcy.',
    ru: 'По данным реестра, компания ликвидируется, ликвидирована или признана банкротом.',
  },
};

const FIELDS = ['fullName', 'ogrn', 'address', 'head'] as const;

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

  protected readonly t = injectTexts(texts);
  protected readonly known = computed(() => FIELDS.filter((name) => this.entry()[name]));
}
