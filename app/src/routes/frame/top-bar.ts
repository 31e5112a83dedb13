import { Component } from '@angular/core';
import { RouterLink, RouterLinkActive } from '@angular/router';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import { frameTexts } from './frame-texts';
import { injectSections } from './sections';

@Component({
  selector: 'kv-top-bar',
  imports: [RouterLink, RouterLinkActive],
  styleUrl: './top-bar.scss',
  template: `
    <a class="brand" routerLink="/search"><span class="logo"></span>{{ t().appName }}</a>
    <nav [attr.aria-label]="t().sections">
      @for (section of sections(); track section.name) {
        <a [routerLink]="section.url" routerLinkActive ariaCurrentWhenActive="page">
          {{ section.label }}
          @if (section.badge; as badge) {
            <span class="count" aria-hidden="true">{{ badge.shown }}</span>
            <span class="visually-hidden">{{ badge.spoken }}</span>
          }
        </a>
      }
      <a class="btn primary small" routerLink="/submissions/new">{{ t().listPremises }}</a>
    </nav>
  `,
})
export class TopBar {
  protected readonly t = injectTexts({ ...frameTexts, appName: commonTexts.appName });
  protected readonly sections = injectSections();
}
