import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Point } from '#shared/search/geometry';
import { screens } from '#shared/site/screens';
import { likeliestBusiness } from '#shared/trust/business-profiles';
import type { Engagement } from '#shared/viewings/agenda';
import { viewingsApi } from '#shared/viewings/viewings-api';
import { Downloads } from '../../services/api/downloads';
import { injectWrite } from '../../services/api/write';
import { otherClock } from '../../shared/deals/meeting-time';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { formatDate } from '../../shared/language/dates';
import { describeClash } from '../../shared/viewings/clash-texts';
import { formatPhone } from '../../utils/format-phone';
import { agendaTexts } from './agenda-texts';

@Component({
  selector: 'kv-engagement-card',
  imports: [RouterLink],
  host: { class: 'card' },
  templateUrl: './engagement-card.html',
  styles: `
    :host {
      gap: 8px;
    }
    .row > span {
      overflow-wrap: break-word;
    }
    h2 {
      font-size: 1.0625rem;
    }
    .btn {
      flex: 1 1 auto;
      padding-inline: 10px;
    }
    .clash {
      padding: 8px 12px;
      border-radius: var(--kv-radius-control);
      background: var(--kv-waiting-soft);
      color: var(--kv-waiting);
    }
  `,
})
export class EngagementCard {
  readonly entry = input.required<Engagement>();

  private readonly downloads = inject(Downloads);
  private readonly language = injectLanguage();

  protected readonly t = injectTexts(agendaTexts);
  protected readonly screens = screens;
  protected readonly likeliestBusiness = likeliestBusiness;
  protected readonly formatPhone = formatPhone;
  protected readonly downloading = injectWrite();
  protected readonly clashes = computed(() =>
    this.entry().clashes.map((clash) => describeClash(clash, this.language())),
  );
  protected readonly hours = computed(() =>
    [this.entry().startsAt, this.entry().endsAt].map((time) => formatDate(time, this.language(), 'time')).join('–'),
  );
  protected readonly onTheSpot = computed(() => {
    const { startsAt, purpose, timeZone } = this.entry();
    return otherClock(startsAt, this.language(), purpose === 'viewing' ? timeZone : undefined);
  });

  protected directionsTo({ lat, lon }: Point): string {
    return `https://yandex.ru/maps/?rtext=~${lat},${lon}`;
  }

  protected addToCalendar(): void {
    void this.downloading.run(() => this.downloads.download(viewingsApi.calendar, { params: this.entry() }), {
      retry: () => this.addToCalendar(),
    });
  }
}
