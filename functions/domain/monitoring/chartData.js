import { addDays, getWeekStart } from '../time.js';
import { DAYS_PER_WEEK } from './dates.js';
import { calculateMean, roundToTenth } from './statistics.js';

const RANGE_WEEK_COUNTS = { fourWeeks: 4, twelveWeeks: 12, all: null };
const MAX_BAR_COUNT = 12;
const MAX_POINT_COUNT = 12 * DAYS_PER_WEEK;

export const CHART_RANGES = Object.keys(RANGE_WEEK_COUNTS);

export const hasChartData = ({ weeks, painPoints, outcomes }) =>
  [weeks, painPoints, outcomes].some(series => series.length > 0);

/** The Monday on which `range` starts. For 'all', a string that sorts before every date. */
export const getRangeStart = (range, today) => {
  const weekCount = RANGE_WEEK_COUNTS[range];
  return weekCount ? addDays(getWeekStart(today), (1 - weekCount) * DAYS_PER_WEEK) : '';
};

/** At most `maxGroupCount` groups of equal size. The first group holds any remainder. */
const splitIntoGroups = (items, maxGroupCount) => {
  const groupSize = Math.ceil(items.length / maxGroupCount);
  const groups = [];
  for (let endIndex = items.length; endIndex > 0; endIndex -= groupSize) {
    groups.unshift(items.slice(Math.max(0, endIndex - groupSize), endIndex));
  }
  return groups;
};

/** One bar per week, or per group of weeks when they would not fit on a phone. */
export const createAdherenceBars = weeks =>
  splitIntoGroups(weeks, MAX_BAR_COUNT).map(group => {
    const percents = group.flatMap(week => week.percent ?? []);
    return {
      date: group[0].weekStart,
      weekCount: group.length,
      percent: percents.length === 0 ? null : Math.round(calculateMean(percents)),
      isPartial: group.some(week => week.isPartial),
    };
  });

/** Averages adjacent `{ date, value }` points until the line fits on a phone. */
export const downsamplePoints = points =>
  splitIntoGroups(points, MAX_POINT_COUNT).map(group => ({
    date: group[group.length - 1].date,
    value: calculateMean(group.map(point => point.value)),
  }));

/** The means of the first and the last points: up to seven each, and never the same point twice. */
export const compareFirstAndLast = points => {
  const count = Math.min(DAYS_PER_WEEK, Math.floor(points.length / 2));
  const values = points.map(point => point.value);
  return {
    first: roundToTenth(calculateMean(values.slice(0, count))),
    last: roundToTenth(calculateMean(values.slice(-count))),
  };
};

/** The measure's own range, or for an open-ended measure a round range around `scores`. */
export const getScoreAxis = ({ min, max }, scores) => {
  if (min !== null && max !== null) return { min, max };
  const [lowest, highest] = [Math.min(0, ...scores), Math.max(0, ...scores)];
  const step = 2 * 10 ** Math.floor(Math.log10((highest - lowest || 1) / 5));
  return { min: Math.floor(lowest / step) * step, max: (Math.floor(highest / step) + 1) * step };
};
