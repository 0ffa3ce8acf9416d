import { getAngle, interpolatePoint, movePoint } from '../geometry.js';
import { traceCapsule, traceLine } from '../paths.js';
import { fillPath, inflatePath, strokePath } from '../shapes.js';

export const traceDigit = ({ joints, radii }) =>
  joints
    .slice(1)
    .flatMap((joint, index) => traceCapsule(joints[index], joint, radii.slice(index, index + 2)));

/** The outline starts partway along the first bone, so that the digit merges into its base. */
export const drawDigit = (digit, { fill, outline, outlineWidth }) => {
  const { joints, radii } = digit;
  const outlinePart = {
    joints: [interpolatePoint(joints[0], joints[1], 0.5), ...joints.slice(1)],
    radii: [(radii[0] + radii[1]) / 2 - outlineWidth, ...radii.slice(1)],
  };
  return [
    inflatePath(traceDigit(outlinePart), outline, outlineWidth),
    fillPath(traceDigit(digit), fill),
  ];
};

const traceJointCreases = ({ joints }) =>
  [1, 2].flatMap(index => {
    const angle = getAngle(joints[index - 1], joints[index]);
    return traceLine([90, -90].map(offset => movePoint(joints[index], angle + offset, 4)));
  });

/** Seen from the palm, a curled finger covers its own first bone and its joint creases. */
export const drawPalmSideFinger = (finger, style) => {
  const { joints, radii } = finger;
  const isCurled = joints[3][1] < joints[1][1];
  if (!isCurled)
    return [...drawDigit(finger, style), strokePath(traceJointCreases(finger), style.crease, 1.8)];
  const foldedPart = traceDigit({ joints: joints.slice(1), radii: radii.slice(1) });
  return [
    ...drawDigit(finger, style),
    inflatePath(foldedPart, style.outline, style.outlineWidth),
    fillPath(foldedPart, style.fill),
  ];
};
