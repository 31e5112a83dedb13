const SHORTEST_STEM = 3;

const MASCULINE = 'ый ий ого его ому ему ым им ом ем';
const FEMININE = 'ая яя ой ей ую юю';
const NEUTER = 'ое ее ого его ому ему ым им ом ем';
const PLURAL = 'ые ие ых их ым им ыми ими';

type Paradigm = [dictionaryEnding: RegExp, endings: string];

/** The first that fits. A name keeps its gender, so the station «Тверская» is not the district «Тверской». */
const PARADIGMS: Paradigm[] = [
  [/(ый|ий|ой)$/, MASCULINE],
  [/(ая|яя)$/, FEMININE],
  [/(ое|ее)$/, NEUTER],
  [/(?<=[нт])ие$/, 'ия ию ием ии ий иям иях иями'],
  [/(ые|ие)$/, PLURAL],
  [/а$/, 'ы и е у ой ей ам ах ами'],
  [/я$/, 'и е ю ей й ям ях ями'],
  [/[ьй]$/, 'и я ю е ем ью ей ев ям ях ями'],
  [/(?<=[нт])о$/, 'а у е ом ам ах ами'],
  [/[ое]$/, 'а я у ю е ом ем'],
  [/[ыи]$/, ' ов ей ам ям ах ях ами ями'],
  [/(?<=[^аеиоуыэюя])$/, 'а у е ом ем ы и ов ев ей ам ах ами'],
];
const ANY_GENDER: Paradigm = [/(ый|ий|ой)$/, [MASCULINE, FEMININE, NEUTER, PLURAL].join(' ')];

/** A word in its dictionary form with every ending that it may take. Some are no real forms, and nobody types those. */
export function declensionsOf(word: string, isName: boolean): string[] {
  if (/^[a-z]{3,}$/.test(word)) return isName ? [word] : [word, `${word}s`];
  const paradigms = isName ? PARADIGMS : [ANY_GENDER, ...PARADIGMS];
  const [ending, endings] = (/^[а-я]+$/.test(word) && paradigms.find(([each]) => each.test(word))) || [];
  if (!ending || !endings) return [word];
  const stem = word.replace(ending, '');
  if (stem.length < (isName ? 2 : SHORTEST_STEM)) return [word];
  // Потолок, but потолки; Череповец, but в Череповце.
  const stems = new Set([stem, word === stem ? stem.replace(/(?<=..[^аеиоуыэюя])[ое]([кц])$/, '$1') : stem]);
  return [word, ...[...stems].flatMap((each) => endings.split(' ').map((tail) => each + tail))];
}

export const isAdjective = (word: string): boolean => /(ый|ий|ой|ая|яя|ое|ые)$/.test(word);
