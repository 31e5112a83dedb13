import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import {
  bookmarkOutline,
  calculatorOutline,
  chevronForward,
  cloudUploadOutline,
  documentTextOutline,
  lockClosedOutline,
  mailOutline,
  notificationsOutline,
  openOutline,
} from 'ionicons/icons';
import { Session } from '../../services/session/session';
import { Site } from '../../services/site';
import { injectTexts } from '../../shared/language/current-language';
import { accountTexts } from './account-texts';

const SCREENS = [
  { name: 'savedSearches', icon: bookmarkOutline, path: '/saved-searches' },
  { name: 'scenarios', icon: calculatorOutline, path: '/scenarios' },
  { name: 'import', icon: cloudUploadOutline, path: '/import' },
  { name: 'notifications', icon: notificationsOutline, path: '/inbox/settings' },
  { name: 'privacy', icon: lockClosedOutline, path: '/privacy' },
] as const;

/** The user's other screens, and the operator's pages. */
@Component({
  selector: 'kv-account-links',
  imports: [RouterLink, IonIcon],
  template: `
    <nav class="card flush" [attr.aria-label]="t().more">
      @for (link of screens(); track link.name) {
        <a class="list-row" [routerLink]="link.path">
          <ion-icon aria-hidden="true" [icon]="link.icon" />
          <span class="grow">{{ t()[link.name] }}</span>
          <ion-icon aria-hidden="true" [icon]="icons.chevronForward" />
        </a>
      }
      @for (link of pages(); track link.name) {
        <a class="list-row" target="_blank" rel="noopener" [href]="link.url">
          <ion-icon aria-hidden="true" [icon]="link.icon" />
          <span class="grow">{{ t()[link.name] }}</span>
          <ion-icon aria-hidden="true" [icon]="icons.openOutline" />
        </a>
      }
    </nav>
  `,
})
export class AccountLinks {
  private readonly session = inject(Session);
  private readonly site = inject(Site).config;

  protected readonly t = injectTexts(accountTexts);
  protected readonly icons = { chevronForward, openOutline };
  protected readonly screens = computed(() => (this.session.user() ? SCREENS : []));
  protected readonly pages = computed(() => {
    const { contactEmail, policyUrl, termsUrl } = this.site() ?? {};
    const pages = [
      { name: 'contact', icon: mailOutline, url: contactEmail && `mailto:${contactEmail}` },
      { name: 'policy', icon: documentTextOutline, url: policyUrl },
      { name: 'terms', icon: documentTextOutline, url: termsUrl },
    ] as const;
    return pages.filter(({ url }) => url);
  });
}
