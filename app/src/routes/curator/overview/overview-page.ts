import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { stageNames } from '#shared/deals/deal-texts';
import type { DealStage } from '#shared/deals/deal-workflow';
import { deskApi } from '#shared/desk/desk-api';
import type { Overview } from '#shared/desk/overview';
import { formatNumber } from '#shared/language/numbers';
import { measuresApi } from '#shared/measures/measures-api';
import { DAY, HOUR, SECOND } from '#shared/time/durations';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { rereadOnChange } from '../../../services/reread-on-change';
import { DeskCounts } from '../../../services/desk/desk-counts';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { CuratorPage } from '../../../shared/layout/curator-page';
import { ReadState } from '../../../shared/states/read-state';
import { formatSpan } from '../format-span';
import { CountBars, type CountBar } from './count-bars';
import { MeasureCards } from './measure-cards';
import { overviewTexts } from './overview-texts';

const STAGE_TONES: Partial<Record<DealStage, CountBar['tone']>> = { completed: 'done', cancelled: 'muted' };

@Component({
  selector: 'kv-overview-page',
  templateUrl: './overview-page.html',
  styleUrl: './overview-page.scss',
  imports: [RouterLink, CuratorPage, ReadState, CountBars, MeasureCards],
})
export class OverviewPage {
  private readonly api = inject(Api);
  private readonly language = injectLanguage();

  protected readonly t = injectTexts(overviewTexts);
  protected readonly counts = inject(DeskCounts).value;
  protected readonly overview = injectRead(() => this.api.call(deskApi.overview));
  protected readonly measures = injectRead(() => this.api.call(measuresApi.get));
  protected readonly reload = (): Promise<unknown> => Promise.all([this.overview.reload(), this.measures.reload()]);
  protected readonly view = computed(() => {
    const overview = this.overview.value();
    if (!overview) return undefined;
    const { queue, decisions, deals } = overview;
    const t = this.t();
    return {
      figures: this.figuresOf(overview),
      age: queue.byAge.map(({ fromHours, count }, index): CountBar => {
        const tone = fromHours * HOUR >= DAY ? 'waiting' : undefined;
        return { label: this.bandName(fromHours, queue.byAge[index + 1]?.fromHours), count, tone };
      }),
      decisions: [
        { label: t.approved, count: decisions.approved, tone: 'done' },
        { label: t.returned, count: decisions.returned, tone: 'waiting' },
        { label: t.rejected, count: decisions.rejected, tone: 'muted' },
      ] satisfies CountBar[],
      deals: deals.map(({ stage, count }) => ({
        label: stageNames[stage][this.language()],
        count,
        tone: STAGE_TONES[stage],
      })),
    };
  });

  private span(seconds: number | null): string {
    return seconds === null ? '—' : formatSpan(seconds * SECOND, this.language());
  }

  private bandName(fromHours: number, toHours: number | undefined): string {
    const named = (hours: number): string => formatSpan(hours * HOUR, this.language());
    if (toHours === undefined) return this.t().over(named(fromHours));
    return fromHours === 0 ? this.t().under(named(toHours)) : `${named(fromHours)} – ${named(toHours)}`;
  }

  constructor() {
    rereadOnChange(['listing', 'deal'], this.reload);
  }

  private figuresOf({ queue: { count, oldestSubmittedAt }, decisions }: Overview): Record<'label' | 'value', string>[] {
    const longestWait = oldestSubmittedAt === null ? null : (Date.now() - Date.parse(oldestSubmittedAt)) / SECOND;
    return [
      { label: this.t().waiting, value: formatNumber(count, this.language()) },
      { label: this.t().oldest, value: this.span(longestWait) },
      { label: this.t().median, value: this.span(decisions.medianSeconds) },
      { label: this.t().p90, value: this.span(decisions.p90Seconds) },
    ];
  }
}
