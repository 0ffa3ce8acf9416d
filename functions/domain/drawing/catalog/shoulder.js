import { CHARACTERS } from '../palette.js';
import {
  BOTH_ARMS,
  CHAIR,
  closeHand,
  plantFoot,
  plantHand,
  SEATED,
  STANDING,
  STANDING_FRONT,
  TABLE,
} from './positions.js';

const createWall = (left, top = 180) => ({ type: 'wall', left, right: left + 14, top });

export const SHOULDER_DRAWINGS = {
  pendulum: {
    ...STANDING,
    character: CHARACTERS.walter,
    highlight: ['nearArm'],
    camera: { origin: [100, 272], scale: 1.75 },
    furniture: [{ ...TABLE, left: 74, right: 140, top: 76 }],
    basePose: {
      ...STANDING.basePose,
      hip: [-4, 89],
      trunkAngle: 22,
      neckFlexion: -8,
      nearLeg: plantFoot(-18),
      farLeg: plantFoot(12),
      farArm: plantHand([77, 79]),
    },
    keyPoses: [{ nearArm: { angle: -112, flexion: 4 } }, { nearArm: { angle: -72, flexion: 4 } }],
    arrows: [{ path: 'M32,28 Q46,23 62,29', isTwoWay: true }],
  },
  'table-slides': {
    ...SEATED,
    character: CHARACTERS.ruth,
    highlight: ['nearArm'],
    camera: { ...SEATED.camera, origin: [115, 274] },
    furniture: [TABLE, CHAIR],
    equipment: [{ type: 'heldItem', name: 'cloth' }],
    keyPoses: [
      { nearArm: plantHand([34, 77.6]) },
      { trunkAngle: 56, neckFlexion: -10, nearArm: plantHand([77, 77.6]) },
    ],
    arrows: [{ path: 'M70,94 L100,94' }],
  },
  'wall-walk': {
    ...STANDING,
    character: CHARACTERS.elena,
    highlight: ['farArm'],
    camera: { origin: [175, 282], scale: 1.35 },
    furniture: [createWall(38, 203)],
    keyPoses: [
      { farArm: plantHand([33, 128], 82) },
      { hip: [3, 91.2], farArm: plantHand([33, 180], 82) },
    ],
    arrows: [{ path: 'M66,136 L66,184' }],
  },
  'band-rows': {
    ...STANDING,
    character: CHARACTERS.joy,
    highlight: BOTH_ARMS,
    camera: { ...STANDING.camera, origin: [145, 276] },
    furniture: [createWall(98)],
    equipment: [{ type: 'band', anchor: [97, 108] }],
    basePose: { ...STANDING.basePose, nearLeg: plantFoot(-8), farLeg: plantFoot(10) },
    keyPoses: [
      { nearArm: closeHand([44, 112], -10), farArm: closeHand([45, 113], -10) },
      { nearArm: closeHand([7, 110], -6), farArm: closeHand([10, 110], -6) },
    ],
    arrows: [{ path: 'M62,94 L28,94' }],
  },
  'side-arm-raise': {
    ...STANDING_FRONT,
    character: CHARACTERS.ken,
    highlight: BOTH_ARMS,
    keyPoses: [{}, { nearArm: { angle: -2, flexion: 2 }, farArm: { angle: -2, flexion: 2 } }],
    arrows: [{ path: 'M48,74 Q80,88 87,118' }, { path: 'M-48,74 Q-80,88 -87,118' }],
  },
  'wall-push-ups': {
    ...STANDING,
    character: CHARACTERS.sam,
    highlight: BOTH_ARMS,
    camera: { ...STANDING.camera, origin: [150, 276] },
    furniture: [createWall(72)],
    basePose: {
      ...STANDING.basePose,
      nearLeg: plantFoot(0),
      farLeg: plantFoot(3),
      nearArm: plantHand([69, 129], 90),
      farArm: plantHand([69, 133], 90),
    },
    keyPoses: [
      { hip: [11, 90.8], trunkAngle: 82.5 },
      { hip: [26, 88], trunkAngle: 72 },
    ],
    arrows: [{ path: 'M-30,126 L-8,126', isTwoWay: true }],
  },
};
