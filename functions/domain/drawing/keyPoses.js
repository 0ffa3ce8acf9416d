/** The harmonic mean keeps the curve monotone: a value that two key poses share does not move. */
const getSlope = (changeBefore, changeAfter) =>
  changeBefore * changeAfter > 0
    ? (2 * changeBefore * changeAfter) / (changeBefore + changeAfter)
    : 0;

/** Evaluates a cubic Hermite spline through evenly spaced `values`. */
const interpolateNumbers = (values, progress) => {
  const position = progress * (values.length - 1);
  const index = Math.min(Math.floor(position), values.length - 2);
  const fraction = position - index;
  const changes = values.slice(1).map((value, valueIndex) => value - values[valueIndex]);
  const change = changes[index];
  const startSlope = getSlope(changes[index - 1] ?? change, change);
  const endSlope = getSlope(change, changes[index + 1] ?? change);
  return (
    values[index] +
    startSlope * fraction +
    (3 * change - 2 * startSlope - endSlope) * fraction ** 2 +
    (startSlope + endSlope - 2 * change) * fraction ** 3
  );
};

const interpolateValues = (values, progress) => {
  const [first] = values;
  if (typeof first === 'number') return interpolateNumbers(values, progress);
  if (typeof first !== 'object') return first;
  const interpolateKey = key =>
    interpolateValues(
      values.map(value => value[key]),
      progress,
    );
  if (Array.isArray(first)) return first.map((_, index) => interpolateKey(index));
  return Object.fromEntries(Object.keys(first).map(key => [key, interpolateKey(key)]));
};

/** Returns the pose at `progress` (0 to 1). Each key pose overrides fields of `basePose`. */
export const getPose = ({ basePose, keyPoses }, progress) =>
  interpolateValues(
    keyPoses.map(keyPose => ({ ...basePose, ...keyPose })),
    progress,
  );
