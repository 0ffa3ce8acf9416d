import { CHARACTERS } from '../palette.js';
import { plantFoot, plantHand, STANDING, STANDING_AT_COUNTER, SUPINE } from './positions.js';

const plantToes = (x, tipAngle) => ({ target: [x, 0], tipAngle, isOnToes: true });

export const ANKLE_DRAWINGS = {
  'ankle-pumps': {
    ...SUPINE,
    character: CHARACTERS.joy,
    highlight: ['nearShin'],
    camera: { ...SUPINE.camera, origin: [188, 250], scale: 1.92 },
    equipment: [{ type: 'towelRoll', center: [68, 5.5], radius: 6 }],
    closeUp: { center: [52, 80], radius: 42, focus: [87, 25], zoom: 1.7, sides: ['near'] },
    basePose: { ...SUPINE.basePose, farLeg: { angle: -2.8, tipFlexion: -8 } },
    keyPoses: [
      { nearLeg: { angle: 4.5, tipFlexion: -45 } },
      { nearLeg: { angle: 4.5, tipFlexion: 16 } },
    ],
    arrows: [{ path: 'M54,109 Q71,107 79,94', isTwoWay: true }],
  },
  'heel-raises': {
    ...STANDING_AT_COUNTER,
    character: CHARACTERS.elena,
    highlight: ['nearShin', 'farShin'],
    camera: { origin: [230, 278], scale: 1.45 },
    closeUp: {
      center: [-82, 70],
      radius: 46,
      focus: [5, 13],
      zoom: 2,
      sides: ['near'],
      floorSpan: [-9, 20],
    },
    keyPoses: [
      { nearLeg: plantToes(10, 0), farLeg: plantToes(15, 0) },
      { hip: [6, 96.8], nearLeg: plantToes(10, -36), farLeg: plantToes(15, -36) },
    ],
    arrows: [{ path: 'M-112,62 L-112,80' }, { path: 'M-22,122 L-22,148' }],
  },
  'calf-stretch': {
    ...STANDING,
    character: CHARACTERS.sam,
    highlight: ['nearShin'],
    camera: { origin: [185, 276], scale: 1.6 },
    wallX: 62,
    basePose: {
      ...STANDING.basePose,
      nearLeg: plantFoot(-32),
      farLeg: plantFoot(22),
      nearArm: plantHand([59, 130], 90),
      farArm: plantHand([59, 135], 90),
    },
    keyPoses: [
      { hip: [-2, 85.8], trunkAngle: 78 },
      { hip: [9, 80.6], trunkAngle: 68, neckFlexion: -10 },
    ],
    arrows: [{ path: 'M-44,100 L-22,100' }],
  },
};
