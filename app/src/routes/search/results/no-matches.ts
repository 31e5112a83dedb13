import { Component, inject, input } from '@angular/core';
import { searchOutline } from 'ionicons/icons';
import type { SearchPage } from '#shared/search/search-results';
import { injectTexts } from '../../../shared/language/current-language';
import { EmptyState } from '../../../shared/states/empty-state';
import { SearchState } from '../search-state';
import { searchTexts } from '../search-texts';
import { DropFilter } from './drop-filter';

@Component({
  selector: 'kv-no-matches',
  template: `
    <kv-empty-state [icon]="icon" [heading]="t().nothing">
      @if (relaxation(); as relaxation) {
        <kv-drop-filter [filter]="state.query()" [relaxation]="relaxation" (dropped)="state.drop($event)" />
      }
      <button type="button" class="btn plain" (click)="state.reset()">{{ t().reset }}</button>
    </kv-empty-state>
  `,
  imports: [EmptyState, DropFilter],
})
export class NoMatches {
  readonly relaxation = input.required<SearchPage['relaxation']>();
  protected readonly state = inject(SearchState);
  protected readonly t = injectTexts(searchTexts);
  protected readonly icon = searchOutline;
}
