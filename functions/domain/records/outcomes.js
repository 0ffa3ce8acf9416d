import { assessChange } from '../outcomes/change.js';
import { isInPeriod } from './report.js';

/**
 * Each measure scored in `period`, with its last score there. `change` is null unless that score
 * follows the baseline.
 */
export const summarizePeriodOutcomes = (outcomeSeries, period) =>
  outcomeSeries.flatMap(series => {
    const { baseline } = series;
    const latest = series.points.filter(point => isInPeriod(point.date, period)).pop();
    if (!latest) return [];
    if (latest.date === series.latest.date) return [series];
    const change =
      latest.date > baseline.date ? assessChange(series, baseline.score, latest.score) : null;
    return [{ ...series, latest, change }];
  });
