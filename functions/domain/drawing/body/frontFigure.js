import { addVectors, createTransform, mirrorPoint } from '../geometry.js';
import { parsePath } from '../paths.js';
import { fillPath, outlinePath, transformShapes } from '../shapes.js';
import { drawFace, RESTING_FACE } from '../speech/face.js';
import { drawArm, drawLeg } from './limbs.js';

const HEAD_OFFSET = [0, 68];
const HEAD_SCALE = 0.15;

// The origin is midway between the hip joints.
const NECK = parsePath('M-4.4,62 L-5,53 L-7,47 L7,47 L5,53 L4.4,62 Z');
const PELVIS = parsePath('M-16,10 L-17.4,0 L0,-9 L17.4,0 L16,10 Z');
const SHIRT = parsePath(
  'M-17.8,4 Q0,1 17.8,4 C16,14 14.6,22 16,34 L19,50.4 Q12,52.6 5.4,55.4 C4,49 -4,49 -5.4,55.4 Q-12,52.6 -19,50.4 L-16,34 C-14.6,22 -16,14 -17.8,4 Z',
);

/** Returns the same layers as `drawSideFigure`. */
export const drawFrontFigure = (skeleton, character, colors) => {
  const toTrunk = createTransform(skeleton.hip);
  const toHead = createTransform(addVectors(skeleton.hip, HEAD_OFFSET), 0, HEAD_SCALE);
  const trunk = [
    fillPath(NECK, character.skinShade),
    outlinePath(SHIRT, colors.trunk, colors.trunkOutline, 0.55),
  ];
  return {
    farLimbs: transformShapes(drawLeg(skeleton.farLeg, colors.far, 'front'), mirrorPoint),
    body: [
      ...transformShapes([fillPath(PELVIS, colors.far.thigh)], toTrunk),
      ...drawLeg(skeleton.nearLeg, colors.near, 'front'),
      ...transformShapes(trunk, toTrunk),
      ...transformShapes(drawFace(RESTING_FACE, character), toHead, HEAD_SCALE),
      ...transformShapes(drawArm(skeleton.farArm, colors.far), mirrorPoint),
    ],
    nearArm: drawArm(skeleton.nearArm, colors.near),
  };
};
