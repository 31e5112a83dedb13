/** Makes a value when it is first wanted. An `Intl` object made as its module loads would delay every screen. */
export function lazily<T extends object>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}
