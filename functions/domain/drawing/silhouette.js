import { PALETTE } from './palette.js';
import { fillPath } from './shapes.js';

const splitContours = path => {
  const contours = [];
  path.forEach(segment => {
    if (segment.command === 'M') contours.push([]);
    contours[contours.length - 1].push(segment);
  });
  return contours;
};

/** Uses the sign of the shoelace formula. */
const isClockwise = contour => {
  const points = contour.flatMap(segment => segment.points);
  const doubledArea = points.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    return sum + x * nextY - nextX * y;
  }, 0);
  return doubledArea < 0;
};

/** Merges the filled shapes into one path per winding: opposite windings would cancel in one path. */
export const drawSilhouette = shapes => {
  const clockwise = [];
  const counterclockwise = [];
  shapes
    .filter(shape => shape.fill !== 'none')
    .flatMap(shape => splitContours(shape.path))
    .forEach(contour => (isClockwise(contour) ? clockwise : counterclockwise).push(...contour));
  return [clockwise, counterclockwise]
    .filter(path => path.length > 0)
    .map(path => fillPath(path, PALETTE.startPose));
};
