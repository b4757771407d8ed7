import { join } from 'node:path';
import anyAscii from 'any-ascii';
import { openSync } from 'fontkit';
import { BRAND_ASSETS_DIRECTORY } from '../http/registerAssets.js';

const BRAND_FONT_DIRECTORY = join(BRAND_ASSETS_DIRECTORY, 'fonts');
const FALLBACK_FONT_DIRECTORY = join(import.meta.dirname, '../../fonts');

const REGULAR_FONT_PATH = join(
  BRAND_FONT_DIRECTORY,
  'PlusJakartaSans-Medium.ttf',
);
const BOLD_FONT_PATH = join(BRAND_FONT_DIRECTORY, 'PlusJakartaSans-Bold.ttf');

// The brand font is Latin only. DejaVu adds Greek, Cyrillic, Arabic and Hebrew;
// Unifont is coarse, but has every script of Unicode's basic plane.
const FALLBACK_FONT_PATHS = ['DejaVuSans.ttf', 'Unifont.otf'].map(fileName =>
  join(FALLBACK_FONT_DIRECTORY, fileName),
);

const RIGHT_TO_LEFT_WORD = '[\\p{scx=Arabic}\\p{scx=Hebrew}]+';
const RIGHT_TO_LEFT_PHRASE = new RegExp(
  `(${RIGHT_TO_LEFT_WORD}(?: ${RIGHT_TO_LEFT_WORD})*)`,
  'u',
);

// Parsing a font takes longer than rendering an invoice, so documents share them.
const fontsByPath = new Map();

function loadFont(path) {
  if (!fontsByPath.has(path)) {
    const font = openSync(path);
    // fontkit keeps the characters that a glyph was first loaded for. An "O"
    // first loaded as a part of "Ö" has none, and would be missing from the
    // searchable text of every later document.
    font.characterSet.forEach(codePoint => font.glyphForCodePoint(codePoint));
    fontsByPath.set(path, font);
  }
  return fontsByPath.get(path);
}

function hasGlyphs(font, text) {
  return [...text].every(character =>
    font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
}

function findFont(text, isBold) {
  const path = [
    isBold ? BOLD_FONT_PATH : REGULAR_FONT_PATH,
    ...FALLBACK_FONT_PATHS,
  ].find(fontPath => hasGlyphs(loadFont(fontPath), text));
  return path && loadFont(path);
}

function createRun(text, isBold) {
  const font = findFont(text, isBold);
  if (font) {
    return { text, font };
  }
  const lastFont = loadFont(FALLBACK_FONT_PATHS.at(-1));
  const printableText = text.replace(/./gsu, character =>
    hasGlyphs(lastFont, character) ? character : anyAscii(character),
  );
  return { text: printableText, font: findFont(printableText, isBold) };
}

export function getRegularFont() {
  return loadFont(REGULAR_FONT_PATH);
}

/**
 * Cuts one paragraph into `{ text, font, isRightToLeft }`, each with the first
 * font that has its glyphs. A character that no font has is transliterated.
 */
export function splitIntoFontRuns(text, isBold) {
  return text
    .normalize()
    .split(RIGHT_TO_LEFT_PHRASE)
    .filter(Boolean)
    .map(part => ({
      ...createRun(part, isBold),
      isRightToLeft: RIGHT_TO_LEFT_PHRASE.test(part),
    }));
}
