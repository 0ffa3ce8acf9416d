// Body scenes are in centimeters, with the floor at y = 0. Upright, the figure faces +x.
import {
  createTransform,
  getAngle,
  getDistance,
  interpolatePoint,
  mirrorPoint,
  movePoint,
  toDegrees,
} from '../geometry.js';

const TRUNK_LENGTH = 47;
const FRONT_HIP_OFFSET = 8.5;
const FRONT_SHOULDER_OFFSET = 17;

/** The ball of the foot, relative to the ankle. */
export const BALL_OFFSET = [11, -8];

// `bendSign` is the direction of flexion. `tipOffset` is the neutral angle of the foot or hand.
export const LEG = { upperLength: 42, lowerLength: 41, bendSign: -1, tipOffset: 90 };
export const ARM = { upperLength: 28, lowerLength: 25, bendSign: 1, tipOffset: 0 };
// Seen from the front, a flexed knee shortens the leg and does not move sideways.
const FRONT_LEG = { ...LEG, bendSign: 0 };

const solveForward = (root, { angle, flexion = 0, tipFlexion = 0 }, bones) => {
  const joint = movePoint(root, angle, bones.upperLength);
  const lowerAngle = angle + flexion * bones.bendSign;
  const end = movePoint(joint, lowerAngle, bones.lowerLength);
  return { root, joint, end, tipAngle: lowerAngle + bones.tipOffset + tipFlexion };
};

const findJoint = (root, end, { upperLength, lowerLength, bendSign }) => {
  const distance = getDistance(root, end);
  const reach = upperLength + lowerLength;
  if (distance >= reach || bendSign === 0) return interpolatePoint(root, end, upperLength / reach);
  const cosine =
    (upperLength ** 2 + distance ** 2 - lowerLength ** 2) / (2 * upperLength * distance);
  return movePoint(
    root,
    getAngle(root, end) - bendSign * toDegrees(Math.acos(cosine)),
    upperLength,
  );
};

const solveInverse = (root, { target, tipAngle = 0, isOnToes }, bones) => {
  const end = isOnToes ? createTransform(target, tipAngle + 180)(BALL_OFFSET) : target;
  return { root, joint: findJoint(root, end, bones), end, tipAngle };
};

const solveLimb = (root, limbPose, bones) => {
  const solve = limbPose.target ? solveInverse : solveForward;
  return { ...limbPose, ...solve(root, limbPose, bones) };
};

/** The trunk pivots on the `shoulder` when the pose gives one, and otherwise on the `hip`. */
export const solveSideSkeleton = pose => {
  const hip = pose.shoulder ? movePoint(pose.shoulder, pose.trunkAngle, -TRUNK_LENGTH) : pose.hip;
  const shoulder = movePoint(hip, pose.trunkAngle, TRUNK_LENGTH);
  return {
    ...pose,
    hip,
    shoulder,
    nearLeg: solveLimb(hip, pose.nearLeg, LEG),
    farLeg: solveLimb(hip, pose.farLeg, LEG),
    nearArm: solveLimb(shoulder, pose.nearArm, ARM),
    farArm: solveLimb(shoulder, pose.farArm, ARM),
  };
};

/** The near limbs are on the viewer's right. The far limbs are posed and solved mirrored in x. */
export const solveFrontSkeleton = pose => {
  const toNearSide = createTransform(pose.hip);
  const toFarSide = createTransform(mirrorPoint(pose.hip));
  const legRoot = [FRONT_HIP_OFFSET, 0];
  const armRoot = [FRONT_SHOULDER_OFFSET, TRUNK_LENGTH];
  return {
    ...pose,
    nearLeg: solveLimb(toNearSide(legRoot), pose.nearLeg, FRONT_LEG),
    farLeg: solveLimb(toFarSide(legRoot), pose.farLeg, FRONT_LEG),
    nearArm: solveLimb(toNearSide(armRoot), pose.nearArm, ARM),
    farArm: solveLimb(toFarSide(armRoot), pose.farArm, ARM),
  };
};
