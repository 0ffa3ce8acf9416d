import en from '../../../src/assets/locale/en';
import es from '../../../src/assets/locale/es';

const listEntries = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => listEntries(child, [...path, key]));

const englishEntries = en.flatMap(bundle => listEntries(bundle));
const spanishEntries = es.flatMap(bundle => listEntries(bundle));

// A singular form may spell its count out in one language only.
const mapPlaceholders = entries =>
  Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{(?!count)\w+}}/g))]));

test('Spanish has the same keys and placeholders as English', () => {
  expect(mapPlaceholders(spanishEntries)).toEqual(mapPlaceholders(englishEntries));
});

test('no two areas define the same key', () => {
  const keys = englishEntries.map(([key]) => key);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
