import { CHARACTERS } from '../palette.js';
import { SEATED } from './positions.js';

// A thumb pose gives the 3D direction of each of its three bones.
const THUMB_OUT = { base: [0.8, 0.6, 0.1], middle: [0.7, 0.7, 0], tip: [0.8, 0.6, 0] };
const THUMB_CLOSED = { base: [0.6, 0.8, 0.1], middle: [0.3, 1, 0], tip: [0.2, 1, 0] };
const THUMB_FORWARD = { base: [0.4, 0.55, 0.7], middle: [0.2, 0.5, 0.85], tip: [0.2, 0.5, 0.85] };

const PALM_VIEW = {
  kind: 'hand',
  yaw: 0,
  camera: { origin: [205, 228], scale: 1.125 },
  forearmLength: 64,
  highlight: ['fingers', 'index'],
  basePose: {
    fingerFlexions: [0, 0, 0],
    spread: 0,
    thumb: THUMB_CLOSED,
    wristFlexion: 0,
    wristDeviation: 0,
  },
};

const THUMB_SIDE_VIEW = {
  ...PALM_VIEW,
  yaw: 62,
  camera: { ...PALM_VIEW.camera, origin: [170, 228] },
  basePose: { ...PALM_VIEW.basePose, fingerFlexions: [2, 2, 2], thumb: THUMB_FORWARD },
};

export const HAND_DRAWINGS = {
  'full-fist': {
    ...PALM_VIEW,
    character: CHARACTERS.elena,
    yaw: 22,
    keyPoses: [
      { spread: 6, thumb: THUMB_OUT },
      { fingerFlexions: [40, 66, 36], spread: 2, thumb: THUMB_CLOSED },
      {
        fingerFlexions: [76, 100, 50],
        thumb: { base: [0.5, 0.7, 0.5], middle: [-0.5, 0.5, 0.6], tip: [-1, 0.1, 0] },
      },
    ],
    arrows: [{ path: 'M60,160 Q90,140 76,102' }],
  },
  'hook-fist': {
    ...THUMB_SIDE_VIEW,
    character: CHARACTERS.ruth,
    yaw: 74,
    keyPoses: [{}, { fingerFlexions: [-6, 80, 72] }],
    arrows: [{ path: 'M40,174 Q72,164 72,130' }],
  },
  'knuckle-bends': {
    ...THUMB_SIDE_VIEW,
    character: CHARACTERS.walter,

    keyPoses: [{}, { fingerFlexions: [80, 2, 2] }],
    arrows: [{ path: 'M42,172 Q86,162 96,122' }],
  },
  'finger-spread': {
    ...PALM_VIEW,
    character: CHARACTERS.ken,
    keyPoses: [{}, { spread: 22, thumb: THUMB_OUT }],
    arrows: [{ path: 'M-72,150 Q-86,144 -96,132' }, { path: 'M78,132 Q90,124 98,110' }],
  },
  'thumb-bends': {
    ...PALM_VIEW,
    character: CHARACTERS.sam,
    highlight: ['thumb'],
    basePose: { ...PALM_VIEW.basePose, spread: 5 },
    keyPoses: [
      { thumb: THUMB_OUT },
      { thumb: { base: [0.45, 0.8, 0.4], middle: [-0.1, 0.9, 0.4], tip: [-0.4, 0.9, 0.2] } },
      { thumb: { base: [0.1, 0.8, 0.6], middle: [-0.8, 0.55, 0.1], tip: [-1, 0.15, -0.1] } },
    ],
    arrows: [{ path: 'M-78,44 Q-44,8 2,32' }],
  },
  'thumb-touches': {
    ...THUMB_SIDE_VIEW,
    character: CHARACTERS.joy,
    highlight: ['index', 'thumb'],
    yaw: 80,
    basePose: { ...THUMB_SIDE_VIEW.basePose, fingerFlexions: [2, 12, 8], spread: 30 },
    keyPoses: [
      { indexFlexions: [4, 6, 4] },
      {
        indexFlexions: [45, 52, 34],
        thumb: { base: [0.3, 0.42, 0.88], middle: [0.05, 0.68, 0.73], tip: [0, 1, 0.05] },
      },
    ],
    arrows: [{ path: 'M86,146 Q100,132 98,110' }, { path: 'M88,26 Q100,40 98,60' }],
  },
  'ball-squeeze': {
    ...THUMB_SIDE_VIEW,
    character: CHARACTERS.elena,
    keyPoses: [
      {
        fingerFlexions: [26, 42, 28],
        ball: { center: [36, 76], radii: [35, 35] },
        thumb: { base: [0.4, 0.3, 0.85], middle: [0.1, 0.4, 0.9], tip: [0, 0.7, 0.7] },
      },
      {
        fingerFlexions: [44, 52, 30],
        ball: { center: [34, 74], radii: [39, 28] },
        thumb: { base: [0.4, 0.35, 0.8], middle: [0.1, 0.45, 0.85], tip: [0, 0.8, 0.55] },
      },
    ],
    arrows: [{ path: 'M104,142 L86,120' }, { path: 'M100,10 L82,32' }],
  },
  'wrist-bends': {
    ...THUMB_SIDE_VIEW,
    character: CHARACTERS.ken,
    highlight: ['wrist'],
    yaw: 74,
    rotation: -90,
    hasTable: true,
    camera: { origin: [150, 160], scale: 1 },
    forearmLength: 150,
    basePose: {
      ...THUMB_SIDE_VIEW.basePose,
      fingerFlexions: [8, 8, 4],
      thumb: { base: [0.4, 0.8, 0.4], middle: [0.1, 0.9, 0.35], tip: [0.1, 1, 0.2] },
    },
    keyPoses: [{ wristFlexion: 36 }, { wristFlexion: -48 }],
    arrows: [{ path: 'M170,96 Q216,0 170,-94', isTwoWay: true }],
  },
  'wrist-side-bends': {
    ...PALM_VIEW,
    character: CHARACTERS.walter,
    highlight: ['wrist'],
    keyPoses: [{ wristDeviation: 16 }, { wristDeviation: -28 }],
    arrows: [{ path: 'M-84,124 Q-98,114 -108,98' }, { path: 'M110,108 Q122,96 128,80' }],
  },
  'elbow-curls': {
    ...SEATED,
    character: CHARACTERS.joy,
    highlight: ['nearArm'],
    equipment: [{ type: 'heldItem', name: 'weight' }],
    keyPoses: [
      { nearArm: { angle: -88, flexion: 38, hand: 'grip' } },
      { nearArm: { angle: -84, flexion: 122, hand: 'grip' } },
    ],
    arrows: [{ path: 'M48,68 Q56,86 46,102' }],
  },
};
