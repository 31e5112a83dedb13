import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { formatArea } from '#shared/language/numbers';
import type { Lease } from '#shared/leases/lease';
import { leaseStatusNames, milestoneNames } from '#shared/leases/lease-texts';
import { screens } from '#shared/site/screens';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { DatePipe, PricePipe } from '../../shared/language/pipes';
import { soonInWords } from './days-ahead';
import { leaseTexts } from './lease-texts';

@Component({
  selector: 'kv-lease-row',
  imports: [DatePipe, PricePipe, RouterLink],
  styles: '.grow { display: grid; grid-template-columns: minmax(0, 1fr); gap: 4px; } .chip { justify-self: start; }',
  template: `
    <a class="list-row" [routerLink]="screens.lease(lease().id)">
      <div class="grow">
        <b class="truncate">{{ lease().title }}</b>
        @if (about(); as about) {
          <p class="small muted truncate">{{ about }}</p>
        }
        <p class="row small">
          <span>{{ lease().rent | price: 'rent' }}</span>
          <span class="muted">{{ t().until }} {{ lease().endDate | date: 'dayYear' }}</span>
        </p>
        @if (flag(); as flag) {
          <span class="chip" [class]="flag.tone">{{ flag.text }}</span>
        }
      </div>
    </a>
  `,
})
export class LeaseRow {
  readonly lease = input.required<Lease>();

  private readonly language = injectLanguage();

  protected readonly t = injectTexts(leaseTexts);
  protected readonly screens = screens;
  protected readonly about = computed(() => {
    const { otherSideName, areaM2 } = this.lease();
    return [areaM2 && formatArea(areaM2, this.language()), otherSideName].filter(Boolean).join(' · ');
  });
  /** The one thing that most needs the reader. */
  protected readonly flag = computed(() => {
    const [{ actions, assumed, milestones, status }, t, language] = [this.lease(), this.t(), this.language()];
    if (actions.includes('acceptProposal')) return { tone: 'action', text: t.yourMove };
    if (assumed.length > 0 && actions.includes('change')) return { tone: 'waiting', text: t.checkTerms };
    const [next] = milestones;
    const soon = next && soonInWords(next.day, language);
    if (soon) return { tone: 'waiting', text: `${milestoneNames[next.kind][language]} ${soon}` };
    return status === 'upcoming' ? { tone: '', text: leaseStatusNames.upcoming[language] } : undefined;
  });
}
