const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’]/g;

export const collapseWhitespace = text => text.replace(/\s+/g, ' ').trim();

/** Removes the differences that a search ignores: case, accents, apostrophes and separators. */
export const toSearchText = text =>
  collapseWhitespace(
    text
      .normalize('NFD')
      .replace(COMBINING_MARKS, '')
      .replace(APOSTROPHES, '')
      .replace(/[-,]/g, ' ')
      .toLowerCase(),
  );

/** True when `text` contains every word of `query`, in any order. */
export const matchesSearch = (text, query) => {
  const searchText = toSearchText(text);
  return toSearchText(query)
    .split(' ')
    .every(word => searchText.includes(word));
};
