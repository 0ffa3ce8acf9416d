import { buildFigure } from '../../../functions/domain/drawing/body/bodyScene';
import { ARM, LEG, solveSideSkeleton } from '../../../functions/domain/drawing/body/skeleton';
import { DRAWINGS } from '../../../functions/domain/drawing/catalog';
import { getAngle, getDistance } from '../../../functions/domain/drawing/geometry';
import { getPose } from '../../../functions/domain/drawing/keyPoses';
import { expectWithinRange, getOutlinePoints, PROGRESS_SAMPLES } from './sampling';

// In centimeters. Mats, seats and the body compress a little.
const CONTACT_TOLERANCE = 2.5;
const BOARD_THICKNESS = 4.5;
const SOLID_HEIGHTS = {
  chair: BOARD_THICKNESS,
  shelf: BOARD_THICKNESS,
  table: BOARD_THICKNESS,
  counter: Infinity,
  step: Infinity,
};

const listDrawings = kind =>
  Object.entries(DRAWINGS).filter(([, drawing]) => drawing.kind === kind);

const normalizeAngle = angle => ((angle + 900) % 360) - 180;

const getFlexion = ({ root, joint, end }, bones) =>
  normalizeAngle(getAngle(joint, end) - getAngle(root, joint)) * bones.bendSign;

const getTipFlexion = ({ joint, end, tipAngle }, bones) =>
  normalizeAngle(tipAngle - bones.tipOffset - getAngle(joint, end));

const getReachRatio = ({ root, end }, bones) =>
  getDistance(root, end) / (bones.upperLength + bones.lowerLength);

const isInsideFurniture = ([x, y], { type, left, right, top }) =>
  x > left + CONTACT_TOLERANCE &&
  x < right - CONTACT_TOLERANCE &&
  y < top - CONTACT_TOLERANCE &&
  y > top - SOLID_HEIGHTS[type];

describe.each(listDrawings('body'))('%s', (_, drawing) => {
  const figures = PROGRESS_SAMPLES.map(progress =>
    buildFigure(drawing, getPose(drawing, progress)),
  );
  const legs = figures.flatMap(({ skeleton }) => [skeleton.nearLeg, skeleton.farLeg]);
  const arms = figures.flatMap(({ skeleton }) => [skeleton.nearArm, skeleton.farArm]);
  const outlines = figures.map(({ layers }) => getOutlinePoints(Object.values(layers).flat()));

  test('knees stay within their range', () => {
    expectWithinRange(
      legs.map(leg => getFlexion(leg, LEG)),
      [-1, 135],
    );
  });

  test('elbows stay within their range', () => {
    expectWithinRange(
      arms.map(arm => getFlexion(arm, ARM)),
      [-1, 150],
    );
  });

  test('wrists stay within their range', () => {
    expectWithinRange(
      arms.map(arm => getTipFlexion(arm, ARM)),
      [-70, 90],
    );
  });

  test('limbs reach their targets without stretching', () => {
    expectWithinRange(
      [...legs.map(leg => getReachRatio(leg, LEG)), ...arms.map(arm => getReachRatio(arm, ARM))],
      [0, 1.025],
    );
  });

  test('the figure rests on the floor or the step', () => {
    const steps = drawing.furniture?.filter(({ type }) => type === 'step') ?? [];
    const getClearance = ([x, y]) =>
      y - (steps.find(({ left, right }) => x > left && x < right)?.top ?? 0);
    expectWithinRange(
      outlines.map(points => Math.min(...points.map(getClearance))),
      [-CONTACT_TOLERANCE, 0.5],
    );
  });

  test('the figure stays out of the furniture and the wall', () => {
    const { furniture = [], wallX = Infinity } = drawing;
    const solids = furniture.filter(({ type }) => type in SOLID_HEIGHTS);
    const isColliding = point =>
      point[0] > wallX + 1 || solids.some(solid => isInsideFurniture(point, solid));
    expect(outlines.flat().find(isColliding)).toBeUndefined();
  });
});

test.each(listDrawings('body').filter(([, { view }]) => view === 'side'))(
  '%s: ankles stay within their range',
  (_, drawing) => {
    const skeletons = PROGRESS_SAMPLES.map(progress =>
      solveSideSkeleton(getPose(drawing, progress)),
    );
    const legs = skeletons.flatMap(({ nearLeg, farLeg }) => [nearLeg, farLeg]);
    expectWithinRange(
      legs.map(leg => getTipFlexion(leg, LEG)),
      [-60, 35],
    );
  },
);

test.each(listDrawings('hand'))('%s: finger joints stay within their range', (_, drawing) => {
  const poses = PROGRESS_SAMPLES.map(progress => getPose(drawing, progress));
  expectWithinRange(
    poses.flatMap(({ fingerFlexions, indexFlexions = [] }) => [
      ...fingerFlexions,
      ...indexFlexions,
    ]),
    [-10, 105],
  );
});

test.each([
  ['sit-to-stand', 'nearLeg'],
  ['bridges', 'nearLeg'],
  ['mini-squats', 'nearArm'],
  ['wall-push-ups', 'nearArm'],
])('%s: the planted %s does not slide', (drawingId, limb) => {
  const drawing = DRAWINGS[drawingId];
  const ends = PROGRESS_SAMPLES.map(
    progress => solveSideSkeleton(getPose(drawing, progress))[limb].end,
  );
  expect(ends).toEqual(ends.map(() => ends[0]));
});
