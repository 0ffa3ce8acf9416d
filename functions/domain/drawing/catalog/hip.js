import { CHARACTERS } from '../palette.js';
import {
  BOTH_LEGS,
  CHAIR_FOR_EDGE_SITTING,
  closeHand,
  COUNTER,
  NEAR_LEG,
  plantFoot,
  plantHand,
  SEATED,
  STANDING_AT_COUNTER,
  STANDING_FRONT,
} from './positions.js';

const extendArmForward = angle => ({
  nearArm: { angle, flexion: 14 },
  farArm: { angle: angle + 6, flexion: 14 },
});

export const HIP_DRAWINGS = {
  'sit-to-stand': {
    ...SEATED,
    character: CHARACTERS.ruth,
    highlight: BOTH_LEGS,
    camera: { origin: [165, 276], scale: 1.48 },
    furniture: [CHAIR_FOR_EDGE_SITTING],
    basePose: { ...SEATED.basePose, nearLeg: plantFoot(31), farLeg: plantFoot(35) },
    keyPoses: [
      extendArmForward(-52),
      { ...extendArmForward(-36), trunkAngle: 58, neckFlexion: -14 },
      { ...extendArmForward(-32), hip: [11, 72], trunkAngle: 56, neckFlexion: -18 },
      { ...extendArmForward(-78), hip: [32, 91.2] },
    ],
    stillProgress: 0.74,
    arrows: [{ path: 'M-28,128 Q-22,154 2,161' }],
  },
  'side-leg-lift': {
    ...STANDING_FRONT,
    character: CHARACTERS.joy,
    highlight: NEAR_LEG,
    camera: { ...STANDING_FRONT.camera, origin: [215, 276] },
    furniture: [{ ...COUNTER, left: -94, right: -38 }],
    basePose: {
      ...STANDING_FRONT.basePose,
      farArm: plantHand([44, 99]),
      nearArm: { angle: -70, flexion: 2 },
    },
    keyPoses: [{ nearLeg: { angle: -90 } }, { nearLeg: { angle: -60 } }],
    arrows: [{ path: 'M50,40 Q62,43 71,53' }],
  },
  'backward-leg-lift': {
    ...STANDING_AT_COUNTER,
    character: CHARACTERS.ken,
    highlight: NEAR_LEG,
    keyPoses: [
      { nearLeg: { angle: -90, tipFlexion: 0 } },
      { nearLeg: { angle: -104, tipFlexion: 9 }, trunkAngle: 87 },
      { nearLeg: { angle: -118, tipFlexion: 8 }, trunkAngle: 84 },
    ],
    arrows: [{ path: 'M-42,44 Q-56,46 -66,56' }],
  },
  'seated-marching': {
    ...SEATED,
    character: CHARACTERS.walter,
    highlight: NEAR_LEG,
    basePose: {
      ...SEATED.basePose,
      nearArm: closeHand([3, 52.5], -80),
      farArm: closeHand([5, 52.5], -80),
    },
    keyPoses: [{ nearLeg: { angle: -4, flexion: 88 } }, { nearLeg: { angle: 26, flexion: 112 } }],
    arrows: [{ path: 'M60,52 Q62,66 56,80' }],
  },
  'hamstring-stretch': {
    ...SEATED,
    character: CHARACTERS.elena,
    highlight: ['nearThigh'],
    furniture: [{ ...CHAIR_FOR_EDGE_SITTING, left: -36, right: 8 }],
    basePose: {
      ...SEATED.basePose,
      nearLeg: { angle: -31.6, tipFlexion: 4 },
      farLeg: plantFoot(38),
    },
    keyPoses: [
      { nearArm: plantHand([16, 56], -32), farArm: plantHand([20, 62], -8) },
      {
        trunkAngle: 58,
        neckFlexion: -8,
        nearArm: plantHand([32, 44], -34),
        farArm: plantHand([30, 60], -8),
      },
    ],
    arrows: [{ path: 'M42,136 Q62,130 70,114' }],
  },
};
