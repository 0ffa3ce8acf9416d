import { createTransform, getAngle, interpolatePoint, movePoint, toRadians } from '../geometry.js';
import { PALETTE } from '../palette.js';
import {
  traceCapsule,
  traceCurve,
  traceEllipse,
  traceLine,
  tracePolygon,
  traceRectangle,
} from '../paths.js';
import { fillPath, inflatePath, outlinePath, strokePath, transformShapes } from '../shapes.js';
import { solveHandSkeleton } from './handSkeleton.js';

const OUTLINE_WIDTH = 1.4;
const HIGHLIGHT_WIDTH = 6;
const THUMB_RADII = [19, 13, 11, 9.4];
const FINGER_TAPER = [1.05, 0.97, 0.88, 0.8];
const SLEEVE_START = -34;
const MAX_PALM_VIEW_YAW = 45;

const traceDigit = (joints, radii) =>
  joints
    .slice(1)
    .flatMap((joint, index) => traceCapsule(joints[index], joint, radii.slice(index, index + 2)));

const getFingerRadii = finger => FINGER_TAPER.map(ratio => ratio * finger.radius);

/** The outline starts partway along the first segment, so that the digit merges into its base. */
const drawDigit = (joints, radii, character) => {
  const outlineJoints = [interpolatePoint(joints[0], joints[1], 0.5), ...joints.slice(1)];
  const outlineRadii = [(radii[0] + radii[1]) / 2 - OUTLINE_WIDTH / 2, ...radii.slice(1)];
  return [
    inflatePath(traceDigit(outlineJoints, outlineRadii), character.skinLine, OUTLINE_WIDTH),
    fillPath(traceDigit(joints, radii), character.skin),
  ];
};

const traceJointCreases = ({ joints }) =>
  [1, 2].flatMap(index => {
    const angle = getAngle(joints[index - 1], joints[index]);
    return traceLine([90, -90].map(offset => movePoint(joints[index], angle + offset, 4)));
  });

const traceHandParts = ({ fingers, thumb, palm }) => ({
  fingers: fingers.flatMap(finger => traceDigit(finger.joints, getFingerRadii(finger))),
  index: traceDigit(fingers[3].joints, getFingerRadii(fingers[3])),
  thumb: traceDigit(thumb, THUMB_RADII),
  web: traceCapsule(thumb[1], interpolatePoint(palm[4].center, palm[5].center, 0.4), [10, 12]),
  palm: palm.flatMap(({ center, radius }, index) => {
    const next = palm[(index + 1) % palm.length];
    return traceCapsule(center, next.center, [radius, next.radius]);
  }),
});

const drawBall = ({ center, radii }) =>
  outlinePath(traceEllipse(center, ...radii), PALETTE.cloth, PALETTE.clothShade, 2);

const drawTable = (wristRadius, forearmLength) => [
  fillPath(traceRectangle([wristRadius + 10, -52], [wristRadius + 110, -36]), PALETTE.woodShade),
  fillPath(
    traceRectangle([wristRadius + 2, -forearmLength], [wristRadius + 18, -18], 3),
    PALETTE.wood,
  ),
];

export const drawHandScene = (drawing, { pose, silhouettePose }) => {
  const { character, yaw, highlight, forearmLength, rotation = 0, hasTable } = drawing;
  const skeleton = solveHandSkeleton(pose, yaw);
  const parts = traceHandParts(skeleton);
  const wristRadius = 17 + 9 * Math.cos(toRadians(yaw));
  const forearm = traceCapsule([0, -4], [0, SLEEVE_START], [wristRadius, wristRadius + 1]);
  const sleeve = traceRectangle(
    [-wristRadius - 5, -forearmLength],
    [wristRadius + 5, SLEEVE_START],
    3,
  );
  const wholeHand = [...forearm, ...Object.values(parts).flat()];
  const silhouetteParts = silhouettePose && traceHandParts(solveHandSkeleton(silhouettePose, yaw));
  const isPalmView = yaw < MAX_PALM_VIEW_YAW;
  const drawFinger = finger => drawDigit(finger.joints, getFingerRadii(finger), character);
  const creases = [
    ...skeleton.creases.flatMap(traceCurve),
    ...skeleton.fingers.flatMap(traceJointCreases),
  ];
  const shapes = [
    ...(hasTable ? drawTable(wristRadius, forearmLength) : []),
    ...(silhouetteParts
      ? [fillPath(Object.values(silhouetteParts).flat(), PALETTE.startPose)]
      : []),
    inflatePath(
      highlight.flatMap(part => parts[part]),
      PALETTE.highlight,
      HIGHLIGHT_WIDTH,
    ),
    inflatePath(wholeHand, character.skinLine, OUTLINE_WIDTH),
    fillPath(wholeHand, character.skin),
    fillPath(tracePolygon(skeleton.palm.map(({ center }) => center)), character.skin),
    ...skeleton.fingers.slice(0, 3).flatMap(drawFinger),
    ...(pose.ball ? [drawBall(pose.ball)] : []),
    ...drawFinger(skeleton.fingers[3]),
    ...(isPalmView ? [strokePath(creases, character.skinShade, 1.8)] : []),
    ...drawDigit(skeleton.thumb, THUMB_RADII, character),
    fillPath(sleeve, character.shirt),
  ];
  return transformShapes(shapes, createTransform([0, 0], rotation));
};
