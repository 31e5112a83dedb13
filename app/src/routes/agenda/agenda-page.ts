import { Component, computed, inject, input, linkedSignal, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { calendarOutline, downloadOutline } from 'ionicons/icons';
import { viewingsApi } from '#shared/viewings/viewings-api';
import { Api } from '../../services/api/api';
import { Downloads } from '../../services/api/downloads';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { rereadOnThreadChange } from '../../services/deal-changes';
import { ViewingNotes } from '../../services/viewings/viewing-notes';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { formatDate } from '../../shared/language/dates';
import { Page } from '../../shared/layout/page';
import { boxAround, type Camera } from '../../shared/map/camera';
import { GeoMap } from '../../shared/map/geo-map';
import { MapMarker } from '../../shared/map/map-marker';
import { EmptyState } from '../../shared/states/empty-state';
import { ReadState } from '../../shared/states/read-state';
import { slotAt } from '../../shared/viewings/time-slots';
import { agendaTexts } from './agenda-texts';
import { EngagementCard } from './engagement-card';

const dayOf = (instant: string): string => slotAt(instant).date;

@Component({
  selector: 'kv-my-agenda-page',
  imports: [EmptyState, EngagementCard, GeoMap, IonIcon, MapMarker, Page, ReadState, RouterLink],
  templateUrl: './agenda-page.html',
  styleUrl: './agenda-page.scss',
})
export class AgendaPage {
  /** A moment of the day on which to open. */
  readonly day = input<string>();

  private readonly api = inject(Api);
  private readonly downloads = inject(Downloads);
  private readonly language = injectLanguage();

  protected readonly t = injectTexts(agendaTexts);
  protected readonly icons = { calendarOutline, downloadOutline };
  protected readonly downloading = injectWrite();
  protected readonly unsent = inject(ViewingNotes).unsent;
  protected readonly hasMapFailed = signal(false);
  protected readonly agenda = injectRead(() => this.api.call(viewingsApi.agenda, { query: {} }), {
    cache: () => ({ key: 'agenda', scope: 'private' }),
  });
  protected readonly days = computed(() => {
    const [items, language, today] = [
      this.agenda.value()?.items ?? [],
      this.language(),
      dayOf(new Date().toISOString()),
    ];
    return [...new Set(items.map(({ startsAt }) => dayOf(startsAt)))].map((date) => ({
      date,
      isPast: date < today,
      name:
        date === today
          ? this.t().today
          : `${formatDate(date, language, 'shortWeekday')}, ${formatDate(date, language, 'day')}`,
      entries: items.filter(({ startsAt }) => dayOf(startsAt) === date),
    }));
  });
  protected readonly picked = linkedSignal(() => {
    const day = this.day();
    return day && Date.parse(day) ? dayOf(day) : undefined;
  });
  protected readonly shown = computed(() => {
    const days = this.days();
    return days.find(({ date }) => date === this.picked()) ?? days.find(({ isPast }) => !isPast) ?? days.at(-1);
  });
  protected readonly stops = computed(
    () => this.shown()?.entries.flatMap(({ point }, index) => (point ? { point, number: index + 1 } : [])) ?? [],
    // A reread must not move the map.
    { equal: (one, other) => JSON.stringify(one) === JSON.stringify(other) },
  );
  protected readonly camera = computed((): Camera => ({
    box: boxAround(this.stops().map(({ point }) => point)),
    padding: 40,
    maxZoom: 14,
  }));

  constructor() {
    rereadOnThreadChange(this.agenda.reload);
  }

  protected downloadAll(): void {
    void this.downloading.run(() => this.downloads.download(viewingsApi.agendaCalendar, { query: {} }), {
      retry: () => this.downloadAll(),
    });
  }
}
