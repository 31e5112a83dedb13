import type { Text } from '#shared/language/language';

export interface Option<T> {
  readonly value: T;
  readonly label: Text | string;
}

/** An option for each entry of a table of names. */
export function optionsOf<T extends string>(names: Readonly<Record<T, Text | string>>): Option<T>[] {
  return (Object.keys(names) as T[]).map((value) => ({ value, label: names[value] }));
}
