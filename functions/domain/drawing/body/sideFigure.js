import { createTransform, getAngle, interpolatePoint, movePoint } from '../geometry.js';
import { traceCapsule, traceClosedCurve, traceCurve } from '../paths.js';
import { fillPath, outlinePath, transformShapes } from '../shapes.js';
import { drawArm, drawLeg } from './limbs.js';
import { drawProfileHead } from './profileHead.js';

// Cross sections of the trunk. `level` is 0 at the hip joint and 1 at the shoulder joint.
const SHIRT_SECTIONS = [
  { level: 0.13, front: 11.2, back: 11 },
  { level: 0.38, front: 11, back: 9.6 },
  { level: 0.7, front: 12.4, back: 10.6 },
  { level: 0.96, front: 9.2, back: 9.8 },
  { level: 1.12, front: 5.4, back: 6 },
];
const PELVIS_SECTIONS = [
  { level: -0.19, front: 3, back: 5 },
  { level: -0.02, front: 9.6, back: 11 },
  { level: 0.24, front: 9.6, back: 9 },
];

const LIT_PELVIS_SECTIONS = PELVIS_SECTIONS.map(section => ({
  ...section,
  back: section.back - 3,
}));

/** The spine is a parabola from hip to shoulder, whose middle is `spineCurve` behind the chord. */
const getSpinePoint = ({ hip, shoulder, trunkAngle, spineCurve }, level) =>
  movePoint(
    interpolatePoint(hip, shoulder, level),
    trunkAngle + 90,
    4 * spineCurve * level * (1 - level),
  );

const getSpineAngle = (skeleton, level) =>
  getAngle(getSpinePoint(skeleton, level - 0.01), getSpinePoint(skeleton, level + 0.01));

const getTrunkOutline = (skeleton, sections) => {
  const getSurfacePoint = (level, depth) =>
    movePoint(getSpinePoint(skeleton, level), getSpineAngle(skeleton, level) - 90, depth);
  return [
    ...sections.map(({ level, front }) => getSurfacePoint(level, front)),
    ...sections.map(({ level, back }) => getSurfacePoint(level, -back)).reverse(),
  ];
};

const drawNeckAndHead = (skeleton, character) => {
  const neckBase = getSpinePoint(skeleton, 1.08);
  const spineAngle = getSpineAngle(skeleton, 1);
  const neckTop = movePoint(neckBase, spineAngle - skeleton.neckFlexion / 2, 7.5);
  const headAngle = spineAngle - 90 - skeleton.neckFlexion;
  const headCenter = createTransform(neckTop, headAngle)([1.8, 8.5]);
  return [
    fillPath(traceCapsule(neckBase, neckTop, [4.9, 4.5]), character.skinShade),
    ...transformShapes(drawProfileHead(character), createTransform(headCenter, headAngle)),
  ];
};

/** Returns the figure's layers, between which a scene draws its equipment. */
export const drawSideFigure = (skeleton, character, colors) => ({
  farLimbs: [...drawArm(skeleton.farArm, colors.far), ...drawLeg(skeleton.farLeg, colors.far)],
  body: [
    ...drawNeckAndHead(skeleton, character),
    fillPath(traceClosedCurve(getTrunkOutline(skeleton, PELVIS_SECTIONS)), colors.near.thighShade),
    fillPath(traceClosedCurve(getTrunkOutline(skeleton, LIT_PELVIS_SECTIONS)), colors.near.thigh),
    ...drawLeg(skeleton.nearLeg, colors.near),
    outlinePath(
      traceCurve(getTrunkOutline(skeleton, SHIRT_SECTIONS)),
      colors.trunk,
      colors.trunkOutline,
      0.55,
    ),
  ],
  nearArm: drawArm(skeleton.nearArm, colors.near),
});
