import { distance } from 'fastest-levenshtein';

const CYRILLIC = 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя';
const LATIN = "a b v g d e e zh z i y k l m n o p r s t u f kh ts ch sh shch ' y ' e yu ya".split(' ');
const RUSSIAN_NAME = /^[А-ЯЁ][а-яё][А-ЯЁа-яё\d -]*$/;
const FOREIGN_SPELLING = /ньск|[сцз]ьк|[гкхцж]ь$|шч|тс$|ъ$|ь[аоуы]/;

/** Where the alias nearest the Latin name is another language's, or none is Cyrillic. Model-checked above 20,000 people. */
const CORRECTIONS: Record<string, string> = {
  Moscow: 'Москва',
  'Saint Petersburg': 'Санкт-Петербург',
  Bratsk: 'Братск',
  'Chertanovo Yuzhnoye': 'Чертаново Южное',
  Elektrogorsk: 'Электрогорск',
  Elektrougli: 'Электроугли',
  Elista: 'Элиста',
  Kolomna: 'Коломна',
};

const romanise = (name: string): string =>
  name.toLowerCase().replace(/[а-яё]/g, (letter) => LATIN[CYRILLIC.indexOf(letter)] ?? '');

const sounds = (latin: string): string =>
  latin
    .replace(/'/g, '')
    .replace(/y[eo]/g, 'e')
    .replace(/[iy]y\b/g, 'y');

/** Of aliases that sound alike, the Russian one has the letters that a round trip through Latin loses. */
function difference(alias: string, latinName: string): number {
  const lostLetters = alias.match(/[цщьёйы]/gi)?.length ?? 0;
  const misspelling = FOREIGN_SPELLING.test(alias) ? 10 : 0;
  return 100 * distance(sounds(romanise(alias)), sounds(latinName.toLowerCase())) + misspelling - lostLetters;
}

/** GeoNames does not say which language an alias is in, so we take the one that reads most like the Latin name. */
export function russianName(latinName: string, aliases: string[]): string | undefined {
  const candidates = aliases.filter((alias) => RUSSIAN_NAME.test(alias));
  return CORRECTIONS[latinName] ?? candidates.sort((a, b) => difference(a, latinName) - difference(b, latinName))[0];
}
