import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import {
  bookmarkOutline,
  businessOutline,
  calculatorOutline,
  calendarOutline,
  chatbubblesOutline,
  chevronForward,
  cloudUploadOutline,
  helpCircleOutline,
  keyOutline,
  lockClosedOutline,
  notificationsOutline,
  peopleOutline,
} from 'ionicons/icons';
import { Session } from '../../services/session/session';
import { Site } from '../../services/site';
import { injectTexts } from '../../shared/language/current-language';
import { OperatorLinks } from '../../shared/layout/operator-links';
import { accountTexts } from './account-texts';

const SCREENS = [
  { name: 'conversations', icon: chatbubblesOutline, path: '/conversations' },
  { name: 'agenda', icon: calendarOutline, path: '/agenda' },
  { name: 'premises', icon: keyOutline, path: '/premises' },
  { name: 'savedSearches', icon: bookmarkOutline, path: '/saved-searches' },
  { name: 'scenarios', icon: calculatorOutline, path: '/scenarios' },
  { name: 'buildings', icon: businessOutline, path: '/buildings' },
  { name: 'import', icon: cloudUploadOutline, path: '/import' },
  { name: 'team', icon: peopleOutline, path: '/team' },
  { name: 'notifications', icon: notificationsOutline, path: '/inbox/settings' },
  { name: 'privacy', icon: lockClosedOutline, path: '/privacy' },
  { name: 'help', icon: helpCircleOutline, path: '/help' },
] as const;

/** The user's other screens, and the operator's pages. A company is among the screens only for its members. */
@Component({
  selector: 'kv-account-links',
  imports: [RouterLink, IonIcon, OperatorLinks],
  host: { class: 'stack' },
  styles: '.btn.aside { color: var(--kv-muted); font-weight: 400; }',
  template: `
    <nav class="card flush" [attr.aria-label]="t().more">
      @for (link of screens(); track link.name) {
        <a class="list-row" [routerLink]="link.path">
          <ion-icon aria-hidden="true" [icon]="link.icon" />
          <span class="grow">{{ link.name === 'team' ? companies() : t()[link.name] }}</span>
          <ion-icon aria-hidden="true" [icon]="icons.chevronForward" />
        </a>
      }
    </nav>
    <kv-operator-links [site]="site()" />
    @if (session.user() && !companies()) {
      <a class="btn plain small aside" routerLink="/team">{{ t().team }}</a>
    }
  `,
})
export class AccountLinks {
  readonly showsPremises = input(false);

  protected readonly session = inject(Session);

  protected readonly site = inject(Site).config;
  protected readonly t = injectTexts(accountTexts);
  protected readonly icons = { chevronForward };
  protected readonly companies = computed(() =>
    this.session
      .memberships()
      .map(({ name }) => name)
      .join(', '),
  );
  protected readonly screens = computed(() =>
    SCREENS.filter(({ name }) => {
      if (name === 'premises') return this.showsPremises();
      return name === 'team' ? this.companies() : (this.session.user() ?? ['privacy', 'help'].includes(name));
    }),
  );
}
