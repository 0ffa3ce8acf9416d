import { createTransform, interpolatePoint, toRadians } from '../geometry.js';
import { PALETTE } from '../palette.js';
import { traceCapsule, traceCurve, traceEllipse, tracePolygon, traceRectangle } from '../paths.js';
import { fillPath, inflatePath, outlinePath, strokePath, transformShapes } from '../shapes.js';
import { drawDigit, drawPalmSideFinger, traceDigit } from './digits.js';
import { solveHandSkeleton } from './handSkeleton.js';

const SLEEVE_START = -34;
const MAX_PALM_VIEW_YAW = 45;

const tracePalm = ({ thumb, palm }) => [
  ...traceCapsule(thumb.joints[1], interpolatePoint(palm[4].center, palm[5].center, 0.4), [10, 12]),
  ...palm.flatMap(({ center, radius }, index) => {
    const next = palm[(index + 1) % palm.length];
    return traceCapsule(center, next.center, [radius, next.radius]);
  }),
];

const traceHand = skeleton => [
  ...tracePalm(skeleton),
  ...[...skeleton.fingers, skeleton.thumb].flatMap(traceDigit),
];

const getPartStyle = ({ character, highlight }, part) => ({
  fill: character.skin,
  crease: character.skinShade,
  ...(highlight.includes(part)
    ? { outline: PALETTE.highlight, outlineWidth: 2.6 }
    : { outline: character.skinLine, outlineWidth: 1.4 }),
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

const drawHand = (drawing, pose, wristRadius) => {
  const skeleton = solveHandSkeleton(pose, drawing.yaw);
  const isPalmView = drawing.yaw < MAX_PALM_VIEW_YAW;
  const drawFinger = isPalmView ? drawPalmSideFinger : drawDigit;
  const style = getPartStyle(drawing, 'wrist');
  const forearm = traceCapsule([0, -4], [0, SLEEVE_START], [wristRadius, wristRadius + 1]);
  const outline = [...forearm, ...traceHand(skeleton)];
  return [
    inflatePath(outline, style.outline, style.outlineWidth),
    fillPath(outline, style.fill),
    fillPath(tracePolygon(skeleton.palm.map(({ center }) => center)), style.fill),
    ...(isPalmView ? [strokePath(skeleton.creases.flatMap(traceCurve), style.crease, 1.8)] : []),
    ...skeleton.fingers
      .slice(0, 3)
      .flatMap(finger => drawFinger(finger, getPartStyle(drawing, 'fingers'))),
    ...(pose.ball ? [drawBall(pose.ball)] : []),
    ...drawFinger(skeleton.fingers[3], getPartStyle(drawing, 'index')),
    ...drawDigit(skeleton.thumb, getPartStyle(drawing, 'thumb')),
  ];
};

export const drawHandScene = (drawing, { pose, startPose }) => {
  const { character, yaw, forearmLength, rotation = 0, hasTable } = drawing;
  // A wrist is wider seen from the palm than from the side.
  const wristRadius = 17 + 9 * Math.cos(toRadians(yaw));
  const sleeve = traceRectangle(
    [-wristRadius - 5, -forearmLength],
    [wristRadius + 5, SLEEVE_START],
  );
  const shapes = [
    ...(hasTable ? drawTable(wristRadius, forearmLength) : []),
    ...(startPose
      ? [fillPath(traceHand(solveHandSkeleton(startPose, yaw)), PALETTE.startPose)]
      : []),
    ...drawHand(drawing, pose, wristRadius),
    fillPath(sleeve, character.shirt),
  ];
  return transformShapes(shapes, createTransform([0, 0], rotation));
};
