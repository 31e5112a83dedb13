import { Component, computed, inject, input, linkedSignal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { add, closeOutline } from 'ionicons/icons';
import { screens } from '#shared/site/screens';
import type { Span } from '#shared/viewings/viewing-hours';
import { viewingsApi } from '#shared/viewings/viewings-api';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { formatDate } from '../../shared/language/dates';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { BackNavigation } from '../../shared/layout/back-navigation';
import { Page } from '../../shared/layout/page';
import { Toasts } from '../../shared/layout/toasts';
import { ReadState } from '../../shared/states/read-state';

const texts = {
  title: { en: 'Viewing hours', ru: 'Часы показов' },
  hint: {
    en: 'Seekers book half an hour in one tap, at least two hours ahead, and then see your phone. Times that clash with your other meetings are not offered.',
    ru: 'На получасовой показ запишутся одним нажатием, не позже чем за два часа, и увидят ваш телефон. Время, занятое другими встречами, мы не предложим.',
  },
  clock: {
    en: (zone: string) => `The clock is the premises’ own: ${zone}.`,
    ru: (zone: string) => `Время местное: ${zone}.`,
  },
  from: { en: 'from', ru: 'с' },
  to: { en: 'until', ru: 'до' },
  more: { en: 'add hours after a break', ru: 'добавить часы после перерыва' },
  remove: { en: 'Remove these hours', ru: 'Убрать эти часы' },
  closed: { en: 'No viewings', ru: 'Без показов' },
  save: { en: 'Save', ru: 'Сохранить' },
  unsaved: { en: 'Save the viewing hours that you changed?', ru: 'Сохранить изменённые часы показов?' },
  saved: { en: 'Viewing hours saved', ru: 'Часы показов сохранены' },
};

const TIMES = Array.from(
  { length: 49 },
  (_, half) => `${String(half >> 1).padStart(2, '0')}:${half % 2 ? '30' : '00'}`,
);
const later = (time: string, halves: number): string | undefined => TIMES[TIMES.indexOf(time) + halves];
const USUAL = { from: '10:00', to: '18:00' };
const SPANS_A_DAY = 4;

@Component({
  selector: 'kv-hours-page',
  imports: [IonIcon, Page, ReadState],
  templateUrl: './hours-page.html',
  styles: `
    .list-row {
      flex-wrap: wrap;
      min-height: 68px;
      padding-right: 6px;
    }
    .day {
      min-width: 3.5rem;
      text-transform: capitalize;
    }
    .grow {
      flex-basis: 13rem;
      gap: 8px;
    }
    .span {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 6px;
    }
    select {
      flex: 1 1 5rem;
      width: auto;
    }
  `,
})
export class HoursPage {
  readonly listingId = input.required<string>();

  private readonly api = inject(Api);
  private readonly navigation = inject(BackNavigation);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();

  protected readonly t = injectTexts(texts);
  protected readonly screens = screens;
  protected readonly icons = { add, closeOutline };
  protected readonly starts = TIMES.slice(0, -1);
  protected readonly ends = TIMES.slice(1);
  protected readonly saving = injectWrite();
  protected readonly saved = injectRead(() => this.api.call(viewingsApi.hours, { params: { id: this.listingId() } }), {
    rereads: false,
  });
  private readonly spans = linkedSignal(() => this.saved.value()?.hours ?? []);
  private readonly stored = linkedSignal(() => this.saved.value()?.hours ?? []);
  protected readonly zoneName = computed(() => {
    const format = new Intl.DateTimeFormat(this.language(), {
      timeZone: this.saved.value()?.timeZone,
      timeZoneName: 'shortOffset',
    });
    return format.formatToParts().find(({ type }) => type === 'timeZoneName')?.value ?? '';
  });
  protected readonly days = computed(() =>
    [1, 2, 3, 4, 5, 6, 7].map((weekday) => {
      const spans = this.spans().filter((span) => span.weekday === weekday);
      const [from, to] = [2, 4].map((halves) => later(spans.at(-1)?.to ?? USUAL.to, halves));
      // 2024 began on a Monday.
      const date = `2024-01-0${weekday}`;
      return {
        weekday,
        spans,
        name: formatDate(date, this.language(), 'weekday'),
        short: formatDate(date, this.language(), 'shortWeekday'),
        next: from && to && spans.length < SPANS_A_DAY ? { weekday, from, to } : undefined,
      };
    }),
  );

  /** Asked afterwards, since a swipe or the browser's Back cannot wait for an answer. */
  ionViewDidLeave(): void {
    if (JSON.stringify(this.spans()) === JSON.stringify(this.stored()) || this.saving.busy()) return;
    const save = (): Promise<boolean> => this.send(save);
    this.toasts.offer(this.t().unsaved, { label: this.t().save, run: save }, this);
  }

  ionViewWillEnter(): void {
    this.toasts.withdrawOffer(this);
  }

  /** A day that is turned on takes the hours that were set last. */
  protected toggle(weekday: number): void {
    const [spans, like] = [this.spans(), this.spans().at(-1)?.weekday];
    const others = spans.filter((span) => span.weekday !== weekday);
    const copied = like ? spans.filter((span) => span.weekday === like) : [USUAL];
    this.spans.set(others.length < spans.length ? others : [...spans, ...copied.map((span) => ({ ...span, weekday }))]);
  }

  /** A start that passes the end takes it along. */
  protected move(span: Span, edge: 'from' | 'to', time: string): void {
    const moved = { ...span, [edge]: time };
    const to = moved.to > moved.from ? moved.to : (later(moved.from, 1) ?? moved.to);
    this.spans.update((spans) => spans.map((each) => (each === span ? { ...moved, to } : each)));
  }

  protected add(span: Span): void {
    this.spans.update((spans) => [...spans, span]);
  }

  protected remove(span: Span): void {
    this.spans.update((spans) => spans.filter((each) => each !== span));
  }

  protected async save(): Promise<void> {
    if (await this.send(() => this.save())) this.navigation.goBack(screens.submission(this.listingId()));
  }

  private async send(retry: () => unknown): Promise<boolean> {
    const hours = this.spans();
    const request = { params: { id: this.listingId() }, body: { hours } };
    const options = { retry, done: this.t().saved };
    const isSaved = !!(await this.saving.run(() => this.api.call(viewingsApi.setHours, request), options));
    if (isSaved) this.stored.set(hours);
    return isSaved;
  }
}
