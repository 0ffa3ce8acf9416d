import { FieldPath } from 'firebase-admin/firestore';
import { Refusal } from '../../domain/Refusal.js';
import { idField } from '../../domain/fields.js';

export const DEFAULT_PAGE_SIZE = 20;
const SWEEP_PAGE_SIZE = 100;

export const encodeCursor = (sortValue, id) =>
  Buffer.from(JSON.stringify([sortValue, id])).toString('base64url');

const decodeCursor = cursor => {
  try {
    const [sortValue, id] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return { sortValue, id: idField.required().validateSync(id) };
  } catch {
    throw new Refusal('invalidValue', { field: 'cursor' });
  }
};

/** Reads one page, sorted by the `orderBy` field (if given) and then by document id. */
export const queryPage = async (
  { store },
  query,
  { orderBy, direction = 'asc', cursor, pageSize = DEFAULT_PAGE_SIZE },
) => {
  let pageQuery = orderBy ? query.orderBy(orderBy, direction) : query;
  pageQuery = pageQuery.orderBy(FieldPath.documentId(), direction).limit(pageSize + 1);
  if (cursor) {
    const { sortValue, id } = decodeCursor(cursor);
    pageQuery = orderBy ? pageQuery.startAfter(sortValue, id) : pageQuery.startAfter(id);
  }
  const records = await store.query(pageQuery);
  const items = records.slice(0, pageSize);
  const lastItem = items.at(-1);
  const hasMore = records.length > pageSize;
  return { items, nextCursor: hasMore ? encodeCursor(lastItem[orderBy], lastItem.id) : null };
};

/**
 * Calls `processRecord` for every match, one page at a time. A query with a range filter names that
 * field as `orderBy`. A failed record does not block the rest; the first failure is thrown last.
 */
export const forEachRecord = async (context, query, { orderBy, pageSize }, processRecord) => {
  const options = { orderBy, pageSize: pageSize ?? SWEEP_PAGE_SIZE };
  const errors = [];
  let cursor = null;
  do {
    const page = await queryPage(context, query, { ...options, cursor });
    for (const record of page.items) {
      try {
        await processRecord(record);
      } catch (error) {
        errors.push(error);
      }
    }
    cursor = page.nextCursor;
  } while (cursor);
  if (errors.length > 0) throw errors[0];
};
