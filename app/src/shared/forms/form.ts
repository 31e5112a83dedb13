import { computed, signal, type Signal } from '@angular/core';
import type * as z from 'zod';
import type { Text } from '#shared/language/language';
import { check } from '#shared/validation/field-problems';
import { afterPaint } from '../../utils/after-paint';

/** Our own words in every language, or the server's in the reader's. */
export type Problem = Text | string;
type Problems = Readonly<Record<string, Problem | undefined>>;

export interface Field<T> {
  readonly value: Signal<T>;
  readonly problem: Signal<Problem | undefined>;
  set(value: T): void;
  /** The control holds text that it cannot turn into a value. Until it can, the form is not valid. */
  setUnreadable(problem: Text | undefined): void;
}

export interface Form<Schema extends z.ZodType, Values extends object> {
  readonly fields: { readonly [Name in keyof Values]-?: Field<Values[Name]> };
  readonly value: Signal<Values>;
  /** Whether anything differs from the values that the form began with, or was last reset to. */
  readonly dirty: Signal<boolean>;
  /** Those values. A draft stores them too, to know later which fields the user touched. */
  readonly base: Signal<Values>;
  patch(part: Partial<Values>): void;
  reset(values: Values): void;
  /**
   * The record has changed under the form. Untouched fields follow it. A field that both changed keeps what was typed
   * and shows the clash, with the newer value if `describe` words it. Gives the names of those fields.
   */
  rebase(newer: Values, describe?: (name: keyof Values & string) => Text): (keyof Values & string)[];
  /** The parsed values. Otherwise shows each problem, until it is put right, and moves to the first. */
  validate<Rules extends z.ZodType = Schema>(rules?: Rules): z.output<Rules> | undefined;
  /** Those of these values whose fields the user changed. Sending only them cannot undo a change made elsewhere. */
  touchedOf<Valid extends object>(valid: Valid): Partial<Valid>;
  /** Shows problems found elsewhere, each until its field is changed. */
  showProblems(problems: Problems): void;
}

/** Binds values to the schema that the server checks them with. */
export function createForm<Schema extends z.ZodType, Values extends object>(
  schema: Schema,
  initial: Values,
): Form<Schema, Values> {
  const value = signal(initial);
  const pristine = signal(initial);
  const enforced = signal<z.ZodType | undefined>(undefined);
  const unreadable = signal<Problems>({});
  const reported = signal<Problems>({});
  const found = computed((): Problems => {
    const rules = enforced();
    return rules ? { ...check(rules, value()).problems, ...unreadable() } : {};
  });

  function patch(part: Partial<Values>): void {
    value.update((values) => ({ ...values, ...part }));
    reported.update((problems) => without(problems, Object.keys(part)));
  }

  const fieldOf = (name: keyof Values & string): Field<unknown> => ({
    value: computed(() => value()[name]),
    problem: computed(() => Object.entries({ ...reported(), ...found() }).find(([path]) => rootOf(path) === name)?.[1]),
    set: (next) => patch({ [name]: next } as Partial<Values>),
    setUnreadable: (problem) =>
      unreadable.update((all) => (problem ? { ...all, [name]: problem } : without(all, [name]))),
  });
  const names = Object.keys(initial) as (keyof Values & string)[];

  const touched = computed((): string[] => names.filter((name) => differ(value()[name], pristine()[name])));

  return {
    fields: Object.fromEntries(names.map((name) => [name, fieldOf(name)])) as Form<Schema, Values>['fields'],
    value,
    dirty: computed(() => touched().length > 0),
    base: pristine,
    patch,
    reset(values): void {
      value.set(values);
      pristine.set(values);
      enforced.set(undefined);
      reported.set({});
    },
    rebase(newer, describe): (keyof Values & string)[] {
      const [typed, base] = [value(), pristine()];
      const changed = names.filter((name) => differ(newer[name], base[name]));
      const clashes = changed.filter((name) => differ(typed[name], base[name]) && differ(typed[name], newer[name]));
      const following = changed.filter((name) => !clashes.includes(name));
      pristine.set(newer);
      patch(Object.fromEntries(following.map((name) => [name, newer[name]])) as Partial<Values>);
      const shown = Object.fromEntries(clashes.map((name) => [name, clashWith(describe?.(name))]));
      reported.update((problems) => ({ ...problems, ...shown }));
      return clashes;
    },
    validate<Rules extends z.ZodType>(rules?: Rules): z.output<Rules> | undefined {
      enforced.set(rules ?? schema);
      reported.set({});
      if (Object.keys(found()).length === 0) return check(rules ?? schema, value()).value as z.output<Rules>;
      focusFirstProblem();
      return undefined;
    },
    touchedOf: <Valid extends object>(valid: Valid) =>
      Object.fromEntries(Object.entries(valid).filter(([name]) => touched().includes(name))) as Partial<Valid>,
    showProblems(problems): void {
      reported.set(problems);
      focusFirstProblem();
    },
  };
}

const differ = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

function clashWith(newer: Text | undefined): Text {
  return {
    en: `Changed meanwhile${newer ? ` to ${newer.en}` : ''}. Check your value`,
    ru: `Тем временем изменилось${newer ? `: ${newer.ru}` : ''}. Проверьте своё значение`,
  };
}

function rootOf(path: string): string {
  return path.replace(/\..*/, '');
}

function without(problems: Problems, names: string[]): Problems {
  return Object.fromEntries(Object.entries(problems).filter(([path]) => !names.includes(rootOf(path))));
}

/** Waits for the frame that draws the problems. Screens kept alive behind this one have no boxes. */
export function focusFirstProblem(): void {
  void afterPaint().then(() => {
    const problems = [...document.querySelectorAll('kv-field-problem.shown')];
    const field = problems.find((problem) => problem.getClientRects().length > 0)?.parentElement;
    field?.querySelector<HTMLElement>('input, textarea, select, button')?.focus({ preventScroll: true });
    field?.scrollIntoView({ block: 'center' });
  });
}
