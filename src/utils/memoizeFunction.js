/** Caches every result without eviction, so use it only for a bounded set of JSON arguments. */
export const memoizeFunction = compute => {
  const results = new Map();
  return (...args) => {
    const key = JSON.stringify(args);
    if (!results.has(key)) results.set(key, compute(...args));
    return results.get(key);
  };
};
