import { Component, computed, input } from '@angular/core';
import { formatFact } from '#shared/listings/fact-format';
import { factsToShow, statedOfUnit } from '#shared/listings/fact-groups';
import { factLabels } from '#shared/listings/fact-texts';
import type { FactName, ListingFacts } from '#shared/listings/listing-facts';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { reviewTexts } from './review-texts';

const MAIN: FactName[] = ['type', 'dealKind', 'areaM2', 'floor', 'city', 'offeredBy'];
const GROUPS = ['main', 'costs', 'premises', 'building', 'tenant'] as const;

/** Stated facts get a row each. The rest share one line, so that they take no reading. */
@Component({
  selector: 'kv-review-facts',
  template: `
    @for (group of groups(); track group.name) {
      <h3>{{ t()[group.name] }}</h3>
      @for (row of group.rows; track row.label) {
        <div class="row">
          <span>{{ row.label }}</span>
          <b>{{ row.value }}</b>
        </div>
      }
    }
    @if (unstated(); as labels) {
      <h3>{{ t().notStated }}</h3>
      <p class="muted small">{{ labels }}</p>
    }
  `,
  styles: `
    h3:not(:first-child) {
      margin-top: 8px;
    }
  `,
})
export class ReviewFacts {
  private readonly language = injectLanguage();
  readonly listing = input.required<ListingFacts>();

  protected readonly t = injectTexts(reviewTexts);
  private readonly facts = computed(() =>
    GROUPS.flatMap((group) =>
      (group === 'main' ? [...MAIN, ...statedOfUnit(this.listing())] : factsToShow(group, this.listing())).map(
        (name) => ({
          group,
          isStated: this.listing()[name] !== null,
          label: factLabels[name][this.language()],
          value: formatFact(name, this.listing(), this.language()),
        }),
      ),
    ),
  );
  protected readonly groups = computed(() =>
    GROUPS.map((name) => ({
      name,
      rows: this.facts().filter(({ group, isStated }) => group === name && isStated),
    })).filter(({ rows }) => rows.length > 0),
  );
  protected readonly unstated = computed(() =>
    this.facts()
      .flatMap(({ isStated, label }) => (isStated ? [] : [label]))
      .join(' · '),
  );
}
