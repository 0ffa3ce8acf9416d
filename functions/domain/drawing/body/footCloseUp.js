import { createTransform, getAngle, getDistance, movePoint } from '../geometry.js';
import { PALETTE } from '../palette.js';
import { traceCapsule, traceEllipse, traceLine, tracePolygon } from '../paths.js';
import { fillPath, strokePath, transformShapes } from '../shapes.js';
import { drawSilhouette } from '../silhouette.js';
import { drawShoe } from './limbs.js';

const CUFF_DISTANCE = 5.7;
const CUFF_RADIUS = 4.2;
const CUFF_FLARE_ANGLE = 4;

/** Returns where a ray from `start`, inside the circle, meets the circle. */
const intersectCircle = (start, angle, { center, radius }) => {
  const [along, across] = movePoint(
    [0, 0],
    getAngle(start, center) - angle,
    getDistance(start, center),
  );
  return movePoint(start, angle, along + Math.sqrt(radius ** 2 - across ** 2));
};

/** Traces the trouser leg as far as the rim, so that the close-up needs no clip path. */
const traceTrouserLeg = (hemCenter, angle, rim) => {
  const getHemPoint = side => movePoint(hemCenter, angle + 90, side * CUFF_RADIUS);
  const getRimPoint = side =>
    intersectCircle(getHemPoint(side), angle + side * CUFF_FLARE_ANGLE, rim);
  return tracePolygon([getHemPoint(-1), ...[-1, 0, 1].map(getRimPoint), getHemPoint(1)]);
};

const drawFoot = (leg, colors, rim) => {
  const angle = getAngle(leg.end, leg.joint);
  const hemCenter = movePoint(leg.end, angle, CUFF_DISTANCE);
  return [
    fillPath(traceCapsule(hemCenter, leg.end, [3.7, 3.4]), colors.skin),
    fillPath(traceTrouserLeg(hemCenter, angle, rim), colors.shin),
    ...drawShoe(leg, colors.shoe),
  ];
};

/** Magnifies the feet around the scene point `focus`, for movements too small to read otherwise. */
export const drawFootCloseUp = (closeUp, { skeleton, silhouetteSkeleton, colors }) => {
  const { center, radius, focus, zoom, sides, floorSpan } = closeUp;
  const toCloseUp = createTransform(center, 0, zoom);
  const rim = { center: focus, radius: radius / zoom };
  const drawFeet = source =>
    sides.flatMap(side => drawFoot(source[`${side}Leg`], colors[side], rim));
  const contents = [
    ...(floorSpan
      ? [strokePath(traceLine(floorSpan.map(x => [x, -0.7])), PALETTE.surfaceEdge, 1.4)]
      : []),
    ...(silhouetteSkeleton ? drawSilhouette(drawFeet(silhouetteSkeleton)) : []),
    ...drawFeet(skeleton),
  ];
  return [
    fillPath(traceEllipse(center, radius), PALETTE.white),
    ...transformShapes(contents, ([x, y]) => toCloseUp([x - focus[0], y - focus[1]]), zoom),
    strokePath(traceEllipse(center, radius), PALETTE.accent, 1.6),
  ];
};
