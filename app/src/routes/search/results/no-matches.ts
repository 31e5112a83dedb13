import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { searchOutline } from 'ionicons/icons';
import { groupsInUse } from '#shared/search/search-filter';
import type { SearchPage } from '#shared/search/search-results';
import { injectTexts } from '../../../shared/language/current-language';
import { EmptyState } from '../../../shared/states/empty-state';
import { SearchState } from '../search-state';
import { searchTexts } from '../search-texts';
import { DropFilter } from './drop-filter';

@Component({
  selector: 'kv-no-matches',
  template: `
    <kv-empty-state [icon]="icon" [heading]="t().nothing" [text]="hasNoListings() ? t().noListingsYet : undefined">
      @if (relaxation(); as relaxation) {
        <kv-drop-filter [filter]="state.query()" [relaxation]="relaxation" (dropped)="state.drop($event)" />
      }
      @if (hasNoListings()) {
        <a class="btn primary" routerLink="/submissions/new">{{ t().listFirst }}</a>
      }
      @if (isFiltered()) {
        <button type="button" class="btn plain" (click)="state.reset()">{{ t().reset }}</button>
      }
    </kv-empty-state>
  `,
  imports: [EmptyState, DropFilter, RouterLink],
})
export class NoMatches {
  readonly relaxation = input.required<SearchPage['relaxation']>();
  /** Nothing is published at all. */
  readonly hasNoListings = input.required<boolean>();

  protected readonly state = inject(SearchState);
  protected readonly t = injectTexts(searchTexts);
  protected readonly icon = searchOutline;
  protected readonly isFiltered = computed(() => groupsInUse(this.state.filter()).length > 0);
}
