// An interval is `{ startAt, endAt }` and excludes its end, so intervals that touch do not overlap.

const compareByStart = (first, second) => first.startAt - second.startAt;

export const doIntervalsOverlap = (first, second) =>
  first.startAt < second.endAt && second.startAt < first.endAt;

export const containsInterval = (outer, inner) =>
  outer.startAt <= inner.startAt && inner.endAt <= outer.endAt;

/** Sorts `intervals` and joins those that overlap or touch. */
export const mergeIntervals = intervals => {
  const merged = [];
  for (const { startAt, endAt } of [...intervals].sort(compareByStart)) {
    const previous = merged[merged.length - 1];
    if (previous && startAt <= previous.endAt) previous.endAt = Math.max(previous.endAt, endAt);
    else merged.push({ startAt, endAt });
  }
  return merged;
};

/** Returns the parts of `intervals` that none of `excludedIntervals` covers. */
export const subtractIntervals = (intervals, excludedIntervals) => {
  const exclusions = mergeIntervals(excludedIntervals);
  return intervals.flatMap(interval => {
    const parts = [];
    let { startAt } = interval;
    for (const exclusion of exclusions.filter(other => doIntervalsOverlap(interval, other))) {
      parts.push({ startAt, endAt: exclusion.startAt });
      startAt = exclusion.endAt;
    }
    parts.push({ startAt, endAt: interval.endAt });
    return parts.filter(part => part.startAt < part.endAt);
  });
};
