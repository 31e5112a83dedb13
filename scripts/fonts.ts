import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

// Cuts Inter down to the letters and weights in use. As shipped, the rouble sign alone comes in an 83 kB file.

const INTER = 'node_modules/@fontsource-variable/inter';
const FOLDER = 'app/src/shared/theme/fonts';

const between = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

const LETTERS = {
  latin: `${between(0x20, 0x7e)}\u00a0\u2009\u202f§©«°±²³·»×÷–—‘’“”„•…‹›€↑↓−`,
  cyrillic: `${between(0x400, 0x45f)}№`,
  'latin-ext': '₽',
};

for (const [subset, letters] of Object.entries(LETTERS)) {
  const whole = readFileSync(`${INTER}/files/inter-${subset}-wght-normal.woff2`);
  const cut = await subsetFont(whole, letters, {
    targetFormat: 'woff2',
    variationAxes: { wght: { min: 400, max: 700 } },
  });
  writeFileSync(`${FOLDER}/inter-${subset}.woff2`, cut);
}
copyFileSync(`${INTER}/LICENSE`, `${FOLDER}/LICENSE`);
