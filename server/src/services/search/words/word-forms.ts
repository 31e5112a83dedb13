const NOUN_ENDINGS = 'а я о е ы и у ю ь й ом ем ой ей ью ов ев ам ям ах ях ами ями ье ья ьи ьем ьям ьях ьями ьев';
const ADJECTIVE_ENDINGS = 'ый ий ая яя ое ее ые ие ого его ому ему ым им ую юю ых их ыми ими';
const ENDINGS = ['', ...`${NOUN_ENDINGS} ${ADJECTIVE_ENDINGS}`.split(' ')];

const SHORTEST_STEM = 3;

/** участок, but участка; окон, but окна. */
const WITH_FLEETING_VOWEL = /^(.+[^аеиоуыэюя])[ое]([кцн])$/;
const WITHOUT_FLEETING_VOWEL = /^(.+[^аеиоуыэюя])([кцн])$/;

/**
 * A Russian noun or adjective with every case ending, of which only the real forms will be found in any text.
 * Snowball's stemmer is of no use here: it takes ресторан, подвал and терминал for verbs and parts them from their forms.
 */
export function formsOf(word: string): Set<string> {
  const forms = new Set([word]);
  if (!/^[а-я]+$/.test(word)) return forms;

  const stems = ENDINGS.filter((ending) => word.endsWith(ending) && word.length - ending.length >= SHORTEST_STEM).map(
    (ending) => word.slice(0, word.length - ending.length),
  );
  for (const stem of new Set([...stems, ...stems.filter((each) => each === word).map(withoutFleetingVowel)])) {
    for (const ending of ENDINGS) forms.add(stem + ending);
    for (const vowel of 'ое') forms.add(stem.replace(WITHOUT_FLEETING_VOWEL, `$1${vowel}$2`));
  }
  return forms;
}

function withoutFleetingVowel(word: string): string {
  return word.replace(WITH_FLEETING_VOWEL, '$1$2');
}
