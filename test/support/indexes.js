import { readFileSync } from 'node:fs';

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL'];
const ARRAY_OPERATORS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

const { indexes } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

const listFilters = where => {
  if (!where) return [];
  if (where.compositeFilter) return where.compositeFilter.filters.flatMap(listFilters);
  const { field, op } = where.fieldFilter ?? where.unaryFilter;
  return [{ fieldPath: field.fieldPath, op }];
};

const formatField = ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`;

// The fields that are matched exactly may come in any order; the sorted ones may not.
const formatIndex = ({ collectionGroup, fields }, matchFieldCount) => {
  const names = fields.map(formatField);
  const matchNames = names.slice(0, matchFieldCount).sort();
  return [collectionGroup, ...matchNames, ...names.slice(matchFieldCount)].join();
};

/**
 * Returns the composite index that `query` needs and firestore.indexes.json lacks, or null.
 * The emulator does not enforce indexes, so a missing one would fail only in production.
 */
export const findMissingIndex = query => {
  const sortFields = (query.orderBy ?? [])
    .filter(({ field }) => field.fieldPath !== '__name__')
    .map(({ field, direction }) => ({ fieldPath: field.fieldPath, order: direction }));
  const matchFields = [];
  for (const { fieldPath, op } of listFilters(query.where)) {
    if (fieldPath === '__name__' || sortFields.some(field => field.fieldPath === fieldPath))
      continue;
    if (ARRAY_OPERATORS.includes(op)) matchFields.push({ fieldPath, arrayConfig: 'CONTAINS' });
    else if (EQUALITY_OPERATORS.includes(op)) matchFields.push({ fieldPath, order: 'ASCENDING' });
    else sortFields.push({ fieldPath, order: sortFields.at(-1)?.order ?? 'ASCENDING' });
  }
  const fields = [...matchFields, ...sortFields];
  // Firestore serves these from its automatic single-field indexes.
  if (sortFields.length === 0 || fields.length === 1) return null;
  const required = {
    collectionGroup: query.from[0].collectionId,
    queryScope: 'COLLECTION',
    fields,
  };
  const requiredText = formatIndex(required, matchFields.length);
  return indexes.some(index => formatIndex(index, matchFields.length) === requiredText)
    ? null
    : required;
};
