// Writes the Inter subsets in assets/fonts. Phones draw any other character with a system font.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/inter/package.json'));

const SOURCE_WEIGHTS = { Regular: '400Regular', SemiBold: '600SemiBold', Bold: '700Bold' };

/** Inclusive ranges of code points. */
const CODE_POINT_RANGES: [number, number][] = [
  [0x0020, 0x017f], // Basic Latin, Latin-1 and Latin Extended-A
  [0x018f, 0x0192], // Azerbaijani Ə, and ƒ
  [0x01a0, 0x01a1], // Vietnamese Ơ
  [0x01af, 0x01b0], // Vietnamese Ư
  [0x0218, 0x021b], // Romanian Ș and Ț
  [0x0259, 0x0259], // Azerbaijani ə
  [0x02bb, 0x02bc], // Modifier apostrophes
  [0x0300, 0x030c], // Combining accents
  [0x0384, 0x03ce], // Greek
  [0x0400, 0x045f], // Cyrillic
  [0x0490, 0x0491], // Ukrainian Ґ
  [0x1e9e, 0x1e9e], // German ẞ
  [0x1ea0, 0x1ef9], // Vietnamese
  [0x2000, 0x203a], // Spaces and punctuation
  [0x20a0, 0x20bf], // Currency signs
  [0x2116, 0x2122], // № and ™
  [0x2190, 0x2193], // Arrows
  [0x2212, 0x2212], // Minus sign
  [0x2248, 0x2265], // Comparison signs
];

const SUBSET_OPTIONS = {
  // Default text shaping and tabular figures. Other features and their alternate glyphs are dropped.
  keepFeatures: ['ccmp', 'locl', 'kern', 'mark', 'mkmk', 'calt', 'tnum'],
  // The license and its URL.
  preserveNameIds: [13, 14],
  noHinting: true,
};

async function subsetFonts() {
  const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
  ).join('');

  for (const [styleName, weight] of Object.entries(SOURCE_WEIGHTS)) {
    const font = await readFile(`${SOURCE_DIRECTORY}/${weight}/Inter_${weight}.ttf`);
    const subset = await subsetFont(font, characters, SUBSET_OPTIONS);
    await writeFile(`assets/fonts/Inter-${styleName}.ttf`, subset);
  }
  await copyFile(`${SOURCE_DIRECTORY}/LICENSE_FONT`, 'assets/fonts/OFL.txt');
}

void subsetFonts();
