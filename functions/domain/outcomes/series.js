// A series is one patient's scores on one measure, in the form that the summary document stores.
import { assessChange } from './change.js';
import { getMeasure } from './measures.js';

// Together these limits keep the summary under Firestore's 1 MiB document size.
export const MAX_SERIES_COUNT = 20;
export const MAX_POINT_COUNT = 750;

const toPoint = ({ date, score }) => ({ date, score });

const toReference = outcome => ({ outcomeId: outcome.id, ...toPoint(outcome) });

export const findSeries = (seriesList, measureId) =>
  seriesList.find(series => getMeasure(series).id === measureId);

/** Returns `series` with `outcome` inserted by date. `series` is undefined for a first score. */
export const addToSeries = (series, outcome) => {
  const points = series?.points ?? [];
  const earlierPoints = points.filter(point => point.date <= outcome.date);
  const laterPoints = points.filter(point => point.date > outcome.date);
  const activityNames = outcome.activities?.map(activity => activity.name);
  return {
    instrument: outcome.instrument,
    customMeasure: outcome.customMeasure,
    activityNames: activityNames ?? series?.activityNames ?? [],
    baseline: !series || outcome.isBaseline ? toReference(outcome) : series.baseline,
    latest: laterPoints.length === 0 ? toReference(outcome) : series.latest,
    points: [...earlierPoints, toPoint(outcome), ...laterPoints].slice(-MAX_POINT_COUNT),
  };
};

/** Undefined for no `outcomes`. When none has `isBaseline`, the earliest is the baseline. */
export const buildSeries = outcomes =>
  [...outcomes]
    .sort(
      (first, second) =>
        first.date.localeCompare(second.date) || first.createdAt - second.createdAt,
    )
    .reduce(addToSeries, undefined);

/** Adds the measure's properties, and `change`, which is null until a score follows the baseline. */
export const describeSeries = series => {
  const measure = getMeasure(series);
  const { baseline, latest } = series;
  const hasFollowUp = latest.outcomeId !== baseline.outcomeId;
  return {
    ...measure,
    ...series,
    change: hasFollowUp ? assessChange(measure, baseline.score, latest.score) : null,
  };
};

/** The change from the baseline of `series`, or null for an outcome that does not follow it. */
export const assessOutcome = (series, outcome) => {
  const { baseline } = series;
  const isFollowUp = outcome.id !== baseline.outcomeId && outcome.date >= baseline.date;
  return isFollowUp ? assessChange(getMeasure(series), baseline.score, outcome.score) : null;
};
