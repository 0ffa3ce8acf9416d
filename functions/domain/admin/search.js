import { toSearchText } from '../text.js';

const MAX_PREFIX_LENGTH = 10;

const listWordPrefixes = word => {
  const characters = [...word].slice(0, MAX_PREFIX_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
};

/** The prefixes of each word of `name`. Firestore has no text search, so these are indexed. */
export const listSearchPrefixes = name => [
  ...new Set(toSearchText(name).split(' ').flatMap(listWordPrefixes)),
];

/** The most selective indexed prefix of `search`, or undefined when it has no words. */
export const getLongestPrefix = search =>
  listSearchPrefixes(search).sort((first, second) => second.length - first.length)[0];
