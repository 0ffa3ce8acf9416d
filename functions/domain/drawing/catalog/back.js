import { CHARACTERS } from '../palette.js';
import { NEAR_LEG, plantFoot, plantHand, SUPINE } from './positions.js';

const KNEELING_LEG = { angle: -90, flexion: 90, tipFlexion: -58 };
const SUPPORTING_ARM = { angle: -88, tipFlexion: 88, hand: 'flat' };

const ON_HANDS_AND_KNEES = {
  kind: 'body',
  view: 'side',
  basePose: {
    hip: [0, 48],
    trunkAngle: 9.8,
    spineCurve: 0,
    neckFlexion: 0,
    nearLeg: KNEELING_LEG,
    farLeg: { ...KNEELING_LEG, angle: -85, flexion: 95 },
    nearArm: SUPPORTING_ARM,
    farArm: { ...SUPPORTING_ARM, angle: -83, tipFlexion: 83 },
  },
};

export const BACK_DRAWINGS = {
  bridges: {
    ...SUPINE,
    character: CHARACTERS.sam,
    highlight: ['nearThigh', 'farThigh'],
    camera: { origin: [218, 220], scale: 2.2 },
    furniture: [{ type: 'mat', left: -92, right: 76 }, SUPINE.furniture[1]],
    basePose: {
      ...SUPINE.basePose,
      shoulder: [-47, 10.6],
      nearLeg: plantFoot(42),
      farLeg: plantFoot(47),
    },
    keyPoses: [{}, { trunkAngle: 207, neckFlexion: 56 }],
    arrows: [{ path: 'M-6,52 L-6,72' }],
  },
  'knee-to-chest': {
    ...SUPINE,
    character: CHARACTERS.walter,
    highlight: NEAR_LEG,
    camera: { origin: [218, 220], scale: 2.2 },
    furniture: [{ type: 'mat', left: -92, right: 76 }, SUPINE.furniture[1]],
    keyPoses: [
      {
        nearLeg: { angle: 52, flexion: 112.6, tipFlexion: -29 },
        nearArm: { target: [2, 22], tipAngle: 30 },
        farArm: { target: [2, 22], tipAngle: 30 },
      },
      {
        nearLeg: { angle: 98, flexion: 116, tipFlexion: -20 },
        nearArm: { target: [-8, 42], tipAngle: 55 },
        farArm: { target: [-8, 44], tipAngle: 55 },
      },
      {
        nearLeg: { angle: 124, flexion: 128, tipFlexion: -15 },
        nearArm: { target: [-19, 36], tipAngle: 70 },
        farArm: { target: [-17, 39], tipAngle: 70 },
      },
    ],
    arrows: [{ path: 'M14,66 Q-6,76 -28,64' }],
  },
  'cat-cow': {
    ...ON_HANDS_AND_KNEES,
    character: CHARACTERS.elena,
    highlight: ['trunk'],
    camera: { origin: [180, 246], scale: 2.15 },
    furniture: [{ type: 'mat', left: -70, right: 88 }],
    keyPoses: [
      { spineCurve: -5, neckFlexion: -10 },
      { spineCurve: 7, neckFlexion: 2 },
    ],
    arrows: [{ path: 'M22,81 L22,97', isTwoWay: true }],
  },
  'bird-dog': {
    ...ON_HANDS_AND_KNEES,
    character: CHARACTERS.ken,
    highlight: ['farArm', ...NEAR_LEG],
    camera: { origin: [190, 226], scale: 1.66 },
    furniture: [{ type: 'mat', left: -90, right: 100 }],
    keyPoses: [
      {},
      {
        nearLeg: { angle: -178, flexion: 0, tipFlexion: -30 },
        farArm: { ...SUPPORTING_ARM, angle: 4, tipFlexion: 0 },
      },
    ],
    arrows: [{ path: 'M-44,70 L-78,70' }, { path: 'M82,82 L110,82' }],
  },
  'press-ups': {
    kind: 'body',
    view: 'side',
    character: CHARACTERS.joy,
    highlight: ['trunk'],
    camera: { origin: [220, 226], scale: 1.86 },
    furniture: [{ type: 'mat', left: -110, right: 88 }],
    basePose: {
      hip: [0, 10],
      nearLeg: { angle: -175, flexion: 6, tipFlexion: -56 },
      farLeg: { angle: -175, flexion: 8, tipFlexion: -50 },
      nearArm: plantHand([46, 3]),
      farArm: plantHand([50, 3]),
    },
    keyPoses: [
      { trunkAngle: 14, spineCurve: -2, neckFlexion: 4 },
      { trunkAngle: 52, spineCurve: -5, neckFlexion: 0 },
    ],
    arrows: [{ path: 'M84,44 Q82,64 68,76' }],
  },
};
