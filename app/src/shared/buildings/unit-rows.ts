import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { BuildingUnit } from '#shared/buildings/building';
import { translate, type Language } from '#shared/language/language';
import { formatNumber } from '#shared/language/numbers';
import { freeLater } from '#shared/listings/card-facts';
import { formatLeastPrice, formatPricePerM2, formatSpace, typeNames } from '#shared/listings/listing-texts';
import { screens } from '#shared/site/screens';
import { injectLanguage } from '../language/current-language';
import { StatusChip } from '../listings/status-chip';

const texts = {
  floor: { en: (floor: string) => `Floor ${floor}`, ru: (floor: string) => `${floor}\u00a0этаж` },
  noFloor: { en: 'Floor not stated', ru: 'Этаж не указан' },
};

function linesOf(
  unit: BuildingUnit,
  language: Language,
): Record<'space' | 'name' | 'price' | 'perM2' | 'free', string> {
  const { type, price, pricePerM2 } = unit;
  return {
    space: formatSpace(unit, language),
    name: [type && typeNames[type][language], unit.unit].filter(Boolean).join(' '),
    price: price === null ? '' : formatLeastPrice(unit, price, language),
    perM2: pricePerM2 === null ? '' : formatPricePerM2(pricePerM2, language),
    free: freeLater(unit, language),
  };
}

/** Units under their floors, for the inside of a flush card. One that is not published opens its status screen. */
@Component({
  selector: 'kv-unit-rows',
  imports: [RouterLink, StatusChip],
  template: `
    @for (floor of floors(); track floor.name) {
      <h3 class="muted small">{{ floor.name }}</h3>
      @for (unit of floor.units; track unit.id) {
        <a
          class="list-row"
          [routerLink]="unit.status === 'published' ? screens.listing(unit.id) : screens.submission(unit.id)"
        >
          <span class="lines">
            <span class="row"
              ><b>{{ unit.lines.space }}</b
              ><b>{{ unit.lines.price }}</b></span
            >
            <span class="row muted small"
              ><span>{{ unit.lines.name }}</span
              ><span>{{ unit.lines.perM2 }}</span></span
            >
            @if (unit.status !== 'published') {
              <span><kv-status-chip [status]="unit.status" /></span>
            } @else if (unit.lines.free) {
              <span class="small text-waiting">{{ unit.lines.free }}</span>
            }
          </span>
        </a>
      }
    }
  `,
  styles: `
    :host {
      display: block;
    }

    h3 {
      padding: 10px 16px 0;
      font-weight: 600;

      &:not(:first-child) {
        border-top: 1px solid var(--kv-line);
      }
    }

    .lines {
      display: grid;
      flex: 1;
      gap: 2px;
      min-width: 0;
    }
  `,
})
export class UnitRows {
  readonly units = input.required<readonly BuildingUnit[]>();

  private readonly language = injectLanguage();
  protected readonly screens = screens;
  protected readonly floors = computed(() => {
    const language = this.language();
    const t = translate(texts, language);
    const units = this.units().map((unit) => ({ ...unit, lines: linesOf(unit, language) }));
    return [...new Set(units.map(({ floor }) => floor))].map((floor) => ({
      name: floor === null ? t.noFloor : t.floor(formatNumber(floor, language)),
      units: units.filter((unit) => unit.floor === floor),
    }));
  });
}
