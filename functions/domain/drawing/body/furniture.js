import { createTransform } from '../geometry.js';
import { PALETTE } from '../palette.js';
import { parsePath, traceLine, traceRectangle, transformPath } from '../paths.js';
import { fillPath, outlinePath, strokePath } from '../shapes.js';

const CHAIR_FRAME = parsePath('M-4,88 L1,42 L-2,1.8 M40,40 L42,1.8 M0,20 L41,20');
const CHAIR_BACK = parsePath('M-1.4,86 L1,64');

const drawPanel = (bottomLeft, topRight, radius) =>
  outlinePath(
    traceRectangle(bottomLeft, topRight, radius),
    PALETTE.white,
    PALETTE.surfaceEdge,
    0.9,
  );

const drawBoard = ({ left, right, top }) =>
  fillPath(traceRectangle([left, top - 4.5], [right, top], 2), PALETTE.wood);

const drawMat = ({ left, right }) => [
  fillPath(traceRectangle([left, -10], [right, 4], 5), PALETTE.matShade),
  fillPath(traceRectangle([left, -7.5], [right, 6], 5), PALETTE.mat),
];

const drawPillow = ({ left, right, top }) => [drawPanel([left, -2], [right, top], 6)];

const drawChair = chair => {
  const toChair = createTransform([chair.left, 0]);
  return [
    strokePath(transformPath(CHAIR_FRAME, toChair), PALETTE.woodShade, 3.6),
    strokePath(transformPath(CHAIR_BACK, toChair), PALETTE.wood, 6),
    drawBoard(chair),
  ];
};

const drawTable = table => [
  ...[table.left + 11, table.right - 11].map(x =>
    fillPath(traceRectangle([x - 2.4, 0], [x + 2.4, table.top - 2], 1), PALETTE.woodShade),
  ),
  drawBoard(table),
];

const drawCounter = ({ left, right, top }) => [
  fillPath(traceRectangle([left + 8, 0], [right - 5, 9]), PALETTE.surfaceEdge),
  drawPanel([left + 3, 8], [right - 3, top - 3], 1),
  drawPanel([left + 8, 14], [right - 8, top - 26], 2),
  drawPanel([left + 8, top - 21], [right - 8, top - 9], 2),
  fillPath(traceRectangle([left + 20, top - 16], [right - 20, top - 14], 1), PALETTE.metal),
  drawBoard({ left, right, top }),
];

const drawStep = step => [
  fillPath(traceRectangle([step.left + 1, 0], [step.right - 1, step.top - 2]), PALETTE.woodShade),
  drawBoard(step),
];

const drawRail = ({ left, right, top }) => {
  const handrail = parsePath(
    `M${left},1 L${left},${top - 12} Q${left},${top} ${left + 12},${top} ` +
      `L${right - 12},${top} Q${right},${top} ${right},${top - 12} L${right},1`,
  );
  const floorPlates = [left, right].flatMap(x => traceRectangle([x - 6, -1], [x + 6, 2.5], 1.5));
  return [strokePath(handrail, PALETTE.matShade, 4), fillPath(floorPlates, PALETTE.metal)];
};

const drawShelf = shelf => [
  strokePath(
    traceLine([
      [shelf.left + 12, shelf.top - 3],
      [shelf.right, shelf.top - 20],
    ]),
    PALETTE.woodShade,
    2.4,
  ),
  drawBoard(shelf),
];

const FURNITURE_RENDERERS = {
  chair: drawChair,
  counter: drawCounter,
  mat: drawMat,
  pillow: drawPillow,
  rail: drawRail,
  shelf: drawShelf,
  step: drawStep,
  table: drawTable,
};

/** `item` is { type, left, right, top }, where `top` is the height of its supporting surface. */
export const drawFurniture = item => FURNITURE_RENDERERS[item.type](item);
