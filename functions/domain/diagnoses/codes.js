// A letter, then 2 to 6 letters or digits. Only chapter QA has a letter in second position.
const CODE_PATTERN = /^([A-Z]\d[A-Z\d]|QA\d)(\.[A-Z\d]{1,4})?$/;
const CATEGORY_LENGTH = 3;

/** Codes typed from habit that are no longer billable, with the prefix that is usually meant. */
export const REPLACED_CODES = { 'M72.2': 'M67.A0' };

/** Converts typed text to the stored form of an ICD-10-CM code: " m5450" becomes "M54.50". */
export const normalizeCode = text => {
  const characters = text.replace(/[\s.,-]/g, '').toUpperCase();
  const category = characters.slice(0, CATEGORY_LENGTH);
  const subcategory = characters.slice(CATEGORY_LENGTH);
  return subcategory ? `${category}.${subcategory}` : category;
};

export const isWellFormedCode = code => CODE_PATTERN.test(code);
