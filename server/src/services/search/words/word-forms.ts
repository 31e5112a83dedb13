const NOUN_ENDINGS = 'а я о е ы и у ю ь й ом ем ой ей ью ов ев ам ям ах ях ами ями ье ья ьи ьем ьям ьях ьями ьев';
const ADJECTIVE_ENDINGS = 'ый ий ая яя ое ее ые ие ого его ому ему ым им ую юю ых их ыми ими';
const ENDINGS = new Set(['', ...`${NOUN_ENDINGS} ${ADJECTIVE_ENDINGS}`.split(' ')]);

const SHORTEST_STEM = 3;

/** участок, but участка; окон, but окна. */
const WITH_FLEETING_VOWEL = /^(.+[^аеиоуыэюя])[ое]([кцн])$/;
const WITHOUT_FLEETING_VOWEL = /^(.+[^аеиоуыэюя])([кцн])$/;

/** A word's forms are these, and each stem with each ending. */
export interface Forms {
  whole: string[];
  stems: string[];
}

/**
 * A Russian noun or adjective with every case ending, of which only the real forms will be found in any text.
 * Snowball's stemmer is of no use here: it takes ресторан, подвал and терминал for verbs and parts them from their forms.
 */
export function formsOf(word: string): Forms {
  if (word.length < SHORTEST_STEM || !/^[а-я]+$/.test(word)) return { whole: [word], stems: [] };

  const stems = new Set([withoutFleetingVowel(word)]);
  for (let length = SHORTEST_STEM; length <= word.length; length++)
    if (ENDINGS.has(word.slice(length))) stems.add(word.slice(0, length));
  const whole = [...stems].flatMap((stem) => {
    const [, start, last] = WITHOUT_FLEETING_VOWEL.exec(stem) ?? [];
    return start && last ? [`${start}о${last}`, `${start}е${last}`] : [];
  });
  return { whole, stems: [...stems] };
}

export function isAmong(term: string, { whole, stems }: Forms): boolean {
  return whole.includes(term) || stems.some((stem) => term.startsWith(stem) && ENDINGS.has(term.slice(stem.length)));
}

function withoutFleetingVowel(word: string): string {
  return word.replace(WITH_FLEETING_VOWEL, '$1$2');
}
