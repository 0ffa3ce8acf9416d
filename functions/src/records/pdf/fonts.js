import { fileURLToPath } from 'node:url';
import { openSync } from 'fontkit';
import robotoFonts from 'pdfmake/fonts/Roboto.js';

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const LINE_BREAKS = /\r\n|[\r\v\f\u2028\u2029]/g;
// pdfmake takes quadratic time to wrap a word that is longer than a line.
const LONG_WORD_PARTS = /\S{200}(?=\S)/gu;

const getFontPath = fileName =>
  fileURLToPath(new URL(`../../../fonts/${fileName}`, import.meta.url));

/** In order of preference. Roboto adds Vietnamese, Greek and Cyrillic. */
export const FONTS = {
  Figtree: { normal: getFontPath('Figtree-Regular.ttf'), bold: getFontPath('Figtree-Bold.ttf') },
  ...robotoFonts,
};

const FONT_FACES = Object.entries(FONTS).map(([name, paths]) => ({
  name,
  face: openSync(paths.normal),
}));

const createRun = character => {
  if (character === '\n') return { text: character, font: 'Figtree' };
  const codePoint = character.codePointAt(0);
  const font = FONT_FACES.find(({ face }) => face.hasGlyphForCodePoint(codePoint))?.name;
  if (font) return { text: character, font };
  const hexadecimal = codePoint.toString(16).toUpperCase().padStart(4, '0');
  return { text: /\s/.test(character) ? ' ' : `[U+${hexadecimal}]`, font: 'Figtree' };
};

const normalizeText = text =>
  text
    .normalize('NFC')
    .replace(LINE_BREAKS, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LONG_WORD_PARTS, '$&\n');

const splitByFont = text => {
  const runs = [];
  for (const character of normalizeText(text)) {
    const run = createRun(character);
    if (run.font === runs.at(-1)?.font) runs.at(-1).text += run.text;
    else runs.push(run);
  }
  return runs;
};

/**
 * pdfmake has no font fallback. This splits every `text` under `node` into runs by font, and
 * writes a character that no font has as its code point, "[U+674E]".
 */
export const assignFonts = node => {
  if (Array.isArray(node)) return node.map(assignFonts);
  if (node === null || typeof node !== 'object') return node;
  if (typeof node.text === 'string') {
    // Runs nested in another text array do not inherit `bold`.
    return { ...node, text: splitByFont(node.text).map(run => ({ ...run, bold: node.bold })) };
  }
  return Object.fromEntries(Object.entries(node).map(([key, value]) => [key, assignFonts(value)]));
};
