import { createTransform, getAngle } from './geometry.js';
import { PALETTE } from './palette.js';
import { parsePath, transformPath } from './paths.js';
import { inflatePath, strokePath } from './shapes.js';

const ARROWHEAD = parsePath('M-1,-7.5 L12,0 L-1,7.5 Z');

const traceArrowhead = (from, to) =>
  transformPath(ARROWHEAD, createTransform(to, getAngle(from, to)));

/** Draws in frame units, so that an arrow has the same weight at every camera scale. */
export const drawArrow = ({ path, isTwoWay }, toFrame) => {
  const shaft = transformPath(parsePath(path), toFrame);
  const points = shaft.flatMap(segment => segment.points);
  const heads = [
    ...traceArrowhead(...points.slice(-2)),
    ...(isTwoWay ? traceArrowhead(points[1], points[0]) : []),
  ];
  return [
    inflatePath(heads, PALETTE.white, 3.5),
    strokePath(shaft, PALETTE.white, 10),
    strokePath(shaft, PALETTE.arrow, 6),
    inflatePath(heads, PALETTE.arrow, 1.5),
  ];
};
