import { Component, computed, input, output } from '@angular/core';
import { groupsInUse, type FilterGroup, type SearchFilter } from '#shared/search/search-filter';
import type { SearchPage } from '#shared/search/search-results';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { describeGroup } from '../../../shared/search/describe-filter';
import { searchTexts } from '../search-texts';

/** Offers the one filter whose removal finds the most. */
@Component({
  selector: 'kv-drop-filter',
  template: `
    @if (name(); as name) {
      <button type="button" class="btn soft block" (click)="dropped.emit(relaxation().drop)">
        {{ t().without(name) }} → {{ t().found(relaxation().total) }}
      </button>
    }
  `,
  styles: 'button { white-space: normal; overflow-wrap: anywhere; }',
})
export class DropFilter {
  readonly filter = input.required<SearchFilter>();
  readonly relaxation = input.required<NonNullable<SearchPage['relaxation']>>();
  readonly dropped = output<FilterGroup>();

  private readonly language = injectLanguage();
  protected readonly t = injectTexts(searchTexts);

  /** The reply may be for the filter of a moment ago. */
  protected readonly name = computed(() => {
    const { drop } = this.relaxation();
    return groupsInUse(this.filter()).includes(drop) ? describeGroup(this.filter(), drop, this.language()) : '';
  });
}
