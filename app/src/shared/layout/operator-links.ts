import { Component, computed, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { documentTextOutline, mailOutline, openOutline } from 'ionicons/icons';
import type { Text } from '#shared/language/language';
import type { SiteConfig } from '#shared/site/site-api';
import { TextPipe } from '../language/pipes';

/** The operator's contact, policy and terms, as far as they are set. */
function operatorPages(site: SiteConfig | undefined): { name: Text; icon: string; url: string }[] {
  const { contactEmail, policyUrl, termsUrl } = site ?? {};
  return [
    {
      name: { en: 'Write to us', ru: 'Написать нам' },
      icon: mailOutline,
      url: contactEmail && `mailto:${contactEmail}`,
    },
    { name: { en: 'Privacy policy', ru: 'Политика обработки данных' }, icon: documentTextOutline, url: policyUrl },
    { name: { en: 'Terms of use', ru: 'Условия использования' }, icon: documentTextOutline, url: termsUrl },
  ].flatMap(({ url, ...page }) => (url ? [{ ...page, url }] : []));
}

@Component({
  selector: 'kv-operator-links',
  host: { '[style.display]': 'pages().length ? "block" : "none"' },
  imports: [IonIcon, TextPipe],
  template: `
    <div class="card flush">
      @for (page of pages(); track page.url) {
        <a class="list-row" target="_blank" rel="noopener" [href]="page.url">
          <ion-icon aria-hidden="true" [icon]="page.icon" />
          <span class="grow">{{ page.name | text }}</span>
          <ion-icon aria-hidden="true" [icon]="openIcon" />
        </a>
      }
    </div>
  `,
})
export class OperatorLinks {
  readonly site = input.required<SiteConfig | undefined>();

  protected readonly openIcon = openOutline;
  protected readonly pages = computed(() => operatorPages(this.site()));
}
