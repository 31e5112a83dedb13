import { Component, computed, inject, output } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronDown, close, optionsOutline } from 'ionicons/icons';
import { listedPlaces, withoutPlace } from '#shared/search/places';
import { groupsInUse, type FilterGroup } from '#shared/search/search-filter';
import { DeviceLocation } from '../../../services/device/device-location';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { describeGroup, describePlace } from '../../../shared/search/describe-filter';
import { LocationHint } from '../location-hint';
import { SearchState } from '../search-state';
import { searchTexts } from '../search-texts';
import { foldDistricts } from './many-districts';

const QUICK_GROUPS = ['dealKind', 'types', 'price', 'area'] as const satisfies FilterGroup[];

export type FilterSection = (typeof QUICK_GROUPS)[number] | 'all';

/** A chip for each common filter, which opens it, and one for each other filter in use, which removes it. */
@Component({
  selector: 'kv-quick-filters',
  templateUrl: './quick-filters.html',
  styleUrl: './quick-filters.scss',
  imports: [IonIcon, LocationHint],
})
export class QuickFilters {
  readonly opened = output<FilterSection>();

  private readonly language = injectLanguage();
  private readonly location = inject(DeviceLocation);
  protected readonly state = inject(SearchState);
  protected readonly t = injectTexts(searchTexts);
  protected readonly icons = { chevronDown, close, optionsOutline };

  protected readonly inUse = computed(() =>
    groupsInUse(this.state.query())
      .filter((group) => group !== 'q')
      .map((group) => ({ group, text: this.describe(group) })),
  );

  /** A link may ask for a distance that cannot be measured. The wider results must say so. */
  protected readonly unapplied = computed(() => {
    const filter = this.state.filter();
    const isOriginComing = this.location.locating() || this.state.saved.isAwaited();
    if (filter.maxDistanceKm === undefined || this.state.origin() || isOriginComing) return undefined;
    return describeGroup(filter, 'distance', this.language());
  });

  protected readonly removable = computed(() =>
    this.inUse()
      .filter(({ group }) => !QUICK_GROUPS.some((quick) => quick === group))
      .flatMap(({ group, text }) =>
        group === 'places' ? this.placeChips() : [{ key: group, text, remove: () => this.state.drop(group) }],
      ),
  );

  protected readonly quick = computed(() =>
    QUICK_GROUPS.map((group) => ({ group, text: this.inUse().find((used) => used.group === group)?.text })),
  );

  private placeChips(): { key: string; text: string; remove: () => void }[] {
    const { rest, folded } = foldDistricts(this.state.filter(), this.language());
    const named = listedPlaces(rest).map((place) => ({
      key: JSON.stringify(place),
      text: describePlace(place, this.language()),
      remove: () => this.state.set(withoutPlace(this.state.filter(), place)),
    }));
    return folded ? [...named, { key: 'districts', text: folded, remove: () => this.state.set(rest) }] : named;
  }

  private describe(group: FilterGroup): string {
    const text = describeGroup(this.state.query(), group, this.language());
    return group === 'distance' && this.state.saved.id() ? this.t().ofSavedPoint(text) : text;
  }
}
