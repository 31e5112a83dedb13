import { Component, computed, inject } from '@angular/core';
import { calendarOutline } from 'ionicons/icons';
import { dealsApi } from '#shared/deals/deals-api';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { rereadOnDealChange } from '../../services/deal-changes';
import { DeskCounts } from '../../services/desk/desk-counts';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { formatDate } from '../../shared/language/dates';
import { CuratorPage } from '../../shared/layout/curator-page';
import { EmptyState } from '../../shared/states/empty-state';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';
import { AgendaRow } from './agenda-row';
import { curatorDealsTexts } from './curator-deals-texts';

@Component({
  selector: 'kv-agenda-page',
  imports: [AgendaRow, CuratorPage, EmptyState, LoadMore, ReadState],
  template: `
    <kv-curator-page [counts]="navCounts()" [refresh]="agenda.reload">
      <kv-read-state [read]="agenda" shape="rows" />
      @for (day of days(); track day.name) {
        <h2 class="section-title">{{ day.name }}</h2>
        <div class="card flush">
          @for (entry of day.entries; track entry.appointment.id) {
            <kv-agenda-row [entry]="entry" />
          }
        </div>
      } @empty {
        @if (agenda.value()) {
          <kv-empty-state [icon]="icon" [heading]="t().noAgenda" [text]="t().noAgendaHint" />
        }
      }
      <kv-load-more [list]="agenda" />
    </kv-curator-page>
  `,
})
export class AgendaPage {
  private readonly api = inject(Api);
  private readonly language = injectLanguage();

  protected readonly t = injectTexts(curatorDealsTexts);
  protected readonly icon = calendarOutline;
  protected readonly navCounts = inject(DeskCounts).value;
  protected readonly agenda = injectPagedRead((cursor) => this.api.call(dealsApi.agenda, { query: { cursor } }));
  protected readonly days = computed(() => {
    const language = this.language();
    const dayOf = (instant: string): string =>
      `${formatDate(instant, language, 'day')}, ${formatDate(instant, language, 'weekday')}`;
    const entries = this.agenda.items().map((entry) => ({ ...entry, day: dayOf(entry.appointment.startsAt) }));
    return [...new Set(entries.map(({ day }) => day))].map((name) => ({
      name,
      entries: entries.filter(({ day }) => day === name),
    }));
  });

  constructor() {
    rereadOnDealChange(this.agenda.reload);
  }
}
