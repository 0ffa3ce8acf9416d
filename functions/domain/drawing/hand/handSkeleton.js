// The hand is posed in 3D with the wrist at the origin: x points to the thumb side, y along the
// fingers and z out of the palm. `yaw` turns it from palm-on (0) to thumb-on (90).
import { addVectors, createTransform, movePoint } from '../geometry.js';

// From the little finger to the index finger, which is back to front in a turned hand.
const FINGERS = [
  { knuckle: [-28, 76, 0], lengths: [29, 18, 15], radius: 9, spreadRatio: -1.3 },
  { knuckle: [-10.5, 84, 0], lengths: [36, 23, 17], radius: 9.8, spreadRatio: -0.55 },
  { knuckle: [8.5, 88, 0], lengths: [39, 25, 18], radius: 10.3, spreadRatio: 0.1 },
  { knuckle: [27.5, 85, 0], lengths: [36, 23, 17], radius: 10.3, spreadRatio: 0.8, isIndex: true },
];
const FINGER_TAPER = [1.05, 0.97, 0.88, 0.8];
const THUMB = { base: [15, 20, 5], lengths: [39, 28, 20], radii: [19, 13, 11, 9.4] };
const PALM_SPHERES = [
  { center: [-10, 2, 0], radius: 17 },
  { center: [-21, 32, 2], radius: 18 },
  { center: [-26, 70, 0], radius: 12 },
  { center: [6, 82, 0], radius: 13 },
  { center: [25, 78, 0], radius: 13.5 },
  { center: [19, 32, 2], radius: 18 },
  { center: [10, 2, 0], radius: 17 },
];
const PALM_CREASES = [
  [
    [-30, 60, 11],
    [-4, 63, 11],
    [18, 73, 11],
  ],
  [
    [27, 60, 11],
    [4, 44, 11],
    [-1, 16, 11],
  ],
];

const chainSegments = (start, offsets) =>
  offsets.reduce(
    (joints, offset, index) => [...joints, addVectors(joints[index], offset)],
    [start],
  );

const getFingerJoints = ({ knuckle, lengths, spreadRatio }, flexions, spread) => {
  const [knuckleFlexion, middleFlexion, tipFlexion] = flexions;
  const angles = [
    knuckleFlexion,
    knuckleFlexion + middleFlexion,
    knuckleFlexion + middleFlexion + tipFlexion,
  ];
  const offsets = lengths.map((length, index) => {
    const [reach, z] = movePoint([0, 0], angles[index], length);
    return [...movePoint([0, 0], 90 - spread * spreadRatio, reach), z];
  });
  return chainSegments(knuckle, offsets);
};

const getThumbJoints = directions =>
  chainSegments(
    THUMB.base,
    [directions.base, directions.middle, directions.tip].map((direction, index) =>
      direction.map(value => (value * THUMB.lengths[index]) / Math.hypot(...direction)),
    ),
  );

const createProjection = ({ wristFlexion, wristDeviation }, yaw) => {
  const deviate = createTransform([0, 0], -wristDeviation);
  const flex = createTransform([0, 0], wristFlexion);
  const turn = createTransform([0, 0], yaw);
  return ([x, y, z]) => {
    const [deviatedX, deviatedY] = deviate([x, y]);
    const [flexedY, flexedZ] = flex([deviatedY, z]);
    const [turnedX] = turn([deviatedX, flexedZ]);
    return [-turnedX, flexedY];
  };
};

/** Returns the hand's joints, projected to 2D. */
export const solveHandSkeleton = (pose, yaw) => {
  const project = createProjection(pose, yaw);
  return {
    fingers: FINGERS.map(finger => {
      const flexions = (finger.isIndex && pose.indexFlexions) || pose.fingerFlexions;
      return {
        radii: FINGER_TAPER.map(ratio => ratio * finger.radius),
        joints: getFingerJoints(finger, flexions, pose.spread).map(project),
      };
    }),
    thumb: { radii: THUMB.radii, joints: getThumbJoints(pose.thumb).map(project) },
    palm: PALM_SPHERES.map(({ center, radius }) => ({ center: project(center), radius })),
    creases: PALM_CREASES.map(crease => crease.map(project)),
  };
};
