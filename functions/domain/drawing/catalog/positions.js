// Starting positions, limb poses and furniture that the body drawings share.

const ANKLE_HEIGHT = 8;

export const NEAR_LEG = ['nearThigh', 'nearShin'];
export const FAR_LEG = ['farThigh', 'farShin'];
export const BOTH_LEGS = [...NEAR_LEG, ...FAR_LEG];
export const BOTH_ARMS = ['nearArm', 'farArm'];

export const plantFoot = (x, surfaceHeight = 0) => ({
  target: [x, surfaceHeight + ANKLE_HEIGHT],
  tipAngle: 0,
});

export const plantHand = (target, tipAngle = 0) => ({ target, tipAngle, hand: 'flat' });

export const closeHand = (target, tipAngle = 0) => ({ target, tipAngle, hand: 'grip' });

export const CHAIR = { type: 'chair', left: -15, right: 29, top: 43 };
export const CHAIR_FOR_EDGE_SITTING = { ...CHAIR, left: -30, right: 14 };
export const COUNTER = { type: 'counter', left: 32, right: 88, top: 96 };
export const TABLE = { type: 'table', left: 28, right: 132, top: 72 };

const SIDE_VIEW = { kind: 'body', view: 'side' };
const UPRIGHT = { trunkAngle: 90, spineCurve: 0, neckFlexion: 0 };

export const STANDING = {
  ...SIDE_VIEW,
  camera: { origin: [180, 276], scale: 1.48 },
  basePose: {
    ...UPRIGHT,
    hip: [0, 91.2],
    nearLeg: plantFoot(-1),
    farLeg: plantFoot(4),
    nearArm: { angle: -94, flexion: 14 },
    farArm: { angle: -86, flexion: 16 },
  },
};

export const STANDING_AT_COUNTER = {
  ...STANDING,
  furniture: [COUNTER],
  basePose: { ...STANDING.basePose, nearArm: plantHand([30, 99]), farArm: plantHand([34, 99]) },
};

export const STANDING_FRONT = {
  kind: 'body',
  view: 'front',
  camera: { origin: [200, 276], scale: 1.48 },
  basePose: {
    hip: [0, 91],
    nearLeg: plantFoot(9),
    farLeg: plantFoot(9),
    nearArm: { angle: -80, flexion: 2 },
    farArm: { angle: -80, flexion: 2 },
  },
};

export const SEATED = {
  ...SIDE_VIEW,
  camera: { origin: [150, 274], scale: 1.82 },
  furniture: [CHAIR],
  basePose: {
    ...UPRIGHT,
    hip: [0, 52],
    nearLeg: plantFoot(40),
    farLeg: plantFoot(46),
    nearArm: plantHand([18, 63], -8),
    farArm: plantHand([23, 62], -8),
  },
};

export const SUPINE = {
  ...SIDE_VIEW,
  camera: { origin: [192, 216], scale: 1.96 },
  furniture: [
    { type: 'mat', left: -92, right: 100 },
    { type: 'pillow', left: -87, right: -54, top: 9 },
  ],
  basePose: {
    hip: [0, 10.6],
    trunkAngle: 180,
    spineCurve: 0,
    neckFlexion: 16,
    nearLeg: plantFoot(45),
    farLeg: plantFoot(50),
    nearArm: plantHand([5.4, 2.6]),
    farArm: plantHand([5.4, 2.6]),
  },
};
