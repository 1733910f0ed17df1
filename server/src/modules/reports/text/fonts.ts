import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { openSync, type Font } from 'fontkit';

export type FontWeight = 400 | 600 | 700;

const INTER_DIRECTORY = fileURLToPath(new URL('../../../../assets/fonts/', import.meta.url));
const INTER_STYLES = { 400: 'Regular', 600: 'SemiBold', 700: 'Bold' };

/** The Fontsource family and subset for the characters that Inter lacks, in order of preference. */
const FALLBACK_FONTS = [
  ['noto-emoji', 'emoji'],
  ['noto-sans-arabic', 'arabic'],
  ['noto-sans-hebrew', 'hebrew'],
  ['noto-sans-devanagari', 'devanagari'],
  ['noto-sans-thai', 'thai'],
  ['noto-sans-sc', 'chinese-simplified'],
  ['noto-sans-kr', 'korean'],
];

/** Joiners, variation selectors and direction marks, which need no glyph. */
const IGNORABLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

const require = createRequire(import.meta.url);
const fontsByPath = new Map<string, Font>();

export function getDefaultFontPath(weight: FontWeight): string {
  return `${INTER_DIRECTORY}Inter-${INTER_STYLES[weight]}.ttf`;
}

function listFontPaths(weight: FontWeight): string[] {
  return [
    getDefaultFontPath(weight),
    ...FALLBACK_FONTS.map(([family, subset]) =>
      require.resolve(`@fontsource/${family}/files/${family}-${subset}-${weight}-normal.woff`),
    ),
  ];
}

const fontPathsByWeight = {
  400: listFontPaths(400),
  600: listFontPaths(600),
  700: listFontPaths(700),
};

function loadFont(fontPath: string): Font {
  const font = fontsByPath.get(fontPath) ?? (openSync(fontPath) as Font);
  fontsByPath.set(fontPath, font);
  return font;
}

/** Returns the path of the first font that covers `grapheme`, or Inter's when none does. */
export function findFontPath(grapheme: string, weight: FontWeight): string {
  const characters = [...grapheme.replace(IGNORABLE_CHARACTERS, '')];
  const coversGrapheme = (fontPath: string) =>
    characters.every(character =>
      loadFont(fontPath).hasGlyphForCodePoint(character.codePointAt(0)!),
    );
  return fontPathsByWeight[weight].find(coversGrapheme) ?? getDefaultFontPath(weight);
}
