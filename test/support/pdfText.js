// Reads the text back out of a PDF that PDFKit wrote. It is not a general PDF parser.
import { inflateSync } from 'node:zlib';

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(match => match.slice(1));

const readStream = object =>
  inflateSync(Buffer.from(object.match(/stream\n(.*)\nendstream/s)[1], 'latin1')).toString(
    'latin1',
  );

const followReference = (objects, object, key) =>
  objects.get(object.match(new RegExp(`/${key} (\\d+) 0 R`))[1]);

const decodeUtf16 = hexadecimal =>
  Buffer.from(hexadecimal.replaceAll(' ', ''), 'hex').swap16().toString('utf16le');

/** The text of each glyph, indexed by glyph id. */
const readGlyphTexts = (objects, font) =>
  listMatches(readStream(followReference(objects, font, 'ToUnicode')), /\[(.*)\]/g)
    .flatMap(([range]) => listMatches(range, /<(.*?)>/g))
    .map(([hexadecimal]) => decodeUtf16(hexadecimal));

const readPageText = (objects, page) => {
  const resources = followReference(objects, page, 'Resources');
  const glyphTextsByFont = Object.fromEntries(
    listMatches(resources, /\/(F\d+) (\d+) 0 R/g).map(([name, id]) => [
      name,
      readGlyphTexts(objects, objects.get(id)),
    ]),
  );
  const content = readStream(followReference(objects, page, 'Contents'));
  const readBlock = ([block]) => {
    const glyphTexts = glyphTextsByFont[block.match(/\/(F\d+) /)?.[1]];
    const glyphIds = listMatches(block, /<(\w+)>/g).flatMap(([run]) => run.match(/.{4}/g));
    return glyphIds.map(glyphId => glyphTexts[parseInt(glyphId, 16)]).join('');
  };
  return listMatches(content, /^BT$(.*?)^ET$/gms)
    .map(readBlock)
    .join('');
};

/** The text of each page, with no separator between paragraphs or cells. */
export const readPdfPages = ({ base64 }) => {
  const source = Buffer.from(base64, 'base64').toString('latin1');
  const objects = new Map(listMatches(source, /^(\d+) 0 obj\n(.*?)\nendobj$/gms));
  const pageIds = listMatches(source.match(/\/Kids \[(.*?)\]/)[1], /(\d+) 0 R/g);
  return pageIds.map(([id]) => readPageText(objects, objects.get(id)));
};

export const readPdfText = file => readPdfPages(file).join('\n');
