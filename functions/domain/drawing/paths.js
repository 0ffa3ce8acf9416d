// A path is a list of { command, points }, with SVG's absolute M, L, Q, C and Z commands.
// Generated contours run counterclockwise, so concatenated paths fill as their union.
import { getAngle, getDistance, interpolatePoint, mirrorPoint, movePoint } from './geometry.js';

const HANDLE_RATIO = 0.345;
const CAP_ANGLES = [-45, 0, 45];
const ELLIPSE_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];
const CLOSE = { command: 'Z', points: [] };

/** Parses path data in which each point is written as `x,y`. */
export const parsePath = data =>
  data.match(/[MLQCZ][^MLQCZ]*/g).map(segment => ({
    command: segment[0],
    points: (segment.slice(1).match(/\S+/g) ?? []).map(point => point.split(',').map(Number)),
  }));

export const transformPath = (path, transform) =>
  path.map(({ command, points }) => ({ command, points: points.map(transform) }));

export const addMirrorImage = path => [...path, ...transformPath(path, mirrorPoint)];

export const traceLine = points =>
  points.map((point, index) => ({ command: index === 0 ? 'M' : 'L', points: [point] }));

export const tracePolygon = points => [...traceLine(points), CLOSE];

/** The first and last of `points` are not drawn: they set the tangents at the ends. */
const traceSpline = points => [
  { command: 'M', points: [points[1]] },
  ...points.slice(3).map((next, index) => {
    const [previous, start, end] = points.slice(index, index + 3);
    const handleLength = getDistance(start, end) * HANDLE_RATIO;
    const startHandle = movePoint(start, getAngle(previous, end), handleLength);
    const endHandle = movePoint(end, getAngle(next, start), handleLength);
    return { command: 'C', points: [startHandle, endHandle, end] };
  }),
];

export const traceCurve = points => traceSpline([points[0], ...points, ...points.slice(-1)]);

export const traceClosedCurve = points => [
  ...traceSpline([...points.slice(-1), ...points, ...points.slice(0, 2)]),
  CLOSE,
];

export const traceEllipse = ([centerX, centerY], radiusX, radiusY = radiusX) =>
  transformPath(
    traceClosedCurve(ELLIPSE_ANGLES.map(angle => movePoint([0, 0], angle, 1))),
    ([x, y]) => [centerX + x * radiusX, centerY + y * radiusY],
  );

export const traceRectangle = ([left, bottom], [right, top], radius = 0) => [
  { command: 'M', points: [[right - radius, bottom]] },
  {
    command: 'Q',
    points: [
      [right, bottom],
      [right, bottom + radius],
    ],
  },
  { command: 'L', points: [[right, top - radius]] },
  {
    command: 'Q',
    points: [
      [right, top],
      [right - radius, top],
    ],
  },
  { command: 'L', points: [[left + radius, top]] },
  {
    command: 'Q',
    points: [
      [left, top],
      [left, top - radius],
    ],
  },
  { command: 'L', points: [[left, bottom + radius]] },
  {
    command: 'Q',
    points: [
      [left, bottom],
      [left + radius, bottom],
    ],
  },
  CLOSE,
];

/** Traces a round-ended, tapered segment. The radii are evenly spaced from `start` to `end`. */
export const traceCapsule = (start, end, leftRadii, rightRadii = leftRadii) => {
  const angle = getAngle(start, end);
  const getSide = (radii, sideAngle) =>
    radii.map((radius, index) =>
      movePoint(interpolatePoint(start, end, index / (radii.length - 1)), sideAngle, radius),
    );
  const getCap = (center, capAngle, radius) =>
    CAP_ANGLES.map(offset => movePoint(center, capAngle + offset, radius));
  return traceClosedCurve([
    ...getSide(rightRadii, angle - 90),
    ...getCap(end, angle, leftRadii[leftRadii.length - 1]),
    ...getSide(leftRadii, angle + 90).reverse(),
    ...getCap(start, angle + 180, leftRadii[0]),
  ]);
};
