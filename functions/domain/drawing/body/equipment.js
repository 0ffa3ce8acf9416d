import { createTransform } from '../geometry.js';
import { PALETTE } from '../palette.js';
import { parsePath, traceEllipse, traceLine, traceRectangle, transformPath } from '../paths.js';
import { fillPath, outlinePath, strokePath, transformShapes } from '../shapes.js';

const GRIP_CENTER = [8, 0];
const UNIT_SPIRAL = parsePath(
  'M0,0 C0.3,0.1 0.2,0.45 -0.1,0.4 C-0.6,0.3 -0.55,-0.45 0,-0.5 C0.5,-0.5 0.75,0 0.6,0.45',
);

// The origin is the wrist, and the fingers point along +x.
const HELD_ITEMS = {
  brush: [
    strokePath(parsePath('M4,0 L26,0'), PALETTE.red, 3),
    strokePath(
      parsePath('M17,2 L17,6 M19.5,2 L19.5,6 M22,2 L22,6 M24.5,2 L24.5,6 M27,2 L27,6'),
      PALETTE.ink,
      1,
    ),
    fillPath(traceRectangle([15, -2.4], [29, 2.4], 2.4), PALETTE.red),
  ],
  can: [
    fillPath(traceRectangle([6, -7], [17, 9], 1.5), PALETTE.metal),
    fillPath(traceRectangle([6, -5.4], [17, 7.4]), PALETTE.red),
  ],
  cloth: [
    outlinePath(
      traceRectangle([-1, -5.6], [23, -2.4], 1.6),
      PALETTE.cloth,
      PALETTE.clothShade,
      0.7,
    ),
  ],
  cup: [
    fillPath(parsePath('M6,-6 L13.6,-6 L15.2,9 L4.4,9 Z'), PALETTE.red),
    strokePath(parsePath('M4.4,9 L15.2,9'), PALETTE.cloth, 1.4),
  ],
  weight: [
    strokePath(parsePath('M7.5,-8 L7.5,8'), PALETTE.metal, 3),
    fillPath(
      [
        ...traceRectangle([2.5, 5.6], [12.5, 12], 2),
        ...traceRectangle([2.5, -12], [12.5, -5.6], 2),
      ],
      PALETTE.red,
    ),
  ],
};

const drawHeldItem = ({ name }, { nearArm }) =>
  transformShapes(HELD_ITEMS[name], createTransform(nearArm.end, nearArm.tipAngle));

const drawBand = ({ anchor }, { nearArm }) => [
  strokePath(
    traceLine([anchor, createTransform(nearArm.end, nearArm.tipAngle)(GRIP_CENTER)]),
    PALETTE.red,
    2.6,
  ),
  fillPath(traceEllipse(anchor, 3), PALETTE.ink),
];

const drawTowelRoll = ({ center, radius }) => [
  outlinePath(traceEllipse(center, radius), PALETTE.cloth, PALETTE.clothShade, 0.8),
  strokePath(
    transformPath(UNIT_SPIRAL, createTransform(center, 0, radius)),
    PALETTE.clothShade,
    0.8,
  ),
];

const EQUIPMENT_RENDERERS = { band: drawBand, heldItem: drawHeldItem, towelRoll: drawTowelRoll };

export const drawEquipment = (item, skeleton) => EQUIPMENT_RENDERERS[item.type](item, skeleton);
