import { CHARACTERS } from '../palette.js';
import {
  BOTH_ARMS,
  CHAIR,
  closeHand,
  COUNTER,
  plantFoot,
  plantHand,
  SEATED,
  STANDING,
  STANDING_AT_COUNTER,
  STANDING_FRONT,
  TABLE,
} from './positions.js';

export const DAILY_LIVING_DRAWINGS = {
  'cup-to-mouth': {
    ...SEATED,
    character: CHARACTERS.walter,
    highlight: ['nearArm'],
    camera: { ...SEATED.camera, origin: [115, 274] },
    furniture: [TABLE, CHAIR],
    equipment: [{ type: 'heldItem', name: 'cup' }],
    keyPoses: [
      { nearArm: closeHand([40, 78]) },
      { nearArm: closeHand([31, 95], 8) },
      { nearArm: closeHand([15.5, 103], 42) },
    ],
    arrows: [{ path: 'M58,94 Q56,114 38,118' }],
  },
  'shelf-reach': {
    ...STANDING_AT_COUNTER,
    character: CHARACTERS.ruth,
    highlight: ['nearArm'],
    camera: { ...STANDING.camera, origin: [150, 276] },
    furniture: [
      { type: 'shelf', left: 52, right: 88, top: 146 },
      { type: 'wall', left: 87, right: 99, top: 180 },
      COUNTER,
    ],
    equipment: [{ type: 'heldItem', name: 'can' }],
    keyPoses: [
      { nearArm: closeHand([36, 103]) },
      { nearArm: closeHand([33, 146], 14) },
      { trunkAngle: 87, neckFlexion: -8, nearArm: closeHand([51, 153]) },
    ],
    arrows: [{ path: 'M60,106 L60,126' }],
  },
  'hair-brushing': {
    ...STANDING_FRONT,
    character: CHARACTERS.elena,
    highlight: ['nearArm'],
    camera: { origin: [190, 282], scale: 1.44 },
    equipment: [{ type: 'heldItem', name: 'brush' }],
    keyPoses: [
      { nearArm: closeHand([27, 166], 155) },
      { nearArm: closeHand([33, 152], 132) },
      { nearArm: closeHand([33, 139], 132) },
    ],
    stillProgress: 0.3,
    arrows: [{ path: 'M-10,182 Q-26,178 -26,160' }],
  },
  'table-wiping': {
    ...STANDING,
    character: CHARACTERS.ken,
    highlight: ['nearArm'],
    camera: { origin: [120, 276], scale: 1.56 },
    furniture: [{ ...TABLE, left: 24, right: 116, top: 78 }],
    equipment: [{ type: 'heldItem', name: 'cloth' }],
    basePose: {
      ...STANDING.basePose,
      hip: [0, 90.8],
      nearLeg: plantFoot(-10),
      farArm: plantHand([33, 81]),
    },
    keyPoses: [
      { trunkAngle: 60, nearArm: plantHand([32, 83.6]) },
      { trunkAngle: 42, nearArm: plantHand([71, 83.6]) },
    ],
    arrows: [{ path: 'M82,98 L108,98', isTwoWay: true }],
  },
  'sock-reach': {
    ...SEATED,
    character: CHARACTERS.sam,
    highlight: BOTH_ARMS,
    keyPoses: [
      { nearArm: { target: [22, 63], tipAngle: -12 }, farArm: { target: [26, 63], tipAngle: -12 } },
      {
        trunkAngle: 58,
        spineCurve: 2,
        nearArm: { target: [40, 52], tipAngle: -60 },
        farArm: { target: [45, 52], tipAngle: -60 },
      },
      {
        trunkAngle: 30,
        spineCurve: 4,
        neckFlexion: -16,
        nearArm: { target: [41, 25], tipAngle: -90 },
        farArm: { target: [48, 26], tipAngle: -86 },
      },
    ],
    arrows: [{ path: 'M68,52 L68,24' }],
  },
};
