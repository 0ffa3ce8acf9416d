import { ENTRIES, listKeys } from './resources';

const BRITISH_SPELLINGS =
  /\b(cancell(ed|ing)|labelled|colours?|behaviours?|centres?|licences?|programmes?|practis(e|ing)|grey)\b/i;
const INFORMAL_PRONOUNS = /(?<!\p{L})(tú|tus?|te|ti|contigo)(?!\p{L})/iu;
const NON_GLOSSARY_TERMS =
  /(?<!\p{L})(visitas?|cumplimiento|puntuaci(ón|ones)|condición|app)(?!\p{L})/iu;

// A singular form may spell its count out in one language only.
const listVariables = (key, text) =>
  (text.match(/{{.+?}}/g) ?? []).filter(
    variable => !(key.endsWith('_one') && variable === '{{count}}'),
  );

const mapVariables = entries =>
  Object.fromEntries(entries.map(([key, text]) => [key, new Set(listVariables(key, text))]));

const listMatchingEntries = (entries, pattern) => entries.filter(([, text]) => pattern.test(text));

describe.each(Object.entries(ENTRIES))('%s texts', (_name, { en, es }) => {
  const keys = listKeys(en);

  test('both languages have the same keys', () => {
    expect(listKeys(es).sort()).toEqual([...keys].sort());
  });

  test('both languages interpolate the same variables', () => {
    expect(mapVariables(es)).toEqual(mapVariables(en));
  });

  test('no text is blank', () => {
    expect(listMatchingEntries([...en, ...es], /^\s*$/)).toEqual([]);
  });

  test('no two files define the same key', () => {
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  test('no key is a text in one file and a group in another', () => {
    expect(keys.filter(key => keys.some(other => other.startsWith(`${key}.`)))).toEqual([]);
  });

  test('every plural has both forms', () => {
    const listStems = suffix =>
      keys
        .filter(key => key.endsWith(suffix))
        .map(key => key.slice(0, -suffix.length))
        .sort();
    expect(listStems('_one')).toEqual(listStems('_other'));
  });

  test('English uses US spelling', () => {
    expect(listMatchingEntries(en, BRITISH_SPELLINGS)).toEqual([]);
  });

  test('Spanish uses no informal pronoun', () => {
    expect(listMatchingEntries(es, INFORMAL_PRONOUNS)).toEqual([]);
  });

  test('Spanish uses the glossary in docs/languages.md', () => {
    expect(listMatchingEntries(es, NON_GLOSSARY_TERMS)).toEqual([]);
  });
});
