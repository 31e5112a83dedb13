import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { AgendaEntry } from '#shared/deals/deal';
import { screens } from '#shared/site/screens';
import { otherClock } from '../../shared/deals/meeting-time';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { DatePipe } from '../../shared/language/pipes';
import { curatorDealsTexts } from './curator-deals-texts';

@Component({
  selector: 'kv-agenda-row',
  imports: [DatePipe, RouterLink],
  styles: `
    a {
      flex-wrap: wrap;
      align-items: baseline;
      row-gap: 0;
    }
    .grow {
      flex-basis: 10rem;
    }
    time,
    .grow {
      display: grid;
      gap: 2px;
      overflow-wrap: anywhere;
    }
    time {
      flex: none;
      width: 4.5rem;
    }
    .cluster:empty {
      display: none;
    }
  `,
  template: `
    @let appointment = entry().appointment;
    @let deal = entry().deal;
    <a class="list-row" [routerLink]="link()">
      <time [attr.datetime]="appointment.startsAt">
        <b>{{ appointment.startsAt | date: 'time' }}</b>
        <span class="small muted">{{ inMoscow() }}</span>
      </time>
      <span class="grow">
        <b>{{ t()[appointment.purpose] }}: {{ deal.listing.title }}</b>
        <span class="small">{{ appointment.place }}</span>
        <span class="small muted">{{ deal.seeker.name }}, {{ deal.owner.name }}</span>
        <span class="cluster">
          @if (appointment.actions.includes('confirm')) {
            <span class="chip waiting">{{ t().unconfirmed }}</span>
          }
          @if (entry().hasClash) {
            <span class="chip danger">{{ t().clash }}</span>
          }
        </span>
      </span>
    </a>
  `,
})
export class AgendaRow {
  readonly entry = input.required<AgendaEntry>();

  private readonly language = injectLanguage();

  protected readonly t = injectTexts(curatorDealsTexts);
  protected readonly link = computed(() => screens.deal(this.entry().deal.id));
  protected readonly inMoscow = computed(() => otherClock(this.entry().appointment.startsAt, this.language()));
}
