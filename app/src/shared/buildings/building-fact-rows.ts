import { Component, computed, input } from '@angular/core';
import type { BuildingFacts } from '#shared/buildings/building-facts';
import { buildingLabels, formatBuildingFact } from '#shared/buildings/building-texts';
import { injectLanguage } from '../language/current-language';

const SHOWN = ['buildingClass', 'floorsTotal', 'yearBuilt', 'parking'] as const;

/** A building's stated facts and its description, for the inside of a card. */
@Component({
  selector: 'kv-building-fact-rows',
  template: `
    @for (row of rows(); track row.label) {
      <div class="row">
        <span>{{ row.label }}</span>
        <b>{{ row.value }}</b>
      </div>
    }
    @if (facts().description; as description) {
      <p class="user-text">{{ description }}</p>
    }
  `,
  styles: ':host { display: contents; }',
})
export class BuildingFactRows {
  readonly facts = input.required<BuildingFacts>();

  private readonly language = injectLanguage();
  protected readonly rows = computed(() =>
    SHOWN.filter((name) => this.facts()[name] !== null).map((name) => ({
      label: buildingLabels[name][this.language()],
      value: formatBuildingFact(name, this.facts(), this.language()),
    })),
  );
}
