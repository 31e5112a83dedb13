const MAX_WORD_LENGTH = 40;

/** Runs of letters and digits, in lower case, with ё as е and without stress marks. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/\u00ad|\u0301/g, '');
  const words = plain.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => (word.length > MAX_WORD_LENGTH ? word.slice(0, MAX_WORD_LENGTH) : word));
}

/** One spelling for a name: «Ростов-на-Дону» and «ростов на дону» have the same. */
export function nameKey(name: string): string {
  return wordsOf(name).join(' ');
}
