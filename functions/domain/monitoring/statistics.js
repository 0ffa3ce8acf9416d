export const calculateSum = values => values.reduce((sum, value) => sum + value, 0);

export const roundToTenth = value => Math.round(value * 10) / 10;

export const calculateMean = values => calculateSum(values) / values.length;

/** Null for an empty list. */
export const calculateMedian = values => {
  if (values.length === 0) return null;
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return calculateMean([sorted[Math.floor(middle)], sorted[Math.ceil(middle)]]);
};

/** Least-squares slope of `{ x, y }` points, which must have at least two distinct x values. */
export const calculateSlope = points => {
  const meanX = calculateMean(points.map(point => point.x));
  const meanY = calculateMean(points.map(point => point.y));
  const covariance = calculateSum(points.map(({ x, y }) => (x - meanX) * (y - meanY)));
  return covariance / calculateSum(points.map(({ x }) => (x - meanX) ** 2));
};
