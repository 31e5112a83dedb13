import { Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { calculatorOutline, trashOutline } from 'ionicons/icons';
import { investmentApi, type Scenario } from '#shared/investment/investment-api';
import { NO_LONGER_ON_SALE } from '#shared/investment/investment-texts';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { injectWrite } from '../../services/api/write';
import { Dialogs } from '../../services/overlays/dialogs';
import { MAX_COMPARED } from '../../shared/investment/comparison';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import { AreaPipe, DatePipe, MoneyPipe, PercentPipe } from '../../shared/language/pipes';
import { Page } from '../../shared/layout/page';
import { EmptyState } from '../../shared/states/empty-state';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';

const texts = {
  ...commonTexts,
  title: { en: 'Saved scenarios', ru: 'Мои расчёты' },
  none: { en: 'No scenarios yet', ru: 'Расчётов пока нет' },
  advice: {
    en: 'Open premises that are for sale, tap Calculator and save the result.',
    ru: 'Откройте помещение на продажу, нажмите «Калькулятор» и сохраните результат.',
  },
  find: { en: 'Find premises to buy', ru: 'Найти помещение для покупки' },
  gone: NO_LONGER_ON_SALE,
  compare: { en: 'Compare', ru: 'Сравнить' },
  choose: {
    en: `Tick 2 to ${MAX_COMPARED} scenarios to compare them.`,
    ru: `Отметьте от 2 до ${MAX_COMPARED} расчётов, чтобы сравнить их.`,
  },
  askDelete: { en: 'Delete this scenario?', ru: 'Удалить расчёт?' },
};

@Component({
  selector: 'kv-scenarios-page',
  imports: [AreaPipe, DatePipe, EmptyState, IonIcon, LoadMore, MoneyPipe, Page, PercentPipe, ReadState, RouterLink],
  templateUrl: './scenarios-page.html',
  styles: `
    a.grow {
      color: inherit;
      text-decoration: none;
      container-type: inline-size;
    }
  `,
})
export class ScenariosPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectTexts(texts);
  protected readonly icons = { calculatorOutline, trashOutline };
  protected readonly deleting = injectWrite();
  protected readonly scenarios = injectPagedRead((cursor) => this.api.call(investmentApi.list, { query: { cursor } }), {
    cache: () => ({ key: 'scenarios', scope: 'private' }),
  });
  protected readonly chosen = signal<string[]>([]);
  protected readonly isFull = computed(() => this.chosen().length >= MAX_COMPARED);

  protected choose(id: string, isChosen: boolean): void {
    this.chosen.update((ids) => (isChosen ? [...ids, id] : ids.filter((each) => each !== id)));
  }

  protected async delete(scenario: Scenario): Promise<void> {
    const { id, name, listingTitle } = scenario;
    const question = {
      title: this.t().askDelete,
      message: name || listingTitle,
      confirm: this.t().delete,
      danger: true,
    };
    if (!(await this.dialogs.confirm(question))) return;
    const options = { retry: () => this.delete(scenario) };
    if (!(await this.deleting.run(() => this.api.call(investmentApi.delete, { params: { id } }), options))) return;
    this.choose(id, false);
    this.scenarios.update((items) => items.filter((item) => item.id !== id));
  }
}
