export const PROGRESS_SAMPLES = Array.from({ length: 21 }, (_, index) => index / 20);

/** Returns the points that lie on the shapes' outlines, without the Bézier handles. */
export const getOutlinePoints = shapes =>
  shapes.flatMap(shape => shape.path ?? []).flatMap(segment => segment.points.slice(-1));

export const expectWithinRange = (values, [min, max]) => {
  expect(Math.min(...values)).toBeGreaterThanOrEqual(min);
  expect(Math.max(...values)).toBeLessThanOrEqual(max);
};
