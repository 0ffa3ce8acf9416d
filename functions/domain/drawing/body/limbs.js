import { createTransform, getAngle, interpolatePoint, movePoint } from '../geometry.js';
import { PALETTE } from '../palette.js';
import { parsePath, traceCapsule, traceCurve, transformPath } from '../paths.js';
import { fillPath, inflatePath, outlinePath } from '../shapes.js';
import { BALL_OFFSET } from './skeleton.js';

const OUTLINE_WIDTH = 0.55;
const THIGH_RADII = { front: [9.2, 9.2, 7.8, 6.2], back: [10, 9, 7.6, 6.4], lit: [7.6, 6, 5, 4.4] };
const SHIN_RADII = {
  front: [6.2, 5.5, 4.8, 4.2],
  back: [6.4, 7.2, 5.8, 4.2],
  lit: [4.4, 4.4, 3.6, 2.6],
};

// The origin is the ankle.
const SHOES = {
  side: {
    upper: parsePath(
      'M-6,-6 C-6.8,-3 -5.8,0 -4.8,1.4 Q-1,-1 3.6,2.2 Q7,-1 11,-2.2 C15,-2.8 19,-3.4 19,-6 L11,-6 Z',
    ),
    sole: parsePath(
      'M-6.5,-5.8 L11,-5.8 L19.4,-5.6 Q19.6,-8 16,-8 L11,-8 L-5,-8 Q-6.8,-8 -6.5,-5.8 Z',
    ),
  },
  front: {
    upper: parsePath('M-4.6,-6 Q-5,-2 -3.6,1.4 Q0,-0.4 3.6,1.4 C5,-2 8.6,-2.6 8.6,-6 Z'),
    sole: parsePath('M-5,-5.8 L9,-5.8 Q9.4,-8 7,-8 L-3.6,-8 Q-5.4,-8 -5,-5.8 Z'),
  },
};

// The origin is the wrist, and the fingers point along +x.
const HANDS = {
  open: parsePath(
    'M-1,-2.6 C3,-3 5,-3.8 8,-3.5 L13.4,-2.5 C16.2,-1.8 16.2,0.9 13.8,1.4 L7.6,2.4 L9.8,4 C10.8,5.2 9.4,6.4 8.2,5.8 C5,5 3,3.6 -1,2.6 Z',
  ),
  flat: parsePath('M-1,-2.7 Q2,-3.2 5,-3 L16,-3 C18,-3 18,-0.8 16,-0.3 Q12,1.4 9,2 Q4,3 -1,2.7 Z'),
  grip: parsePath(
    'M-1,-2.6 C2,-3 4,-4.4 8,-4.2 C12,-4 12,0 11,2.4 C11,4.6 8,5 6,4.6 Q3,3.6 -1,2.6 Z',
  ),
};

/** Traces a sleeve or trouser leg from the limb's joint to a straight hem at `coverage` (0 to 1). */
const traceCuff = ({ joint, end }, coverage, frontRadii, backRadii) => {
  const angle = getAngle(joint, end);
  const getSide = (radii, sideAngle) =>
    radii.map((radius, index) => {
      const center = interpolatePoint(joint, end, (coverage * index) / (radii.length - 1));
      return movePoint(center, sideAngle, radius);
    });
  return traceCurve([
    ...getSide(frontRadii, angle + 90).reverse(),
    ...[135, 180, 225].map(offset => movePoint(joint, angle + offset, frontRadii[0])),
    ...getSide(backRadii, angle - 90),
  ]);
};

/** On the toes, the part of the shoe in front of the ball stays flat on the floor. */
const createShoeTransform = ({ end, tipAngle, isOnToes, target }) => {
  const toFoot = createTransform(end, tipAngle);
  if (!isOnToes) return toFoot;
  const toFloor = createTransform([target[0] - BALL_OFFSET[0], target[1] - BALL_OFFSET[1]]);
  return point => (point[0] > BALL_OFFSET[0] ? toFloor(point) : toFoot(point));
};

export const drawShoe = (leg, color, view = 'side') => {
  const toShoe = createShoeTransform(leg);
  return [
    outlinePath(transformPath(SHOES[view].upper, toShoe), color, PALETTE.metal, OUTLINE_WIDTH),
    fillPath(transformPath(SHOES[view].sole, toShoe), PALETTE.ink),
  ];
};

/** Each segment is drawn in its shade, then narrower in its color, which leaves a shadow behind. */
export const drawLeg = (leg, colors, view = 'side') => {
  const traceShin = backRadii => traceCuff(leg, 0.86, SHIN_RADII.front, backRadii);
  const traceThigh = backRadii => traceCapsule(leg.root, leg.joint, THIGH_RADII.front, backRadii);
  const ankle = traceCapsule(interpolatePoint(leg.joint, leg.end, 0.7), leg.end, [3.9, 3.4]);
  return [
    fillPath(ankle, colors.skin),
    ...drawShoe(leg, colors.shoe, view),
    fillPath(traceShin(SHIN_RADII.back), colors.shinShade),
    fillPath(traceThigh(THIGH_RADII.back), colors.thighShade),
    fillPath(traceShin(SHIN_RADII.lit), colors.shin),
    fillPath(traceThigh(THIGH_RADII.lit), colors.thigh),
  ];
};

export const drawArm = (arm, colors) => {
  const skin = [
    ...traceCapsule(arm.joint, arm.end, [3.8, 3.7, 2.6]),
    ...transformPath(HANDS[arm.hand ?? 'open'], createTransform(arm.end, arm.tipAngle)),
  ];
  const sleeve = [
    ...traceCapsule(interpolatePoint(arm.root, arm.joint, 0.06), arm.joint, [5.6, 5.3, 4.5]),
    ...traceCuff(arm, 0.55, [4.5, 4.6, 4.1], [4.5, 4.6, 4.1]),
  ];
  return [
    inflatePath(skin, colors.skinOutline, OUTLINE_WIDTH * 0.7),
    fillPath(skin, colors.skin),
    inflatePath(sleeve, colors.sleeveOutline, OUTLINE_WIDTH),
    fillPath(sleeve, colors.sleeve),
  ];
};
