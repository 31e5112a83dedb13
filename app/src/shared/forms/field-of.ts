import { computed } from '@angular/core';
import type { Field, Problem } from './form';

/** A field that belongs to no form: what is entered takes effect at once. */
export function fieldOf<T>(read: () => T, set: (value: T) => void, problem?: () => Problem | undefined): Field<T> {
  return { value: computed(read), set, problem: computed(() => problem?.()), setUnreadable: () => undefined };
}
