import { Component, input } from '@angular/core';
import { RouterLink, RouterLinkActive } from '@angular/router';
import { injectTexts } from '../language/current-language';
import { NumberPipe } from '../language/pipes';

const texts = {
  label: { en: 'Curator’s sections', ru: 'Разделы куратора' },
  submissions: { en: 'Submissions', ru: 'Заявки' },
  deals: { en: 'Deals', ru: 'Сделки' },
  agenda: { en: 'Agenda', ru: 'Встречи' },
  reports: { en: 'Reports', ru: 'Жалобы' },
  accounts: { en: 'Accounts', ru: 'Аккаунты' },
  overview: { en: 'Overview', ru: 'Сводка' },
};

const SECTIONS = ['submissions', 'deals', 'agenda', 'reports', 'accounts', 'overview'] as const;

@Component({
  selector: 'kv-curator-nav',
  imports: [RouterLink, RouterLinkActive, NumberPipe],
  template: `
    <nav #row class="pills" [attr.aria-label]="t().label">
      @for (section of sections; track section) {
        <a
          #pill
          class="pill"
          routerLinkActive
          ariaCurrentWhenActive="page"
          (isActiveChange)="$event && centre(pill, row)"
          [routerLink]="section === 'submissions' ? '/curator' : '/curator/' + section"
          [routerLinkActiveOptions]="{
            paths: 'exact',
            queryParams: 'ignored',
            fragment: 'ignored',
            matrixParams: 'ignored',
          }"
        >
          {{ t()[section] }}
          @if (counts()?.[section]; as count) {
            · {{ count | number }}
          }
        </a>
      }
    </nav>
  `,
})
export class CuratorNav {
  readonly counts = input<Partial<Record<(typeof SECTIONS)[number], number>>>();

  protected readonly t = injectTexts(texts);
  protected readonly sections = SECTIONS;

  /** Waits a frame, since a screen has no size while Ionic is still bringing it in. */
  protected centre(pill: HTMLElement, row: HTMLElement): void {
    requestAnimationFrame(() => (row.scrollLeft = pill.offsetLeft - (row.clientWidth - pill.offsetWidth) / 2));
  }
}
