const MAX_REMEMBERED = 2000;

/** For work on texts that a file repeats in every row. Its results must not be changed. */
export function remembered<Result>(work: (text: string) => Result): (text: string) => Result {
  const known = new Map<string, Result>();
  return (text) => {
    if (known.has(text)) return known.get(text) as Result;
    if (known.size === MAX_REMEMBERED) known.clear();
    const result = work(text);
    known.set(text, result);
    return result;
  };
}
