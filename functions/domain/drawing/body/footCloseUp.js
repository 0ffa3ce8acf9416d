import { createTransform, interpolatePoint } from '../geometry.js';
import { PALETTE } from '../palette.js';
import { traceCapsule, traceEllipse, traceLine } from '../paths.js';
import { drawSilhouette, fillPath, outlinePath, strokePath, transformShapes } from '../shapes.js';
import { drawShoe } from './limbs.js';

const drawFoot = (leg, colors) => {
  const getShinPoint = fraction => interpolatePoint(leg.end, leg.joint, fraction);
  return [
    fillPath(traceCapsule(getShinPoint(0.2), leg.end, [3.8, 3.4]), colors.skin),
    fillPath(traceCapsule(getShinPoint(0.3), getShinPoint(0.2), [4.5, 4.3]), colors.shin),
    ...drawShoe(leg, colors.shoe),
  ];
};

/** Magnifies the feet around the scene point `focus`, for movements too small to read otherwise. */
export const drawFootCloseUp = (closeUp, { skeleton, silhouetteSkeleton, colors }) => {
  const { center, radius, focus, zoom, sides, floorSpan } = closeUp;
  const toCloseUp = createTransform(center, 0, zoom);
  const drawFeet = source => sides.flatMap(side => drawFoot(source[`${side}Leg`], colors[side]));
  const contents = [
    ...(floorSpan
      ? [strokePath(traceLine(floorSpan.map(x => [x, -0.7])), PALETTE.surfaceEdge, 1.4)]
      : []),
    ...(silhouetteSkeleton ? drawSilhouette(drawFeet(silhouetteSkeleton), PALETTE.startPose) : []),
    ...drawFeet(skeleton),
  ];
  return [
    outlinePath(traceEllipse(center, radius), PALETTE.white, PALETTE.accent, 1.2),
    ...transformShapes(contents, ([x, y]) => toCloseUp([x - focus[0], y - focus[1]]), zoom),
  ];
};
