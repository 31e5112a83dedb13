import { Component, computed, input } from '@angular/core';
import { formatFact } from '#shared/listings/fact-format';
import { factLabels } from '#shared/listings/fact-texts';
import type { FactName, ListingFacts } from '#shared/listings/listing-facts';
import { injectLanguage, injectTexts } from '../language/current-language';
import { rowTexts } from './row-texts';

const LONGEST_CHANGE = 80;
const brief = (text: string): string => (text.length > LONGEST_CHANGE ? `${text.slice(0, LONGEST_CHANGE)}…` : text);

/** Each fact of `before`, struck out, beside what it becomes. */
@Component({
  selector: 'kv-fact-changes',
  styles: ':host { display: contents; }',
  template: `
    @for (change of changes(); track change.label) {
      <p class="small">
        {{ label() ?? change.label }}: <s class="muted">{{ change.from }}</s> <span aria-hidden="true"> → </span
        ><span class="visually-hidden">{{ t().becomes }}</span
        ><b>{{ change.to }}</b>
      </p>
    }
  `,
})
export class FactChanges {
  private readonly language = injectLanguage();
  readonly before = input.required<Partial<ListingFacts>>();
  readonly after = input.required<Partial<ListingFacts>>();
  readonly photoCount = input(0);
  /** In place of each fact's name. */
  readonly label = input<string>();
  protected readonly t = injectTexts(rowTexts);

  protected readonly changes = computed(() => {
    const [before, after, language] = [this.before(), this.after(), this.language()];
    return (Object.keys(before) as FactName[]).map((name) => ({
      label: factLabels[name][language],
      from: brief(formatFact(name, { dealKind: after.dealKind, ...before }, language)),
      to: name === 'photos' ? this.t().photoCount(this.photoCount()) : brief(formatFact(name, after, language)),
    }));
  });
}
