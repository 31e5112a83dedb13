import { computed, signal } from '@angular/core';
import { purchaseCosts, totalOf } from '#shared/investment/purchase-costs';
import { hasExtras, MAX_YEARS, NO_EXTRAS, ScenarioFields, ScenarioInputs } from '#shared/investment/scenario-inputs';
import type { Text } from '#shared/language/language';
import type { Listing } from '#shared/listings/listing';
import { countDays } from '#shared/time/calendar-days';
import { moscowDay } from '#shared/time/moscow';
import { check, type FieldProblems } from '#shared/validation/field-problems';
import { fieldOf } from '../../shared/forms/field-of';
import { focusFirstProblem, type Field } from '../../shared/forms/form';

export type InputName = keyof ScenarioInputs;
type Typed = { [Name in InputName]?: ScenarioInputs[Name] | null };

const ZERO_WHEN_EMPTY = { monthlyCosts: 0, oneTimeCosts: 0, vacancyPct: 0, ...NO_EXTRAS };
const DEFAULT_YEARS = 10;
const DAYS_A_MONTH = 365.25 / 12;

function monthsUntil(lastDay: string): number {
  const months = Math.round(countDays(moscowDay(new Date()), lastDay) / DAYS_A_MONTH);
  return Math.min(Math.max(months, 0), 12 * MAX_YEARS);
}

/** The calculator's inputs. Unlike other forms it answers each keystroke, with results or with the problem. */
export class ScenarioForm {
  private readonly isSavedFull = signal(false);
  readonly chosenMode = signal<'basic' | 'full' | undefined>(undefined);
  readonly isFull = computed(() => (this.chosenMode() ? this.chosenMode() === 'full' : this.isSavedFull()));
  private readonly savedName = signal('');
  private readonly typedName = signal<string | undefined>(undefined);
  readonly name = computed(() => this.typedName() ?? this.savedName());
  private readonly typed = signal<Typed>({ years: DEFAULT_YEARS, taxRegime: 'none' });
  private readonly unreadable = signal<Partial<Record<string, Text>>>({});
  private readonly isInsisting = signal(false);
  /** A reread of the listing or scenario must not undo what was typed. */
  private readonly edits: Typed = {};

  private readonly checked = computed(() => {
    const filled = Object.entries(this.typed()).filter(([, value]) => value !== null);
    return check(ScenarioInputs, {
      ...ZERO_WHEN_EMPTY,
      ...Object.fromEntries(filled),
      ...(!this.isFull() && NO_EXTRAS),
    });
  });

  /** An empty rent is no fault until the user tries to save. */
  private readonly problems = computed((): Partial<FieldProblems> => {
    const isExcused = (name: string): boolean =>
      !this.isInsisting() && name === 'monthlyRent' && this.typed().monthlyRent == null;
    const found = Object.entries(this.checked().problems ?? {}).filter(([name]) => !isExcused(name));
    return Object.fromEntries([...found, ...Object.entries(this.unreadable()).filter(([, problem]) => problem)]);
  });

  readonly hasProblems = computed(() => Object.keys(this.problems()).length > 0);
  readonly inputs = computed(() => (this.hasProblems() ? undefined : this.checked().value));

  readonly fields = Object.fromEntries(ScenarioFields.keyof().options.map((name) => [name, this.inputField(name)])) as {
    [Name in InputName]: Field<Typed[Name]>;
  };
  readonly nameField = fieldOf(this.name, (name) => this.typedName.set(name));

  fillFromListing(listing: Listing): void {
    const { price, tenantRent, runningCosts, cadastralValue, tenantIndexationPct, tenantLeaseEnd } = listing;
    const known = {
      price,
      marketValue: price,
      oneTimeCosts: totalOf(purchaseCosts(listing)) || null,
      monthlyRent: tenantRent,
      monthlyCosts: runningCosts,
      cadastralValue,
      rentGrowthPct: tenantIndexationPct,
      leaseMonthsLeft: tenantLeaseEnd ? monthsUntil(tenantLeaseEnd) : null,
    };
    this.typed.update((typed) => ({ ...typed, ...known, ...this.edits }));
  }

  fillFromScenario(scenario: ScenarioInputs & { name: string }): void {
    this.typed.set({
      ...ScenarioFields.parse({ ...NO_EXTRAS, ...scenario }),
      marketValue: scenario.marketValue ?? scenario.price,
      ...this.edits,
    });
    this.savedName.set(scenario.name);
    if (hasExtras(scenario)) this.isSavedFull.set(true);
  }

  /** The inputs; or nothing, and every problem is shown and the first is focused. */
  insist(): ScenarioInputs | undefined {
    this.isInsisting.set(true);
    if (!this.inputs()) focusFirstProblem();
    return this.inputs();
  }

  private inputField(name: InputName): Field<unknown> {
    return {
      value: computed(() => this.typed()[name]),
      problem: computed(() => this.problems()[name]),
      set: (value) => this.typed.update((typed) => ({ ...typed, ...Object.assign(this.edits, { [name]: value }) })),
      setUnreadable: (problem) => this.unreadable.update((all) => ({ ...all, [name]: problem })),
    };
  }
}
