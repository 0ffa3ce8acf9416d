import { CHARACTERS } from '../palette.js';
import {
  BOTH_LEGS,
  closeHand,
  NEAR_LEG,
  plantFoot,
  SEATED,
  STANDING,
  STANDING_AT_COUNTER,
  SUPINE,
} from './positions.js';

const STEP = { type: 'step', left: 27, right: 70, top: 16 };
const FOOT_ON_STEP = plantFoot(37, STEP.top);
const STRAIGHT_LEG = { target: [83, 6.6], tipAngle: 78 };

export const KNEE_DRAWINGS = {
  'heel-slides': {
    ...SUPINE,
    character: CHARACTERS.ruth,
    highlight: NEAR_LEG,
    basePose: { ...SUPINE.basePose, farLeg: STRAIGHT_LEG },
    keyPoses: [
      { nearLeg: STRAIGHT_LEG },
      { nearLeg: { target: [70, 9], tipAngle: 48 } },
      { nearLeg: { target: [44, 9.4], tipAngle: 22 } },
    ],
    arrows: [{ path: 'M86,-19 L46,-19' }],
  },
  'quad-sets': {
    ...SUPINE,
    character: CHARACTERS.walter,
    highlight: ['nearThigh'],
    equipment: [{ type: 'towelRoll', center: [73, 5.5], radius: 5.5 }],
    basePose: { ...SUPINE.basePose, farLeg: STRAIGHT_LEG },
    keyPoses: [
      { nearLeg: { target: [80.6, 13.6], tipAngle: 66 } },
      { nearLeg: { target: [82.9, 15], tipAngle: 94 } },
    ],
    arrows: [{ path: 'M42,58 L42,36' }],
  },
  'straight-leg-raise': {
    ...SUPINE,
    character: CHARACTERS.elena,
    highlight: NEAR_LEG,
    keyPoses: [{ nearLeg: { angle: -2.8 } }, { nearLeg: { angle: 40 } }],
    arrows: [{ path: 'M98,36 Q96,54 85,68' }],
  },
  'short-arc-quads': {
    ...SUPINE,
    character: CHARACTERS.ken,
    highlight: NEAR_LEG,
    equipment: [{ type: 'towelRoll', center: [41, 9], radius: 9.4 }],
    basePose: { ...SUPINE.basePose, farLeg: STRAIGHT_LEG },
    keyPoses: [{ nearLeg: { angle: 20, flexion: 44 } }, { nearLeg: { angle: 20, flexion: 0 } }],
    arrows: [{ path: 'M100,30 Q101,44 96,56' }],
  },
  'seated-knee-extension': {
    ...SEATED,
    character: CHARACTERS.joy,
    highlight: NEAR_LEG,
    camera: { ...SEATED.camera, origin: [130, 274] },
    keyPoses: [{ nearLeg: { angle: -4, flexion: 88 } }, { nearLeg: { angle: -2, flexion: 2 } }],
    arrows: [{ path: 'M84,6 Q104,16 108,40' }],
  },
  'standing-knee-bend': {
    ...STANDING_AT_COUNTER,
    character: CHARACTERS.sam,
    highlight: NEAR_LEG,
    keyPoses: [
      { nearLeg: { angle: -90, flexion: 0, tipFlexion: 0 } },
      { nearLeg: { angle: -91, flexion: 16, tipFlexion: 13 } },
      { nearLeg: { angle: -93, flexion: 52, tipFlexion: 6 } },
      { nearLeg: { angle: -95, flexion: 90, tipFlexion: -8 } },
    ],
    arrows: [{ path: 'M-44,2 Q-68,14 -72,42' }],
  },
  'mini-squats': {
    ...STANDING_AT_COUNTER,
    character: CHARACTERS.walter,
    highlight: BOTH_LEGS,
    keyPoses: [
      {},
      { hip: [-8, 87], trunkAngle: 80, neckFlexion: -6 },
      { hip: [-19, 76], trunkAngle: 66, neckFlexion: -14 },
    ],
    arrows: [{ path: 'M-34,116 Q-44,104 -46,82' }],
  },
  'step-ups': {
    ...STANDING,
    character: CHARACTERS.ken,
    highlight: NEAR_LEG,
    camera: { origin: [165, 279], scale: 1.4 },
    furniture: [{ type: 'rail', left: 22, right: 96, top: 111 }, STEP],
    basePose: { ...STANDING.basePose, farArm: closeHand([40, 112], -10) },
    keyPoses: [
      {},
      { hip: [2, 91.2], nearLeg: { target: [10, 31], tipAngle: -6 } },
      { hip: [11, 90.8], trunkAngle: 84, nearLeg: FOOT_ON_STEP },
      {
        hip: [28, 103],
        farArm: closeHand([56, 112], -10),
        trunkAngle: 82,
        nearLeg: FOOT_ON_STEP,
        farLeg: { target: [8, 35], tipAngle: -24 },
      },
      {
        hip: [38, 107.2],
        farArm: closeHand([62, 112], -10),
        nearLeg: FOOT_ON_STEP,
        farLeg: plantFoot(41, STEP.top),
      },
    ],
    stillProgress: 0.5,
    arrows: [{ path: 'M-46,84 Q-44,108 -26,120' }],
  },
};
