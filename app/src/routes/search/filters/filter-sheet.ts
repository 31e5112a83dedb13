import { Component, computed, effect, inject, input, model, signal, untracked } from '@angular/core';
import { switchMap, timer } from 'rxjs';
import { formatNumber } from '#shared/language/numbers';
import { CHECK_KINDS } from '#shared/listings/checks';
import { checkNames, conditionNames, factLabels } from '#shared/listings/fact-texts';
import { FEATURES, PROPERTY_TYPES } from '#shared/listings/listing-facts';
import { typeNames } from '#shared/listings/listing-texts';
import { searchApi } from '#shared/search/search-api';
import {
  BUILDING_CLASSES,
  CONDITIONS,
  groupsInUse,
  SearchFilter,
  withoutGroup,
  type FilterGroup,
} from '#shared/search/search-filter';
import { BUSINESS_PROFILES, BUSINESSES } from '#shared/trust/business-profiles';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { CheckboxField } from '../../../shared/forms/checkbox-field';
import { ChipsField } from '../../../shared/forms/chips-field';
import { createForm } from '../../../shared/forms/form';
import { NumberField } from '../../../shared/forms/number-field';
import { TextField } from '../../../shared/forms/text-field';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { Sheet } from '../../../shared/layout/sheet';
import { afterPaint } from '../../../utils/after-paint';
import { LocationHint } from '../location-hint';
import { DropFilter } from '../results/drop-filter';
import { SearchState } from '../search-state';
import { draftOf } from './filter-draft';
import { dealKindChoices, filterTexts, offererChoices, periodChoices, tenantChoices } from './filter-texts';
import type { FilterSection } from './quick-filters';
import { RangeFilter } from './range-filter';
import { RateFilter } from './rate-filter';

const TYPING_PAUSE_MS = 150;
const FOLDED: Record<'premises' | 'money', FilterGroup[]> = {
  premises: ['suits', 'power', 'ceiling', 'features', 'floor', 'buildingClass', 'condition', 'available', 'checks'],
  money: ['allInPrice', 'tenanted', 'yield'],
};

/** Edits a copy of the filter, counting its matches as it changes. Only the main button applies it. */
@Component({
  selector: 'kv-filter-sheet',
  templateUrl: './filter-sheet.html',
  styleUrl: './filter-sheet.scss',
  imports: [
    Sheet,
    CheckboxField,
    ChipsField,
    NumberField,
    TextField,
    RangeFilter,
    RateFilter,
    LocationHint,
    DropFilter,
  ],
})
export class FilterSheet {
  readonly open = model.required<boolean>();
  readonly section = input.required<FilterSection>();

  private readonly api = inject(Api);
  private readonly state = inject(SearchState);
  private readonly language = injectLanguage();
  protected readonly origin = this.state.origin;
  protected readonly t = injectTexts(filterTexts);
  protected readonly form = createForm(SearchFilter, draftOf({}));
  protected readonly choices = {
    dealKinds: dealKindChoices,
    offerers: offererChoices,
    periods: periodChoices,
    tenants: tenantChoices,
    features: FEATURES.map((value) => ({ value, label: factLabels[value] })),
    businesses: BUSINESSES.map((value) => ({ value, label: BUSINESS_PROFILES[value].name })),
    classes: BUILDING_CLASSES.map((value) => ({ value, label: value })),
    conditions: CONDITIONS.map((value) => ({ value, label: conditionNames[value] })),
    checks: CHECK_KINDS.map((value) => ({ value, label: checkNames[value] })),
  };
  protected readonly unfolded = { premises: signal(false), money: signal(false) };

  protected readonly isRent = computed(() => this.form.fields.dealKind.value() === 'rent');
  protected readonly draft = computed(() => SearchFilter.safeParse(this.form.value()).data);

  protected readonly facets = injectRead(
    () => {
      const query = this.open() ? this.draft() : undefined;
      return query ? timer(TYPING_PAUSE_MS).pipe(switchMap(() => this.api.call(searchApi.facets, { query }))) : null;
    },
    { keepPrevious: true, rereads: false },
  );

  protected readonly counted = computed(() =>
    this.draft() && !this.facets.failure() ? this.facets.value() : undefined,
  );

  protected readonly typeChoices = computed(() =>
    PROPERTY_TYPES.map((value) => {
      const [name, count] = [typeNames[value][this.language()], this.facets.value()?.types[value]];
      return { value, label: count === undefined ? name : `${name} · ${formatNumber(count, this.language())}` };
    }),
  );

  constructor() {
    effect(() => {
      if (!this.open()) return;
      const query = untracked(this.state.query);
      this.form.reset(draftOf(query));
      const inUse = groupsInUse(query);
      for (const fold of ['premises', 'money'] as const)
        this.unfolded[fold].set(inUse.some((group) => FOLDED[fold].includes(group)));
    });
    effect(() => {
      const origin = this.origin();
      if (origin) untracked(() => this.form.patch(origin));
    });
    // Only premises for sale have a sitting tenant or a yield.
    effect(() => {
      const { tenanted, minYieldPct } = this.form.value();
      if (this.isRent() && (tenanted ?? minYieldPct) !== null) this.form.patch({ tenanted: null, minYieldPct: null });
    });
    effect(() => {
      const { dealKind, yearlyRateFrom, yearlyRateTo, suits, suitsUnknown } = this.form.value();
      if (dealKind === 'sale' && (yearlyRateFrom ?? yearlyRateTo) !== null)
        this.form.patch({ yearlyRateFrom: null, yearlyRateTo: null });
      if (suitsUnknown !== null && !(suits && suitsUnknown)) this.form.patch({ suitsUnknown: null });
    });
  }

  protected shows(section: FilterSection): boolean {
    return this.section() === 'all' || this.section() === section;
  }

  protected drop(group: FilterGroup): void {
    this.form.reset(draftOf(withoutGroup(this.form.value() as SearchFilter, group)));
  }

  protected reset(): void {
    const section = this.section();
    const { sort, order, lat, lon } = this.state.query();
    if (section === 'all') this.form.reset(draftOf({ sort, order, lat, lon }));
    else this.drop(section);
  }

  protected async apply(): Promise<void> {
    const filter = this.form.validate();
    if (!filter) {
      this.unfoldProblems();
      return;
    }
    this.open.set(false);
    // The sheet starts to close in the tap's own frame, and the search changes after it.
    await afterPaint();
    this.state.set(filter);
  }

  private unfoldProblems(): void {
    const { fields } = this.form;
    const inPremises = [fields.minPowerKw, fields.minCeilingM, fields.floorFrom, fields.floorTo, fields.availableFrom];
    const inMoney = [fields.allInPriceFrom, fields.allInPriceTo, fields.minYieldPct];
    if (inPremises.some((field) => field.problem())) this.unfolded.premises.set(true);
    if (inMoney.some((field) => field.problem())) this.unfolded.money.set(true);
  }
}
