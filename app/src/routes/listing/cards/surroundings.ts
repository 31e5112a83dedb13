import { Component, computed, input, model } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { basket, briefcase, bus, cafe, cube, medkit, people, school } from 'ionicons/icons';
import { REACH_M, type NeighbourKind, type Reach, type Surroundings } from '#shared/city/surroundings';
import { formatNumber } from '#shared/language/numbers';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DatePipe } from '../../../shared/language/pipes';
import { placeTexts } from './place-texts';

export const NEIGHBOUR_ICONS: Record<NeighbourKind, string> = {
  cafe,
  pharmacy: medkit,
  grocery: basket,
  pickup: cube,
  school,
  office: briefcase,
  stop: bus,
};

const NAMED_COUNT = 3;

/** «Что рядом»: the counts. A tap on a kind puts it on the map above. */
@Component({
  selector: 'kv-surroundings',
  imports: [DatePipe, IonIcon],
  templateUrl: './surroundings.html',
  styleUrl: './surroundings.scss',
})
export class SurroundingsView {
  readonly around = input.required<Surroundings>();
  readonly chosen = model<NeighbourKind | undefined>();

  protected readonly t = injectTexts(placeTexts);
  protected readonly icons = { ...NEIGHBOUR_ICONS, people };
  protected readonly reachM = REACH_M;
  protected readonly reaches = Object.keys(REACH_M) as Reach[];
  protected readonly isCutOff = computed(() => this.around().coveredM < REACH_M.within800);
  protected readonly nearest = computed(() => {
    const { nearest = [] } = this.around().places?.find(({ kind }) => kind === this.chosen()) ?? {};
    return nearest
      .slice(0, NAMED_COUNT)
      .map(({ name, distanceM }) => `${name || this.t().unnamed} (${this.t().metres(distanceM)})`)
      .join(', ');
  });
  private readonly language = injectLanguage();

  protected figure(count: number, reach: Reach): string {
    return formatNumber(count, this.language()) + (REACH_M[reach] > this.around().coveredM ? '+' : '');
  }

  protected toggle(kind: NeighbourKind): void {
    this.chosen.update((chosen) => (chosen === kind ? undefined : kind));
  }
}
