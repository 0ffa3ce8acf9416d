// The origin is the center of a head that is 124 units wide and 164 high.
import { createTransform, mirrorPoint, movePoint } from '../geometry.js';
import { PALETTE } from '../palette.js';
import {
  addMirrorImage,
  parsePath,
  traceClosedCurve,
  traceEllipse,
  traceRectangle,
} from '../paths.js';
import { fillPath, outlinePath, strokePath, transformShapes } from '../shapes.js';
import { drawMouth } from './mouth.js';

export const RESTING_FACE = {
  mouthWidth: 42,
  opening: 0,
  smile: 5,
  roundness: 0.5,
  lipThickness: 4,
  teeth: 1,
  cheekPuff: 0,
};

const MOUTH_CENTER = [0, -44];
const EARS = addMirrorImage(traceEllipse([62, -2], 9, 15));
const EYE_WHITES = addMirrorImage(parsePath('M14,7 C18,17 31,17 35,7 C30,2 19,2 14,7 Z'));
const EYELIDS = addMirrorImage(parsePath('M14,7 C18,17 31,17 35,7'));
const EYES = addMirrorImage(traceEllipse([24.2, 9.2], 5.6));
const EYE_GLINTS = [...traceEllipse([25.6, 11.2], 1.6), ...traceEllipse([-22.4, 11.2], 1.6)];
const BROWS = addMirrorImage(parsePath('M14,28 Q25,33 37,27'));
const NOSE = parsePath('M-8,-15 Q-11,-21 -5,-22 Q0,-25 5,-22 Q11,-21 8,-15');
const GLASSES = addMirrorImage([
  ...traceRectangle([7, -6], [44, 22], 12),
  ...parsePath('M0,13 Q4,13 7,11 M44,13 L60,15'),
]);

const traceCurls = (angles, distance, radius) =>
  angles.flatMap(angle => traceEllipse(movePoint([0, 14], angle, distance), radius));

const HAIR = {
  short: {
    back: parsePath('M-62,6 C-76,60 -50,92 0,92 C50,96 76,60 62,6 Z'),
    front: parsePath(
      'M-62,8 C-68,60 -44,88 0,88 C44,88 68,60 62,8 Q52,22 49,48 C26,58 -4,46 -34,60 Q-52,50 -55,20 Z',
    ),
  },
  receding: {
    back: addMirrorImage(parsePath('M60,4 C74,26 68,58 44,68 Z')),
    front: addMirrorImage(parsePath('M62,6 C68,30 62,54 45,65 Q54,36 56,12 Z')),
  },
  bob: {
    back: parsePath(
      'M-30,-66 Q-60,-80 -76,-60 C-82,20 -76,92 0,92 C76,92 82,20 76,-60 Q60,-80 30,-66 Z',
    ),
    front: parsePath(
      'M-66,-16 C-76,56 -46,88 0,88 C46,88 76,56 66,-16 C58,14 48,38 24,58 C0,40 -54,44 -66,-16 Z',
    ),
  },
  bun: {
    back: [...traceEllipse([0, 90], 27, 20), ...traceEllipse([0, 32], 69, 58)],
    front: parsePath(
      'M-63,6 C-70,60 -42,87 0,87 C42,87 70,60 63,6 C52,40 22,44 4,62 C-20,44 -52,42 -63,6 Z',
    ),
  },
  curly: {
    back: traceCurls([-12, 14, 40, 65, 90, 115, 140, 166, 192], 63, 25),
    front: traceCurls([28, 52, 77, 103, 128, 152], 59, 18),
  },
};

const traceHead = ({ opening, cheekPuff }) => {
  const jawDrop = opening * 0.4;
  const rightSide = [
    [31 + cheekPuff * 6, -73 - jawDrop],
    [50 + cheekPuff * 15, -51 - cheekPuff * 6 - jawDrop * 0.7],
    [59 + cheekPuff * 13, -26 - cheekPuff * 5],
    [62 + cheekPuff, 0],
    [60, 36],
    [40, 71],
  ];
  return traceClosedCurve([
    [0, -82 - jawDrop],
    ...rightSide,
    [0, 82],
    ...rightSide.map(mirrorPoint).reverse(),
  ]);
};

const traceCheeks = ({ cheekPuff, smile }) =>
  addMirrorImage(
    traceEllipse(
      [40 + cheekPuff * 6, -24 + smile / 2 - cheekPuff * 13],
      10 + cheekPuff * 9,
      7 + cheekPuff * 12,
    ),
  );

export const drawFace = (pose, character) => [
  fillPath(HAIR[character.hairStyle].back, character.hair),
  fillPath(EARS, character.skinShade),
  outlinePath(traceHead(pose), character.skin, character.skinLine, 1),
  fillPath(HAIR[character.hairStyle].front, character.hair),
  fillPath(traceCheeks(pose), character.cheeks),
  fillPath(EYE_WHITES, PALETTE.white),
  fillPath(EYES, PALETTE.ink),
  strokePath(EYELIDS, PALETTE.ink, 2),
  fillPath(EYE_GLINTS, PALETTE.white),
  strokePath(BROWS, character.hair, 4),
  strokePath(NOSE, character.skinLine, 2),
  ...(character.hasGlasses ? [strokePath(GLASSES, PALETTE.ink, 2)] : []),
  ...transformShapes(drawMouth(pose, character), createTransform(MOUTH_CENTER)),
];
