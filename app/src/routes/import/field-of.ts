import { computed, signal } from '@angular/core';
import type { Field } from '../../shared/forms/form';

/** A field for a choice that takes effect at once and cannot be wrong. */
export function fieldOf<T>(read: () => T, set: (value: T) => void): Field<T> {
  return { value: computed(read), set, problem: signal(undefined), setUnreadable: () => undefined };
}
