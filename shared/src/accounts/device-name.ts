/** The first that matches wins: every browser also claims to be those after it. */
const BROWSERS = Object.entries({
  Kvadrat: /; wv\)|\(i(Phone|Pad)(?!.*Safari)/,
  Yandex: /YaBrowser/,
  Edge: /Edg/,
  Opera: /OPR/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
});

const SYSTEMS = Object.entries({
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  Linux: /Linux/,
});

/** Such as "Chrome, Android". Empty when the User-Agent names nothing familiar. */
export function deviceName(userAgent: string): string {
  return [BROWSERS, SYSTEMS].flatMap((known) => known.find(([, sign]) => sign.test(userAgent))?.[0] ?? []).join(', ');
}
