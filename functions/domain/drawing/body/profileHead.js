// The origin is the center of the head, which faces +x.
import { movePoint } from '../geometry.js';
import { PALETTE } from '../palette.js';
import { parsePath, traceEllipse } from '../paths.js';
import { fillPath, outlinePath, strokePath } from '../shapes.js';

const FACE = parsePath(
  'M-9.5,2 C-9.5,9 -5,12 0.5,12 C6,12 9.3,8.5 9.6,3.5 Q9.4,2 10,0.8 L11.8,-2.4 C12.2,-3.5 11,-4 9.9,-4.2 L9.9,-6.5 C9.6,-8 9.9,-10 8.5,-11 C7,-12.2 2,-11.2 -1,-8.5 C-6,-7 -9.5,-4 -9.5,2 Z',
);
const EAR = traceEllipse([-1.4, -1], 1.9, 2.7);
const EYE = traceEllipse([6.3, 1], 0.85, 1.1);
const BROW_AND_MOUTH = parsePath('M4.6,3.9 Q6.4,4.8 8.2,4 M9.5,-6.7 Q7.6,-7.1 6.3,-5.8');
const GLASSES = parsePath(
  'M-0.6,1.8 L4.6,1.8 M4.6,2.8 L9.8,2.8 Q10.2,-1.6 7.2,-1.6 Q4.4,-1.6 4.6,2.8 Z',
);
const CURL_ANGLES = [62, 90, 118, 146, 174, 202];

const HAIR = {
  short: parsePath(
    'M9.6,7 C12,12 5,14.6 -1,13.6 C-8,13 -11.4,8 -10.6,1 Q-10,-4 -6.4,-7.4 Q-4,-5 -3.4,0 L0.6,-0.6 L2,-0.4 Q1.6,4 4,5 Q3.6,8 9.6,7 Z',
  ),
  receding: parsePath(
    'M-8,8.6 C-11.6,4 -11,-3 -6.4,-7.4 Q-4,-5 -3.4,0 L0.6,-1.6 L1.8,-1.4 C2.4,5 -2,8 -8,8.6 Z',
  ),
  bob: parsePath(
    'M10,5.4 C10.6,11 5,14 -0.5,13.6 C-8,13.2 -11.4,8 -11.4,1 C-11.4,-4 -12,-8 -9.6,-10.4 Q-5,-12 -1.6,-9.6 Q-3.4,-4 0.6,1 Q3,6.6 10,5.4 Z',
  ),
  bun: [
    ...parsePath(
      'M9.2,6.8 C9,12 4,13.8 -0.5,13.5 C-8,13 -11.2,8 -10.6,1 Q-10,-4.6 -6,-7 Q-3.6,-5 -3,-1 L1,0.6 Q3,6.4 9.2,6.8 Z',
    ),
    ...traceEllipse([-8.4, 11.6], 4.6),
  ],
  curly: [
    ...traceEllipse([-3, 5], 6.4),
    ...CURL_ANGLES.flatMap(angle => traceEllipse(movePoint([0, 1], angle, 9.6), 4.8)),
  ],
};

export const drawProfileHead = character => [
  outlinePath(FACE, character.skin, character.skinLine, 0.35),
  fillPath(HAIR[character.hairStyle], character.hair),
  fillPath(EAR, character.skinShade),
  fillPath(EYE, PALETTE.ink),
  strokePath(BROW_AND_MOUTH, character.skinLine, 0.7),
  ...(character.hasGlasses ? [strokePath(GLASSES, PALETTE.ink, 0.45)] : []),
];
