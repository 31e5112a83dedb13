import { signal, type Signal, type WritableSignal } from '@angular/core';
import type { Field } from '../../shared/forms/form';

/** A field with no form and no rules: a choice that takes effect at once. */
export function fieldOver<T>(target: WritableSignal<T>, shown: Signal<T> = target): Field<T> {
  return {
    value: shown,
    problem: signal(undefined),
    set: (value) => target.set(value),
    setUnreadable: () => undefined,
  };
}
