import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronForward } from 'ionicons/icons';
import { catchError, of } from 'rxjs';
import { unitsOnOffer } from '#shared/buildings/building-texts';
import { buildingsApi } from '#shared/buildings/buildings-api';
import type { Listing } from '#shared/listings/listing';
import { screens } from '#shared/site/screens';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { UnitRows } from '../../../shared/buildings/unit-rows';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';

const SHOWN = 4;

const texts = { heading: { en: 'In this building', ru: 'В этом здании' } };

/** A unit's building, with the neighbours that are nearest to it in area. */
@Component({
  selector: 'kv-neighbours-card',
  imports: [IonIcon, RouterLink, UnitRows],
  host: { class: 'card flush' },
  template: `
    <h2>{{ t().heading }}</h2>
    <kv-unit-rows [units]="neighbours()" />
    <a class="list-row" [routerLink]="screens.building(buildingId())">
      <span class="grow">
        <b class="user-text">{{ listing().buildingName }}</b><br />
        <span class="muted small">{{ onOffer() }}</span>
      </span>
      <ion-icon aria-hidden="true" [icon]="chevronForward" />
    </a>
  `,
  styles: 'h2 { padding: 16px 16px 4px; }',
})
export class NeighboursCard {
  private readonly api = inject(Api);
  private readonly language = injectLanguage();

  readonly listing = input.required<Listing>();
  readonly buildingId = input.required<string>();

  protected readonly t = injectTexts(texts);
  protected readonly screens = screens;
  protected readonly chevronForward = chevronForward;
  private readonly building = injectRead(() =>
    this.api.call(buildingsApi.get, { params: { id: this.buildingId() }, query: {} }).pipe(catchError(() => of(null))),
  );
  private readonly units = computed(
    () => this.building.value()?.units.filter(({ status }) => status === 'published') ?? [],
  );
  protected readonly onOffer = computed(() => unitsOnOffer(this.units(), this.language()));
  protected readonly neighbours = computed(() => {
    const { id, areaM2 } = this.listing();
    const gap = (unit: Pick<Listing, 'areaM2'>): number => Math.abs((unit.areaM2 ?? 0) - (areaM2 ?? 0));
    const others = this.units().filter((unit) => unit.id !== id);
    const nearest = [...others].sort((one, other) => gap(one) - gap(other)).slice(0, SHOWN);
    return others.filter((unit) => nearest.includes(unit));
  });
}
