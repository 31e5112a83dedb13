import { isValidPhoneNumber } from 'libphonenumber-js';

const DASH = String.raw`[\u2010-\u2015-]`;
const SEPARATOR = String.raw`(?:[\s()._]|${DASH}){0,3}`;
const TEN_DIGITS = String.raw`\(?[3489](?:${SEPARATOR}\d){9}`;
/** A colon follows a phone's own number in «Тел.1:», and at least two digits in a cadastral number. */
const standingAlone = (digits: string): RegExp =>
  new RegExp(String.raw`(?<![\d+]|\d\d:|:\d:)(?:${digits})(?!:?\d)`, 'giu');

const PHONE_WITH_PREFIX = standingAlone(
  String.raw`\+7(?:${SEPARATOR}\d){10}|\+\d(?:${SEPARATOR}\d){9,12}|[78]${SEPARATOR}${TEN_DIGITS}`,
);
/** A company's tax number has ten digits, as a phone has. */
const TAX_NUMBER = String.raw`(?<=(?<!\p{L})ИНН(?:/КПП| \p{L}{1,20})?(?:[\s:№]|${DASH}){0,3})\d{10}`;
const PHONE_WITH_AREA_CODE = standingAlone(`(?!${TAX_NUMBER})${TEN_DIGITS}`);

const ANNOUNCEMENT = String.raw`(?<!\p{L})(?:тел\.?|факс|телефон[ыу]?(?: для \p{L}{1,10})?|(?:по)?звонит[еь]|phone|call)(?: ?\d:)?(?:[\s:!]|${DASH}){0,3}`;
const OPENING_HOURS = String.raw`\d[.-][03]0${DASH}\d\d[.-][03]0`;
const UNIT = String.raw`\s?(?:₽|(?:м|кв|метр\p{L}*|руб\p{L}*)(?!\p{L}))`;
const LAST_TWO_PAIRS = String.raw`${DASH}\d\d${DASH}\d\d(?!\d|${DASH}\d|${UNIT})`;
/** Without an area code, digits are a phone only when they are grouped as one, or announced as one. */
const LOCAL_PHONE = new RegExp(
  [
    String.raw`(?<![\p{L}\d]|\d${DASH})[2-9]\d\d${LAST_TWO_PAIRS}`,
    String.raw`(?<=${ANNOUNCEMENT})(?!${OPENING_HOURS})[2-9](?:(?:[ .]|${DASH})?\d){4,6}(?![:\d]|${UNIT})`,
    // «Т.» is also a tonne, so the digits must be grouped as well.
    String.raw`(?<=(?<!\p{L})т\.\s?)[2-9]\d?${LAST_TWO_PAIRS}`,
  ].join('|'),
  'giu',
);

const SIZED_THINGS = String.raw`(?<!\p{L})(?:площад\p{L}{1,3}|метражи?|нарезка|офисы|кабинеты|блоки|секции|боксы|склады)`;
const ROUND_SIZE = String.raw`[1-9]\d{0,3}[05]`;
const SIZE = String.raw`[1-9]\d{1,4}`;
/** Areas in a row: round numbers after a word such as «офисы», or any numbers before their unit. */
const LIST_OF_AREAS = new RegExp(
  [
    String.raw`(?<=${SIZED_THINGS}:?\s)${ROUND_SIZE}(?:(?: |${DASH})${ROUND_SIZE}){2,9}(?!(?: |${DASH})?\d)`,
    String.raw`(?<!\d${SEPARATOR})${SIZE}(?: ${SIZE}){2,9}(?=\s?(?:м[²2]|кв\.?\s?м))`,
  ].join('|'),
  'giu',
);
const SUM_IN_THOUSANDS = /^\+?\d{1,3}(?:[\s.]\d{3})+$/u;

/** A plus sign is proof enough: a foreign number's length is unknown, so its match may take in the digits after it. */
function isPhone(digits: string): boolean {
  return (
    !SUM_IN_THOUSANDS.test(digits) && (digits.startsWith('+') || isValidPhoneNumber(digits.replace(/\D/g, ''), 'RU'))
  );
}

export function phonesIn(text: string): string[] {
  const phones = new Set<string>();
  let rest = text.replace(LIST_OF_AREAS, '…');
  // The surest form goes first, so that an office's number before a phone does not swallow its first digits.
  for (const form of [PHONE_WITH_PREFIX, PHONE_WITH_AREA_CODE]) {
    rest = rest.replace(form, (digits) => {
      if (!isPhone(digits)) return digits;
      phones.add(digits);
      return '…';
    });
  }
  return [...phones, ...(rest.match(LOCAL_PHONE) ?? [])];
}
