import { NgTemplateOutlet } from '@angular/common';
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
  { name: 'notifications', icon: notificationsOutline, path: '/inbox/settings' },
  { name: 'privacy', icon: lockClosedOutline, path: '/privacy' },
  { name: 'help', icon: helpCircleOutline, path: '/help' },
] as const;

const TOOLS = [
  { name: 'team', icon: peopleOutline, path: '/team' },
  { name: 'buildings', icon: businessOutline, path: '/buildings' },
  { name: 'import', icon: cloudUploadOutline, path: '/import' },
] as const;

/** The user's other screens, and the operator's pages. An agency's tools are folded away from a private person. */
@Component({
  selector: 'kv-account-links',
  imports: [NgTemplateOutlet, RouterLink, IonIcon, OperatorLinks],
  host: { class: 'stack' },
  styles: 'summary { padding: 0 16px; color: var(--kv-muted); }',
  template: `
    @let isSupplier = companies() || hasManyListings();
    @if (isSupplier) {
      <ng-container *ngTemplateOutlet="links; context: { $implicit: tools, label: t().tools }" />
    }
    <ng-container *ngTemplateOutlet="links; context: { $implicit: screens(), label: t().more }" />
    <kv-operator-links [site]="site()" />
    @if (session.user() && !isSupplier) {
      <details class="fold">
        <summary class="small">{{ t().tools }}</summary>
        <ng-container *ngTemplateOutlet="links; context: { $implicit: tools, label: t().tools }" />
      </details>
    }

    <ng-template #links let-links let-label="label">
      <nav class="card flush" [attr.aria-label]="label">
        @for (link of links; track link.name) {
          <a class="list-row" [routerLink]="link.path">
            <ion-icon aria-hidden="true" [icon]="link.icon" />
            <span class="grow">{{ nameOf(link) }}</span>
            <ion-icon aria-hidden="true" [icon]="icons.chevronForward" />
          </a>
        }
      </nav>
    </ng-template>
  `,
})
export class AccountLinks {
  readonly showsPremises = input(false);
  readonly hasManyListings = input(false);

  protected readonly session = inject(Session);

  protected readonly site = inject(Site).config;
  protected readonly t = injectTexts(accountTexts);
  protected readonly tools = TOOLS;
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
      return this.session.user() ?? ['privacy', 'help'].includes(name);
    }),
  );

  protected nameOf({ name }: (typeof SCREENS | typeof TOOLS)[number]): string {
    return (name === 'team' && this.companies()) || this.t()[name];
  }
}
