/** A house's number in its parts: «вл. 21А корп. 2 стр. 1 лит. Б». */
export interface HouseNumber {
  isPlot: boolean;
  /** With its letter, and a corner's or a range's other numbers: `21а`, `29/16`, `32-34`. */
  main: string;
  /** Each building within it: `к2с1`. */
  parts: string;
  /** St Petersburg's letter for each building of an address. */
  litera: string;
}

const LATIN = 'abcehkmoptxy';
const CYRILLIC = 'авсенкмортху';

/** Lower case, with ё as е, and the Latin letters that look Russian as those. The length stays the same. */
export function plainLetters(text: string): string {
  return text.replace(/[A-ZА-ЯЁa-zё–—−\\]/g, (character) => {
    const lower = character.toLowerCase();
    if (lower === 'ё') return 'е';
    if (lower === '\\') return '/';
    return '–—−'.includes(lower) ? '-' : (CYRILLIC[LATIN.indexOf(lower)] ?? lower);
  });
}

const LONG_MARKERS = 'корпус|корп|кор|строение|строен|стр-е|стр|сооружение|соор';
const MARKERS = `${LONG_MARKERS}|к|с`;
/** What may stand before a number: «д.», «дом №», «д. вл.». Its one group is the word for a plot. */
export const BEFORE_NUMBER = String.raw`(?:(?:домовладение|дом|двлд|д|здание|зд)[\s.]*(?:№\s*)?)?(?:(владение|влад|влд|вл|в)[\s.]*)?(?:№\s*)?`;
const START = new RegExp(String.raw`${BEFORE_NUMBER}(\d+)`, 'y');
const OTHER_NUMBER = /\s*([-/])\s*(\d+)/y;
const PART = new RegExp(
  String.raw`[\s,./-]*(${MARKERS})[\s.]*(?:№\s*)?(\d+(?:[-/]\d+)?(?:[а-я](?![а-я]|[\s.]*\d))?|[а-я](?![а-я]))`,
  'y',
);
const LITERA = /[\s,.]*лит(?:ера|ер)?[\s.]*["«]?([а-я]{1,2})(?![а-я])["»]?/y;
/** Apart from its number, a letter counts only where no word could begin with it, as one does in «14 г. Москва». */
const LETTER = new RegExp(
  String.raw`([а-я]{1,2}?)(?=$|[^а-я\d]|${MARKERS}|лит)|[\s,/-]+["«]?([а-я])["»]?(?=\.?\s*(?:$|[,/]|(?:${MARKERS})[\s.]*\d|лит))|\s([абеж])(?=\s)`,
  'y',
);
/** Names a building of an address, readably or not: «стр. 6», «корпус два», «бис». */
export const BUILDING = new RegExp(
  String.raw`(?<![а-я])(?:(?:${LONG_MARKERS}|лит|литер|литера)[\s.№]+[\dа-я]+|(?:${MARKERS})[\s.]*\d+|бис(?![а-я]))`,
);

/** Reads the number that starts at `from` in a text of `plainLetters`, and tells where it ends. */
export function readHouseNumber(text: string, from = 0): (HouseNumber & { end: number }) | undefined {
  let end = from;
  const take = (pattern: RegExp): (string | undefined)[] | undefined => {
    pattern.lastIndex = end;
    const match = pattern.exec(text);
    if (match) end = pattern.lastIndex;
    return match?.slice(1);
  };
  const [plot, first] = take(START) ?? [];
  if (!first) return undefined;

  const number = { isPlot: plot !== undefined, main: first, parts: '', litera: '' };
  for (let taken; ;) {
    if ((taken = take(LITERA))) number.litera = taken.join('');
    else if ((taken = take(PART)))
      number.parts += `${taken[0]?.startsWith('соор') ? 'соор' : taken[0]?.[0]}${taken[1]}`;
    else if (number.parts || number.litera) break;
    else if ((taken = take(OTHER_NUMBER) ?? (/\d$/.test(number.main) ? take(LETTER) : undefined))) {
      number.main += taken.join('');
    } else break;
  }
  return { ...number, end };
}

const exactKey = ({ isPlot, main, parts, litera }: HouseNumber): string =>
  `${isPlot ? 'вл' : ''}${main} ${parts} ${litera}`;

/** The number of a house on the map, or nothing if any of it cannot be read. */
export function storedNumber(written: string): HouseNumber | undefined {
  const text = plainLetters(written);
  const number = readHouseNumber(text);
  return number?.end === text.length ? number : undefined;
}

/** One spelling for a house: «17к1» and «17 корп. 1» have the same. */
export function houseKey(written: string): string {
  const number = storedNumber(written);
  return number ? exactKey(number) : plainLetters(written);
}

const loose = ({ main, litera }: HouseNumber): string => (main + litera).replaceAll('-', '/');

/** The numbers by which a house is also known on its street: 29 for the corner 29/16, and 32 or 34 for 32-34. */
function shortNumbers(main: string): string[] {
  // 12/7А and 12/7Б are two houses, and neither is 12.
  if (/\D$/.test(main)) return [];
  const [here = ''] = main.split('/');
  const range = here.split('-');
  const isRange = range.every((each, at) => at === 0 || parseInt(each) > parseInt(range[at - 1] ?? ''));
  return isRange ? [here, ...range] : [here];
}

/**
 * How far a house on the map is from the typed number: 0 for the same spelling, more for another name of the same
 * address, and nothing for another house. Litera А is the main building, which people leave out.
 */
export function houseGap(typed: HouseNumber, house: HouseNumber): number | undefined {
  if (typed.parts !== house.parts) return undefined;
  if (exactKey(typed) === exactKey(house)) return 0;
  if (loose(typed) === loose(house)) return 1;

  const isMain = ({ litera }: HouseNumber): boolean => litera === '' || litera === 'а';
  const isSameBuilding = typed.litera === house.litera || (isMain(typed) && isMain(house));
  if (!isSameBuilding) return undefined;
  if (typed.main.replaceAll('-', '/') === house.main.replaceAll('-', '/')) return 2;
  return shortNumbers(house.main).includes(typed.main) ? 3 : undefined;
}
