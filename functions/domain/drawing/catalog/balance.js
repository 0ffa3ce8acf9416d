import { CHARACTERS } from '../palette.js';
import {
  BOTH_LEGS,
  closeHand,
  FAR_LEG,
  plantFoot,
  STANDING,
  STANDING_AT_COUNTER,
  STANDING_FRONT,
} from './positions.js';

export const BALANCE_DRAWINGS = {
  'single-leg-stand': {
    ...STANDING_AT_COUNTER,
    character: CHARACTERS.ruth,
    highlight: FAR_LEG,
    keyPoses: [{}, { nearLeg: { target: [-10, 32], tipAngle: -42 } }],
    arrows: [{ path: 'M-34,8 L-34,32' }],
  },
  'heel-to-toe-stand': {
    ...STANDING,
    character: CHARACTERS.walter,
    highlight: BOTH_LEGS,
    camera: { ...STANDING.camera, origin: [250, 276] },
    furniture: [{ type: 'rail', left: -30, right: 72, top: 94 }],
    closeUp: {
      center: [-96, 84],
      radius: 50,
      focus: [12, 8],
      zoom: 1.6,
      sides: ['far', 'near'],
      floorSpan: [-14, 39],
    },
    basePose: { ...STANDING.basePose, farLeg: plantFoot(-7), farArm: closeHand([24, 97], -20) },
    keyPoses: [
      { hip: [-5, 91.2], nearLeg: plantFoot(-5) },
      { hip: [-2, 91], nearLeg: { target: [7, 13], tipAngle: 0 } },
      { hip: [6, 90.2], nearLeg: plantFoot(19) },
    ],
    arrows: [{ path: 'M4,-8 L34,-8' }],
  },
  'side-steps': {
    ...STANDING_FRONT,
    character: CHARACTERS.elena,
    highlight: BOTH_LEGS,
    furniture: [{ type: 'rail', left: -84, right: 84, top: 92 }],
    keyPoses: [
      { hip: [-18, 91], nearLeg: plantFoot(-9), farLeg: plantFoot(27) },
      { hip: [-14, 91], nearLeg: plantFoot(9, 6), farLeg: plantFoot(27) },
      { hip: [0, 89], nearLeg: plantFoot(27), farLeg: plantFoot(27) },
      { hip: [14, 91], nearLeg: plantFoot(27), farLeg: plantFoot(9, 6) },
      { hip: [18, 91], nearLeg: plantFoot(27), farLeg: plantFoot(-9) },
    ],
    stillProgress: 0.5,
    arrows: [{ path: 'M40,30 L64,30' }],
  },
};
