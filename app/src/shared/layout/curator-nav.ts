import { afterRenderEffect, Component, computed, input, signal, viewChild, type ElementRef } from '@angular/core';
import { RouterLink, RouterLinkActive } from '@angular/router';
import type { DeskCounts } from '#shared/desk/overview';
import { injectTexts } from '../language/current-language';
import { NumberPipe } from '../language/pipes';

const texts = {
  label: { en: 'Curator’s sections', ru: 'Разделы куратора' },
  submissions: { en: 'Submissions', ru: 'Заявки' },
  prices: { en: 'Prices', ru: 'Цены' },
  deals: { en: 'Deals', ru: 'Сделки' },
  agenda: { en: 'Agenda', ru: 'Встречи' },
  reports: { en: 'Reports', ru: 'Жалобы' },
  companies: { en: 'Companies', ru: 'Компании' },
  accounts: { en: 'Accounts', ru: 'Аккаунты' },
  overview: { en: 'Overview', ru: 'Сводка' },
};

const SECTIONS = ['submissions', 'prices', 'deals', 'agenda', 'reports', 'companies', 'accounts', 'overview'] as const;

@Component({
  selector: 'kv-curator-nav',
  imports: [RouterLink, RouterLinkActive, NumberPipe],
  styleUrl: './curator-nav.scss',
  template: `
    <nav #row class="pills" [attr.aria-label]="t().label">
      @for (section of sections; track section) {
        <a
          #tab
          routerLinkActive
          ariaCurrentWhenActive="page"
          (isActiveChange)="$event && current.set(tab)"
          [routerLink]="section === 'submissions' ? '/curator' : '/curator/' + section"
          [routerLinkActiveOptions]="{
            paths: 'exact',
            queryParams: 'ignored',
            fragment: 'ignored',
            matrixParams: 'ignored',
          }"
        >
          {{ t()[section] }}
          @if (waiting()[section]; as count) {
            · {{ count | number }}
          }
        </a>
      }
    </nav>
  `,
})
export class CuratorNav {
  readonly counts = input<DeskCounts>();

  protected readonly t = injectTexts(texts);
  protected readonly sections = SECTIONS;
  protected readonly waiting = computed((): Partial<Record<(typeof SECTIONS)[number], number>> => {
    const counts = this.counts();
    if (!counts) return {};
    const { submissions, rechecks, buildings = 0, priceRequests } = counts;
    return { ...counts, submissions: submissions + rechecks + buildings, prices: priceRequests };
  });
  protected readonly current = signal<HTMLElement | undefined>(undefined);
  private readonly row = viewChild.required<ElementRef<HTMLElement>>('row');

  constructor() {
    afterRenderEffect(() => {
      // The counts come later, and widen the tabs before the current one.
      this.counts();
      const [tab, row] = [this.current(), this.row().nativeElement];
      // Waits a frame, since a screen has no size while Ionic is still bringing it in.
      if (tab) requestAnimationFrame(() => (row.scrollLeft = tab.offsetLeft - (row.clientWidth - tab.offsetWidth) / 2));
    });
  }
}
